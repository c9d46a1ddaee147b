import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createChild } from '@/artwork/drawings/species/child';
import {
  AMBULANCE,
  FIRE_ENGINE,
  HELICOPTER,
  POLICE_CAR,
} from '@/artwork/drawings/species/rescueVehicles';
import {
  BIPLANE,
  DOUBLE_DECKER_BUS,
  RACE_CAR,
  RECYCLING_TRUCK,
  STEAM_TRAIN,
} from '@/artwork/drawings/species/townVehicles';
import type { BipedCharacter, Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, red, rose, silver, slate, yellow } = COLORS;

const PATKA_COLOR = '#2f62b0';

const PATKA: Drawing = {
  cloth: {
    shape: '-82,6! -74,-50 0,-84 74,-50 83,4! 54,-28 4,-42 -50,-28',
    fill: PATKA_COLOR,
    highlightWidth: 6,
    markings: {
      folds: {
        line: ['-16,-66 -46,-50 -64,-26', '40,-62 58,-46 70,-26'],
        stroke: getHighlightColor(PATKA_COLOR),
        width: 3,
      },
    },
  },
  topknot: {
    shape: '-12,-70! -20,-96 12,-120 44,-96 36,-70! 12,-66',
    fill: PATKA_COLOR,
    shadowWidth: 5,
    markings: {
      pleats: {
        line: ['0,-74 -5,-92 0,-106', '12,-72 12,-110', '24,-74 29,-92 24,-106'],
        stroke: getHighlightColor(PATKA_COLOR),
        width: 2.5,
      },
    },
  },
  tie: { line: '-12,-72 12,-66 36,-72', stroke: getShadowColor(PATKA_COLOR), width: 8 },
};

const FIREFIGHTER_GEAR: Outfit = {
  sleeveColor: yellow,
  trouserColor: slate,
  shoeColor: red,
  limbWidth: 0.95,
  torso: {
    coat: {
      shape: '-34,-198 34,-198 58,-140 68,-62! 0,-54 -68,-62! -58,-140',
      fill: yellow,
      shadowWidth: 10,
      markings: {
        bands: {
          line: ['-70,-88 0,-80 70,-88', '-70,-142 0,-136 70,-142'],
          stroke: red,
          width: 17,
        },
        reflectors: {
          line: ['-70,-88 0,-80 70,-88', '-70,-142 0,-136 70,-142'],
          stroke: cream,
          width: 6,
        },
        clasps: {
          line: ['3,-180 3,-56', '-5,-160 11,-160', '-5,-110 11,-110'],
          stroke: slate,
          width: 4,
        },
      },
    },
  },
};

const FIRE_HOSE: Drawing = {
  hose: {
    line: '-4,8 -14,70 10,130 -20,146 -180,144 -250,128 -290,146',
    stroke: '#e0b27a',
    width: 15,
  },
  water: {
    shape: '26,-34! 60,-110 124,-150 170,-128 164,-96 126,-104 78,-86',
    fill: '#7cc8ee',
    highlightWidth: 7,
  },
  drops: { shape: { dots: '184,-80,9 156,-68,7 198,-118,7 176,-46,6' }, fill: '#7cc8ee' },
  nozzle: { shape: { tube: '-4,10,22 28,-38,16', hasFlatEnd: true }, fill: silver, shadowWidth: 4 },
  nozzleTip: { line: '19,-42 36,-31', stroke: red, width: 9 },
};

export const GUSHER: FreeformCharacter = {
  name: 'Gusher',
  species: FIRE_ENGINE,
  expression: 'joy',
};

export const GAUZY: FreeformCharacter = { name: 'Gauzy', species: AMBULANCE, expression: 'smile' };

export const FLASHBY: FreeformCharacter = {
  name: 'Flashby',
  species: POLICE_CAR,
  expression: 'joy',
};

export const HOVERLY: FreeformCharacter = {
  name: 'Hoverly',
  species: HELICOPTER,
  expression: 'laugh',
};

export const HUFFKIN: FreeformCharacter = {
  name: 'Huffkin',
  species: STEAM_TRAIN,
  expression: 'joy',
};

export const JITNEY: FreeformCharacter = {
  name: 'Jitney',
  species: DOUBLE_DECKER_BUS,
  expression: 'smile',
};

export const HALFLOOP: FreeformCharacter = {
  name: 'Halfloop',
  species: BIPLANE,
  expression: 'joy',
};

export const HAIRPIN: FreeformCharacter = {
  name: 'Hairpin',
  species: RACE_CAR,
  expression: 'wink',
};

export const JUMBLE: FreeformCharacter = {
  name: 'Jumble',
  species: RECYCLING_TRUCK,
  expression: 'laugh',
  hat: createPartyHat(rose),
};

export const HARJOT: BipedCharacter = {
  name: 'Harjot',
  expression: 'joy',
  pose: 'offer',
  outfit: FIREFIGHTER_GEAR,
  heldItem: FIRE_HOSE,
  species: {
    ...createChild({
      skinColor: '#c68c5c',
      hairColor: '#2f2430',
      hairStyle: { back: [], fringe: '-70,-20! 0,-76 70,-20! 0,-50' },
      features: PATKA,
    }),
    tags: ['firefighter', 'fireman'],
  },
};

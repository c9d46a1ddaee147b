import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createOveralls } from '@/artwork/drawings/accessories/outfits';
import { createGift } from '@/artwork/drawings/scenery/party';
import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { ANT } from '@/artwork/drawings/species/ant';
import { BUMBLEBEE } from '@/artwork/drawings/species/bumblebee';
import { BUTTERFLY } from '@/artwork/drawings/species/butterfly';
import { CATERPILLAR } from '@/artwork/drawings/species/caterpillar';
import { createChild, type HairStyle } from '@/artwork/drawings/species/child';
import { DRAGONFLY } from '@/artwork/drawings/species/dragonfly';
import { FIREFLY } from '@/artwork/drawings/species/firefly';
import { GRASSHOPPER } from '@/artwork/drawings/species/grasshopper';
import { LADYBUG } from '@/artwork/drawings/species/ladybug';
import { SNAIL } from '@/artwork/drawings/species/snail';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';

const { brown, butter, coral, green, mint, pink, red, rose, teal, white, yellow } = COLORS;

const HONEY_PAIL: Drawing = {
  handle: { line: '-26,34 0,0 26,34', stroke: brown, width: 4 },
  pail: {
    shape: '-32,30! 32,30! 25,82! -25,82!',
    fill: teal,
    shadowWidth: 7,
    markings: {
      honey: {
        shape: [
          { tube: '-32,32,18 32,32,18' },
          { tube: '-12,32,14 -12,56,13' },
          { tube: '10,32,12 10,46,12' },
        ],
        fill: yellow,
      },
    },
  },
};

const HELD_STRAWBERRY: Drawing = {
  strawberry: {
    offset: [18, -6],
    rotation: 16,
    parts: {
      fruit: {
        shape: '0,0 36,-34 46,-80 0,-98 -46,-80 -36,-34',
        fill: red,
        shadowWidth: 8,
        markings: {
          seeds: {
            shape: { center: [0, 0], radius: [2.4, 4] },
            fill: butter,
            copies: createStaggeredGrid({
              origin: [-34, -74],
              spacing: [22, 18],
              columnCount: 4,
              rowCount: 4,
            }),
          },
        },
      },
      calyx: {
        shape: { center: [0, 0], radius: 34, tipCount: 6 },
        fill: green,
        outset: 2,
        offset: [0, -98],
        stretch: [1, 0.5],
      },
    },
  },
};

const WATERING_CAN: Drawing = {
  can: {
    offset: [36, 22],
    rotation: 16,
    parts: {
      handle: { line: '-24,-22 -50,-10 -26,26', stroke: coral, width: 8 },
      tank: {
        shape: [
          { x: -28, y: -30, width: 62, height: 66, cornerRadius: 9 },
          { tube: '28,20,16 72,-22,10' },
          '62,-24! 78,-44! 94,-22! 74,-12!',
        ],
        fill: coral,
        shadowWidth: 7,
      },
      decoration: createBlossom({ center: [3, 4], radius: 16, color: white }),
    },
  },
};

const STRAIGHT_BOB: HairStyle = {
  back: ['-92,84! -92,-10 -62,-72 0,-90 62,-72 94,-10 94,84! 50,88! 0,40 -50,88!'],
  fringe: '-80,4! -70,-54 0,-84 70,-54 82,4! 64,-26! 0,-28 -62,-26!',
};

const COCHLEAR_IMPLANT: Drawing = {
  cable: { line: '-88,-2 -92,-20 -78,-36', stroke: mint, width: 3.5 },
  coil: {
    shape: { center: [-72, -44], radius: 13 },
    fill: mint,
    markings: { magnet: { shape: { center: [-72, -44], radius: 5 }, fill: teal } },
  },
  processor: { shape: { tube: '-76,0,6 -90,2,11 -97,24,13' }, fill: mint, shadowWidth: 2 },
};

export const THRUM: FreeformCharacter = {
  name: 'Thrum',
  species: BUMBLEBEE,
  expression: 'joy',
  heldItem: HONEY_PAIL,
};

export const VERBENA: FreeformCharacter = {
  name: 'Verbena',
  species: LADYBUG,
  expression: 'smile',
  hat: { daisy: createBlossom({ center: [0, 0], radius: 27, color: white }) },
};

export const WISTERIA: FreeformCharacter = {
  name: 'Wisteria',
  species: BUTTERFLY,
  expression: 'calm',
};

export const ZUCCHINI: FreeformCharacter = {
  name: 'Zucchini',
  species: CATERPILLAR,
  expression: 'laugh',
  hat: createPartyHat(rose),
  neckwear: createBowTie(coral),
};

export const WHORL: FreeformCharacter = {
  name: 'Whorl',
  species: SNAIL,
  expression: 'smile',
  hat: createGift(teal),
};

export const ZEPHYRINE: FreeformCharacter = {
  name: 'Zephyrine',
  species: DRAGONFLY,
  expression: 'joy',
};

export const TOTE: FreeformCharacter = {
  name: 'Tote',
  species: ANT,
  expression: 'joy',
  heldItem: HELD_STRAWBERRY,
  neckwear: createBowTie(yellow),
};

export const VETCH: FreeformCharacter = {
  name: 'Vetch',
  species: GRASSHOPPER,
  expression: 'wink',
  neckwear: createBowTie(rose),
};

export const WICKLET: FreeformCharacter = {
  name: 'Wicklet',
  species: FIREFLY,
  expression: 'laugh',
};

export const YESENIA: BipedCharacter = {
  name: 'Yesenia',
  species: createChild({
    skinColor: '#d9a070',
    hairColor: '#28212f',
    hairStyle: STRAIGHT_BOB,
    hasLashes: true,
    features: COCHLEAR_IMPLANT,
  }),
  expression: 'joy',
  pose: 'offer',
  outfit: { ...createOveralls({ color: '#4a86c5', shirtColor: pink }), shoeColor: yellow },
  hat: {
    blossom: createBlossom({ center: [54, 22], radius: 22, color: yellow, centerColor: coral }),
  },
  heldItem: WATERING_CAN,
};

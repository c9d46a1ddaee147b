import { createMermaidCostume } from '@/artwork/drawings/accessories/costumes';
import {
  createPartyHat,
  CROWN,
  FLOWER_CROWN,
  SAILOR_HAT,
} from '@/artwork/drawings/accessories/hats';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import { CRAB } from '@/artwork/drawings/species/crab';
import { DOLPHIN } from '@/artwork/drawings/species/dolphin';
import { JELLYFISH } from '@/artwork/drawings/species/jellyfish';
import { OCTOPUS } from '@/artwork/drawings/species/octopus';
import { PUFFERFISH } from '@/artwork/drawings/species/pufferfish';
import { SEAHORSE } from '@/artwork/drawings/species/seahorse';
import { SHARK } from '@/artwork/drawings/species/shark';
import { TURTLE } from '@/artwork/drawings/species/turtle';
import { WHALE } from '@/artwork/drawings/species/whale';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral, cream, plum, red, white, yellow } = COLORS;

export const MARISOL: BipedCharacter = {
  name: 'Marisol',
  species: createChild({
    skinColor: '#d69a6c',
    hairColor: '#43304f',
    hairStyle: HAIR_STYLES.long,
    hasLashes: true,
  }),
  expression: 'joy',
  pose: 'wave',
  outfit: createMermaidCostume('#f2a03d'),
  hat: FLOWER_CROWN,
};

export const FATHOM: FreeformCharacter = {
  name: 'Fathom',
  species: WHALE,
  expression: 'joy',
  hat: CROWN,
};

export const NOODLE: FreeformCharacter = {
  name: 'Noodle',
  species: OCTOPUS,
  expression: 'wink',
  hat: SAILOR_HAT,
};

export const CLACKETY: FreeformCharacter = {
  name: 'Clackety',
  species: CRAB,
  expression: 'joy',
};

export const PADDLE: FreeformCharacter = {
  name: 'Paddle',
  species: TURTLE,
  expression: 'smile',
  hat: createPartyHat(coral),
};

export const WIBBLE: FreeformCharacter = {
  name: 'Wibble',
  species: JELLYFISH,
  expression: 'laugh',
};

const SHORT_LOCS = [
  '-60,-30,24 -88,-18,23 -98,8,20',
  '-56,-46,24 -88,-50,23 -106,-32,20',
  '-42,-58,24 -68,-80,23 -92,-76,20',
  '-22,-64,24 -36,-94,23 -58,-104,20',
  '0,-66,24 -2,-96,23 -16,-114,20',
  '20,-64,24 30,-94,23 24,-114,20',
  '38,-60,24 56,-86,23 72,-96,20',
  '54,-48,24 82,-62,23 102,-54,20',
  '62,-32,24 90,-24,23 100,0,20',
];

export const OBINNA: BipedCharacter = {
  name: 'Obinna',
  species: createChild({
    skinColor: '#84543a',
    hairColor: '#2a1f28',
    hairStyle: {
      back: SHORT_LOCS.map((tube) => ({ tube })),
      fringe:
        '-80,-2! -68,-54 0,-80 68,-54 80,-4! 66,-20 58,-40! 46,-28 32,-46! 18,-32 4,-48! -10,-32 -24,-46! -40,-28 -52,-40! -64,-18',
    },
  }),
  expression: 'joy',
  pose: 'cheer',
  outfit: {
    ...createMermaidCostume('#ee6a55'),
    torso: {
      shirt: {
        shape: '-30,-196! 30,-196! 42,-160 48,-116! -48,-116! -42,-160',
        fill: yellow,
        shadowWidth: 7,
      },
      emblem: { shape: { center: [2, -150], radius: 16, tipCount: 5 }, fill: white, outset: 2 },
      belt: { line: '-46,-118 0,-113 46,-118', stroke: cream, width: 11, dashArray: '0 13' },
    },
  },
};

export const MUNCHIE: FreeformCharacter = {
  name: 'Munchie',
  species: SHARK,
  expression: 'joy',
  hat: createPartyHat(red),
};

export const LOOPSY: FreeformCharacter = {
  name: 'Loopsy',
  species: DOLPHIN,
  expression: 'joy',
  hat: FLOWER_CROWN,
};

export const MINUET: FreeformCharacter = { name: 'Minuet', species: SEAHORSE, expression: 'smile' };

export const OOMPH: FreeformCharacter = {
  name: 'Oomph',
  species: PUFFERFISH,
  expression: 'joy',
  hat: createPartyHat(plum),
};

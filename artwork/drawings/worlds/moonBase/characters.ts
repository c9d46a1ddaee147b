import { createSpacesuit } from '@/artwork/drawings/accessories/costumes';
import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { FLAG } from '@/artwork/drawings/accessories/heldItems';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { SLEEPY_CRESCENT, SMILING_STAR } from '@/artwork/drawings/species/celestialBodies';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import { HAMSTER } from '@/artwork/drawings/species/hamster';
import { MONSTER } from '@/artwork/drawings/species/monster';
import { ROBOT } from '@/artwork/drawings/species/robot';
import { ROCKET } from '@/artwork/drawings/species/rocket';
import { MOON_ROVER, SAUCER_ALIEN } from '@/artwork/drawings/species/spacecraft';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral, rose, teal, yellow } = COLORS;

export const KENJI: BipedCharacter = {
  name: 'Kenji',
  species: createChild({
    skinColor: '#eebb8f',
    hairColor: '#3d2c35',
    hairStyle: HAIR_STYLES.tousled,
  }),
  expression: 'joy',
  pose: 'float',
  outfit: createSpacesuit(coral),
  heldItem: FLAG,
};

export const OHMLET: FreeformCharacter = {
  name: 'Ohmlet',
  species: ROBOT,
  expression: 'laugh',
  hat: createPartyHat(rose),
};

export const FUZZWICK: FreeformCharacter = {
  name: 'Fuzzwick',
  species: MONSTER,
  expression: 'joy',
};

export const WHOOSH: FreeformCharacter = {
  name: 'Whoosh',
  species: ROCKET,
  expression: 'joy',
};

export const IMZO: FreeformCharacter = { name: 'Imzo', species: SAUCER_ALIEN, expression: 'joy' };

export const JOUNCE: FreeformCharacter = {
  name: 'Jounce',
  species: MOON_ROVER,
  expression: 'wink',
};

export const GLISTEN: FreeformCharacter = {
  name: 'Glisten',
  species: SMILING_STAR,
  expression: 'joy',
  neckwear: createBowTie(teal),
};

export const HUSHABY: FreeformCharacter = {
  name: 'Hushaby',
  species: SLEEPY_CRESCENT,
  expression: 'calm',
};

export const KERNEL: BipedCharacter = {
  name: 'Kernel',
  species: HAMSTER,
  expression: 'joy',
  pose: 'jump',
  outfit: createSpacesuit(teal),
};

export const IMANI: BipedCharacter = {
  name: 'Imani',
  expression: 'joy',
  pose: 'wave',
  outfit: createSpacesuit(rose),
  species: createChild({
    skinColor: '#8a5636',
    hairColor: '#2f2430',
    hasLashes: true,
    hairStyle: {
      back: [{ center: [0, -26], radius: [110, 98], lobeCount: 16, lobeDepth: 0.07 }],
      fringe: '-80,0! -66,-54 0,-82 66,-54 80,0! 54,-34 4,-46 -48,-34',
    },
    features: {
      hairClip: { shape: { center: [-52, -62], radius: 17, tipCount: 5 }, fill: yellow, outset: 2 },
    },
  }),
};

import { createPartyHat, FLOWER_CROWN } from '@/artwork/drawings/accessories/hats';
import { createSweater } from '@/artwork/drawings/accessories/outfits';
import { CAPYBARA } from '@/artwork/drawings/species/capybara';
import { CHAMELEON } from '@/artwork/drawings/species/chameleon';
import { createChild } from '@/artwork/drawings/species/child';
import { GORILLA } from '@/artwork/drawings/species/gorilla';
import { MONKEY } from '@/artwork/drawings/species/monkey';
import { PANDA } from '@/artwork/drawings/species/panda';
import { SLOTH } from '@/artwork/drawings/species/sloth';
import { SNAKE } from '@/artwork/drawings/species/snake';
import { TIGER } from '@/artwork/drawings/species/tiger';
import { TOUCAN } from '@/artwork/drawings/species/toucan';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  BAMBOO_SHOOT,
  EXPLORER_GLASSES,
  EXPLORER_MAGNIFIER,
  EXPLORER_VEST,
  RIPE_BANANA,
  TANGERINE_HAT,
} from './costumes';

const { coral, rose, teal } = COLORS;

export const NIKHIL: BipedCharacter = {
  name: 'Nikhil',
  species: createChild({
    skinColor: '#c48a5c',
    hairColor: '#2a2230',
    hairStyle: {
      back: [{ center: [0, -18], radius: [85, 70] }],
      fringe: '-82,6! -82,-50 -46,-82! 10,-98 66,-74 84,-30 82,4! 66,-30! 10,-36 -40,-58! -62,-28',
    },
    features: EXPLORER_GLASSES,
  }),
  expression: 'joy',
  pose: 'handOnHip',
  outfit: EXPLORER_VEST,
  heldItem: EXPLORER_MAGNIFIER,
};

export const LOQUAT: BipedCharacter = {
  name: 'Loquat',
  species: MONKEY,
  expression: 'laugh',
  pose: 'skip',
  outfit: createSweater('#3d86cf'),
  heldItem: RIPE_BANANA,
};

export const MASALA: FreeformCharacter = {
  name: 'Masala',
  species: TIGER,
  expression: 'joy',
  hat: createPartyHat(teal),
};

export const MOSEY: FreeformCharacter = {
  name: 'Mosey',
  species: SLOTH,
  expression: 'smile',
  hat: FLOWER_CROWN,
};

export const MARACA: FreeformCharacter = {
  name: 'Maraca',
  species: TOUCAN,
  expression: 'smile',
  hat: createPartyHat(rose),
};

export const LYCHEE: FreeformCharacter = {
  name: 'Lychee',
  species: PANDA,
  expression: 'joy',
  heldItem: BAMBOO_SHOOT,
};

export const LARIAT: FreeformCharacter = {
  name: 'Lariat',
  species: SNAKE,
  expression: 'smile',
  hat: createPartyHat(teal),
};

export const MOTLEY: FreeformCharacter = {
  name: 'Motley',
  species: CHAMELEON,
  expression: 'smile',
  hat: createPartyHat(coral),
};

export const MELLOW: FreeformCharacter = {
  name: 'Mellow',
  species: CAPYBARA,
  expression: 'calm',
  hat: TANGERINE_HAT,
};

export const OKRA: FreeformCharacter = {
  name: 'Okra',
  species: GORILLA,
  expression: 'joy',
  hat: FLOWER_CROWN,
};

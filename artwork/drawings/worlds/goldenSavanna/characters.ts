import { createPartyHat, CROWN, FLOWER_CROWN } from '@/artwork/drawings/accessories/hats';
import { createBowTie, createScarf, FLOWER_GARLAND } from '@/artwork/drawings/accessories/neckwear';
import { CHEETAH } from '@/artwork/drawings/species/cheetah';
import { createChild } from '@/artwork/drawings/species/child';
import { ELEPHANT } from '@/artwork/drawings/species/elephant';
import { GAZELLE } from '@/artwork/drawings/species/gazelle';
import { GIRAFFE } from '@/artwork/drawings/species/giraffe';
import { HIPPO } from '@/artwork/drawings/species/hippo';
import { LION } from '@/artwork/drawings/species/lion';
import { MEERKAT } from '@/artwork/drawings/species/meerkat';
import { OSTRICH } from '@/artwork/drawings/species/ostrich';
import { ZEBRA } from '@/artwork/drawings/species/zebra';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  RANGER_BINOCULARS,
  RANGER_HAT,
  RANGER_HIJAB,
  RANGER_UNIFORM,
  TRUNK_BALLOON,
} from './costumes';

const { coral, red, rose, teal } = COLORS;

export const NASRA: BipedCharacter = {
  name: 'Nasra',
  species: createChild({
    skinColor: '#bd8358',
    hairColor: '#3a2830',
    hasLashes: true,
    hairStyle: { back: [], fringe: '-60,-44! 0,-76 60,-44!' },
    features: RANGER_HIJAB,
  }),
  expression: 'joy',
  pose: 'wave',
  outfit: RANGER_UNIFORM,
  hat: RANGER_HAT,
  heldItem: RANGER_BINOCULARS,
};

export const LUMO: FreeformCharacter = {
  name: 'Lumo',
  species: LION,
  expression: 'joy',
  hat: CROWN,
};

export const MARULA: FreeformCharacter = {
  name: 'Marula',
  species: ELEPHANT,
  expression: 'joy',
  hat: FLOWER_CROWN,
  heldItem: TRUNK_BALLOON,
};

export const MOPANE: FreeformCharacter = {
  name: 'Mopane',
  species: GIRAFFE,
  expression: 'smile',
  neckwear: createBowTie(teal),
};

export const LICORICE: FreeformCharacter = {
  name: 'Licorice',
  species: ZEBRA,
  expression: 'joy',
  neckwear: createScarf(coral),
};

export const LOLLOP: FreeformCharacter = {
  name: 'Lollop',
  species: HIPPO,
  expression: 'joy',
  hat: createPartyHat(teal),
};

export const LICKETY: FreeformCharacter = {
  name: 'Lickety',
  species: CHEETAH,
  expression: 'wink',
  isForelegRaised: true,
  hat: createPartyHat(rose),
};

export const NUDGE: FreeformCharacter = {
  name: 'Nudge',
  species: MEERKAT,
  expression: 'smile',
  neckwear: createScarf(teal),
};

export const ODALIE: FreeformCharacter = {
  name: 'Odalie',
  species: OSTRICH,
  expression: 'smile',
  hat: createPartyHat(teal),
  neckwear: createBowTie(red),
};

export const LILT: FreeformCharacter = {
  name: 'Lilt',
  species: GAZELLE,
  expression: 'calm',
  neckwear: FLOWER_GARLAND,
};

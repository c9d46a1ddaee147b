import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createScarf, FLOWER_GARLAND } from '@/artwork/drawings/accessories/neckwear';
import { ANKYLOSAURUS } from '@/artwork/drawings/species/ankylosaurus';
import { BRACHIOSAURUS } from '@/artwork/drawings/species/brachiosaurus';
import { HATCHLING } from '@/artwork/drawings/species/hatchling';
import { PARASAUROLOPHUS } from '@/artwork/drawings/species/parasaurolophus';
import { PTERANODON } from '@/artwork/drawings/species/pteranodon';
import { SPINOSAURUS } from '@/artwork/drawings/species/spinosaurus';
import { STEGOSAURUS } from '@/artwork/drawings/species/stegosaurus';
import { TRICERATOPS } from '@/artwork/drawings/species/triceratops';
import { TYRANNOSAURUS } from '@/artwork/drawings/species/tyrannosaurus';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { FIELD_HAT, FIELD_VEST, FOSSIL_BRUSH, FOSSIL_HUNTER } from './fieldGear';

const { coral, plum, red, rose, teal } = COLORS;

export const RUMPUS: FreeformCharacter = {
  name: 'Rumpus',
  species: TYRANNOSAURUS,
  expression: 'joy',
  hat: createPartyHat(red),
};

export const WILLA: FreeformCharacter = {
  name: 'Willa',
  species: BRACHIOSAURUS,
  expression: 'joy',
  hat: createPartyHat(rose),
  neckwear: createScarf(coral),
};

export const KUMQUAT: FreeformCharacter = {
  name: 'Kumquat',
  species: TRICERATOPS,
  expression: 'laugh',
  hat: createPartyHat(teal),
};

export const SWOOPSY: FreeformCharacter = {
  name: 'Swoopsy',
  species: PTERANODON,
  expression: 'smile',
  hat: createPartyHat(teal),
};

export const DOODLE: FreeformCharacter = {
  name: 'Doodle',
  species: STEGOSAURUS,
  expression: 'joy',
  hat: createPartyHat(coral),
};

export const CLONK: FreeformCharacter = {
  name: 'Clonk',
  species: ANKYLOSAURUS,
  expression: 'wink',
};

export const CALLIOPE: FreeformCharacter = {
  name: 'Calliope',
  species: PARASAUROLOPHUS,
  expression: 'joy',
  neckwear: FLOWER_GARLAND,
};

export const BREAKER: FreeformCharacter = {
  name: 'Breaker',
  species: SPINOSAURUS,
  expression: 'joy',
  hat: createPartyHat(plum),
};

export const EGGLET: FreeformCharacter = { name: 'Egglet', species: HATCHLING, expression: 'joy' };

export const ANJALI: BipedCharacter = {
  name: 'Anjali',
  species: FOSSIL_HUNTER,
  expression: 'joy',
  pose: 'wave',
  outfit: FIELD_VEST,
  hat: FIELD_HAT,
  heldItem: FOSSIL_BRUSH,
};

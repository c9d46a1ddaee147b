import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createScarf } from '@/artwork/drawings/accessories/neckwear';
import { BRACHIOSAURUS } from '@/artwork/drawings/species/brachiosaurus';
import { PTERANODON } from '@/artwork/drawings/species/pteranodon';
import { TRICERATOPS } from '@/artwork/drawings/species/triceratops';
import { TYRANNOSAURUS } from '@/artwork/drawings/species/tyrannosaurus';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral, red, rose, teal } = COLORS;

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

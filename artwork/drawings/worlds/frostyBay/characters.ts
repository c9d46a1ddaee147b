import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createBowTie, createScarf } from '@/artwork/drawings/accessories/neckwear';
import { createSweater } from '@/artwork/drawings/accessories/outfits';
import { NARWHAL } from '@/artwork/drawings/species/narwhal';
import { PENGUIN } from '@/artwork/drawings/species/penguin';
import { POLAR_BEAR } from '@/artwork/drawings/species/polarBear';
import { PUFFIN } from '@/artwork/drawings/species/puffin';
import { REINDEER } from '@/artwork/drawings/species/reindeer';
import { SEAL_PUP } from '@/artwork/drawings/species/sealPup';
import { SNOWMAN } from '@/artwork/drawings/species/snowman';
import { WALRUS } from '@/artwork/drawings/species/walrus';
import { YETI } from '@/artwork/drawings/species/yeti';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createBobbleHat, EARMUFFS, SKATER, SKATING_PARKA } from './winterWear';

const { coral, red, rose, teal } = COLORS;

export const DIBBS: FreeformCharacter = {
  name: 'Dibbs',
  species: PENGUIN,
  expression: 'joy',
  hat: createBobbleHat(coral),
  neckwear: createBowTie(teal),
};

export const AURELIO: BipedCharacter = {
  name: 'Aurelio',
  species: POLAR_BEAR,
  expression: 'joy',
  pose: 'wave',
  outfit: createSweater(coral),
};

export const DOLLOP: FreeformCharacter = { name: 'Dollop', species: SEAL_PUP, expression: 'smile' };

export const BARNABUS: FreeformCharacter = {
  name: 'Barnabus',
  species: WALRUS,
  expression: 'laugh',
  hat: createPartyHat(teal),
};

export const CORALIE: FreeformCharacter = { name: 'Coralie', species: NARWHAL, expression: 'joy' };

export const CLOVE: FreeformCharacter = {
  name: 'Clove',
  species: REINDEER,
  expression: 'joy',
  isForelegRaised: true,
};

export const BRINY: FreeformCharacter = {
  name: 'Briny',
  species: PUFFIN,
  expression: 'smile',
  neckwear: createScarf(teal),
};

export const DRIFTY: FreeformCharacter = {
  name: 'Drifty',
  species: SNOWMAN,
  expression: 'smile',
  hat: createBobbleHat(teal),
  neckwear: createScarf(red),
};

export const BRRNARD: FreeformCharacter = {
  name: 'Brrnard',
  species: YETI,
  expression: 'joy',
  hat: createPartyHat(rose),
};

export const EMIKO: BipedCharacter = {
  name: 'Emiko',
  species: SKATER,
  expression: 'joy',
  pose: 'float',
  outfit: SKATING_PARKA,
  hat: EARMUFFS,
};

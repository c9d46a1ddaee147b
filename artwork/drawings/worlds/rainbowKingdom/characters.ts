import { createFairyCostume } from '@/artwork/drawings/accessories/costumes';
import { CROWN, FLOWER_CROWN } from '@/artwork/drawings/accessories/hats';
import { WAND } from '@/artwork/drawings/accessories/heldItems';
import { createBowTie, FLOWER_GARLAND } from '@/artwork/drawings/accessories/neckwear';
import { BALLERINA_MOUSE } from '@/artwork/drawings/species/ballerinaMouse';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import { CROWNED_SWAN } from '@/artwork/drawings/species/crownedSwan';
import { FROG_PRINCE } from '@/artwork/drawings/species/frogPrince';
import { PEACOCK } from '@/artwork/drawings/species/peacock';
import { PEGASUS } from '@/artwork/drawings/species/pegasus';
import { RAINBOW_CLOUD } from '@/artwork/drawings/species/rainbowCloud';
import { UNICORN } from '@/artwork/drawings/species/unicorn';
import { UNICORN_FOAL } from '@/artwork/drawings/species/unicornFoal';
import { WINGED_KITTEN } from '@/artwork/drawings/species/wingedKitten';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { BALL_GOWN, HIGH_BUN, TIARA, TUTU } from './costumes';

const { rose } = COLORS;

export const SORBETTA: FreeformCharacter = {
  name: 'Sorbetta',
  species: UNICORN,
  expression: 'calm',
  isForelegRaised: true,
  neckwear: FLOWER_GARLAND,
};

export const AMARA: BipedCharacter = {
  name: 'Amara',
  species: createChild({
    skinColor: '#ad6f4b',
    hairColor: '#3d2730',
    hairStyle: HAIR_STYLES.puffs,
    hasLashes: true,
  }),
  expression: 'joy',
  pose: 'skip',
  outfit: createFairyCostume(rose),
  hat: CROWN,
  heldItem: WAND,
};

export const POMELINE: FreeformCharacter = {
  name: 'Pomeline',
  species: UNICORN_FOAL,
  expression: 'joy',
};

export const QUILLA: FreeformCharacter = { name: 'Quilla', species: PEGASUS, expression: 'smile' };

export const SERENADE: FreeformCharacter = {
  name: 'Serenade',
  species: CROWNED_SWAN,
  expression: 'calm',
  hat: CROWN,
};

export const RIBBITON: FreeformCharacter = {
  name: 'Ribbiton',
  species: FROG_PRINCE,
  expression: 'joy',
  hat: CROWN,
};

export const PUFFALOO: FreeformCharacter = {
  name: 'Puffaloo',
  species: RAINBOW_CLOUD,
  expression: 'laugh',
};

export const RAJAN: FreeformCharacter = {
  name: 'Rajan',
  species: PEACOCK,
  expression: 'smile',
  neckwear: createBowTie(rose),
};

export const PURRLA: FreeformCharacter = {
  name: 'Purrla',
  species: WINGED_KITTEN,
  expression: 'wink',
};

export const PIROUETTE: BipedCharacter = {
  name: 'Pirouette',
  species: BALLERINA_MOUSE,
  expression: 'laugh',
  pose: 'skip',
  outfit: TUTU,
  hat: FLOWER_CROWN,
};

export const SUYIN: BipedCharacter = {
  name: 'Suyin',
  species: createChild({
    skinColor: '#f8d5b2',
    hairColor: '#2b2233',
    hairStyle: HIGH_BUN,
    hasLashes: true,
  }),
  expression: 'joy',
  pose: 'wave',
  outfit: BALL_GOWN,
  hat: TIARA,
};

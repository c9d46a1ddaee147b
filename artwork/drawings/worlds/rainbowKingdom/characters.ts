import { createFairyCostume } from '@/artwork/drawings/accessories/costumes';
import { CROWN } from '@/artwork/drawings/accessories/hats';
import { WAND } from '@/artwork/drawings/accessories/heldItems';
import { FLOWER_GARLAND } from '@/artwork/drawings/accessories/neckwear';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import { UNICORN } from '@/artwork/drawings/species/unicorn';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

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

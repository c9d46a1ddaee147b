import { createSpacesuit } from '@/artwork/drawings/accessories/costumes';
import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { FLAG } from '@/artwork/drawings/accessories/heldItems';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import { MONSTER } from '@/artwork/drawings/species/monster';
import { ROBOT } from '@/artwork/drawings/species/robot';
import { ROCKET } from '@/artwork/drawings/species/rocket';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral, rose } = COLORS;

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

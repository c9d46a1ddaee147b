import { createMermaidCostume } from '@/artwork/drawings/accessories/costumes';
import {
  createPartyHat,
  CROWN,
  FLOWER_CROWN,
  SAILOR_HAT,
} from '@/artwork/drawings/accessories/hats';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import { CRAB } from '@/artwork/drawings/species/crab';
import { JELLYFISH } from '@/artwork/drawings/species/jellyfish';
import { OCTOPUS } from '@/artwork/drawings/species/octopus';
import { TURTLE } from '@/artwork/drawings/species/turtle';
import { WHALE } from '@/artwork/drawings/species/whale';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral } = COLORS;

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

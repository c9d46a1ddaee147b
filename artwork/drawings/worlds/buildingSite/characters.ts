import { createPartyHat, HARD_HAT } from '@/artwork/drawings/accessories/hats';
import { EXCAVATOR } from '@/artwork/drawings/species/excavator';
import { DUMP_TRUCK, MIXER_TRUCK } from '@/artwork/drawings/species/trucks';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { red, teal } = COLORS;

export const GRAVEL: FreeformCharacter = {
  name: 'Gravel',
  species: DUMP_TRUCK,
  expression: 'laugh',
  hat: HARD_HAT,
};

export const SWIRL: FreeformCharacter = {
  name: 'Swirl',
  species: MIXER_TRUCK,
  expression: 'wink',
  hat: createPartyHat(red),
};

export const TRUNDLE: FreeformCharacter = {
  name: 'Trundle',
  species: EXCAVATOR,
  expression: 'joy',
  hat: createPartyHat(teal),
};

import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createOveralls } from '@/artwork/drawings/accessories/outfits';
import { BAT } from '@/artwork/drawings/species/bat';
import { BLACK_CAT } from '@/artwork/drawings/species/blackCat';
import { createChild } from '@/artwork/drawings/species/child';
import { FURRY_CYCLOPS } from '@/artwork/drawings/species/furryCyclops';
import { GHOST } from '@/artwork/drawings/species/ghost';
import { JACK_O_LANTERN } from '@/artwork/drawings/species/jackOLantern';
import { MUMMY } from '@/artwork/drawings/species/mummy';
import { PARTY_SPIDER } from '@/artwork/drawings/species/partySpider';
import { SCARECROW } from '@/artwork/drawings/species/scarecrow';
import { SKELETON } from '@/artwork/drawings/species/skeleton';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  BROOM,
  LONG_CURLS,
  SKELETON_TOP_HAT,
  SWIRL_LOLLIPOP,
  TREAT_PAIL,
  WITCH_DRESS,
  WITCH_HAT,
} from './costumes';

const { lime, orange, red, rose, teal } = COLORS;

export const PEEKLEY: FreeformCharacter = {
  name: 'Peekley',
  species: GHOST,
  expression: 'joy',
  hat: createPartyHat(orange),
  heldItem: TREAT_PAIL,
};

export const PIPISTREL: FreeformCharacter = {
  name: 'Pipistrel',
  species: BAT,
  expression: 'joy',
  neckwear: createBowTie(lime),
};

export const SOOTSY: FreeformCharacter = {
  name: 'Sootsy',
  species: BLACK_CAT,
  expression: 'smile',
  neckwear: createBowTie(orange),
};

export const RINDY: FreeformCharacter = {
  name: 'Rindy',
  species: JACK_O_LANTERN,
  expression: 'joy',
};

export const SPINDLE: FreeformCharacter = {
  name: 'Spindle',
  species: PARTY_SPIDER,
  expression: 'joy',
  hat: createPartyHat(teal),
};

export const RAVEL: FreeformCharacter = {
  name: 'Ravel',
  species: MUMMY,
  expression: 'wink',
  neckwear: createBowTie(rose),
  heldItem: SWIRL_LOLLIPOP,
};

export const RATTLEBY: FreeformCharacter = {
  name: 'Rattleby',
  species: SKELETON,
  expression: 'smile',
  hat: SKELETON_TOP_HAT,
  neckwear: createBowTie(teal),
};

export const SCRUFFLE: FreeformCharacter = {
  name: 'Scruffle',
  species: FURRY_CYCLOPS,
  expression: 'joy',
};

export const STRAWBERT: BipedCharacter = {
  name: 'Strawbert',
  species: SCARECROW,
  expression: 'smile',
  pose: 'cheer',
  outfit: createOveralls({ color: '#4f7fb8', shirtColor: red }),
};

export const ROCIO: BipedCharacter = {
  name: 'Rocío',
  species: createChild({
    skinColor: '#d39a6c',
    hairColor: '#4a2a24',
    hairStyle: LONG_CURLS,
    hasLashes: true,
  }),
  expression: 'joy',
  pose: 'handOnHip',
  outfit: WITCH_DRESS,
  hat: WITCH_HAT,
  heldItem: BROOM,
};

import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import {
  COOKIE_SPECIES,
  CUPCAKE_SPECIES,
  DONUT_SPECIES,
} from '@/artwork/drawings/species/bakedTreats';
import { ICE_CREAM_SPECIES, MILK_CARTON } from '@/artwork/drawings/species/dairyTreats';
import { AVOCADO_SPECIES, STRAWBERRY_SPECIES } from '@/artwork/drawings/species/fruitFriends';
import { DUMPLING_SPECIES, PIZZA_SLICE_SPECIES } from '@/artwork/drawings/species/savorySnacks';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { BAKER_APRON, BAKER_CHILD, BAKER_HAT, BAKER_WHISK } from './baker';

const { coral, red } = COLORS;

export const SWIRLINA: FreeformCharacter = {
  name: 'Swirlina',
  species: CUPCAKE_SPECIES,
  expression: 'joy',
};

export const RINGLET: FreeformCharacter = {
  name: 'Ringlet',
  species: DONUT_SPECIES,
  expression: 'wink',
};

export const SCOOPERT: FreeformCharacter = {
  name: 'Scoopert',
  species: ICE_CREAM_SPECIES,
  expression: 'joy',
};

export const SNICKERBY: FreeformCharacter = {
  name: 'Snickerby',
  species: COOKIE_SPECIES,
  expression: 'joy',
};

export const SEEDIE: FreeformCharacter = {
  name: 'Seedie',
  species: STRAWBERRY_SPECIES,
  expression: 'smile',
};

export const ROMANO: FreeformCharacter = {
  name: 'Romano',
  species: PIZZA_SLICE_SPECIES,
  expression: 'wink',
};

export const PALTA: FreeformCharacter = {
  name: 'Palta',
  species: AVOCADO_SPECIES,
  expression: 'joy',
  hat: createPartyHat(coral),
};

export const PLEATS: FreeformCharacter = {
  name: 'Pleats',
  species: DUMPLING_SPECIES,
  expression: 'laugh',
  neckwear: createBowTie(red),
};

export const SPLOSH: FreeformCharacter = {
  name: 'Splosh',
  species: MILK_CARTON,
  expression: 'smile',
};

export const ROSALIE: BipedCharacter = {
  name: 'Rosalie',
  species: BAKER_CHILD,
  expression: 'joy',
  pose: 'offer',
  outfit: BAKER_APRON,
  hat: BAKER_HAT,
  heldItem: BAKER_WHISK,
};

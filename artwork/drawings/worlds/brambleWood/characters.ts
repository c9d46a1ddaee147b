import { createPartyHat, FLOWER_CROWN } from '@/artwork/drawings/accessories/hats';
import { createTeacup } from '@/artwork/drawings/accessories/heldItems';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createDress, createOveralls, createSweater } from '@/artwork/drawings/accessories/outfits';
import { BEAR } from '@/artwork/drawings/species/bear';
import { FOX } from '@/artwork/drawings/species/fox';
import { HEDGEHOG } from '@/artwork/drawings/species/hedgehog';
import { OWL } from '@/artwork/drawings/species/owl';
import { RABBIT } from '@/artwork/drawings/species/rabbit';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { butter, coral, teal, white, yellow } = COLORS;

export const SORREL: BipedCharacter = {
  name: 'Sorrel',
  species: FOX,
  expression: 'joy',
  pose: 'wave',
  outfit: createSweater(teal),
};

export const CRUMPET: BipedCharacter = {
  name: 'Crumpet',
  species: RABBIT,
  expression: 'smile',
  pose: 'offer',
  outfit: createDress(coral),
  heldItem: createTeacup(white),
};

export const OATCAKE: BipedCharacter = {
  name: 'Oatcake',
  species: BEAR,
  expression: 'laugh',
  pose: 'cheer',
  outfit: createOveralls({ color: '#7c5aa0', shirtColor: butter }),
  hat: FLOWER_CROWN,
};

export const DAMSON: FreeformCharacter = {
  name: 'Damson',
  species: OWL,
  expression: 'smile',
  hat: createPartyHat(yellow),
  neckwear: createBowTie(teal),
};

export const BURR: FreeformCharacter = {
  name: 'Burr',
  species: HEDGEHOG,
  expression: 'smile',
};

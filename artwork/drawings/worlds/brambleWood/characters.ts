import { createPartyHat, FLOWER_CROWN } from '@/artwork/drawings/accessories/hats';
import { createTeacup } from '@/artwork/drawings/accessories/heldItems';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createDress, createOveralls, createSweater } from '@/artwork/drawings/accessories/outfits';
import { BADGER } from '@/artwork/drawings/species/badger';
import { BEAR } from '@/artwork/drawings/species/bear';
import { FAWN } from '@/artwork/drawings/species/fawn';
import { FOX } from '@/artwork/drawings/species/fox';
import { HEDGEHOG } from '@/artwork/drawings/species/hedgehog';
import { OWL } from '@/artwork/drawings/species/owl';
import { RABBIT } from '@/artwork/drawings/species/rabbit';
import { RACCOON } from '@/artwork/drawings/species/raccoon';
import { SQUIRREL } from '@/artwork/drawings/species/squirrel';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  CAMP_LANTERN,
  CAMP_SHIRT,
  CAMPER,
  LARGE_ACORN,
  MARSHMALLOW_STICK,
  SLUNG_BANJO,
} from './campGear';

const { butter, coral, cream, mint, teal, white, yellow } = COLORS;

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

export const DAPPLE: FreeformCharacter = {
  name: 'Dapple',
  species: FAWN,
  expression: 'smile',
  hat: FLOWER_CROWN,
};

export const BRACKEN: BipedCharacter = {
  name: 'Bracken',
  species: RACCOON,
  expression: 'joy',
  pose: 'offer',
  outfit: createSweater('#eba832'),
  heldItem: CAMP_LANTERN,
};

export const COBNUT: BipedCharacter = {
  name: 'Cobnut',
  species: SQUIRREL,
  expression: 'smile',
  pose: 'offer',
  outfit: createOveralls({ color: '#4d86b8', shirtColor: cream }),
  heldItem: { acorn: { parts: LARGE_ACORN, rotation: 18 } },
};

export const EAMON: BipedCharacter = {
  name: 'Eamon',
  species: CAMPER,
  expression: 'joy',
  pose: 'handOnHip',
  outfit: CAMP_SHIRT,
  heldItem: MARSHMALLOW_STICK,
};

export const ALDERMAN: BipedCharacter = {
  name: 'Alderman',
  species: BADGER,
  expression: 'joy',
  pose: 'offer',
  outfit: createOveralls({ color: '#c9503c', shirtColor: mint }),
  neckwear: SLUNG_BANJO,
};

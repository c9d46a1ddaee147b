import { WAND } from '@/artwork/drawings/accessories/heldItems';
import { createOveralls } from '@/artwork/drawings/accessories/outfits';
import { createFlower } from '@/artwork/drawings/scenery/plants';
import { BOAR } from '@/artwork/drawings/species/boar';
import { createChild } from '@/artwork/drawings/species/child';
import { DONKEY } from '@/artwork/drawings/species/donkey';
import { BABY_WYVERN, DRAGON } from '@/artwork/drawings/species/dragon';
import { GNOME } from '@/artwork/drawings/species/gnome';
import { GRIFFIN } from '@/artwork/drawings/species/griffin';
import { PHOENIX } from '@/artwork/drawings/species/phoenix';
import { TROLL } from '@/artwork/drawings/species/troll';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  CORNROW_BRAIDS,
  CORNROWS,
  GNOME_LANTERN,
  JESTER_CAP,
  KNIGHT_ARMOR,
  WIZARD_CURLS,
  WIZARD_FRECKLES,
  WIZARD_HAT,
  WIZARD_ROBE,
  WOODEN_SWORD,
} from './costumes';

const { butter, green, rose } = COLORS;

export const SMOLDERBY: FreeformCharacter = {
  name: 'Smolderby',
  species: DRAGON,
  expression: 'joy',
};

export const SIZZLET: FreeformCharacter = {
  name: 'Sizzlet',
  species: BABY_WYVERN,
  expression: 'joy',
};

export const QUILLON: FreeformCharacter = {
  name: 'Quillon',
  species: GRIFFIN,
  expression: 'smile',
};

export const SOLENNE: FreeformCharacter = {
  name: 'Solenne',
  species: PHOENIX,
  expression: 'smile',
};

export const PUMBLE: BipedCharacter = {
  name: 'Pumble',
  species: TROLL,
  expression: 'joy',
  pose: 'offer',
  outfit: createOveralls({ color: '#c8693f', shirtColor: butter }),
  heldItem: {
    flower: {
      parts: createFlower({ color: rose, stemColor: green }),
      offset: [-8, 14],
      rotation: 44,
    },
  },
};

export const RADISH: FreeformCharacter = {
  name: 'Radish',
  species: GNOME,
  expression: 'laugh',
  heldItem: GNOME_LANTERN,
};

export const PARSNIP: FreeformCharacter = {
  name: 'Parsnip',
  species: DONKEY,
  expression: 'joy',
  isForelegRaised: true,
};

export const SNORTIMER: FreeformCharacter = {
  name: 'Snortimer',
  species: BOAR,
  expression: 'wink',
  hat: JESTER_CAP,
};

export const SANAA: BipedCharacter = {
  name: 'Sanaa',
  species: createChild({
    skinColor: '#a5683f',
    hairColor: '#2e1f28',
    hairStyle: CORNROWS,
    hasLashes: true,
    features: CORNROW_BRAIDS,
  }),
  expression: 'joy',
  pose: 'wave',
  outfit: KNIGHT_ARMOR,
  heldItem: WOODEN_SWORD,
};

export const RAFFERTY: BipedCharacter = {
  name: 'Rafferty',
  species: createChild({
    skinColor: '#f7cfae',
    hairColor: '#b98238',
    hairStyle: WIZARD_CURLS,
    features: WIZARD_FRECKLES,
  }),
  expression: 'wink',
  pose: 'cheer',
  outfit: WIZARD_ROBE,
  hat: WIZARD_HAT,
  heldItem: WAND,
};

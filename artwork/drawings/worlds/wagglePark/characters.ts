import { createPartyHat, CROWN } from '@/artwork/drawings/accessories/hats';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createSweater } from '@/artwork/drawings/accessories/outfits';
import { BUDGIE } from '@/artwork/drawings/species/budgie';
import { createChild, type HairStyle } from '@/artwork/drawings/species/child';
import { CORGI } from '@/artwork/drawings/species/corgi';
import { DACHSHUND } from '@/artwork/drawings/species/dachshund';
import { DALMATIAN } from '@/artwork/drawings/species/dalmatian';
import { GOLDFISH } from '@/artwork/drawings/species/goldfish';
import { GUINEA_PIG } from '@/artwork/drawings/species/guineaPig';
import { POODLE } from '@/artwork/drawings/species/poodle';
import { PUG } from '@/artwork/drawings/species/pug';
import { TABBY_KITTEN } from '@/artwork/drawings/species/tabbyKitten';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { FETCH_BALL } from './motifs';

const { coral, cream, red, rose, teal, yellow } = COLORS;

function createBandana(color: string): Drawing {
  return {
    cloth: {
      shape: '-56,-8! 0,4 54,-8! 34,28 4,56! -32,28',
      fill: color,
      shadowWidth: 5,
      markings: {
        spots: { shape: { dots: '-30,8,4 -6,16,4 22,12,4 4,36,4 -16,30,3 38,4,3' }, fill: cream },
      },
    },
  };
}

const HIGH_TOP_FADE: HairStyle = {
  back: [
    { x: -70, y: -116, width: 140, height: 110, cornerRadius: 22 },
    ...distributeAlong('-64,-50 -62,-108! 62,-108! 64,-50', 17).map(({ offset }) => ({
      center: offset,
      radius: 12,
    })),
  ],
  fringe: '-72,-26! -66,-70 0,-84 66,-70 72,-26! 56,-30! 52,-42! 0,-44 -50,-42! -54,-30!',
};

export const TOGGLE: FreeformCharacter = {
  name: 'Toggle',
  species: DACHSHUND,
  expression: 'smile',
  hat: createPartyHat(coral),
};

export const VIVETTE: FreeformCharacter = {
  name: 'Vivette',
  species: POODLE,
  expression: 'calm',
  hat: createBowTie(teal),
};

export const WONTON: FreeformCharacter = {
  name: 'Wonton',
  species: PUG,
  expression: 'joy',
  hat: CROWN,
  neckwear: createBowTie(red),
};

export const TEACAKE: FreeformCharacter = {
  name: 'Teacake',
  species: CORGI,
  expression: 'laugh',
  neckwear: createBandana('#3f7fc4'),
};

export const ZIGZAG: FreeformCharacter = {
  name: 'Zigzag',
  species: DALMATIAN,
  expression: 'wink',
  neckwear: createBandana(teal),
};

export const TIBBET: FreeformCharacter = {
  name: 'Tibbet',
  species: TABBY_KITTEN,
  expression: 'smile',
  neckwear: createBowTie(yellow),
};

export const WHEEKIE: FreeformCharacter = {
  name: 'Wheekie',
  species: GUINEA_PIG,
  expression: 'smile',
  hat: createPartyHat(teal),
};

export const TANGELO: FreeformCharacter = {
  name: 'Tangelo',
  species: GOLDFISH,
  expression: 'joy',
  hat: createPartyHat(rose),
};

export const TRILLO: FreeformCharacter = { name: 'Trillo', species: BUDGIE, expression: 'smile' };

export const ZAIRE: BipedCharacter = {
  name: 'Zaire',
  species: createChild({
    skinColor: '#84523a',
    hairColor: '#2a1e26',
    hairStyle: HIGH_TOP_FADE,
    features: {
      fadedSides: {
        shape: '-73,-30! -55,-32! -64,-10 -76,6!',
        fill: '#2a1e26',
        opacity: 0.5,
        copies: [{}, { isFlipped: true }],
      },
    },
  }),
  expression: 'joy',
  pose: 'wave',
  outfit: { ...createSweater(yellow), trouserColor: '#3f6fb0', shoeColor: red },
  heldItem: { ball: { parts: FETCH_BALL, offset: [10, -24] } },
};

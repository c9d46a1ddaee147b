import { createChild } from '@/artwork/drawings/species/child';
import { CROCODILE } from '@/artwork/drawings/species/crocodile';
import { FLAMINGO } from '@/artwork/drawings/species/flamingo';
import { LOBSTER } from '@/artwork/drawings/species/lobster';
import { OTTER } from '@/artwork/drawings/species/otter';
import { PARROT } from '@/artwork/drawings/species/parrot';
import { PELICAN } from '@/artwork/drawings/species/pelican';
import { RAT } from '@/artwork/drawings/species/rat';
import { SQUID } from '@/artwork/drawings/species/squid';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  BRASS_SPYGLASS,
  CHEESE_RATION,
  createCaptainCoat,
  createCaptainHat,
  createDeckhandOutfit,
  createHeadscarf,
  createSailorKerchief,
  POCKET_MAP,
} from './costumes';

const { navy, orange, plum, red, teal, yellow } = COLORS;

export const NARI: BipedCharacter = {
  name: 'Nari',
  species: createChild({
    skinColor: '#f9d9bf',
    hairColor: '#2c2536',
    hasLashes: true,
    hairStyle: {
      back: ['0,-88 74,-60 98,14 92,66! 0,62 -90,68! -96,14 -74,-60'],
      fringe: '-94,52! -84,-44 0,-86 84,-44 96,50! 72,44! 64,-24! 0,-26 -60,-22! -68,46!',
    },
  }),
  expression: 'joy',
  pose: 'handOnHip',
  outfit: createCaptainCoat('#1f8a8c'),
  hat: { hat: { parts: createCaptainHat(navy), offset: [0, 10], scale: 1.08 } },
  heldItem: BRASS_SPYGLASS,
};

export const MAKOA: BipedCharacter = {
  name: 'Makoa',
  species: createChild({
    skinColor: '#b97c50',
    hairColor: '#33232a',
    hairStyle: {
      back: [{ center: [0, -26], radius: [106, 88], lobeCount: 14, lobeDepth: 0.13 }],
      fringe:
        '-82,0! -70,-56 0,-84 70,-56 82,-2! 66,-14 58,-32! 40,-26 26,-38! 6,-28 -10,-38! -30,-26 -46,-34! -62,-14',
    },
    features: {
      headband: {
        shape: [
          { tube: '-90,-34,19 0,-58,22 92,-36,19' },
          '-90,-34! -120,-56 -142,-46! -120,-28',
          '-90,-34! -122,-22 -130,4! -102,-6',
        ],
        fill: yellow,
        shadowWidth: 4,
      },
    },
  }),
  expression: 'wink',
  pose: 'skip',
  outfit: createDeckhandOutfit({ shirtColor: red, sashColor: teal }),
  heldItem: POCKET_MAP,
};

export const NATTER: FreeformCharacter = {
  name: 'Natter',
  species: PARROT,
  expression: 'joy',
  hat: createCaptainHat(navy),
};

export const MUDLARK: BipedCharacter = {
  name: 'Mudlark',
  species: CROCODILE,
  expression: 'smile',
  pose: 'offer',
  outfit: createCaptainCoat(plum),
  hat: createCaptainHat(plum),
};

export const LANYARD: BipedCharacter = {
  name: 'Lanyard',
  species: OTTER,
  expression: 'joy',
  pose: 'wave',
  outfit: createDeckhandOutfit({ shirtColor: '#3d86cf', sashColor: yellow }),
  hat: createHeadscarf(red),
};

export const LADLE: FreeformCharacter = {
  name: 'Ladle',
  species: PELICAN,
  expression: 'smile',
  hat: createCaptainHat('#c8453c'),
  neckwear: createSailorKerchief(navy),
};

export const NIPKIN: FreeformCharacter = {
  name: 'Nipkin',
  species: LOBSTER,
  expression: 'joy',
  neckwear: createSailorKerchief(navy),
};

export const MIZZEN: BipedCharacter = {
  name: 'Mizzen',
  species: RAT,
  expression: 'smile',
  pose: 'run',
  outfit: createDeckhandOutfit({ shirtColor: teal, sashColor: red }),
  hat: createHeadscarf(orange),
  heldItem: CHEESE_RATION,
};

export const OODLES: FreeformCharacter = {
  name: 'Oodles',
  species: SQUID,
  expression: 'wink',
  heldItem: BRASS_SPYGLASS,
};

export const MAMBO: FreeformCharacter = {
  name: 'Mambo',
  species: FLAMINGO,
  expression: 'smile',
  hat: createCaptainHat(plum),
  neckwear: createSailorKerchief(teal),
};

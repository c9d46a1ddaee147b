import { createChild } from '@/artwork/drawings/species/child';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, rose, teal, white, yellow } = COLORS;

export const SKATER = createChild({
  skinColor: '#f6d2ae',
  hairColor: '#2b2533',
  hasLashes: true,
  hairStyle: {
    back: ['0,-88 72,-60 96,10 92,62 60,72! -58,72! -90,62 -94,10 -72,-60'],
    fringe: '-86,50! -80,-44 0,-86 80,-44 88,50! 70,34 62,-20! 0,-24 -58,-20! -68,34',
  },
});

export const EARMUFFS: Drawing = {
  band: { line: '-88,70 -66,8 0,-14 66,8 90,70', stroke: teal, width: 11 },
  muffs: {
    shape: [
      { center: [-90, 84], radius: [24, 30], lobeCount: 9, lobeDepth: 0.12 },
      { center: [93, 84], radius: [22, 30], lobeCount: 9, lobeDepth: 0.12 },
    ],
    fill: butter,
    shadowWidth: 5,
  },
};

const SKATE: Drawing = {
  blade: {
    line: ['-20,28 26,28 36,20', '-10,16 -10,28', '18,16 18,28'],
    stroke: '#6f7c9c',
    width: 5,
  },
  boot: {
    shape: '-16,-22! 14,-22! 16,-4! 32,4 30,17! -17,17!',
    fill: white,
    outset: 1,
    shadowWidth: 5,
  },
  laces: { line: ['4,-14 14,-14', '5,-5 15,-5', '12,4 19,-1'], stroke: rose, width: 3 },
};

export const SKATING_PARKA: Outfit = {
  sleeveColor: '#e85c7c',
  gloveColor: yellow,
  limbWidth: 0.98,
  lowerBody: {
    leggings: {
      shape: [{ tube: '18,-90,38 26,-44,27' }, { tube: '-20,-90,38 -58,-62,30 -96,-62,26' }],
      fill: teal,
      shadowWidth: 5,
    },
    skates: {
      parts: SKATE,
      copies: [
        { offset: [27, -30], rotation: -6 },
        { offset: [-110, -62], rotation: 76 },
      ],
    },
  },
  torso: {
    parka: {
      shape: '-36,-198 36,-198 62,-140 72,-84! 0,-76 -72,-84! -62,-140',
      fill: '#e85c7c',
      shadowWidth: 9,
      markings: {
        quilting: {
          line: ['-70,-146 0,-138 70,-146', '-70,-118 0,-110 70,-118'],
          stroke: '#bf3f62',
          width: 3,
        },
        zipper: { line: '4,-190 4,-80', stroke: butter, width: 5 },
      },
    },
    furTrim: {
      shape: [
        { center: [0, -82], radius: [80, 14], lobeCount: 16, lobeDepth: 0.16 },
        { center: [2, -182], radius: [76, 28], lobeCount: 14, lobeDepth: 0.14 },
      ],
      fill: white,
      shadowWidth: 5,
    },
  },
};

export function createBobbleHat(color: string): Drawing {
  return {
    pompom: {
      shape: { center: [0, -76], radius: 22, lobeCount: 9, lobeDepth: 0.18 },
      fill: butter,
      shadowWidth: 4,
    },
    crown: {
      shape: '-66,0! -48,-44 0,-62 48,-44 66,0!',
      fill: color,
      shadowWidth: 7,
      markings: {
        zigzag: {
          line: '-60,-24! -45,-38! -30,-26! -15,-40! 0,-28! 15,-40! 30,-26! 45,-38! 60,-24!',
          stroke: white,
          width: 5,
        },
      },
    },
    cuff: {
      shape: { tube: '-62,4,24 0,-4,26 62,4,24' },
      fill: getShadowColor(color, 0.6),
      markings: {
        ribs: {
          line: mapRange(10, (index) => `${index * 14 - 63},-20 ${index * 14 - 63},20`),
          stroke: color,
          width: 4,
        },
      },
    },
  };
}

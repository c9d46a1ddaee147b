import { createBlossom } from '@/artwork/drawings/scenery/plants';
import type { HairStyle } from '@/artwork/drawings/species/child';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { butter, cream, pink, rose, teal, white, yellow } = COLORS;

export const HIGH_BUN: HairStyle = {
  back: [
    { center: [0, -14], radius: [87, 74] },
    { center: [0, -112], radius: [44, 40] },
  ],
  fringe:
    '-82,34! -80,-40 0,-84 80,-40 83,34! 66,-4 54,-32! 20,-26! 14,-44! 6,-25! -52,-30! -66,-4',
};

export const TIARA: Drawing = {
  band: {
    shape:
      '-46,8! -48,-18! -26,-12! -20,-30! -9,-22! 0,-44! 9,-22! 20,-30! 26,-12! 48,-18! 46,8! 0,-2',
    fill: yellow,
    shadowWidth: 4,
  },
  jewel: { shape: { center: [0, -15], radius: [6, 8] }, fill: rose },
  pearls: { shape: { dots: '-48,-20,5 0,-46,6 48,-20,5' }, fill: white },
};

export const BALL_GOWN: Outfit = {
  lowerBody: {
    hem: {
      shape: { center: [0, 0], radius: 13 },
      fill: white,
      copies: distributeAlong('-130,-20 0,-6 130,-20', 13),
    },
    skirt: {
      shape: '-32,-136! 32,-136! 98,-92 130,-22! 0,-8 -130,-22! -98,-92',
      fill: '#ffd9c4',
      shadowWidth: 12,
      markings: {
        tiers: {
          line: ['-60,-44 0,-34 60,-44', '-50,-72 0,-62 50,-72', '-40,-98 0,-90 40,-98'],
          stroke: white,
          width: 6,
          dashArray: '1 10',
        },
      },
    },
    overskirt: {
      shape: '0,-136! -34,-138! -102,-98 -134,-34! -78,-34 -26,-78',
      fill: '#ee6a78',
      shadowWidth: 10,
      markings: {
        blossoms: [
          createBlossom({ center: [-98, -56], radius: 12, color: cream }),
          createBlossom({ center: [-60, -80], radius: 10, color: pink }),
          createBlossom({ center: [-42, -112], radius: 7, color: cream }),
        ],
      },
      copies: [{}, { isFlipped: true }],
    },
  },
  torso: {
    sleeves: { shape: { dots: '-48,-170,24 48,-170,24' }, fill: '#ffd9c4', shadowWidth: 6 },
    bodice: {
      shape: '-32,-196! 32,-196! 42,-160 36,-126! -36,-126! -42,-160',
      fill: '#ee6a78',
      shadowWidth: 7,
    },
    necklace: { line: '-24,-178 2,-164 28,-178', stroke: white, width: 7, dashArray: '0.5 8' },
    sash: { line: '-37,-128 0,-123 37,-128', stroke: yellow, width: 10 },
    brooch: createBlossom({ center: [0, -124], radius: 14, color: white }),
  },
};

export const TUTU: Outfit = {
  shoeColor: rose,
  trouserColor: cream,
  torso: {
    underskirt: {
      shape: { center: [0, -98], radius: [132, 40], lobeCount: 16, lobeDepth: 0.14 },
      fill: '#6cc7b8',
    },
    overskirt: {
      shape: { center: [0, -108], radius: [112, 32], lobeCount: 14, lobeDepth: 0.16 },
      fill: '#c9f0e2',
      markings: {
        pleats: {
          line: [
            '-30,-112 -90,-100',
            '-16,-108 -44,-84',
            '4,-106 4,-82',
            '20,-108 50,-86',
            '34,-112 92,-100',
          ],
          stroke: white,
          width: 3,
        },
      },
    },
    leotard: {
      shape: '-32,-196! 32,-196! 46,-160 40,-120! 0,-106! -40,-120! -46,-160',
      fill: teal,
      shadowWidth: 7,
    },
    sequins: { shape: { dots: '0,-160,4 0,-144,4 0,-128,4' }, fill: butter },
  },
};

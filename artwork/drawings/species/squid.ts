import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, red } = COLORS;

const TENTACLE = '40,-140,26 104,-122,20 148,-160,15 152,-206,20 160,-236,36 172,-268,6';

export const SQUID: FreeformSpecies = {
  name: 'squid',
  tags: ['kraken'],
  color: '#b58ad8',
  portraitSize: 'fullFigure',
  heldItemAnchor: { offset: [166, -250] },
  createBody: ({ color, expression }) => ({
    fins: {
      shape: '0,-440! 60,-396 104,-340! 40,-312! -40,-312! -104,-340! -60,-396',
      fill: getShadowColor(color, 0.45),
      outset: 4,
    },
    farArms: {
      shape: [
        { tube: '24,-130,28 46,-60,22 60,-16,15 86,-8,7' },
        { tube: '40,-136,26 92,-88,20 134,-84,14 150,-102,6' },
      ],
      fill: getShadowColor(color, 0.7),
      copies: [{}, { isFlipped: true }],
    },
    arms: {
      shape: [
        { tube: TENTACLE },
        { tube: '32,-136,32 66,-72,24 104,-40,16 128,-52,7' },
        { tube: '14,-130,32 16,-66,25 26,-18,16 46,-4,7' },
      ],
      fill: color,
      shadowWidth: 6,
      markings: {
        suckers: {
          shape: { dots: '156,-222,5 162,-240,5 68,-72,4 86,-52,4 18,-60,4 22,-36,4' },
          fill: cream,
        },
      },
      copies: [{}, { isFlipped: true }],
    },
    mantle: {
      shape: [
        '0,-432! 48,-360 72,-270 70,-220! -70,-220! -72,-270 -48,-360',
        { center: [0, -188], radius: [80, 70] },
      ],
      fill: color,
      shadowWidth: 11,
      markings: {
        spots: {
          shape: { dots: '-14,-360,8 16,-334,6 -30,-316,7 34,-300,8 2,-298,5' },
          fill: '#ecd6f6',
        },
      },
    },
    headband: {
      shape: [
        '-76,-268! 0,-260 76,-268! 77,-238! 0,-230 -77,-238!',
        '-72,-252! -106,-288 -128,-282! -108,-256',
        '-72,-252! -110,-250 -122,-228! -94,-228',
      ],
      fill: red,
      shadowWidth: 4,
      markings: {
        spots: {
          shape: { dots: '-52,-250,5 -26,-246,5 0,-245,5 26,-246,5 52,-250,5' },
          fill: cream,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 54, hasSclera: true }),
      offset: [3, -198],
      scale: 1.25,
    },
  }),
};

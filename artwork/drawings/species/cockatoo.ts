import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';

const { butter, slate, white, yellow } = COLORS;

export const COCKATOO: FreeformSpecies = {
  name: 'cockatoo',
  tags: ['parrot', 'bird'],
  color: white,
  portraitSize: 290,
  neckwearAnchor: { offset: [8, -166] },
  heldItemAnchor: { offset: [170, -212], rotation: -38 },
  createBody: ({ color, expression }) => ({
    crest: {
      shape: '-10,0! -24,-54 6,-112! 4,-58 12,0!',
      fill: yellow,
      shadowWidth: 5,
      offset: [4, -288],
      copies: [
        { rotation: -78, scale: 0.85 },
        { rotation: -52 },
        { rotation: -26, scale: 1.08 },
        { rotation: 0 },
        { rotation: 24, scale: 0.75 },
      ],
    },
    tail: {
      shape: { tube: '0,0,26 -84,40,30' },
      fill: butter,
      shadowWidth: 5,
      offset: [-26, -74],
      copies: [{ rotation: 20 }, { rotation: 2 }, { rotation: -14, scale: 0.85 }],
    },
    legs: {
      line: ['0,-44 0,-8', '-16,-3 0,-10! 18,-3'],
      stroke: slate,
      width: 10,
      copies: [{ offset: [-18, 0] }, { offset: [30, 0] }],
    },
    wings: {
      shape:
        '-40,-176! -110,-190 -180,-240! -180,-204 -160,-184! -172,-168 -144,-148! -148,-128 -116,-120! -108,-100 -46,-96!',
      fill: color,
      shadowWidth: 7,
      markings: {
        lining: { shape: { center: [-76, -136], radius: [50, 26] }, fill: butter, edgeBlur: 6 },
        feathers: {
          line: ['-160,-184 -116,-164', '-144,-148 -106,-142', '-116,-120 -90,-122'],
          stroke: getShadowColor(color),
          width: 3,
        },
      },
      copies: [{}, { offset: [10, 0], isFlipped: true }],
    },
    body: {
      shape: [
        '6,-220 66,-176 76,-100 46,-42 4,-32 -42,-46 -66,-104 -54,-176',
        { center: [8, -238], radius: [72, 68] },
      ],
      fill: color,
      shadowWidth: 11,
      markings: {
        breast: {
          line: '-9,0 0,8 9,0',
          stroke: getShadowColor(color),
          width: 3,
          copies: createStaggeredGrid({
            origin: [-22, -124],
            spacing: [26, 22],
            columnCount: 3,
            rowCount: 3,
          }),
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 68,
        mouth: null,
        hasLashes: true,
        blushColor: '#fbb06a',
      }),
      offset: [12, -250],
    },
    lowerBeak: { shape: { center: [14, -208], radius: [14, 17] }, fill: COLORS.mouth },
    upperBeak: {
      shape: '14,-250 34,-236 30,-218 17,-202! 0,-218 -5,-236',
      fill: slate,
      highlightWidth: 4,
    },
  }),
};

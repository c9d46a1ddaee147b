import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { butter, cocoa, pink, rose, tan, white } = COLORS;

export const GUINEA_PIG: FreeformSpecies = {
  name: 'guinea pig',
  color: '#dd8a45',
  portraitSize: 290,
  hatAnchor: { offset: [62, -198], rotation: 8, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    feet: {
      shape: { center: [0, -8], radius: [21, 10] },
      fill: pink,
      shadowWidth: 3,
      copies: [
        { offset: [-92, 0] },
        { offset: [-48, 0] },
        { offset: [36, 0] },
        { offset: [88, 0] },
      ],
    },
    body: {
      shape: '-146,-84 -106,-164 -20,-182 60,-202 124,-168 148,-96 116,-30 60,-13 -60,-12 -116,-26',
      fill: white,
      shadowWidth: 11,
      markings: {
        rump: {
          shape: '-60,-200! -46,-140! -60,-130! -44,-90! -60,-82! -50,0! -170,0! -170,-200!',
          fill: '#6f4a3c',
          shadowWidth: 14,
        },
        patches: {
          shape: [
            '52,-210! 56,-140 38,-86 -6,-76 -26,-130 -10,-200',
            '78,-210! 84,-140 110,-92 160,-90 150,-190',
          ],
          fill: color,
        },
        fur: {
          line: ['-112,-116 -94,-122', '-104,-80 -86,-84', '-88,-146 -72,-150'],
          stroke: tan,
          width: 3,
        },
      },
    },
    ears: {
      shape: [
        '14,-182! -8,-206 -40,-190 -36,-158 -10,-160',
        '112,-184! 134,-204 160,-186 154,-160 132,-162',
      ],
      fill: '#e9a198',
      shadowWidth: 6,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 76, mouth: null }),
      offset: [70, -128],
      scale: 1.08,
    },
    teeth: { shape: { x: 66, y: -78, width: 16, height: 16, cornerRadius: 4 }, fill: butter },
    muzzle: { parts: createMuzzle(expression, rose), offset: [74, -96], scale: 1.1 },
    whiskers: {
      line: ['34,-82 -8,-78', '36,-72 2,-56', '114,-84 168,-88', '112,-74 162,-62'],
      stroke: cocoa,
      width: 2,
    },
  }),
};

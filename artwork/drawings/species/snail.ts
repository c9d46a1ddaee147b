import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { coral, cream, tan } = COLORS;

export const SNAIL: FreeformSpecies = {
  name: 'snail',
  color: '#f4d9a4',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [-56, -246], rotation: -10 },
  createBody: ({ color, expression }) => ({
    tentacles: {
      line: ['88,-230 80,-272 64,-296', '128,-230 138,-272 156,-294'],
      stroke: getShadowColor(color, 0.5),
      width: 10,
    },
    tentacleTips: { shape: { dots: '62,-298,13 158,-296,13' }, fill: coral },
    body: {
      shape: [
        '-196,-2! -120,-40 20,-60 56,-150! 156,-150! 146,-60 100,-2! 40,2 -20,-2 -90,2',
        { center: [108, -182], radius: [68, 62] },
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        freckles: { shape: { dots: '96,-60,5 116,-78,4 76,-38,4 110,-40,3' }, fill: tan },
      },
    },
    shell: {
      shape: { center: [-44, -142], radius: [110, 108] },
      fill: '#e97f7c',
      shadowWidth: 15,
      highlightWidth: 10,
      markings: {
        spiral: {
          line: '-40,-138 -54,-126 -70,-146 -44,-172 -8,-142 -48,-94 -102,-144 -46,-206 26,-146 -10,-64 -60,-38',
          stroke: '#a94a63',
          width: 8,
        },
        spots: {
          shape: {
            dots: '-128,-150,7 -116,-196,6 -78,-226,7 -26,-228,6 18,-204,7 -116,-98,6 -78,-68,7',
          },
          fill: cream,
        },
      },
    },
    face: { parts: createFace({ expression, eyeDistance: 54 }), offset: [116, -186], scale: 0.98 },
  }),
};

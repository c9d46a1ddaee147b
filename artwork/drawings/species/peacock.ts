import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';

const { mint, navy, orange, rose, sky, teal, white, yellow } = COLORS;

const createTrainFeather = (fill: string): Drawing => ({
  vane: { shape: '0,0! -36,-160 -34,-226 0,-256 34,-226 36,-160', fill, shadowWidth: 6 },
  shaft: { line: '0,-20 0,-180', stroke: mint, width: 2.5 },
  outerEyespot: { shape: { center: [0, -208], radius: [22, 28] }, fill: yellow },
  middleEyespot: { shape: { center: [0, -204], radius: [15, 18] }, fill: sky },
  innerEyespot: { shape: { center: [0, -201], radius: [8, 10] }, fill: navy },
});

export const PEACOCK: FreeformSpecies = {
  name: 'peacock',
  tags: ['bird', 'feathers'],
  color: '#3f74cf',
  portraitSize: 250,
  neckwearAnchor: { offset: [2, -166], scale: 0.8 },
  createBody: ({ color, expression }) => ({
    outerTrain: {
      parts: createTrainFeather(teal),
      offset: [0, -110],
      copies: mapRange(11, (index) => ({
        rotation: -100 + index * 20,
        scale: 1.12 - Math.abs(index - 5) * 0.045,
      })),
    },
    innerTrain: {
      parts: createTrainFeather('#a3d98f'),
      offset: [0, -110],
      copies: mapRange(10, (index) => ({
        rotation: -90 + index * 20,
        scale: 0.78 - Math.abs(index - 4.5) * 0.035,
      })),
    },
    legs: {
      line: ['0,-44 0,-6', '-16,2 0,-8! 16,2'],
      stroke: orange,
      width: 8,
      copies: [{ offset: [-22, 0] }, { offset: [24, 0] }],
    },
    wings: {
      shape: '-40,-140! -82,-104 -84,-50! -40,-66',
      fill: '#2f4fa0',
      copies: [{}, { isFlipped: true }],
    },
    crest: {
      parts: {
        stalk: { line: '0,0 0,-42', stroke: navy, width: 4 },
        tip: { shape: { center: [0, -46], radius: [8, 10] }, fill: rose },
      },
      offset: [2, -278],
      copies: [{ rotation: -26 }, {}, { rotation: 26 }],
    },
    body: {
      shape: [
        '0,-200 28,-176 62,-104 48,-46 0,-32 -48,-46 -62,-104 -28,-176',
        { center: [2, -232], radius: [60, 54] },
      ],
      fill: color,
      shadowWidth: 9,
      markings: {
        breast: {
          line: '-8,0 0,8 8,0',
          stroke: sky,
          width: 3,
          copies: createStaggeredGrid({
            origin: [-26, -122],
            spacing: [24, 22],
            columnCount: 3,
            rowCount: 3,
          }),
        },
      },
    },
    eyePatches: {
      shape: [
        { center: [-21, -238], radius: [18, 21] },
        { center: [27, -238], radius: [18, 21] },
      ],
      fill: white,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 42, mouth: null }),
      offset: [3, -237],
      scale: 1.1,
    },
    beak: { shape: '-10,-218! 3,-225 16,-218! 3,-197!', fill: yellow, outset: 1 },
  }),
};

import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';

const { brown, cream, orange, yellow } = COLORS;

export const OWL: FreeformSpecies = {
  name: 'owl',
  color: '#b085b8',
  hatAnchor: { offset: [2, -272], rotation: 4, scale: 0.9 },
  neckwearAnchor: { offset: [4, -128], scale: 0.8 },
  heldItemAnchor: { offset: [160, -196] },
  createBody: ({ color, expression }) => ({
    raisedWing: {
      shape: '76,-170! 128,-186 178,-226! 176,-186 162,-172! 168,-154 144,-136! 140,-114 84,-84!',
      fill: getShadowColor(color, 0.7),
      shadowWidth: 7,
    },
    body: {
      shape:
        '0,-274 52,-268! 98,-302! 96,-240 104,-140 80,-44 0,-12 -80,-44 -104,-140 -96,-240 -98,-302! -52,-268!',
      fill: color,
      shadowWidth: 16,
      markings: {
        belly: { shape: { center: [6, -62], radius: [66, 72] }, fill: '#f5d9b8', shadowWidth: 10 },
      },
    },
    feathers: {
      line: '-8,0 0,8 8,0',
      stroke: brown,
      width: 3,
      copies: createStaggeredGrid({
        origin: [-26, -96],
        spacing: [28, 27],
        columnCount: 3,
        rowCount: 3,
      }),
    },
    facialDisc: {
      shape: '4,-226! 50,-250 88,-204 62,-150 4,-142 -56,-150 -82,-204 -44,-250',
      fill: cream,
      shadowWidth: 5,
    },
    foldedWing: {
      shape: '-92,-164! -122,-110 -104,-40! -68,-100',
      fill: getShadowColor(color, 0.7),
      shadowWidth: 7,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 54, mouth: null }),
      offset: [4, -202],
      scale: 1.4,
    },
    beak: { shape: '-9,-188! 4,-194 17,-188! 4,-162!', fill: orange, shadowWidth: 3 },
    feet: {
      line: ['-10,-15 -14,0', '0,-14 0,2', '10,-15 14,0'],
      stroke: yellow,
      width: 9,
      copies: [{ offset: [-30, 0] }, { offset: [34, 0] }],
    },
  }),
};

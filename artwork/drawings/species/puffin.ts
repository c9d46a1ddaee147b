import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { orange, white, yellow } = COLORS;

export const PUFFIN: FreeformSpecies = {
  name: 'puffin',
  color: '#3f3d56',
  portraitSize: 260,
  hatAnchor: { offset: [8, -304], rotation: -14, scale: 0.85 },
  neckwearAnchor: { offset: [20, -170], scale: 1.25 },
  createBody: ({ color, expression }) => ({
    legs: {
      shape: [{ tube: '0,-46,12 0,-8,12' }, '-12,2! -4,-16! 44,-4! 30,2!'],
      fill: orange,
      outset: 2,
      copies: [{ offset: [-26, 0] }, { offset: [34, 0] }],
    },
    body: {
      shape:
        '20,-312 80,-286 90,-214 98,-120 62,-46 -16,-34 -80,-54 -136,-64! -86,-120 -54,-196 -44,-280',
      fill: color,
      markings: {
        belly: { shape: { center: [52, -94], radius: [70, 76] }, fill: white, shadowWidth: 9 },
        cheek: { shape: { center: [40, -238], radius: [58, 50] }, fill: white, shadowWidth: 4 },
      },
    },
    wing: { shape: '-20,-160 0,-116 -34,-74 -100,-56! -66,-132', fill: '#5b5a7a', shadowWidth: 6 },
    bill: {
      shape: '78,-282! 128,-268 162,-222! 124,-196 78,-196! 70,-240',
      fill: '#f0603c',
      markings: {
        base: { line: '78,-286 72,-240 78,-192', stroke: '#7f8bb0', width: 28 },
        bands: { line: '94,-284 94,-240 94,-192', stroke: yellow, width: 11 },
        ridge: { line: '120,-274 124,-238 118,-196', stroke: '#fba05a', width: 5 },
        gape: { line: '72,-230 110,-220 160,-222', stroke: COLORS.mouth, width: 3 },
      },
    },
    cheek: createBlush({ center: [28, -216] }),
    face: { parts: createEye({ expression }), offset: [40, -248], scale: 1.3 },
  }),
};

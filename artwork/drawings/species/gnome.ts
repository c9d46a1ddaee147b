import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, cream, red, white, yellow } = COLORS;

export const GNOME: FreeformSpecies = {
  name: 'gnome',
  tags: ['elf', 'toadstool'],
  color: '#f5c6a0',
  heldItemAnchor: { offset: [124, -158] },
  createBody: ({ color, expression }) => ({
    boots: {
      shape: '-8,-40! -46,-40! -54,-26 -78,-18 -72,2! -8,2!',
      fill: cocoa,
      copies: [{}, { isFlipped: true }],
    },
    hands: { shape: { dots: '-102,-76,17 122,-156,17' }, fill: color, shadowWidth: 3 },
    coat: {
      shape: [
        '-48,-170! 48,-170! 76,-100 78,-36! 0,-26 -78,-36! -76,-100',
        { tube: '-52,-144,38 -84,-116,34 -98,-88,32', hasFlatEnd: true },
        { tube: '52,-136,38 90,-130,34 114,-148,32', hasFlatEnd: true },
      ],
      fill: '#8a5aa6',
      shadowWidth: 10,
      markings: { belt: { line: '-76,-68 0,-58 80,-68', stroke: cocoa, width: 14 } },
    },
    buckle: {
      line: { x: -11, y: -67, width: 24, height: 18, cornerRadius: 3 },
      stroke: yellow,
      width: 5,
    },
    ears: {
      shape: '-60,-226! -100,-236! -86,-202 -60,-190!',
      fill: color,
      shadowWidth: 4,
      copies: [{}, { isFlipped: true }],
    },
    head: { shape: { center: [0, -212], radius: [68, 60] }, fill: color },
    beard: {
      shape:
        '-68,-212! -50,-180 0,-184 50,-180 68,-212! 76,-164 58,-126! 48,-132! 34,-98! 22,-106! 2,-74! -18,-106! -32,-98! -46,-132! -58,-126! -76,-164',
      fill: white,
      shadowWidth: 8,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 58, mouth: { offset: [0, 52] } }),
      offset: [2, -218],
    },
    mustache: {
      shape: '0,-192! -30,-188 -54,-168! -22,-166 0,-178!',
      fill: white,
      shadowWidth: 4,
      offset: [2, 0],
      copies: [{}, { isFlipped: true }],
    },
    nose: { shape: { center: [2, -198], radius: [18, 14] }, fill: '#f29d8a', shadowWidth: 3 },
    hat: {
      shape: '-76,-234! -52,-310 -14,-384 36,-408 84,-376! 42,-370 48,-310 76,-234! 0,-248',
      fill: '#f2a93b',
      shadowWidth: 12,
      markings: {
        spots: {
          shape: { dots: '-30,-290,9 22,-306,11 -6,-348,8 44,-274,7 22,-384,6' },
          fill: cream,
        },
        band: { line: '-78,-238 0,-253 78,-238', stroke: red, width: 20 },
      },
    },
    bell: { shape: { center: [88, -370], radius: 12 }, fill: red, shadowWidth: 3 },
  }),
};

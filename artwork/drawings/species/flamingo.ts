import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cream, ink, rose } = COLORS;

export const FLAMINGO: FreeformSpecies = {
  name: 'flamingo',
  tags: ['bird', 'tropical'],
  color: '#f88fa0',
  portraitSize: 220,
  hatAnchor: { offset: [56, -424], rotation: -14, scale: 0.62 },
  neckwearAnchor: { offset: [62, -296], rotation: -16, scale: 0.55 },
  createBody: ({ color, expression }) => ({
    legs: {
      line: ['-10,-150 -6,-76! -10,-4! 22,-4', '-30,-150 -84,-96! -4,-84! 6,-64'],
      stroke: '#d95a82',
      width: 10,
    },
    body: {
      shape: [
        '-146,-244! -90,-236 -20,-254 50,-230 70,-180 10,-136 -76,-150 -126,-196! -116,-202! -140,-220! -126,-226!',
        { tube: '40,-190,60 78,-246,40 52,-318,32 38,-372,38' },
        { center: [62, -384], radius: [52, 47] },
      ],
      fill: color,
      shadowWidth: 12,
    },
    wing: {
      shape: '24,-206 -16,-232 -100,-218! -82,-202! -92,-190! -66,-182! -68,-170! -10,-166',
      fill: '#e8668c',
      shadowWidth: 7,
    },
    beak: {
      shape: '102,-404! 142,-394 160,-358 148,-324! 130,-356 100,-364!',
      fill: cream,
      shadowWidth: 3,
      markings: { tip: { shape: { center: [160, -338], radius: [28, 32] }, fill: ink } },
    },
    cheek: createBlush({ center: [54, -362], radius: 13, color: rose }),
    face: { parts: createEye({ expression, hasLashes: true }), offset: [74, -388], scale: 1.15 },
  }),
};

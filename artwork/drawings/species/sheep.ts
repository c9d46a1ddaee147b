import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';

const { cocoa, white } = COLORS;

export const SHEEP: FreeformSpecies = {
  name: 'sheep',
  tags: ['lamb'],
  color: '#e9c3a2',
  portraitSize: 250,
  legs: { hipX: -74, shoulderX: 40, length: 90, thighWidth: 44, ankleWidth: 25, hoofColor: cocoa },
  hatAnchor: { offset: [88, -296], rotation: 6, scale: 0.8 },
  neckwearAnchor: { offset: [88, -146], scale: 0.95 },
  createBody: ({ color, expression, nearLegs }) => ({
    legs: { shape: nearLegs, fill: color, shadowWidth: 5 },
    fleece: {
      shape: [
        { center: [-18, -150], radius: [136, 98], lobeCount: 14, lobeDepth: 0.1 },
        { center: [-156, -180], radius: 28, lobeCount: 6, lobeDepth: 0.16 },
      ],
      fill: white,
      shadowWidth: 16,
    },
    curls: {
      line: '-11,0 -6,10 7,10 11,-1 2,-5',
      stroke: '#dccfe0',
      width: 4,
      copies: createStaggeredGrid({
        origin: [-100, -196],
        spacing: [50, 42],
        columnCount: 3,
        rowCount: 3,
      }),
    },
    ears: {
      shape: '-50,-26! -92,-20 -116,16! -78,18 -52,0!',
      fill: color,
      shadowWidth: 4,
      markings: { lining: { shape: '-60,-10! -86,-8 -100,9! -78,7', fill: '#f29fa2' } },
      offset: [88, -224],
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '88,-282 140,-260 154,-206 128,-164 88,-152 48,-164 22,-206 36,-260',
      fill: color,
      shadowWidth: 6,
    },
    topknot: {
      shape: { center: [88, -276], radius: [64, 36], lobeCount: 9, lobeDepth: 0.18 },
      fill: white,
      shadowWidth: 7,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 62, mouth: null, hasLashes: true }),
      offset: [90, -216],
      scale: 0.95,
    },
    muzzle: { parts: createMuzzle(expression, '#c9607a'), offset: [90, -195], scale: 0.85 },
  }),
};

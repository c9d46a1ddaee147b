import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { brown, cocoa, ink, plum, teal, yellow } = COLORS;

export const CAMEL: FreeformSpecies = {
  name: 'camel',
  color: '#e0a968',
  portraitSize: 240,
  legs: { hipX: -92, shoulderX: 40, length: 130, thighWidth: 50, ankleWidth: 24, hoofColor: brown },
  hatAnchor: { offset: [112, -366], rotation: -8, scale: 0.7 },
  neckwearAnchor: { offset: [118, -240], rotation: 10, scale: 0.62 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { line: '-122,-170 -146,-146 -150,-110', stroke: color, width: 9 },
    tailTuft: { shape: '-150,-120! -138,-96 -152,-74! -162,-98', fill: brown },
    body: {
      shape: [
        { center: [-28, -160], radius: [104, 58] },
        { center: [-78, -214], radius: [40, 60] },
        { center: [14, -216], radius: [40, 62] },
        { tube: '44,-158,78 104,-186,58 120,-250,48 118,-310,48' },
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        humpTufts: {
          shape: [
            { center: [-78, -274], radius: [36, 26], lobeCount: 9, lobeDepth: 0.25 },
            { center: [14, -278], radius: [36, 26], lobeCount: 9, lobeDepth: 0.25 },
          ],
          fill: brown,
        },
      },
    },
    tassels: {
      shape: '0,-4! 7,18! -7,18!',
      fill: yellow,
      outset: 1,
      copies: distributeAlong('-88,-132 -32,-118 24,-132', 6),
    },
    blanket: {
      shape: '-72,-212! -32,-204 8,-212! 24,-132! -32,-118 -88,-132!',
      fill: plum,
      shadowWidth: 6,
      markings: {
        trim: { line: '-88,-140 -32,-126 24,-140', stroke: teal, width: 12 },
        star: { shape: { center: [-32, -170], radius: 22, tipCount: 5 }, fill: yellow },
      },
    },
    head: {
      offset: [122, -322],
      parts: {
        ears: {
          shape: ['-38,-14! -66,-22 -74,-44! -44,-40', '26,-36! 44,-56 60,-56! 50,-30'],
          fill: getShadowColor(color, 0.6),
        },
        skull: {
          shape: '-52,0 -34,-42 14,-50 52,-26 94,-10 100,30 60,52 -20,44',
          fill: color,
          shadowWidth: 6,
          markings: { snout: { shape: { center: [82, 22], radius: [40, 42] }, fill: '#f7dcb0' } },
        },
        face: {
          parts: createFace({ expression, eyeDistance: 46, mouth: null, hasLashes: true }),
          offset: [4, -10],
          scale: 0.88,
        },
        nostrils: { line: ['68,2 76,7', '92,1 87,7'], stroke: cocoa, width: 4 },
        smile: { line: '46,22 68,33 94,26', stroke: ink, width: 3.2 },
      },
    },
  }),
};

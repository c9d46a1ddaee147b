import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';

const { pink, rose, slate, white } = COLORS;

export const CHINCHILLA: BipedSpecies = {
  name: 'chinchilla',
  color: '#b5b4c9',
  pawColor: pink,
  portraitSize: 310,
  proportions: { width: 1.25, height: 0.82, limbWidth: 0.85 },
  hatAnchor: { offset: [2, -64], rotation: 4, scale: 0.8 },
  createTail: ({ color }) => ({
    tail: {
      shape: distributeAlong('-56,-52,22 -122,-56,34 -160,-110,38 -158,-160,28', 7).map(
        ({ offset, size }): Shape => ({
          center: offset,
          radius: size,
          lobeCount: 9,
          lobeDepth: 0.16,
        }),
      ),
      fill: getShadowColor(color, 0.5),
      shadowWidth: 8,
      highlightWidth: 8,
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: '-36,-50! -48,-108 -92,-134 -122,-100 -108,-52 -70,-24!',
      fill: color,
      shadowWidth: 5,
      markings: {
        lining: { shape: '-56,-48! -62,-98 -90,-116 -106,-94 -94,-60', fill: '#f3c3c8' },
      },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape:
        '0,-72 60,-52 88,-4 104,16! 94,24! 102,42! 86,46! 56,70 0,80 -56,70 -86,46! -102,42! -94,24! -104,16! -88,-4 -60,-52',
      fill: color,
      shadowWidth: 8,
      highlightWidth: 8,
      markings: {
        chin: { shape: { center: [2, 54], radius: [52, 36] }, fill: white, edgeBlur: 5 },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 68, mouth: null }),
      offset: [2, 2],
      scale: 1.18,
    },
    whiskers: {
      line: ['-36,36 -90,26 -130,30', '-36,44 -86,48 -122,62'],
      stroke: slate,
      width: 2,
      copies: [{}, { isFlipped: true }],
    },
    muzzle: { parts: createMuzzle(expression, rose), offset: [2, 28] },
  }),
};

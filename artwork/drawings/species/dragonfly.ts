import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { createAntennae, MEMBRANE_WING } from './insectParts';

const { lilac, mint, navy, rose, teal, white } = COLORS;

export const DRAGONFLY: FreeformSpecies = {
  name: 'dragonfly',
  color: '#3fa9d6',
  portraitSize: 250,
  createBody: ({ color, expression }) => ({
    wings: [-18, 14].map((rotation): Part => ({
      parts: {
        wing: {
          parts: {
            ...MEMBRANE_WING,
            tint: {
              shape: { center: [132, -2], radius: [30, 26] },
              fill: rotation < 0 ? lilac : mint,
              opacity: 0.7,
            },
          },
          offset: [14, -190],
          rotation,
          stretch: [1.2, 0.78],
        },
      },
      copies: [{}, { isFlipped: true }],
    })),
    abdomen: {
      shape: { tube: '0,-160,42 -6,-90,32 -30,-30,26 -70,0,18' },
      fill: color,
      shadowWidth: 6,
      markings: {
        bands: {
          line: '0,-24 0,24',
          stroke: navy,
          width: 6,
          copies: distributeAlong('0,-140 -6,-90 -30,-30 -70,0', 6),
        },
      },
    },
    legs: {
      line: ['-20,-166 -42,-142 -34,-122', '20,-166 42,-142 34,-122'],
      stroke: navy,
      width: 7,
    },
    thorax: { shape: { center: [0, -184], radius: [36, 46] }, fill: teal, shadowWidth: 7 },
    head: {
      offset: [4, -270],
      rotation: 8,
      parts: {
        antennae: { ...createAntennae({ color: navy, tipColor: rose }), scale: 0.72 },
        skull: {
          shape: [{ center: [0, 4], radius: [70, 56] }, { dots: '-34,-16,38 34,-16,38' }],
          fill: getHighlightColor(color, 0.25),
          shadowWidth: 7,
        },
        eyeDiscs: { shape: { dots: '-33,-14,25 33,-14,25' }, fill: white },
        face: {
          parts: createFace({
            expression,
            eyeDistance: 50,
            mouth: { offset: [0, 28], scale: 0.8 },
          }),
          offset: [0, -12],
          scale: 1.25,
        },
      },
    },
  }),
};

import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cream, glass, navy, orange, slate, white, yellow } = COLORS;

const WHEEL: Drawing = {
  treads: {
    shape: { x: -11, y: -100, width: 22, height: 24, cornerRadius: 5 },
    fill: slate,
    copies: mapRange(16, (index) => ({ rotation: index * 22.5 })),
  },
  tire: { shape: { center: [0, 0], radius: 90 }, fill: slate, shadowWidth: 8 },
  rim: { shape: { center: [0, 0], radius: 52 }, fill: cream, shadowWidth: 6 },
  hub: {
    shape: { dots: '0,0,18 0,-34,5 0,34,5 30,17,5 -30,17,5 30,-17,5 -30,-17,5' },
    fill: orange,
  },
};

export const TRACTOR: FreeformSpecies = {
  name: 'tractor',
  color: '#3f97c9',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [-60, -356], rotation: -6, scale: 0.85 },
  createBody: ({ color, expression }) => ({
    smoke: { shape: { dots: '112,-318,12 136,-346,17 172,-368,22' }, fill: white, shadowWidth: 4 },
    exhaust: { line: '96,-190 96,-270 106,-292', stroke: slate, width: 16 },
    chassis: { shape: { x: -80, y: -104, width: 280, height: 40, cornerRadius: 12 }, fill: slate },
    bodywork: {
      shape: [
        '-146,-340! 20,-340! 44,-190! 44,-90! -150,-90!',
        { x: 0, y: -204, width: 192, height: 116, cornerRadius: 34 },
      ],
      fill: color,
      shadowWidth: 12,
      markings: {
        stripe: { line: '30,-172 200,-172', stroke: cream, width: 10 },
        vents: {
          line: ['70,-148 70,-120', '92,-148 92,-120', '114,-148 114,-126'],
          stroke: navy,
          width: 7,
        },
      },
    },
    headlamp: { shape: { center: [192, -152], radius: [12, 20] }, fill: yellow },
    windshield: { shape: '-124,-318! 0,-318! 16,-220! -124,-220!', fill: glass, outset: 6 },
    roof: {
      shape: { x: -168, y: -360, width: 212, height: 28, cornerRadius: 13 },
      fill: yellow,
      shadowWidth: 5,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 58, browColor: slate }),
      offset: [-56, -276],
      scale: 1.05,
    },
    fender: { line: 'M-204 -112A110 110 0 0 1 12 -112', stroke: yellow, width: 18 },
    wheels: {
      parts: WHEEL,
      copies: [
        { offset: [-96, -94], scale: 0.95 },
        { offset: [136, -56], scale: 0.57 },
      ],
    },
  }),
};

import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';

export const AXOLOTL: BipedSpecies = {
  name: 'axolotl',
  color: '#fbc0c8',
  portraitSize: 330,
  proportions: { width: 0.92, height: 0.92, limbWidth: 0.8 },
  createTail: ({ color }) => ({
    fin: { shape: '-30,-110! -100,-116 -176,-150! -160,-84 -100,-54 -30,-62!', fill: '#f592ae' },
    tail: { shape: { tube: '-30,-84,38 -104,-84,28 -162,-130,6' }, fill: color },
  }),
  createHead: ({ color, expression }) => ({
    gills: {
      copies: [{}, { isFlipped: true }],
      parts: {
        fronds: {
          parts: {
            frill: {
              shape: { center: [-42, 0], radius: [42, 18], lobeCount: 12, lobeDepth: 0.28 },
              fill: '#ee6c96',
            },
            stalk: { line: '0,0 -62,0', stroke: color, width: 7 },
          },
          copies: [
            { offset: [-56, -42], rotation: 58 },
            { offset: [-76, -22], rotation: 30 },
            { offset: [-84, 2], rotation: 6, scale: 0.85 },
          ],
        },
      },
    },
    head: {
      shape: '0,-62 66,-46 96,12 66,60 0,72 -66,60 -96,12 -66,-46',
      fill: color,
      shadowWidth: 7,
      highlightWidth: 8,
      markings: { freckles: { shape: { dots: '-16,-38,4 2,-46,5 18,-36,3.5' }, fill: '#f592ae' } },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 92, mouth: { offset: [0, 18], scale: 1.35 } }),
      offset: [2, 6],
    },
  }),
};

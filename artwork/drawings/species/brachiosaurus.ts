import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { getHighlightColor } from '@/artwork/engine/characters/palette';

export const BRACHIOSAURUS: FreeformSpecies = {
  name: 'brachiosaurus',
  color: '#72a9d8',
  legs: { hipX: -62, shoulderX: 66, length: 96, thighWidth: 66, ankleWidth: 48 },
  hatAnchor: { offset: [100, -438], rotation: -12, scale: 0.72 },
  neckwearAnchor: { offset: [80, -300], rotation: 2, scale: 0.82 },
  createBody: ({ color, expression, nearLegs }) => ({
    body: {
      shape: [
        '-214,-170! -156,-130 -96,-158 -26,-180 28,-204 46,-290 46,-380 72,-434 128,-440 172,-414 180,-374 148,-350 112,-342! 114,-260 122,-160 96,-80 20,-52 -70,-58 -164,-92',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 16,
      markings: {
        throat: {
          shape: { tube: '120,-330,34 116,-240,46 116,-150,56 84,-84,30' },
          fill: getHighlightColor(color, 0.6),
          edgeBlur: 3,
        },
        spots: {
          shape: {
            dots: '-70,-144,13 -34,-156,10 -40,-124,8 0,-156,15 34,-178,8 -104,-130,7 -2,-120,6 58,-224,8 62,-254,5 -136,-116,5',
          },
          fill: getHighlightColor(color, 0.45),
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 58,
        mouth: { offset: [8, 28], rotation: -4, scale: 1.15 },
        hasLashes: true,
      }),
      offset: [116, -398],
      rotation: 2,
      scale: 0.78,
    },
  }),
};

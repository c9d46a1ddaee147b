import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { getShadowColor } from '@/artwork/engine/characters/palette';

export const PIG: BipedSpecies = {
  name: 'pig',
  color: '#f9b9b6',
  pawColor: '#ee979c',
  proportions: { width: 1.3, height: 0.95, limbWidth: 1.05 },
  hatAnchor: { offset: [2, -70], rotation: 4 },
  createTail: ({ color }) => ({
    tail: {
      line: '-66,-88 -100,-84 -116,-104 -102,-116 -96,-98 -122,-82 -138,-92',
      stroke: getShadowColor(color, 0.6),
      width: 9,
    },
  }),
  createHead: ({ color, expression }) => ({
    head: {
      shape: '0,-76 64,-56 96,6 76,60 4,80 -68,60 -92,6 -62,-56',
      fill: color,
      shadowWidth: 10,
      markings: { mudSpots: { shape: { dots: '-58,50,7 -44,60,4 30,-56,5' }, fill: '#c98f78' } },
    },
    ears: {
      shape: '-26,-70! -62,-94 -104,-84 -112,-34! -76,-40',
      fill: '#f19aa0',
      shadowWidth: 6,
      copies: [{}, { offset: [2, 0], rotation: -8, isFlipped: true }],
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 80,
        mouth: { offset: [2, 54], scale: 1.05 },
        blushColor: '#f5808c',
      }),
      offset: [6, -6],
    },
    snout: { shape: { center: [8, 18], radius: [31, 22] }, fill: '#ee8d9a', shadowWidth: 4 },
    nostrils: {
      shape: [
        { center: [-3, 18], radius: [4.5, 8] },
        { center: [19, 18], radius: [4.5, 8] },
      ],
      fill: '#a8475f',
    },
  }),
};

import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { white } = COLORS;

export const JELLYFISH: FreeformSpecies = {
  name: 'jellyfish',
  color: '#d3b2ec',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [0, -304] },
  createBody: ({ color, expression }) => ({
    tentacles: mapRange(4, (index) => ({
      line: '0,0 12,52 -10,108 6,164',
      stroke: index % 2 ? white : color,
      width: 14,
      offset: [index * 40 - 60, -170],
      rotation: 9 - index * 6,
    })),
    bell: {
      shape:
        '-112,-170! -84,-274 0,-310 84,-274 112,-170! 76,-150 40,-166! 0,-148 -40,-166! -76,-150',
      fill: color,
      shadowWidth: 14,
    },
    face: { parts: createFace({ expression, eyeDistance: 60 }), offset: [0, -230], scale: 1.2 },
  }),
};

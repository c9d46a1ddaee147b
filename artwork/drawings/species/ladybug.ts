import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { createAntennae } from './insectParts';

const LADYBUG_BODY = '#43364d';

export const LADYBUG: FreeformSpecies = {
  name: 'ladybug',
  tags: ['ladybird', 'beetle'],
  color: '#e8473c',
  hatAnchor: { offset: [46, -184] },
  createBody: ({ color, expression }) => ({
    legs: {
      line: [
        '-112,-56 -124,-22 -108,-6',
        '-54,-50 -58,-20 -40,-6',
        '6,-50 8,-20 26,-6',
        '66,-64 70,-22 88,-6',
      ],
      stroke: LADYBUG_BODY,
      width: 13,
    },
    belly: { shape: { center: [-40, -66], radius: [112, 30] }, fill: LADYBUG_BODY },
    shell: {
      shape: '-172,-62! -146,-180 -44,-236 56,-190 86,-66! -40,-52',
      fill: color,
      shadowWidth: 14,
      highlightWidth: 10,
      markings: {
        spots: {
          shape: {
            dots: '-128,-104,21 -96,-170,23 -58,-100,25 -20,-164,19 8,-88,16 -30,-228,19 -166,-158,14',
          },
          fill: LADYBUG_BODY,
        },
        seam: { line: '40,-180 -50,-204 -140,-186', stroke: LADYBUG_BODY, width: 4 },
      },
    },
    head: {
      offset: [88, -128],
      rotation: 6,
      parts: {
        antennae: createAntennae({ color: LADYBUG_BODY, tipColor: color }),
        hood: { shape: { center: [0, 0], radius: [80, 75] }, fill: LADYBUG_BODY },
        mask: {
          shape: '4,-30! 40,-46 70,-6 54,48 4,66 -46,48 -62,-6 -32,-46',
          fill: '#ffe3c6',
          shadowWidth: 4,
        },
        face: {
          parts: createFace({ expression, eyeDistance: 56, hasLashes: true }),
          offset: [4, 4],
        },
      },
    },
  }),
};

import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Point } from '@/artwork/engine/core/geometry';

const POODLE_SKIN = '#ffe9df';

function createPompom(center: Point, radius: number, color: string): Part {
  return {
    offset: center,
    parts: {
      fleece: {
        shape: { center: [0, 0], radius, lobeCount: 10, lobeDepth: 0.13 },
        fill: color,
        shadowWidth: radius / 6,
      },
      curls: {
        line: ['-22,-4 -14,6 -5,-2', '4,-20 14,-14 20,-22', '4,14 13,21 21,12'],
        stroke: getHighlightColor(color, 0.65),
        width: 3.5,
        scale: radius / 48,
      },
    },
  };
}

export const POODLE: FreeformSpecies = {
  name: 'poodle',
  color: '#f7a9bc',
  hatAnchor: { offset: [100, -372], rotation: 22, scale: 0.9 },
  neckwearAnchor: { offset: [66, -204], scale: 0.7 },
  createBody: ({ color, expression }) => ({
    farLegs: {
      shape: [
        { tube: '-66,-120,36 -60,-60,18 -58,-12,18' },
        { center: [-50, -8], radius: [18, 9] },
        { tube: '70,-140,28 126,-124,19 134,-66,19' },
      ],
      fill: getShadowColor(POODLE_SKIN, 0.5),
    },
    farCuffs: [createPompom([-59, -42], 24, color), createPompom([132, -98], 24, color)],
    body: {
      shape: [
        { tube: '-84,-146,66 30,-150,76' },
        { tube: '-90,-130,50 -112,-72,20 -110,-12,18' },
        { center: [-102, -8], radius: [19, 10] },
        { tube: '44,-120,28 44,-12,19' },
        { center: [52, -8], radius: [19, 10] },
        { tube: '-104,-166,14 -132,-200,11 -134,-230,10' },
        { tube: '52,-180,50 68,-250,44' },
      ],
      fill: POODLE_SKIN,
      shadowWidth: 5,
    },
    pompoms: [
      createPompom([-134, -244], 35, color),
      createPompom([-86, -152], 46, color),
      createPompom([38, -160], 72, color),
      createPompom([-111, -42], 27, color),
      createPompom([44, -42], 27, color),
      createPompom([4, -280], 34, color),
      createPompom([-6, -240], 42, color),
      createPompom([138, -282], 32, color),
      createPompom([148, -244], 39, color),
    ],
    head: {
      shape: '70,-338 120,-316 128,-266 104,-222 76,-208 44,-222 16,-266 22,-316',
      fill: POODLE_SKIN,
      shadowWidth: 4,
    },
    topknot: [
      createPompom([36, -334], 32, color),
      createPompom([106, -336], 31, color),
      createPompom([70, -354], 44, color),
    ],
    face: {
      parts: createFace({ expression, eyeDistance: 54, mouth: null, hasLashes: true }),
      offset: [73, -282],
      scale: 0.88,
    },
    muzzle: { parts: createMuzzle(expression), offset: [76, -254] },
  }),
};

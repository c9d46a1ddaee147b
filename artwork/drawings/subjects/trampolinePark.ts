import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { jumpingBoy, jumpingGirl } from './jumpingChildren';
import { createRoundedRectangle } from './roundedRectangle';

export const parkTrampoline: Subject = {
  id: 'parkTrampoline',
  pixelSize: 440,
  maxTilt: 14,
  parts: [
    {
      name: 'rear leg',
      kind: 'detail',
      role: 'secondary',
      tone: -0.25,
      shape: { stroke: 'M-22 10 L-22 42 Q-22 48 -16 48 L16 48 Q22 48 22 42 L22 10', width: 5 },
    },
    {
      name: 'side leg',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M88 8 L88 42 Q88 49 81 51 L62 55 Q54 56 54 48 L54 20', width: 6 },
      copies: MIRRORED,
    },
    {
      name: 'skirt',
      kind: 'body',
      role: 'contrast',
      tone: -0.3,
      shape: { outline: 'M-100 0 L-100 9 C-96 46 96 46 100 9 L100 0 Z' },
    },
    { name: 'pad', kind: 'body', role: 'contrast', shape: { radius: 100, radiusY: 29 } },
    {
      name: 'spring gap',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 84, radiusY: 21.5, center: [0, -1] },
    },
    {
      name: 'spring',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-3 0 L3 0', width: 2 },
      copies: [
        ...repeatAlong({ path: 'M-76 4 C-54 23 54 23 76 4', count: 15 }),
        ...repeatAlong({ path: 'M-76 -6 C-54 -25 54 -25 76 -6', count: 15 }),
      ],
    },
    {
      name: 'mat',
      kind: 'detail',
      role: 'ink',
      tone: 0.12,
      shape: { radius: 72, radiusY: 15.5, center: [0, -1] },
    },
    {
      name: 'mat target',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-26 -1 C-26 -9 26 -9 26 -1 C26 7 -26 7 -26 -1', width: 2 },
    },
  ],
};

export const trampolineJumpers: Subject = {
  id: 'trampolineJumpers',
  pixelSize: 800,
  maxTilt: 6,
  parts: [
    ...includeParts(parkTrampoline.parts, { offset: [0, 62], scale: 0.92 }),
    {
      name: 'left bounce line',
      kind: 'detail',
      role: 'blush',
      tone: -0.15,
      shape: { stroke: 'M0 0 Q-1 -12 -6 -22', width: 2.4 },
      copies: repeatAt([-44, 32], [-32, 28]),
    },
    {
      name: 'right bounce line',
      kind: 'detail',
      role: 'blush',
      tone: -0.15,
      shape: { stroke: 'M0 0 Q2 -24 10 -44', width: 2.4 },
      copies: repeatAt([28, 24], [40, 28]),
    },
    ...includeParts(jumpingBoy.parts, { offset: [50, -68], rotation: 12, scale: 0.68 }),
    ...includeParts(jumpingGirl.parts, { offset: [-46, -44], rotation: -10, scale: 0.72 }),
  ],
};

function createGripSock(role: PaletteRole): Part[] {
  return [
    {
      name: 'sock',
      kind: 'body',
      role,
      shape: {
        outline: 'M-26 -84 L26 -84 L26 4 L62 38 C84 62 52 94 26 74 L-18 40 Q-32 28 -28 8 Z',
      },
    },
    {
      name: 'heel',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-28 4 Q4 10 -4 50 L-18 40 Q-32 28 -28 4 Z' },
    },
    {
      name: 'toe',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M60 36 C86 62 52 94 26 74 Q32 46 60 36 Z' },
    },
    {
      name: 'cuff',
      kind: 'body',
      role: 'accent',
      shape: createRoundedRectangle({ x: -29, y: -92, width: 58, height: 20 }, 5),
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-26 0 L26 0 L26 7 L-26 7 Z' },
      copies: repeatAt([0, -64], [0, -51]),
    },
    {
      name: 'ankle star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 13, innerRadius: 6 },
      copies: repeatAt([0, -22]),
    },
    {
      name: 'grip',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4 },
      copies: repeatAt(
        [16, 12],
        [8, 24],
        [27, 22],
        [19, 34],
        [10, 45],
        [38, 32],
        [30, 44],
        [21, 55],
      ),
    },
  ];
}

export const gripSocks: Subject = {
  id: 'gripSocks',
  pixelSize: 420,
  maxTilt: 24,
  parts: [
    ...includeParts(createGripSock('contrast'), {
      offset: [-34, -4],
      rotation: 8,
      isFlipped: true,
    }),
    ...includeParts(createGripSock('primary'), { offset: [30, 4], rotation: -6 }),
  ],
};

function createFoamCube(role: PaletteRole): Part[] {
  return [
    {
      name: 'cube',
      kind: 'body',
      role,
      shape: {
        outline:
          'M-4 -48 Q0 -50 4 -48 L42 -28 Q45 -26 45 -22 L45 22 Q45 26 42 28 L4 48 Q0 50 -4 48 L-42 28 Q-45 26 -45 22 L-45 -22 Q-45 -26 -42 -28 Z',
      },
    },
    {
      name: 'top face',
      kind: 'detail',
      role,
      tone: 0.42,
      shape: { outline: 'M0 -48 L42 -26 L0 -4 L-42 -26 Z' },
    },
    {
      name: 'shaded face',
      kind: 'detail',
      role,
      tone: -0.25,
      shape: { outline: 'M1 -2 L44 -24 L44 25 L1 48 Z' },
    },
    {
      name: 'pore',
      kind: 'detail',
      role,
      tone: -0.45,
      shape: { radius: 2 },
      copies: repeatAt([-32, -4], [-16, 8], [-30, 18], [-12, 28], [14, 12], [30, 2], [26, 22]),
    },
  ];
}

export const foamCubePile: Subject = {
  id: 'foamCubePile',
  pixelSize: 440,
  maxTilt: 12,
  parts: [
    ...includeParts(createFoamCube('primary'), { offset: [2, -68], rotation: 12 }),
    ...includeParts(createFoamCube('accent'), { offset: [-40, -8], rotation: -10 }),
    ...includeParts(createFoamCube('foliage'), { offset: [42, -6], rotation: 8 }),
    ...includeParts(createFoamCube('secondary'), { offset: [-76, 56], rotation: 4 }),
    ...includeParts(createFoamCube('blush'), { offset: [78, 56], rotation: -5 }),
    ...includeParts(createFoamCube('contrast'), { offset: [0, 58] }),
  ],
};

export const foamCube: Subject = {
  id: 'foamCube',
  pixelSize: 160,
  maxTilt: 40,
  parts: createFoamCube('contrast'),
};

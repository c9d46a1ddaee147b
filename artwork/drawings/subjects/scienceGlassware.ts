import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

export const conicalFlask: Subject = {
  id: 'conicalFlask',
  pixelSize: 420,
  maxTilt: 18,
  parts: [
    {
      name: 'glass',
      kind: 'body',
      role: 'contrast',
      tone: 0.62,
      shape: {
        outline: 'M-18 -66 L18 -66 L18 -20 L66 72 Q74 92 52 92 L-52 92 Q-74 92 -66 72 L-18 -20 Z',
      },
    },
    {
      name: 'liquid',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline: 'M-31 18 Q-14 10 0 18 Q16 25 31 18 L60 74 Q65 86 50 86 L-50 86 Q-65 86 -60 74 Z',
      },
    },
    {
      name: 'liquid bubble',
      kind: 'detail',
      role: 'paleFoliage',
      tone: 0.3,
      shape: { radius: 6 },
      copies: [
        { offset: [-26, 66], scale: 1.3 },
        { offset: [-8, 42], scale: 0.8 },
        { offset: [4, 70], scale: 0.7 },
        { offset: [-2, 0], scale: 0.7 },
      ],
    },
    {
      name: 'graduation',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 0 L14 0', width: 3 },
      copies: repeatWithStep({ count: 4, start: [14, 34], step: [6.5, 13] }),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-10 -52 L-10 -18 L-22 6', width: 4.5 },
    },
    {
      name: 'lip',
      kind: 'body',
      role: 'contrast',
      shape: createRoundedRectangle({ x: -26, y: -75, width: 52, height: 13 }, 6.5),
    },
    {
      name: 'rising bubble',
      kind: 'dot',
      role: 'foliage',
      tone: 0.2,
      shape: { radius: 7 },
      copies: [
        { offset: [-8, -90], scale: 1 },
        { offset: [12, -104], scale: 1.3 },
        { offset: [-6, -118], scale: 0.7 },
      ],
    },
  ],
};

export const roundFlask: Subject = {
  id: 'roundFlask',
  pixelSize: 420,
  maxTilt: 18,
  parts: [
    {
      name: 'glass',
      kind: 'body',
      role: 'contrast',
      tone: 0.62,
      shape: {
        outline: 'M-16 -70 L16 -70 L16 -28 C76 -10 80 70 28 92 L-28 92 C-80 70 -76 -10 -16 -28 Z',
      },
    },
    {
      name: 'liquid',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-56 24 Q-28 12 0 24 Q28 35 56 24 C60 52 48 75 26 86 L-26 86 C-48 75 -60 52 -56 24 Z',
      },
    },
    {
      name: 'liquid bubble',
      kind: 'detail',
      role: 'blush',
      tone: 0.3,
      shape: { radius: 6 },
      copies: [
        { offset: [-26, 48], scale: 1.3 },
        { offset: [4, 66], scale: 1 },
        { offset: [28, 50], scale: 0.8 },
        { offset: [-2, 42], scale: 0.6 },
        { offset: [12, 6], scale: 0.9 },
        { offset: [0, -16], scale: 0.6 },
      ],
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-46 10 Q-38 -10 -20 -17', width: 5 },
    },
    {
      name: 'lip',
      kind: 'body',
      role: 'contrast',
      shape: createRoundedRectangle({ x: -24, y: -78, width: 48, height: 13 }, 6.5),
    },
    {
      name: 'rising bubble',
      kind: 'dot',
      role: 'primary',
      tone: 0.25,
      shape: { radius: 7 },
      copies: [
        { offset: [8, -92], scale: 1 },
        { offset: [-12, -105], scale: 1.25 },
        { offset: [8, -119], scale: 0.7 },
      ],
    },
  ],
};

export function createTestTube(role: PaletteRole): Part[] {
  return [
    {
      name: 'glass',
      kind: 'body',
      role: 'contrast',
      tone: 0.62,
      shape: { outline: 'M-15 -66 L15 -66 L15 52 C15 74 -15 74 -15 52 Z' },
    },
    {
      name: 'liquid',
      kind: 'dot',
      role,
      shape: { outline: 'M-11 -38 Q0 -33 11 -38 L11 51 C11 68 -11 68 -11 51 Z' },
    },
    {
      name: 'liquid bubble',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAt([-3, 44], [4, 28], [-2, 12]),
    },
    {
      name: 'lip',
      kind: 'dot',
      role: 'contrast',
      shape: createRoundedRectangle({ x: -19, y: -72, width: 38, height: 10 }, 5),
    },
    {
      name: 'rising bubble',
      kind: 'dot',
      role,
      shape: { radius: 5.5 },
      copies: [
        { offset: [-4, -84], scale: 1 },
        { offset: [5, -98], scale: 0.75 },
      ],
    },
  ];
}

export const testTubeRack: Subject = {
  id: 'testTubeRack',
  pixelSize: 440,
  maxTilt: 10,
  parts: [
    {
      name: 'post',
      kind: 'body',
      role: 'wood',
      tone: -0.15,
      shape: createRoundedRectangle({ x: 74, y: -20, width: 12, height: 94 }, 2),
      copies: MIRRORED,
    },
    ...includeParts(createTestTube('primary'), { offset: [-46, 0] }),
    ...includeParts(createTestTube('accent'), { offset: [0, 0] }),
    ...includeParts(createTestTube('secondary'), { offset: [46, 0] }),
    {
      name: 'rail',
      kind: 'body',
      role: 'wood',
      shape: createRoundedRectangle({ x: -92, y: -22, width: 184, height: 17 }, 5),
    },
    {
      name: 'base',
      kind: 'body',
      role: 'wood',
      shape: createRoundedRectangle({ x: -96, y: 66, width: 192, height: 18 }, 6),
    },
  ],
};

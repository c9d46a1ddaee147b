import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

export const labMicroscope: Subject = {
  id: 'labMicroscope',
  pixelSize: 640,
  maxTilt: 10,
  parts: [
    {
      name: 'arm',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M6 -58 C84 -52 92 50 36 80 L6 70 C60 50 62 -26 -2 -30 Z' },
    },
    {
      name: 'mirror stem',
      kind: 'detail',
      role: 'secondary',
      tone: -0.3,
      shape: { stroke: 'M-26 78 L-26 60', width: 5 },
    },
    {
      name: 'mirror',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 16, radiusY: 6 },
      copies: [{ offset: [-26, 58], rotation: -18 }],
    },
    {
      name: 'stage',
      kind: 'body',
      role: 'secondary',
      shape: createRoundedRectangle({ x: -66, y: 30, width: 122, height: 12 }, 5),
    },
    {
      name: 'slide',
      kind: 'dot',
      role: 'cream',
      shape: createRoundedRectangle({ x: -54, y: 24, width: 52, height: 7 }, 2),
    },
    {
      name: 'specimen',
      kind: 'dot',
      role: 'foliage',
      shape: { outline: 'M-40 24 C-38 13 -18 13 -16 24 Z' },
    },
    ...includeParts(
      [
        {
          name: 'eyepiece',
          kind: 'body',
          role: 'secondary',
          shape: createRoundedRectangle({ x: -9, y: -70, width: 18, height: 28 }, 2),
        },
        {
          name: 'eyecup',
          kind: 'body',
          role: 'accent',
          shape: createRoundedRectangle({ x: -15, y: -77, width: 30, height: 11 }, 5),
        },
        {
          name: 'side lens',
          kind: 'dot',
          role: 'secondary',
          shape: createRoundedRectangle({ x: -5, y: 0, width: 10, height: 22 }, 3),
          copies: [
            { offset: [10, 30], rotation: -32 },
            { offset: [-10, 30], rotation: 32 },
          ],
        },
        {
          name: 'objective lens',
          kind: 'dot',
          role: 'accent',
          shape: createRoundedRectangle({ x: -7, y: 30, width: 14, height: 28 }, 3),
        },
        {
          name: 'barrel',
          kind: 'body',
          role: 'primary',
          shape: createRoundedRectangle({ x: -17, y: -48, width: 34, height: 72 }, 6),
        },
        {
          name: 'barrel ring',
          kind: 'detail',
          role: 'cream',
          shape: { outline: 'M-17 0 L17 0 L17 4 L-17 4 Z' },
          copies: repeatAt([0, -38], [0, 8]),
        },
        {
          name: 'reflection',
          kind: 'highlight',
          role: 'primary',
          tone: 0.6,
          shape: { stroke: 'M-9 -26 L-9 0', width: 4 },
        },
        {
          name: 'nosepiece',
          kind: 'body',
          role: 'accent',
          shape: { outline: 'M-22 20 L22 20 Q26 38 0 38 Q-26 38 -22 20 Z' },
        },
      ],
      { offset: [-8, -44], rotation: 18 },
    ),
    {
      name: 'focus knob',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 16, center: [57, 4], scallopCount: 12 },
    },
    { name: 'knob cap', kind: 'dot', role: 'primary', shape: { radius: 7, center: [57, 4] } },
    {
      name: 'foot',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-62 92 Q-60 72 -38 72 L48 72 Q70 72 72 92 Z' },
    },
    {
      name: 'plinth',
      kind: 'body',
      role: 'secondary',
      shape: createRoundedRectangle({ x: -70, y: 89, width: 150, height: 12 }, 5),
    },
    {
      name: 'indicator',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatWithStep({ count: 3, start: [22, 81], step: [12, 0] }),
    },
  ],
};

export const labGoggles: Subject = {
  id: 'labGoggles',
  pixelSize: 400,
  maxTilt: 24,
  parts: [
    {
      name: 'strap',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-88 0 C-112 -78 112 -78 88 0 L76 -8 C84 -52 -84 -52 -76 -8 Z' },
    },
    {
      name: 'buckle',
      kind: 'dot',
      role: 'primary',
      shape: createRoundedRectangle({ x: 80, y: -8, width: 20, height: 32 }, 6),
      copies: MIRRORED,
    },
    {
      name: 'frame',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-58 -28 L58 -28 Q88 -28 88 4 L88 20 Q88 52 54 52 L34 52 Q20 52 13 38 Q0 18 -13 38 Q-20 52 -34 52 L-54 52 Q-88 52 -88 20 L-88 4 Q-88 -28 -58 -28 Z',
      },
    },
    {
      name: 'lens',
      kind: 'body',
      role: 'contrast',
      tone: 0.35,
      shape: {
        outline:
          'M-56 -17 L56 -17 Q77 -17 77 5 L77 19 Q77 41 53 41 L36 41 Q27 41 22 31 Q0 0 -22 31 Q-27 41 -36 41 L-53 41 Q-77 41 -77 19 L-77 5 Q-77 -17 -56 -17 Z',
      },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M8 -13 L-8 13', width: 6 },
      copies: [
        { offset: [-54, 8], scale: 1 },
        { offset: [-40, 14], scale: 0.6 },
        { offset: [44, 8], scale: 1 },
        { offset: [58, 14], scale: 0.6 },
      ],
    },
  ],
};

export const horseshoeMagnet: Subject = {
  id: 'horseshoeMagnet',
  pixelSize: 400,
  maxTilt: 40,
  parts: [
    {
      name: 'magnet',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-62 -44 L-26 -44 L-28 22 C-28 62 28 62 28 22 L26 -44 L62 -44 L66 22 C66 112 -66 112 -66 22 Z',
      },
    },
    {
      name: 'pole',
      kind: 'body',
      role: 'contrast',
      tone: 0.6,
      shape: { outline: 'M25 -52 L62 -52 L64 -20 L26 -20 Z' },
      copies: MIRRORED,
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'primary',
      tone: 0.6,
      shape: { stroke: 'M-54 0 Q-58 44 -36 62', width: 5 },
    },
    {
      name: 'spark',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M50 -102 L32 -76 L43 -76 L38 -58 L60 -84 L48 -84 Z' },
      copies: MIRRORED,
    },
  ],
};

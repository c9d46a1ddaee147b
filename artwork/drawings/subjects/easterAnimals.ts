import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { daisyEgg } from './easterEggs';
import { springFloret } from './easterFlowers';
import { repeatInArc } from './repeats';

export const easterBunny: Subject = {
  id: 'easterBunny',
  pixelSize: 600,
  maxTilt: 8,
  parts: [
    {
      name: 'tail',
      kind: 'body',
      role: 'cream',
      shape: { radius: 15, center: [48, 74], scallopCount: 8 },
    },
    {
      name: 'ear',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M4 -44 C-2 -80 10 -116 28 -116 C46 -108 38 -68 24 -40 Z' },
      copies: MIRRORED,
    },
    {
      name: 'inner ear',
      kind: 'detail',
      role: 'primary',
      tone: 0.4,
      shape: { outline: 'M13 -52 C10 -78 17 -102 26 -104 C34 -96 28 -70 20 -50 Z' },
      copies: MIRRORED,
    },
    {
      name: 'body',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M0 0 L24 0 C46 24 56 64 40 90 L-40 90 C-56 64 -46 24 -24 0 L0 0 Z' },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 -56 C26 -56 38 -38 42 -18 C44 6 20 14 0 14 C-20 14 -44 6 -42 -18 C-38 -38 -26 -56 0 -56 Z',
      },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.6, radiusY: 4.6, center: [16, -24] },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'primary',
      tone: 0.45,
      shape: { radius: 7, center: [27, -10] },
      copies: MIRRORED,
    },
    {
      name: 'nose',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M0 -17 L5.5 -16 L0 -9 L-5.5 -16 L0 -17 Z' },
    },
    {
      name: 'mouth',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 -9 Q4 -1 10 -6', width: 1.5 },
      copies: MIRRORED,
    },
    ...includeParts(daisyEgg.parts, { offset: [0, 52], scale: 0.38 }),
    {
      name: 'forepaw',
      kind: 'body',
      role: 'cream',
      shape: { radius: 13, radiusY: 9 },
      copies: [
        { offset: [27, 42], rotation: -24 },
        { offset: [-27, 42], rotation: 24 },
      ],
    },
    {
      name: 'hind paw',
      kind: 'body',
      role: 'cream',
      shape: { radius: 21, radiusY: 13, center: [32, 88] },
      copies: MIRRORED,
    },
    {
      name: 'paw pad',
      kind: 'detail',
      role: 'primary',
      tone: 0.45,
      shape: { radius: 9, radiusY: 6, center: [34, 88] },
      copies: MIRRORED,
    },
    ...includeParts(springFloret.parts, { offset: [-24, -49], scale: 0.14 }),
  ],
};

export const easterChick: Subject = {
  id: 'easterChick',
  pixelSize: 400,
  maxTilt: 14,
  parts: [
    {
      name: 'leg',
      kind: 'detail',
      role: 'blush',
      shape: { stroke: 'M18 68 L18 90 L6 96 L18 90 L32 96', width: 5 },
      copies: MIRRORED,
    },
    {
      name: 'tuft',
      kind: 'body',
      role: 'accent',
      shape: { blade: 'pointed', length: 28, width: 12 },
      copies: repeatInArc({ count: 3, startAngle: -35, endAngle: 35, center: [0, -68] }),
    },
    {
      name: 'wing',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: { outline: 'M48 0 Q72 -4 88 -20 C94 20 74 42 50 44 Z' },
      copies: MIRRORED,
    },
    {
      name: 'body',
      kind: 'body',
      role: 'accent',
      tone: 0.15,
      shape: {
        outline:
          'M0 -74 C36 -74 50 -46 48 -18 C76 30 52 76 0 76 C-52 76 -76 30 -48 -18 C-50 -46 -36 -74 0 -74 Z',
      },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 5.4, center: [20, -34] },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'primary',
      tone: 0.25,
      shape: { radius: 8, center: [32, -17] },
      copies: MIRRORED,
    },
    {
      name: 'beak',
      kind: 'body',
      role: 'blush',
      shape: { outline: 'M0 -30 L12 -21 L0 -9 L-12 -21 L0 -30 Z' },
    },
    {
      name: 'breast feather',
      kind: 'detail',
      role: 'accent',
      tone: -0.25,
      shape: { stroke: 'M-7 0 Q0 9 7 0', width: 2.6 },
      copies: repeatAt([-12, 24], [12, 24], [0, 40]),
    },
  ],
};

export const hatchingChick: Subject = {
  id: 'hatchingChick',
  pixelSize: 400,
  maxTilt: 16,
  parts: [
    {
      name: 'tuft',
      kind: 'body',
      role: 'accent',
      shape: { blade: 'pointed', length: 24, width: 11 },
      copies: repeatInArc({ count: 3, startAngle: -35, endAngle: 35, center: [0, -72] }),
    },
    {
      name: 'wing',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: { outline: 'M42 -6 Q62 -14 76 -34 C86 0 68 18 46 22 Z' },
      copies: MIRRORED,
    },
    {
      name: 'body',
      kind: 'body',
      role: 'accent',
      tone: 0.15,
      shape: { outline: 'M0 -76 C44 -76 56 -36 52 34 L-52 34 C-56 -36 -44 -76 0 -76 Z' },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M12 -36 Q20 -46 28 -36', width: 3.6 },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'primary',
      tone: 0.25,
      shape: { radius: 8, center: [32, -21] },
      copies: MIRRORED,
    },
    {
      name: 'beak',
      kind: 'body',
      role: 'blush',
      shape: { outline: 'M0 -32 L11 -23 L0 -12 L-11 -23 L0 -32 Z' },
    },
    {
      name: 'shell',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M0 6 L17 26 L34 4 L50 24 L66 2 C74 60 40 92 0 92 C-40 92 -74 60 -66 2 L-50 24 L-34 4 L-17 26 L0 6 Z',
      },
    },
    {
      name: 'shell stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-56 46 Q0 64 56 46', width: 5 },
    },
    {
      name: 'shell dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4.5 },
      copies: repeatAlong({ path: 'M-34 69 Q0 82 34 69', count: 5 }),
    },
  ],
};

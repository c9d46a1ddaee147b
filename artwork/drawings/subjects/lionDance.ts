import {
  MIRRORED,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const lionDanceHead: Subject = {
  id: 'lionDanceHead',
  pixelSize: 760,
  maxTilt: 8,
  parts: [
    {
      name: 'mane',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: { radius: 94, radiusY: 84, center: [0, 0], scallopCount: 18 },
    },
    {
      name: 'mane flame',
      kind: 'detail',
      role: 'primary',
      shape: { blade: 'pointed', length: 22, width: 12 },
      copies: repeatAround({ count: 22, radius: 70 }),
    },
    {
      name: 'ear fur',
      kind: 'body',
      role: 'cream',
      shape: { radius: 23, center: [66, -64], scallopCount: 9 },
      copies: MIRRORED,
    },
    {
      name: 'ear',
      kind: 'body',
      role: 'primary',
      shape: { radius: 13, center: [66, -64] },
      copies: MIRRORED,
    },
    {
      name: 'beard',
      kind: 'body',
      role: 'cream',
      shape: { blade: 'pointed', length: 46, width: 22 },
      copies: [
        { offset: [-32, 66], rotation: 196, scale: 0.8 },
        { offset: [32, 66], rotation: 164, scale: 0.8 },
        { offset: [-16, 70], rotation: 187 },
        { offset: [16, 70], rotation: 173 },
        { offset: [0, 72], rotation: 180, scale: 1.08 },
      ],
    },
    {
      name: 'horn',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 -106 Q8 -92 15 -70 L-15 -70 Q-8 -92 0 -106 Z' },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M0 -78 C50 -78 76 -44 78 0 C84 40 56 62 0 62 C-56 62 -84 40 -78 0 C-76 -44 -50 -78 0 -78 Z',
      },
    },
    {
      name: 'brow scroll',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M16 -58 C22 -76 44 -68 38 -60 Q32 -56 30 -62', width: 2.6 },
      copies: MIRRORED,
    },
    {
      name: 'mirror rim',
      kind: 'body',
      role: 'accent',
      shape: { radius: 14, center: [0, -54], scallopCount: 10 },
    },
    {
      name: 'mirror',
      kind: 'dot',
      role: 'paleFoliage',
      tone: 0.5,
      shape: { radius: 8.5, center: [0, -54] },
    },
    {
      name: 'lower lip fur',
      kind: 'body',
      role: 'cream',
      shape: { radius: 60, radiusY: 28, center: [0, 54], scallopCount: 16 },
    },
    {
      name: 'mouth',
      kind: 'body',
      role: 'ink',
      shape: { outline: 'M0 30 L52 34 Q46 68 0 68 Q-46 68 -52 34 L0 30 Z' },
    },
    {
      name: 'tongue',
      kind: 'body',
      role: 'contrast',
      shape: { radius: 22, radiusY: 10, center: [0, 58] },
    },
    {
      name: 'tooth',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 0 L5.5 0 L5 9 Q3 12 0 12 Q-3 12 -5 9 L-5.5 0 L0 0 Z' },
      copies: repeatAt([-30, 38], [-18, 39], [-6, 39], [6, 39], [18, 39], [30, 38]),
    },
    {
      name: 'upper lip',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-58 34 Q-30 44 0 37 Q30 44 58 34', width: 5 },
    },
    {
      name: 'upper lip fur',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 24 Q14 20 24 26 Q40 28 52 22 Q62 8 76 10 Q86 20 76 30 Q72 42 56 37 Q46 42 36 37 Q16 40 0 33 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'eye rim',
      kind: 'body',
      role: 'foliage',
      shape: { radius: 26, radiusY: 23, center: [36, -16] },
      copies: MIRRORED,
    },
    {
      name: 'eye white',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 20, radiusY: 17, center: [36, -15] },
      copies: MIRRORED,
    },
    {
      name: 'iris',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 13.5, center: [33, -15] },
      copies: MIRRORED,
    },
    {
      name: 'pupil',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 9.5, center: [33, -15] },
      copies: MIRRORED,
    },
    {
      name: 'eye reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 3.2 },
      copies: repeatAt([-36, -19], [30, -19]),
    },
    {
      name: 'eyebrow fur',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M10 -30 Q8 -42 18 -43 Q22 -54 33 -50 Q42 -58 50 -50 Q62 -53 65 -43 Q78 -40 72 -22 Q42 -46 10 -30 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'nose ridge',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-7 0 Q0 -5 7 0', width: 3 },
      copies: repeatAt([0, -24], [0, -15], [0, -6]),
    },
    {
      name: 'nose',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 -1 Q12 -1 15 7 C28 6 26 22 12 21 Q6 25 0 25 Q-6 25 -12 21 C-26 22 -28 6 -15 7 Q-12 -1 0 -1 Z',
      },
    },
    {
      name: 'pompom',
      kind: 'body',
      role: 'blush',
      shape: { radius: 9, center: [38, 14], scallopCount: 8 },
      copies: MIRRORED,
    },
  ],
};

import { MIRRORED, repeatAlong, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const rockingPony: Subject = {
  id: 'rockingPony',
  pixelSize: 620,
  maxTilt: 8,
  parts: [
    {
      name: 'tail',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-52 -18 C-74 -44 -98 -20 -88 6 Q-84 20 -96 30 C-66 32 -68 2 -54 -4 Z' },
    },
    {
      name: 'far leg',
      kind: 'body',
      role: 'cream',
      tone: -0.3,
      shape: { outline: 'M14 8 L34 4 L42 82 L30 84 Z' },
      copies: MIRRORED,
    },
    {
      name: 'near leg',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M52 -2 L24 14 L56 78 L70 72 Z' },
      copies: MIRRORED,
    },
    {
      name: 'rocker',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-96 54 Q0 106 96 54 Q106 56 102 67 Q0 126 -102 67 Q-106 56 -96 54 Z' },
    },
    {
      name: 'rocker stud',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatAlong({ path: 'M-88 66 Q0 110 88 66', count: 11 }),
    },
    {
      name: 'mane',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 12 },
      copies: repeatAlong({ path: 'M4 -32 C12 -52 14 -84 46 -81', count: 7 }),
    },
    {
      name: 'ear',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M40 -76 Q40 -92 48 -98 Q56 -88 54 -74 Z' },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-56 -4 C-60 -30 -30 -30 -6 -26 C14 -24 18 -44 26 -64 C34 -84 56 -82 64 -70 L88 -42 C94 -28 78 -20 68 -28 L54 -36 C52 -24 60 -10 52 8 C44 30 -50 32 -56 -4 Z',
      },
    },
    {
      name: 'blanket',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-32 -27 Q-8 -22 16 -31 C26 24 -40 24 -32 -27 Z' },
    },
    {
      name: 'saddle',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-26 -34 Q-8 -22 10 -36 C16 4 -30 4 -26 -34 Z' },
    },
    {
      name: 'bridle',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M78 -52 L66 -31 Q36 -14 14 -30', width: 3 },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 3, center: [58, -59] } },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 5, center: [55, -47] } },
    {
      name: 'dapple',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 5, innerRadius: 2.4 },
      copies: repeatAt([-44, -8], [38, -4], [28, 9]),
    },
  ],
};

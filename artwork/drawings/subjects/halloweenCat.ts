import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const halloweenCat: Subject = {
  id: 'halloweenCat',
  pixelSize: 600,
  maxTilt: 10,
  parts: [
    {
      name: 'tail',
      kind: 'body',
      role: 'ink',
      tone: 0.16,
      shape: {
        outline:
          'M30 92 C96 96 92 40 76 16 C68 0 82 -8 88 -6 C98 -8 96 -24 82 -23 C56 -20 52 4 62 24 C76 54 66 78 30 76 Z',
      },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'ink',
      tone: 0.16,
      shape: {
        outline:
          'M0 -20 L22 -20 C30 14 56 44 48 80 Q46 96 26 96 L-26 96 Q-46 96 -48 80 C-56 44 -30 14 -22 -20 L0 -20 Z',
      },
    },
    {
      name: 'bib',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 -6 L15 -6 Q18 22 0 42 Q-18 22 -15 -6 L0 -6 Z' },
    },
    {
      name: 'paw',
      kind: 'body',
      role: 'cream',
      shape: { radius: 13, radiusY: 8, center: [15, 91] },
      copies: MIRRORED,
    },
    {
      name: 'ear',
      kind: 'body',
      role: 'ink',
      tone: 0.16,
      shape: { outline: 'M14 -72 L46 -98 Q54 -72 46 -50 Z' },
      copies: MIRRORED,
    },
    {
      name: 'inner ear',
      kind: 'detail',
      role: 'blush',
      shape: { outline: 'M28 -72 L43 -86 L43 -62 Z' },
      copies: MIRRORED,
    },
    {
      name: 'head',
      kind: 'body',
      role: 'ink',
      tone: 0.16,
      shape: { radius: 51, radiusY: 39, center: [0, -42] },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 12, radiusY: 11, center: [21, -46] },
      copies: MIRRORED,
    },
    {
      name: 'pupil',
      kind: 'detail',
      role: 'ink',
      tone: -0.3,
      shape: { radius: 5, radiusY: 9, center: [20, -46] },
      copies: MIRRORED,
    },
    {
      name: 'eye reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatAt([-23, -50], [17, -50]),
    },
    {
      name: 'nose',
      kind: 'detail',
      role: 'blush',
      shape: { outline: 'M0 -35 L5 -35 L0 -28 L-5 -35 L0 -35 Z' },
    },
    {
      name: 'mouth',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -28 Q5 -19 12 -25', width: 1.8 },
      copies: MIRRORED,
    },
    {
      name: 'whisker',
      kind: 'detail',
      role: 'secondary',
      tone: 0.3,
      shape: { stroke: 'M64 -36 L32 -29 L63 -22', width: 1.5 },
      copies: MIRRORED,
    },
    {
      name: 'bow tie',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -2 L24 -13 Q28 -2 24 10 Z' },
      copies: MIRRORED,
    },
    { name: 'knot', kind: 'dot', role: 'primary', shape: { radius: 5.5, center: [0, -2] } },
  ],
};

import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const classroomGlobe: Subject = {
  id: 'classroomGlobe',
  pixelSize: 460,
  maxTilt: 8,
  parts: [
    {
      name: 'foot',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-7 56 L7 56 Q8 80 42 86 L42 96 L-42 96 L-42 86 Q-8 80 -7 56 Z' },
    },
    {
      name: 'meridian',
      kind: 'detail',
      role: 'accent',
      tone: -0.1,
      shape: { stroke: 'M26 -78 L31 -90 C104 -54 84 62 -2 58 Q-18 58 -31 50 L-26 38', width: 7 },
    },
    {
      name: 'ocean',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { radius: 64, center: [0, -20] },
    },
    {
      name: 'americas',
      kind: 'dot',
      role: 'foliage',
      tone: 0.2,
      shape: {
        outline:
          'M-46 -60 Q-30 -76 -10 -72 Q-2 -62 -14 -54 Q-14 -42 -28 -38 Q-26 -28 -14 -26 Q6 -20 0 -6 Q-10 6 -16 28 Q-28 16 -26 -2 Q-38 -12 -32 -26 Q-52 -38 -46 -60 Z',
      },
    },
    {
      name: 'africa',
      kind: 'dot',
      role: 'foliage',
      tone: 0.2,
      shape: {
        outline:
          'M20 -68 Q44 -66 56 -42 L42 -42 Q58 -28 52 -14 Q46 10 34 14 Q26 0 28 -16 Q10 -18 12 -34 Q18 -44 28 -46 Q12 -54 20 -68 Z',
      },
    },
  ],
};

export const largeGlobe: Subject = { ...classroomGlobe, id: 'largeGlobe', pixelSize: 780 };

export const schoolBackpack: Subject = {
  id: 'schoolBackpack',
  pixelSize: 420,
  maxTilt: 14,
  parts: [
    {
      name: 'loop',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-18 -68 C-18 -98 18 -98 18 -68', width: 6 },
    },
    {
      name: 'side pocket',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M54 14 L74 14 Q82 48 74 74 L54 76 Z' },
      copies: MIRRORED,
    },
    {
      name: 'bag',
      kind: 'body',
      role: 'foliage',
      tone: 0.1,
      shape: {
        outline: 'M-62 -14 C-62 -94 62 -94 62 -14 L64 72 Q64 90 46 90 L-46 90 Q-64 90 -64 72 Z',
      },
    },
    {
      name: 'flap',
      kind: 'body',
      role: 'foliage',
      tone: -0.2,
      shape: { outline: 'M-62 -22 C-58 -92 58 -92 62 -22 Q60 2 36 2 L-36 2 Q-60 2 -62 -22 Z' },
    },
    {
      name: 'strap',
      kind: 'body',
      role: 'wood',
      tone: 0.2,
      shape: { outline: 'M24 -26 L36 -26 L36 14 L24 14 Z' },
      copies: MIRRORED,
    },
    {
      name: 'buckle',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M21 -8 L39 -8 L39 2 L21 2 Z' },
      copies: MIRRORED,
    },
    {
      name: 'badge',
      kind: 'dot',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 16, innerRadius: 8 },
      copies: repeatAt([0, -42]),
    },
    {
      name: 'pocket',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-42 28 L42 28 L42 66 Q42 78 30 78 L-30 78 Q-42 78 -42 66 Z' },
    },
    {
      name: 'zipper',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-34 42 L26 42 L26 54', width: 3 },
    },
  ],
};

/** Has lettering, so it is unsuitable for layouts that flip subjects. */
export const slateChalkboard: Subject = {
  id: 'slateChalkboard',
  pixelSize: 440,
  maxTilt: 12,
  parts: [
    {
      name: 'frame',
      kind: 'body',
      role: 'wood',
      tone: 0.4,
      shape: { outline: 'M-94 -66 L94 -66 L94 66 L-94 66 Z' },
    },
    {
      name: 'slate',
      kind: 'body',
      role: 'foliage',
      tone: -0.6,
      shape: { outline: 'M-82 -54 L82 -54 L82 52 L-82 52 Z' },
    },
    {
      name: 'letter A',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-64 16 L-48 -30 L-32 16 L-37 2 L-58 2', width: 5 },
    },
    {
      name: 'letter B',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: {
        stroke: 'M-12 -8 L-12 -30 C20 -34 20 -8 -8 -8 C26 -10 24 20 -12 16 L-12 -8',
        width: 5,
      },
    },
    {
      name: 'letter C',
      kind: 'detail',
      role: 'blush',
      shape: { stroke: 'M64 -23 C22 -50 20 36 64 10', width: 5 },
    },
    {
      name: 'underline',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-56 34 Q0 26 56 33', width: 2.4 },
    },
    {
      name: 'ledge',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-99 58 L99 58 L99 70 L-99 70 Z' },
    },
    {
      name: 'chalk',
      kind: 'dot',
      role: 'cream',
      shape: { outline: 'M36 50 L64 50 L64 58 L36 58 Z' },
    },
  ],
};

export const foldedPlane: Subject = {
  id: 'foldedPlane',
  pixelSize: 160,
  maxTilt: 40,
  parts: [
    {
      name: 'keel',
      kind: 'body',
      role: 'contrast',
      tone: -0.3,
      shape: { outline: 'M90 -50 L-24 66 L-30 14 Z' },
    },
    {
      name: 'upper wing',
      kind: 'body',
      role: 'contrast',
      tone: 0.45,
      shape: { outline: 'M90 -50 L-92 -10 L-34 18 Z' },
    },
    {
      name: 'lower wing',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: { outline: 'M90 -50 L-12 28 L44 58 Z' },
    },
  ],
};

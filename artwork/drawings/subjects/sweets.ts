import { createArc } from '@/artwork/engine/core/geometry';
import { formatPoints } from '@/artwork/engine/core/svg';
import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const SCOOP =
  'M-42 8 C-54 -58 54 -58 42 8 C56 22 34 32 25 20 C20 34 4 34 0 22 C-6 36 -22 32 -25 20 C-34 32 -56 22 -42 8 Z';

export const CHERRY: Part[] = [
  {
    name: 'stalk',
    kind: 'stem',
    role: 'foliage',
    shape: { stroke: 'M0 -10 Q2 -24 12 -30', width: 2.4 },
  },
  { name: 'cherry', kind: 'dot', role: 'primary', tone: -0.45, shape: { radius: 13 } },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'cream',
    shape: { radius: 2.6, center: [-4, -5] },
  },
];

export const SPRINKLES: Part[] = [
  {
    name: 'pale sprinkle',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M-3 -2 L3 2', width: 3.4 },
    copies: repeatAt([-24, 2], [4, -14], [22, 6]),
  },
  {
    name: 'gold sprinkle',
    kind: 'detail',
    role: 'accent',
    shape: { stroke: 'M-3 2 L3 -2', width: 3.4 },
    copies: repeatAt([-14, -12], [-2, 6], [22, -10]),
  },
];

export const iceCreamCone: Subject = {
  id: 'iceCreamCone',
  pixelSize: 800,
  maxTilt: 24,
  parts: [
    {
      name: 'cone',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M-36 10 L36 10 L0 118 Z' },
    },
    {
      name: 'upper waffle line',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-28 30 L14 71', width: 1.5 },
      copies: MIRRORED,
    },
    {
      name: 'lower waffle line',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-20 55 L8 86', width: 1.5 },
      copies: MIRRORED,
    },
    { name: 'lower scoop', kind: 'body', role: 'contrast', tone: 0.3, shape: { outline: SCOOP } },
    {
      name: 'middle scoop',
      kind: 'body',
      role: 'secondary',
      shape: { outline: SCOOP },
      copies: [{ offset: [2, -40], scale: 0.94, isFlipped: true }],
    },
    {
      name: 'upper scoop',
      kind: 'body',
      role: 'primary',
      tone: 0.15,
      shape: { outline: SCOOP },
      copies: [{ offset: [-1, -78], scale: 0.86 }],
    },
    ...includeParts(SPRINKLES, { offset: [0, -84], scale: 0.85 }),
    ...includeParts(CHERRY, { offset: [0, -121], scale: 0.9 }),
  ],
};

export const icePop: Subject = {
  id: 'icePop',
  pixelSize: 420,
  maxTilt: 30,
  parts: [
    {
      name: 'stick',
      kind: 'body',
      role: 'wood',
      tone: 0.5,
      shape: { outline: 'M-9 50 L9 50 L9 100 Q0 112 -9 100 Z' },
    },
    {
      name: 'ice',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-42 50 L-42 -50 C-42 -108 42 -108 42 -50 L42 50 Q42 58 34 58 L-34 58 Q-42 58 -42 50 Z',
      },
    },
    {
      name: 'middle stripe',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-42 -34 L42 -34 L42 10 Q20 22 0 12 Q-20 2 -42 14 Z' },
    },
    {
      name: 'tip',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-42 -26 L-42 -50 C-42 -108 42 -108 42 -50 L42 -30 Q20 -18 0 -28 Q-20 -38 -42 -26 Z',
      },
    },
    ...includeParts(SPRINKLES, { offset: [0, -56] }),
  ],
};

/** An outline has one subpath, so the hole joins the outer edge through a zero-width slit. */
export function formatRing(outerRadius: number, innerRadius: number): string {
  return formatPoints([
    ...createArc([0, 0], outerRadius, { count: 60 }),
    ...createArc([0, 0], innerRadius, { startAngle: 360, endAngle: 0, count: 30 }),
  ]);
}

export const doughnut: Subject = {
  id: 'doughnut',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    {
      name: 'dough',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: formatRing(100, 27) },
    },
    {
      name: 'icing',
      kind: 'body',
      role: 'primary',
      tone: 0.3,
      shape: { outline: formatRing(87, 39) },
    },
    {
      name: 'pale sprinkle',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-5 -4 L5 4', width: 5.5 },
      copies: repeatAround({ count: 7, radius: 72 }),
    },
    {
      name: 'cool sprinkle',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-3 5 L3 -5', width: 5.5 },
      copies: repeatAround({ count: 7, radius: 66, phase: 26 }),
    },
    {
      name: 'gold sprinkle',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-6 1 L6 -1', width: 5.5 },
      copies: repeatAround({ count: 6, radius: 53, phase: 12 }),
    },
  ],
};

export const cupcake: Subject = {
  id: 'cupcake',
  pixelSize: 460,
  maxTilt: 18,
  parts: [
    {
      name: 'wrapper',
      kind: 'petal',
      role: 'contrast',
      shape: { outline: 'M-62 14 L62 14 L44 92 Q0 100 -44 92 Z' },
    },
    {
      name: 'lower frosting',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline: 'M-58 24 C-88 20 -82 -22 -50 -22 L50 -22 C82 -22 88 20 58 24 Q0 36 -58 24 Z',
      },
    },
    {
      name: 'middle frosting',
      kind: 'body',
      role: 'secondary',
      tone: 0.2,
      shape: {
        outline: 'M-44 -10 C-68 -16 -60 -50 -34 -50 L36 -52 C62 -52 66 -20 44 -16 Q0 -2 -44 -10 Z',
      },
    },
    {
      name: 'upper frosting',
      kind: 'body',
      role: 'secondary',
      tone: 0.4,
      shape: { outline: 'M-26 -40 C-48 -52 -24 -76 0 -78 C26 -78 48 -54 26 -46 Q0 -36 -26 -40 Z' },
    },
    ...includeParts(SPRINKLES, { offset: [-32, 10] }, { offset: [34, 8] }, { offset: [0, -24] }),
    ...includeParts(CHERRY, { offset: [0, -88], scale: 1.2 }),
  ],
};

export const lollipop: Subject = {
  id: 'lollipop',
  pixelSize: 420,
  maxTilt: 40,
  parts: [
    {
      name: 'stick',
      kind: 'body',
      role: 'cream',
      tone: -0.2,
      shape: { outline: 'M-5 0 L5 0 L5 128 Q0 134 -5 128 Z' },
    },
    { name: 'sweet', kind: 'body', role: 'cream', shape: { radius: 60 } },
    {
      name: 'warm swirl',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M0 0 C-24 -14 -22 -46 0 -60 Q22 -60 38 -46 C6 -50 -10 -24 0 0 Z' },
      copies: repeatAround({ count: 3 }),
    },
    {
      name: 'cool swirl',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M0 0 C-24 -14 -22 -46 0 -60 Q22 -60 38 -46 C6 -50 -10 -24 0 0 Z' },
      copies: repeatAround({ count: 3, phase: 60 }),
    },
    {
      name: 'bow',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 74 L28 62 Q34 75 28 88 Z' },
      copies: MIRRORED,
    },
  ],
};

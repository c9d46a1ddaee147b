import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

const createCandleParts = (role: Part['role']): Part[] => [
  { name: 'candle', kind: 'body', role, shape: { outline: 'M-7.5 -66 L7.5 -66 L7.5 4 L-7.5 4 Z' } },
  {
    name: 'flame',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M0 -98 C14 -80 10 -69 0 -69 C-10 -69 -13 -81 0 -98 Z' },
  },
  {
    name: 'flame core',
    kind: 'detail',
    role: 'secondary',
    shape: { radius: 3, radiusY: 6, center: [0, -77] },
  },
];

/** The black candle is in the centre, with three red ones on the left and three green on the right. */
export const sevenCandleKinara: Subject = {
  id: 'sevenCandleKinara',
  pixelSize: 760,
  maxTilt: 0,
  parts: [
    ...includeParts(
      createCandleParts('primary'),
      { offset: [-81, 34] },
      { offset: [-54, 22] },
      { offset: [-27, 10] },
    ),
    ...includeParts(createCandleParts('ink'), { offset: [0, -2] }),
    ...includeParts(
      createCandleParts('foliage'),
      { offset: [27, 10] },
      { offset: [54, 22] },
      { offset: [81, 34] },
    ),
    {
      name: 'foot',
      kind: 'body',
      role: 'wood',
      tone: -0.2,
      shape: { outline: 'M-40 60 L40 60 Q44 78 72 82 L72 94 L-72 94 L-72 82 Q-44 78 -40 60 Z' },
    },
    {
      name: 'stepped holder',
      kind: 'body',
      role: 'wood',
      shape: {
        outline:
          'M-97 34 L-68 34 L-68 22 L-41 22 L-41 10 L-14 10 L-14 -2 L14 -2 L14 10 L41 10 L41 22 L68 22 L68 34 L97 34 L97 66 L-97 66 Z',
      },
    },
    {
      name: 'lower inlay',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-10 60 L0 43 L10 60 Z' },
      copies: repeatWithStep({ count: 9, start: [-82, 0], step: [20.5, 0] }),
    },
    {
      name: 'upper inlay',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-6 42 L6 42 L0 52 Z' },
      copies: repeatWithStep({ count: 8, start: [-71.75, 0], step: [20.5, 0] }),
    },
    {
      name: 'diamond',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 12, innerRadius: 8 },
      copies: repeatAt([0, 21]),
    },
    {
      name: 'stud',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAt([-27, 26], [27, 26], [-20, 82], [0, 82], [20, 82]),
    },
  ],
};

export const unityCup: Subject = {
  id: 'unityCup',
  pixelSize: 360,
  maxTilt: 10,
  parts: [
    {
      name: 'foot',
      kind: 'body',
      role: 'secondary',
      tone: -0.15,
      shape: { outline: 'M-12 10 L12 10 Q8 60 48 76 L48 90 L-48 90 L-48 76 Q-8 60 -12 10 Z' },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-58 -86 L58 -86 C66 -10 34 24 0 24 C-34 24 -66 -10 -58 -86 Z' },
    },
    {
      name: 'upper band',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-58 -74 L58 -74 L58 -60 L-58 -60 Z' },
    },
    {
      name: 'middle band',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-58 -60 L58 -60 L54 -32 L-54 -32 Z' },
    },
    {
      name: 'lower band',
      kind: 'detail',
      role: 'foliage',
      shape: { outline: 'M-54 -32 L54 -32 L49 -17 L-49 -17 Z' },
    },
    {
      name: 'diamond',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 11, innerRadius: 7 },
      copies: repeatWithStep({ count: 4, start: [-36, -46], step: [24, 0] }),
    },
    {
      name: 'collar',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 20, radiusY: 8, center: [0, 34] },
    },
  ],
};

export const wovenMkeka: Subject = {
  id: 'wovenMkeka',
  pixelSize: 360,
  maxTilt: 20,
  parts: [
    {
      name: 'fringe',
      kind: 'stem',
      role: 'accent',
      tone: -0.2,
      shape: { stroke: 'M-98 0 L98 0', width: 4 },
      copies: repeatWithStep({ count: 10, start: [0, -54], step: [0, 12] }),
    },
    {
      name: 'mat',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-82 -64 L82 -64 L82 64 L-82 64 Z' },
    },
    {
      name: 'upper band',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-81 -54 L81 -54 L81 -26 L-81 -26 Z' },
    },
    {
      name: 'middle band',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-81 -19 L81 -19 L81 19 L-81 19 Z' },
    },
    {
      name: 'lower band',
      kind: 'detail',
      role: 'foliage',
      shape: { outline: 'M-81 26 L81 26 L81 54 L-81 54 Z' },
    },
    {
      name: 'diamond',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 14, innerRadius: 9 },
      copies: repeatWithStep({ count: 5, start: [-62, 0], step: [31, 0] }),
    },
    {
      name: 'zigzag',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-72 6 L-54 -6 L-36 6 L-18 -6 L0 6 L18 -6 L36 6 L54 -6 L72 6', width: 3 },
      copies: repeatAt([0, -40], [0, 40]),
    },
  ],
};

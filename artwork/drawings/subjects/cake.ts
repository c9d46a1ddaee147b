import {
  includeParts,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const CANDLE: Part[] = [
  {
    name: 'candle',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-3.5 0 L-3.5 -30 L3.5 -30 L3.5 0 Z' },
  },
  {
    name: 'stripe',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M-2.6 0 L2.6 -3', width: 1.6 },
    copies: repeatAt([0, -6], [0, -14], [0, -22]),
  },
  {
    name: 'flame',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M0 -52 C9 -40 7 -32 0 -32 C-7 -32 -8 -41 0 -52 Z' },
  },
];

export const cake: Subject = {
  id: 'cake',
  pixelSize: 780,
  maxTilt: 10,
  parts: [
    {
      name: 'pedestal',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-12 74 L12 74 Q10 96 38 102 L38 107 L-38 107 L-38 102 Q-10 96 -12 74 Z' },
    },
    {
      name: 'lower tier',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-70 14 L70 14 L70 72 L-70 72 Z' },
    },
    {
      name: 'lower icing',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-73 20 Q-74 8 -62 8 L62 8 Q74 8 73 20 C73 42 52 42 49 26 C46 46 27 46 24 26 C21 42 3 42 0 26 C-3 48 -21 48 -24 26 C-27 40 -46 40 -49 26 C-52 44 -73 44 -73 20 Z',
      },
    },
    {
      name: 'upper tier',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-48 -40 L48 -40 L48 9 L-48 9 Z' },
    },
    {
      name: 'upper icing',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-51 -34 Q-52 -46 -40 -46 L40 -46 Q52 -46 51 -34 C51 -14 28 -14 25 -30 C22 -10 3 -10 0 -30 C-3 -16 -22 -16 -25 -30 C-28 -10 -51 -10 -51 -34 Z',
      },
    },
    {
      name: 'plate',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M-88 71 L88 71 Q86 81 74 81 L-74 81 Q-86 81 -88 71 Z' },
    },
    {
      name: 'lower piping',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 5 },
      copies: repeatAlong({ path: 'M-67 68 L67 68', count: 14 }),
    },
    {
      name: 'upper piping',
      kind: 'dot',
      role: 'primary',
      tone: -0.15,
      shape: { radius: 4.4 },
      copies: repeatAlong({ path: 'M-46 6 L46 6', count: 11 }),
    },
    {
      name: 'sprinkle',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 2 },
      copies: repeatAlong({ path: 'M-58 52 L58 52', count: 9 }),
    },
    ...includeParts(
      CANDLE,
      { offset: [-26, -45] },
      { offset: [0, -45], scale: 1.15 },
      { offset: [26, -45] },
    ),
  ],
};

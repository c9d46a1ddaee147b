import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const PADDLE: Part[] = [
  {
    name: 'shaft',
    kind: 'detail',
    role: 'wood',
    tone: 0.2,
    shape: { stroke: 'M0 -20 L0 70', width: 5 },
  },
  {
    name: 'blade',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M-4 -14 C-20 -30 -16 -72 0 -72 C16 -72 20 -30 4 -14 Z' },
  },
  {
    name: 'blade stripe',
    kind: 'detail',
    role: 'primary',
    shape: { stroke: 'M-12 -48 L12 -48', width: 5 },
  },
];

export const cedarCanoe: Subject = {
  id: 'cedarCanoe',
  pixelSize: 460,
  maxTilt: 10,
  parts: [
    ...includeParts(
      PADDLE,
      { offset: [-14, -10], rotation: -32, scale: 0.8 },
      { offset: [14, -10], rotation: 32, scale: 0.8 },
    ),
    {
      name: 'interior',
      kind: 'body',
      role: 'wood',
      tone: 0.35,
      shape: { outline: 'M-84 0 Q0 -4 84 0 L60 30 L-60 30 Z' },
    },
    {
      name: 'hull',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-88 -18 C-60 22 60 22 88 -18 C112 4 100 50 62 50 L-62 50 C-100 50 -112 4 -88 -18 Z',
      },
    },
    {
      name: 'gunwale',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-88 -16 C-60 22 60 22 88 -16', width: 3.4 },
    },
    {
      name: 'emblem',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 4, outerRadius: 9, innerRadius: 4 },
      copies: repeatAt([-80, 20], [80, 20]),
    },
    {
      name: 'water',
      kind: 'body',
      role: 'contrast',
      tone: 0.2,
      shape: {
        outline:
          'M-98 48 Q-82 36 -66 46 Q-50 36 -33 46 Q-16 36 0 46 Q16 36 33 46 Q50 36 66 46 Q82 36 98 48 C60 68 -60 68 -98 48 Z',
      },
    },
  ],
};

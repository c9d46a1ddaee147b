import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

const POPCORN_KERNEL: Part[] = [
  {
    name: 'puff',
    kind: 'dot',
    role: 'accent',
    tone: 0.72,
    shape: {
      outline:
        'M-12 4 C-24 -6 -12 -18 -5 -12 C0 -24 18 -16 13 -6 C26 0 16 16 6 11 C0 22 -18 16 -12 4 Z',
    },
  },
  {
    name: 'crease',
    kind: 'detail',
    role: 'accent',
    tone: -0.1,
    shape: { stroke: 'M-8 3 Q-2 -5 6 1', width: 2.4 },
  },
];

export const popcornTub: Subject = {
  id: 'popcornTub',
  pixelSize: 560,
  maxTilt: 16,
  parts: [
    {
      name: 'popcorn heap',
      kind: 'body',
      role: 'accent',
      tone: 0.4,
      shape: { outline: 'M-60 -20 C-70 -104 70 -104 60 -20 Z' },
    },
    ...includeParts(
      POPCORN_KERNEL,
      { offset: [0, -90] },
      { offset: [-26, -80], rotation: 60 },
      { offset: [26, -80], rotation: 140 },
      { offset: [-48, -62], rotation: 200 },
      { offset: [48, -62], rotation: 20 },
      { offset: [-2, -66], rotation: 100 },
      { offset: [-26, -54], rotation: 290 },
      { offset: [24, -54], rotation: 240 },
      { offset: [-58, -38], rotation: 40 },
      { offset: [58, -38], rotation: 170 },
      { offset: [-30, -32], rotation: 120 },
      { offset: [0, -40], rotation: 10 },
      { offset: [32, -32], rotation: 70 },
    ),
    {
      name: 'tub',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-64 -26 Q-51 -40 -38 -26 Q-26 -40 -13 -26 Q0 -40 13 -26 Q26 -40 38 -26 Q51 -40 64 -26 L46 102 L-46 102 Z',
      },
    },
    {
      name: 'side stripe',
      kind: 'detail',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M38 -26 Q51 -40 64 -26 L46 102 L28 102 Z' },
      copies: MIRRORED,
    },
    {
      name: 'centre stripe',
      kind: 'detail',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M-13 -26 Q0 -40 13 -26 L9 102 L-9 102 Z' },
    },
    {
      name: 'badge',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 27, center: [0, 36], scallopCount: 12 },
    },
    {
      name: 'badge star',
      kind: 'detail',
      role: 'accent',
      tone: 0.2,
      shape: { starPointCount: 5, outerRadius: 19, innerRadius: 8.5 },
      copies: repeatAt([0, 36]),
    },
  ],
};

const CLAPPER_BAR: Part[] = [
  {
    name: 'bar',
    kind: 'body',
    role: 'cream',
    shape: {
      outline:
        'M3 -13 L169 -13 Q172 -13 172 -10 L172 10 Q172 13 169 13 L3 13 Q0 13 0 10 L0 -10 Q0 -13 3 -13 Z',
    },
  },
  {
    name: 'chevron',
    kind: 'detail',
    role: 'ink',
    shape: { outline: 'M12 -12 L32 -12 L20 12 L0 12 Z' },
    copies: repeatWithStep({ count: 4, start: [10, 0], step: [40, 0] }),
  },
];

export const filmClapper: Subject = {
  id: 'filmClapper',
  pixelSize: 420,
  maxTilt: 20,
  parts: [
    {
      name: 'slate',
      kind: 'body',
      role: 'secondary',
      tone: -0.3,
      shape: {
        outline:
          'M-78 -4 L78 -4 Q86 -4 86 4 L86 88 Q86 96 78 96 L-78 96 Q-86 96 -86 88 L-86 4 Q-86 -4 -78 -4 Z',
      },
    },
    ...includeParts(CLAPPER_BAR, { offset: [-86, -10] }, { offset: [-86, -36], rotation: -17 }),
    { name: 'hinge', kind: 'dot', role: 'accent', shape: { radius: 11, center: [-76, -24] } },
    {
      name: 'chalk rule',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-70 0 L14 0', width: 3 },
      copies: repeatWithStep({ count: 3, start: [0, 28], step: [0, 23] }),
    },
    {
      name: 'star',
      kind: 'dot',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 27, innerRadius: 12 },
      copies: repeatAt([50, 52]),
    },
  ],
};

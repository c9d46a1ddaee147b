import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { stackedBurger } from './barbecueFood';

export const kettleGrill: Subject = {
  id: 'kettleGrill',
  pixelSize: 800,
  maxTilt: 4,
  parts: [
    {
      name: 'hinge',
      kind: 'detail',
      role: 'contrast',
      tone: 0.1,
      shape: { stroke: 'M68 -6 Q84 -28 74 -56', width: 5 },
    },
    {
      name: 'lid',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-66 0 C-62 -58 62 -58 66 0 Z' },
      copies: [{ offset: [14, -76], rotation: 18 }],
    },
    {
      name: 'lid handle',
      kind: 'body',
      role: 'wood',
      shape: {
        outline:
          'M-11 -54 L11 -54 Q15 -54 15 -50 L15 -49 Q15 -45 11 -45 L-11 -45 Q-15 -45 -15 -49 L-15 -50 Q-15 -54 -11 -54 Z',
      },
      copies: [{ offset: [14, -76], rotation: 18 }],
    },
    {
      name: 'lid rim',
      kind: 'body',
      role: 'primary',
      tone: -0.35,
      shape: {
        outline:
          'M-66 -3 L66 -3 Q69 -3 69 0 L69 1 Q69 4 66 4 L-66 4 Q-69 4 -69 1 L-69 0 Q-69 -3 -66 -3 Z',
      },
      copies: [{ offset: [14, -76], rotation: 18 }],
    },
    {
      name: 'lid reflection',
      kind: 'highlight',
      role: 'blush',
      shape: { stroke: 'M-48 -14 Q-38 -30 -18 -34', width: 3.5 },
      copies: [{ offset: [14, -76], rotation: 18 }],
    },
    {
      name: 'flame',
      kind: 'detail',
      role: 'secondary',
      shape: {
        outline:
          'M-56 -10 Q-68 -36 -50 -56 Q-48 -42 -38 -40 Q-42 -62 -22 -76 Q-22 -54 -8 -46 Q-4 -58 6 -64 Q6 -46 20 -40 Q28 -44 30 -54 Q44 -44 42 -32 Q50 -34 54 -42 Q64 -24 56 -10 Z',
      },
    },
    {
      name: 'inner flame',
      kind: 'detail',
      role: 'accent',
      shape: {
        outline:
          'M-44 -10 Q-50 -26 -44 -34 Q-38 -26 -28 -28 Q-30 -42 -24 -52 Q-16 -34 -2 -32 L4 -44 Q12 -26 28 -30 Q44 -24 44 -10 Z',
      },
    },
    {
      name: 'leg',
      kind: 'detail',
      role: 'contrast',
      tone: 0.1,
      shape: { stroke: 'M26 44 L52 104', width: 6 },
      copies: MIRRORED,
    },
    {
      name: 'rack',
      kind: 'detail',
      role: 'contrast',
      tone: 0.1,
      shape: { stroke: 'M-40 82 L40 82', width: 4 },
    },
    {
      name: 'side handle',
      kind: 'body',
      role: 'wood',
      shape: {
        outline: 'M72 0 L84 0 Q88 0 88 4 L88 5 Q88 9 84 9 L72 9 Q68 9 68 5 L68 4 Q68 0 72 0 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-72 -4 L72 -4 C70 76 -70 76 -72 -4 Z' },
    },
    {
      name: 'bowl reflection',
      kind: 'highlight',
      role: 'blush',
      shape: { stroke: 'M-56 12 Q-50 32 -32 42', width: 4 },
    },
    {
      name: 'badge',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 14, center: [0, 26], scallopCount: 10 },
    },
    {
      name: 'badge star',
      kind: 'detail',
      role: 'contrast',
      shape: { starPointCount: 5, outerRadius: 10, innerRadius: 4.5 },
      copies: repeatAt([0, 26]),
    },
    ...includeParts(stackedBurger.parts, { offset: [-30, -29], scale: 0.27 }),
    {
      name: 'sausage',
      kind: 'body',
      role: 'wood',
      tone: -0.2,
      shape: {
        outline: 'M6 -22 Q30 -16 52 -25 C62 -27 64 -14 55 -12 Q30 -5 5 -10 C-3 -12 -2 -23 6 -22 Z',
      },
    },
    {
      name: 'grill mark',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M2 -3 L-1 3', width: 1.8 },
      copies: repeatAt([14, -15], [25, -14], [36, -14], [47, -17]),
    },
    {
      name: 'grate',
      kind: 'body',
      role: 'contrast',
      tone: 0.5,
      shape: {
        outline:
          'M-73 -10 L73 -10 Q77 -10 77 -6 L77 -5 Q77 -1 73 -1 L-73 -1 Q-77 -1 -77 -5 L-77 -6 Q-77 -10 -73 -10 Z',
      },
    },
    {
      name: 'wheel',
      kind: 'body',
      role: 'ink',
      tone: 0.2,
      shape: { radius: 16, center: [-50, 96] },
    },
    { name: 'hub', kind: 'dot', role: 'cream', shape: { radius: 7, center: [-50, 96] } },
    {
      name: 'foot',
      kind: 'body',
      role: 'ink',
      tone: 0.2,
      shape: {
        outline:
          'M48 102 L57 102 Q60 102 60 105 L60 109 Q60 112 57 112 L48 112 Q45 112 45 109 L45 105 Q45 102 48 102 Z',
      },
    },
  ],
};

const GINGHAM_FLAG: Part[] = [
  {
    name: 'flag',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-12.5 0 L12.5 0 L12.5 20 L0 30 L-12.5 20 Z' },
  },
  {
    name: 'vertical stripe',
    kind: 'detail',
    role: 'primary',
    tone: 0.5,
    shape: { outline: 'M2.5 0 L7.5 0 L7.5 24 L2.5 28 Z' },
    copies: MIRRORED,
  },
  {
    name: 'horizontal stripe',
    kind: 'detail',
    role: 'primary',
    tone: 0.5,
    shape: { outline: 'M-12.5 0 L12.5 0 L12.5 5 L-12.5 5 Z' },
    copies: repeatAt([0, 5], [0, 15]),
  },
  {
    name: 'check',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M0 0 L5 0 L5 5 L0 5 Z' },
    copies: repeatAt([-7.5, 5], [2.5, 5], [-7.5, 15], [2.5, 15]),
  },
];

export const ginghamBunting: Subject = {
  id: 'ginghamBunting',
  pixelSize: 900,
  maxTilt: 0,
  parts: [
    {
      name: 'cord',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-110 -8 Q0 16 110 -8', width: 1.2 },
    },
    ...includeParts(
      GINGHAM_FLAG,
      { offset: [-90, -4], rotation: 10 },
      { offset: [-60, 0.4], rotation: 7 },
      { offset: [-30, 3], rotation: 3 },
      { offset: [0, 4] },
      { offset: [30, 3], rotation: -3 },
      { offset: [60, 0.4], rotation: -7 },
      { offset: [90, -4], rotation: -10 },
    ),
  ],
};

import { mapRange } from '@/artwork/engine/core/geometry';
import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

const CHECKER_SIZE = 15;
const FLAG_COLUMN_COUNT = 5;
const FLAG_ROW_COUNT = 4;

function formatFlagPoint(column: number, row: number): string {
  const waveOffset = Math.round(Math.sin(column * 1.2) * -5);
  return `${column * CHECKER_SIZE} ${row * CHECKER_SIZE + waveOffset - 92}`;
}

function createCheckerColumn(column: number): Part[] {
  return mapRange(FLAG_ROW_COUNT, (row) => ({
    name: 'checker',
    kind: 'detail',
    role: (column + row) % 2 ? 'cream' : 'ink',
    shape: {
      outline: `M${formatFlagPoint(column, row)} L${formatFlagPoint(column + 1, row)} L${formatFlagPoint(column + 1, row + 1)} L${formatFlagPoint(column, row + 1)} Z`,
    },
  }));
}

const FLAG_PARTS: Part[] = [
  {
    name: 'hem',
    kind: 'body',
    role: 'accent',
    shape: {
      outline:
        'M0 -96 L15 -101 L30 -99 L45 -94 L60 -91 L79 -96 L79 -28 L60 -23 L45 -26 L30 -31 L15 -33 L0 -28 Z',
    },
  },
  ...mapRange(FLAG_COLUMN_COUNT, createCheckerColumn).flat(),
  {
    name: 'pole',
    kind: 'dot',
    role: 'wood',
    shape: createRoundedRectangle({ x: -5, y: -100, width: 6, height: 150 }, 3),
  },
  { name: 'finial', kind: 'dot', role: 'primary', shape: { radius: 6, center: [-2, -102] } },
];

export const checkeredFlags: Subject = {
  id: 'checkeredFlags',
  pixelSize: 440,
  maxTilt: 16,
  parts: [
    ...includeParts(
      FLAG_PARTS,
      { offset: [6, 0], rotation: 24 },
      { offset: [-6, 0], rotation: -24, isFlipped: true },
    ),
  ],
};

const HELMET_PARTS: Part[] = [
  {
    name: 'shell',
    kind: 'body',
    role: 'contrast',
    shape: {
      outline:
        'M-72 50 C-104 -20 -56 -78 4 -78 C52 -78 80 -44 82 -4 L90 44 Q90 66 66 68 Q-10 72 -72 50 Z',
    },
  },
  {
    name: 'stripe',
    kind: 'detail',
    role: 'cream',
    shape: { outline: 'M-78 -12 C-64 -62 6 -82 54 -56 L63 -46 C10 -68 -54 -50 -80 8 Z' },
  },
  {
    name: 'neck trim',
    kind: 'dot',
    role: 'primary',
    shape: { outline: 'M-75 44 Q-4 66 89 56 Q86 72 66 74 Q-14 78 -70 58 Z' },
  },
  {
    name: 'visor',
    kind: 'body',
    role: 'ink',
    tone: 0.15,
    shape: { outline: 'M-8 -26 L80 -32 Q90 -4 88 24 Q30 32 -4 12 Q-20 -6 -8 -26 Z' },
  },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'cream',
    shape: { stroke: 'M6 -12 L-4 12', width: 5 },
    copies: [
      { offset: [60, -4], scale: 1 },
      { offset: [46, -6], scale: 0.6 },
    ],
  },
  { name: 'hinge', kind: 'dot', role: 'accent', shape: { radius: 9, center: [-4, -6] } },
  {
    name: 'star',
    kind: 'detail',
    role: 'accent',
    shape: { starPointCount: 5, outerRadius: 18, innerRadius: 8 },
    copies: repeatAt([-46, 18]),
  },
];

const WHEEL_PARTS: Part[] = [
  { name: 'tire', kind: 'body', role: 'ink', tone: 0.16, shape: { radius: 22 } },
  { name: 'rim', kind: 'dot', role: 'cream', shape: { radius: 13 } },
  {
    name: 'hub',
    kind: 'dot',
    role: 'primary',
    shape: { starPointCount: 5, outerRadius: 10, innerRadius: 5 },
  },
];

export const goKart: Subject = {
  id: 'goKart',
  pixelSize: 460,
  maxTilt: 10,
  parts: [
    {
      name: 'exhaust pipe',
      kind: 'dot',
      role: 'ink',
      tone: 0.6,
      shape: { outline: 'M-76 22 L-98 8 L-94 0 L-70 14 Z' },
    },
    {
      name: 'engine',
      kind: 'body',
      role: 'ink',
      tone: 0.55,
      shape: createRoundedRectangle({ x: -82, y: 6, width: 30, height: 32 }, 5),
    },
    {
      name: 'cooling fin',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-77 0 L-58 0', width: 2 },
      copies: repeatWithStep({ count: 3, start: [0, 12], step: [0, 6] }),
    },
    {
      name: 'seat',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-58 -14 Q-48 -22 -42 -10 L-26 46 L-46 46 Z' },
    },
    {
      name: 'steering column',
      kind: 'detail',
      role: 'ink',
      tone: 0.5,
      shape: { stroke: 'M20 2 L44 36', width: 4 },
    },
    {
      name: 'leg',
      kind: 'body',
      role: 'accent',
      tone: -0.12,
      shape: { outline: 'M-20 26 L16 14 Q24 12 30 18 L56 38 L44 48 L20 32 L-16 48 Z' },
    },
    {
      name: 'torso',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-44 -12 Q-28 -24 -12 -14 L-4 42 L-36 42 Z' },
    },
    {
      name: 'steering wheel',
      kind: 'detail',
      role: 'ink',
      tone: 0.3,
      shape: { stroke: 'M27 -11 L12 12', width: 5.5 },
    },
    {
      name: 'arm',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-32 -8 Q-26 -15 -18 -9 L-4 0 L14 -7 L18 4 L-4 13 Q-22 8 -32 -1 Z' },
    },
    { name: 'glove', kind: 'dot', role: 'cream', shape: { radius: 7, center: [19, -2] } },
    ...includeParts(HELMET_PARTS, { offset: [-26, -41], scale: 0.39 }),
    {
      name: 'chassis',
      kind: 'dot',
      role: 'ink',
      tone: 0.4,
      shape: createRoundedRectangle({ x: -98, y: 48, width: 196, height: 8 }, 4),
    },
    {
      name: 'fairing',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M36 6 Q42 2 48 8 L76 34 Q100 36 106 50 Q107 56 98 56 L44 54 Z' },
    },
    {
      name: 'fairing stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M45 14 L64 33', width: 3.5 },
    },
    {
      name: 'side pod',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-42 32 L30 35 Q42 38 42 58 L-42 58 Z' },
    },
    {
      name: 'pod checker',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 0 L6 0 L6 6 L0 6 Z' },
      copies: [
        ...repeatWithStep({ count: 6, start: [-36, 40], step: [12, 0] }),
        ...repeatWithStep({ count: 6, start: [-30, 46], step: [12, 0] }),
      ],
    },
    ...includeParts(WHEEL_PARTS, { offset: [-66, 49] }, { offset: [66, 52], scale: 0.86 }),
  ],
};

export const goKartFinish: Subject = {
  id: 'goKartFinish',
  pixelSize: 800,
  maxTilt: 4,
  parts: [
    ...includeParts(
      FLAG_PARTS,
      { offset: [10, -38], rotation: 22, scale: 0.9 },
      { offset: [-22, -38], rotation: -22, scale: 0.9, isFlipped: true },
    ),
    {
      name: 'speed line',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M0 0 L-26 0', width: 3 },
      copies: repeatAt([-68, -22], [-74, -11]),
    },
    ...goKart.parts,
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { bat, ghost, jackOLantern } from './halloween';

const LIT_WINDOW: Part[] = [
  {
    name: 'pane',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M0 -13 Q9 -12 9 -2 L9 12 L-9 12 L-9 -2 Q-9 -12 0 -13 Z' },
  },
  {
    name: 'mullion',
    kind: 'detail',
    role: 'ink',
    shape: { stroke: 'M0 -13 L0 12 L0 0 L-9 0 L9 0', width: 1.5 },
  },
  { name: 'sill', kind: 'detail', role: 'ink', shape: { stroke: 'M-11 13 L11 13', width: 2.6 } },
];

export const hauntedManor: Subject = {
  id: 'hauntedManor',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    {
      name: 'moon',
      kind: 'body',
      role: 'accent',
      tone: 0.5,
      shape: { radius: 76, center: [8, -28] },
    },
    {
      name: 'crater',
      kind: 'detail',
      role: 'accent',
      tone: 0.2,
      shape: { radius: 7 },
      copies: [
        { offset: [62, -52] },
        { offset: [72, -26], scale: 0.6 },
        { offset: [-44, -56], scale: 0.8 },
      ],
    },
    {
      name: 'chimney',
      kind: 'body',
      role: 'contrast',
      tone: -0.2,
      shape: { outline: 'M48 -38 L61 -36 L57 0 L46 0 Z' },
    },
    {
      name: 'wing wall',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 16 L72 16 L66 92 L-66 92 L-72 16 L0 16 Z' },
    },
    {
      name: 'wing roof',
      kind: 'body',
      role: 'ink',
      tone: 0.14,
      shape: { outline: 'M0 -16 L56 -18 Q64 10 84 22 L-84 22 Q-64 10 -56 -18 L0 -16 Z' },
    },
    {
      name: 'shingle',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M30 6 Q35 14 40 6 Q45 14 50 6 Q55 14 60 6', width: 1.4 },
      copies: [
        { offset: [0, 2] },
        { offset: [-4, -10] },
        { offset: [0, 2], isFlipped: true },
        { offset: [4, -10], isFlipped: true },
      ],
    },
    {
      name: 'tower',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-30 -42 L32 -44 L26 92 L-26 92 Z' },
    },
    {
      name: 'siding',
      kind: 'detail',
      role: 'secondary',
      tone: -0.25,
      shape: { stroke: 'M-25 0 L25 -1', width: 1.2 },
      copies: repeatAt([0, -2], [0, 34], [0, 42]),
    },
    {
      name: 'tower roof',
      kind: 'body',
      role: 'ink',
      tone: 0.14,
      shape: {
        outline: 'M-42 -36 Q-12 -62 -4 -98 Q4 -114 20 -108 Q8 -104 10 -92 Q18 -60 44 -40 Z',
      },
    },
    { name: 'attic window', kind: 'dot', role: 'accent', shape: { radius: 6.5, center: [2, -60] } },
    ...includeParts(
      LIT_WINDOW,
      { offset: [1, -21] },
      { offset: [-12, 16], rotation: -3, scale: 0.8 },
      { offset: [13, 16], rotation: 3, scale: 0.8 },
      { offset: [-48, 44], rotation: -3, scale: 1.1 },
      { offset: [48, 44], rotation: 3, scale: 1.1 },
    ),
    {
      name: 'door',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 50 Q15 51 15 68 L15 92 L-15 92 L-15 68 Q-15 51 0 50 Z' },
    },
    {
      name: 'door plank',
      kind: 'detail',
      role: 'primary',
      tone: -0.4,
      shape: { stroke: 'M5 53 L5 90', width: 1.2 },
      copies: MIRRORED,
    },
    { name: 'doorknob', kind: 'detail', role: 'ink', shape: { radius: 2, center: [10, 74] } },
    {
      name: 'lawn',
      kind: 'body',
      role: 'foliage',
      tone: -0.15,
      shape: {
        outline: 'M0 88 Q70 82 100 98 Q100 104 88 104 L-88 104 Q-100 104 -100 98 Q-70 82 0 88 Z',
      },
    },
    ...includeParts(
      jackOLantern.parts,
      { offset: [-52, 84], scale: 0.23 },
      { offset: [44, 88], scale: 0.18 },
    ),
    ...includeParts(ghost.parts, { offset: [82, 62], rotation: 12, scale: 0.27 }),
    ...includeParts(
      bat.parts,
      { offset: [-64, -62], rotation: -18, scale: 0.28 },
      { offset: [62, -84], rotation: 16, scale: 0.22 },
    ),
  ],
};

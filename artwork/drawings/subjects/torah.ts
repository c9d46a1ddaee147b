import {
  includeParts,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

const ROLLER: Part[] = [
  {
    name: 'handle',
    kind: 'body',
    role: 'contrast',
    shape: {
      outline:
        'M0 -92 Q7 -88 4 -78 Q8 -70 4 -58 L4 58 Q9 76 4 90 Q7 98 0 102 Q-7 98 -4 90 Q-9 76 -4 58 L-4 -58 Q-8 -70 -4 -78 Q-7 -88 0 -92 Z',
    },
  },
  {
    name: 'rolled parchment',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-15 -54 L15 -54 L15 56 L-15 56 Z' },
  },
  {
    name: 'disc',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M-20 -5 L20 -5 Q26 0 20 5 L-20 5 Q-26 0 -20 -5 Z' },
    copies: repeatAt([0, -57], [0, 59]),
  },
  {
    name: 'collar',
    kind: 'dot',
    role: 'accent',
    shape: { radius: 7, radiusY: 3 },
    copies: repeatAt([0, -78], [0, 89]),
  },
];

/** The star is white on the dark ink, because a star on yellow recalls the badge of persecution. */
export const mitzvahSeal: Subject = {
  id: 'mitzvahSeal',
  pixelSize: 340,
  maxTilt: 0,
  parts: [
    { name: 'rim', kind: 'detail', role: 'cream', shape: { radius: 94, scallopCount: 18 } },
    { name: 'disc', kind: 'detail', role: 'contrast', shape: { radius: 82 } },
    {
      name: 'triangle',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -64 L55 32 L-55 32 L0 -64', width: 8 },
      copies: repeatAround({ count: 2 }),
    },
    {
      name: 'bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 5 },
      copies: repeatAround({ count: 6, radius: 60, phase: 30 }),
    },
  ],
};

export const torahScroll: Subject = {
  id: 'torahScroll',
  pixelSize: 620,
  maxTilt: 0,
  parts: [
    {
      name: 'parchment',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-50 -50 Q0 -44 50 -50 L50 52 Q0 58 -50 52 Z' },
    },
    {
      name: 'right column line',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M6 0 L36 0', width: 1.3 },
      copies: repeatWithStep({ count: 10, start: [0, -33], step: [0, 8.2] }),
    },
    {
      name: 'left column line',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-36 0 L-6 0', width: 1.3 },
      copies: repeatWithStep({ count: 10, start: [0, -33], step: [0, 8.2] }),
    },
    ...includeParts(ROLLER, { offset: [-59, 0] }, { offset: [59, 0] }),
    ...includeParts(mitzvahSeal.parts, { offset: [0, -78], scale: 0.26 }),
  ],
};

export const crownedPomegranate: Subject = {
  id: 'crownedPomegranate',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 74, width: 30 },
      copies: [
        { offset: [-30, 56], rotation: -84 },
        { offset: [30, 58], rotation: 98 },
      ],
    },
    {
      name: 'calyx',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-13 -56 L-25 -90 L-9 -80 L0 -98 L9 -80 L25 -90 L13 -56 Z' },
    },
    {
      name: 'rind',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M0 -64 C44 -68 76 -36 74 6 C72 50 40 74 0 72 C-40 74 -72 50 -74 6 C-76 -36 -44 -68 0 -64 Z',
      },
    },
    {
      name: 'pith',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-6 -48 C44 -30 44 40 -6 58 C-56 40 -56 -30 -6 -48 Z' },
    },
    {
      name: 'seed',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M0 -9 C9 2 6 8 0 8 C-6 8 -9 2 0 -9 Z' },
      copies: repeatAt(
        [-6, -31],
        [-20, -19],
        [8, -19],
        [-6, -11],
        [-32, 3],
        [20, 3],
        [-19, 2],
        [7, 2],
        [-6, 12],
        [-22, 23],
        [10, 23],
        [-6, 36],
      ),
    },
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { createBookParts } from './graduation';
import { repeatWithStep } from './repeats';
import { roseTeacup } from './teaChina';

export const openNovel: Subject = {
  id: 'openNovel',
  pixelSize: 460,
  maxTilt: 16,
  parts: [
    {
      name: 'cover',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-100 -44 L100 -44 L100 60 L12 60 Q0 68 -12 60 L-100 60 Z' },
    },
    {
      name: 'page block',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M0 -40 L94 -50 L94 53 Q40 46 0 57 Z' },
      copies: MIRRORED,
    },
    {
      name: 'page',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 -46 Q34 -70 87 -57 L87 44 Q36 32 0 55 Z' },
      copies: MIRRORED,
    },
    {
      name: 'right text line',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M12 0 Q40 -14 76 -7', width: 1.5 },
      copies: repeatWithStep({ count: 7, start: [0, -35], step: [0, 11] }),
    },
    {
      name: 'left text line',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-12 0 Q-40 -14 -76 -7', width: 1.5 },
      copies: repeatWithStep({ count: 7, start: [0, -35], step: [0, 11] }),
    },
    {
      name: 'ribbon',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-2 -46 L6 -49 Q6 30 20 84 L11 78 L6 88 Q-3 30 -2 -46 Z' },
    },
  ],
};

const createSpineParts = (role: Part['role']): Part[] => [
  {
    name: 'spine',
    kind: 'body',
    role,
    shape: { outline: 'M-80 -14 L80 -14 Q86 0 80 14 L-80 14 Q-86 0 -80 -14 Z' },
  },
  {
    name: 'raised band',
    kind: 'detail',
    role: 'cream',
    shape: { outline: 'M-2 -14 L2 -14 L2 14 L-2 14 Z' },
    copies: repeatAt([-66, 0], [-57, 0], [57, 0], [66, 0]),
  },
  {
    name: 'label',
    kind: 'detail',
    role: 'cream',
    shape: { outline: 'M-30 -8 L30 -8 L36 0 L30 8 L-30 8 L-36 0 Z' },
  },
  {
    name: 'label ornament',
    kind: 'detail',
    role: 'ink',
    shape: { starPointCount: 4, outerRadius: 5, innerRadius: 2 },
    copies: repeatWithStep({ count: 4, start: [-18, 0], step: [12, 0] }),
  },
];

export const novelsAndTea: Subject = {
  id: 'novelsAndTea',
  pixelSize: 620,
  maxTilt: 8,
  parts: [
    ...includeParts(createSpineParts('contrast'), { offset: [0, 86], scale: 1.08 }),
    ...includeParts(createBookParts('primary'), { offset: [4, 55], scale: 0.95 }),
    ...includeParts(createSpineParts('contrast'), { offset: [-6, 26], scale: 0.92 }),
    ...includeParts(createSpineParts('primary'), { offset: [3, 1], scale: 0.82 }),
    ...includeParts(roseTeacup.parts, { offset: [0, -47], scale: 0.56 }),
  ],
};

export const shelvedNovels: Subject = {
  id: 'shelvedNovels',
  pixelSize: 420,
  maxTilt: 10,
  parts: [
    ...includeParts(
      createSpineParts('contrast'),
      { offset: [-52, 0], rotation: 90 },
      { offset: [5, 7], rotation: 90, scale: 0.92 },
    ),
    ...includeParts(
      createSpineParts('primary'),
      { offset: [-23, 12], rotation: 90, scale: 0.86 },
      { offset: [52, 7], rotation: 74, scale: 0.92 },
    ),
  ],
};

export const readingGlasses: Subject = {
  id: 'readingGlasses',
  pixelSize: 340,
  maxTilt: 30,
  parts: [
    {
      name: 'temple',
      kind: 'stem',
      role: 'ink',
      shape: { stroke: 'M84 -4 L60 -52 Q52 -64 40 -52', width: 4 },
      copies: MIRRORED,
    },
    {
      name: 'bridge',
      kind: 'stem',
      role: 'ink',
      shape: { stroke: 'M-14 0 Q0 -14 14 0', width: 5 },
    },
    {
      name: 'frame',
      kind: 'detail',
      role: 'primary',
      shape: { radius: 38, center: [49, 8] },
      copies: MIRRORED,
    },
    {
      name: 'lens',
      kind: 'body',
      role: 'cream',
      shape: { radius: 29, center: [49, 8] },
      copies: MIRRORED,
    },
  ],
};

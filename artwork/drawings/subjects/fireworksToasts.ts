import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

export const poppingChampagne: Subject = {
  id: 'poppingChampagne',
  pixelSize: 480,
  maxTilt: 25,
  parts: [
    {
      name: 'spray',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 44, width: 8 },
      copies: [
        { offset: [0, -86], rotation: -38 },
        { offset: [0, -88], rotation: -14, scale: 0.8 },
        { offset: [0, -88], rotation: 16 },
        { offset: [0, -86], rotation: 44, scale: 0.8 },
      ],
    },
    {
      name: 'spray bubble',
      kind: 'detail',
      role: 'primary',
      tone: 0.2,
      shape: { radius: 4 },
      copies: repeatAt([-34, -102], [-18, -132], [34, -122], [38, -98]),
    },
    {
      name: 'cork',
      kind: 'body',
      role: 'wood',
      tone: 0.3,
      shape: { outline: 'M-6 8 L-6 0 C-16 -14 16 -14 6 0 L6 8 Z' },
      copies: [{ offset: [0, -138], rotation: 14 }],
    },
    {
      name: 'bottle',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline:
          'M-10 -80 L10 -80 C10 -30 35 -26 35 14 L35 94 Q35 104 24 104 L-24 104 Q-35 104 -35 94 L-35 14 C-35 -26 -10 -30 -10 -80 Z',
      },
    },
    {
      name: 'neck foil',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-11 -82 L11 -82 Q12 -52 20 -34 L0 -18 L-20 -34 Q-12 -52 -11 -82 Z' },
    },
    { name: 'neck seal', kind: 'dot', role: 'primary', shape: { radius: 8, center: [0, -24] } },
    {
      name: 'label',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-20 22 L20 22 Q28 22 28 30 L28 72 Q28 80 20 80 L-20 80 Q-28 80 -28 72 L-28 30 Q-28 22 -20 22 Z',
      },
    },
    {
      name: 'label star',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 8, outerRadius: 15, innerRadius: 7 },
      copies: repeatAt([0, 44]),
    },
    {
      name: 'label rule',
      kind: 'detail',
      role: 'accent',
      tone: -0.2,
      shape: { stroke: 'M-16 68 L16 68', width: 3 },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'paleFoliage',
      shape: { stroke: 'M-25 12 Q-25 -4 -18 -14', width: 4 },
    },
  ],
};

const CHAMPAGNE_FLUTE: Part[] = [
  {
    name: 'stem',
    kind: 'body',
    role: 'contrast',
    tone: 0.55,
    shape: { outline: 'M-3 10 L3 10 L3 80 Q8 88 24 92 L24 96 L-24 96 L-24 92 Q-8 88 -3 80 Z' },
  },
  {
    name: 'bowl',
    kind: 'body',
    role: 'contrast',
    tone: 0.7,
    shape: { outline: 'M-20 -84 L20 -84 C28 -30 22 14 0 20 C-22 14 -28 -30 -20 -84 Z' },
  },
  {
    name: 'champagne',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M-19 -60 L19 -60 C22 -24 17 8 0 14 C-17 8 -22 -24 -19 -60 Z' },
  },
  {
    name: 'bubble',
    kind: 'highlight',
    role: 'cream',
    shape: { radius: 2.6 },
    copies: repeatAt([-8, -48], [7, -40], [-4, -28], [8, -18], [-2, -6]),
  },
  {
    name: 'bow',
    kind: 'dot',
    role: 'primary',
    shape: { outline: 'M0 40 Q22 22 20 42 Q18 52 0 40 L14 62 L6 62 Z' },
    copies: MIRRORED,
  },
];

export const toastingFlutes: Subject = {
  id: 'toastingFlutes',
  pixelSize: 480,
  maxTilt: 14,
  parts: [
    ...includeParts(
      CHAMPAGNE_FLUTE,
      { offset: [-40, 0], rotation: 13 },
      { offset: [40, 0], rotation: -13 },
    ),
    {
      name: 'clink',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 24, width: 6 },
      copies: repeatInArc({
        count: 3,
        startAngle: -36,
        endAngle: 36,
        radius: 12,
        center: [0, -84],
      }),
    },
  ],
};

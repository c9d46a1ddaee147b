import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { HEART_OUTLINE } from './heartOutline';
import { repeatWithStep } from './repeats';

const POLISH_GLASS: Part[] = [
  {
    name: 'glass',
    kind: 'body',
    role: 'contrast',
    tone: 0.7,
    shape: {
      outline:
        'M-24 0 L24 0 Q44 4 42 34 L38 76 Q36 88 24 88 L-24 88 Q-36 88 -38 76 L-42 34 Q-44 4 -24 0 Z',
    },
  },
  {
    name: 'collar',
    kind: 'body',
    role: 'accent',
    tone: -0.2,
    shape: {
      outline:
        'M-16 -12 L16 -12 Q18 -12 18 -10 L18 0 Q18 2 16 2 L-16 2 Q-18 2 -18 0 L-18 -10 Q-18 -12 -16 -12 Z',
    },
  },
  {
    name: 'cap',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M-11 -88 Q0 -94 11 -88 L17 -10 L-17 -10 Z' },
  },
  {
    name: 'cap reflection',
    kind: 'highlight',
    role: 'cream',
    shape: { stroke: 'M-5 -78 L-8 -22', width: 3.5 },
  },
];

export const nailPolishPair: Subject = {
  id: 'nailPolishPair',
  pixelSize: 400,
  maxTilt: 20,
  parts: [
    ...includeParts(POLISH_GLASS, { offset: [44, 13], scale: 0.85 }, { offset: [-38, 0] }),
    {
      name: 'pink polish',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-22 9 L22 9 Q35 12 34 34 L30 70 Q29 78 20 78 L-20 78 Q-29 78 -30 70 L-34 34 Q-35 12 -22 9 Z',
      },
      copies: repeatAt([-38, 0]),
    },
    {
      name: 'purple polish',
      kind: 'body',
      role: 'secondary',
      tone: -0.15,
      shape: {
        outline:
          'M-22 9 L22 9 Q35 12 34 34 L30 70 Q29 78 20 78 L-20 78 Q-29 78 -30 70 L-34 34 Q-35 12 -22 9 Z',
      },
      copies: [{ offset: [44, 13], scale: 0.85 }],
    },
    {
      name: 'heart',
      kind: 'detail',
      role: 'cream',
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [-38, 44], scale: 0.17 }],
    },
    {
      name: 'glitter',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 4, outerRadius: 9, innerRadius: 3 },
      copies: [{ offset: [36, 40] }, { offset: [54, 56] }, { offset: [38, 66], scale: 0.6 }],
    },
  ],
};

export const starryPajamas: Subject = {
  id: 'starryPajamas',
  pixelSize: 440,
  maxTilt: 16,
  parts: [
    {
      name: 'sleeve',
      kind: 'body',
      role: 'contrast',
      tone: -0.08,
      shape: { outline: 'M40 -66 Q66 -62 76 -36 L100 36 L72 46 L48 -12 Z' },
      copies: MIRRORED,
    },
    {
      name: 'cuff',
      kind: 'body',
      role: 'primary',
      tone: 0.2,
      shape: {
        outline:
          'M-14 -7 L14 -7 Q18 -7 18 -3 L18 3 Q18 7 14 7 L-14 7 Q-18 7 -18 3 L-18 -3 Q-18 -7 -14 -7 Z',
      },
      copies: [
        { offset: [87, 44], rotation: -19 },
        { offset: [-87, 44], rotation: 19 },
      ],
    },
    {
      name: 'shirt',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-22 -74 L22 -74 L50 -62 L56 78 Q0 88 -56 78 L-50 -62 Z' },
    },
    {
      name: 'neck opening',
      kind: 'detail',
      role: 'contrast',
      tone: -0.4,
      shape: { outline: 'M-22 -74 L22 -74 L0 -38 Z' },
    },
    {
      name: 'placket',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -38 L0 82', width: 2.6 },
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'primary',
      tone: 0.2,
      shape: { outline: 'M20 -78 L40 -62 L26 -32 L0 -38 Z' },
      copies: MIRRORED,
    },
    {
      name: 'button',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 5 },
      copies: repeatWithStep({ count: 4, start: [0, -20], step: [0, 27] }),
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: { starPointCount: 5, outerRadius: 9, innerRadius: 4 },
      copies: [
        { offset: [-32, -12] },
        { offset: [-22, 24], rotation: 20 },
        { offset: [-38, 54] },
        { offset: [34, -10], rotation: 30 },
        { offset: [24, 28] },
        { offset: [38, 60], rotation: 20 },
        { offset: [-68, -20] },
        { offset: [68, -20] },
        { offset: [-78, 14], rotation: 20 },
        { offset: [78, 14], rotation: 20 },
      ],
    },
  ],
};

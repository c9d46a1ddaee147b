import {
  repeatAlong,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { HEART_OUTLINE } from './heartOutline';

export const SWEETHEART_ROSE: Part[] = [
  {
    name: 'outer petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.1,
    shape: { blade: 'round', length: 98, width: 74 },
    copies: repeatAround({ count: 7 }),
  },
  {
    name: 'middle petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.2,
    shape: { blade: 'round', length: 72, width: 68 },
    copies: repeatAround({ count: 6, phase: 30 }),
  },
  { name: 'cup', kind: 'body', role: 'primary', tone: -0.3, shape: { radius: 42 } },
  {
    name: 'side petal',
    kind: 'body',
    role: 'primary',
    tone: 0.12,
    shape: { outline: 'M-42 -14 Q-10 -4 14 42 C-24 52 -48 22 -42 -14 Z' },
  },
  {
    name: 'front petal',
    kind: 'body',
    role: 'primary',
    tone: 0.24,
    shape: { outline: 'M42 -14 Q4 0 -14 42 C24 52 48 22 42 -14 Z' },
  },
  {
    name: 'spiral',
    kind: 'detail',
    role: 'blush',
    shape: {
      stroke: 'M-26 -18 C-22 -42 28 -40 24 -18 C20 -2 -12 -4 -10 -18 Q-2 -28 8 -19',
      width: 4,
    },
  },
];

export const sweetheartRose: Subject = {
  id: 'sweetheartRose',
  pixelSize: 400,
  maxTilt: 180,
  parts: [...SWEETHEART_ROSE],
};

export const longStemRosebud: Subject = {
  id: 'longStemRosebud',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 104 Q-8 30 0 -44', width: 3.5 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 52, width: 28 },
      copies: [
        { offset: [-3, 62], rotation: -52 },
        { offset: [-4, 34], rotation: 50 },
        { offset: [-3, 4], rotation: -44, scale: 0.8 },
      ],
    },
    {
      name: 'bud',
      kind: 'body',
      role: 'primary',
      tone: -0.25,
      shape: { outline: 'M-16 -92 Q0 -108 16 -92 L14 -56 L-14 -56 Z' },
    },
    {
      name: 'left petal',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-24 -94 Q8 -84 12 -44 C-24 -34 -30 -62 -24 -94 Z' },
    },
    {
      name: 'right petal',
      kind: 'body',
      role: 'primary',
      tone: 0.2,
      shape: { outline: 'M24 -94 Q-8 -78 -10 -43 C24 -34 30 -62 24 -94 Z' },
    },
    {
      name: 'sepal',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 26, width: 10 },
      copies: [
        { offset: [0, -40], rotation: -62 },
        { offset: [0, -40], rotation: 62 },
      ],
    },
  ],
};

export const heartLeafSprig: Subject = {
  id: 'heartLeafSprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 C-10 50 10 0 2 -62', width: 2.6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 46, width: 22 },
      copies: repeatAlong({
        path: 'M0 100 C-10 50 10 0 2 -40',
        count: 7,
        start: 0.15,
        spread: 52,
        endScale: 0.7,
      }),
    },
    {
      name: 'bud stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M3 -20 Q16 -36 26 -52', width: 2 },
      copies: [{}, { offset: [6, 0], isFlipped: true }],
    },
    {
      name: 'heart bud',
      kind: 'dot',
      role: 'secondary',
      shape: { outline: HEART_OUTLINE },
      copies: [
        { offset: [2, -78], scale: 0.2 },
        { offset: [32, -60], rotation: 30, scale: 0.15 },
        { offset: [-26, -60], rotation: -30, scale: 0.15 },
      ],
    },
  ],
};

export const tinyRedHeart: Subject = {
  id: 'tinyRedHeart',
  pixelSize: 130,
  maxTilt: 30,
  parts: [{ name: 'heart', kind: 'body', role: 'primary', shape: { outline: HEART_OUTLINE } }],
};

export const tinyPinkHeart: Subject = {
  id: 'tinyPinkHeart',
  pixelSize: 130,
  maxTilt: 30,
  parts: [
    { name: 'heart', kind: 'body', role: 'secondary', shape: { outline: HEART_OUTLINE } },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-70 -30 Q-68 -58 -44 -60', width: 12 },
    },
  ],
};

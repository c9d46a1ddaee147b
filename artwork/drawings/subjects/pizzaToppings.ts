import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const PEPPERONI: Part[] = [
  { name: 'pepperoni', kind: 'dot', role: 'primary', tone: -0.08, shape: { radius: 14 } },
  {
    name: 'fat speck',
    kind: 'detail',
    role: 'blush',
    shape: { radius: 1.7 },
    copies: repeatAt([-6, -4], [3, -7], [6, 3], [-2, 6]),
  },
];

export const OLIVE_RING: Part[] = [
  { name: 'olive ring', kind: 'detail', role: 'ink', shape: { radius: 6 } },
  { name: 'olive hole', kind: 'detail', role: 'accent', tone: 0.25, shape: { radius: 2.6 } },
];

export const buttonMushroom: Subject = {
  id: 'buttonMushroom',
  pixelSize: 320,
  maxTilt: 60,
  parts: [
    {
      name: 'stalk',
      kind: 'body',
      role: 'cream',
      tone: -0.1,
      shape: {
        outline:
          'M-22 22 C-50 44 -92 30 -88 -6 C-80 -88 80 -88 88 -6 C92 30 50 44 22 22 L30 76 Q0 90 -30 76 Z',
      },
    },
    {
      name: 'gills',
      kind: 'detail',
      role: 'wood',
      tone: -0.25,
      shape: { outline: 'M22 22 L22 6 L80 6 C72 34 44 34 22 22 Z' },
      copies: MIRRORED,
    },
    {
      name: 'cap',
      kind: 'body',
      role: 'wood',
      tone: 0.45,
      shape: { outline: 'M-90 2 C-88 -92 88 -92 90 2 Q90 14 70 14 L-70 14 Q-90 14 -90 2 Z' },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-64 -14 Q-56 -40 -30 -48', width: 6 },
    },
  ],
};

export const tomato: Subject = {
  id: 'tomato',
  pixelSize: 340,
  maxTilt: 40,
  parts: [
    {
      name: 'fruit',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -54 C96 -84 112 70 0 72 C-112 70 -96 -84 0 -54 Z' },
    },
    {
      name: 'sepal',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 42, width: 15 },
      copies: repeatAround({ count: 5, center: [0, -50] }),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-56 8 Q-58 -14 -44 -26', width: 6 },
    },
  ],
};

export const basilSprig: Subject = {
  id: 'basilSprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      tone: -0.1,
      shape: { stroke: 'M0 100 Q-8 40 0 -30', width: 4 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.08,
      shape: { blade: 'pointed', length: 78, width: 48, bend: 0.1 },
      copies: [
        { offset: [-3, 62], rotation: -64 },
        { offset: [-3, 58], rotation: 62, isFlipped: true },
        { offset: [-3, 14], rotation: -50, scale: 0.88 },
        { offset: [-3, 10], rotation: 50, scale: 0.88, isFlipped: true },
      ],
    },
    {
      name: 'young leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.15,
      shape: { blade: 'pointed', length: 58, width: 36 },
      copies: [
        { offset: [0, -24], rotation: -32, scale: 0.75 },
        { offset: [0, -24], rotation: 34, scale: 0.75 },
        { offset: [0, -28] },
      ],
    },
  ],
};

export const basilLeaf: Subject = {
  id: 'basilLeaf',
  pixelSize: 150,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 100, width: 58, bend: 0.12 },
    },
  ],
};

export const pepperoniRound: Subject = {
  id: 'pepperoniRound',
  pixelSize: 130,
  maxTilt: 180,
  parts: [...includeParts(PEPPERONI, { scale: 6 })],
};

import { includeParts, type Part, type Subject } from '@/artwork/engine/techniques/subject';

const MACARON_FILLING: Part[] = [
  {
    name: 'filling',
    kind: 'body',
    role: 'cream',
    shape: {
      outline:
        'M-49 -8 L49 -8 Q56 -8 56 -1 L56 1 Q56 8 49 8 L-49 8 Q-56 8 -56 1 L-56 -1 Q-56 -8 -49 -8 Z',
    },
  },
];

export const macaronStack: Subject = {
  id: 'macaronStack',
  pixelSize: 400,
  maxTilt: 14,
  parts: [
    ...includeParts(
      MACARON_FILLING,
      { offset: [0, 62] },
      { offset: [6, 0], rotation: -4 },
      { offset: [-4, -62], rotation: 5 },
    ),
    {
      name: 'mint shell',
      kind: 'body',
      role: 'paleFoliage',
      shape: { outline: 'M-58 -5 Q-66 -9 -60 -14 C-56 -38 56 -38 60 -14 Q66 -9 58 -5 Z' },
      copies: [{ offset: [0, 62] }, { offset: [0, 62], rotation: 180 }],
    },
    {
      name: 'violet shell',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-58 -5 Q-66 -9 -60 -14 C-56 -38 56 -38 60 -14 Q66 -9 58 -5 Z' },
      copies: [
        { offset: [6, 0], rotation: -4 },
        { offset: [6, 0], rotation: 176 },
      ],
    },
    {
      name: 'rose shell',
      kind: 'body',
      role: 'primary',
      tone: 0.2,
      shape: { outline: 'M-58 -5 Q-66 -9 -60 -14 C-56 -38 56 -38 60 -14 Q66 -9 58 -5 Z' },
      copies: [
        { offset: [-4, -62], rotation: 5 },
        { offset: [-4, -62], rotation: 185 },
      ],
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-42 -19 Q-32 -25 -18 -26', width: 3 },
      copies: [
        { offset: [0, 62] },
        { offset: [6, 0], rotation: -4 },
        { offset: [-4, -62], rotation: 5 },
      ],
    },
  ],
};

const FAIRY_CAKE: Part[] = [
  {
    name: 'case',
    kind: 'body',
    role: 'secondary',
    shape: { outline: 'M-15 -18 L15 -18 L11 0 L-11 0 Z' },
  },
  {
    name: 'icing',
    kind: 'body',
    role: 'blush',
    shape: { outline: 'M-16 -17 Q-22 -26 -11 -29 Q-10 -39 0 -39 Q10 -39 11 -29 Q22 -26 16 -17 Z' },
  },
  {
    name: 'cherry',
    kind: 'dot',
    role: 'primary',
    tone: -0.3,
    shape: { radius: 4.5, center: [0, -41] },
  },
];

const LAYERED_FANCY: Part[] = [
  {
    name: 'sponge',
    kind: 'body',
    role: 'accent',
    tone: 0.4,
    shape: {
      outline:
        'M-15 -28 L15 -28 Q17 -28 17 -26 L17 -2 Q17 0 15 0 L-15 0 Q-17 0 -17 -2 L-17 -26 Q-17 -28 -15 -28 Z',
    },
  },
  {
    name: 'jam',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M-17 -14 L17 -14 L17 -9 L-17 -9 Z' },
  },
  {
    name: 'icing',
    kind: 'body',
    role: 'primary',
    tone: 0.35,
    shape: {
      outline:
        'M-18 -22 L-18 -31 L18 -31 L18 -22 Q13 -16 9 -22 Q4 -16 0 -22 Q-4 -16 -9 -22 Q-13 -16 -18 -22 Z',
    },
  },
  {
    name: 'berry',
    kind: 'dot',
    role: 'primary',
    tone: -0.3,
    shape: { outline: 'M-7 -31 Q-7 -40 0 -45 Q7 -40 7 -31 Z' },
  },
];

export const tieredCakeStand: Subject = {
  id: 'tieredCakeStand',
  pixelSize: 660,
  maxTilt: 0,
  parts: [
    {
      name: 'pole',
      kind: 'detail',
      role: 'accent',
      tone: -0.15,
      shape: { stroke: 'M0 -86 L0 88', width: 4 },
    },
    {
      name: 'loop',
      kind: 'detail',
      role: 'accent',
      tone: -0.15,
      shape: { stroke: 'M0 -86 C-28 -114 28 -114 0 -86', width: 3.5 },
    },
    {
      name: 'foot',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-8 84 L8 84 Q12 98 34 102 L34 106 L-34 106 L-34 102 Q-12 98 -8 84 Z' },
    },
    ...includeParts(
      macaronStack.parts,
      { offset: [-20, -61], scale: 0.21 },
      { offset: [20, -61], scale: 0.21, isFlipped: true },
    ),
    ...includeParts(FAIRY_CAKE, { offset: [-40, 18] }, { offset: [0, 18] }, { offset: [40, 18] }),
    ...includeParts(
      LAYERED_FANCY,
      { offset: [-62, 78] },
      { offset: [-21, 78] },
      { offset: [21, 78] },
      { offset: [62, 78] },
    ),
    {
      name: 'plate',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M-92 0 L92 0 Q84 13 60 13 L-60 13 Q-84 13 -92 0 Z' },
      copies: [
        { offset: [0, -42], scale: 0.54 },
        { offset: [0, 18], scale: 0.78 },
        { offset: [0, 78] },
      ],
    },
    {
      name: 'plate rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-92 0 L92 0', width: 3 },
      copies: [
        { offset: [0, -42], scale: 0.54 },
        { offset: [0, 18], scale: 0.78 },
        { offset: [0, 78] },
      ],
    },
  ],
};

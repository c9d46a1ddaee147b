import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const teachersApple: Subject = {
  id: 'teachersApple',
  pixelSize: 420,
  maxTilt: 20,
  parts: [
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 -44 Q-2 -70 -12 -84', width: 6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 60, width: 30, bend: 0.1 },
      copies: [{ offset: [-2, -60], rotation: 56 }],
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M0 -48 C36 -74 86 -50 80 8 C76 58 40 92 0 76 C-40 92 -76 58 -80 8 C-86 -50 -36 -74 0 -48 Z',
      },
    },
    {
      name: 'dimple',
      kind: 'detail',
      role: 'primary',
      tone: -0.5,
      shape: { stroke: 'M-16 -44 Q0 -34 16 -44', width: 3 },
    },
    {
      name: 'glint',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-60 0 Q-62 -26 -42 -36', width: 6 },
    },
  ],
};

const createPencilParts = (role: Part['role']): Part[] => [
  {
    name: 'eraser',
    kind: 'body',
    role: 'blush',
    shape: { outline: 'M-13 76 L13 76 L13 90 C13 103 -13 103 -13 90 Z' },
  },
  {
    name: 'tip',
    kind: 'body',
    role: 'wood',
    tone: 0.65,
    shape: { outline: 'M-13 -62 L0 -100 L13 -62 Z' },
  },
  { name: 'lead', kind: 'detail', role: 'ink', shape: { outline: 'M-5 -86 L0 -101 L5 -86 Z' } },
  {
    name: 'barrel',
    kind: 'body',
    role,
    shape: { outline: 'M-13 -64 Q-8 -56 -4 -64 Q0 -56 4 -64 Q8 -56 13 -64 L13 68 L-13 68 Z' },
  },
  {
    name: 'facet',
    kind: 'detail',
    role,
    tone: -0.35,
    shape: { stroke: 'M4.5 -56 L4.5 64', width: 1.6 },
    copies: MIRRORED,
  },
  {
    name: 'ferrule',
    kind: 'body',
    role: 'ink',
    tone: 0.65,
    shape: { outline: 'M-14 64 L14 64 L14 79 L-14 79 Z' },
  },
];

export const crossedPencils: Subject = {
  id: 'crossedPencils',
  pixelSize: 420,
  maxTilt: 40,
  parts: [
    ...includeParts(createPencilParts('contrast'), { rotation: -26 }),
    ...includeParts(createPencilParts('accent'), { rotation: 24 }),
  ],
};

export const pencilCup: Subject = {
  id: 'pencilCup',
  pixelSize: 440,
  maxTilt: 8,
  parts: [
    ...includeParts(createPencilParts('primary'), {
      offset: [-28, -22],
      rotation: -16,
      scale: 0.72,
    }),
    ...includeParts(createPencilParts('foliage'), { offset: [30, -20], rotation: 18, scale: 0.72 }),
    ...includeParts(createPencilParts('accent'), { offset: [-8, -34], rotation: -4, scale: 0.76 }),
    ...includeParts(createPencilParts('secondary'), {
      offset: [12, -22],
      rotation: 6,
      scale: 0.72,
    }),
    {
      name: 'cup',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-48 0 L48 0 L43 84 Q0 96 -43 84 Z' },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-51 -5 L51 -5 L51 8 L-51 8 Z' },
    },
    {
      name: 'emblem',
      kind: 'dot',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 24, innerRadius: 11 },
      copies: repeatAt([0, 48]),
    },
  ],
};

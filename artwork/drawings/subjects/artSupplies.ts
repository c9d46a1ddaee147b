import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const PAINTBRUSH: Part[] = [
  {
    name: 'handle',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-8 -24 L8 -24 C15 10 8 70 4 104 Q0 110 -4 104 C-8 70 -15 10 -8 -24 Z' },
  },
  {
    name: 'bristles',
    kind: 'body',
    role: 'accent',
    tone: 0.4,
    shape: { outline: 'M-9 -48 C-28 -72 -6 -88 4 -110 C18 -88 26 -68 9 -48 Z' },
  },
  {
    name: 'wet tip',
    kind: 'body',
    role: 'primary',
    shape: {
      outline:
        'M-16 -72 C-14 -86 -2 -96 4 -110 C12 -96 20 -84 18 -68 Q10 -62 6 -74 Q-6 -62 -16 -72 Z',
    },
  },
  {
    name: 'ferrule',
    kind: 'body',
    role: 'accent',
    tone: -0.25,
    shape: {
      outline:
        'M-8 -50 L8 -50 Q10 -50 10 -48 L10 -24 Q10 -22 8 -22 L-8 -22 Q-10 -22 -10 -24 L-10 -48 Q-10 -50 -8 -50 Z',
    },
  },
  { name: 'crimp', kind: 'detail', role: 'cream', shape: { stroke: 'M-8 -30 L8 -30', width: 2 } },
];

export const roundPaintbrush: Subject = {
  id: 'roundPaintbrush',
  pixelSize: 440,
  maxTilt: 60,
  parts: PAINTBRUSH,
};

export const brushJar: Subject = {
  id: 'brushJar',
  pixelSize: 500,
  maxTilt: 14,
  parts: [
    ...includeParts(PAINTBRUSH, { offset: [-26, -22], rotation: -16, scale: 0.88 }),
    {
      name: 'pencil',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M28 -62 L44 -57 L14 50 L-2 46 Z' },
      copies: repeatAt([12, 0]),
    },
    {
      name: 'pencil wood',
      kind: 'body',
      role: 'cream',
      tone: -0.1,
      shape: { outline: 'M40 -62 L56 -86 L56 -57 Z' },
    },
    {
      name: 'pencil lead',
      kind: 'detail',
      role: 'foliage',
      tone: -0.2,
      shape: { outline: 'M50 -77 L57 -89 L56 -74 Z' },
    },
    {
      name: 'flat brush handle',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-1 -50 L11 -50 L11 50 L-1 50 Z' },
    },
    {
      name: 'flat bristles',
      kind: 'body',
      role: 'accent',
      tone: 0.4,
      shape: { outline: 'M-9 -68 L-12 -102 L22 -102 L19 -68 Z' },
    },
    {
      name: 'flat brush paint',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline: 'M-13 -112 L23 -112 L23 -94 Q17 -83.2 11 -94 Q5 -83.2 -1 -94 Q-7 -83.2 -13 -94 Z',
      },
    },
    {
      name: 'flat ferrule',
      kind: 'body',
      role: 'ink',
      tone: 0.55,
      shape: { outline: 'M-10 -70 L20 -70 L13 -46 L-3 -46 Z' },
    },
    {
      name: 'jar',
      kind: 'body',
      role: 'blush',
      shape: {
        outline:
          'M-40 8 L40 8 Q52 20 52 34 L52 88 Q52 102 38 102 L-38 102 Q-52 102 -52 88 L-52 34 Q-52 20 -40 8 Z',
      },
    },
    {
      name: 'jar spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 5.5 },
      copies: repeatAt(
        [-32, 44],
        [0, 44],
        [32, 44],
        [-16, 64],
        [16, 64],
        [-32, 84],
        [0, 84],
        [32, 84],
      ),
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-40 0 L40 0 Q46 0 46 6 L46 10 Q46 16 40 16 L-40 16 Q-46 16 -46 10 L-46 6 Q-46 0 -40 0 Z',
      },
    },
  ],
};

const createCrayonParts = (role: Part['role']): Part[] => [
  {
    name: 'wax',
    kind: 'body',
    role,
    shape: { outline: 'M-4 -96 L4 -96 L13 -66 L17 -64 L17 90 L-17 90 L-17 -64 L-13 -66 Z' },
  },
  {
    name: 'wrapper',
    kind: 'body',
    role,
    tone: 0.35,
    shape: { outline: 'M-18 -50 L18 -50 L18 76 L-18 76 Z' },
  },
  {
    name: 'band',
    kind: 'detail',
    role: 'cream',
    shape: { outline: 'M-18 -4 L18 -4 L18 4 L-18 4 Z' },
    copies: repeatAt([0, -36], [0, 62]),
  },
  {
    name: 'label star',
    kind: 'detail',
    role,
    tone: -0.35,
    shape: { starPointCount: 5, outerRadius: 13, innerRadius: 6 },
    copies: repeatAt([0, 13]),
  },
];

export const crayonTrio: Subject = {
  id: 'crayonTrio',
  pixelSize: 440,
  maxTilt: 40,
  parts: [
    ...includeParts(createCrayonParts('contrast'), {
      offset: [-42, 6],
      rotation: -12,
      scale: 0.94,
    }),
    ...includeParts(createCrayonParts('secondary'), { offset: [42, 6], rotation: 12, scale: 0.94 }),
    ...createCrayonParts('primary'),
  ],
};

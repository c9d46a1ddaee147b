import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const FIG_OUTLINE =
  'M-7 -72 C-10 -40 -62 -22 -62 24 C-62 58 -30 74 0 74 C30 74 62 58 62 24 C62 -22 12 -40 8 -72 Z';
const FIG_SKIN: Part[] = [
  {
    name: 'stalk',
    kind: 'body',
    role: 'foliage',
    tone: 0.15,
    shape: { outline: 'M-7 -66 Q-7 -80 0 -90 L11 -85 Q6 -78 8 -66 Z' },
  },
  { name: 'skin', kind: 'body', role: 'primary', shape: { outline: FIG_OUTLINE } },
];
export const WHOLE_FIG: Part[] = [
  ...FIG_SKIN,
  {
    name: 'outer rib',
    kind: 'detail',
    role: 'primary',
    tone: 0.3,
    shape: { stroke: 'M4 -54 C14 -24 56 0 38 52', width: 1.8 },
    copies: MIRRORED,
  },
  {
    name: 'inner rib',
    kind: 'detail',
    role: 'primary',
    tone: 0.22,
    shape: { stroke: 'M1 -44 C8 -10 24 20 13 64', width: 1.6 },
    copies: MIRRORED,
  },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'primary',
    tone: 0.6,
    shape: { stroke: 'M-38 -8 Q-52 6 -52 26', width: 4 },
  },
];
const VINE_LEAF: Part[] = [
  {
    name: 'side lobe',
    kind: 'leaf',
    role: 'foliage',
    tone: 0.1,
    shape: { blade: 'round', length: 56, width: 34 },
    copies: [
      { rotation: -96, scale: 0.75 },
      { rotation: 96, scale: 0.75 },
      { rotation: -48 },
      { rotation: 48 },
    ],
  },
  {
    name: 'middle lobe',
    kind: 'leaf',
    role: 'foliage',
    tone: 0.2,
    shape: { blade: 'round', length: 70, width: 38 },
  },
];

export const halvedFig: Subject = {
  id: 'halvedFig',
  pixelSize: 380,
  maxTilt: 35,
  parts: [
    ...FIG_SKIN,
    {
      name: 'pith',
      kind: 'body',
      role: 'cream',
      shape: { outline: FIG_OUTLINE },
      copies: [{ offset: [0, 2], scale: 0.9 }],
    },
    {
      name: 'flesh',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M0 -40 C-12 -22 -46 -8 -46 24 C-46 50 -22 60 0 60 C22 60 46 50 46 24 C46 -8 12 -22 0 -40 Z',
      },
    },
    {
      name: 'fibre',
      kind: 'detail',
      role: 'secondary',
      tone: 0.4,
      shape: { blade: 'pointed', length: 24, width: 5, bend: 0.1 },
      copies: repeatAround({ count: 16, radius: 14, center: [0, 21] }),
    },
    {
      name: 'hollow',
      kind: 'detail',
      role: 'secondary',
      tone: -0.55,
      shape: { blade: 'pointed', length: 40, width: 14 },
      copies: repeatAt([0, 38]),
    },
    {
      name: 'seed',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 1.4, radiusY: 2.3 },
      copies: [
        ...repeatAround({ count: 13, phase: 10, radius: 31, center: [0, 21] }),
        ...repeatAround({ count: 8, radius: 19, center: [0, 21] }),
      ],
    },
  ],
};

const GRAPE: Part[] = [
  { name: 'grape', kind: 'body', role: 'contrast', tone: -0.25, shape: { radius: 15 } },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'contrast',
    tone: 0.6,
    shape: { stroke: 'M-9 -2 Q-8 -8 -3 -9', width: 2.4 },
  },
];

export const vineyardGrapes: Subject = {
  id: 'vineyardGrapes',
  pixelSize: 420,
  maxTilt: 30,
  parts: [
    ...includeParts(
      VINE_LEAF,
      { offset: [-10, -52], rotation: -52, scale: 0.85 },
      { offset: [12, -54], rotation: 58, scale: 0.65 },
    ),
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 -40 Q-2 -70 10 -88', width: 4 },
    },
    {
      name: 'tendril',
      kind: 'stem',
      role: 'foliage',
      shape: {
        stroke: 'M30 -40 C70 -40 80 -10 64 -8 C52 -8 58 -26 70 -16 C80 -6 66 10 72 18',
        width: 1.6,
      },
    },
    {
      name: 'shadow',
      kind: 'detail',
      role: 'primary',
      tone: -0.4,
      shape: { outline: 'M-38 -30 L38 -30 L30 30 L2 76 L-30 30 Z' },
    },
    {
      name: 'back grape',
      kind: 'body',
      role: 'primary',
      shape: { radius: 15 },
      copies: repeatAt(
        [-38, -28],
        [38, -26],
        [0, -42],
        [-36, 4],
        [36, 6],
        [-24, 36],
        [24, 38],
        [-8, 64],
        [4, 84],
        [0, 6],
      ),
    },
    ...includeParts(
      GRAPE,
      ...repeatAt(
        [11, 60],
        [-6, 40],
        [17, 20],
        [-18, 14],
        [24, -10],
        [-26, -12],
        [0, -6],
        [16, -34],
        [-14, -34],
      ),
    ),
  ],
};

export const figCluster: Subject = {
  id: 'figCluster',
  pixelSize: 460,
  maxTilt: 30,
  parts: [
    ...includeParts(
      VINE_LEAF,
      { offset: [-22, -14], rotation: -48, scale: 1.1 },
      { offset: [26, -18], rotation: 44, scale: 1.05 },
    ),
    ...includeParts(WHOLE_FIG, { offset: [-32, 2], rotation: -18, scale: 0.72 }),
    ...includeParts(halvedFig.parts, { offset: [28, 18], rotation: 14, scale: 0.76 }),
  ],
};

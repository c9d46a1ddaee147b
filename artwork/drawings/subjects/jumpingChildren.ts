import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import { MIRRORED, repeatAt, type Part, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

/** Returns a laughing face, centred at (0, -46). `skinTone` offsets the palette's wood colour. */
function createChildFace(skinTone: number): Part[] {
  return [
    {
      name: 'ear',
      kind: 'dot',
      role: 'wood',
      tone: skinTone,
      shape: { radius: 4.6, center: [21, -44] },
      copies: MIRRORED,
    },
    {
      name: 'face',
      kind: 'dot',
      role: 'wood',
      tone: skinTone,
      shape: { radius: 21.5, radiusY: 21, center: [0, -46] },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M5 -46 Q8.5 -51 12 -46', width: 2 },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'blush',
      tone: -0.1,
      shape: { radius: 3.8, radiusY: 3, center: [13.5, -39.5] },
      copies: MIRRORED,
    },
    {
      name: 'mouth',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-7 -39.5 Q0 -38 7 -39.5 Q6 -30 0 -30 Q-6 -30 -7 -39.5 Z' },
    },
    {
      name: 'tongue',
      kind: 'detail',
      role: 'primary',
      tone: 0.3,
      shape: { radius: 3.6, radiusY: 2, center: [0, -32.4] },
    },
  ];
}

function createCheeringTorso(role: PaletteRole, skinTone: number): Part[] {
  return [
    {
      name: 'arm',
      kind: 'dot',
      role: 'wood',
      tone: skinTone,
      shape: {
        outline:
          'M25 -31 Q39 -37 45 -51 Q39 -57 43 -59 L47 -57 Q49 -67 56 -64 Q62 -59 55 -49 Q48 -29 30 -20 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'shirt',
      kind: 'body',
      role,
      shape: {
        outline:
          'M-9 -27 L9 -27 L26 -34 L35 -19 L18 -8 L21 17 Q0 23 -21 17 L-18 -8 L-35 -19 L-26 -34 Z',
      },
    },
  ];
}

export const jumpingGirl: Subject = {
  id: 'jumpingGirl',
  pixelSize: 460,
  maxTilt: 20,
  parts: [
    {
      name: 'left sock',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M-56 46 L-48 57 L-57 64 Q-66 77 -75 74 Q-81 69 -73 61 Z' },
    },
    {
      name: 'right sock',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M24 53 L34 61 L30 68 Q39 78 33 83 Q25 86 18 72 Q15 66 19 61 Z' },
    },
    {
      name: 'leggings',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-18 12 L18 12 Q36 17 49 27 Q55 33 49 42 L34 63 L22 55 L32 39 Q16 38 2 35 Q-26 43 -49 59 L-58 47 Q-38 26 -18 12 Z',
      },
    },
    ...createCheeringTorso('primary', -0.08),
    {
      name: 'shirt star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 11, innerRadius: 5 },
      copies: repeatAt([0, -3]),
    },
    {
      name: 'hair puff',
      kind: 'dot',
      role: 'wood',
      tone: -0.95,
      shape: { radius: 12, center: [21, -70], scallopCount: 9 },
      copies: MIRRORED,
    },
    {
      name: 'hair tie',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 6, center: [16, -63] },
      copies: MIRRORED,
    },
    ...createChildFace(-0.08),
    {
      name: 'hair',
      kind: 'dot',
      role: 'wood',
      tone: -0.95,
      shape: { outline: 'M-22 -46 C-27 -77 27 -77 22 -46 Q10 -51 0 -61 Q-10 -51 -22 -46 Z' },
    },
  ],
};

export const jumpingBoy: Subject = {
  id: 'jumpingBoy',
  pixelSize: 460,
  maxTilt: 20,
  parts: [
    {
      name: 'leg',
      kind: 'dot',
      role: 'wood',
      tone: 0.5,
      shape: { outline: 'M30 24 L57 42 L51 52 L22 36 Z' },
      copies: MIRRORED,
    },
    {
      name: 'sock',
      kind: 'dot',
      role: 'primary',
      shape: { outline: 'M54 38 L63 44 Q73 36 78 41 Q80 48 66 58 Q62 60 57 57 L47 51 Z' },
      copies: MIRRORED,
    },
    {
      name: 'shorts',
      kind: 'body',
      role: 'contrast',
      tone: -0.2,
      shape: { outline: 'M-19 12 L19 12 L40 26 L28 44 L0 32 L-28 44 L-40 26 Z' },
    },
    ...createCheeringTorso('accent', 0.5),
    {
      name: 'shirt stripe',
      kind: 'detail',
      role: 'foliage',
      shape: { outline: 'M-18 0 Q0 3 18 0 L18.6 5 Q0 8 -18.6 5 Z' },
      copies: repeatWithStep({ count: 3, start: [0, -14], step: [0, 10] }),
    },
    ...createChildFace(0.5),
    {
      name: 'hair',
      kind: 'dot',
      role: 'wood',
      tone: -0.45,
      shape: {
        outline:
          'M-22 -46 Q-28 -62 -18 -68 L-20 -76 L-9 -72 L-4 -81 L3 -73 L13 -78 L14 -70 Q28 -64 22 -46 Q17 -51 15 -58 Q-2 -52 -15 -57 Z',
      },
    },
  ],
};

export const CLIMBING_CHILD_PARTS: Part[] = [
  {
    name: 'left shoe',
    kind: 'dot',
    role: 'primary',
    shape: { outline: 'M-23 66 L-10 67 L-10 79 L-33 79 Q-37 72 -23 66 Z' },
  },
  {
    name: 'right shoe',
    kind: 'dot',
    role: 'primary',
    shape: { outline: 'M34 42 L47 41 Q61 47 57 54 L34 54 Z' },
  },
  {
    name: 'trousers',
    kind: 'body',
    role: 'secondary',
    tone: -0.15,
    shape: {
      outline: 'M-18 12 L18 10 L40 6 Q50 6 50 17 L47 44 L34 44 L33 24 Q18 33 0 36 L-9 69 L-23 68 Z',
    },
  },
  {
    name: 'raised arm',
    kind: 'dot',
    role: 'wood',
    tone: 0.25,
    shape: {
      outline: 'M-23 -31 Q-34 -46 -35 -68 Q-30 -80 -40 -82 Q-50 -80 -45 -68 Q-46 -40 -31 -22 Z',
    },
  },
  {
    name: 'bent arm',
    kind: 'dot',
    role: 'wood',
    tone: 0.25,
    shape: { outline: 'M28 -24 Q42 -20 46 -38 Q43 -50 53 -50 Q62 -47 56 -36 Q50 -6 25 -13 Z' },
  },
  {
    name: 'shirt',
    kind: 'body',
    role: 'primary',
    shape: {
      outline: 'M-9 -27 L12 -27 L33 -25 L30 -9 L18 -9 L19 15 L-19 15 L-18 -10 L-36 -24 L-24 -36 Z',
    },
  },
  {
    name: 'shirt star',
    kind: 'detail',
    role: 'cream',
    shape: { starPointCount: 5, outerRadius: 9, innerRadius: 4 },
    copies: repeatAt([-2, -9]),
  },
  {
    name: 'harness belt',
    kind: 'detail',
    role: 'accent',
    shape: { stroke: 'M-18 15 Q0 18 18 13', width: 5 },
  },
  {
    name: 'left leg loop',
    kind: 'detail',
    role: 'accent',
    shape: { stroke: 'M-19 36 Q-8 40 -1 34 L0 18', width: 4 },
  },
  {
    name: 'right leg loop',
    kind: 'detail',
    role: 'accent',
    shape: { stroke: 'M0 18 Q14 20 17 30', width: 4 },
  },
  ...createChildFace(0.25),
  {
    name: 'chin strap',
    kind: 'detail',
    role: 'ink',
    shape: { stroke: 'M-21 -52 C-21 -17 21 -17 21 -52', width: 1.6 },
  },
  {
    name: 'helmet',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M-25 -50 C-28 -84 28 -84 25 -50 Q0 -61 -25 -50 Z' },
  },
  {
    name: 'vent',
    kind: 'detail',
    role: 'accent',
    tone: -0.55,
    shape: { stroke: 'M0 -3 L0 2', width: 3 },
    copies: [
      { offset: [0, -67], rotation: 0 },
      { offset: [-11, -65], rotation: 20 },
      { offset: [11, -65], rotation: -20 },
    ],
  },
];

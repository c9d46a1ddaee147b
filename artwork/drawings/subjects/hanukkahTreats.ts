import {
  includeParts,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const sufganiyah: Subject = {
  id: 'sufganiyah',
  pixelSize: 400,
  maxTilt: 20,
  parts: [
    {
      name: 'dough',
      kind: 'body',
      role: 'accent',
      tone: -0.35,
      shape: { radius: 92, radiusY: 68, center: [0, 10] },
    },
    {
      name: 'pale ring',
      kind: 'detail',
      role: 'accent',
      tone: 0.45,
      shape: { outline: 'M-92 8 Q0 56 92 8 Q92 20 87 31 Q0 74 -87 31 Q-92 20 -92 8 Z' },
    },
    {
      name: 'powdered sugar',
      kind: 'body',
      role: 'cream',
      shape: { radius: 66, radiusY: 33, center: [0, -22], scallopCount: 11 },
    },
    {
      name: 'jam',
      kind: 'body',
      role: 'blush',
      shape: {
        outline:
          'M-24 -32 C-26 -46 -10 -46 -4 -58 C4 -62 8 -50 16 -46 C34 -36 22 -20 0 -20 Q-20 -20 -24 -32 Z',
      },
    },
    {
      name: 'jam reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 5, radiusY: 3, center: [-8, -40] },
    },
    {
      name: 'sugar grain',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatAt(
        [-74, -6],
        [-58, 10],
        [-36, 18],
        [-12, 22],
        [14, 21],
        [38, 18],
        [58, 9],
        [76, -6],
      ),
    },
  ],
};

const GELT_COIN: Part[] = [
  { name: 'coin', kind: 'body', role: 'accent', shape: { radius: 50, scallopCount: 20 } },
  { name: 'coin face', kind: 'body', role: 'accent', tone: -0.2, shape: { radius: 40 } },
  {
    name: 'embossed dreidel',
    kind: 'detail',
    role: 'accent',
    tone: 0.6,
    shape: {
      outline:
        'M0 -30 L4 -30 L4 -17 L18 -17 L18 10 L0 30 L-18 10 L-18 -17 L-4 -17 L-4 -30 L0 -30 Z',
    },
  },
];

export const geltCoins: Subject = {
  id: 'geltCoins',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    {
      name: 'silver coin',
      kind: 'body',
      role: 'secondary',
      tone: 0.2,
      shape: { radius: 48, center: [0, -42], scallopCount: 20 },
    },
    {
      name: 'silver face',
      kind: 'body',
      role: 'secondary',
      tone: -0.12,
      shape: { radius: 38, center: [0, -42] },
    },
    {
      name: 'silver star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 26, innerRadius: 12 },
      copies: repeatAt([0, -44]),
    },
    ...includeParts(
      GELT_COIN,
      { offset: [-46, 34], rotation: -10, scale: 0.94 },
      { offset: [44, 32], rotation: 12 },
    ),
  ],
};

export const latkePlate: Subject = {
  id: 'latkePlate',
  pixelSize: 460,
  maxTilt: 10,
  parts: [
    {
      name: 'plate',
      kind: 'body',
      role: 'primary',
      shape: { radius: 100, radiusY: 30, center: [0, 46] },
    },
    {
      name: 'plate well',
      kind: 'body',
      role: 'secondary',
      shape: { radius: 84, radiusY: 22, center: [0, 43] },
    },
    {
      name: 'lower latke',
      kind: 'body',
      role: 'accent',
      tone: -0.45,
      shape: { radius: 70, radiusY: 21, center: [0, 32], scallopCount: 15 },
    },
    {
      name: 'second latke',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { radius: 68, radiusY: 21, center: [-5, 14], scallopCount: 13 },
    },
    {
      name: 'third latke',
      kind: 'body',
      role: 'accent',
      tone: -0.42,
      shape: { radius: 68, radiusY: 21, center: [5, -4], scallopCount: 15 },
    },
    {
      name: 'top latke',
      kind: 'body',
      role: 'accent',
      tone: -0.12,
      shape: { radius: 66, radiusY: 25, center: [-2, -24], scallopCount: 14 },
    },
    {
      name: 'potato shred',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-6 0 Q0 -3 6 1', width: 2.4 },
      copies: [
        { offset: [-48, -22], rotation: 20 },
        { offset: [-26, -9], rotation: -10 },
        { offset: [30, -10], rotation: 14 },
        { offset: [48, -24], rotation: -24 },
        { offset: [-44, 20], rotation: 14 },
        { offset: [2, 27] },
        { offset: [36, 20], rotation: -20 },
        { offset: [4, -6], rotation: -14 },
      ],
    },
    {
      name: 'crisp edge',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { stroke: 'M-6 0 Q0 -3 6 1', width: 2.2 },
      copies: [
        { offset: [-30, 8], rotation: 10 },
        { offset: [16, 9] },
        { offset: [54, 2], rotation: -24 },
        { offset: [-26, 43], rotation: 10 },
        { offset: [28, 43], rotation: -10 },
      ],
    },
    {
      name: 'sour cream',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-30 -30 C-36 -46 -16 -48 -12 -56 Q0 -58 2 -70 Q18 -62 18 -50 C38 -44 32 -24 0 -22 Q-24 -22 -30 -30 Z',
      },
    },
    {
      name: 'chive',
      kind: 'detail',
      role: 'foliage',
      shape: { stroke: 'M-3 0 L3 0', width: 3 },
      copies: [
        { offset: [-12, -38], rotation: 30 },
        { offset: [6, -46], rotation: -30 },
        { offset: [12, -32], rotation: 20 },
      ],
    },
  ],
};

export const oliveDove: Subject = {
  id: 'oliveDove',
  pixelSize: 440,
  maxTilt: 18,
  parts: [
    {
      name: 'far wing',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-14 -4 C-26 -40 -14 -72 4 -90 Q26 -52 22 -4 Z' },
    },
    {
      name: 'tail feather',
      kind: 'body',
      role: 'secondary',
      tone: 0.4,
      shape: { blade: 'round', length: 62, width: 22 },
      copies: [
        { offset: [38, 30], rotation: 84 },
        { offset: [38, 32], rotation: 104 },
        { offset: [36, 32], rotation: 124 },
      ],
    },
    {
      name: 'body',
      kind: 'body',
      role: 'cream',
      shape: {
        outline: 'M-74 -16 C-70 -44 -36 -42 -28 -14 Q10 -2 60 28 L52 46 C-10 74 -66 44 -70 -4 Z',
      },
    },
    {
      name: 'near wing',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-18 12 C-18 -36 30 -66 84 -72 Q84 -52 66 -44 Q76 -32 54 -22 Q60 -8 38 -2 Q34 22 -18 12 Z',
      },
    },
    {
      name: 'feather line',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M0 0 Q14 -20 38 -30', width: 2.6 },
      copies: [
        { offset: [14, -20] },
        { offset: [10, -8], rotation: 10, scale: 0.9 },
        { offset: [4, 4], rotation: 22, scale: 0.7 },
      ],
    },
    {
      name: 'sprig stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-82 -22 Q-94 0 -88 26', width: 2.4 },
    },
    {
      name: 'sprig leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 24, width: 10 },
      copies: repeatAlong({ path: 'M-86 -10 Q-94 6 -88 26', count: 5, spread: 46 }),
    },
    {
      name: 'beak',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-72 -23 L-92 -14 L-70 -9 Z' },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 3.4, center: [-56, -21] } },
    {
      name: 'breast dot',
      kind: 'detail',
      role: 'secondary',
      shape: { radius: 2.8 },
      copies: repeatAt([-52, 10], [-42, 24], [-38, 8], [-26, 34]),
    },
  ],
};

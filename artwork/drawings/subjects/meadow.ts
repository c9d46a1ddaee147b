import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const daisy: Subject = {
  id: 'daisy',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    {
      name: 'back petal',
      kind: 'petal',
      role: 'cream',
      tone: -0.15,
      shape: { blade: 'round', length: 100, width: 30 },
      copies: repeatAround({ count: 11 }),
    },
    {
      name: 'front petal',
      kind: 'petal',
      role: 'cream',
      shape: { blade: 'round', length: 94, width: 30 },
      copies: repeatAround({ count: 11, phase: 16 }),
    },
    { name: 'disc', kind: 'body', role: 'accent', shape: { radius: 28 } },
    {
      name: 'floret',
      kind: 'detail',
      role: 'accent',
      tone: -0.5,
      shape: { radius: 2.2 },
      copies: repeatAround({ count: 9, radius: 17 }),
    },
  ],
};

export const tulip: Subject = {
  id: 'tulip',
  pixelSize: 520,
  maxTilt: 30,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q-6 20 0 -48', width: 3.4 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 96, width: 22, bend: 0.2 },
      copies: [
        { offset: [0, 98], rotation: 10 },
        { offset: [-1, 86], rotation: -12, scale: 0.85, isFlipped: true },
      ],
    },
    {
      name: 'back petal',
      kind: 'petal',
      role: 'primary',
      tone: -0.2,
      shape: { blade: 'round', length: 60, width: 34 },
      copies: repeatAt([0, -44]),
    },
    {
      name: 'side petal',
      kind: 'petal',
      role: 'primary',
      tone: 0.1,
      shape: { blade: 'pointed', length: 60, width: 34, bend: -0.2 },
      copies: [
        { offset: [0, -40], rotation: 30 },
        { offset: [0, -40], rotation: -30, isFlipped: true },
      ],
    },
  ],
};

const WING: Part[] = [
  {
    name: 'hindwing',
    kind: 'body',
    role: 'secondary',
    shape: { outline: 'M3 4 C50 -8 84 20 70 54 C56 86 10 70 3 4 Z' },
  },
  {
    name: 'forewing',
    kind: 'body',
    role: 'primary',
    shape: { outline: 'M3 2 C14 -56 72 -92 96 -66 C116 -36 72 18 3 2 Z' },
  },
  {
    name: 'forewing patch',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M16 -8 C28 -40 58 -58 68 -48 C76 -32 52 -6 16 -8 Z' },
  },
  {
    name: 'edge spot',
    kind: 'dot',
    role: 'cream',
    shape: { radius: 4.2 },
    copies: repeatAt([80, -62], [87, -47], [81, -31], [69, -18]),
  },
  { name: 'eyespot', kind: 'dot', role: 'contrast', shape: { radius: 13, center: [44, 38] } },
  { name: 'eyespot centre', kind: 'dot', role: 'cream', shape: { radius: 5, center: [44, 38] } },
  {
    name: 'antenna',
    kind: 'stem',
    role: 'wood',
    shape: { stroke: 'M2 -32 Q8 -62 24 -70', width: 2.2 },
  },
];

export const butterfly: Subject = {
  id: 'butterfly',
  pixelSize: 480,
  maxTilt: 35,
  parts: [
    ...includeParts(WING, ...MIRRORED),
    {
      name: 'abdomen',
      kind: 'body',
      role: 'wood',
      tone: -0.3,
      shape: { radius: 7, radiusY: 36, center: [0, 12] },
    },
    { name: 'head', kind: 'dot', role: 'wood', tone: -0.3, shape: { radius: 9, center: [0, -28] } },
  ],
};

export const bee: Subject = {
  id: 'bee',
  pixelSize: 380,
  maxTilt: 30,
  parts: [
    {
      name: 'wing',
      kind: 'petal',
      role: 'contrast',
      tone: 0.6,
      shape: { blade: 'round', length: 76, width: 48 },
      copies: [
        { offset: [-2, -24], rotation: -34 },
        { offset: [4, -24], rotation: 14, scale: 0.9 },
      ],
    },
    { name: 'sting', kind: 'detail', role: 'ink', shape: { outline: 'M-66 0 L-88 10 L-66 18 Z' } },
    {
      name: 'antenna',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M46 -24 Q52 -50 68 -52', width: 3 },
      copies: repeatAt([0, 0], [10, 10]),
    },
    {
      name: 'body',
      kind: 'body',
      role: 'accent',
      shape: { radius: 72, radiusY: 48, center: [0, 8] },
    },
    {
      name: 'rear stripe',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-46 -29 L-28 -36 Q-40 8 -28 52 L-46 45 Q-58 8 -46 -29 Z' },
    },
    {
      name: 'front stripe',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-8 -40 L12 -39 Q0 8 12 55 L-8 56 Q-20 8 -8 -40 Z' },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 5, center: [46, -2] } },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 8, center: [34, 16] } },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M48 20 Q56 25 62 17', width: 2.6 },
    },
  ],
};

export const ladybird: Subject = {
  id: 'ladybird',
  pixelSize: 240,
  maxTilt: 180,
  parts: [
    {
      name: 'leg',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-84 0 L84 0', width: 5 },
      copies: [{ rotation: -28 }, {}, { rotation: 28 }],
    },
    { name: 'head', kind: 'body', role: 'ink', shape: { radius: 36, center: [0, -62] } },
    {
      name: 'shell',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: { radius: 68, radiusY: 72 },
    },
    { name: 'seam', kind: 'detail', role: 'ink', shape: { stroke: 'M0 -70 L0 70', width: 4 } },
    {
      name: 'spot',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 12 },
      copies: repeatAround({ count: 6, radius: 42, phase: 30 }),
    },
    {
      name: 'eye',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 6, center: [15, -82] },
      copies: MIRRORED,
    },
  ],
};

import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type PartKind,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

const NOTCHED_PETAL = 'M0 0 C-40 -22 -54 -72 -14 -100 L0 -87 L14 -100 C54 -72 40 -22 0 0 Z';

function createSakura(tone: number, kind: PartKind): Part[] {
  return [
    {
      name: 'petal',
      kind,
      role: 'primary',
      tone,
      shape: { outline: NOTCHED_PETAL },
      copies: repeatAround({ count: 5 }),
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'secondary',
      shape: { blade: 'pointed', length: 30, width: 17 },
      copies: repeatAround({ count: 5 }),
    },
    {
      name: 'filament',
      kind: 'detail',
      role: 'secondary',
      tone: -0.2,
      shape: { stroke: 'M0 0 L0 -40', width: 2.2 },
      copies: repeatAround({ count: 10, phase: 18 }),
    },
    {
      name: 'anther',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 4.6 },
      copies: repeatAround({ count: 10, phase: 18, radius: 42 }),
    },
  ];
}

export const PINK_SAKURA = createSakura(0.1, 'body');
export const PALE_SAKURA = createSakura(0.55, 'body');
const SAKURA_BUD: Part[] = [
  { name: 'stalk', kind: 'stem', role: 'wood', shape: { stroke: 'M0 0 L0 -12', width: 1.3 } },
  {
    name: 'bud',
    kind: 'dot',
    role: 'secondary',
    tone: 0.25,
    shape: { radius: 4.6, radiusY: 6, center: [0, -16] },
  },
];

export const sakuraFlower: Subject = {
  id: 'sakuraFlower',
  pixelSize: 170,
  maxTilt: 180,
  parts: PALE_SAKURA,
};

export const sakuraPetal: Subject = {
  id: 'sakuraPetal',
  pixelSize: 110,
  maxTilt: 180,
  parts: [
    { name: 'petal', kind: 'body', role: 'primary', tone: 0.1, shape: { outline: NOTCHED_PETAL } },
  ],
};

export const sakuraCluster: Subject = {
  id: 'sakuraCluster',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 66, width: 30, bend: 0.1 },
      copies: [
        { offset: [22, -26], rotation: 48 },
        { offset: [-36, 10], rotation: -104 },
        { offset: [14, 40], rotation: 160, scale: 0.9 },
      ],
    },
    ...includeParts(
      SAKURA_BUD,
      { offset: [50, -14], rotation: 66, scale: 2 },
      { offset: [-24, 52], rotation: -150, scale: 2 },
      { offset: [-50, -20], rotation: -62, scale: 1.8 },
    ),
    ...includeParts(
      createSakura(0.1, 'petal'),
      { offset: [40, 20], rotation: 20, scale: 0.48 },
      { offset: [-32, 32], rotation: 50, scale: 0.44 },
    ),
    ...includeParts(createSakura(0.45, 'petal'), { offset: [-10, -32], scale: 0.56 }),
  ],
};

export const sakuraBranch: Subject = {
  id: 'sakuraBranch',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    {
      name: 'branch',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-4 100 L-8 52 L1 6 L-5 -40 L3 -88 L5 -88 L-1 -40 L6 6 L-2 52 L4 100 Z' },
    },
    {
      name: 'twig',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-4 56 L20 30 L34 -6', width: 2.2 },
      copies: [{}, { offset: [-2, -42], scale: 0.95, isFlipped: true }],
    },
    ...includeParts(
      SAKURA_BUD,
      { offset: [4, -84], rotation: 10 },
      { offset: [2, -74], rotation: 52 },
      { offset: [33, -4], rotation: 24 },
      { offset: [-33, -46], rotation: -24 },
      { offset: [-6, 70], rotation: -52 },
      { offset: [26, 16], rotation: 80 },
    ),
    ...includeParts(
      PINK_SAKURA,
      { offset: [-6, -62], scale: 0.16 },
      { offset: [26, 10], rotation: 30, scale: 0.18 },
      { offset: [-26, -24], rotation: 10, scale: 0.18 },
      { offset: [-14, 40], scale: 0.16 },
    ),
    ...includeParts(
      PALE_SAKURA,
      { offset: [12, -34], rotation: 20, scale: 0.2 },
      { offset: [-6, 8], rotation: 50, scale: 0.19 },
      { offset: [14, 50], rotation: 10, scale: 0.18 },
    ),
  ],
};

const TWIG = 'M0 100 C-10 50 10 0 0 -74';

export const sakuraBudTwig: Subject = {
  id: 'sakuraBudTwig',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    { name: 'twig', kind: 'stem', role: 'wood', shape: { stroke: TWIG, width: 2.4 } },
    ...includeParts(
      SAKURA_BUD,
      ...repeatAlong({ path: TWIG, count: 11, start: 0.2, spread: 48 }).map((copy) => ({
        ...copy,
        scale: 1.35,
      })),
    ),
    ...includeParts(PALE_SAKURA, { offset: [4, -28], scale: 0.16 }),
  ],
};

export const cherryLeafSprig: Subject = {
  id: 'cherryLeafSprig',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    { name: 'twig', kind: 'stem', role: 'wood', shape: { stroke: TWIG, width: 2.2 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 46, width: 21, bend: 0.12 },
      copies: repeatAlong({ path: TWIG, count: 8, start: 0.2, spread: 44, endScale: 0.75 }),
    },
  ],
};

export const saucerMagnolia: Subject = {
  id: 'saucerMagnolia',
  pixelSize: 420,
  maxTilt: 35,
  parts: [
    { name: 'twig', kind: 'stem', role: 'wood', shape: { stroke: 'M0 50 Q2 68 -8 82', width: 6 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 66, width: 30, bend: 0.1 },
      copies: [
        { offset: [0, 62], rotation: 96 },
        { offset: [0, 64], rotation: -102, scale: 0.85, isFlipped: true },
      ],
    },
    {
      name: 'back tepal',
      kind: 'petal',
      role: 'primary',
      tone: 0.55,
      shape: { blade: 'round', length: 126, width: 54 },
      copies: repeatInArc({ count: 3, startAngle: -30, endAngle: 30, center: [0, 54] }),
    },
    {
      name: 'open tepal',
      kind: 'petal',
      role: 'primary',
      tone: 0.45,
      shape: { blade: 'round', length: 100, width: 44, bend: 0.16 },
      copies: [
        { offset: [2, 54], rotation: 58 },
        { offset: [-2, 54], rotation: -58, isFlipped: true },
      ],
    },
    {
      name: 'stamen',
      kind: 'dot',
      role: 'accent',
      shape: { blade: 'round', length: 26, width: 6 },
      copies: repeatInArc({ count: 7, startAngle: -36, endAngle: 36, radius: 6 }),
    },
    {
      name: 'front tepal',
      kind: 'petal',
      role: 'primary',
      tone: 0.1,
      shape: { blade: 'round', length: 104, width: 48, bend: -0.14 },
      copies: [
        { offset: [0, 56], rotation: 36 },
        { offset: [0, 56], rotation: -36, isFlipped: true },
      ],
    },
    {
      name: 'middle tepal',
      kind: 'petal',
      role: 'primary',
      tone: 0.3,
      shape: { blade: 'round', length: 70, width: 46 },
      copies: repeatAt([0, 58]),
    },
    {
      name: 'blush streak',
      kind: 'detail',
      role: 'secondary',
      tone: 0.2,
      shape: { blade: 'pointed', length: 42, width: 7 },
      copies: repeatInArc({ count: 5, startAngle: -62, endAngle: 62, center: [0, 57] }),
    },
    {
      name: 'bract',
      kind: 'body',
      role: 'wood',
      tone: 0.2,
      shape: { blade: 'pointed', length: 18, width: 12 },
      copies: repeatInArc({ count: 3, startAngle: -56, endAngle: 56, center: [0, 62] }),
    },
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { briarRose } from './meadowFlowers';

const DRAGONFLY_WINGS: Part[] = [
  {
    name: 'hindwing',
    kind: 'petal',
    role: 'contrast',
    tone: 0.5,
    shape: { blade: 'round', length: 86, width: 30 },
    copies: [{ offset: [4, -26], rotation: 106 }],
  },
  {
    name: 'forewing',
    kind: 'petal',
    role: 'contrast',
    tone: 0.65,
    shape: { blade: 'round', length: 98, width: 30 },
    copies: [{ offset: [4, -36], rotation: 76 }],
  },
  {
    name: 'wing spot',
    kind: 'detail',
    role: 'primary',
    shape: { radius: 6, radiusY: 3, center: [82, -58] },
  },
];

export const meadowDragonfly: Subject = {
  id: 'meadowDragonfly',
  pixelSize: 420,
  maxTilt: 50,
  parts: [
    ...includeParts(DRAGONFLY_WINGS, {}, { isFlipped: true }),
    {
      name: 'abdomen',
      kind: 'body',
      role: 'contrast',
      tone: -0.3,
      shape: { outline: 'M-7 -20 L7 -20 L4 90 Q0 100 -4 90 Z' },
    },
    {
      name: 'segment',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-4 0 L4 0', width: 2.6 },
      copies: repeatAt([0, 6], [0, 22], [0, 38], [0, 54], [0, 70]),
    },
    {
      name: 'thorax',
      kind: 'body',
      role: 'foliage',
      shape: { radius: 11, radiusY: 20, center: [0, -32] },
    },
    {
      name: 'eye',
      kind: 'dot',
      role: 'contrast',
      tone: -0.4,
      shape: { radius: 8, center: [6, -56] },
      copies: MIRRORED,
    },
  ],
};

export const hedgeWren: Subject = {
  id: 'hedgeWren',
  pixelSize: 700,
  maxTilt: 8,
  parts: [
    {
      name: 'twig',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-96 74 Q0 52 98 66', width: 3.6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 36, width: 18 },
      copies: repeatAlong({ path: 'M-90 73 Q0 52 88 65', count: 10, spread: 56, endScale: 0.9 }),
    },
    {
      name: 'leg',
      kind: 'stem',
      role: 'wood',
      tone: -0.4,
      shape: { stroke: 'M0 30 L2 60 L9 63', width: 2.4 },
      copies: repeatAt([-10, 0], [12, -1]),
    },
    {
      name: 'tail',
      kind: 'body',
      role: 'wood',
      tone: 0.05,
      shape: { outline: 'M-46 0 L-80 -66 Q-70 -82 -52 -78 L-18 -18 Z' },
    },
    {
      name: 'tail bar',
      kind: 'detail',
      role: 'wood',
      tone: -0.5,
      shape: { stroke: 'M-9 4 L9 -4', width: 1.8 },
      copies: repeatAt([-62, -64], [-56, -53], [-50, -42], [-44, -31]),
    },
    {
      name: 'beak',
      kind: 'detail',
      role: 'ink',
      tone: 0.15,
      shape: { outline: 'M62 -42 L88 -40 L63 -31 Z' },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'wood',
      tone: 0.2,
      shape: {
        outline:
          'M66 -36 C62 -66 20 -70 8 -42 C-4 -28 -24 -26 -42 -24 C-56 10 -30 44 6 44 C48 44 68 6 66 -36 Z',
      },
    },
    {
      name: 'breast',
      kind: 'body',
      role: 'accent',
      tone: 0.62,
      shape: { outline: 'M65 -28 C66 10 46 44 6 44 Q-12 44 -24 36 C22 30 26 -24 65 -28 Z' },
    },
    {
      name: 'wing',
      kind: 'body',
      role: 'wood',
      tone: -0.15,
      shape: { outline: 'M22 -14 C4 -34 -30 -14 -54 14 C-20 30 30 22 22 -14 Z' },
    },
    {
      name: 'wing spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 1.9 },
      copies: repeatAt(
        [8, -10],
        [10, 0],
        [4, 9],
        [-4, -10],
        [-4, 0],
        [-10, 10],
        [-17, -3],
        [-24, 11],
        [-29, 2],
      ),
    },
    {
      name: 'brow',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M28 -46 Q42 -56 56 -48', width: 2.6 },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 4.2, center: [47, -40] } },
    { name: 'glint', kind: 'highlight', role: 'cream', shape: { radius: 1.3, center: [48, -42] } },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 5.5, center: [40, -27] } },
    ...includeParts(
      briarRose.parts,
      { offset: [-56, 62], scale: 0.27 },
      { offset: [62, 62], rotation: 30, scale: 0.21 },
    ),
  ],
};

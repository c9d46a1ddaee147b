import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { star } from './party';
import { cloud } from './sky';

const PUFF: Part[] = [...cloud.parts.slice(0, 1)];

export const festoonBalloon: Subject = {
  id: 'festoonBalloon',
  pixelSize: 800,
  maxTilt: 6,
  parts: [
    {
      name: 'rope',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M20 44 L17 76', width: 1.2 },
      copies: MIRRORED,
    },
    {
      name: 'inner rope',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M7 44 L6 76', width: 1.2 },
      copies: MIRRORED,
    },
    {
      name: 'envelope',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -104 C98 -104 98 -6 22 44 L-22 44 C-98 -6 -98 -104 0 -104 Z' },
    },
    {
      name: 'outer gore',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M0 -104 C74 -102 74 -8 16 44 L-16 44 C-74 -8 -74 -102 0 -104 Z' },
    },
    {
      name: 'inner gore',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 -104 C46 -100 46 -8 10 44 L-10 44 C-46 -8 -46 -100 0 -104 Z' },
    },
    {
      name: 'center gore',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M0 -104 C16 -98 16 -8 4 44 L-4 44 C-16 -8 -16 -98 0 -104 Z' },
    },
    {
      name: 'pennant',
      kind: 'dot',
      role: 'primary',
      tone: -0.25,
      shape: { outline: 'M-8 0 L8 0 L0 17 Z' },
      copies: [
        { offset: [-60, -33], rotation: 10 },
        { offset: [-40, -29], rotation: 8 },
        { offset: [-20, -27], rotation: 4 },
        { offset: [0, -26] },
        { offset: [20, -27], rotation: -4 },
        { offset: [40, -29], rotation: -8 },
        { offset: [60, -33], rotation: -10 },
      ],
    },
    {
      name: 'belt',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-76 -52 Q0 -34 76 -52 L76 -36 Q0 -16 -76 -36 Z' },
    },
    {
      name: 'belt star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 5.6, innerRadius: 2.6 },
      copies: repeatAt(
        [-62, -41],
        [-42, -37],
        [-21, -35],
        [0, -34],
        [21, -35],
        [42, -37],
        [62, -41],
      ),
    },
    {
      name: 'crown',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-20 -101 Q0 -114 20 -101 Q0 -92 -20 -101 Z' },
    },
    {
      name: 'skirt',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-25 40 L25 40 L22 50 L-22 50 Z' },
    },
    {
      name: 'basket',
      kind: 'body',
      role: 'wood',
      tone: 0.4,
      shape: { outline: 'M-21 74 L21 74 L18 100 Q0 104 -18 100 Z' },
    },
    {
      name: 'weave',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-17 0 L17 0', width: 1 },
      copies: repeatAt([0, 84], [0, 90], [0, 96]),
    },
    {
      name: 'stake',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 78 L0 100', width: 1 },
      copies: repeatAt([-11, 0], [0, 0], [11, 0]),
    },
    {
      name: 'basket rim',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-24 71 L24 71 L24 78 L-24 78 Z' },
    },
    {
      name: 'ballast',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M0 0 C10 12 6 17 0 17 C-6 17 -10 12 0 0 Z' },
      copies: repeatAt([-24, 77], [24, 77]),
    },
    ...includeParts(
      PUFF,
      { offset: [-66, 22], scale: 0.32 },
      { offset: [68, 52], scale: 0.28, isFlipped: true },
    ),
  ],
};

export const bundleStork: Subject = {
  id: 'bundleStork',
  pixelSize: 760,
  maxTilt: 8,
  parts: [
    ...includeParts(PUFF, { offset: [-40, 66], scale: 0.46 }),
    {
      name: 'leg',
      kind: 'stem',
      role: 'accent',
      tone: -0.3,
      shape: { stroke: 'M-34 10 L-70 26 L-104 28 L-112 35', width: 2.6 },
      copies: [{}, { offset: [6, 1], rotation: -9 }],
    },
    {
      name: 'far feather',
      kind: 'petal',
      role: 'contrast',
      shape: { blade: 'round', length: 62, width: 18 },
      copies: [-14, 0, 14].map((rotation) => ({ rotation, offset: [6, -16] })),
    },
    {
      name: 'tail feather',
      kind: 'petal',
      role: 'contrast',
      shape: { blade: 'round', length: 38, width: 14 },
      copies: [-104, -86, -68].map((rotation) => ({ rotation, offset: [-44, 0] })),
    },
    {
      name: 'bundle',
      kind: 'body',
      role: 'primary',
      shape: {
        outline: 'M86 -44 C78 -16 54 10 56 36 C58 66 114 66 116 36 C118 10 94 -16 86 -44 Z',
      },
    },
    {
      name: 'bundle fold',
      kind: 'detail',
      role: 'primary',
      tone: -0.35,
      shape: { outline: 'M86 -22 Q74 0 68 18 Q86 34 104 18 Q98 0 86 -22 Z' },
    },
    {
      name: 'baby head',
      kind: 'dot',
      role: 'wood',
      tone: 0.55,
      shape: { radius: 14, center: [86, 12] },
    },
    {
      name: 'baby cap',
      kind: 'dot',
      role: 'cream',
      shape: { outline: 'M72 9 C72 -8 100 -8 100 9 Q86 2 72 9 Z' },
    },
    {
      name: 'baby eyelid',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-3 0 Q0 3 3 0', width: 1.1 },
      copies: repeatAt([80, 13], [92, 13]),
    },
    {
      name: 'swaddle',
      kind: 'body',
      role: 'primary',
      tone: 0.15,
      shape: { outline: 'M59 18 Q86 32 113 18 C130 70 42 70 59 18 Z' },
    },
    {
      name: 'swaddle star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 4.6, innerRadius: 2.2 },
      copies: repeatAt([69, 36], [86, 37], [103, 36], [77, 49], [95, 49]),
    },
    {
      name: 'bundle tie',
      kind: 'petal',
      role: 'primary',
      shape: { blade: 'pointed', length: 22, width: 12 },
      copies: [-30, 36].map((rotation) => ({ rotation, offset: [86, -45] })),
    },
    {
      name: 'beak',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: { outline: 'M59 -57 L108 -41 L58 -45 Z' },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-56 0 C-40 -24 0 -24 16 -20 C30 -20 28 -44 36 -56 C44 -68 63 -63 62 -50 C62 -42 52 -42 48 -34 C44 -18 42 8 14 18 C-12 26 -40 18 -56 0 Z',
      },
    },
    {
      name: 'flight feather',
      kind: 'petal',
      role: 'contrast',
      shape: { blade: 'round', length: 44, width: 16 },
      copies: [
        { offset: [-26, -62], rotation: -36 },
        { offset: [-26, -56], rotation: -54 },
        { offset: [-24, -46], rotation: -66 },
        { offset: [-20, -35], rotation: -74 },
        { offset: [-14, -24], rotation: -80 },
        { offset: [-8, -14], rotation: -86 },
      ],
    },
    {
      name: 'wing',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M12 -8 C16 -44 -8 -68 -36 -78 Q-46 -68 -38 -60 Q-50 -52 -38 -44 Q-46 -32 -32 -28 Q-38 -16 -24 -14 Q-14 4 12 -8 Z',
      },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 2, center: [51, -54] } },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 3.6, center: [46, -47] } },
    ...includeParts(
      star.parts,
      { offset: [14, -92], scale: 0.1 },
      { offset: [-88, -36], rotation: 14, scale: 0.12 },
      { offset: [28, 46], rotation: -10, scale: 0.1 },
    ),
  ],
};

import { mapRange } from '@/artwork/engine/core/geometry';
import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import {
  cherryLeafSprig,
  PALE_SAKURA,
  PINK_SAKURA,
  sakuraBranch,
  sakuraBudTwig,
  sakuraCluster,
} from './cherryBlossom';
import { repeatInArc } from './repeats';

export const blossomFan: Subject = {
  id: 'blossomFan',
  pixelSize: 440,
  maxTilt: 25,
  parts: [
    {
      name: 'rib',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 10 L0 -50', width: 3 },
      copies: repeatInArc({ count: 11, startAngle: -70, endAngle: 70, center: [0, 50] }),
    },
    {
      name: 'gilt edge',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-5 -42 L-14.4 -116 Q0 -121 14.4 -116 L5 -42 Z' },
      copies: repeatInArc({ count: 10, startAngle: -63, endAngle: 63, center: [0, 50] }),
    },
    {
      name: 'lit pleat',
      kind: 'detail',
      role: 'contrast',
      tone: 0.18,
      shape: { outline: 'M-5.7 -46 L-13.5 -109 L0 -112 L0 -47 Z' },
      copies: repeatInArc({ count: 10, startAngle: -63, endAngle: 63, center: [0, 50] }),
    },
    {
      name: 'shaded pleat',
      kind: 'detail',
      role: 'contrast',
      tone: -0.05,
      shape: { outline: 'M5.7 -46 L13.5 -109 L0 -112 L0 -47 Z' },
      copies: repeatInArc({ count: 10, startAngle: -63, endAngle: 63, center: [0, 50] }),
    },
    {
      name: 'painted branch',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-80 4 L-46 -22 L-10 -26 L24 -38 L72 -12', width: 1.8 },
    },
    ...includeParts(
      PALE_SAKURA,
      { offset: [-52, -14], scale: 0.16 },
      { offset: [14, -32], rotation: 20, scale: 0.19 },
      { offset: [72, -6], scale: 0.12 },
    ),
    ...includeParts(
      PINK_SAKURA,
      { offset: [-22, -34], scale: 0.12 },
      { offset: [46, -20], rotation: 30, scale: 0.13 },
      { offset: [-78, 6], scale: 0.09 },
    ),
    {
      name: 'cord',
      kind: 'stem',
      role: 'secondary',
      shape: { stroke: 'M0 50 Q8 62 4 72', width: 1.8 },
    },
    {
      name: 'tassel',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M1 70 L7 70 L13 96 Q4 100 -5 96 Z' },
    },
    {
      name: 'rivet',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 4.5 },
      copies: repeatAt([0, 50], [4, 71]),
    },
  ],
};

const CRANE_WING: Part[] = [
  {
    name: 'primary feather',
    kind: 'body',
    role: 'cream',
    shape: { blade: 'pointed', length: 58, width: 14, bend: 0.08 },
    copies: mapRange(7, (index) => ({
      offset: [-4 + index * 0.5, -64 + index * 3.5],
      rotation: 14 + index * 10,
    })),
  },
  {
    name: 'secondary feather',
    kind: 'body',
    role: 'ink',
    tone: 0.08,
    shape: { blade: 'round', length: 46, width: 12, bend: 0.06 },
    copies: mapRange(6, (index) => ({
      offset: [2, -38 + index * 7],
      rotation: 78 + index * 3,
      scale: 1.04 - index * 0.04,
    })),
  },
  {
    name: 'covert feather',
    kind: 'body',
    role: 'cream',
    shape: { blade: 'round', length: 32, width: 12 },
    copies: mapRange(9, (index) => ({ offset: [-6, -60 + index * 7.4], rotation: 40 + index * 7 })),
  },
  {
    name: 'shoulder',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-18 6 C-10 -16 -24 -40 -12 -60 Q-6 -72 2 -76 C2 -52 10 -24 10 6 Z' },
  },
];

export const flyingCrane: Subject = {
  id: 'flyingCrane',
  pixelSize: 460,
  maxTilt: 15,
  parts: [
    ...includeParts(CRANE_WING, { offset: [2, 14], rotation: 172, scale: 0.78, isFlipped: true }),
    {
      name: 'leg',
      kind: 'stem',
      role: 'ink',
      tone: 0.15,
      shape: { stroke: 'M36 16 L74 26 L108 40 L116 39', width: 2 },
      copies: [{}, { rotation: 7, scale: 0.96 }],
    },
    {
      name: 'tail feather',
      kind: 'body',
      role: 'cream',
      shape: { blade: 'round', length: 30, width: 11 },
      copies: repeatInArc({ count: 4, startAngle: 86, endAngle: 122, center: [32, 13] }),
    },
    {
      name: 'neck',
      kind: 'body',
      role: 'ink',
      shape: { outline: 'M-20 0 C-42 2 -54 -16 -78 -18 L-82 -8 C-58 -8 -50 16 -20 17 Z' },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-34 1 C-14 -8 24 -4 46 14 C26 30 -14 28 -36 13 Q-30 8 -34 1 Z' },
    },
    {
      name: 'beak',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-86 -18 L-114 -14 L-86 -10 Z' },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'cream',
      shape: { radius: 10.5, radiusY: 7.5, center: [-80, -14] },
    },
    {
      name: 'crown',
      kind: 'detail',
      role: 'secondary',
      tone: -0.4,
      shape: { radius: 6, radiusY: 3.2, center: [-82, -20] },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 1.5, center: [-83, -14] } },
    ...includeParts(CRANE_WING, { offset: [2, 2], rotation: 6 }),
  ],
};

export const craneAndBlossoms: Subject = {
  id: 'craneAndBlossoms',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    { name: 'sun', kind: 'body', role: 'blush', shape: { radius: 94, center: [0, -6] } },
    {
      name: 'cloud bar',
      kind: 'detail',
      role: 'blush',
      tone: 0.45,
      shape: { stroke: 'M-18 0 L18 0', width: 6 },
      copies: repeatAt([-54, 0], [-42, 9], [62, -16]),
    },
    ...includeParts(
      sakuraBudTwig.parts,
      { offset: [-98, -8], rotation: -6, scale: 0.55 },
      { offset: [98, 0], rotation: 10, scale: 0.5, isFlipped: true },
    ),
    ...includeParts(
      cherryLeafSprig.parts,
      { offset: [-72, 72], rotation: -66, scale: 0.45 },
      { offset: [74, 74], rotation: 68, scale: 0.45 },
    ),
    ...includeParts(
      sakuraBranch.parts,
      { offset: [-68, 52], rotation: -44, scale: 0.72 },
      { offset: [68, 56], rotation: 48, scale: 0.68, isFlipped: true },
    ),
    ...includeParts(flyingCrane.parts, { offset: [0, -10], rotation: 12, scale: 0.74 }),
    ...includeParts(sakuraCluster.parts, { offset: [0, 90], scale: 0.38 }),
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

export const diya: Subject = {
  id: 'diya',
  pixelSize: 500,
  maxTilt: 0,
  parts: [
    {
      name: 'light ray',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'pointed', length: 15, width: 5 },
      copies: repeatInArc({
        count: 7,
        startAngle: -85,
        endAngle: 85,
        radius: 50,
        center: [0, -46],
      }),
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M0 -10 L96 -14 C92 40 52 66 26 68 L32 78 L-32 78 L-26 68 C-52 66 -92 40 -96 -14 L0 -10 Z',
      },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'accent',
      shape: { radius: 97, radiusY: 19, center: [0, -12] },
    },
    {
      name: 'oil',
      kind: 'detail',
      role: 'wood',
      tone: -0.1,
      shape: { radius: 82, radiusY: 11, center: [0, -13] },
    },
    {
      name: 'outer flame',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -90 C36 -46 28 -10 0 -10 C-28 -10 -32 -48 0 -90 Z' },
    },
    {
      name: 'inner flame',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: { outline: 'M0 -62 C18 -36 14 -13 0 -13 C-14 -13 -18 -36 0 -62 Z' },
    },
    {
      name: 'flame core',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 5, radiusY: 10, center: [0, -24] },
    },
    {
      name: 'rim bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAlong({ path: 'M-80 8 Q0 26 80 8', count: 15 }),
    },
    {
      name: 'painted petal',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'pointed', length: 32, width: 13 },
      copies: repeatInArc({ count: 5, startAngle: -70, endAngle: 70, center: [0, 58] }),
    },
    {
      name: 'jewel setting',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 10, center: [54, 34] },
      copies: MIRRORED,
    },
    {
      name: 'jewel',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 6.5, center: [54, 34] },
      copies: MIRRORED,
    },
    {
      name: 'foot ring',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-29 75 L29 75', width: 5 },
    },
  ],
};

export const kandilLantern: Subject = {
  id: 'kandilLantern',
  pixelSize: 460,
  maxTilt: 8,
  parts: [
    { name: 'cord', kind: 'stem', role: 'accent', shape: { stroke: 'M0 -106 L0 -84', width: 2.6 } },
    {
      name: 'long streamer',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-4.5 0 L4.5 0 Q8 40 4 78 L-5 72 Q-1 40 -4.5 0 Z' },
      copies: repeatAt([-26, 24], [0, 28], [26, 24]),
    },
    {
      name: 'short streamer',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-4.5 0 L4.5 0 Q8 34 4 66 L-5 60 Q-1 34 -4.5 0 Z' },
      copies: repeatAt([-13, 24], [13, 24]),
    },
    {
      name: 'frame',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -76 L32 -76 L64 -29 L32 18 L-32 18 L-64 -29 L-32 -76 L0 -76 Z' },
    },
    {
      name: 'side facet',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M32 -76 L64 -29 L32 18 L42 -29 Z' },
      copies: MIRRORED,
    },
    {
      name: 'center facet',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 -76 L42 -29 L0 18 L-42 -29 L0 -76 Z' },
    },
    {
      name: 'facet trim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M0 -76 L42 -29 L0 18 L-42 -29 L0 -76', width: 2.6 },
    },
    {
      name: 'cutout petal',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 19, width: 9 },
      copies: repeatAround({ count: 8, radius: 3, center: [0, -29] }),
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-33 -6 L33 -6 L33 7 L-33 7 Z' },
      copies: repeatAt([0, -82], [0, 23]),
    },
    {
      name: 'collar dot',
      kind: 'detail',
      role: 'secondary',
      shape: { radius: 2.6 },
      copies: repeatAt([-20, -81], [0, -81], [20, -81], [-20, 24], [0, 24], [20, 24]),
    },
  ],
};

const LADDOO: Part[] = [
  {
    name: 'laddoo',
    kind: 'body',
    role: 'primary',
    tone: 0.15,
    shape: { radius: 26, scallopCount: 14 },
  },
  {
    name: 'boondi pearl',
    kind: 'detail',
    role: 'accent',
    tone: 0.2,
    shape: { radius: 3 },
    copies: repeatAt([-14, 2], [-4, 12], [10, 10], [15, -3], [0, 0], [-11, -10]),
  },
  {
    name: 'pistachio',
    kind: 'detail',
    role: 'foliage',
    tone: 0.1,
    shape: { blade: 'pointed', length: 11, width: 6 },
    copies: [{ offset: [-2, -13], rotation: 50 }],
  },
];

export const laddooPlatter: Subject = {
  id: 'laddooPlatter',
  pixelSize: 460,
  maxTilt: 8,
  parts: [
    ...includeParts(
      LADDOO,
      { offset: [0, -58] },
      { offset: [-26, -18] },
      { offset: [26, -18] },
      { offset: [-52, 22] },
      { offset: [0, 22] },
      { offset: [52, 22] },
    ),
    {
      name: 'foot',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M0 60 L16 60 Q16 78 40 86 L-40 86 Q-16 78 -16 60 L0 60 Z' },
    },
    {
      name: 'platter',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 36 L98 36 Q84 68 0 68 Q-84 68 -98 36 L0 36 Z' },
    },
    { name: 'rim', kind: 'detail', role: 'accent', shape: { stroke: 'M-96 37 L96 37', width: 6 } },
    {
      name: 'platter bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAlong({ path: 'M-62 50 Q0 60 62 50', count: 9 }),
    },
  ],
};

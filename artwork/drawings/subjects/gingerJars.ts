import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import {
  boxwoodSprig,
  hydrangeaLeafSprig,
  lacecapSprig,
  leafyHydrangea,
  mopheadHydrangea,
  snowballHydrangea,
} from './hydrangeas';

const GLAZE_FLOWER: Part[] = [
  {
    name: 'outer petal',
    kind: 'detail',
    role: 'contrast',
    shape: { blade: 'round', length: 15, width: 11 },
    copies: repeatAround({ count: 8, radius: 6 }),
  },
  {
    name: 'inner petal',
    kind: 'detail',
    role: 'contrast',
    tone: 0.55,
    shape: { blade: 'round', length: 12, width: 8 },
    copies: repeatAround({ count: 6, phase: 20 }),
  },
  { name: 'centre', kind: 'detail', role: 'contrast', tone: -0.3, shape: { radius: 3.4 } },
];
const SCROLL_STEM = 'M18 14 C44 22 54 -6 38 -24';
const GLAZE_SCROLL: Part[] = [
  { name: 'vine', kind: 'detail', role: 'contrast', shape: { stroke: SCROLL_STEM, width: 1.5 } },
  {
    name: 'leaf',
    kind: 'detail',
    role: 'contrast',
    tone: 0.15,
    shape: { blade: 'pointed', length: 13, width: 6.5 },
    copies: repeatAlong({ path: SCROLL_STEM, count: 8, start: 0.1, spread: 52 }),
  },
];
const GLAZE_SPRAY: Part[] = [...includeParts(GLAZE_SCROLL, ...MIRRORED), ...GLAZE_FLOWER];
const JAR_BODY: Part[] = [
  {
    name: 'foot',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-40 84 L40 84 L44 98 L-44 98 Z' },
  },
  {
    name: 'neck',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-28 -62 L28 -62 L28 -44 L-28 -44 Z' },
  },
  {
    name: 'jar',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-28 -48 L28 -48 C84 -40 80 34 38 88 L-38 88 C-80 34 -84 -40 -28 -48 Z' },
  },
  {
    name: 'collar lappet',
    kind: 'detail',
    role: 'contrast',
    shape: { blade: 'round', length: 19, width: 13 },
    copies: [
      { offset: [-36, -45], rotation: 204 },
      { offset: [-22, -47], rotation: 192 },
      { offset: [-7, -47], rotation: 184 },
      { offset: [7, -47], rotation: 176 },
      { offset: [22, -47], rotation: 168 },
      { offset: [36, -45], rotation: 156 },
    ],
  },
  {
    name: 'collar dot',
    kind: 'detail',
    role: 'contrast',
    tone: 0.2,
    shape: { radius: 2 },
    copies: repeatAlong({ path: 'M-56 -24 Q0 -16 56 -24', count: 13 }),
  },
  ...includeParts(GLAZE_SPRAY, { offset: [0, 20] }),
  {
    name: 'lower band',
    kind: 'detail',
    role: 'contrast',
    shape: { stroke: 'M-53 58 Q0 65 53 58', width: 2.4 },
  },
  {
    name: 'base petal',
    kind: 'detail',
    role: 'contrast',
    tone: 0.25,
    shape: { blade: 'pointed', length: 21, width: 11 },
    copies: [
      { offset: [-32, 87], rotation: -22 },
      { offset: [-19, 87], rotation: -12 },
      { offset: [-6, 87], rotation: -4 },
      { offset: [6, 87], rotation: 4 },
      { offset: [19, 87], rotation: 12 },
      { offset: [32, 87], rotation: 22 },
    ],
  },
];

export const gingerJar: Subject = {
  id: 'gingerJar',
  pixelSize: 420,
  maxTilt: 8,
  parts: [
    ...JAR_BODY,
    { name: 'finial', kind: 'body', role: 'contrast', shape: { radius: 8, center: [0, -96] } },
    {
      name: 'lid',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-34 -62 C-32 -98 32 -98 34 -62 Z' },
    },
    ...includeParts(
      GLAZE_FLOWER,
      { offset: [0, -76], scale: 0.45 },
      { offset: [-19, -71], scale: 0.25 },
      { offset: [19, -71], scale: 0.25 },
    ),
    {
      name: 'lid rim',
      kind: 'detail',
      role: 'contrast',
      tone: -0.2,
      shape: { stroke: 'M-37 -61 L37 -61', width: 5 },
    },
  ],
};

export const porcelainVase: Subject = {
  id: 'porcelainVase',
  pixelSize: 400,
  maxTilt: 8,
  parts: [
    {
      name: 'foot',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-28 86 L28 86 L32 98 L-32 98 Z' },
    },
    {
      name: 'vase',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-24 -96 L24 -96 C8 -70 8 -34 24 -16 C74 8 66 70 26 90 L-26 90 C-66 70 -74 8 -24 -16 C-8 -34 -8 -70 -24 -96 Z',
      },
    },
    {
      name: 'lip',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-24 -95 L24 -95', width: 6 },
    },
    {
      name: 'neck leaf',
      kind: 'detail',
      role: 'contrast',
      tone: 0.15,
      shape: { blade: 'pointed', length: 54, width: 8 },
      copies: [
        { offset: [0, -22] },
        { offset: [-11, -21], rotation: 5, scale: 0.7 },
        { offset: [11, -21], rotation: -5, scale: 0.7 },
      ],
    },
    {
      name: 'collar',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-23 -14 Q0 -9 23 -14', width: 5 },
    },
    {
      name: 'collar dot',
      kind: 'detail',
      role: 'contrast',
      shape: { radius: 2 },
      copies: repeatAlong({ path: 'M-34 -2 Q0 6 34 -2', count: 9 }),
    },
    ...includeParts(GLAZE_SPRAY, { offset: [0, 42], scale: 0.88 }),
    {
      name: 'lower band',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-38 78 Q0 84 38 78', width: 2.4 },
    },
  ],
};

export const porcelainPlate: Subject = {
  id: 'porcelainPlate',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    { name: 'rim', kind: 'body', role: 'contrast', shape: { radius: 96, scallopCount: 16 } },
    {
      name: 'rim petal',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'round', length: 17, width: 10 },
      copies: repeatAround({ count: 24, radius: 73 }),
    },
    { name: 'well', kind: 'body', role: 'cream', shape: { radius: 68 } },
    {
      name: 'ring',
      kind: 'detail',
      role: 'contrast',
      tone: 0.2,
      shape: { radius: 2 },
      copies: repeatAround({ count: 30, radius: 61 }),
    },
    ...includeParts(
      GLAZE_SCROLL,
      ...repeatAround({ count: 4 }).map((copy) => ({ ...copy, scale: 0.92 })),
    ),
    ...GLAZE_FLOWER,
  ],
};

export const hydrangeaJar: Subject = {
  id: 'hydrangeaJar',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    ...includeParts(
      boxwoodSprig.parts,
      { offset: [-76, -56], rotation: -56, scale: 0.6 },
      { offset: [78, -54], rotation: 58, scale: 0.6 },
      { offset: [8, -98], rotation: 6, scale: 0.5 },
    ),
    ...includeParts(
      lacecapSprig.parts,
      { offset: [-46, -90], rotation: -26, scale: 0.55 },
      { offset: [52, -88], rotation: 30, scale: 0.55 },
    ),
    ...includeParts(JAR_BODY, { offset: [0, 66], scale: 0.82 }),
    ...includeParts(
      hydrangeaLeafSprig.parts,
      { offset: [-66, 0], rotation: -102, scale: 0.55 },
      { offset: [66, 0], rotation: 102, scale: 0.55 },
    ),
    ...includeParts(mopheadHydrangea.parts, { offset: [-22, -70], scale: 0.46 }),
    ...includeParts(
      snowballHydrangea.parts,
      { offset: [38, -60], scale: 0.42 },
      { offset: [-62, -26], scale: 0.38 },
    ),
    ...includeParts(mopheadHydrangea.parts, { offset: [58, -18], scale: 0.4 }),
    ...includeParts(leafyHydrangea.parts, { offset: [-4, -16], scale: 0.52 }),
  ],
};

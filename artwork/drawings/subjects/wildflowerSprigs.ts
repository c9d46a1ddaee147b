import {
  includeParts,
  repeatAlong,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { chamomile } from './wildflowers';

export const chamomileSprig: Subject = {
  id: 'chamomileSprig',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 C-6 40 6 -10 0 -78', width: 2 },
    },
    {
      name: 'branch',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 30 Q26 0 32 -44', width: 1.7 },
      copies: [{}, { offset: [-1, 24], scale: 0.95, isFlipped: true }],
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'lobed', length: 52, width: 20, bend: 0.14 },
      copies: [
        { offset: [-2, 88], rotation: 36 },
        { offset: [-2, 78], rotation: -40, scale: 0.9, isFlipped: true },
        { offset: [1, -12], rotation: -28, scale: 0.7, isFlipped: true },
        { offset: [0, 48], rotation: 44, scale: 0.75 },
      ],
    },
    ...includeParts(
      chamomile.parts,
      { offset: [0, -80], scale: 0.22 },
      { offset: [32, -44], rotation: 10, scale: 0.19 },
      { offset: [-31, -18], rotation: 20, scale: 0.18 },
    ),
  ],
};

const GRASS_STEM = 'M0 100 C-4 30 -4 -30 16 -84';

export const meadowGrass: Subject = {
  id: 'meadowGrass',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'dark blade',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 140, width: 10, bend: 0.2 },
      copies: [
        { offset: [0, 100], rotation: -5, isFlipped: true },
        { offset: [0, 100], rotation: 12, scale: 0.72 },
      ],
    },
    {
      name: 'pale blade',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 120, width: 10, bend: 0.24 },
      copies: [
        { offset: [0, 100], rotation: 3, scale: 1.1 },
        { offset: [0, 100], rotation: -14, scale: 0.75, isFlipped: true },
      ],
    },
    {
      name: 'stem',
      kind: 'stem',
      role: 'paleFoliage',
      tone: -0.3,
      shape: { stroke: GRASS_STEM, width: 1.6 },
    },
    {
      name: 'spikelet',
      kind: 'dot',
      role: 'accent',
      tone: 0.25,
      shape: { blade: 'pointed', length: 25, width: 8, bend: 0.15 },
      copies: repeatAlong({ path: GRASS_STEM, count: 15, start: 0.58, spread: 34, endScale: 0.7 }),
    },
  ],
};

const LARKSPUR_STEM = 'M0 100 C6 40 -6 -20 2 -92';
const LARKSPUR_FLORET: Part[] = [
  {
    name: 'petal',
    kind: 'dot',
    role: 'contrast',
    tone: 0.22,
    shape: { blade: 'round', length: 12, width: 10 },
    copies: repeatAround({ count: 5, center: [0, -11] }),
  },
  { name: 'eye', kind: 'detail', role: 'cream', shape: { radius: 2.4, center: [0, -11] } },
];

export const larkspurSprig: Subject = {
  id: 'larkspurSprig',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    { name: 'stem', kind: 'stem', role: 'foliage', shape: { stroke: LARKSPUR_STEM, width: 2.2 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.1,
      shape: { blade: 'pointed', length: 52, width: 14, bend: 0.16 },
      copies: [
        { offset: [1, 90], rotation: 34 },
        { offset: [2, 76], rotation: -36, isFlipped: true },
        { offset: [2, 58], rotation: 36, scale: 0.85 },
        { offset: [1, 44], rotation: -38, scale: 0.75, isFlipped: true },
      ],
    },
    ...includeParts(
      LARKSPUR_FLORET,
      ...repeatAlong({ path: LARKSPUR_STEM, count: 14, start: 0.44, spread: 66, endScale: 0.45 }),
    ),
  ],
};

import {
  includeParts,
  repeatAlong,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const STEM = 'M0 100 C-10 50 10 0 2 -62';

export const leafSprig: Subject = {
  id: 'leafSprig',
  pixelSize: 520,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      tone: -0.1,
      shape: { stroke: STEM, width: 2.4 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 66, width: 28, bend: 0.12 },
      copies: repeatAlong({ path: STEM, count: 8, start: 0.16, spread: 44, endScale: 0.74 }),
    },
  ],
};

export const eucalyptus: Subject = {
  id: 'eucalyptus',
  pixelSize: 520,
  maxTilt: 180,
  parts: [
    { name: 'stem', kind: 'stem', role: 'wood', tone: 0.2, shape: { stroke: STEM, width: 1.8 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'round', length: 43, width: 35, bend: 0.06 },
      copies: repeatAlong({ path: STEM, count: 11, start: 0.16, spread: 62, endScale: 0.55 }),
    },
  ],
};

const BERRY_STALK: Part[] = [
  {
    name: 'stalk',
    kind: 'stem',
    role: 'wood',
    tone: 0.15,
    shape: { stroke: 'M0 0 Q3 -16 0 -32', width: 1.8 },
  },
  { name: 'berry', kind: 'dot', role: 'contrast', shape: { radius: 9.5, center: [0, -37] } },
  { name: 'reflection', kind: 'highlight', role: 'cream', shape: { radius: 2, center: [-3, -40] } },
];

export const berrySprig: Subject = {
  id: 'berrySprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    { name: 'stem', kind: 'stem', role: 'wood', tone: 0.15, shape: { stroke: STEM, width: 2.4 } },
    ...includeParts(
      BERRY_STALK,
      ...repeatAlong({ path: STEM, count: 10, start: 0.3, spread: 46, endScale: 0.78 }),
    ),
  ],
};

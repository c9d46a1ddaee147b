import { mapRange, offsetPolar } from '@/artwork/engine/core/geometry';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  repeatAlong,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const GOLDEN_ANGLE = 137.5;
const FLORET_COUNT = 34;

function createFloret(role: PaletteRole, tone: number): Part[] {
  return [
    {
      name: 'sepal',
      kind: 'body',
      role,
      tone,
      shape: { outline: 'M0 0 C-14 -6 -14 -17 0 -23 C14 -17 14 -6 0 0 Z' },
      copies: repeatAround({ count: 4 }),
    },
    {
      name: 'crease',
      kind: 'detail',
      role,
      tone: tone - 0.4,
      shape: { blade: 'pointed', length: 13, width: 3 },
      copies: repeatAround({ count: 4 }),
    },
    { name: 'eye', kind: 'detail', role: 'cream', shape: { radius: 2.4 } },
  ];
}

/** Places florets on a Fermat spiral from the rim inwards; `tone` rises towards the top left. */
function createMophead(role: PaletteRole): Part[] {
  const florets = mapRange(FLORET_COUNT, (index, fraction) => {
    const [x, y] = offsetPolar([0, 0], index * GOLDEN_ANGLE, 74 * Math.sqrt(1 - fraction));
    const tone = 0.06 + (index % 3) * 0.16 - (x + y) / 420;
    return includeParts(createFloret(role, tone), {
      offset: [x, y * 0.9],
      rotation: index * 31,
      scale: 0.86 + fraction * 0.22,
    });
  });
  return [
    { name: 'shadow', kind: 'detail', role, tone: -0.45, shape: { radius: 76, radiusY: 68 } },
    ...florets.flat(),
  ];
}

const BLUE_MOPHEAD = createMophead('primary');

export const leafyHydrangea: Subject = {
  id: 'leafyHydrangea',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 72, width: 54, bend: 0.06 },
      copies: [
        { offset: [-40, 36], rotation: -128 },
        { offset: [44, 32], rotation: 122 },
        { offset: [30, -44], rotation: 36, scale: 0.8 },
      ],
    },
    ...BLUE_MOPHEAD,
  ],
};

export const mopheadHydrangea: Subject = {
  id: 'mopheadHydrangea',
  pixelSize: 380,
  maxTilt: 180,
  parts: createMophead('secondary'),
};

export const snowballHydrangea: Subject = {
  id: 'snowballHydrangea',
  pixelSize: 360,
  maxTilt: 180,
  parts: createMophead('blush'),
};

const LEAF_STEM = 'M0 100 C-8 50 8 10 0 -40';

export const hydrangeaLeafSprig: Subject = {
  id: 'hydrangeaLeafSprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      tone: -0.1,
      shape: { stroke: LEAF_STEM, width: 2.6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.08,
      shape: { blade: 'pointed', length: 62, width: 38, bend: 0.08 },
      copies: repeatAlong({ path: LEAF_STEM, count: 6, start: 0.22, spread: 48, endScale: 0.9 }),
    },
  ],
};

const BOXWOOD_STEM = 'M0 100 C10 50 -10 0 2 -76';

export const boxwoodSprig: Subject = {
  id: 'boxwoodSprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    { name: 'stem', kind: 'stem', role: 'foliage', shape: { stroke: BOXWOOD_STEM, width: 1.8 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'round', length: 34, width: 19, bend: 0.08 },
      copies: repeatAlong({
        path: BOXWOOD_STEM,
        count: 15,
        start: 0.12,
        spread: 52,
        endScale: 0.66,
      }),
    },
  ],
};

export const lacecapSprig: Subject = {
  id: 'lacecapSprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q-6 20 0 -80', width: 2 },
    },
    {
      name: 'branch',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-2 0 Q18 -20 26 -50', width: 1.6 },
      copies: [
        {},
        { offset: [-4, 12], scale: 0.95, isFlipped: true },
        { offset: [0, 40], rotation: 6, scale: 0.9 },
      ],
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.15,
      shape: { blade: 'pointed', length: 48, width: 24, bend: 0.1 },
      copies: [
        { offset: [-2, 80], rotation: 42 },
        { offset: [-3, 62], rotation: -42, isFlipped: true },
      ],
    },
    ...includeParts(
      createFloret('primary', 0.3),
      { offset: [0, -80], rotation: 10, scale: 0.8 },
      { offset: [26, -50], rotation: 40, scale: 0.72 },
      { offset: [-29, -38], rotation: 20, scale: 0.76 },
      { offset: [28, -4], scale: 0.62 },
    ),
  ],
};

export const hydrangeaFloret: Subject = {
  id: 'hydrangeaFloret',
  pixelSize: 140,
  maxTilt: 180,
  parts: createFloret('primary', 0.3),
};

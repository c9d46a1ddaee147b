import {
  includeParts,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc, repeatWithStep } from './repeats';

const createBowlParts = (role: Part['role']): Part[] => [
  {
    name: 'powder',
    kind: 'body',
    role,
    shape: { outline: 'M-78 6 Q-50 -22 -26 -56 Q0 -88 26 -56 Q50 -22 78 6 Z' },
  },
  {
    name: 'grain',
    kind: 'detail',
    role,
    tone: 0.6,
    shape: { radius: 2.6 },
    copies: repeatAt([-8, -50], [12, -36], [-26, -24], [-2, -18], [34, -14], [-46, -6]),
  },
  {
    name: 'foot',
    kind: 'body',
    role: 'wood',
    tone: -0.2,
    shape: { outline: 'M-30 56 L30 56 L40 78 L-40 78 Z' },
  },
  {
    name: 'bowl',
    kind: 'body',
    role: 'wood',
    shape: { outline: 'M-92 2 L92 2 C84 46 44 66 0 66 C-44 66 -84 46 -92 2 Z' },
  },
  {
    name: 'engraved petal',
    kind: 'detail',
    role: 'cream',
    shape: { outline: 'M0 14 C10 26 7 36 0 42 C-7 36 -10 26 0 14 Z' },
    copies: repeatWithStep({ count: 6, start: [-55, 0], step: [22, 0] }),
  },
];

const createPuffParts = (role: Part['role']): Part[] => [
  {
    name: 'ray',
    kind: 'body',
    role,
    shape: { blade: 'round', length: 62, width: 26 },
    copies: repeatAround({ count: 7, radius: 16 }),
  },
  {
    name: 'speck',
    kind: 'detail',
    role,
    tone: 0.15,
    shape: { radius: 7 },
    copies: repeatAround({ count: 7, radius: 84, phase: 26 }),
  },
  { name: 'center', kind: 'detail', role, tone: -0.2, shape: { radius: 10 } },
];

const PICHKARI: Part[] = [
  { name: 'plunger', kind: 'stem', role: 'wood', shape: { stroke: 'M0 40 L0 84', width: 7 } },
  {
    name: 'handle',
    kind: 'body',
    role: 'primary',
    shape: { radius: 24, radiusY: 9, center: [0, 88] },
  },
  {
    name: 'nozzle',
    kind: 'body',
    role: 'wood',
    shape: { outline: 'M-15 -48 L-4 -78 L4 -78 L15 -48 Z' },
  },
  {
    name: 'barrel',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-17 -48 L17 -48 L17 54 L-17 54 Z' },
  },
  {
    name: 'chevron',
    kind: 'detail',
    role: 'accent',
    shape: { outline: 'M-16 0 L0 -9 L16 0 L16 9 L0 0 L-16 9 Z' },
    copies: repeatWithStep({ count: 3, start: [0, -22], step: [0, 24] }),
  },
  {
    name: 'collar',
    kind: 'body',
    role: 'primary',
    shape: { outline: 'M-21 -6 L21 -6 L21 6 L-21 6 Z' },
    copies: repeatAt([0, -46], [0, 54]),
  },
  {
    name: 'spray',
    kind: 'body',
    role: 'secondary',
    shape: { blade: 'round', length: 34, width: 13 },
    copies: repeatInArc({ count: 3, startAngle: -36, endAngle: 36, center: [0, -76], radius: 8 }),
  },
];

export const holiPichkari: Subject = {
  id: 'holiPichkari',
  pixelSize: 400,
  maxTilt: 30,
  parts: includeParts(PICHKARI, { rotation: 35 }),
};

export const GULAL_BOWLS = (['primary', 'foliage', 'blush'] as const).map((role): Subject => ({
  id: `${role}GulalBowl`,
  pixelSize: 340,
  maxTilt: 14,
  parts: createBowlParts(role),
}));

export const GULAL_PUFFS = (['primary', 'contrast', 'accent'] as const).map((role): Subject => ({
  id: `${role}GulalPuff`,
  pixelSize: 170,
  maxTilt: 180,
  parts: createPuffParts(role),
}));

export const gulalThali: Subject = {
  id: 'gulalThali',
  pixelSize: 740,
  maxTilt: 0,
  parts: [
    ...includeParts(createPuffParts('secondary'), { offset: [-68, -42], scale: 0.36 }),
    ...includeParts(createPuffParts('blush'), { offset: [-12, -76], rotation: 20, scale: 0.34 }),
    ...includeParts(PICHKARI, { offset: [56, -26], rotation: 26, scale: 0.6 }),
    ...includeParts(createBowlParts('primary'), { offset: [0, 12], scale: 0.66 }),
    {
      name: 'tray',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-104 72 L104 72 Q98 94 78 94 L-78 94 Q-98 94 -104 72 Z' },
    },
    {
      name: 'tray bead',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 3.4 },
      copies: repeatWithStep({ count: 11, start: [-80, 84], step: [16, 0] }),
    },
    ...includeParts(createBowlParts('contrast'), { offset: [-55, 36], scale: 0.48 }),
    ...includeParts(createBowlParts('accent'), { offset: [55, 36], scale: 0.48 }),
    ...includeParts(createBowlParts('foliage'), { offset: [0, 48], scale: 0.33 }),
  ],
};

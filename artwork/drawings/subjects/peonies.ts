import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

const FRILLED_PETAL =
  'M0 0 C-26 -10 -50 -42 -46 -70 Q-46 -84 -33 -85 Q-30 -98 -16 -95 Q-8 -104 2 -96 Q14 -104 22 -93 Q36 -96 38 -83 Q50 -78 47 -64 C46 -38 24 -10 0 0 Z';

function createPetalRow(
  role: PaletteRole,
  { tone, scale }: { tone: number; scale: number },
  copies: Transform[],
): Part {
  return {
    name: 'frilled petal',
    kind: 'petal',
    role,
    tone,
    shape: { outline: FRILLED_PETAL },
    copies: copies.map((copy) => ({ ...copy, scale })),
  };
}

export const cuppedPeony: Subject = {
  id: 'cuppedPeony',
  pixelSize: 430,
  maxTilt: 35,
  parts: [
    createPetalRow(
      'primary',
      { tone: 0.35, scale: 1.04 },
      repeatInArc({ count: 6, startAngle: -104, endAngle: 104, center: [0, 14] }),
    ),
    createPetalRow(
      'primary',
      { tone: 0.3, scale: 0.76 },
      repeatInArc({ count: 3, startAngle: 128, endAngle: 232, center: [0, 24] }),
    ),
    createPetalRow(
      'primary',
      { tone: 0.14, scale: 0.82 },
      repeatInArc({ count: 5, startAngle: -76, endAngle: 76, center: [0, 12] }),
    ),
    createPetalRow(
      'primary',
      { tone: -0.05, scale: 0.5 },
      repeatInArc({ count: 6, startAngle: -80, endAngle: 80, center: [0, 6], radius: 10 }),
    ),
    createPetalRow(
      'primary',
      { tone: -0.25, scale: 0.36 },
      repeatInArc({ count: 5, startAngle: -70, endAngle: 70, center: [0, 4], radius: 8 }),
    ),
    {
      name: 'stamen',
      kind: 'dot',
      role: 'accent',
      shape: { blade: 'round', length: 15, width: 5.5 },
      copies: [
        ...repeatInArc({ count: 9, startAngle: -70, endAngle: 70, center: [0, 2], radius: 14 }),
        ...repeatInArc({ count: 6, startAngle: -60, endAngle: 60, center: [0, 4], radius: 5 }),
      ],
    },
    createPetalRow(
      'primary',
      { tone: 0.12, scale: 0.5 },
      repeatInArc({ count: 4, startAngle: -52, endAngle: 52, center: [0, 42] }),
    ),
    createPetalRow('primary', { tone: 0.36, scale: 0.66 }, [
      { offset: [-16, 58], rotation: -44 },
      { offset: [16, 58], rotation: 44, isFlipped: true },
    ]),
    createPetalRow('primary', { tone: 0.5, scale: 0.58 }, repeatAt([0, 68])),
  ],
};

export const openPeony: Subject = {
  id: 'openPeony',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    createPetalRow('secondary', { tone: 0.25, scale: 1 }, repeatAround({ count: 7 })),
    createPetalRow('secondary', { tone: 0.08, scale: 0.78 }, repeatAround({ count: 6, phase: 26 })),
    createPetalRow('secondary', { tone: -0.1, scale: 0.54 }, repeatAround({ count: 6, phase: 58 })),
    {
      name: 'outer stamen',
      kind: 'dot',
      role: 'accent',
      tone: -0.1,
      shape: { blade: 'round', length: 20, width: 6 },
      copies: repeatAround({ count: 20, radius: 11 }),
    },
    {
      name: 'inner stamen',
      kind: 'dot',
      role: 'accent',
      tone: 0.3,
      shape: { blade: 'round', length: 16, width: 6 },
      copies: repeatAround({ count: 13, phase: 8, radius: 5 }),
    },
    {
      name: 'carpel',
      kind: 'dot',
      role: 'paleFoliage',
      shape: { radius: 4.5, radiusY: 6 },
      copies: repeatAround({ count: 3, radius: 4 }),
    },
  ],
};

export const ranunculus: Subject = {
  id: 'ranunculus',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    ...mapRange(7, (index, fraction): Part => ({
      name: 'petal ring',
      kind: 'petal',
      role: 'blush',
      tone: 0.1 - fraction * 0.55,
      shape: { blade: 'ruffled', length: 56 - index * 6, width: 84 - index * 10.5 },
      copies: repeatAround({
        count: 7 - Math.floor(index / 2),
        phase: index * 23,
        radius: 44 - index * 6.8,
        center: [0, -index],
      }),
    })),
    { name: 'centre', kind: 'body', role: 'paleFoliage', shape: { radius: 10, center: [0, -6] } },
    { name: 'eye', kind: 'dot', role: 'foliage', shape: { radius: 4.5, center: [0, -6] } },
  ],
};

export const waxflower: Subject = {
  id: 'waxflower',
  pixelSize: 140,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'cream',
      shape: { blade: 'ruffled', length: 100, width: 88 },
      copies: repeatAround({ count: 5 }),
    },
    { name: 'centre', kind: 'dot', role: 'secondary', shape: { radius: 24 } },
    {
      name: 'anther',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 7 },
      copies: repeatAround({ count: 7, radius: 32 }),
    },
  ],
};

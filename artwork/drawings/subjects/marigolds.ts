import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

const createMarigoldPetals = (outerRole: PaletteRole, innerRole: PaletteRole): Part[] =>
  [100, 80, 60, 40, 22].map((length, index) => ({
    name: 'petal',
    kind: 'petal',
    role: index < 3 ? outerRole : innerRole,
    tone: 0.2 - index * 0.07,
    shape: { blade: 'ruffled', length, width: 22 + length * 0.22 },
    copies: repeatAround({ count: 16 - index * 2, phase: index * 13 }),
  }));

export const marigold: Subject = {
  id: 'marigold',
  pixelSize: 460,
  maxTilt: 180,
  parts: createMarigoldPetals('primary', 'accent'),
};

export const yellowMarigold: Subject = {
  id: 'yellowMarigold',
  pixelSize: 400,
  maxTilt: 180,
  parts: createMarigoldPetals('accent', 'primary'),
};

export const marigoldBud: Subject = {
  id: 'marigoldBud',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    { name: 'outer petal', kind: 'body', role: 'primary', shape: { radius: 90, scallopCount: 10 } },
    {
      name: 'inner petal',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 66, width: 36 },
      copies: repeatAround({ count: 8 }),
    },
    { name: 'center', kind: 'detail', role: 'secondary', shape: { radius: 20 } },
  ],
};

export const mangoLeaves: Subject = {
  id: 'mangoLeaves',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q-6 40 0 -20', width: 3 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 82, width: 25, bend: 0.12 },
      copies: repeatAlong({ path: 'M0 100 Q-6 40 0 -20', count: 6, start: 0.15, spread: 34 }),
    },
  ],
};

export const pinkLotus: Subject = {
  id: 'pinkLotus',
  pixelSize: 440,
  maxTilt: 16,
  parts: [
    {
      name: 'sepal',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 84, width: 30, bend: -0.1 },
      copies: [
        { offset: [0, 44], rotation: 102 },
        { offset: [0, 44], rotation: -102, isFlipped: true },
      ],
    },
    {
      name: 'outer petal',
      kind: 'petal',
      role: 'secondary',
      tone: -0.05,
      shape: { blade: 'pointed', length: 100, width: 44 },
      copies: repeatInArc({ count: 2, startAngle: -72, endAngle: 72, center: [0, 44] }),
    },
    {
      name: 'back petal',
      kind: 'petal',
      role: 'secondary',
      shape: { blade: 'pointed', length: 112, width: 46 },
      copies: repeatInArc({ count: 2, startAngle: -20, endAngle: 20, center: [0, 44] }),
    },
    {
      name: 'side petal',
      kind: 'petal',
      role: 'secondary',
      tone: 0.3,
      shape: { blade: 'pointed', length: 104, width: 48 },
      copies: repeatInArc({ count: 2, startAngle: -45, endAngle: 45, center: [0, 44] }),
    },
    {
      name: 'front petal',
      kind: 'petal',
      role: 'secondary',
      tone: 0.5,
      shape: { blade: 'pointed', length: 108, width: 56 },
      copies: repeatAt([0, 46]),
    },
  ],
};

export const rangoli: Subject = {
  id: 'rangoli',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    {
      name: 'outer petal',
      kind: 'body',
      role: 'secondary',
      shape: { blade: 'pointed', length: 52, width: 36 },
      copies: repeatAround({ count: 12, radius: 50 }),
    },
    {
      name: 'petal inlay',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'pointed', length: 24, width: 12 },
      copies: repeatAround({ count: 12, radius: 69 }),
    },
    {
      name: 'outer dot',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 4.4 },
      copies: repeatAround({ count: 12, radius: 93, phase: 15 }),
    },
    { name: 'ring', kind: 'body', role: 'contrast', shape: { radius: 63, scallopCount: 12 } },
    {
      name: 'ring dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAround({ count: 24, radius: 56 }),
    },
    { name: 'disc', kind: 'detail', role: 'ink', tone: 0.1, shape: { radius: 49 } },
    {
      name: 'inner petal',
      kind: 'body',
      role: 'primary',
      shape: { blade: 'round', length: 38, width: 24 },
      copies: repeatAround({ count: 8, radius: 10 }),
    },
    {
      name: 'inner inlay',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 17, width: 7 },
      copies: repeatAround({ count: 8, radius: 25 }),
    },
    { name: 'center', kind: 'body', role: 'secondary', shape: { radius: 17, scallopCount: 8 } },
    { name: 'center dot', kind: 'detail', role: 'accent', shape: { radius: 8 } },
  ],
};

export const paisleyMotif: Subject = {
  id: 'paisleyMotif',
  pixelSize: 400,
  maxTilt: 40,
  parts: [
    {
      name: 'outline',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 98 C-74 98 -84 10 -36 -34 C-10 -58 10 -66 -6 -96 C56 -84 72 -20 68 24 C66 70 40 98 0 98 Z',
      },
    },
    {
      name: 'field',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M0 86 C-62 86 -68 14 -28 -24 C-4 -46 16 -56 12 -78 C48 -60 59 -16 56 24 C54 62 34 86 0 86 Z',
      },
    },
    {
      name: 'bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAround({ count: 16, radius: 42, center: [0, 36] }),
    },
    {
      name: 'petal',
      kind: 'body',
      role: 'secondary',
      shape: { blade: 'round', length: 32, width: 20 },
      copies: repeatAround({ count: 8, radius: 2, center: [0, 36] }),
    },
    { name: 'center', kind: 'detail', role: 'accent', shape: { radius: 9, center: [0, 36] } },
    {
      name: 'leaf',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 18, width: 9 },
      copies: repeatAlong({ path: 'M12 -12 Q26 -26 26 -42', count: 5, spread: 50 }),
    },
  ],
};

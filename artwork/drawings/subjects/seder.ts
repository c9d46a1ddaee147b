import { mapRange } from '@/artwork/engine/core/geometry';
import {
  includeParts,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { smallStarOfDavid } from './hanukkah';
import { repeatInArc, repeatWithStep } from './repeats';

const HERB_SPRIG: Part[] = [
  {
    name: 'stalk',
    kind: 'stem',
    role: 'foliage',
    shape: { stroke: 'M0 14 L0 -4', width: 1.2 },
    copies: repeatInArc({ count: 3, startAngle: -30, endAngle: 30 }),
  },
  {
    name: 'leaflet',
    kind: 'detail',
    role: 'foliage',
    shape: { blade: 'lobed', length: 15, width: 12 },
    copies: repeatInArc({ count: 3, startAngle: -58, endAngle: 58, radius: 1 }),
  },
];

export const sederPlate: Subject = {
  id: 'sederPlate',
  pixelSize: 700,
  maxTilt: 0,
  parts: [
    { name: 'rim', kind: 'detail', role: 'contrast', shape: { radius: 97, scallopCount: 24 } },
    {
      name: 'rim bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 1.8 },
      copies: repeatAround({ count: 48, radius: 93 }),
    },
    { name: 'well', kind: 'detail', role: 'accent', shape: { radius: 87 } },
    {
      name: 'dish',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 25 },
      copies: repeatAround({ count: 6, radius: 57 }),
    },
    {
      name: 'dish well',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 21 },
      copies: repeatAround({ count: 6, radius: 57 }),
    },
    {
      name: 'rim leaf',
      kind: 'detail',
      role: 'contrast',
      shape: { blade: 'pointed', length: 12, width: 5 },
      copies: repeatAround({ count: 6, radius: 71, phase: 30 }),
    },
    { name: 'center', kind: 'detail', role: 'cream', shape: { radius: 24, scallopCount: 12 } },
    ...includeParts(smallStarOfDavid.parts, { scale: 0.21 }),
    {
      name: 'horseradish root',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-13 -46 Q-6 -62 3 -66 Q10 -65 10 -58 Q2 -50 -13 -46 Z' },
    },
    {
      name: 'horseradish top',
      kind: 'detail',
      role: 'foliage',
      shape: { blade: 'pointed', length: 10, width: 4 },
      copies: repeatInArc({ count: 3, startAngle: 5, endAngle: 85, center: [7, -63] }),
    },
    {
      name: 'shank bone',
      kind: 'detail',
      role: 'accent',
      shape: {
        outline:
          'M41 -24 Q48 -30 52 -37 C50 -46 60 -46 60 -39 C68 -39 66 -29 58 -31 Q51 -26 46 -19 C48 -11 38 -11 39 -17 C31 -17 34 -27 41 -24 Z',
      },
    },
    {
      name: 'charoset',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M34 35 Q36 24 43 22 Q49 12 56 22 Q63 25 65 35 Q50 44 34 35 Z' },
    },
    {
      name: 'walnut',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 1.5 },
      copies: repeatAt([43, 29], [50, 23], [56, 29], [49, 33], [40, 35], [58, 35]),
    },
    {
      name: 'romaine',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'ruffled', length: 33, width: 20 },
      copies: [{ offset: [-9, 70], rotation: 35 }],
    },
    ...includeParts(HERB_SPRIG, { offset: [-49, 29] }),
    {
      name: 'egg',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-49 -43 C-39 -43 -32 -15 -49 -15 C-66 -15 -59 -43 -49 -43 Z' },
    },
  ],
};

export const matzahSquare: Subject = {
  id: 'matzahSquare',
  pixelSize: 380,
  maxTilt: 24,
  parts: [
    {
      name: 'lower sheet',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-70 -70 L70 -70 L70 70 L-70 70 Z' },
      copies: [{ rotation: 12 }],
    },
    {
      name: 'top sheet',
      kind: 'detail',
      role: 'accent',
      shape: {
        outline:
          'M-70 -70 Q-36 -74 0 -70 Q36 -67 70 -71 Q74 -34 70 0 Q68 36 71 70 Q34 74 0 70 Q-34 68 -70 71 Q-74 34 -70 0 Q-67 -36 -70 -70 Z',
      },
    },
    {
      name: 'perforation',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.2, radiusY: 1.5 },
      copies: mapRange(8, (row) =>
        repeatWithStep({ count: 10, start: [-56, -56 + row * 16], step: [12.4, 0] }),
      ).flat(),
    },
    {
      name: 'blister',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-5 0 L5 0', width: 3.5 },
      copies: repeatAt([-38, -48], [22, -32], [-14, -16], [44, 0], [-42, 16], [8, 32], [38, 48]),
    },
  ],
};

export const kiddushCup: Subject = {
  id: 'kiddushCup',
  pixelSize: 420,
  maxTilt: 10,
  parts: [
    {
      name: 'saucer',
      kind: 'body',
      role: 'contrast',
      shape: { radius: 56, radiusY: 10, center: [0, 88] },
    },
    {
      name: 'stem',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-7 10 L7 10 Q4 66 34 80 L34 86 L-34 86 L-34 80 Q-4 66 -7 10 Z' },
    },
    {
      name: 'knop',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 14, radiusY: 8, center: [0, 40] },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-50 -86 L50 -86 Q42 -60 44 -28 C44 8 20 22 0 22 C-20 22 -44 8 -44 -28 Q-42 -60 -50 -86 Z',
      },
    },
    {
      name: 'band',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-47 -74 Q0 -64 47 -74 L45 -61 Q0 -51 -45 -61 Z' },
    },
    {
      name: 'rim',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 50, radiusY: 9, center: [0, -86] },
    },
    {
      name: 'wine',
      kind: 'detail',
      role: 'contrast',
      shape: { radius: 44, radiusY: 6, center: [0, -85] },
    },
    ...includeParts(smallStarOfDavid.parts, { offset: [-2, -20], scale: 0.27 }),
  ],
};

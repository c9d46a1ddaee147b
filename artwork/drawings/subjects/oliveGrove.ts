import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { halvedFig, WHOLE_FIG } from './figsAndGrapes';

function createOlive(role: PaletteRole): Part[] {
  return [
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 0 Q2 -6 0 -14', width: 1.4 },
    },
    {
      name: 'olive',
      kind: 'body',
      role,
      tone: -0.2,
      shape: { radius: 9.5, radiusY: 13, center: [0, -25] },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role,
      tone: 0.6,
      shape: { stroke: 'M-4 -32 Q-7 -27 -5 -22', width: 2 },
    },
  ];
}

const OLIVE_STEM = 'M0 100 C-10 50 10 0 2 -56';

export const oliveLeafSprig: Subject = {
  id: 'oliveLeafSprig',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    { name: 'stem', kind: 'stem', role: 'wood', shape: { stroke: OLIVE_STEM, width: 2 } },
    {
      name: 'pale leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 54, width: 14, bend: -0.1 },
      copies: repeatAlong({ path: OLIVE_STEM, count: 7, start: 0.2, spread: -28, endScale: 0.8 }),
    },
    {
      name: 'dark leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 58, width: 15, bend: 0.1 },
      copies: repeatAlong({ path: OLIVE_STEM, count: 9, start: 0.12, spread: 42, endScale: 0.8 }),
    },
  ],
};

export const fruitingOliveSprig: Subject = {
  id: 'fruitingOliveSprig',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    ...oliveLeafSprig.parts,
    ...includeParts(
      createOlive('primary'),
      { offset: [0, 28], rotation: -62 },
      { offset: [3, -24], rotation: 52, scale: 0.9 },
    ),
    ...includeParts(createOlive('accent'), { offset: [-2, 56], rotation: 66, scale: 0.95 }),
  ],
};

const OLIVE_TWIG = 'M-70 -4 C-40 -30 0 -30 34 -18';

export const oliveCluster: Subject = {
  id: 'oliveCluster',
  pixelSize: 380,
  maxTilt: 40,
  parts: [
    { name: 'twig', kind: 'stem', role: 'wood', shape: { stroke: OLIVE_TWIG, width: 2.6 } },
    {
      name: 'pale leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'round', length: 50, width: 15, bend: 0.14 },
      copies: [
        { offset: [-52, -16], rotation: 18 },
        { offset: [0, -26], rotation: 40 },
        { offset: [24, -21], rotation: 128 },
      ],
    },
    {
      name: 'dark leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'round', length: 54, width: 16, bend: 0.12 },
      copies: [
        { offset: [-28, -25], rotation: 32 },
        { offset: [32, -19], rotation: 78 },
        { offset: [-56, -13], rotation: 176, scale: 0.85 },
      ],
    },
    ...includeParts(
      createOlive('accent'),
      { offset: [-28, -25], rotation: 194, scale: 1.5 },
      { offset: [12, -24], rotation: 164, scale: 1.45 },
    ),
    ...includeParts(createOlive('primary'), { offset: [-8, -26], rotation: 180, scale: 1.95 }),
  ],
};

const LAVENDER_STALK: Part[] = [
  {
    name: 'stem',
    kind: 'stem',
    role: 'foliage',
    tone: 0.15,
    shape: { stroke: 'M0 0 Q-3 -90 0 -180', width: 1.7 },
  },
  {
    name: 'side bud',
    kind: 'dot',
    role: 'contrast',
    tone: -0.1,
    shape: { blade: 'round', length: 15, width: 8 },
    copies: mapRange(7, (index) =>
      [-52, 52].map((rotation): Transform => ({
        offset: [-1, -104 - index * 12],
        rotation,
        scale: 1.05 - index * 0.06,
      })),
    ).flat(),
  },
  {
    name: 'front bud',
    kind: 'dot',
    role: 'contrast',
    tone: 0.3,
    shape: { blade: 'round', length: 13, width: 8 },
    copies: repeatAlong({ path: 'M-1 -106 L0 -182', count: 8, spread: 8, endScale: 0.8 }),
  },
];

export const lavenderBunch: Subject = {
  id: 'lavenderBunch',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    ...includeParts(
      LAVENDER_STALK,
      { offset: [0, 100], rotation: -12, scale: 0.86 },
      { offset: [0, 100], rotation: 13, scale: 0.8 },
      { offset: [0, 100] },
    ),
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 56, width: 8, bend: 0.14 },
      copies: [
        { offset: [0, 96], rotation: 22 },
        { offset: [0, 92], rotation: -24, isFlipped: true },
        { offset: [0, 64], rotation: 22, scale: 0.7 },
        { offset: [0, 60], rotation: -22, scale: 0.7, isFlipped: true },
      ],
    },
  ],
};

export const oliveBlossom: Subject = {
  id: 'oliveBlossom',
  pixelSize: 140,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'cream',
      shape: { blade: 'round', length: 100, width: 78 },
      copies: repeatAround({ count: 4 }),
    },
    { name: 'centre', kind: 'dot', role: 'accent', shape: { radius: 22 } },
  ],
};

export const oliveAmphora: Subject = {
  id: 'oliveAmphora',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    ...includeParts(
      lavenderBunch.parts,
      { offset: [-20, -66], rotation: -14, scale: 0.72 },
      { offset: [22, -66], rotation: 16, scale: 0.72 },
    ),
    ...includeParts(
      fruitingOliveSprig.parts,
      { offset: [-62, -28], rotation: -68, scale: 0.68 },
      { offset: [62, -28], rotation: 68, scale: 0.68, isFlipped: true },
      { offset: [-42, -58], rotation: -36, scale: 0.68, isFlipped: true },
      { offset: [44, -58], rotation: 38, scale: 0.68 },
      { offset: [0, -70], scale: 0.72 },
    ),
    {
      name: 'handle',
      kind: 'stem',
      role: 'blush',
      tone: -0.3,
      shape: { stroke: 'M20 10 C56 0 62 30 44 48', width: 6 },
      copies: MIRRORED,
    },
    {
      name: 'amphora',
      kind: 'body',
      role: 'blush',
      shape: {
        outline:
          'M-22 0 L22 0 Q16 18 28 28 C66 52 52 100 22 126 L28 136 L-28 136 L-22 126 C-52 100 -66 52 -28 28 Q-16 18 -22 0 Z',
      },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'blush',
      tone: -0.2,
      shape: { outline: 'M-28 -7 L28 -7 Q31 0 25 4 L-25 4 Q-31 0 -28 -7 Z' },
    },
    {
      name: 'upper band',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-45 50 Q0 60 45 50', width: 2.2 },
    },
    {
      name: 'lower band',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-48 78 Q0 90 48 78', width: 2.2 },
    },
    {
      name: 'painted leaf',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 13, width: 5 },
      copies: repeatAlong({ path: 'M-44 65 Q0 76 36 66', count: 14, spread: 36 }),
    },
    {
      name: 'painted dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 1.8 },
      copies: repeatAlong({ path: 'M-32 40 Q0 48 32 40', count: 8 }),
    },
    ...includeParts(
      oliveLeafSprig.parts,
      { offset: [-68, 122], rotation: -84, scale: 0.42 },
      { offset: [72, 122], rotation: 84, scale: 0.42 },
    ),
    ...includeParts(
      WHOLE_FIG,
      { offset: [-54, 116], rotation: -10, scale: 0.32 },
      { offset: [66, 119], rotation: 14, scale: 0.28 },
    ),
    ...includeParts(halvedFig.parts, { offset: [38, 120], rotation: 4, scale: 0.32 }),
  ],
};

import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const smallStarOfDavid: Subject = {
  id: 'smallStarOfDavid',
  pixelSize: 160,
  maxTilt: 10,
  parts: [
    {
      name: 'triangle',
      kind: 'detail',
      role: 'secondary',
      tone: -0.15,
      shape: { stroke: 'M0 -90 L78 45 L-78 45 L0 -90', width: 14 },
      copies: repeatAround({ count: 2 }),
    },
  ],
};

const STAR_OF_DAVID: Part[] = [
  {
    name: 'triangle',
    kind: 'detail',
    role: 'accent',
    shape: { stroke: 'M0 -90 L78 45 L-78 45 L0 -90', width: 11 },
    copies: repeatAround({ count: 2 }),
  },
];

export const starOfDavidMedallion: Subject = {
  id: 'starOfDavidMedallion',
  pixelSize: 420,
  maxTilt: 10,
  parts: [
    { name: 'rim', kind: 'body', role: 'secondary', shape: { radius: 94, scallopCount: 18 } },
    { name: 'disc', kind: 'body', role: 'primary', tone: -0.2, shape: { radius: 80 } },
    {
      name: 'rim bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAround({ count: 18, radius: 88, phase: 10 }),
    },
    ...includeParts(STAR_OF_DAVID, { scale: 0.72 }),
    {
      name: 'center petal',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 20, width: 10 },
      copies: repeatAround({ count: 6, radius: 2 }),
    },
    {
      name: 'bead',
      kind: 'detail',
      role: 'secondary',
      shape: { radius: 5 },
      copies: repeatAround({ count: 6, radius: 58, phase: 30 }),
    },
  ],
};

export const oliveBough: Subject = {
  id: 'oliveBough',
  pixelSize: 480,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 100 Q-10 20 0 -60', width: 2.6 },
    },
    {
      name: 'back leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 50, width: 16, bend: 0.1 },
      copies: repeatAlong({ path: 'M0 100 Q-10 20 0 -60', count: 6, start: 0.26, spread: 24 }),
    },
    {
      name: 'front leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 50, width: 16, bend: 0.1 },
      copies: repeatAlong({
        path: 'M0 100 Q-10 20 -2 -44',
        count: 8,
        start: 0.14,
        spread: 50,
        endScale: 0.8,
      }),
    },
    {
      name: 'olive',
      kind: 'dot',
      role: 'primary',
      tone: -0.1,
      shape: { radius: 6.5, radiusY: 9 },
      copies: [
        { offset: [9, 46], rotation: -30 },
        { offset: [-16, 14], rotation: 30 },
        { offset: [8, -16], rotation: -30 },
      ],
    },
  ],
};

const BRANCH_CANDLE: Part[] = [
  {
    name: 'candle',
    kind: 'body',
    role: 'secondary',
    tone: 0.2,
    shape: { outline: 'M-4 -32 L4 -32 L4 0 L-4 0 Z' },
  },
  {
    name: 'candle stripe',
    kind: 'detail',
    role: 'primary',
    shape: { stroke: 'M-3 0 L3 -4', width: 1.8 },
    copies: repeatAt([0, -8], [0, -16], [0, -24]),
  },
  {
    name: 'flame',
    kind: 'body',
    role: 'accent',
    tone: 0.1,
    shape: { outline: 'M0 -57 C10 -43 8 -34 0 -34 C-8 -34 -9 -44 0 -57 Z' },
  },
  {
    name: 'flame core',
    kind: 'detail',
    role: 'cream',
    shape: { radius: 2.3, radiusY: 4.4, center: [0, -40] },
  },
  {
    name: 'cup',
    kind: 'body',
    role: 'accent',
    tone: -0.1,
    shape: { outline: 'M0 -4 L10 -4 Q9 8 3 10 L-3 10 Q-9 8 -10 -4 L0 -4 Z' },
  },
];

export const menorah: Subject = {
  id: 'menorah',
  pixelSize: 750,
  maxTilt: 0,
  parts: [
    {
      name: 'outer branch pair',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 66 C55 66 100 24 100 -30 L92 -30 C92 20 51 58 0 58 C-51 58 -92 20 -92 -30 L-100 -30 C-100 24 -55 66 0 66 Z',
      },
    },
    {
      name: 'third branch pair',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 43 C42 43 76 11 76 -30 L68 -30 C68 7 38 35 0 35 C-38 35 -68 7 -68 -30 L-76 -30 C-76 11 -42 43 0 43 Z',
      },
    },
    {
      name: 'second branch pair',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 21 C29 21 52 -2 52 -30 L44 -30 C44 -6 24 13 0 13 C-24 13 -44 -6 -44 -30 L-52 -30 C-52 -2 -29 21 0 21 Z',
      },
    },
    {
      name: 'inner branch pair',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 0 C16 0 28 -13 28 -30 L20 -30 C20 -17 11 -8 0 -8 C-11 -8 -20 -17 -20 -30 L-28 -30 C-28 -13 -16 0 0 0 Z',
      },
    },
    {
      name: 'branch bead',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 5 },
      copies: repeatAt(
        [68, 35],
        [-68, 35],
        [51, 19],
        [-51, 19],
        [34, 3],
        [-34, 3],
        [89, 6],
        [-89, 6],
        [37, 55],
        [-37, 55],
      ),
    },
    {
      name: 'shaft',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 -48 L4.5 -48 L5.5 76 Q10 94 40 98 L40 102 L-40 102 L-40 98 Q-10 94 -5.5 76 L-4.5 -48 L0 -48 Z',
      },
    },
    {
      name: 'plinth',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 100 L46 100 L50 112 L-50 112 L-46 100 L0 100 Z' },
    },
    {
      name: 'plinth bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2 },
      copies: repeatAlong({ path: 'M-38 106 L38 106', count: 9 }),
    },
    {
      name: 'knop',
      kind: 'dot',
      role: 'secondary',
      shape: { radius: 9, radiusY: 5 },
      copies: repeatAt([0, 78], [0, -20]),
    },
    {
      name: 'medallion rim',
      kind: 'body',
      role: 'accent',
      shape: { radius: 20, center: [0, 40], scallopCount: 12 },
    },
    {
      name: 'medallion',
      kind: 'detail',
      role: 'primary',
      tone: -0.25,
      shape: { radius: 16.5, center: [0, 40] },
    },
    ...includeParts(STAR_OF_DAVID, { offset: [0, 40], scale: 0.15 }),
    ...includeParts(
      BRANCH_CANDLE,
      { offset: [0, -55] },
      { offset: [-96, -36] },
      { offset: [-72, -36] },
      { offset: [-48, -36] },
      { offset: [-24, -36] },
      { offset: [24, -36] },
      { offset: [48, -36] },
      { offset: [72, -36] },
      { offset: [96, -36] },
    ),
  ],
};

import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import {
  arecaFrond,
  monsteraFrond,
  pinkHibiscus,
  plumeriaBloom,
  scarletHibiscus,
} from './tropicalPlants';

export const wadingFlamingo: Subject = {
  id: 'wadingFlamingo',
  pixelSize: 460,
  maxTilt: 8,
  parts: [
    {
      name: 'standing leg',
      kind: 'stem',
      role: 'primary',
      shape: { stroke: 'M-6 14 L-4 58 L-6 102 L8 104', width: 2.8 },
    },
    {
      name: 'raised leg',
      kind: 'stem',
      role: 'primary',
      shape: { stroke: 'M-14 14 L-40 50 L4 60 L8 70', width: 2.8 },
    },
    {
      name: 'tail feather',
      kind: 'petal',
      role: 'primary',
      tone: 0.2,
      shape: { blade: 'pointed', length: 34, width: 14 },
      copies: [-124, -104].map((rotation) => ({ rotation, offset: [-40, -4] })),
    },
    {
      name: 'body',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-50 0 C-38 -36 2 -36 18 -18 C34 -16 28 -36 18 -52 C0 -82 14 -106 36 -104 C50 -102 56 -92 52 -82 Q44 -76 36 -84 C24 -90 22 -76 32 -58 C54 -22 44 18 0 22 Q-30 22 -50 0 Z',
      },
    },
    {
      name: 'wing feather',
      kind: 'petal',
      role: 'primary',
      tone: 0.3,
      shape: { blade: 'pointed', length: 54, width: 18 },
      copies: [-108, -94, -80].map((rotation) => ({ rotation, offset: [12, -6] })),
    },
    {
      name: 'shoulder',
      kind: 'body',
      role: 'secondary',
      tone: 0.2,
      shape: { radius: 16, radiusY: 13, center: [4, -7] },
    },
    {
      name: 'beak',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M50 -95 Q68 -88 62 -64 Q56 -76 45 -81 Z' },
    },
    {
      name: 'beak tip',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M63 -82 Q66 -72 62 -62 Q58 -72 53 -76 Z' },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 2.2, center: [41, -94] } },
  ],
};

export const flamingoLagoon: Subject = {
  id: 'flamingoLagoon',
  pixelSize: 800,
  maxTilt: 4,
  parts: [
    ...includeParts(
      arecaFrond.parts,
      { offset: [-58, 28], rotation: -22, scale: 0.7 },
      { offset: [62, 30], rotation: 22, scale: 0.68, isFlipped: true },
    ),
    ...includeParts(
      monsteraFrond.parts,
      { offset: [-68, 62], rotation: -48, scale: 0.42 },
      { offset: [70, 64], rotation: 50, scale: 0.4 },
    ),
    {
      name: 'pool',
      kind: 'body',
      role: 'contrast',
      tone: 0.2,
      shape: { radius: 78, radiusY: 13, center: [0, 92] },
    },
    {
      name: 'ripple',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-14 0 Q0 3 14 0', width: 1.4 },
      copies: repeatAt([-2, 98], [20, 90]),
    },
    ...includeParts(wadingFlamingo.parts, { offset: [0, -10] }),
    ...includeParts(scarletHibiscus.parts, { offset: [-56, 80], rotation: -30, scale: 0.27 }),
    ...includeParts(pinkHibiscus.parts, { offset: [66, 84], rotation: 20, scale: 0.21 }),
    ...includeParts(
      plumeriaBloom.parts,
      { offset: [42, 92], scale: 0.14 },
      { offset: [-82, 92], rotation: 20, scale: 0.12 },
    ),
  ],
};

const COCONUT_PALM: Part[] = [
  {
    name: 'trunk',
    kind: 'body',
    role: 'wood',
    tone: 0.2,
    shape: { outline: 'M-26 92 Q-24 10 -4 -46 L5 -44 Q-10 14 -8 92 Z' },
  },
  {
    name: 'trunk ring',
    kind: 'detail',
    role: 'wood',
    tone: -0.3,
    shape: { stroke: 'M-5 0 Q0 3 5 1', width: 1.6 },
    copies: repeatAt([-17, 72], [-16, 54], [-14, 36], [-12, 18], [-9, 0], [-5, -18]),
  },
  {
    name: 'back frond',
    kind: 'body',
    role: 'foliage',
    tone: -0.1,
    shape: { outline: 'M0 0 C16 -28 54 -26 70 8 L56 -2 L54 6 L43 -5 L39 4 L29 -6 L24 3 L16 -4 Z' },
    copies: [
      { offset: [0, -48], rotation: -52, scale: 0.85 },
      { offset: [0, -48], rotation: 52, scale: 0.85, isFlipped: true },
      { offset: [0, -46], rotation: 32, scale: 0.85 },
      { offset: [0, -46], rotation: -32, scale: 0.85, isFlipped: true },
    ],
  },
  {
    name: 'front frond',
    kind: 'body',
    role: 'foliage',
    tone: 0.2,
    shape: { outline: 'M0 0 C16 -28 54 -26 70 8 L56 -2 L54 6 L43 -5 L39 4 L29 -6 L24 3 L16 -4 Z' },
    copies: [
      { offset: [0, -48], rotation: -10 },
      { offset: [0, -48], rotation: 10, isFlipped: true },
    ],
  },
  {
    name: 'coconut',
    kind: 'dot',
    role: 'wood',
    tone: -0.2,
    shape: { radius: 7 },
    copies: repeatAt([-7, -42], [7, -41], [0, -33]),
  },
];

export const palmIsland: Subject = {
  id: 'palmIsland',
  pixelSize: 700,
  maxTilt: 4,
  parts: [
    ...includeParts(
      COCONUT_PALM,
      { offset: [-44, 18], scale: 0.72, isFlipped: true },
      { offset: [26, -8] },
    ),
    {
      name: 'sand',
      kind: 'body',
      role: 'accent',
      tone: 0.45,
      shape: { outline: 'M-88 96 C-50 62 50 62 88 96 Z' },
    },
    ...includeParts(monsteraFrond.parts, { offset: [40, 68], rotation: 40, scale: 0.24 }),
    ...includeParts(scarletHibiscus.parts, { offset: [24, 78], scale: 0.17 }),
    ...includeParts(plumeriaBloom.parts, { offset: [-38, 82], scale: 0.12 }),
  ],
};

export const coconutCooler: Subject = {
  id: 'coconutCooler',
  pixelSize: 420,
  maxTilt: 14,
  parts: [
    {
      name: 'straw',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-14 0 L-32 -66 L-58 -76', width: 7 },
    },
    {
      name: 'parasol stick',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M18 0 L44 -66', width: 3 },
    },
    {
      name: 'shell',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-68 0 C-84 112 84 112 68 0 Z' },
    },
    {
      name: 'fiber',
      kind: 'detail',
      role: 'wood',
      tone: 0.45,
      shape: { stroke: 'M0 0 L2 12', width: 2.2 },
      copies: repeatAt([-46, 32], [-26, 50], [-4, 60], [20, 54], [42, 36], [-12, 34], [16, 32]),
    },
    { name: 'flesh', kind: 'body', role: 'cream', shape: { radius: 68, radiusY: 19 } },
    { name: 'drink', kind: 'detail', role: 'secondary', shape: { radius: 54, radiusY: 11 } },
    {
      name: 'straw base',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-14 0 L-22 -30', width: 7 },
    },
    {
      name: 'parasol',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-44 10 L0 -20 L44 10 Q0 20 -44 10 Z' },
      copies: [{ offset: [42, -60], rotation: 22 }],
    },
    {
      name: 'parasol panel',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-16 14 L0 -20 L16 14 Z' },
      copies: [{ offset: [42, -60], rotation: 22 }],
    },
    ...includeParts(pinkHibiscus.parts, { offset: [56, 10], scale: 0.32 }),
  ],
};

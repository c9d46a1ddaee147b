import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const PEG: Part[] = [
  {
    name: 'peg',
    kind: 'body',
    role: 'wood',
    tone: 0.4,
    shape: { outline: 'M-5 -18 L5 -18 L6 16 L-6 16 Z' },
  },
];

const HEART =
  'M0 -44 C30 -104 108 -70 90 -6 C78 34 30 62 0 90 C-30 62 -78 34 -90 -6 C-108 -70 -30 -104 0 -44 Z';

export const heart: Subject = {
  id: 'heart',
  pixelSize: 200,
  maxTilt: 25,
  parts: [{ name: 'heart', kind: 'body', role: 'primary', shape: { outline: HEART } }],
};

export const bodysuit: Subject = {
  id: 'bodysuit',
  pixelSize: 440,
  maxTilt: 14,
  parts: [
    {
      name: 'sleeve',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M40 -78 L90 -48 L70 -14 L40 -30 Z' },
      copies: MIRRORED,
    },
    {
      name: 'body',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-24 -82 Q0 -58 24 -82 L48 -74 L46 46 Q18 54 16 88 L-16 88 Q-18 54 -46 46 L-48 -74 Z',
      },
    },
    {
      name: 'collar',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-23 -79 Q0 -55 23 -79', width: 6 },
    },
    {
      name: 'heart',
      kind: 'detail',
      role: 'cream',
      shape: { outline: HEART },
      copies: [{ offset: [0, -14], scale: 0.24 }],
    },
    {
      name: 'snap',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAt([-8, 79], [8, 79]),
    },
    ...includeParts(PEG, ...repeatAt([-38, -86], [38, -86])),
  ],
};

const SOCK: Part[] = [
  {
    name: 'sock',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-22 -70 L22 -70 L22 4 L44 26 C62 50 34 74 12 56 L-16 30 Q-24 22 -22 4 Z' },
  },
  {
    name: 'cuff',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-25 -74 L25 -74 L25 -52 L-25 -52 Z' },
  },
  {
    name: 'stripe',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M-19 0 L19 0', width: 5 },
    copies: repeatAt([0, -36], [0, -18]),
  },
  {
    name: 'toe',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M44 26 C62 50 34 74 12 56 Q20 32 44 26 Z' },
  },
  ...includeParts(PEG, { offset: [0, -84] }),
];

export const socks: Subject = {
  id: 'socks',
  pixelSize: 400,
  maxTilt: 14,
  parts: [...includeParts(SOCK, ...repeatAt([-52, 0], [52, 0]))],
};

export const dungarees: Subject = {
  id: 'dungarees',
  pixelSize: 440,
  maxTilt: 14,
  parts: [
    {
      name: 'strap',
      kind: 'body',
      role: 'contrast',
      tone: -0.2,
      shape: { outline: 'M18 -84 L32 -84 L30 -40 L16 -40 Z' },
      copies: MIRRORED,
    },
    {
      name: 'trousers',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-34 -48 L34 -48 Q34 -12 50 -6 L58 82 L12 82 L0 34 L-12 82 L-58 82 L-50 -6 Q-34 -12 -34 -48 Z',
      },
    },
    {
      name: 'cuff',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M9 74 L60 74 L61 90 L11 90 Z' },
      copies: MIRRORED,
    },
    {
      name: 'pocket',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-17 -22 L17 -22 C20 12 -20 12 -17 -22 Z' },
    },
    {
      name: 'button',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 4.6, center: [23, -38] },
      copies: MIRRORED,
    },
    ...includeParts(PEG, ...repeatAt([-25, -90], [25, -90])),
  ],
};

export const bib: Subject = {
  id: 'bib',
  pixelSize: 400,
  maxTilt: 14,
  parts: [
    {
      name: 'frill',
      kind: 'body',
      role: 'cream',
      shape: { radius: 76, radiusY: 72, scallopCount: 16 },
    },
    { name: 'bib', kind: 'body', role: 'accent', tone: 0.15, shape: { radius: 65, radiusY: 61 } },
    {
      name: 'neckband',
      kind: 'body',
      role: 'cream',
      shape: { radius: 27, radiusY: 22, center: [0, -44] },
    },
    {
      name: 'heart',
      kind: 'body',
      role: 'primary',
      shape: { outline: HEART },
      copies: [{ offset: [0, 16], scale: 0.26 }],
    },
    ...includeParts(PEG, { offset: [0, -82] }),
  ],
};

export const cardigan: Subject = {
  id: 'cardigan',
  pixelSize: 440,
  maxTilt: 14,
  parts: [
    {
      name: 'sleeve',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: { outline: 'M42 -66 Q80 -48 96 26 L70 34 L44 -16 Z' },
      copies: MIRRORED,
    },
    {
      name: 'body',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-22 -72 Q0 -56 22 -72 L48 -64 L52 58 L-52 58 L-48 -64 Z' },
    },
    {
      name: 'hem',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-53 50 L53 50 L53 64 L-53 64 Z' },
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M0 -58 L22 -74 C48 -58 20 -28 0 -58 Z' },
      copies: MIRRORED,
    },
    {
      name: 'button',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 5.5 },
      copies: repeatAt([0, -28], [0, 0], [0, 28]),
    },
    ...includeParts(PEG, ...repeatAt([-41, -76], [41, -76])),
  ],
};

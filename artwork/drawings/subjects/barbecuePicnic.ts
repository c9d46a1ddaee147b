import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { GINGHAM_CLOTH, LEMON_WHEEL } from './barbecueTrim';
import { repeatWithStep } from './repeats';

export const picnicHamper: Subject = {
  id: 'picnicHamper',
  pixelSize: 560,
  maxTilt: 8,
  parts: [
    {
      name: 'baguette',
      kind: 'body',
      role: 'secondary',
      tone: 0.2,
      shape: {
        outline:
          'M0 -60 L0 -60 Q13 -60 13 -47 L13 37 Q13 50 0 50 L0 50 Q-13 50 -13 37 L-13 -47 Q-13 -60 0 -60 Z',
      },
      copies: [{ offset: [42, -28], rotation: 22 }],
    },
    {
      name: 'baguette score',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-6 2 L6 -2', width: 3.5 },
      copies: repeatAt([58, -68], [52, -53], [46, -38]),
    },
    {
      name: 'bottle',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline: 'M-7 -62 L7 -62 L7 -36 Q18 -30 18 -14 L18 40 L-18 40 L-18 -14 Q-18 -30 -7 -36 Z',
      },
      copies: [{ offset: [-40, -24], rotation: -14 }],
    },
    {
      name: 'bottle cap',
      kind: 'dot',
      role: 'accent',
      shape: {
        outline:
          'M-6 -66 L6 -66 Q9 -66 9 -63 L9 -55 Q9 -52 6 -52 L-6 -52 Q-9 -52 -9 -55 L-9 -63 Q-9 -66 -6 -66 Z',
      },
      copies: [{ offset: [-40, -24], rotation: -14 }],
    },
    { name: 'apple', kind: 'body', role: 'primary', shape: { radius: 20, center: [2, -18] } },
    {
      name: 'handle',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-74 0 C-80 -138 80 -138 74 0 L64 0 C68 -122 -68 -122 -64 0 Z' },
    },
    {
      name: 'basket',
      kind: 'body',
      role: 'wood',
      tone: 0.25,
      shape: { outline: 'M-90 0 L90 0 L78 80 Q76 92 62 92 L-62 92 Q-76 92 -78 80 Z' },
    },
    {
      name: 'upper weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.15,
      shape: { outline: 'M-5 0 L5 0 Q8 0 8 3 L8 5 Q8 8 5 8 L-5 8 Q-8 8 -8 5 L-8 3 Q-8 0 -5 0 Z' },
      copies: repeatWithStep({ count: 7, start: [-72, 24], step: [24, 0] }),
    },
    {
      name: 'middle weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.15,
      shape: { outline: 'M-5 0 L5 0 Q8 0 8 3 L8 5 Q8 8 5 8 L-5 8 Q-8 8 -8 5 L-8 3 Q-8 0 -5 0 Z' },
      copies: repeatWithStep({ count: 6, start: [-60, 41], step: [24, 0] }),
    },
    {
      name: 'lower weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.15,
      shape: { outline: 'M-5 0 L5 0 Q8 0 8 3 L8 5 Q8 8 5 8 L-5 8 Q-8 8 -8 5 L-8 3 Q-8 0 -5 0 Z' },
      copies: repeatWithStep({ count: 7, start: [-69, 58], step: [23, 0] }),
    },
    {
      name: 'bottom weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.15,
      shape: { outline: 'M-5 0 L5 0 Q8 0 8 3 L8 5 Q8 8 5 8 L-5 8 Q-8 8 -8 5 L-8 3 Q-8 0 -5 0 Z' },
      copies: repeatWithStep({ count: 6, start: [-58, 75], step: [23, 0] }),
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'wood',
      shape: {
        outline:
          'M-88 -6 L88 -6 Q96 -6 96 2 L96 4 Q96 12 88 12 L-88 12 Q-96 12 -96 4 L-96 2 Q-96 -6 -88 -6 Z',
      },
    },
    ...includeParts(GINGHAM_CLOTH, { offset: [0, -7] }),
  ],
};

export const lemonadePitcher: Subject = {
  id: 'lemonadePitcher',
  pixelSize: 460,
  maxTilt: 10,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'contrast',
      tone: 0.45,
      shape: { outline: 'M46 -54 C110 -62 106 50 54 50 L54 36 C90 34 92 -46 48 -40 Z' },
    },
    {
      name: 'straw',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M10 -50 L30 -112', width: 6 },
    },
    {
      name: 'mint',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 36, width: 20 },
      copies: [
        { offset: [-6, -78], rotation: -24 },
        { offset: [0, -78], rotation: 14, scale: 0.8 },
      ],
    },
    {
      name: 'pitcher',
      kind: 'body',
      role: 'contrast',
      tone: 0.6,
      shape: {
        outline:
          'M-70 -84 L48 -80 C38 -40 66 0 64 56 Q62 96 30 96 L-30 96 Q-62 96 -64 56 C-66 0 -36 -44 -70 -84 Z',
      },
    },
    {
      name: 'lemonade',
      kind: 'body',
      role: 'accent',
      tone: 0.25,
      shape: {
        outline:
          'M-45 -44 L41 -44 C46 -14 58 14 57 56 Q56 88 28 88 L-28 88 Q-56 88 -57 56 C-58 14 -46 -14 -45 -44 Z',
      },
    },
    ...includeParts(
      LEMON_WHEEL,
      { offset: [-18, 46], scale: 0.27 },
      { offset: [20, 4], rotation: 20, scale: 0.23 },
    ),
    {
      name: 'ice cube',
      kind: 'dot',
      role: 'cream',
      shape: {
        outline:
          'M-6 -11 L6 -11 Q11 -11 11 -6 L11 6 Q11 11 6 11 L-6 11 Q-11 11 -11 6 L-11 -6 Q-11 -11 -6 -11 Z',
      },
      copies: [
        { offset: [-22, -26], rotation: 16 },
        { offset: [28, 58], rotation: -14 },
      ],
    },
    {
      name: 'rim',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-70 -84 L48 -80', width: 4 },
    },
  ],
};

const SQUEEZE_BOTTLE_TRIM: Part[] = [
  {
    name: 'nozzle',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-3 -104 L3 -104 L10 -66 L-10 -66 Z' },
  },
  {
    name: 'cap',
    kind: 'body',
    role: 'cream',
    shape: {
      outline:
        'M-19 -70 L19 -70 Q23 -70 23 -66 L23 -54 Q23 -50 19 -50 L-19 -50 Q-23 -50 -23 -54 L-23 -66 Q-23 -70 -19 -70 Z',
    },
  },
  {
    name: 'label',
    kind: 'dot',
    role: 'cream',
    shape: { radius: 22, radiusY: 28, center: [0, 24] },
  },
];

export const condimentBottles: Subject = {
  id: 'condimentBottles',
  pixelSize: 400,
  maxTilt: 18,
  parts: [
    {
      name: 'ketchup bottle',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-56 -52 L-22 -52 Q-6 -52 -6 -36 L-6 82 Q-6 98 -22 98 L-56 98 Q-72 98 -72 82 L-72 -36 Q-72 -52 -56 -52 Z',
      },
    },
    {
      name: 'mustard bottle',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M22 -52 L56 -52 Q72 -52 72 -36 L72 82 Q72 98 56 98 L22 98 Q6 98 6 82 L6 -36 Q6 -52 22 -52 Z',
      },
    },
    ...includeParts(SQUEEZE_BOTTLE_TRIM, { offset: [-39, 0] }, { offset: [39, 0] }),
    {
      name: 'label star',
      kind: 'detail',
      role: 'contrast',
      shape: { starPointCount: 5, outerRadius: 15, innerRadius: 7 },
      copies: repeatAt([-39, 24], [39, 24]),
    },
  ],
};

import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { OLIVE_PICK, ORANGE_WHEEL } from './cocktailGarnishes';

export const COUPE_GLASS: Part[] = [
  {
    name: 'stem',
    kind: 'body',
    role: 'contrast',
    tone: 0.3,
    shape: {
      outline:
        'M-9 -4 L9 -4 Q3 8 3 22 L3 66 Q8 76 36 80 L36 86 L-36 86 L-36 80 Q-8 76 -3 66 L-3 22 Q-3 8 -9 -4 Z',
    },
  },
  {
    name: 'bowl',
    kind: 'body',
    role: 'contrast',
    tone: 0.58,
    shape: { outline: 'M-66 -58 L66 -58 C68 -12 30 2 0 2 C-30 2 -68 -12 -66 -58 Z' },
  },
];

export const pinkCoupe: Subject = {
  id: 'pinkCoupe',
  pixelSize: 460,
  maxTilt: 14,
  parts: [
    ...includeParts(ORANGE_WHEEL, { offset: [56, -62], scale: 0.27 }),
    ...COUPE_GLASS,
    {
      name: 'cocktail',
      kind: 'body',
      role: 'primary',
      tone: 0.25,
      shape: { outline: 'M-60 -46 L60 -46 C56 -14 26 -4 0 -4 C-26 -4 -56 -14 -60 -46 Z' },
    },
    {
      name: 'foam',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-61 -50 L61 -50 L59 -42 L-59 -42 Z' },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-46 -33 Q-38 -18 -20 -14', width: 4 },
    },
    {
      name: 'gilt rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-66 -58 L66 -58', width: 4 },
    },
    {
      name: 'cherry stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-30 -74 Q-28 -92 -14 -98', width: 2.5 },
    },
    {
      name: 'cherry',
      kind: 'dot',
      role: 'primary',
      tone: -0.4,
      shape: { radius: 12, center: [-32, -68] },
    },
    { name: 'stem bead', kind: 'dot', role: 'accent', shape: { radius: 7, center: [0, 26] } },
  ],
};

export const oliveMartini: Subject = {
  id: 'oliveMartini',
  pixelSize: 440,
  maxTilt: 14,
  parts: [
    {
      name: 'stem',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: { outline: 'M-4 4 L4 4 L3 80 Q8 90 38 94 L38 100 L-38 100 L-38 94 Q-8 90 -3 80 Z' },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'contrast',
      tone: 0.62,
      shape: { outline: 'M-72 -70 L72 -70 L4 14 L-4 14 Z' },
    },
    {
      name: 'cocktail',
      kind: 'body',
      role: 'paleFoliage',
      tone: 0.15,
      shape: { outline: 'M-53 -56 L53 -56 L0 7 Z' },
    },
    ...includeParts(OLIVE_PICK, { offset: [16, -50], rotation: 36, scale: 0.5 }),
    {
      name: 'gilt rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-72 -70 L72 -70', width: 4 },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-38 -48 L-18 -24', width: 4 },
    },
  ],
};

export const orangeSpritz: Subject = {
  id: 'orangeSpritz',
  pixelSize: 480,
  maxTilt: 14,
  parts: [
    {
      name: 'straw',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M10 -50 L30 -118', width: 6 },
    },
    {
      name: 'mint',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 36, width: 20 },
      copies: [
        { offset: [0, -80], rotation: -4 },
        { offset: [-4, -80], rotation: -42, scale: 0.8 },
      ],
    },
    ...includeParts(ORANGE_WHEEL, { offset: [-40, -80], scale: 0.27 }),
    {
      name: 'stem',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: {
        outline:
          'M-8 22 L8 22 Q3 34 3 44 L3 82 Q8 92 34 95 L34 101 L-34 101 L-34 95 Q-8 92 -3 82 L-3 44 Q-3 34 -8 22 Z',
      },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'contrast',
      tone: 0.58,
      shape: { outline: 'M-38 -82 L38 -82 C62 -24 50 26 0 30 C-50 26 -62 -24 -38 -82 Z' },
    },
    {
      name: 'spritz',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-39 -62 L39 -62 C54 -18 42 20 0 24 C-42 20 -54 -18 -39 -62 Z' },
    },
    {
      name: 'ice cube',
      kind: 'dot',
      role: 'secondary',
      tone: 0.6,
      shape: {
        outline:
          'M-7 -12 L7 -12 Q12 -12 12 -7 L12 7 Q12 12 7 12 L-7 12 Q-12 12 -12 7 L-12 -7 Q-12 -12 -7 -12 Z',
      },
      copies: [
        { offset: [-17, -46], rotation: 14 },
        { offset: [16, -40], rotation: -18 },
        { offset: [-4, -14], rotation: 32 },
      ],
    },
    {
      name: 'bubble',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 2.6 },
      copies: repeatAt([-28, -12], [24, -8], [14, 8], [-14, 10], [32, -22]),
    },
    {
      name: 'gilt rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-38 -82 L38 -82', width: 3.5 },
    },
  ],
};

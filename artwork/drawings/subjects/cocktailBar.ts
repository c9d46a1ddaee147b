import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { ORANGE_WHEEL } from './cocktailGarnishes';
import { COUPE_GLASS } from './cocktailGlasses';
import { repeatInArc, repeatWithStep } from './repeats';

const CHAMPAGNE_COUPE: Part[] = [
  ...COUPE_GLASS,
  {
    name: 'champagne',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M-61 -48 L61 -48 C56 -14 26 -4 0 -4 C-26 -4 -56 -14 -61 -48 Z' },
  },
  {
    name: 'bubble',
    kind: 'highlight',
    role: 'cream',
    shape: { radius: 4 },
    copies: repeatAt([-34, -34], [-12, -20], [8, -36], [30, -26]),
  },
  {
    name: 'rim',
    kind: 'detail',
    role: 'primary',
    tone: 0.2,
    shape: { stroke: 'M-66 -58 L66 -58', width: 5 },
  },
  { name: 'stem bead', kind: 'dot', role: 'primary', shape: { radius: 8, center: [0, 26] } },
];

export const champagneTower: Subject = {
  id: 'champagneTower',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    {
      name: 'splash',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 26, width: 6 },
      copies: repeatInArc({ count: 5, startAngle: -56, endAngle: 56, radius: 8, center: [0, -88] }),
    },
    ...includeParts(
      CHAMPAGNE_COUPE,
      { offset: [0, -72], scale: 0.33 },
      { offset: [-23, -24], scale: 0.33 },
      { offset: [23, -24], scale: 0.33 },
      { offset: [-46, 24], scale: 0.33 },
      { offset: [0, 24], scale: 0.33 },
      { offset: [46, 24], scale: 0.33 },
      { offset: [-69, 72], scale: 0.33 },
      { offset: [-23, 72], scale: 0.33 },
      { offset: [23, 72], scale: 0.33 },
      { offset: [69, 72], scale: 0.33 },
    ),
    {
      name: 'tray',
      kind: 'body',
      role: 'accent',
      tone: -0.15,
      shape: { outline: 'M-98 100 L98 100 Q96 108 86 108 L-86 108 Q-96 108 -98 100 Z' },
    },
    {
      name: 'sparkle',
      kind: 'detail',
      role: 'primary',
      tone: 0.15,
      shape: { starPointCount: 4, outerRadius: 9, innerRadius: 2.6 },
      copies: [
        { offset: [-46, -78] },
        { offset: [50, -66], scale: 0.8 },
        { offset: [-70, -26], scale: 0.8 },
        { offset: [72, -20] },
        { offset: [-88, 26], scale: 0.7 },
        { offset: [90, 28], scale: 0.7 },
      ],
    },
    {
      name: 'rising bubble',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 2.6 },
      copies: repeatAt([-36, -100], [38, -96], [-56, -54], [60, -44], [-80, 4], [84, 6]),
    },
  ],
};

export const cocktailShaker: Subject = {
  id: 'cocktailShaker',
  pixelSize: 420,
  maxTilt: 22,
  parts: [
    {
      name: 'cap',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-10 -104 L10 -104 Q17 -104 17 -97 L17 -83 Q17 -76 10 -76 L-10 -76 Q-17 -76 -17 -83 L-17 -97 Q-17 -104 -10 -104 Z',
      },
    },
    {
      name: 'shoulder',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-20 -80 L20 -80 Q44 -68 46 -40 L-46 -40 Q-44 -68 -20 -80 Z' },
    },
    {
      name: 'tin',
      kind: 'body',
      role: 'contrast',
      tone: -0.1,
      shape: { outline: 'M-46 -36 L46 -36 L32 98 L-32 98 Z' },
    },
    {
      name: 'fan ray',
      kind: 'detail',
      role: 'accent',
      tone: 0.2,
      shape: { blade: 'round', length: 54, width: 10 },
      copies: repeatInArc({ count: 5, startAngle: -34, endAngle: 34, radius: 6, center: [0, 56] }),
    },
    { name: 'fan base', kind: 'dot', role: 'primary', shape: { radius: 7, center: [0, 60] } },
    {
      name: 'band',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-46 -44 L46 -44 Q50 -44 50 -40 L50 -34 Q50 -30 46 -30 L-46 -30 Q-50 -30 -50 -34 L-50 -40 Q-50 -44 -46 -44 Z',
      },
    },
    {
      name: 'foot',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-32 92 L32 92 Q35 92 35 95 L35 100 Q35 103 32 103 L-32 103 Q-35 103 -35 100 L-35 95 Q-35 92 -32 92 Z',
      },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-32 -52 Q-28 -66 -18 -70', width: 4 },
    },
  ],
};

export const wineAndGlass: Subject = {
  id: 'wineAndGlass',
  pixelSize: 460,
  maxTilt: 10,
  parts: [
    {
      name: 'bottle',
      kind: 'body',
      role: 'foliage',
      tone: -0.05,
      shape: {
        outline:
          'M-40 -104 L-20 -104 L-20 -56 Q2 -48 2 -22 L2 92 Q2 100 -6 100 L-54 100 Q-62 100 -62 92 L-62 -22 Q-62 -48 -40 -56 Z',
      },
    },
    {
      name: 'capsule',
      kind: 'body',
      role: 'primary',
      tone: -0.3,
      shape: {
        outline:
          'M-39 -108 L-21 -108 Q-18 -108 -18 -105 L-18 -75 Q-18 -72 -21 -72 L-39 -72 Q-42 -72 -42 -75 L-42 -105 Q-42 -108 -39 -108 Z',
      },
    },
    {
      name: 'label',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-53 -4 L-11 -4 Q-7 -4 -7 0 L-7 64 Q-7 68 -11 68 L-53 68 Q-57 68 -57 64 L-57 0 Q-57 -4 -53 -4 Z',
      },
    },
    {
      name: 'grape',
      kind: 'detail',
      role: 'primary',
      tone: -0.4,
      shape: { radius: 5.4 },
      copies: repeatAt([-42, 24], [-32, 24], [-22, 24], [-37, 33], [-27, 33], [-32, 42]),
    },
    {
      name: 'vine leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 16, width: 11 },
      copies: [{ offset: [-32, 19], rotation: 30 }],
    },
    {
      name: 'label rule',
      kind: 'detail',
      role: 'accent',
      tone: -0.2,
      shape: { stroke: 'M-46 57 L-18 57', width: 2.5 },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'paleFoliage',
      shape: { stroke: 'M-53 -14 Q-54 -36 -42 -44', width: 4 },
    },
    {
      name: 'stem',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: { outline: 'M41 40 L47 40 L47 86 Q52 93 68 95 L68 100 L20 100 L20 95 Q36 93 41 86 Z' },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'contrast',
      tone: 0.58,
      shape: { outline: 'M20 -34 L68 -34 C86 10 76 44 44 46 C12 44 2 10 20 -34 Z' },
    },
    {
      name: 'wine',
      kind: 'body',
      role: 'primary',
      tone: -0.42,
      shape: { outline: 'M16 0 L72 0 C74 26 62 40 44 41 C26 40 14 26 16 0 Z' },
    },
  ],
};

export const cutGlassTumbler: Subject = {
  id: 'cutGlassTumbler',
  pixelSize: 400,
  maxTilt: 14,
  parts: [
    ...includeParts(ORANGE_WHEEL, { offset: [48, -62], scale: 0.42 }),
    {
      name: 'glass',
      kind: 'body',
      role: 'contrast',
      tone: 0.66,
      shape: { outline: 'M-66 -60 L66 -60 L60 76 Q60 86 48 86 L-48 86 Q-60 86 -60 76 Z' },
    },
    {
      name: 'cocktail',
      kind: 'body',
      role: 'primary',
      tone: -0.15,
      shape: { outline: 'M-58 -34 L58 -34 L53 66 L-53 66 Z' },
    },
    {
      name: 'ice cube',
      kind: 'dot',
      role: 'blush',
      tone: 0.3,
      shape: {
        outline:
          'M-17 -25 L17 -25 Q25 -25 25 -17 L25 17 Q25 25 17 25 L-17 25 Q-25 25 -25 17 L-25 -17 Q-25 -25 -17 -25 Z',
      },
      copies: [{ offset: [-8, -20], rotation: 14 }],
    },
    {
      name: 'cut diamond',
      kind: 'detail',
      role: 'secondary',
      tone: 0.4,
      shape: { outline: 'M0 -20 L12 0 L0 20 L-12 0 Z' },
      copies: repeatWithStep({ count: 4, start: [-39, 40], step: [26, 0] }),
    },
    {
      name: 'gilt rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-66 -60 L66 -60', width: 5 },
    },
  ],
};

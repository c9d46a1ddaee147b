import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { cherries, pineapple, strawberry, watermelon } from './fruit';

export const ripeBananas: Subject = {
  id: 'ripeBananas',
  pixelSize: 440,
  maxTilt: 35,
  parts: [
    {
      name: 'back banana',
      kind: 'body',
      role: 'accent',
      tone: -0.12,
      shape: { outline: 'M-62 -58 C-30 -14 36 -6 92 -34 Q102 -30 96 -18 C54 44 -58 30 -72 -52 Z' },
    },
    {
      name: 'front banana',
      kind: 'body',
      role: 'accent',
      tone: 0.15,
      shape: { outline: 'M-64 -56 C-52 6 6 42 76 30 Q86 36 76 46 C0 98 -102 40 -78 -56 Z' },
    },
    {
      name: 'ridge',
      kind: 'detail',
      role: 'accent',
      tone: -0.4,
      shape: { stroke: 'M-68 -32 C-60 30 0 62 60 44', width: 2.6 },
    },
    {
      name: 'tip',
      kind: 'detail',
      role: 'wood',
      tone: -0.2,
      shape: { radius: 5.5 },
      copies: repeatAt([97, -27], [79, 38]),
    },
    {
      name: 'stalk',
      kind: 'body',
      role: 'foliage',
      tone: 0.25,
      shape: { outline: 'M-80 -50 L-78 -80 L-60 -80 L-60 -52 Z' },
    },
    {
      name: 'cut end',
      kind: 'detail',
      role: 'wood',
      tone: -0.2,
      shape: {
        outline:
          'M-78 -86 L-60 -86 Q-57 -86 -57 -83 L-57 -80 Q-57 -77 -60 -77 L-78 -77 Q-81 -77 -81 -80 L-81 -83 Q-81 -86 -78 -86 Z',
      },
    },
  ],
};

export const freckledPear: Subject = {
  id: 'freckledPear',
  pixelSize: 420,
  maxTilt: 30,
  parts: [
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 -62 Q0 -84 -10 -96', width: 6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 58, width: 28, bend: 0.1 },
      copies: [{ offset: [-2, -76], rotation: 66 }],
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'paleFoliage',
      tone: -0.12,
      shape: {
        outline:
          'M0 -68 C30 -68 28 -30 44 -6 C84 50 50 94 0 90 C-50 94 -84 50 -44 -6 C-28 -30 -30 -68 0 -68 Z',
      },
    },
    {
      name: 'freckle',
      kind: 'detail',
      role: 'foliage',
      shape: { radius: 2.4 },
      copies: repeatAt([28, 44], [40, 32], [38, 56], [22, 64], [14, 50]),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-44 44 Q-46 24 -32 6', width: 5 },
    },
  ],
};

export const blushPeach: Subject = {
  id: 'blushPeach',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 66, width: 30, bend: 0.12 },
      copies: [
        { offset: [0, -54], rotation: 52 },
        { offset: [0, -54], rotation: -62, scale: 0.8, isFlipped: true },
      ],
    },
    { name: 'stalk', kind: 'stem', role: 'wood', shape: { stroke: 'M0 -46 L-3 -72', width: 6 } },
    {
      name: 'fruit',
      kind: 'body',
      role: 'accent',
      tone: 0.2,
      shape: {
        outline:
          'M0 -50 C50 -72 86 -32 80 16 C76 58 34 78 12 79 Q4 80 0 86 Q-4 80 -12 79 C-34 78 -76 58 -80 16 C-86 -32 -50 -72 0 -50 Z',
      },
    },
    {
      name: 'far cheek',
      kind: 'body',
      role: 'blush',
      tone: -0.3,
      shape: { outline: 'M0 -50 C44 -68 72 -30 66 14 C62 52 30 74 0 84 Z' },
    },
    {
      name: 'near cheek',
      kind: 'body',
      role: 'blush',
      tone: -0.05,
      shape: {
        outline:
          'M0 -50 C40 -20 40 50 0 86 Q-4 80 -12 79 C-34 78 -76 58 -80 16 C-86 -32 -50 -72 0 -50 Z',
      },
    },
    {
      name: 'fuzz',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-2 3 L2 -3', width: 3 },
      copies: repeatAt([-40, 38], [-24, 50], [-22, 30], [-6, 42], [-44, 20]),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-60 2 Q-62 -26 -40 -36', width: 5 },
    },
  ],
};

export const kiwiHalf: Subject = {
  id: 'kiwiHalf',
  pixelSize: 340,
  maxTilt: 180,
  parts: [
    { name: 'skin', kind: 'body', role: 'wood', shape: { radius: 100 } },
    { name: 'flesh', kind: 'body', role: 'paleFoliage', tone: -0.35, shape: { radius: 90 } },
    {
      name: 'ray',
      kind: 'detail',
      role: 'paleFoliage',
      tone: 0.4,
      shape: { blade: 'pointed', length: 56, width: 9 },
      copies: repeatAround({ count: 14, radius: 22 }),
    },
    { name: 'core', kind: 'dot', role: 'cream', shape: { radius: 26, radiusY: 30 } },
    {
      name: 'seed',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.6, radiusY: 6.5 },
      copies: repeatAround({ count: 14, radius: 47, phase: 13 }),
    },
  ],
};

export const blueberryPair: Subject = {
  id: 'blueberryPair',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'berry',
      kind: 'body',
      role: 'contrast',
      tone: -0.35,
      shape: { radius: 50 },
      copies: [{ offset: [-42, -22] }, { offset: [44, 28], scale: 0.86 }],
    },
    {
      name: 'calyx',
      kind: 'detail',
      role: 'ink',
      shape: { starPointCount: 5, outerRadius: 18, innerRadius: 9 },
      copies: repeatAt([-50, -36], [52, 18]),
    },
  ],
};

export const marketBasket: Subject = {
  id: 'marketBasket',
  pixelSize: 800,
  maxTilt: 8,
  parts: [
    ...includeParts(pineapple.parts, { offset: [0, -62], scale: 0.68 }),
    ...includeParts(watermelon.parts, { offset: [-58, -18], rotation: -42, scale: 0.55 }),
    ...includeParts(ripeBananas.parts, {
      offset: [66, -22],
      rotation: -20,
      scale: 0.5,
      isFlipped: true,
    }),
    ...includeParts(freckledPear.parts, { offset: [38, -6], rotation: 12, scale: 0.42 }),
    ...includeParts(blushPeach.parts, { offset: [-30, 4], rotation: -10, scale: 0.36 }),
    ...includeParts(kiwiHalf.parts, { offset: [72, 12], scale: 0.21 }),
    ...includeParts(strawberry.parts, { offset: [5, 6], rotation: 8, scale: 0.3 }),
    {
      name: 'basket',
      kind: 'body',
      role: 'accent',
      tone: -0.45,
      shape: { outline: 'M-90 26 L90 26 Q86 84 62 96 L-62 96 Q-86 84 -90 26 Z' },
    },
    {
      name: 'upper weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.05,
      shape: { stroke: 'M0 -6 L0 6', width: 5 },
      copies: repeatAlong({ path: 'M-72 50 L72 50', count: 7 }),
    },
    {
      name: 'middle weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.05,
      shape: { stroke: 'M0 -6 L0 6', width: 5 },
      copies: repeatAlong({ path: 'M-60 66 L60 66', count: 6 }),
    },
    {
      name: 'lower weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.05,
      shape: { stroke: 'M0 -6 L0 6', width: 5 },
      copies: repeatAlong({ path: 'M-48 82 L48 82', count: 5 }),
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'wood',
      tone: 0.1,
      shape: {
        outline:
          'M-89 22 L89 22 Q96 22 96 29 L96 30 Q96 37 89 37 L-89 37 Q-96 37 -96 30 L-96 29 Q-96 22 -89 22 Z',
      },
    },
    {
      name: 'napkin',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-62 21 L26 21 Q8 54 -18 76 Q-46 54 -62 21 Z' },
    },
    {
      name: 'napkin spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3.2 },
      copies: repeatAt([-42, 31], [-18, 31], [6, 31], [-30, 46], [-6, 46], [-18, 61]),
    },
    ...includeParts(cherries.parts, { offset: [80, 72], rotation: 8, scale: 0.25 }),
  ],
};

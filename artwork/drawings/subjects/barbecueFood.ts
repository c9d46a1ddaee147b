import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

export const stackedBurger: Subject = {
  id: 'stackedBurger',
  pixelSize: 580,
  maxTilt: 16,
  parts: [
    {
      name: 'bottom bun',
      kind: 'body',
      role: 'secondary',
      tone: 0.1,
      shape: { outline: 'M-82 46 L82 46 Q84 78 56 78 L-56 78 Q-84 78 -82 46 Z' },
    },
    {
      name: 'patty',
      kind: 'body',
      role: 'wood',
      tone: -0.4,
      shape: {
        outline:
          'M-74 20 L74 20 Q90 20 90 36 L90 36 Q90 52 74 52 L-74 52 Q-90 52 -90 36 L-90 36 Q-90 20 -74 20 Z',
      },
    },
    {
      name: 'cheese',
      kind: 'body',
      role: 'accent',
      shape: {
        outline: 'M-86 14 L86 14 L80 26 L56 26 L36 46 L10 26 L-26 26 L-48 42 L-66 26 L-82 26 Z',
      },
    },
    {
      name: 'tomato',
      kind: 'body',
      role: 'primary',
      shape: {
        outline: 'M9 -2 L73 -2 Q82 -2 82 7 L82 8 Q82 17 73 17 L9 17 Q0 17 0 8 L0 7 Q0 -2 9 -2 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'lettuce',
      kind: 'body',
      role: 'foliage',
      tone: 0.2,
      shape: {
        outline:
          'M-88 -20 L88 -20 Q104 0 82 4 Q70 -4 60 4 Q46 14 34 2 Q22 -4 12 5 Q0 14 -12 4 Q-22 -4 -34 3 Q-46 14 -60 4 Q-70 -4 -82 4 Q-104 0 -88 -20 Z',
      },
    },
    {
      name: 'top bun',
      kind: 'body',
      role: 'secondary',
      tone: 0.1,
      shape: {
        outline: 'M-86 -24 C-84 -104 84 -104 86 -24 Q86 -12 70 -12 L-70 -12 Q-86 -12 -86 -24 Z',
      },
    },
    {
      name: 'sesame seed',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 5, radiusY: 2.6 },
      copies: [
        { offset: [-48, -46], rotation: -30 },
        { offset: [-24, -64], rotation: -10 },
        { offset: [6, -68], rotation: 20 },
        { offset: [34, -60], rotation: 30 },
        { offset: [56, -40], rotation: 40 },
        { offset: [-18, -40], rotation: 20 },
        { offset: [16, -44], rotation: -20 },
      ],
    },
  ],
};

export const mustardHotDog: Subject = {
  id: 'mustardHotDog',
  pixelSize: 420,
  maxTilt: 40,
  parts: [
    {
      name: 'back bun',
      kind: 'body',
      role: 'secondary',
      tone: -0.1,
      shape: {
        outline:
          'M-60 -38 L60 -38 Q84 -38 84 -14 L84 -12 Q84 12 60 12 L-60 12 Q-84 12 -84 -12 L-84 -14 Q-84 -38 -60 -38 Z',
      },
    },
    {
      name: 'sausage',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: {
        outline:
          'M-92 -24 Q0 -8 92 -24 C112 -24 114 8 94 12 Q0 30 -94 12 C-114 8 -112 -24 -92 -24 Z',
      },
    },
    {
      name: 'mustard',
      kind: 'detail',
      role: 'accent',
      shape: {
        stroke:
          'M-80 -8 Q-68 -20 -56 -6 Q-44 8 -32 -4 Q-20 -16 -8 -3 Q4 10 16 -3 Q28 -16 40 -5 Q52 6 62 -7 Q72 -18 82 -9',
        width: 7,
      },
    },
    {
      name: 'front bun',
      kind: 'body',
      role: 'secondary',
      tone: 0.15,
      shape: {
        outline: 'M-80 8 Q0 22 80 8 C96 14 88 50 60 52 Q0 60 -60 52 C-88 50 -96 14 -80 8 Z',
      },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-66 24 Q-50 30 -30 30', width: 4 },
    },
  ],
};

export const butteredCorn: Subject = {
  id: 'butteredCorn',
  pixelSize: 420,
  maxTilt: 50,
  parts: [
    {
      name: 'cob',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M0 -104 C34 -100 38 -20 30 60 L-30 60 C-38 -20 -34 -100 0 -104 Z' },
    },
    {
      name: 'centre kernel',
      kind: 'dot',
      role: 'accent',
      tone: 0.3,
      shape: {
        outline: 'M-3 0 L3 0 Q8 0 8 5 L8 8 Q8 13 3 13 L-3 13 Q-8 13 -8 8 L-8 5 Q-8 0 -3 0 Z',
      },
      copies: repeatWithStep({ count: 10, start: [0, -98], step: [0, 15] }),
    },
    {
      name: 'left kernel',
      kind: 'dot',
      role: 'accent',
      tone: 0.15,
      shape: {
        outline: 'M-2 0 L2 0 Q7 0 7 5 L7 8 Q7 13 2 13 L-2 13 Q-7 13 -7 8 L-7 5 Q-7 0 -2 0 Z',
      },
      copies: repeatWithStep({ count: 9, start: [-17, -82], step: [-0.5, 15] }),
    },
    {
      name: 'right kernel',
      kind: 'dot',
      role: 'accent',
      shape: {
        outline: 'M-2 0 L2 0 Q7 0 7 5 L7 8 Q7 13 2 13 L-2 13 Q-7 13 -7 8 L-7 5 Q-7 0 -2 0 Z',
      },
      copies: repeatWithStep({ count: 9, start: [17, -82], step: [0.5, 15] }),
    },
    {
      name: 'stalk',
      kind: 'body',
      role: 'paleFoliage',
      tone: -0.2,
      shape: {
        outline:
          'M-5 76 L5 76 Q9 76 9 80 L9 102 Q9 106 5 106 L-5 106 Q-9 106 -9 102 L-9 80 Q-9 76 -5 76 Z',
      },
    },
    {
      name: 'back husk',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.1,
      shape: { blade: 'pointed', length: 116, width: 38, bend: -0.2 },
      copies: [
        { offset: [-12, 86], rotation: -12 },
        { offset: [12, 86], rotation: 12, isFlipped: true },
      ],
    },
    {
      name: 'front husk',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 84, width: 40, bend: -0.16 },
      copies: [
        { offset: [-2, 88], rotation: -14 },
        { offset: [2, 88], rotation: 14, scale: 0.9, isFlipped: true },
      ],
    },
  ],
};

export const kebabSkewer: Subject = {
  id: 'kebabSkewer',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'skewer',
      kind: 'detail',
      role: 'wood',
      tone: 0.2,
      shape: { stroke: 'M0 -112 L0 112', width: 5 },
    },
    {
      name: 'meat',
      kind: 'body',
      role: 'wood',
      tone: -0.15,
      shape: {
        outline:
          'M-14 -17 L14 -17 Q23 -17 23 -8 L23 8 Q23 17 14 17 L-14 17 Q-23 17 -23 8 L-23 -8 Q-23 -17 -14 -17 Z',
      },
      copies: [
        { offset: [0, -42], rotation: 8 },
        { offset: [0, 54], rotation: -8 },
      ],
    },
    {
      name: 'tomato',
      kind: 'body',
      role: 'primary',
      shape: { radius: 20 },
      copies: repeatAt([0, -78], [0, 20]),
    },
    {
      name: 'pepper',
      kind: 'body',
      role: 'foliage',
      tone: 0.15,
      shape: { outline: 'M-28 8 Q0 -26 28 8 L20 14 Q0 0 -20 14 Z' },
      copies: repeatAt([0, -14]),
    },
    {
      name: 'squash',
      kind: 'body',
      role: 'accent',
      shape: { radius: 26, radiusY: 11, center: [0, 83] },
    },
    {
      name: 'grill mark',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M4 -9 L-4 9', width: 3 },
      copies: repeatAt([-8, -42], [8, -42], [-8, 54], [8, 54]),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-12 -2 Q-11 -10 -4 -12', width: 3.5 },
      copies: repeatAt([0, -78], [0, 20]),
    },
  ],
};

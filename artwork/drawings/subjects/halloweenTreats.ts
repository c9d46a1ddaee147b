import {
  MIRRORED,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const potionBottle: Subject = {
  id: 'potionBottle',
  pixelSize: 400,
  maxTilt: 20,
  parts: [
    {
      name: 'cork',
      kind: 'body',
      role: 'wood',
      tone: 0.2,
      shape: { outline: 'M0 -98 L17 -98 L13 -70 L-13 -70 L-17 -98 L0 -98 Z' },
    },
    {
      name: 'glass',
      kind: 'body',
      role: 'secondary',
      tone: 0.5,
      shape: {
        outline:
          'M0 -74 L18 -74 L18 -38 C84 -14 82 74 34 92 L-34 92 C-82 74 -84 -14 -18 -38 L-18 -74 L0 -74 Z',
      },
    },
    {
      name: 'potion',
      kind: 'body',
      role: 'foliage',
      tone: 0.1,
      shape: {
        outline:
          'M-58 10 Q-28 -4 0 8 Q30 20 58 6 C68 40 54 74 31 84 L-31 84 C-54 74 -66 42 -58 10 Z',
      },
    },
    {
      name: 'lip',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 -78 L24 -78 Q29 -71 24 -64 L-24 -64 Q-29 -71 -24 -78 L0 -78 Z' },
    },
    {
      name: 'ribbon',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-18 -44 L18 -44', width: 7 },
    },
    {
      name: 'label',
      kind: 'body',
      role: 'cream',
      shape: { radius: 23, center: [0, 48], scallopCount: 10 },
    },
    {
      name: 'label star',
      kind: 'detail',
      role: 'contrast',
      shape: { starPointCount: 5, outerRadius: 16, innerRadius: 7 },
      copies: repeatAt([0, 48]),
    },
    {
      name: 'bubble',
      kind: 'dot',
      role: 'paleFoliage',
      shape: { radius: 6 },
      copies: [
        { offset: [-14, -10] },
        { offset: [14, -22], scale: 0.7 },
        { offset: [26, -4], scale: 0.9 },
      ],
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-48 0 Q-42 -16 -28 -24', width: 4 },
    },
  ],
};

export const candyCorn: Subject = {
  id: 'candyCorn',
  pixelSize: 160,
  maxTilt: 50,
  parts: [
    {
      name: 'kernel',
      kind: 'body',
      role: 'primary',
      shape: {
        outline: 'M0 -94 C22 -94 60 20 68 60 Q66 92 0 92 Q-66 92 -68 60 C-60 20 -22 -94 0 -94 Z',
      },
    },
    {
      name: 'base',
      kind: 'detail',
      role: 'accent',
      shape: {
        outline: 'M0 42 Q34 42 60 32 L68 60 Q66 92 0 92 Q-66 92 -68 60 L-60 32 Q-34 42 0 42 Z',
      },
    },
    {
      name: 'tip',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 -94 C12 -94 26 -66 37 -36 Q20 -28 0 -28 Q-20 -28 -37 -36 C-26 -66 -12 -94 0 -94 Z',
      },
    },
  ],
};

export const wrappedTreat: Subject = {
  id: 'wrappedTreat',
  pixelSize: 360,
  maxTilt: 60,
  parts: [
    {
      name: 'wrapper end',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M40 0 L88 -36 Q100 -22 90 -12 Q102 0 90 12 Q100 22 88 36 Z' },
      copies: MIRRORED,
    },
    {
      name: 'crease',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M82 -14 L50 0 L82 14', width: 2.4 },
      copies: MIRRORED,
    },
    { name: 'candy', kind: 'body', role: 'primary', shape: { radius: 52, radiusY: 42 } },
    {
      name: 'swirl',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'round', length: 40, width: 15, bend: 0.35 },
      copies: repeatAround({ count: 6 }),
    },
    { name: 'center', kind: 'dot', role: 'secondary', shape: { radius: 8 } },
  ],
};

import { repeatAround, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const rollerSkate: Subject = {
  id: 'rollerSkate',
  pixelSize: 560,
  maxTilt: 18,
  parts: [
    {
      name: 'toe stop',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-3 0 L5 0 Q12 0 12 7 L12 17 Q12 24 5 24 L-3 24 Q-10 24 -10 17 L-10 7 Q-10 0 -3 0 Z',
      },
      copies: [{ offset: [76, 44], rotation: -28 }],
    },
    {
      name: 'plate',
      kind: 'body',
      role: 'secondary',
      tone: 0.3,
      shape: { outline: 'M-58 44 L62 44 L52 66 L-48 66 Z' },
    },
    {
      name: 'tongue',
      kind: 'body',
      role: 'blush',
      shape: { outline: 'M-8 -92 Q10 -108 18 -92 L14 -30 L-8 -30 Z' },
    },
    {
      name: 'boot',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-62 -88 Q-30 -78 4 -90 L8 -42 Q14 -16 54 -8 C86 -2 90 22 84 38 L-64 38 C-78 10 -58 -14 -60 -40 Z',
      },
    },
    {
      name: 'outer stripe',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-56 -46 Q-22 -44 -14 -16 Q-8 8 -6 32', width: 8 },
    },
    {
      name: 'middle stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-58 -32 Q-32 -30 -26 -8 Q-20 12 -19 32', width: 8 },
    },
    {
      name: 'inner stripe',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-60 -17 Q-42 -16 -38 0 Q-33 16 -32 32', width: 8 },
    },
    {
      name: 'cuff',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-65 -94 Q-30 -84 6 -96 L7 -82 Q-30 -70 -64 -80 Z' },
    },
    {
      name: 'sole',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-68 34 L88 34 Q90 46 80 46 L-24 46 L-26 54 L-66 54 Z' },
    },
    {
      name: 'lace',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-9 0 L9 0', width: 4 },
      copies: [
        { offset: [0, -66], rotation: -6 },
        { offset: [2, -52], rotation: -10 },
        { offset: [6, -37], rotation: -24 },
        { offset: [15, -23], rotation: -44 },
        { offset: [29, -13], rotation: -62 },
        { offset: [45, -7], rotation: -76 },
      ],
    },
    {
      name: 'wheel',
      kind: 'body',
      role: 'contrast',
      shape: { radius: 23 },
      copies: repeatAt([-40, 78], [42, 78]),
    },
    {
      name: 'hub',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 11 },
      copies: repeatAt([-40, 78], [42, 78]),
    },
    {
      name: 'axle',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 4 },
      copies: repeatAt([-40, 78], [42, 78]),
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 12, innerRadius: 5.5 },
      copies: repeatAt([54, 16]),
    },
  ],
};

export const starSunglasses: Subject = {
  id: 'starSunglasses',
  pixelSize: 420,
  maxTilt: 25,
  parts: [
    {
      name: 'bridge',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-20 -10 Q0 -22 20 -10', width: 8 },
    },
    {
      name: 'frame',
      kind: 'body',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 58, innerRadius: 36 },
      copies: [
        { offset: [-54, 0], rotation: -8 },
        { offset: [54, 0], rotation: 8 },
      ],
    },
    {
      name: 'lens',
      kind: 'dot',
      role: 'secondary',
      tone: -0.45,
      shape: { starPointCount: 5, outerRadius: 41, innerRadius: 25 },
      copies: [
        { offset: [-54, 0], rotation: -8 },
        { offset: [54, 0], rotation: 8 },
      ],
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-12 6 L6 -14', width: 4 },
      copies: repeatAt([-56, 0], [52, 0]),
    },
    {
      name: 'rhinestone',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 3.6 },
      copies: repeatAt(
        [-61, -48],
        [61, -48],
        [-97, -9],
        [97, -9],
        [-77, 42],
        [77, 42],
        [-31, 35],
        [31, 35],
      ),
    },
  ],
};

export const stageMicrophone: Subject = {
  id: 'stageMicrophone',
  pixelSize: 420,
  maxTilt: 40,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-21 -24 L21 -24 L12 96 Q0 104 -12 96 Z' },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'secondary',
      tone: 0.4,
      shape: { radius: 42, center: [0, -62] },
    },
    {
      name: 'long mesh wire',
      kind: 'detail',
      role: 'secondary',
      tone: -0.3,
      shape: { stroke: 'M-40 0 L40 0', width: 2.2 },
      copies: [
        { offset: [0, -62], rotation: 45 },
        { offset: [0, -62], rotation: -45 },
      ],
    },
    {
      name: 'short mesh wire',
      kind: 'detail',
      role: 'secondary',
      tone: -0.3,
      shape: { stroke: 'M-35 -18 Q0 -24 35 -18', width: 2.2 },
      copies: repeatAround({ count: 4, phase: 45, center: [0, -62] }),
    },
    {
      name: 'head band',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-40 -66 L40 -66 Q45 -66 45 -61 L45 -59 Q45 -54 40 -54 L-40 -54 Q-45 -54 -45 -59 L-45 -61 Q-45 -66 -40 -66 Z',
      },
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-20 -26 L20 -26 Q24 -26 24 -22 L24 -16 Q24 -12 20 -12 L-20 -12 Q-24 -12 -24 -16 L-24 -22 Q-24 -26 -20 -26 Z',
      },
    },
    {
      name: 'switch',
      kind: 'dot',
      role: 'primary',
      shape: {
        outline: 'M0 10 L0 10 Q6 10 6 16 L6 32 Q6 38 0 38 L0 38 Q-6 38 -6 32 L-6 16 Q-6 10 0 10 Z',
      },
    },
    {
      name: 'end cap',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-9 90 L9 90 Q14 90 14 95 L14 99 Q14 104 9 104 L-9 104 Q-14 104 -14 99 L-14 95 Q-14 90 -9 90 Z',
      },
    },
  ],
};

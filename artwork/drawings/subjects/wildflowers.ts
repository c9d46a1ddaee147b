import { repeatAround, type Subject } from '@/artwork/engine/techniques/subject';

const POPPY_PETAL =
  'M0 0 C-36 -6 -78 -40 -68 -68 Q-62 -84 -46 -85 Q-36 -99 -18 -95 Q-2 -105 14 -96 Q34 -101 44 -87 Q64 -84 68 -66 C74 -38 36 -6 0 0 Z';

export const fieldPoppy: Subject = {
  id: 'fieldPoppy',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    {
      name: 'back petal',
      kind: 'petal',
      role: 'primary',
      tone: -0.08,
      shape: { outline: POPPY_PETAL },
      copies: repeatAround({ count: 3, phase: 58 }),
    },
    {
      name: 'front petal',
      kind: 'petal',
      role: 'primary',
      tone: 0.1,
      shape: { outline: POPPY_PETAL },
      copies: [{ scale: 0.88 }, { rotation: 118, scale: 0.82 }, { rotation: 242, scale: 0.86 }],
    },
    {
      name: 'blotch',
      kind: 'detail',
      role: 'ink',
      shape: { blade: 'ruffled', length: 31, width: 30 },
      copies: repeatAround({ count: 5, phase: 10 }),
    },
    {
      name: 'anther',
      kind: 'dot',
      role: 'accent',
      tone: 0.3,
      shape: { radius: 2.2 },
      copies: [
        ...repeatAround({ count: 15, radius: 25 }),
        ...repeatAround({ count: 9, phase: 12, radius: 19 }),
      ],
    },
    { name: 'capsule', kind: 'body', role: 'paleFoliage', shape: { radius: 13 } },
    {
      name: 'stigma ray',
      kind: 'detail',
      role: 'foliage',
      tone: -0.4,
      shape: { stroke: 'M0 0 L0 -10', width: 1.5 },
      copies: repeatAround({ count: 7 }),
    },
  ],
};

export const cornflower: Subject = {
  id: 'cornflower',
  pixelSize: 360,
  maxTilt: 180,
  parts: [
    {
      name: 'outer floret',
      kind: 'petal',
      role: 'contrast',
      shape: {
        outline:
          'M0 -14 L-6 -56 L-27 -84 L-14 -80 L-14 -98 L-4 -85 L2 -103 L8 -85 L18 -96 L17 -79 L28 -82 L7 -55 Z',
      },
      copies: repeatAround({ count: 9 }),
    },
    {
      name: 'inner floret',
      kind: 'petal',
      role: 'contrast',
      tone: 0.3,
      shape: { outline: 'M0 -8 L-5 -38 L-17 -60 L-7 -56 L0 -72 L7 -56 L17 -60 L5 -38 Z' },
      copies: repeatAround({ count: 9, phase: 20 }),
    },
    { name: 'centre', kind: 'body', role: 'contrast', tone: -0.6, shape: { radius: 20 } },
    {
      name: 'stamen',
      kind: 'dot',
      role: 'secondary',
      tone: -0.45,
      shape: { blade: 'round', length: 22, width: 7, bend: 0.2 },
      copies: repeatAround({ count: 11, radius: 11 }),
    },
    {
      name: 'pollen',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 2 },
      copies: repeatAround({ count: 6, radius: 8 }),
    },
  ],
};

export const cosmosFlower: Subject = {
  id: 'cosmosFlower',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'secondary',
      tone: 0.15,
      shape: {
        outline:
          'M0 0 C-16 -22 -34 -58 -26 -88 Q-20 -98 -12 -92 Q-6 -104 2 -97 Q10 -103 14 -92 Q24 -97 27 -86 C33 -58 16 -22 0 0 Z',
      },
      copies: [...repeatAround({ count: 4 }), ...repeatAround({ count: 4, phase: 45 })],
    },
    {
      name: 'petal base',
      kind: 'detail',
      role: 'secondary',
      tone: -0.5,
      shape: { blade: 'pointed', length: 36, width: 14 },
      copies: repeatAround({ count: 8 }),
    },
    { name: 'centre', kind: 'body', role: 'accent', shape: { radius: 17 } },
    {
      name: 'pollen',
      kind: 'dot',
      role: 'accent',
      tone: -0.45,
      shape: { radius: 2.3 },
      copies: [
        ...repeatAround({ count: 10, radius: 13 }),
        ...repeatAround({ count: 4, radius: 5 }),
      ],
    },
  ],
};

export const buttercup: Subject = {
  id: 'buttercup',
  pixelSize: 150,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'accent',
      tone: 0.1,
      shape: { blade: 'ruffled', length: 100, width: 100 },
      copies: repeatAround({ count: 5 }),
    },
    { name: 'centre', kind: 'dot', role: 'paleFoliage', shape: { radius: 18 } },
    {
      name: 'anther',
      kind: 'dot',
      role: 'accent',
      tone: -0.55,
      shape: { radius: 6 },
      copies: repeatAround({ count: 9, radius: 30 }),
    },
  ],
};

export const chamomile: Subject = {
  id: 'chamomile',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'body',
      role: 'cream',
      shape: { blade: 'round', length: 100, width: 36 },
      copies: repeatAround({ count: 12 }),
    },
    { name: 'centre', kind: 'body', role: 'accent', shape: { radius: 32 } },
  ],
};

import {
  includeParts,
  repeatAlong,
  repeatAround,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const daffodilBloom: Subject = {
  id: 'daffodilBloom',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'back petal',
      kind: 'petal',
      role: 'accent',
      tone: 0.25,
      shape: { blade: 'pointed', length: 98, width: 62 },
      copies: repeatAround({ count: 3, phase: 60 }),
    },
    {
      name: 'front petal',
      kind: 'petal',
      role: 'accent',
      tone: 0.45,
      shape: { blade: 'pointed', length: 100, width: 64 },
      copies: repeatAround({ count: 3 }),
    },
    { name: 'corona', kind: 'body', role: 'blush', shape: { radius: 35, scallopCount: 12 } },
    { name: 'throat', kind: 'body', role: 'blush', tone: -0.22, shape: { radius: 23 } },
    {
      name: 'stamen',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { radius: 4 },
      copies: repeatAround({ count: 5, radius: 9 }),
    },
  ],
};

export const daffodilStalk: Subject = {
  id: 'daffodilStalk',
  pixelSize: 480,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q-6 20 0 -50', width: 4 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 118, width: 16, bend: 0.14 },
      copies: [
        { offset: [0, 98], rotation: 8 },
        { offset: [-1, 98], rotation: -10, scale: 0.85, isFlipped: true },
      ],
    },
    ...includeParts(daffodilBloom.parts, { offset: [0, -58], rotation: 10, scale: 0.44 }),
  ],
};

export const pussyWillow: Subject = {
  id: 'pussyWillow',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    {
      name: 'twig',
      kind: 'stem',
      role: 'wood',
      tone: -0.2,
      shape: { stroke: 'M0 100 Q-10 10 2 -78', width: 3 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 38, width: 16 },
      copies: repeatAlong({ path: 'M0 100 Q-7 40 -4 -10', count: 5, start: 0.15, spread: 52 }),
    },
    {
      name: 'catkin',
      kind: 'body',
      role: 'cream',
      tone: -0.04,
      shape: { blade: 'round', length: 24, width: 14 },
      copies: repeatAlong({
        path: 'M0 100 Q-10 10 2 -78',
        count: 9,
        start: 0.28,
        spread: 36,
        endScale: 0.8,
      }),
    },
  ],
};

export const springFloret: Subject = {
  id: 'springFloret',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'body',
      role: 'primary',
      tone: 0.25,
      shape: { blade: 'round', length: 92, width: 66 },
      copies: repeatAround({ count: 5 }),
    },
    { name: 'center', kind: 'dot', role: 'accent', shape: { radius: 24 } },
  ],
};

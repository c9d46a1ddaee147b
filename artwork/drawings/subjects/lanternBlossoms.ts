import {
  includeParts,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const plumFlower: Subject = {
  id: 'plumFlower',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'body',
      role: 'secondary',
      shape: { radius: 42 },
      copies: repeatAround({ count: 5, radius: 52 }),
    },
    { name: 'center', kind: 'detail', role: 'contrast', tone: -0.1, shape: { radius: 30 } },
    {
      name: 'stamen',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 8 },
      copies: repeatAround({ count: 5, radius: 36, phase: 36 }),
    },
    { name: 'pistil', kind: 'detail', role: 'accent', tone: 0.3, shape: { radius: 12 } },
  ],
};

export const plumBough: Subject = {
  id: 'plumBough',
  pixelSize: 480,
  maxTilt: 180,
  parts: [
    {
      name: 'bough',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 100 L-8 56 L6 14 L-4 -34 L8 -90', width: 5 },
    },
    {
      name: 'left twig',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-8 56 L-30 26 L-36 -8', width: 3 },
    },
    {
      name: 'right twig',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M6 14 L28 -14 L34 -50', width: 3 },
    },
    {
      name: 'bud',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 5.5 },
      copies: repeatAt([8, -92], [-36, -10], [34, -52], [-12, -52], [8, 66]),
    },
    ...includeParts(
      plumFlower.parts,
      { offset: [4, -64], scale: 0.16 },
      { offset: [-6, -22], rotation: 20, scale: 0.21 },
      { offset: [28, -16], rotation: 40, scale: 0.17 },
      { offset: [-29, 26], rotation: 10, scale: 0.18 },
      { offset: [8, 34], rotation: 30, scale: 0.2 },
    ),
  ],
};

export const luckyPeony: Subject = {
  id: 'luckyPeony',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'outer petal',
      kind: 'petal',
      role: 'contrast',
      shape: { blade: 'ruffled', length: 100, width: 78 },
      copies: repeatAround({ count: 7 }),
    },
    {
      name: 'middle petal',
      kind: 'petal',
      role: 'secondary',
      shape: { blade: 'ruffled', length: 74, width: 60 },
      copies: repeatAround({ count: 6, phase: 24 }),
    },
    {
      name: 'inner petal',
      kind: 'petal',
      role: 'secondary',
      tone: 0.35,
      shape: { blade: 'ruffled', length: 46, width: 40 },
      copies: repeatAround({ count: 5 }),
    },
    {
      name: 'stamen',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 5 },
      copies: repeatAround({ count: 7, radius: 12 }),
    },
  ],
};

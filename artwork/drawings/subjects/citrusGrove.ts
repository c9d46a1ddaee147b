import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { blossom } from './flowers';

export const leafyOrange: Subject = {
  id: 'leafyOrange',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 78, width: 36, bend: 0.14 },
      copies: [
        { offset: [0, -54], rotation: 66 },
        { offset: [0, -54], rotation: -62, scale: 0.85, isFlipped: true },
      ],
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'accent',
      tone: -0.08,
      shape: { radius: 62, radiusY: 59 },
    },
    {
      name: 'pore',
      kind: 'detail',
      role: 'accent',
      tone: -0.65,
      shape: { radius: 1.5 },
      copies: repeatAt([30, 22], [20, 38], [42, 6], [16, 22], [6, 44], [36, 34]),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'accent',
      tone: 0.65,
      shape: { stroke: 'M-26 -36 Q-44 -22 -46 0', width: 5 },
    },
    ...includeParts(blossom.parts, { offset: [4, -54], scale: 0.26 }),
  ],
};

const CITRUS_STEM = 'M0 100 C10 50 -10 0 0 -58';

export const citrusBlossomSprig: Subject = {
  id: 'citrusBlossomSprig',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    { name: 'stem', kind: 'stem', role: 'wood', shape: { stroke: CITRUS_STEM, width: 2.2 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.1,
      shape: { blade: 'pointed', length: 56, width: 25, bend: 0.12 },
      copies: repeatAlong({ path: CITRUS_STEM, count: 7, start: 0.16, spread: 46, endScale: 0.8 }),
    },
    {
      name: 'bud',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 5, radiusY: 8 },
      copies: [
        { offset: [18, -62], rotation: 30 },
        { offset: [-20, -8], rotation: -50 },
        { offset: [22, 38], rotation: 56 },
      ],
    },
    ...includeParts(
      blossom.parts,
      { offset: [-4, -44], scale: 0.22 },
      { offset: [6, 6], rotation: 30, scale: 0.2 },
      { offset: [-8, 48], rotation: 10, scale: 0.16 },
    ),
  ],
};

export const majolicaTile: Subject = {
  id: 'majolicaTile',
  pixelSize: 380,
  maxTilt: 0,
  parts: [
    {
      name: 'tile',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-96 -96 L96 -96 L96 96 L-96 96 Z' },
    },
    {
      name: 'glaze',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-87 -87 L87 -87 L87 87 L-87 87 Z' },
    },
    {
      name: 'corner fan',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M-88 -88 L-48 -88 Q-50 -50 -88 -48 Z' },
      copies: repeatAround({ count: 4 }),
    },
    {
      name: 'corner dot',
      kind: 'detail',
      role: 'primary',
      shape: { radius: 9 },
      copies: repeatAround({ count: 4, phase: 45, radius: 103 }),
    },
    {
      name: 'large petal',
      kind: 'petal',
      role: 'contrast',
      shape: { blade: 'pointed', length: 66, width: 36 },
      copies: repeatAround({ count: 4, radius: 16 }),
    },
    {
      name: 'small petal',
      kind: 'petal',
      role: 'primary',
      shape: { blade: 'round', length: 48, width: 27 },
      copies: repeatAround({ count: 4, phase: 45, radius: 18 }),
    },
    {
      name: 'left leaf',
      kind: 'detail',
      role: 'foliage',
      shape: { blade: 'pointed', length: 26, width: 10 },
      copies: repeatAround({ count: 4, radius: 72 }).map((copy, index) => ({
        ...copy,
        rotation: index * 90 - 78,
      })),
    },
    {
      name: 'right leaf',
      kind: 'detail',
      role: 'foliage',
      shape: { blade: 'pointed', length: 26, width: 10 },
      copies: repeatAround({ count: 4, radius: 72 }).map((copy, index) => ({
        ...copy,
        rotation: index * 90 + 78,
      })),
    },
    { name: 'centre', kind: 'body', role: 'accent', shape: { radius: 15, scallopCount: 8 } },
  ],
};

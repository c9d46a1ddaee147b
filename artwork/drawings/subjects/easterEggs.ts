import {
  MIRRORED,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

const EGG_OUTLINE =
  'M0 -92 C40 -92 70 -26 70 20 C70 66 38 92 0 92 C-38 92 -70 66 -70 20 C-70 -26 -40 -92 0 -92 Z';

export const zigzagEgg: Subject = {
  id: 'zigzagEgg',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    { name: 'shell', kind: 'body', role: 'primary', shape: { outline: EGG_OUTLINE } },
    {
      name: 'band',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 -12 Q36 -12 63 -22 Q72 6 69 32 Q36 44 0 44 Q-36 44 -69 32 Q-72 6 -63 -22 Q-36 -12 0 -12 Z',
      },
    },
    {
      name: 'zigzag',
      kind: 'detail',
      role: 'contrast',
      tone: -0.15,
      shape: { stroke: 'M-62 14 L-48 0 L-32 24 L-16 5 L0 27 L16 5 L32 24 L48 0 L62 14', width: 5 },
    },
    {
      name: 'upper stripe',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-50 -42 Q0 -26 50 -42', width: 8 },
    },
    {
      name: 'lower stripe',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-55 54 Q0 72 55 54', width: 8 },
    },
    {
      name: 'upper dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 5 },
      copies: repeatAlong({ path: 'M-28 -62 Q0 -52 28 -62', count: 4 }),
    },
    {
      name: 'lower dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3.6 },
      copies: repeatAlong({ path: 'M-24 77 Q0 83 24 77', count: 4 }),
    },
  ],
};

export const daisyEgg: Subject = {
  id: 'daisyEgg',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    { name: 'shell', kind: 'body', role: 'contrast', shape: { outline: EGG_OUTLINE } },
    {
      name: 'large petal',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'round', length: 32, width: 17 },
      copies: repeatAround({ count: 9, radius: 6, center: [0, 10] }),
    },
    { name: 'flower center', kind: 'dot', role: 'accent', shape: { radius: 11, center: [0, 10] } },
    {
      name: 'upper scallop',
      kind: 'detail',
      role: 'cream',
      shape: {
        stroke: 'M-44 -54 Q-32 -34 -22 -49 Q-11 -30 0 -47 Q11 -30 22 -49 Q32 -34 44 -54',
        width: 4,
      },
    },
    {
      name: 'painted leaf',
      kind: 'detail',
      role: 'foliage',
      tone: -0.1,
      shape: { blade: 'pointed', length: 32, width: 14 },
      copies: [
        { offset: [0, 76], rotation: -62 },
        { offset: [0, 76], rotation: 62 },
      ],
    },
    {
      name: 'dot',
      kind: 'detail',
      role: 'primary',
      shape: { radius: 6 },
      copies: repeatAt([-52, -6], [52, -6], [-50, 38], [50, 38], [0, -68]),
    },
  ],
};

export const dottedEgg: Subject = {
  id: 'dottedEgg',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    { name: 'shell', kind: 'body', role: 'secondary', shape: { outline: EGG_OUTLINE } },
    {
      name: 'dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 7 },
      copies: repeatAt(
        [-14, -68],
        [18, -60],
        [-36, -38],
        [42, -30],
        [-44, 48],
        [44, 50],
        [-18, 72],
        [18, 72],
      ),
    },
    {
      name: 'ribbon',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 2 Q36 2 67 -6 L70 14 Q36 22 0 22 Q-36 22 -70 14 L-67 -6 Q-36 2 0 2 Z' },
    },
    {
      name: 'ribbon tail',
      kind: 'body',
      role: 'accent',
      tone: -0.12,
      shape: { outline: 'M0 12 L28 46 L16 46 L12 56 Z' },
      copies: MIRRORED,
    },
    {
      name: 'ribbon loop',
      kind: 'body',
      role: 'accent',
      tone: 0.15,
      shape: { outline: 'M0 10 C44 -40 60 36 0 14 Z' },
      copies: MIRRORED,
    },
    {
      name: 'knot',
      kind: 'dot',
      role: 'accent',
      tone: -0.1,
      shape: { radius: 8, center: [0, 12] },
    },
  ],
};

export const tulipEgg: Subject = {
  id: 'tulipEgg',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    { name: 'shell', kind: 'body', role: 'accent', tone: 0.15, shape: { outline: EGG_OUTLINE } },
    {
      name: 'upper wave',
      kind: 'detail',
      role: 'primary',
      shape: {
        stroke: 'M-42 -56 Q-30 -42 -20 -52 Q-10 -60 0 -50 Q10 -40 20 -52 Q30 -62 42 -54',
        width: 5,
      },
    },
    {
      name: 'painted stem',
      kind: 'detail',
      role: 'foliage',
      shape: { stroke: 'M0 10 L0 68', width: 4 },
    },
    {
      name: 'painted leaf',
      kind: 'detail',
      role: 'foliage',
      shape: { blade: 'pointed', length: 46, width: 17 },
      copies: repeatInArc({ count: 2, startAngle: -45, endAngle: 45, center: [0, 68] }),
    },
    {
      name: 'painted tulip',
      kind: 'body',
      role: 'primary',
      shape: {
        outline: 'M0 -30 L10 -14 L24 -26 C30 6 18 20 0 20 C-18 20 -30 6 -24 -26 L-10 -14 L0 -30 Z',
      },
    },
    {
      name: 'dot',
      kind: 'detail',
      role: 'contrast',
      tone: -0.1,
      shape: { radius: 5.5 },
      copies: repeatAt([-46, -16], [46, -16], [-54, 12], [54, 12], [-48, 42], [48, 42], [0, -74]),
    },
  ],
};

export const miniEgg: Subject = {
  id: 'miniEgg',
  pixelSize: 160,
  maxTilt: 50,
  parts: [
    { name: 'shell', kind: 'body', role: 'contrast', tone: 0.15, shape: { outline: EGG_OUTLINE } },
    {
      name: 'speckle',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 12 },
      copies: repeatAt([-16, -46], [26, -14], [-34, 12], [6, 30], [38, 42], [-18, 64]),
    },
  ],
};

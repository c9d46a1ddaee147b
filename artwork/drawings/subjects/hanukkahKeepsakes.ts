import {
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const dreidel: Subject = {
  id: 'dreidel',
  pixelSize: 420,
  maxTilt: 28,
  parts: [
    {
      name: 'left tip',
      kind: 'body',
      role: 'primary',
      tone: -0.1,
      shape: { outline: 'M-62 34 L16 48 L0 102 Z' },
    },
    {
      name: 'right tip',
      kind: 'body',
      role: 'primary',
      tone: -0.35,
      shape: { outline: 'M16 48 L60 28 L0 102 Z' },
    },
    {
      name: 'front face',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-62 -46 L16 -34 L16 48 L-62 34 Z' },
    },
    {
      name: 'side face',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M16 -34 L60 -52 L60 28 L16 48 Z' },
    },
    {
      name: 'top face',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-62 -46 L-14 -62 L60 -52 L16 -34 Z' },
    },
    {
      name: 'handle',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 -102 Q9 -102 9 -94 L7 -50 Q4 -46 0 -46 Q-4 -46 -7 -50 L-9 -94 Q-9 -102 0 -102 Z',
      },
    },
    {
      name: 'edge trim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-60 34 L16 48 L58 29', width: 4 },
      copies: repeatAt([0, 0], [0, -81]),
    },
    {
      name: 'star triangle',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -26 L22 16 L-22 10 L0 -26', width: 3.4 },
      copies: repeatAround({ count: 2, center: [-23, 1] }),
    },
    {
      name: 'side star triangle',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -23 L13 6 L-13 17 L0 -23', width: 2.6 },
      copies: repeatAround({ count: 2, center: [38, -2] }),
    },
  ],
};

export const oilCruse: Subject = {
  id: 'oilCruse',
  pixelSize: 420,
  maxTilt: 14,
  parts: [
    {
      name: 'handle',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M18 -62 C72 -78 72 -24 44 -4', width: 9 },
    },
    {
      name: 'jug',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-36 -86 Q-8 -78 24 -84 Q12 -56 20 -40 C78 -14 66 58 26 82 L32 94 L-32 94 L-26 82 C-66 58 -78 -14 -20 -40 Q-12 -64 -36 -86 Z',
      },
    },
    {
      name: 'band',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 4 Q32 4 55 -3 Q62 16 56 38 Q30 46 0 46 Q-30 46 -56 38 Q-62 16 -55 -3 Q-32 4 0 4 Z',
      },
    },
    {
      name: 'painted leaf',
      kind: 'detail',
      role: 'primary',
      shape: { blade: 'pointed', length: 19, width: 9 },
      copies: repeatAlong({ path: 'M-48 20 Q-6 29 36 23', count: 10, spread: 38 }),
    },
    {
      name: 'collar',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-19 -42 Q0 -36 19 -42', width: 6 },
    },
    {
      name: 'foot ring',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-25 82 L25 82', width: 5 },
    },
    {
      name: 'shoulder bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAlong({ path: 'M-38 -16 Q0 -6 38 -16', count: 7 }),
    },
    {
      name: 'lower bead',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 3 },
      copies: repeatAlong({ path: 'M-38 55 Q0 65 38 55', count: 7 }),
    },
  ],
};

import { repeatAlong, repeatAround, type Part } from '@/artwork/engine/techniques/subject';

export const JUG: Part[] = [
  {
    name: 'handle',
    kind: 'body',
    role: 'contrast',
    tone: -0.15,
    shape: { outline: 'M26 54 C78 36 76 108 40 120 L40 110 C64 100 66 52 28 64 Z' },
  },
  {
    name: 'jug',
    kind: 'body',
    role: 'contrast',
    shape: {
      outline:
        'M-34 30 L34 30 Q22 56 36 78 C54 108 42 138 28 146 L-28 146 C-42 138 -54 108 -36 78 Q-22 56 -34 30 Z',
    },
  },
  {
    name: 'painted petal',
    kind: 'detail',
    role: 'cream',
    shape: { blade: 'pointed', length: 18, width: 8 },
    copies: repeatAround({ count: 8, radius: 3, center: [0, 103] }),
  },
  {
    name: 'painted dot',
    kind: 'detail',
    role: 'cream',
    shape: { radius: 2.2 },
    copies: repeatAlong({ path: 'M-27 136 L27 136', count: 7 }),
  },
];

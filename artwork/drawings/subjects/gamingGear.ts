import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

export const gameController: Subject = {
  id: 'gameController',
  pixelSize: 560,
  maxTilt: 28,
  parts: [
    {
      name: 'shoulder button',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M42 -62 L68 -62 Q76 -62 76 -54 L76 -50 Q76 -42 68 -42 L42 -42 Q34 -42 34 -50 L34 -54 Q34 -62 42 -62 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'shell',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M0 -48 L56 -52 C92 -52 98 -14 104 30 C110 72 72 78 56 52 Q46 34 30 34 L-30 34 Q-46 34 -56 52 C-72 78 -110 72 -104 30 C-98 -14 -92 -52 -56 -52 Z',
      },
    },
    {
      name: 'grip',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M102 16 L104 30 C110 72 72 78 56 52 L52 45 Q70 16 102 16 Z' },
      copies: MIRRORED,
    },
    {
      name: 'direction pad',
      kind: 'dot',
      role: 'ink',
      shape: {
        outline:
          'M-7 -21 L7 -21 L7 -7 L21 -7 L21 7 L7 7 L7 21 L-7 21 L-7 7 L-21 7 L-21 -7 L-7 -7 Z',
      },
      copies: repeatAt([-58, -16]),
    },
    {
      name: 'vertical button',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 8 },
      copies: repeatAt([58, -32], [58, 0]),
    },
    {
      name: 'horizontal button',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 8 },
      copies: repeatAt([42, -16], [74, -16]),
    },
    {
      name: 'stick well',
      kind: 'detail',
      role: 'contrast',
      tone: -0.45,
      shape: { radius: 15 },
      copies: repeatAt([-24, 13], [24, 13]),
    },
    {
      name: 'thumbstick',
      kind: 'dot',
      role: 'secondary',
      tone: 0.15,
      shape: { radius: 11.5 },
      copies: repeatAt([-24, 13], [24, 13]),
    },
    {
      name: 'home button',
      kind: 'dot',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 12, innerRadius: 6 },
      copies: repeatAt([0, -24]),
    },
  ],
};

export const gamingHeadset: Subject = {
  id: 'gamingHeadset',
  pixelSize: 440,
  maxTilt: 22,
  parts: [
    {
      name: 'headband',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-80 10 C-92 -122 92 -122 80 10 L66 10 C74 -98 -74 -98 -66 10 Z' },
    },
    {
      name: 'headband pad',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-48 -76 Q0 -110 48 -76 L38 -58 Q0 -82 -38 -58 Z' },
    },
    {
      name: 'microphone boom',
      kind: 'detail',
      role: 'secondary',
      tone: -0.1,
      shape: { stroke: 'M-76 50 Q-70 92 -20 90', width: 7 },
    },
    {
      name: 'microphone',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-17 78 L-1 78 Q10 78 10 89 L10 90 Q10 101 -1 101 L-17 101 Q-28 101 -28 90 L-28 89 Q-28 78 -17 78 Z',
      },
    },
    {
      name: 'ear cup',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M66 -10 C110 -12 110 66 66 64 Z' },
      copies: MIRRORED,
    },
    {
      name: 'cushion',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M56 -20 L58 -20 Q72 -20 72 -6 L72 60 Q72 74 58 74 L56 74 Q42 74 42 60 L42 -6 Q42 -20 56 -20 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'light strip',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M84 12 Q91 27 84 42', width: 6 },
      copies: MIRRORED,
    },
  ],
};

export const pocketConsole: Subject = {
  id: 'pocketConsole',
  pixelSize: 440,
  maxTilt: 24,
  parts: [
    {
      name: 'shell',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-86 -58 L86 -58 L100 -42 L100 34 L72 60 L-72 60 L-100 34 L-100 -42 Z' },
    },
    {
      name: 'bezel',
      kind: 'body',
      role: 'secondary',
      tone: -0.2,
      shape: {
        outline:
          'M-46 -46 L46 -46 Q54 -46 54 -38 L54 30 Q54 38 46 38 L-46 38 Q-54 38 -54 30 L-54 -38 Q-54 -46 -46 -46 Z',
      },
    },
    {
      name: 'sky',
      kind: 'detail',
      role: 'contrast',
      tone: 0.55,
      shape: {
        outline:
          'M-44 -39 L44 -39 Q47 -39 47 -36 L47 28 Q47 31 44 31 L-44 31 Q-47 31 -47 28 L-47 -36 Q-47 -39 -44 -39 Z',
      },
    },
    {
      name: 'terrain',
      kind: 'detail',
      role: 'foliage',
      shape: { outline: 'M-47 31 L-47 14 L-16 14 L-16 22 L6 22 L6 6 L26 6 L26 -4 L47 -4 L47 31 Z' },
    },
    {
      name: 'cloud',
      kind: 'detail',
      role: 'cream',
      shape: {
        outline: 'M-38 -18 L-38 -25 L-31 -25 L-31 -31 L-18 -31 L-18 -25 L-10 -25 L-10 -18 Z',
      },
    },
    {
      name: 'flag',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M32 -4 L32 -32 L45 -26 L35 -20 L35 -4 Z' },
    },
    {
      name: 'player',
      kind: 'detail',
      role: 'primary',
      shape: {
        outline:
          'M-34 -2 L-23 -2 Q-21 -2 -21 0 L-21 12 Q-21 14 -23 14 L-34 14 Q-36 14 -36 12 L-36 0 Q-36 -2 -34 -2 Z',
      },
    },
    {
      name: 'player eye',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 0 L3 0 L3 5 L0 5 Z' },
      copies: repeatAt([-30, 2], [-25, 2]),
    },
    {
      name: 'direction pad',
      kind: 'dot',
      role: 'ink',
      shape: {
        outline:
          'M-5 -16 L5 -16 L5 -5 L16 -5 L16 5 L5 5 L5 16 L-5 16 L-5 5 L-16 5 L-16 -5 L-5 -5 Z',
      },
      copies: repeatAt([-77, -6]),
    },
    {
      name: 'button',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 9 },
      copies: repeatAt([84, -16], [70, 6]),
    },
    {
      name: 'speaker slot',
      kind: 'detail',
      role: 'wood',
      tone: -0.2,
      shape: { stroke: 'M0 45 L0 50', width: 3.5 },
      copies: repeatWithStep({ count: 5, start: [-18, 0], step: [9, 0] }),
    },
  ],
};

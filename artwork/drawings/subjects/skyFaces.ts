import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { cloud } from './sky';

const SLEEPING_FACE: Part[] = [
  {
    name: 'eyelid',
    kind: 'detail',
    role: 'ink',
    shape: { stroke: 'M11 -4 Q19 5 27 -4', width: 3 },
    copies: MIRRORED,
  },
  {
    name: 'smile',
    kind: 'detail',
    role: 'ink',
    shape: { stroke: 'M-8 14 Q0 22 8 14', width: 2.8 },
  },
  {
    name: 'cheek',
    kind: 'detail',
    role: 'blush',
    shape: { radius: 7.5, center: [30, 13] },
    copies: MIRRORED,
  },
];

export const dozingSun: Subject = {
  id: 'dozingSun',
  pixelSize: 420,
  maxTilt: 20,
  parts: [
    {
      name: 'long ray',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: { outline: 'M-11 -54 Q-6 -84 0 -98 Q6 -84 11 -54 Z' },
      copies: repeatAround({ count: 10 }),
    },
    {
      name: 'short ray',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-8 -54 C-12 -88 12 -88 8 -54 Z' },
      copies: repeatAround({ count: 10, phase: 18 }),
    },
    { name: 'disc', kind: 'body', role: 'accent', tone: 0.2, shape: { radius: 58 } },
    ...includeParts(SLEEPING_FACE, { offset: [0, 2], scale: 1.15 }),
  ],
};

export const dozingStar: Subject = {
  id: 'dozingStar',
  pixelSize: 400,
  maxTilt: 25,
  parts: [
    {
      name: 'star',
      kind: 'body',
      role: 'accent',
      tone: 0.1,
      shape: {
        outline:
          'M-10 -84 Q0 -100 10 -84 L32 -44 L78 -35 Q96 -30 84 -16 L52 18 L58 64 Q59 82 42 76 L0 56 L-42 76 Q-59 82 -58 64 L-52 18 L-84 -16 Q-96 -30 -78 -35 L-32 -44 Z',
      },
    },
    {
      name: 'freckle',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3 },
      copies: repeatAt([0, -66], [-8, -52], [8, -50], [-64, -24], [64, -24]),
    },
    ...SLEEPING_FACE,
  ],
};

export const tinyCloud: Subject = {
  id: 'tinyCloud',
  pixelSize: 160,
  maxTilt: 0,
  parts: cloud.parts.slice(0, 1),
};

import { repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

export const brickOven: Subject = {
  id: 'brickOven',
  pixelSize: 560,
  maxTilt: 6,
  parts: [
    {
      name: 'chimney',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: {
        outline:
          'M-13 -104 L13 -104 Q15 -104 15 -102 L15 -60 Q15 -58 13 -58 L-13 -58 Q-15 -58 -15 -60 L-15 -102 Q-15 -104 -13 -104 Z',
      },
    },
    {
      name: 'chimney cap',
      kind: 'body',
      role: 'secondary',
      tone: 0.3,
      shape: {
        outline:
          'M-19 -110 L19 -110 Q22 -110 22 -107 L22 -102 Q22 -99 19 -99 L-19 -99 Q-22 -99 -22 -102 L-22 -107 Q-22 -110 -19 -110 Z',
      },
    },
    {
      name: 'dome',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-88 44 C-94 -112 94 -112 88 44 Z' },
    },
    {
      name: 'brick',
      kind: 'detail',
      role: 'blush',
      shape: {
        outline: 'M-7 -4 L7 -4 Q9 -4 9 -2 L9 2 Q9 4 7 4 L-7 4 Q-9 4 -9 2 L-9 -2 Q-9 -4 -7 -4 Z',
      },
      copies: repeatAt(
        [-22, -56],
        [4, -59],
        [30, -51],
        [-46, -40],
        [52, -32],
        [-64, -18],
        [68, -8],
        [-73, 8],
        [74, 22],
        [-74, 30],
      ),
    },
    {
      name: 'arch',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-58 44 L-58 16 C-58 -60 58 -60 58 16 L58 44 Z' },
    },
    {
      name: 'arch joint',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 -7 L0 7', width: 1.8 },
      copies: repeatInArc({ count: 9, startAngle: -90, endAngle: 90, radius: 50, center: [0, 16] }),
    },
    {
      name: 'opening',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-43 44 L-43 16 C-43 -40 43 -40 43 16 L43 44 Z' },
    },
    {
      name: 'flame',
      kind: 'detail',
      role: 'secondary',
      tone: -0.1,
      shape: {
        outline:
          'M-32 44 Q-42 20 -24 4 Q-24 16 -14 18 Q-16 -6 2 -18 Q2 2 16 14 Q22 10 24 0 Q42 22 32 44 Z',
      },
    },
    {
      name: 'inner flame',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-16 44 Q-22 28 0 10 Q2 24 12 28 Q20 36 16 44 Z' },
    },
    {
      name: 'base',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-85 52 L85 52 Q88 52 88 55 L88 101 Q88 104 85 104 L-85 104 Q-88 104 -88 101 L-88 55 Q-88 52 -85 52 Z',
      },
    },
    {
      name: 'log store',
      kind: 'detail',
      role: 'ink',
      shape: {
        outline:
          'M-50 64 L50 64 Q56 64 56 70 L56 98 Q56 104 50 104 L-50 104 Q-56 104 -56 98 L-56 70 Q-56 64 -50 64 Z',
      },
    },
    {
      name: 'log',
      kind: 'dot',
      role: 'wood',
      tone: 0.3,
      shape: { radius: 10 },
      copies: repeatAt(
        [-42, 93],
        [-21, 93],
        [0, 93],
        [21, 93],
        [42, 93],
        [-31, 76],
        [-10, 76],
        [11, 76],
        [32, 76],
      ),
    },
    {
      name: 'tile',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 4, outerRadius: 10, innerRadius: 4 },
      copies: repeatAt([-72, 72], [-72, 92], [72, 72], [72, 92]),
    },
    {
      name: 'hearth',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-94 42 L94 42 Q98 42 98 46 L98 53 Q98 57 94 57 L-94 57 Q-98 57 -98 53 L-98 46 Q-98 42 -94 42 Z',
      },
    },
  ],
};

export const pizzaCutter: Subject = {
  id: 'pizzaCutter',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'wheel',
      kind: 'body',
      role: 'contrast',
      tone: 0.62,
      shape: { radius: 52, center: [0, -50] },
    },
    {
      name: 'wheel face',
      kind: 'detail',
      role: 'contrast',
      tone: 0.35,
      shape: { radius: 40, center: [0, -50] },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-30 -58 Q-26 -76 -10 -81', width: 5 },
    },
    {
      name: 'fork',
      kind: 'body',
      role: 'contrast',
      tone: -0.1,
      shape: { outline: 'M-10 -54 Q0 -66 10 -54 L12 18 L-12 18 Z' },
    },
    { name: 'rivet', kind: 'dot', role: 'accent', shape: { radius: 6, center: [0, -50] } },
    {
      name: 'handle',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-12 20 L12 20 Q24 84 14 102 Q0 114 -14 102 Q-24 84 -12 20 Z' },
    },
    {
      name: 'guard',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-18 12 L18 12 Q24 12 24 18 L24 18 Q24 24 18 24 L-18 24 Q-24 24 -24 18 L-24 18 Q-24 12 -18 12 Z',
      },
    },
    {
      name: 'hanging hole',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4.5, center: [0, 92] },
    },
  ],
};

export const sodaCup: Subject = {
  id: 'sodaCup',
  pixelSize: 420,
  maxTilt: 20,
  parts: [
    {
      name: 'straw',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M4 -56 L12 -98 L40 -106', width: 9 },
    },
    {
      name: 'cup',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-48 -48 L48 -48 L36 96 Q0 104 -36 96 Z' },
    },
    {
      name: 'band',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-45 -8 Q-20 -22 0 -8 Q22 4 45 -12 L40 48 Q20 64 0 52 Q-20 38 -40 52 Z' },
    },
    {
      name: 'star',
      kind: 'dot',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 22, innerRadius: 10 },
      copies: repeatAt([0, 22]),
    },
    {
      name: 'lid top',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-34 -68 L34 -68 Q40 -68 40 -62 L40 -58 Q40 -52 34 -52 L-34 -52 Q-40 -52 -40 -58 L-40 -62 Q-40 -68 -34 -68 Z',
      },
    },
    {
      name: 'lid rim',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-49 -57 L49 -57 Q55 -57 55 -51 L55 -49 Q55 -43 49 -43 L-49 -43 Q-55 -43 -55 -49 L-55 -51 Q-55 -57 -49 -57 Z',
      },
    },
    {
      name: 'bubble',
      kind: 'detail',
      role: 'contrast',
      tone: 0.6,
      shape: { radius: 4 },
      copies: repeatAt([-20, 72], [4, 82], [22, 72], [-24, -30], [20, -24]),
    },
  ],
};

import { includeParts, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { WHEEL } from './vehicles';

export const fireEngine: Subject = {
  id: 'fireEngine',
  pixelSize: 800,
  maxTilt: 8,
  parts: [
    {
      name: 'ladder mount',
      kind: 'body',
      role: 'ink',
      tone: 0.35,
      shape: { outline: 'M-78 -26 L-72 -44 L-54 -47 L-48 -26 Z' },
    },
    {
      name: 'ladder rung',
      kind: 'detail',
      role: 'accent',
      tone: -0.25,
      shape: { stroke: 'M0 0 L-4 -15', width: 3 },
      copies: repeatAt(
        [-82, -41],
        [-66, -46],
        [-50, -51],
        [-34, -56],
        [-18, -61],
        [-2, -66],
        [14, -71],
      ),
    },
    {
      name: 'ladder rail',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-94 -40 L26 -77 L27 -72 L-93 -35 Z' },
      copies: repeatAt([0, 0], [-4, -15]),
    },
    {
      name: 'beacon',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M46 -48 C45 -68 65 -68 64 -48 Z' },
    },
    {
      name: 'beacon ray',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M0 -14 L0 -21', width: 2.6 },
      copies: [
        { offset: [55, -56], rotation: -45 },
        { offset: [55, -56] },
        { offset: [55, -56], rotation: 45 },
      ],
    },
    {
      name: 'tank',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-93 -28 L19 -28 Q26 -28 26 -21 L26 33 Q26 40 19 40 L-93 40 Q-100 40 -100 33 L-100 -21 Q-100 -28 -93 -28 Z',
      },
    },
    {
      name: 'cab',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M24 40 L24 -42 Q24 -50 32 -50 L70 -50 Q78 -50 82 -42 L96 -8 Q101 -4 101 4 L101 40 Z',
      },
    },
    {
      name: 'window',
      kind: 'body',
      role: 'contrast',
      tone: 0.65,
      shape: { outline: 'M35 -40 L72 -40 L85 -10 L35 -10 Z' },
    },
    {
      name: 'glint',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M46 -18 L58 -33', width: 3 },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-100 12 L101 12 L101 19 L-100 19 Z' },
    },
    {
      name: 'locker',
      kind: 'body',
      role: 'cream',
      tone: -0.08,
      shape: {
        outline:
          'M-12 -20 L12 -20 Q15 -20 15 -17 L15 2 Q15 5 12 5 L-12 5 Q-15 5 -15 2 L-15 -17 Q-15 -20 -12 -20 Z',
      },
      copies: repeatAt([-77, 0], [1, 0]),
    },
    {
      name: 'shutter slat',
      kind: 'detail',
      role: 'ink',
      tone: 0.45,
      shape: { stroke: 'M-10 0 L10 0', width: 1.4 },
      copies: repeatAt([-77, -12], [-77, -4], [1, -12], [1, -4]),
    },
    { name: 'hose', kind: 'body', role: 'accent', shape: { radius: 17, center: [-38, -7] } },
    {
      name: 'hose coil',
      kind: 'detail',
      role: 'secondary',
      tone: -0.3,
      shape: {
        stroke: 'M-38 -7 C-32 -12 -28 0 -38 1 C-50 0 -48 -18 -36 -18 C-20 -16 -22 6 -38 6',
        width: 2,
      },
    },
    {
      name: 'door handle',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M37 0 L47 0', width: 3 },
    },
    {
      name: 'headlight',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 5, radiusY: 6, center: [97, 3] },
    },
    {
      name: 'bumper',
      kind: 'body',
      role: 'ink',
      tone: 0.55,
      shape: {
        outline:
          'M-101 31 L103 31 Q107 31 107 35 L107 38 Q107 42 103 42 L-101 42 Q-105 42 -105 38 L-105 35 Q-105 31 -101 31 Z',
      },
    },
    {
      name: 'wheel arch',
      kind: 'body',
      role: 'primary',
      tone: -0.4,
      shape: { outline: 'M-27 42 C-28 4 28 4 27 42 Z' },
      copies: repeatAt([-58, 0], [60, 0]),
    },
    ...includeParts(WHEEL, { offset: [-58, 42], scale: 1.05 }, { offset: [60, 42], scale: 1.05 }),
  ],
};

import { repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const propellerPlane: Subject = {
  id: 'propellerPlane',
  pixelSize: 460,
  maxTilt: 20,
  parts: [
    {
      name: 'far wing',
      kind: 'body',
      role: 'primary',
      tone: -0.3,
      shape: { outline: 'M-4 -14 L-22 -58 Q-10 -68 4 -58 L44 -14 Z' },
    },
    {
      name: 'tail fin',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-92 -6 L-104 -54 Q-90 -64 -78 -52 L-54 -14 Z' },
    },
    {
      name: 'fuselage',
      kind: 'body',
      role: 'accent',
      shape: {
        outline: 'M-98 -14 L20 -28 C66 -32 86 -18 86 2 C86 24 60 34 20 32 Q-56 26 -98 -2 Z',
      },
    },
    {
      name: 'cowling',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M64 -24 Q88 -16 88 2 Q88 20 64 28 Q72 2 64 -24 Z' },
    },
    {
      name: 'window',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 8 },
      copies: repeatAt([-26, -6], [-2, -8], [22, -9], [46, -9]),
    },
    {
      name: 'near wing',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-8 10 L44 10 L4 64 Q-14 74 -30 62 Z' },
    },
    {
      name: 'wing star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 12, innerRadius: 5.5 },
      copies: repeatAt([2, 36]),
    },
    {
      name: 'tailplane',
      kind: 'body',
      role: 'contrast',
      shape: { radius: 19, radiusY: 6, center: [-86, -4] },
    },
    {
      name: 'propeller',
      kind: 'body',
      role: 'contrast',
      shape: { radius: 6, radiusY: 22 },
      copies: repeatAt([96, -22], [96, 26]),
    },
    { name: 'spinner', kind: 'dot', role: 'cream', shape: { radius: 9, center: [94, 2] } },
  ],
};

export const rescueHelicopter: Subject = {
  id: 'rescueHelicopter',
  pixelSize: 460,
  maxTilt: 14,
  parts: [
    {
      name: 'skid strut',
      kind: 'stem',
      role: 'ink',
      tone: 0.35,
      shape: { stroke: 'M0 36 L0 62', width: 5 },
      copies: repeatAt([0, 0], [50, 0]),
    },
    {
      name: 'skid',
      kind: 'stem',
      role: 'ink',
      tone: 0.35,
      shape: { stroke: 'M-24 63 L72 63 Q84 62 88 52', width: 6 },
    },
    {
      name: 'mast',
      kind: 'body',
      role: 'ink',
      tone: 0.35,
      shape: { outline: 'M15 -62 L27 -62 L27 -36 L15 -36 Z' },
    },
    {
      name: 'rotor blade',
      kind: 'body',
      role: 'secondary',
      shape: { radius: 42, radiusY: 6 },
      copies: repeatAt([-22, -62], [64, -62]),
    },
    { name: 'rotor hub', kind: 'dot', role: 'primary', shape: { radius: 8, center: [21, -63] } },
    {
      name: 'fuselage',
      kind: 'body',
      role: 'foliage',
      tone: 0.1,
      shape: {
        outline:
          'M-98 -22 L-28 -20 C-10 -50 84 -56 90 10 C90 38 64 44 26 44 Q-22 44 -34 8 L-98 -8 Z',
      },
    },
    {
      name: 'windshield',
      kind: 'body',
      role: 'contrast',
      tone: 0.65,
      shape: { outline: 'M34 -32 Q76 -26 81 8 L44 8 Q34 8 34 -2 Z' },
    },
    {
      name: 'side window',
      kind: 'dot',
      role: 'contrast',
      tone: 0.65,
      shape: { radius: 14, center: [8, -8] },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-18 22 L80 22', width: 7 },
    },
    { name: 'tail rotor', kind: 'dot', role: 'accent', shape: { radius: 19, center: [-96, -18] } },
    {
      name: 'tail blade',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-10 -10 L10 10', width: 5 },
      copies: [{ offset: [-96, -18] }, { offset: [-96, -18], rotation: 90 }],
    },
  ],
};

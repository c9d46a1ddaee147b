import { MIRRORED, repeatAlong, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const stitchedBaseball: Subject = {
  id: 'stitchedBaseball',
  pixelSize: 340,
  maxTilt: 180,
  parts: [
    { name: 'ball', kind: 'body', role: 'cream', shape: { radius: 100 } },
    {
      name: 'seam',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M64 -74 C22 -36 22 36 64 74', width: 4 },
      copies: MIRRORED,
    },
    {
      name: 'right stitch',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-10 4 L0 -2 L10 4', width: 4.5 },
      copies: repeatAlong({ path: 'M56 -65 C24 -30 24 30 56 65', count: 7 }),
    },
    {
      name: 'left stitch',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-10 4 L0 -2 L10 4', width: 4.5 },
      copies: repeatAlong({ path: 'M-56 65 C-24 30 -24 -30 -56 -65', count: 7 }),
    },
  ],
};

export const courtRacket: Subject = {
  id: 'courtRacket',
  pixelSize: 460,
  maxTilt: 50,
  parts: [
    {
      name: 'throat',
      kind: 'body',
      role: 'contrast',
      tone: -0.15,
      shape: { outline: 'M-34 2 L-24 0 L0 36 L24 0 L34 2 L7 48 L7 60 L-7 60 L-7 48 Z' },
    },
    {
      name: 'frame',
      kind: 'body',
      role: 'contrast',
      shape: { radius: 54, radiusY: 66, center: [0, -46] },
    },
    {
      name: 'string bed',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 44, radiusY: 56, center: [0, -46] },
    },
    {
      name: 'inner main string',
      kind: 'detail',
      role: 'contrast',
      tone: 0.3,
      shape: { stroke: 'M9 -100 L9 8', width: 2 },
      copies: MIRRORED,
    },
    {
      name: 'outer main string',
      kind: 'detail',
      role: 'contrast',
      tone: 0.3,
      shape: { stroke: 'M27 -90 L27 -2', width: 2 },
      copies: MIRRORED,
    },
    {
      name: 'cross string',
      kind: 'detail',
      role: 'contrast',
      tone: 0.3,
      shape: { stroke: 'M-43 0 L43 0', width: 2 },
      copies: [
        { offset: [0, -82], scale: 0.77 },
        { offset: [0, -64], scale: 0.96 },
        { offset: [0, -46] },
        { offset: [0, -28], scale: 0.96 },
        { offset: [0, -10], scale: 0.77 },
      ],
    },
    {
      name: 'grip',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-6 56 L6 56 Q10 56 10 60 L10 114 Q10 118 6 118 L-6 118 Q-10 118 -10 114 L-10 60 Q-10 56 -6 56 Z',
      },
    },
    {
      name: 'grip tape',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-8 3 L8 -3', width: 2.4 },
      copies: repeatAt([0, 72], [0, 88], [0, 104]),
    },
    { name: 'ball', kind: 'body', role: 'accent', shape: { radius: 24, center: [50, 62] } },
    {
      name: 'ball seam',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-15 -16 Q-1 0 -15 16', width: 3 },
      copies: [
        { offset: [50, 62], rotation: 20 },
        { offset: [50, 62], rotation: 200 },
      ],
    },
  ],
};

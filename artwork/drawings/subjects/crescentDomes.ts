import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { eightPointStar, smallCrescent } from './crescents';

const ONION_DOME: Part[] = [
  { name: 'finial', kind: 'detail', role: 'accent', shape: { stroke: 'M0 -56 L0 -70', width: 2 } },
  {
    name: 'dome',
    kind: 'body',
    role: 'primary',
    shape: {
      outline:
        'M0 -62 C10 -46 44 -42 44 -16 Q44 -6 36 2 L-36 2 Q-44 -6 -44 -16 C-44 -42 -10 -46 0 -62 Z',
    },
  },
  {
    name: 'dome rib',
    kind: 'detail',
    role: 'primary',
    tone: 0.45,
    shape: { stroke: 'M0 -60 C8 -42 32 -34 22 0', width: 1.3 },
    copies: MIRRORED,
  },
  {
    name: 'center rib',
    kind: 'detail',
    role: 'primary',
    tone: 0.45,
    shape: { stroke: 'M0 -60 L0 0', width: 1.3 },
  },
  { name: 'drum', kind: 'body', role: 'accent', shape: { outline: 'M-38 0 L38 0 L38 9 L-38 9 Z' } },
  {
    name: 'drum bead',
    kind: 'detail',
    role: 'secondary',
    shape: { radius: 2 },
    copies: repeatAlong({ path: 'M-31 4.5 L31 4.5', count: 9 }),
  },
];

const MINARET: Part[] = [
  {
    name: 'shaft',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M0 -52 L6 -52 L9 88 L-9 88 L-6 -52 L0 -52 Z' },
  },
  {
    name: 'balcony',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M0 0 L12 0 L12 5 L7 10 L-7 10 L-12 5 L-12 0 L0 0 Z' },
    copies: repeatAt([0, -28], [0, 18]),
  },
  {
    name: 'slit',
    kind: 'detail',
    role: 'contrast',
    shape: { outline: 'M0 -7 L2.6 -3 L2.6 7 L-2.6 7 L-2.6 -3 L0 -7 Z' },
    copies: repeatAt([0, -39], [0, 0], [0, 50]),
  },
  ...includeParts(ONION_DOME, { offset: [0, -54], scale: 0.27 }),
];

export const domedMosque: Subject = {
  id: 'domedMosque',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    ...includeParts(
      ONION_DOME,
      { offset: [-56, 25], scale: 0.48 },
      { offset: [56, 25], scale: 0.48 },
      { offset: [0, -10], scale: 1.04 },
    ),
    {
      name: 'arcade wall',
      kind: 'body',
      role: 'blush',
      tone: 0.4,
      shape: { outline: 'M-80 29 L80 29 L80 88 L-80 88 Z' },
    },
    {
      name: 'frieze',
      kind: 'detail',
      role: 'secondary',
      shape: { outline: 'M-80 33 L80 33 L80 37 L-80 37 Z' },
    },
    {
      name: 'arcade arch',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 -18 C3 -12 9 -11 8 -2 L8 18 L-8 18 L-8 -2 C-9 -11 -3 -12 0 -18 Z' },
      copies: repeatAt([-66, 64], [-46, 64], [46, 64], [66, 64]),
    },
    {
      name: 'arcade lamp',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: { radius: 2.6 },
      copies: repeatAt([-66, 61], [-46, 61], [46, 61], [66, 61]),
    },
    {
      name: 'portal',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-34 -1 L34 -1 L34 88 L-34 88 Z' },
    },
    {
      name: 'portal tile',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 8, outerRadius: 4.6, innerRadius: 2.8 },
      copies: repeatAt([-24, 9], [-12, 9], [0, 9], [12, 9], [24, 9]),
    },
    {
      name: 'portal arch',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 18 C8 30 26 30 24 52 L24 88 L-24 88 L-24 52 C-26 30 -8 30 0 18 Z' },
    },
    {
      name: 'doorway',
      kind: 'body',
      role: 'accent',
      tone: 0.3,
      shape: { outline: 'M0 29 C6 38 18 38 16 55 L16 88 L-16 88 L-16 55 C-18 38 -6 38 0 29 Z' },
    },
    {
      name: 'door seam',
      kind: 'detail',
      role: 'accent',
      tone: -0.35,
      shape: { stroke: 'M0 32 L0 88', width: 1.2 },
    },
    ...includeParts(MINARET, { offset: [-89, 0] }, { offset: [89, 0] }),
    {
      name: 'terrace',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M-104 87 L104 87 L104 96 L-104 96 Z' },
    },
    ...includeParts(smallCrescent.parts, { offset: [0, -90], rotation: -30, scale: 0.1 }),
    ...includeParts(
      eightPointStar.parts,
      { offset: [-58, -60], scale: 0.08 },
      { offset: [58, -70], scale: 0.07 },
      { offset: [64, -30], scale: 0.05 },
    ),
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { starfish } from './seaside';
import { cockleShell } from './seasideShore';

const createTowerParts = (role: Part['role']): Part[] => [
  { name: 'flagpole', kind: 'stem', role: 'wood', shape: { stroke: 'M0 -40 L0 -78', width: 2.2 } },
  { name: 'flag', kind: 'body', role, shape: { outline: 'M1 -79 Q14 -78 30 -69 Q14 -62 1 -60 Z' } },
  {
    name: 'wall',
    kind: 'body',
    role: 'accent',
    tone: 0.25,
    shape: { outline: 'M-21 -26 L21 -26 L27 56 L-27 56 Z' },
  },
  {
    name: 'battlement',
    kind: 'body',
    role: 'accent',
    shape: {
      outline:
        'M-27 -46 L-15 -46 L-15 -37 L-6 -37 L-6 -46 L6 -46 L6 -37 L15 -37 L15 -46 L27 -46 L25 -22 L-25 -22 Z',
    },
  },
  {
    name: 'window',
    kind: 'detail',
    role: 'wood',
    tone: -0.1,
    shape: { outline: 'M-7 8 L-7 -4 C-7 -15 7 -15 7 -4 L7 8 Z' },
  },
];

export const flaggedSandcastle: Subject = {
  id: 'flaggedSandcastle',
  pixelSize: 800,
  maxTilt: 8,
  parts: [
    ...includeParts(createTowerParts('primary'), { offset: [0, -34], scale: 1.15 }),
    {
      name: 'keep',
      kind: 'body',
      role: 'accent',
      tone: -0.08,
      shape: {
        outline:
          'M-50 4 L-34 4 L-34 13 L-21 13 L-21 4 L-7 4 L-7 13 L7 13 L7 4 L21 4 L21 13 L34 13 L34 4 L50 4 L50 88 L-50 88 Z',
      },
    },
    ...includeParts(createTowerParts('contrast'), { offset: [-62, 32] }, { offset: [62, 32] }),
    {
      name: 'gate',
      kind: 'body',
      role: 'wood',
      tone: -0.1,
      shape: { outline: 'M-17 88 L-17 58 C-17 34 17 34 17 58 L17 88 Z' },
    },
    {
      name: 'gate pebble',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 3.4 },
      copies: repeatAlong({ path: 'M-24 66 C-30 20 30 20 24 66', count: 9 }),
    },
    {
      name: 'mound',
      kind: 'body',
      role: 'accent',
      tone: 0.4,
      shape: { outline: 'M-106 104 Q-98 80 -66 82 Q-30 88 0 84 Q40 80 66 83 Q98 80 106 104 Z' },
    },
    {
      name: 'sand grain',
      kind: 'detail',
      role: 'wood',
      tone: 0.2,
      shape: { radius: 1.3 },
      copies: repeatAt([-84, 96], [-32, 95], [-14, 98], [10, 93], [30, 98], [88, 97]),
    },
    ...includeParts(starfish.parts, { offset: [-62, 72], rotation: -14, scale: 0.22 }),
    ...includeParts(cockleShell.parts, { offset: [62, 70], rotation: 12, scale: 0.19 }),
  ],
};

export const stripedLighthouse: Subject = {
  id: 'stripedLighthouse',
  pixelSize: 620,
  maxTilt: 8,
  parts: [
    {
      name: 'beam',
      kind: 'detail',
      role: 'accent',
      tone: 0.25,
      shape: { outline: 'M24 -78 L66 -94 Q72 -76 66 -58 L24 -70 Z' },
      copies: MIRRORED,
    },
    {
      name: 'tower',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-21 -50 L21 -50 L36 92 L-36 92 Z' },
    },
    {
      name: 'upper stripe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-23 -28 L23 -34 L26 -8 L-26 -2 Z' },
    },
    {
      name: 'lower stripe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-29 24 L28 18 L31 44 L-32 50 Z' },
    },
    {
      name: 'window',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 4.5, radiusY: 6.5 },
      copies: repeatAt([0, 8], [0, -40]),
    },
    {
      name: 'door',
      kind: 'detail',
      role: 'contrast',
      tone: -0.3,
      shape: { outline: 'M-9 90 L-9 70 C-9 57 9 57 9 70 L9 90 Z' },
    },
    {
      name: 'lantern',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-17 -88 L17 -88 L17 -56 L-17 -56 Z' },
    },
    {
      name: 'glazing bar',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M6 -87 L6 -58', width: 2 },
      copies: MIRRORED,
    },
    {
      name: 'gallery',
      kind: 'body',
      role: 'contrast',
      tone: -0.25,
      shape: {
        outline:
          'M-28 -60 L28 -60 Q31 -60 31 -57 L31 -52 Q31 -49 28 -49 L-28 -49 Q-31 -49 -31 -52 L-31 -57 Q-31 -60 -28 -60 Z',
      },
    },
    { name: 'finial', kind: 'dot', role: 'accent', shape: { radius: 4.5, center: [0, -114] } },
    {
      name: 'roof',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-25 -87 Q-14 -106 0 -111 Q14 -106 25 -87 Z' },
    },
    {
      name: 'large rock',
      kind: 'body',
      role: 'ink',
      tone: 0.45,
      shape: { outline: 'M-62 106 Q-58 78 -34 82 Q-20 84 -14 90 L30 90 L30 106 Z' },
    },
    {
      name: 'small rock',
      kind: 'body',
      role: 'ink',
      tone: 0.6,
      shape: { outline: 'M8 106 Q18 78 42 84 Q58 88 62 106 Z' },
    },
  ],
};

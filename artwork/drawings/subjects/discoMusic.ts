import {
  includeParts,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

export const mixtapeCassette: Subject = {
  id: 'mixtapeCassette',
  pixelSize: 440,
  maxTilt: 28,
  parts: [
    {
      name: 'shell',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-89 -64 L89 -64 Q100 -64 100 -53 L100 53 Q100 64 89 64 L-89 64 Q-100 64 -100 53 L-100 -53 Q-100 -64 -89 -64 Z',
      },
    },
    {
      name: 'label',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-79 -52 L79 -52 Q86 -52 86 -45 L86 23 Q86 30 79 30 L-79 30 Q-86 30 -86 23 L-86 -45 Q-86 -52 -79 -52 Z',
      },
    },
    {
      name: 'upper stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-86 -20 L86 -20 L86 -6 L-86 -6 Z' },
    },
    {
      name: 'middle stripe',
      kind: 'detail',
      role: 'wood',
      shape: { outline: 'M-86 -6 L86 -6 L86 8 L-86 8 Z' },
    },
    {
      name: 'lower stripe',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-86 8 L86 8 L86 21 L-86 21 Z' },
    },
    {
      name: 'handwriting',
      kind: 'detail',
      role: 'ink',
      shape: {
        stroke: 'M-60 -34 Q-52 -48 -48 -34 Q-40 -44 -34 -34 Q-22 -44 -14 -35 L30 -36',
        width: 3,
      },
    },
    {
      name: 'label star',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 10, innerRadius: 4.5 },
      copies: repeatAt([58, -36]),
    },
    {
      name: 'window',
      kind: 'dot',
      role: 'ink',
      shape: {
        outline:
          'M-40 -17 L40 -17 Q58 -17 58 1 L58 1 Q58 19 40 19 L-40 19 Q-58 19 -58 1 L-58 1 Q-58 -17 -40 -17 Z',
      },
    },
    {
      name: 'reel',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 13 },
      copies: repeatAt([-39, 1], [39, 1]),
    },
    {
      name: 'spindle',
      kind: 'detail',
      role: 'ink',
      shape: { starPointCount: 6, outerRadius: 8, innerRadius: 4.5 },
      copies: repeatAt([-39, 1], [39, 1]),
    },
    {
      name: 'head guard',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-58 64 L-48 38 L48 38 L58 64 Z' },
    },
    {
      name: 'guide hole',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 4.5 },
      copies: repeatAt([-32, 53], [32, 53], [-12, 50], [12, 50], [-88, 52], [88, 52]),
    },
  ],
};

export const vinylRecord: Subject = {
  id: 'vinylRecord',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    { name: 'rim', kind: 'body', role: 'secondary', shape: { radius: 100 } },
    { name: 'disc', kind: 'body', role: 'ink', tone: 0.06, shape: { radius: 95 } },
    {
      name: 'sheen',
      kind: 'detail',
      role: 'secondary',
      tone: -0.1,
      shape: { outline: 'M16 -38 L38 -85 Q58 -76 70 -61 L30 -28 Z' },
      copies: repeatAround({ count: 2 }),
    },
    {
      name: 'outer groove',
      kind: 'detail',
      role: 'secondary',
      tone: 0.3,
      shape: { stroke: 'M-80 0 C-80 -44 -44 -80 0 -80', width: 1.8 },
      copies: repeatAround({ count: 2 }),
    },
    {
      name: 'inner groove',
      kind: 'detail',
      role: 'secondary',
      tone: 0.3,
      shape: { stroke: 'M-62 0 C-62 -34 -34 -62 0 -62', width: 1.8 },
      copies: repeatAround({ count: 2, phase: -14 }),
    },
    { name: 'label', kind: 'dot', role: 'primary', shape: { radius: 40 } },
    {
      name: 'label flower',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 31, width: 17 },
      copies: repeatAround({ count: 8 }),
    },
    { name: 'spindle hole', kind: 'detail', role: 'cream', shape: { radius: 6 } },
  ],
};

const BOOMBOX_SPEAKER: Part[] = [
  { name: 'speaker ring', kind: 'dot', role: 'cream', shape: { radius: 33 } },
  { name: 'speaker cone', kind: 'dot', role: 'secondary', tone: -0.3, shape: { radius: 27 } },
  { name: 'speaker cap', kind: 'dot', role: 'primary', shape: { radius: 12 } },
];

export const retroBoombox: Subject = {
  id: 'retroBoombox',
  pixelSize: 520,
  maxTilt: 14,
  parts: [
    {
      name: 'antenna',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M70 -40 L92 -88', width: 3.5 },
    },
    {
      name: 'handle',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-62 -38 L-62 -62 Q-62 -72 -52 -72 L52 -72 Q62 -72 62 -62 L62 -38 L52 -38 L52 -61 L-52 -61 L-52 -38 Z',
      },
    },
    {
      name: 'key',
      kind: 'dot',
      role: 'primary',
      shape: {
        outline: 'M3 0 L10 0 Q13 0 13 3 L13 9 Q13 12 10 12 L3 12 Q0 12 0 9 L0 3 Q0 0 3 0 Z',
      },
      copies: repeatWithStep({ count: 4, start: [-32, -48], step: [17, 0] }),
    },
    {
      name: 'case',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-89 -40 L89 -40 Q102 -40 102 -27 L102 63 Q102 76 89 76 L-89 76 Q-102 76 -102 63 L-102 -27 Q-102 -40 -89 -40 Z',
      },
    },
    {
      name: 'tuner',
      kind: 'dot',
      role: 'contrast',
      shape: {
        outline:
          'M-57 -30 L57 -30 Q62 -30 62 -25 L62 -15 Q62 -10 57 -10 L-57 -10 Q-62 -10 -62 -15 L-62 -25 Q-62 -30 -57 -30 Z',
      },
    },
    {
      name: 'tuner mark',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -25 L0 -15', width: 2 },
      copies: repeatWithStep({ count: 9, start: [-48, 0], step: [12, 0] }),
    },
    {
      name: 'knob',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 9 },
      copies: repeatAt([-82, -20], [82, -20]),
    },
    ...includeParts(BOOMBOX_SPEAKER, { offset: [-62, 33] }, { offset: [62, 33] }),
    {
      name: 'tape door',
      kind: 'dot',
      role: 'primary',
      shape: {
        outline:
          'M-19 6 L19 6 Q23 6 23 10 L23 36 Q23 40 19 40 L-19 40 Q-23 40 -23 36 L-23 10 Q-23 6 -19 6 Z',
      },
    },
    {
      name: 'reel',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 6 },
      copies: repeatAt([-10, 23], [10, 23]),
    },
    {
      name: 'level light',
      kind: 'detail',
      role: 'contrast',
      tone: -0.2,
      shape: { outline: 'M2 0 L6 0 Q8 0 8 2 L8 12 Q8 14 6 14 L2 14 Q0 14 0 12 L0 2 Q0 0 2 0 Z' },
      copies: repeatWithStep({ count: 4, start: [-21, 50], step: [11.3, 0] }),
    },
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

export const laserBlaster: Subject = {
  id: 'laserBlaster',
  pixelSize: 440,
  maxTilt: 30,
  parts: [
    {
      name: 'trigger guard',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-28 40 Q4 44 2 12', width: 5 },
    },
    {
      name: 'grip',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-56 6 L-22 10 L-34 66 Q-36 74 -46 73 L-66 70 Q-75 68 -72 58 Z' },
    },
    {
      name: 'grip rib',
      kind: 'detail',
      role: 'secondary',
      tone: 0.5,
      shape: { stroke: 'M0 0 L18 3', width: 3 },
      copies: repeatWithStep({ count: 3, start: [-56, 34], step: [-3, 11] }),
    },
    {
      name: 'fin',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-66 -28 L-80 -58 Q-44 -58 -20 -34 Z' },
    },
    {
      name: 'barrel',
      kind: 'body',
      role: 'secondary',
      shape: createRoundedRectangle({ x: 20, y: -19, width: 62, height: 20 }, 4),
    },
    { name: 'rear cap', kind: 'dot', role: 'accent', shape: { radius: 12, center: [-80, -9] } },
    {
      name: 'housing',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-78 -9 C-78 -48 0 -46 34 -24 L34 6 C0 28 -78 30 -78 -9 Z' },
    },
    {
      name: 'charge window',
      kind: 'detail',
      role: 'ink',
      shape: createRoundedRectangle({ x: -56, y: -20, width: 64, height: 22 }, 11),
    },
    {
      name: 'charge light',
      kind: 'detail',
      role: 'paleFoliage',
      shape: { radius: 5.4 },
      copies: repeatWithStep({ count: 4, start: [-45, -9], step: [14, 0] }),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-58 -28 Q-38 -36 -14 -32', width: 3.5 },
    },
    {
      name: 'barrel ring',
      kind: 'dot',
      role: 'primary',
      shape: createRoundedRectangle({ x: -4.5, y: -22, width: 9, height: 44 }, 4.5),
      copies: [
        { offset: [36, -9], scale: 1.1 },
        { offset: [52, -9], scale: 0.92 },
        { offset: [66, -9], scale: 0.76 },
      ],
    },
    { name: 'emitter', kind: 'dot', role: 'paleFoliage', shape: { radius: 12, center: [86, -9] } },
  ],
};

export const laserTarget: Subject = {
  id: 'laserTarget',
  pixelSize: 400,
  maxTilt: 30,
  parts: [
    { name: 'outer ring', kind: 'body', role: 'primary', shape: { radius: 86 } },
    { name: 'outer gap', kind: 'detail', role: 'ink', shape: { radius: 72 } },
    { name: 'middle ring', kind: 'detail', role: 'contrast', shape: { radius: 56 } },
    { name: 'inner gap', kind: 'detail', role: 'ink', shape: { radius: 46 } },
    {
      name: 'crosshair',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M0 -62 L0 -96', width: 7 },
      copies: repeatAround({ count: 4 }),
    },
    {
      name: 'flash',
      kind: 'dot',
      role: 'paleFoliage',
      shape: { starPointCount: 8, outerRadius: 38, innerRadius: 17 },
    },
  ],
};

export const laserVest: Subject = {
  id: 'laserVest',
  pixelSize: 440,
  maxTilt: 14,
  parts: [
    {
      name: 'back panel',
      kind: 'detail',
      role: 'secondary',
      tone: -0.5,
      shape: { outline: 'M-34 -78 Q0 -64 34 -78 L34 -20 L-34 -20 Z' },
    },
    {
      name: 'vest',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-28 -84 Q-24 -42 0 -42 Q24 -42 28 -84 L58 -76 Q52 -26 72 -12 L68 72 Q0 94 -68 72 L-72 -12 Q-52 -26 -58 -76 Z',
      },
    },
    {
      name: 'shoulder pad',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M26 -88 L62 -80 L58 -46 L22 -52 Z' },
      copies: MIRRORED,
    },
    {
      name: 'shoulder light',
      kind: 'dot',
      role: 'paleFoliage',
      shape: { radius: 9, center: [42, -66] },
      copies: MIRRORED,
    },
    {
      name: 'belt',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-72 46 Q0 62 72 46 L71 62 Q0 78 -71 62 Z' },
    },
    {
      name: 'buckle',
      kind: 'dot',
      role: 'accent',
      shape: createRoundedRectangle({ x: -14, y: 51, width: 28, height: 22 }, 5),
    },
    {
      name: 'chest plate',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-26 -32 L26 -32 L46 4 L26 42 L-26 42 L-46 4 Z' },
    },
    { name: 'sensor', kind: 'detail', role: 'ink', shape: { radius: 28, center: [0, 5] } },
    {
      name: 'sensor bolt',
      kind: 'detail',
      role: 'paleFoliage',
      shape: { outline: 'M7 -17 L-14 9 L-2 9 L-7 27 L14 0 L2 0 Z' },
    },
    {
      name: 'side light',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 4 },
      copies: repeatAt([-58, 0], [-58, 15], [-58, 30], [58, 0], [58, 15], [58, 30]),
    },
  ],
};

const FIRING_BLASTER_PARTS: Part[] = [
  { name: 'beam', kind: 'detail', role: 'primary', shape: { stroke: 'M90 -9 L172 -9', width: 9 } },
  {
    name: 'beam core',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M90 -9 L172 -9', width: 3 },
  },
  {
    name: 'flash',
    kind: 'dot',
    role: 'accent',
    shape: { starPointCount: 8, outerRadius: 30, innerRadius: 12 },
    copies: repeatAt([178, -9]),
  },
  ...laserBlaster.parts,
];

export const laserTagKit: Subject = {
  id: 'laserTagKit',
  pixelSize: 680,
  maxTilt: 4,
  parts: [
    { name: 'arena ring', kind: 'body', role: 'primary', shape: { radius: 84 } },
    { name: 'arena', kind: 'detail', role: 'ink', shape: { radius: 77 } },
    {
      name: 'ring light',
      kind: 'detail',
      role: 'contrast',
      tone: 0.2,
      shape: { radius: 2.6 },
      copies: repeatAround({ count: 28, radius: 70 }),
    },
    ...includeParts(laserVest.parts, { offset: [0, -2], scale: 0.64 }),
    ...includeParts(
      FIRING_BLASTER_PARTS,
      { offset: [72, 46], rotation: -78, scale: 0.56 },
      { offset: [-72, 46], rotation: 78, scale: 0.56, isFlipped: true },
    ),
  ],
};

export const laserBeamBurst: Subject = {
  id: 'laserBeamBurst',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    {
      name: 'long beam',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M0 -60 L0 -100', width: 1.8 },
      copies: repeatAround({ count: 12 }),
    },
    {
      name: 'short beam',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M0 -60 L0 -86', width: 1.8 },
      copies: repeatAround({ count: 12, phase: 15 }),
    },
    {
      name: 'flash',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 6, innerRadius: 2 },
      copies: repeatAround({ count: 12, phase: 15, radius: 94 }),
    },
  ],
};

export const laserFlash: Subject = {
  id: 'laserFlash',
  pixelSize: 160,
  maxTilt: 90,
  parts: [
    {
      name: 'flash',
      kind: 'detail',
      role: 'paleFoliage',
      shape: { starPointCount: 8, outerRadius: 100, innerRadius: 36 },
    },
    { name: 'core', kind: 'detail', role: 'primary', shape: { radius: 22 } },
  ],
};

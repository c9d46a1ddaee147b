import { repeatAround, type Part, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

export const ORANGE_WHEEL: Part[] = [
  { name: 'rind', kind: 'dot', role: 'secondary', shape: { radius: 100 } },
  { name: 'pith', kind: 'detail', role: 'cream', shape: { radius: 86 } },
  {
    name: 'segment',
    kind: 'detail',
    role: 'secondary',
    tone: 0.1,
    shape: { outline: 'M0 -10 L-25 -72 Q0 -84 25 -72 Z' },
    copies: repeatAround({ count: 8 }),
  },
];

export const OLIVE_PICK: Part[] = [
  {
    name: 'pick',
    kind: 'detail',
    role: 'accent',
    tone: -0.2,
    shape: { stroke: 'M0 -92 L0 104', width: 5 },
  },
  { name: 'pick bead', kind: 'dot', role: 'primary', shape: { radius: 11, center: [0, -96] } },
  {
    name: 'olive',
    kind: 'body',
    role: 'foliage',
    tone: 0.15,
    shape: { radius: 28, radiusY: 24 },
    copies: repeatWithStep({ count: 3, start: [0, -46], step: [0, 48] }),
  },
  {
    name: 'pimento',
    kind: 'dot',
    role: 'primary',
    tone: -0.2,
    shape: { radius: 7, radiusY: 9 },
    copies: repeatWithStep({ count: 3, start: [17, -46], step: [0, 48] }),
  },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'paleFoliage',
    tone: 0.4,
    shape: { stroke: 'M-18 -4 Q-14 -14 -4 -15', width: 4 },
    copies: repeatWithStep({ count: 3, start: [0, -46], step: [0, 48] }),
  },
];

export const olivePick: Subject = {
  id: 'olivePick',
  pixelSize: 340,
  maxTilt: 180,
  parts: [...OLIVE_PICK],
};

export const orangeWheel: Subject = {
  id: 'orangeWheel',
  pixelSize: 160,
  maxTilt: 180,
  parts: [...ORANGE_WHEEL],
};

export const fizzBubbles: Subject = {
  id: 'fizzBubbles',
  pixelSize: 140,
  maxTilt: 180,
  parts: [
    {
      name: 'bubble',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 44 },
      copies: [
        { offset: [-30, 34] },
        { offset: [48, -10], scale: 0.66 },
        { offset: [-16, -60], scale: 0.48 },
      ],
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-56 32 Q-54 12 -36 8', width: 9 },
    },
  ],
};

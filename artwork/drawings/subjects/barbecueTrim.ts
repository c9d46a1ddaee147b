import { repeatAround, type Part, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

export const LEMON_WHEEL: Part[] = [
  { name: 'rind', kind: 'dot', role: 'accent', tone: -0.12, shape: { radius: 100 } },
  { name: 'pith', kind: 'detail', role: 'cream', shape: { radius: 84 } },
  {
    name: 'segment',
    kind: 'detail',
    role: 'accent',
    shape: { outline: 'M0 -10 L-24 -70 Q0 -82 24 -70 Z' },
    copies: repeatAround({ count: 8 }),
  },
];

export const GINGHAM_CLOTH: Part[] = [
  {
    name: 'cloth',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-42 0 L42 0 L42 60 L-42 60 Z' },
  },
  {
    name: 'vertical stripe',
    kind: 'detail',
    role: 'primary',
    tone: 0.5,
    shape: { outline: 'M0 0 L12 0 L12 60 L0 60 Z' },
    copies: repeatWithStep({ count: 4, start: [-42, 0], step: [24, 0] }),
  },
  {
    name: 'horizontal stripe',
    kind: 'detail',
    role: 'primary',
    tone: 0.5,
    shape: { outline: 'M-42 0 L42 0 L42 12 L-42 12 Z' },
    copies: repeatWithStep({ count: 3, start: [0, 0], step: [0, 24] }),
  },
  {
    name: 'top check',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M0 0 L12 0 L12 12 L0 12 Z' },
    copies: repeatWithStep({ count: 4, start: [-42, 0], step: [24, 0] }),
  },
  {
    name: 'middle check',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M0 0 L12 0 L12 12 L0 12 Z' },
    copies: repeatWithStep({ count: 4, start: [-42, 24], step: [24, 0] }),
  },
  {
    name: 'bottom check',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M0 0 L12 0 L12 12 L0 12 Z' },
    copies: repeatWithStep({ count: 4, start: [-42, 48], step: [24, 0] }),
  },
];

export const lemonWheel: Subject = {
  id: 'lemonWheel',
  pixelSize: 150,
  maxTilt: 180,
  parts: [...LEMON_WHEEL],
};

export const cookoutStar: Subject = {
  id: 'cookoutStar',
  pixelSize: 130,
  maxTilt: 40,
  parts: [
    {
      name: 'star',
      kind: 'body',
      role: 'contrast',
      tone: 0.1,
      shape: { starPointCount: 5, outerRadius: 100, innerRadius: 46 },
    },
  ],
};

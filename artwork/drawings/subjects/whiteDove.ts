import { mapRange } from '@/artwork/engine/core/geometry';
import {
  includeParts,
  repeatAlong,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

const DOVE_WING: Part[] = [
  {
    name: 'flight feather',
    kind: 'body',
    role: 'cream',
    shape: { blade: 'round', length: 66, width: 18, bend: 0.08 },
    copies: mapRange(8, (index) => ({
      offset: [-4 + index, -52 + index * 7],
      rotation: 20 + index * 9.5,
      scale: 1.05 - index * 0.06,
    })),
  },
  {
    name: 'covert feather',
    kind: 'body',
    role: 'cream',
    shape: { blade: 'round', length: 34, width: 15 },
    copies: mapRange(7, (index) => ({ offset: [-8, -48 + index * 8], rotation: 30 + index * 10 })),
  },
  {
    name: 'shoulder',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-18 10 C-26 -14 -24 -44 2 -68 C-2 -44 12 -18 12 8 Q-2 16 -18 10 Z' },
  },
];
const DOVE_TWIG = 'M-78 -24 Q-90 -8 -90 14';

export const whiteDove: Subject = {
  id: 'whiteDove',
  pixelSize: 440,
  maxTilt: 15,
  parts: [
    ...includeParts(DOVE_WING, { offset: [-24, -2], rotation: -26, scale: 0.88 }),
    {
      name: 'tail feather',
      kind: 'body',
      role: 'cream',
      shape: { blade: 'round', length: 62, width: 19 },
      copies: repeatInArc({ count: 5, startAngle: 84, endAngle: 138, center: [40, 32] }),
    },
    { name: 'twig', kind: 'stem', role: 'foliage', shape: { stroke: DOVE_TWIG, width: 1.6 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 21, width: 9 },
      copies: repeatAlong({ path: DOVE_TWIG, count: 6, start: 0.3, spread: 44 }),
    },
    {
      name: 'beak',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-70 -26 L-85 -19 L-68 -15 Z' },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-72 -22 C-70 -40 -46 -42 -38 -24 C-32 -8 -10 -4 12 4 C28 10 40 22 54 28 L48 42 C30 44 10 54 -16 48 C-48 42 -66 18 -66 -6 Q-67 -14 -72 -22 Z',
      },
    },
    ...includeParts(DOVE_WING, { offset: [-6, 12], rotation: 12 }),
    {
      name: 'cheek',
      kind: 'detail',
      role: 'secondary',
      tone: 0.2,
      shape: { radius: 4, center: [-54, -17] },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 2.4, center: [-60, -25] } },
  ],
};

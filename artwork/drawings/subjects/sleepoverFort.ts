import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { HEART_OUTLINE } from './heartOutline';
import { repeatWithStep } from './repeats';
import { sleepyCrescent, TASSEL_PILLOW } from './sleepoverBedding';

export const blanketFort: Subject = {
  id: 'blanketFort',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    {
      name: 'pole',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-14 -110 L92 88', width: 5 },
      copies: MIRRORED,
    },
    {
      name: 'canopy',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 -88 Q40 -14 100 88 L-100 88 Q-40 -14 0 -88 Z' },
    },
    {
      name: 'interior',
      kind: 'body',
      role: 'ink',
      tone: 0.12,
      shape: { outline: 'M0 -52 L70 88 L-70 88 Z' },
    },
    {
      name: 'lantern thread',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M0 -48 L0 -4', width: 1 },
    },
    {
      name: 'star lantern',
      kind: 'dot',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 14, innerRadius: 7 },
      copies: repeatAt([0, 6]),
    },
    {
      name: 'interior star',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { starPointCount: 4, outerRadius: 4, innerRadius: 1.4 },
      copies: repeatAt([-20, 24], [22, 22], [-8, 34], [10, -14]),
    },
    {
      name: 'curtain',
      kind: 'body',
      role: 'primary',
      tone: 0.25,
      shape: { outline: 'M0 -62 Q14 10 62 44 Q58 66 62 88 L88 88 Q80 60 70 42 Q34 -10 0 -62 Z' },
      copies: MIRRORED,
    },
    {
      name: 'curtain tie',
      kind: 'dot',
      role: 'accent',
      shape: {
        outline: 'M-6 -3 L6 -3 Q9 -3 9 0 L9 0 Q9 3 6 3 L-6 3 Q-9 3 -9 0 L-9 0 Q-9 -3 -6 -3 Z',
      },
      copies: [
        { offset: [66, 44], rotation: -24 },
        { offset: [-66, 44], rotation: 24 },
      ],
    },
    ...includeParts(TASSEL_PILLOW, { offset: [-28, 60], rotation: -12, scale: 0.33 }),
    {
      name: 'round cushion',
      kind: 'body',
      role: 'accent',
      shape: { radius: 22, center: [32, 60], scallopCount: 10 },
    },
    {
      name: 'cushion button',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 4, center: [32, 60] },
    },
    {
      name: 'heart cushion',
      kind: 'body',
      role: 'primary',
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [3, 69], rotation: 6, scale: 0.2 }],
    },
    {
      name: 'mattress',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-96 82 L96 82 Q104 82 104 90 L104 92 Q104 100 96 100 L-96 100 Q-104 100 -104 92 L-104 90 Q-104 82 -96 82 Z',
      },
    },
    {
      name: 'mattress stripe',
      kind: 'detail',
      role: 'contrast',
      shape: {
        outline: 'M1 83 L6 83 Q7 83 7 84 L7 98 Q7 99 6 99 L1 99 Q0 99 0 98 L0 84 Q0 83 1 83 Z',
      },
      copies: repeatWithStep({ count: 12, start: [-92, 0], step: [16, 0] }),
    },
    {
      name: 'light cord',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-22 -52 Q4 -30 32 -34 Q0 0 -52 -2', width: 1.4 },
    },
    {
      name: 'upper bulb',
      kind: 'dot',
      role: 'accent',
      tone: 0.2,
      shape: { radius: 4 },
      copies: repeatAt([-18, -45], [-4, -37], [11, -32], [27, -30]),
    },
    {
      name: 'lower bulb',
      kind: 'dot',
      role: 'accent',
      tone: 0.2,
      shape: { radius: 4 },
      copies: repeatAt([16, -17], [-14, -4], [-31, 0], [-48, 2]),
    },
    {
      name: 'pennant',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M14 -110 L46 -106 L24 -92 L8 -98 Z' },
    },
    {
      name: 'sky star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 8, innerRadius: 3.6 },
      copies: [
        { offset: [62, -54], rotation: 10 },
        { offset: [82, -12], rotation: -10, scale: 0.7 },
        { offset: [-82, -4], scale: 0.7 },
      ],
    },
    ...includeParts(sleepyCrescent.parts, { offset: [-66, -62], scale: 0.22 }),
  ],
};

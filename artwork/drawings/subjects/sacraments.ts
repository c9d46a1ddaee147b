import {
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc, repeatWithStep } from './repeats';

export const buddedCross: Subject = {
  id: 'buddedCross',
  pixelSize: 560,
  maxTilt: 0,
  parts: [
    {
      name: 'ray',
      kind: 'stem',
      role: 'ink',
      shape: { stroke: 'M0 -34 L0 -54', width: 1 },
      copies: repeatAround({ count: 28, center: [0, -26] }),
    },
    {
      name: 'bud',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 9 },
      copies: repeatAt(
        [0, -96],
        [-11, -85],
        [11, -85],
        [-66, -26],
        [-55, -37],
        [-55, -15],
        [66, -26],
        [55, -37],
        [55, -15],
        [0, 96],
        [-11, 85],
        [11, 85],
      ),
    },
    {
      name: 'cross',
      kind: 'detail',
      role: 'accent',
      shape: {
        outline:
          'M-11 -88 L11 -88 L11 -37 L58 -37 L58 -15 L11 -15 L11 88 L-11 88 L-11 -15 L-58 -15 L-58 -37 L-11 -37 Z',
      },
    },
    {
      name: 'upright vine',
      kind: 'detail',
      role: 'foliage',
      shape: { blade: 'pointed', length: 11, width: 5 },
      copies: repeatAlong({ path: 'M0 82 L0 -72', count: 23, spread: 32 }),
    },
    {
      name: 'arm vine',
      kind: 'detail',
      role: 'foliage',
      shape: { blade: 'pointed', length: 11, width: 5 },
      copies: [-44, 44].flatMap((x) =>
        repeatAlong({ path: `M0 -26 L${x} -26`, count: 7, spread: 32 }),
      ),
    },
    {
      name: 'petal',
      kind: 'petal',
      role: 'cream',
      shape: { blade: 'round', length: 19, width: 13 },
      copies: repeatAround({ count: 8, center: [0, -26] }),
    },
    { name: 'flower center', kind: 'dot', role: 'accent', shape: { radius: 5, center: [0, -26] } },
  ],
};

export const communionChalice: Subject = {
  id: 'communionChalice',
  pixelSize: 580,
  maxTilt: 0,
  parts: [
    {
      name: 'ray',
      kind: 'stem',
      role: 'ink',
      shape: { stroke: 'M0 0 L0 -13', width: 1.2 },
      copies: repeatInArc({
        count: 15,
        startAngle: -98,
        endAngle: 98,
        center: [0, -58],
        radius: 35,
      }),
    },
    { name: 'host', kind: 'detail', role: 'cream', shape: { radius: 28, center: [0, -58] } },
    { name: 'host ring', kind: 'detail', role: 'cream', shape: { radius: 23, center: [0, -58] } },
    {
      name: 'host cross',
      kind: 'detail',
      role: 'ink',
      shape: {
        outline:
          'M-2 -74 L2 -74 L2 -64 L11 -64 L11 -60 L2 -60 L2 -43 L-2 -43 L-2 -60 L-11 -60 L-11 -64 L-2 -64 Z',
      },
    },
    {
      name: 'stem',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-6 26 L6 26 Q4 78 36 90 L-36 90 Q-4 78 -6 26 Z' },
    },
    {
      name: 'foot',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M-38 90 L38 90 L41 99 L-41 99 Z' },
    },
    {
      name: 'knop',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 13, radiusY: 8, center: [0, 52] },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-46 -24 L46 -24 C46 18 22 36 0 36 C-22 36 -46 18 -46 -24 Z' },
    },
    {
      name: 'band',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M-46 -17 L46 -17 L44 -5 L-44 -5 Z' },
    },
    {
      name: 'band bead',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatWithStep({ count: 9, start: [-36, -11], step: [9, 0] }),
    },
    {
      name: 'gadroon',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'round', length: 28, width: 11 },
      copies: repeatInArc({ count: 5, startAngle: -52, endAngle: 52, center: [0, 33] }),
    },
  ],
};

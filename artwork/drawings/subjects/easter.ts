import {
  includeParts,
  MIRRORED,
  repeatAlong,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { daisyEgg, dottedEgg, tulipEgg, zigzagEgg } from './easterEggs';
import { daffodilBloom, springFloret } from './easterFlowers';

export const easterBasket: Subject = {
  id: 'easterBasket',
  pixelSize: 700,
  maxTilt: 0,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'wood',
      shape: {
        outline:
          'M0 -96 C56 -96 80 -44 78 24 L68 24 C70 -40 50 -86 0 -86 C-50 -86 -70 -40 -68 24 L-78 24 C-80 -44 -56 -96 0 -96 Z',
      },
    },
    {
      name: 'handle wrap',
      kind: 'detail',
      role: 'wood',
      tone: -0.3,
      shape: { stroke: 'M-4 2 L4 -2', width: 1.6 },
      copies: repeatAlong({
        path: 'M-73 14 C-73 -44 -52 -91 0 -91 C52 -91 73 -44 73 14',
        count: 25,
      }),
    },
    {
      name: 'grass',
      kind: 'detail',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 46, width: 9, bend: 0.15 },
      copies: [
        { offset: [-66, 26], rotation: -44 },
        { offset: [-62, 24], rotation: -20 },
        { offset: [-72, 26], rotation: -66, scale: 0.7 },
        { offset: [66, 26], rotation: 36 },
        { offset: [60, 24], rotation: 14 },
        { offset: [72, 26], rotation: 58, scale: 0.7 },
        { offset: [-22, 0], rotation: -14 },
        { offset: [20, 0], rotation: 6 },
      ],
    },
    ...includeParts(tulipEgg.parts, { offset: [0, -20], scale: 0.34 }),
    ...includeParts(daisyEgg.parts, { offset: [-46, 2], rotation: -20, scale: 0.33 }),
    ...includeParts(dottedEgg.parts, { offset: [46, 2], rotation: 20, scale: 0.33 }),
    ...includeParts(zigzagEgg.parts, { offset: [-2, 14], rotation: 8, scale: 0.3 }),
    {
      name: 'basket',
      kind: 'body',
      role: 'wood',
      shape: {
        outline: 'M0 28 L80 26 Q76 76 54 96 Q30 101 0 101 Q-30 101 -54 96 Q-76 76 -80 26 L0 28 Z',
      },
    },
    {
      name: 'upper weave',
      kind: 'detail',
      role: 'wood',
      tone: 0.4,
      shape: { radius: 3.4, radiusY: 8 },
      copies: repeatAlong({ path: 'M-63 49 Q0 56 63 49', count: 8 }),
    },
    {
      name: 'middle weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.25,
      shape: { radius: 3.4, radiusY: 8 },
      copies: repeatAlong({ path: 'M-54 62 Q0 69 54 62', count: 7 }),
    },
    {
      name: 'lower weave',
      kind: 'detail',
      role: 'wood',
      tone: 0.4,
      shape: { radius: 3.4, radiusY: 7 },
      copies: repeatAlong({ path: 'M-55 74 Q0 82 55 74', count: 8 }),
    },
    {
      name: 'base weave',
      kind: 'detail',
      role: 'wood',
      tone: -0.25,
      shape: { radius: 3.2, radiusY: 6.5 },
      copies: repeatAlong({ path: 'M-45 87 Q0 94 45 87', count: 7 }),
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'wood',
      tone: 0.2,
      shape: { radius: 7, radiusY: 10 },
      copies: repeatAlong({ path: 'M-76 28 Q0 42 76 28', count: 13 }),
    },
    {
      name: 'ribbon tail',
      kind: 'body',
      role: 'primary',
      tone: -0.1,
      shape: { outline: 'M0 -88 L28 -60 L16 -60 L12 -50 Z' },
      copies: MIRRORED,
    },
    {
      name: 'ribbon loop',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -90 C46 -132 58 -60 0 -86 Z' },
      copies: MIRRORED,
    },
    {
      name: 'knot',
      kind: 'dot',
      role: 'primary',
      tone: 0.15,
      shape: { radius: 7.5, center: [0, -88] },
    },
    ...includeParts(daffodilBloom.parts, { offset: [-68, 38], scale: 0.26 }),
    ...includeParts(
      springFloret.parts,
      { offset: [-42, 44], scale: 0.13 },
      { offset: [72, 34], scale: 0.14 },
    ),
  ],
};

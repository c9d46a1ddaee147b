import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { BOWLING_PIN_PARTS } from './bowlingEquipment';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

export const bowlingShoe: Subject = {
  id: 'bowlingShoe',
  pixelSize: 440,
  maxTilt: 24,
  parts: [
    {
      name: 'tongue',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-22 -28 Q-20 -52 -6 -50 Q4 -46 8 -24 Z' },
    },
    {
      name: 'lining',
      kind: 'detail',
      role: 'ink',
      tone: 0.15,
      shape: { outline: 'M-88 -34 Q-54 -44 -16 -36 L-40 -10 L-80 -14 Z' },
    },
    {
      name: 'vamp',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-14 -38 Q20 -14 62 -6 Q98 0 98 30 L-30 30 Z' },
    },
    {
      name: 'heel counter',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-90 -36 Q-76 -24 -54 -22 L-46 30 L-93 30 Q-102 0 -90 -36 Z' },
    },
    {
      name: 'saddle',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline: 'M-58 -23 Q-30 -20 -14 -40 Q8 -22 36 -13 Q20 4 24 30 L-52 30 Q-48 0 -58 -23 Z',
      },
    },
    {
      name: 'stitch',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -1.6 L0 1.6', width: 1.8 },
      copies: repeatAlong({ path: 'M68 0 Q54 10 56 25', count: 5 }),
    },
    {
      name: 'lace',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M3 -6 L-5 8', width: 4 },
      copies: repeatWithStep({ count: 4, start: [-12, -30], step: [11, 6] }),
    },
    {
      name: 'bow',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-6 -38 C-4 -68 22 -60 -6 -38 C24 -56 30 -32 -6 -38', width: 4 },
    },
    {
      name: 'badge',
      kind: 'dot',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 14, innerRadius: 7 },
      copies: repeatAt([-24, 8]),
    },
    {
      name: 'heel',
      kind: 'body',
      role: 'wood',
      tone: -0.3,
      shape: { outline: 'M-93 36 L-44 36 L-46 51 L-91 51 Z' },
    },
    {
      name: 'sole',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-96 28 L100 28 Q104 42 86 45 L20 47 Q-14 40 -44 40 L-96 40 Z' },
    },
  ],
};

export const bowlingShirt: Subject = {
  id: 'bowlingShirt',
  pixelSize: 420,
  maxTilt: 16,
  parts: [
    {
      name: 'sleeve',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M44 -70 Q70 -62 96 -18 L62 4 L44 -22 Z' },
      copies: MIRRORED,
    },
    {
      name: 'cuff',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M90 -28 L98 -14 L64 8 L56 -5 Z' },
      copies: MIRRORED,
    },
    {
      name: 'shirt',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-20 -78 L20 -78 L52 -66 L56 84 Q0 92 -56 84 L-52 -66 Z' },
    },
    {
      name: 'panel',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M22 -76 L44 -69 L46 85 L22 87 Z' },
      copies: MIRRORED,
    },
    {
      name: 'neck',
      kind: 'detail',
      role: 'accent',
      tone: -0.5,
      shape: { outline: 'M-20 -80 L20 -80 L0 -42 Z' },
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M19 -84 L38 -64 L25 -58 L28 -42 L0 -38 Z' },
      copies: MIRRORED,
    },
    {
      name: 'placket',
      kind: 'detail',
      role: 'accent',
      tone: -0.45,
      shape: { stroke: 'M-6 -38 L-6 87', width: 2 },
    },
    {
      name: 'button',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 4.6 },
      copies: repeatWithStep({ count: 4, start: [3, -22], step: [0, 28] }),
    },
    {
      name: 'diamond',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 -13 L7 0 L0 13 L-7 0 Z' },
      copies: repeatAt([-34, -10], [-34, 22], [-34, 54], [34, -10], [34, 22], [34, 54]),
    },
  ],
};

export const bowlingBag: Subject = {
  id: 'bowlingBag',
  pixelSize: 420,
  maxTilt: 14,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'wood',
      tone: -0.2,
      shape: { outline: 'M-36 -36 C-42 -108 42 -108 36 -36 L26 -36 C30 -94 -30 -94 -26 -36 Z' },
    },
    {
      name: 'foot',
      kind: 'dot',
      role: 'accent',
      shape: createRoundedRectangle({ x: -9, y: 76, width: 18, height: 14 }, 4),
      copies: repeatAt([-56, 0], [56, 0]),
    },
    {
      name: 'bag',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-84 70 C-92 -4 -58 -54 0 -54 C58 -54 92 -4 84 70 Q82 82 70 82 L-70 82 Q-82 82 -84 70 Z',
      },
    },
    {
      name: 'panel',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-58 82 C-66 10 -42 -30 0 -30 C42 -30 66 10 58 82 Z' },
    },
    {
      name: 'piping',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-58 80 C-66 10 -42 -30 0 -30 C42 -30 66 10 58 80', width: 4 },
    },
    {
      name: 'buckle',
      kind: 'dot',
      role: 'accent',
      shape: createRoundedRectangle({ x: 23, y: -52, width: 16, height: 18 }, 4),
      copies: MIRRORED,
    },
    ...includeParts(
      BOWLING_PIN_PARTS,
      { offset: [-4, 28], rotation: 32, scale: 0.44 },
      { offset: [4, 28], rotation: -32, scale: 0.44 },
    ),
  ],
};

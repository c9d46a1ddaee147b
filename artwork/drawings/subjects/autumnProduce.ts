import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { pumpkin, sunflower, wheat } from './autumn';

export const sugarMapleLeaf: Subject = {
  id: 'sugarMapleLeaf',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M0 -100 Q8 -78 18 -66 L34 -74 Q26 -44 30 -24 Q46 -34 54 -52 L62 -36 L92 -42 Q80 -20 80 -6 L94 2 Q66 16 52 34 L60 52 Q26 44 0 56 Q-26 44 -60 52 L-52 34 Q-66 16 -94 2 L-80 -6 Q-80 -20 -92 -42 L-62 -36 L-54 -52 Q-46 -34 -30 -24 Q-26 -44 -34 -74 L-18 -66 Q-8 -78 0 -100 Z',
      },
    },
    {
      name: 'midrib',
      kind: 'detail',
      role: 'accent',
      tone: 0.1,
      shape: { stroke: 'M0 54 L0 -74', width: 3 },
    },
    {
      name: 'main vein',
      kind: 'detail',
      role: 'accent',
      tone: 0.1,
      shape: { stroke: 'M70 -24 L0 44 L40 40', width: 2.4 },
      copies: MIRRORED,
    },
    {
      name: 'small vein',
      kind: 'detail',
      role: 'accent',
      tone: 0.1,
      shape: { stroke: 'M0 -24 L17 -50', width: 1.8 },
      copies: [{}, { isFlipped: true }, { offset: [0, 28] }, { offset: [0, 28], isFlipped: true }],
    },
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 52 Q0 80 10 98', width: 4.5 },
    },
  ],
};

export const harvestApple: Subject = {
  id: 'harvestApple',
  pixelSize: 400,
  maxTilt: 25,
  parts: [
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 -46 Q0 -72 10 -86', width: 6 },
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'contrast',
      tone: 0.05,
      shape: {
        outline:
          'M0 -48 C40 -78 88 -46 80 10 C74 60 38 92 0 76 C-38 92 -74 60 -80 10 C-88 -46 -40 -78 0 -48 Z',
      },
    },
    {
      name: 'flush',
      kind: 'detail',
      role: 'secondary',
      shape: { outline: 'M-22 -42 C-70 -48 -76 20 -38 58 Q-50 0 -22 -42 Z' },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-60 -8 Q-58 -30 -42 -38', width: 5 },
    },
    {
      name: 'freckle',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 1.8 },
      copies: repeatAt([40, -20], [52, 4], [30, 14], [42, 36], [14, -10]),
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 62, width: 30, bend: 0.1 },
      copies: [{ offset: [4, -60], rotation: 64 }],
    },
  ],
};

export const harvestPear: Subject = {
  id: 'harvestPear',
  pixelSize: 400,
  maxTilt: 25,
  parts: [
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 -70 Q0 -88 -10 -100', width: 5 },
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'paleFoliage',
      tone: 0.1,
      shape: {
        outline:
          'M0 -76 C30 -76 26 -34 44 -10 C84 42 54 92 0 90 C-54 92 -84 42 -44 -10 C-26 -34 -30 -76 0 -76 Z',
      },
    },
    {
      name: 'flush',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-24 -20 C-62 16 -62 66 -20 80 Q-44 34 -24 -20 Z' },
    },
    {
      name: 'freckle',
      kind: 'detail',
      role: 'wood',
      shape: { radius: 1.7 },
      copies: repeatAt([26, 20], [36, 44], [18, 60], [10, -20], [14, 36]),
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 54, width: 26, bend: 0.1 },
      copies: [{ offset: [-2, -80], rotation: 72 }],
    },
  ],
};

export const flintCorn: Subject = {
  id: 'flintCorn',
  pixelSize: 420,
  maxTilt: 40,
  parts: [
    {
      name: 'cob',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: {
        outline: 'M0 -98 C26 -96 34 -30 30 20 Q26 66 0 70 Q-26 66 -30 20 C-34 -30 -26 -96 0 -98 Z',
      },
    },
    {
      name: 'center kernel',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: { radius: 7, radiusY: 5.4 },
      copies: repeatAlong({ path: 'M0 54 L0 -87', count: 12 }),
    },
    {
      name: 'left kernel',
      kind: 'detail',
      role: 'accent',
      tone: 0.15,
      shape: { radius: 6.4, radiusY: 5.2 },
      copies: repeatAlong({ path: 'M-16 48 Q-22 -30 -12 -80', count: 11, endScale: 0.75 }),
    },
    {
      name: 'right kernel',
      kind: 'detail',
      role: 'accent',
      tone: 0.15,
      shape: { radius: 6.4, radiusY: 5.2 },
      copies: repeatAlong({ path: 'M16 48 Q22 -30 12 -80', count: 11, endScale: 0.75 }),
    },
    {
      name: 'dark kernel',
      kind: 'detail',
      role: 'contrast',
      shape: { radius: 7, radiusY: 5.4 },
      copies: repeatAt([0, -61], [0, -10], [-18, -29], [17, -42], [18, -3]),
    },
    {
      name: 'back husk',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 118, width: 36, bend: 0.26 },
      copies: [{ offset: [-4, 86], rotation: 10 }],
    },
    {
      name: 'front husk',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 112, width: 38, bend: 0.26 },
      copies: [{ offset: [4, 86], rotation: -12, isFlipped: true }],
    },
    {
      name: 'stalk',
      kind: 'body',
      role: 'paleFoliage',
      tone: -0.2,
      shape: { outline: 'M-7 80 L7 80 L7 100 L-7 100 Z' },
    },
  ],
};

export const cornucopia: Subject = {
  id: 'cornucopia',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    ...includeParts(
      wheat.parts,
      { offset: [44, -34], rotation: 6, scale: 0.56 },
      { offset: [72, -20], rotation: 36, scale: 0.54 },
    ),
    {
      name: 'horn',
      kind: 'body',
      role: 'wood',
      tone: 0.2,
      shape: {
        outline:
          'M24 -40 C-20 -44 -46 -14 -68 -26 C-82 -36 -76 -54 -62 -62 C-96 -66 -112 -30 -98 6 C-80 52 -30 76 26 72 Z',
      },
    },
    {
      name: 'large weave',
      kind: 'detail',
      role: 'accent',
      tone: -0.1,
      shape: { stroke: 'M0 -39 C-26 -16 -26 48 0 71', width: 2.4 },
      copies: [
        {},
        { offset: [-18, 2], rotation: 4, scale: 0.9 },
        { offset: [-36, 5], rotation: 10, scale: 0.72 },
        { offset: [-54, 0], rotation: 20, scale: 0.6 },
        { offset: [-71, -9], rotation: 38, scale: 0.42 },
        { offset: [-85, -25], rotation: 70, scale: 0.24 },
      ],
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'accent',
      tone: -0.3,
      shape: { radius: 37, radiusY: 58, center: [24, 16], scallopCount: 18 },
    },
    {
      name: 'opening',
      kind: 'detail',
      role: 'ink',
      tone: 0.1,
      shape: { radius: 27, radiusY: 48, center: [26, 16] },
    },
    ...includeParts(
      sugarMapleLeaf.parts,
      { offset: [92, 14], rotation: 58, scale: 0.3 },
      { offset: [22, -34], rotation: -14, scale: 0.26 },
    ),
    ...includeParts(harvestPear.parts, { offset: [28, -4], rotation: -12, scale: 0.32 }),
    ...includeParts(pumpkin.parts, { offset: [62, 34], scale: 0.48 }),
    ...includeParts(harvestApple.parts, { offset: [16, 54], rotation: -10, scale: 0.28 }),
    {
      name: 'grape',
      kind: 'dot',
      role: 'contrast',
      tone: -0.3,
      shape: { radius: 6.5 },
      copies: repeatAt(
        [44, 62],
        [55, 60],
        [66, 63],
        [77, 67],
        [49, 72],
        [60, 71],
        [71, 75],
        [86, 75],
      ),
    },
    ...includeParts(sunflower.parts, { offset: [102, 56], scale: 0.24 }),
  ],
};

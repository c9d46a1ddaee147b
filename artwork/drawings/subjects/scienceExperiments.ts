import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { createRoundedRectangle } from './roundedRectangle';
import { conicalFlask, createTestTube, roundFlask } from './scienceGlassware';

export const foamingExperiment: Subject = {
  id: 'foamingExperiment',
  pixelSize: 800,
  maxTilt: 4,
  parts: [
    {
      name: 'coiled tube',
      kind: 'detail',
      role: 'contrast',
      shape: {
        stroke:
          'M-74 18 C-74 -2 -100 -6 -98 -22 C-96 -38 -70 -34 -74 -22 C-80 -10 -102 -38 -88 -54 C-76 -66 -56 -50 -64 -42 C-76 -34 -76 -72 -52 -66 C-36 -60 -40 -20 -14 -18',
        width: 3.6,
      },
    },
    ...includeParts(createTestTube('secondary'), { offset: [80, 52], scale: 0.62 }),
    {
      name: 'tube stand',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M66 76 L94 76 L100 100 L60 100 Z' },
    },
    ...includeParts(conicalFlask.parts, { offset: [2, 15], scale: 0.92 }),
    {
      name: 'foam',
      kind: 'body',
      role: 'paleFoliage',
      shape: {
        outline:
          'M-18 -44 C-36 -38 -46 -58 -32 -68 C-42 -86 -20 -100 -8 -90 C-2 -110 28 -106 28 -88 C48 -92 56 -68 40 -60 C46 -48 36 -42 29 -43 L29 -24 C29 -15 18 -15 18 -24 L18 -36 Q12 -44 7 -36 C6 -26 -6 -26 -6 -36 Q-8 -46 -18 -44 Z',
      },
    },
    {
      name: 'foam bubble',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4 },
      copies: [
        { offset: [-20, -60], scale: 1 },
        { offset: [-14, -78], scale: 0.7 },
        { offset: [10, -86], scale: 1.2 },
        { offset: [30, -72], scale: 0.9 },
        { offset: [6, -60], scale: 0.7 },
      ],
    },
    ...includeParts(
      roundFlask.parts.filter(({ name }) => name !== 'rising bubble'),
      { offset: [-72, 54], scale: 0.5 },
    ),
    {
      name: 'large bubble',
      kind: 'dot',
      role: 'primary',
      tone: 0.2,
      shape: { radius: 7 },
      copies: [
        { offset: [-44, -98], scale: 1 },
        { offset: [62, -52], scale: 0.8 },
        { offset: [28, -120], scale: 0.7 },
      ],
    },
    {
      name: 'small bubble',
      kind: 'dot',
      role: 'contrast',
      tone: 0.2,
      shape: { radius: 5 },
      copies: [
        { offset: [-18, -116], scale: 1.2 },
        { offset: [52, -24], scale: 0.8 },
        { offset: [84, -72], scale: 1 },
      ],
    },
    {
      name: 'spark',
      kind: 'dot',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 11, innerRadius: 5 },
      copies: [
        { offset: [62, -100], rotation: 14 },
        { offset: [-74, -88], rotation: -10, scale: 0.7 },
        { offset: [88, -36], scale: 0.6 },
      ],
    },
  ],
};

export const slimeJar: Subject = {
  id: 'slimeJar',
  pixelSize: 720,
  maxTilt: 10,
  parts: [
    {
      name: 'puddle',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline:
          'M-88 88 C-98 74 -70 68 -50 72 L56 70 C84 66 104 80 88 90 C74 100 44 94 26 98 C-10 104 -30 94 -52 97 Q-80 98 -88 88 Z',
      },
    },
    {
      name: 'jar',
      kind: 'body',
      role: 'contrast',
      tone: 0.68,
      shape: {
        outline:
          'M-46 -44 L46 -44 L46 -32 Q60 -26 60 -8 L60 68 Q60 86 42 86 L-42 86 Q-60 86 -60 68 L-60 -8 Q-60 -26 -46 -32 Z',
      },
    },
    {
      name: 'contents',
      kind: 'body',
      role: 'foliage',
      shape: createRoundedRectangle({ x: -54, y: -26, width: 108, height: 106 }, 15),
    },
    {
      name: 'label',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 33, radiusY: 28, center: [0, 42], scallopCount: 14 },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.6, radiusY: 5, center: [11, 36] },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'blush',
      shape: { radius: 5, radiusY: 4, center: [21, 46] },
      copies: MIRRORED,
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-9 48 Q0 59 9 48', width: 3 },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'secondary',
      shape: createRoundedRectangle({ x: -54, y: -50, width: 108, height: 18 }, 7),
    },
    {
      name: 'overflow',
      kind: 'body',
      role: 'paleFoliage',
      shape: {
        outline:
          'M-50 -50 C-52 -72 -28 -72 -20 -76 C-6 -96 24 -88 30 -74 C54 -76 66 -56 66 -36 L68 20 C70 38 50 38 52 20 L50 -16 Q44 -32 37 -16 L37 -6 C37 8 21 8 21 -6 L21 -30 Q12 -46 4 -30 L4 -18 C4 -4 -12 -4 -12 -18 L-12 -34 Q-20 -48 -27 -32 L-26 2 C-25 18 -45 18 -44 2 L-43 -34 Q-43 -44 -50 -50 Z',
      },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-12 -70 Q-2 -81 12 -78', width: 4 },
    },
    {
      name: 'drip reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M0 0 L0 10', width: 3 },
      copies: repeatAt([-38, -6], [58, 12], [27, -14]),
    },
    {
      name: 'glitter star',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 6, innerRadius: 2.8 },
      copies: [
        { offset: [-30, -58], rotation: 10 },
        { offset: [16, -58], rotation: 40 },
        { offset: [46, -50], rotation: 0 },
        { offset: [-42, 64], rotation: 20 },
      ],
    },
    {
      name: 'glitter bead',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 3 },
      copies: repeatAt([-6, -52], [34, -62], [-44, 34], [44, 52], [38, 70], [8, 2]),
    },
    {
      name: 'droplet',
      kind: 'dot',
      role: 'paleFoliage',
      shape: { outline: 'M0 -10 C10 4 7 10 0 10 C-7 10 -10 4 0 -10 Z' },
      copies: repeatAt([70, 50]),
    },
    {
      name: 'bubble',
      kind: 'dot',
      role: 'paleFoliage',
      shape: { radius: 7 },
      copies: [
        { offset: [-46, -90], scale: 1 },
        { offset: [48, -94], scale: 1.2 },
        { offset: [-22, -104], scale: 0.6 },
      ],
    },
  ],
};

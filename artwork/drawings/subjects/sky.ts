import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { star } from './party';

export const cloud: Subject = {
  id: 'cloud',
  pixelSize: 380,
  maxTilt: 0,
  parts: [
    {
      name: 'cloud',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-70 40 C-108 40 -108 -10 -70 -10 C-72 -42 -36 -50 -22 -32 C-10 -72 54 -62 50 -18 C72 -28 86 -12 82 2 C110 8 104 40 76 40 Z',
      },
    },
    {
      name: 'eyelid',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M12 6 Q20 15 28 6', width: 2.8 },
      copies: MIRRORED,
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-5 20 Q0 25 5 20', width: 2.4 },
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'blush',
      shape: { radius: 7, center: [38, 20] },
      copies: MIRRORED,
    },
  ],
};

export const moon: Subject = {
  id: 'moon',
  pixelSize: 780,
  maxTilt: 10,
  parts: [
    {
      name: 'thread',
      kind: 'stem',
      role: 'wood',
      tone: 0.3,
      shape: { stroke: 'M0 0 L0 42', width: 1 },
      copies: [{ offset: [34, -88] }],
    },
    {
      name: 'crescent',
      kind: 'body',
      role: 'accent',
      tone: 0.15,
      shape: {
        outline:
          'M42 -90 C-30 -116 -100 -62 -96 8 C-90 92 22 124 84 48 C40 70 -12 56 -26 22 Q-12 18 -14 12 Q-26 4 -30 -8 C-32 -48 -2 -82 42 -90 Z',
      },
    },
    {
      name: 'eyelid',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-64 -8 Q-55 2 -45 -7', width: 2 },
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-44 32 Q-34 40 -24 35', width: 1.8 },
    },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 9, center: [-60, 18] } },
    {
      name: 'crater',
      kind: 'detail',
      role: 'accent',
      tone: -0.15,
      shape: { radius: 4.5 },
      copies: repeatAt([-52, -58], [-30, -76], [-74, -34], [-10, 74]),
    },
    ...includeParts(
      star.parts,
      { offset: [34, -32], scale: 0.2 },
      { offset: [76, -8], scale: 0.12, rotation: 20 },
      { offset: [22, 18], scale: 0.09 },
    ),
    ...includeParts(
      cloud.parts.slice(0, 1),
      { offset: [46, 82], scale: 0.56 },
      { offset: [-66, 80], scale: 0.42, isFlipped: true },
    ),
  ],
};

export const rainbow: Subject = {
  id: 'rainbow',
  pixelSize: 520,
  maxTilt: 12,
  parts: [
    {
      name: 'outer band',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-92 50 C-96 -96 96 -96 92 50 L72 50 C76 -68 -76 -68 -72 50 Z' },
    },
    {
      name: 'second band',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-69 50 C-72 -64 72 -64 69 50 L51 50 C54 -38 -54 -38 -51 50 Z' },
    },
    {
      name: 'third band',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-48 50 C-50 -34 50 -34 48 50 L30 50 C32 -8 -32 -8 -30 50 Z' },
    },
    {
      name: 'spot',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAlong({ path: 'M-81 30 C-72 -76 72 -76 81 30', count: 13 }),
    },
    ...includeParts(
      cloud.parts.slice(0, 1),
      { offset: [-64, 54], scale: 0.46 },
      { offset: [64, 54], scale: 0.46, isFlipped: true },
    ),
  ],
};

export const hotAirBalloon: Subject = {
  id: 'hotAirBalloon',
  pixelSize: 800,
  maxTilt: 10,
  parts: [
    {
      name: 'rope',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M19 44 L14 76', width: 1.5 },
      copies: MIRRORED,
    },
    {
      name: 'envelope',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 -100 C92 -100 92 -4 20 46 L-20 46 C-92 -4 -92 -100 0 -100 Z' },
    },
    {
      name: 'side gore',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M0 -100 C60 -98 58 -8 12 46 L-12 46 C-58 -8 -60 -98 0 -100 Z' },
    },
    {
      name: 'centre gore',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -100 C22 -96 22 -8 5 46 L-5 46 C-22 -8 -22 -96 0 -100 Z' },
    },
    {
      name: 'bead',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 4 },
      copies: repeatAlong({ path: 'M-68 -30 Q0 -2 68 -30', count: 13 }),
    },
    {
      name: 'skirt',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-23 42 L23 42 L20 52 L-20 52 Z' },
    },
    {
      name: 'basket',
      kind: 'body',
      role: 'wood',
      tone: 0.35,
      shape: { outline: 'M-18 74 L18 74 L15 98 Q0 102 -15 98 Z' },
    },
    {
      name: 'basket rim',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-21 71 L21 71 L21 78 L-21 78 Z' },
    },
  ],
};

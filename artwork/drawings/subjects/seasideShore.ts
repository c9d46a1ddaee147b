import {
  MIRRORED,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { formatRing } from './sweets';

export const cockleShell: Subject = {
  id: 'cockleShell',
  pixelSize: 220,
  maxTilt: 40,
  parts: [
    {
      name: 'hinge',
      kind: 'body',
      role: 'primary',
      tone: 0.2,
      shape: { outline: 'M-34 50 L34 50 L28 82 L-28 82 Z' },
    },
    {
      name: 'fan',
      kind: 'body',
      role: 'primary',
      tone: 0.45,
      shape: {
        outline:
          'M0 76 L-88 0 C-104 -26 -84 -46 -68 -42 C-68 -72 -40 -80 -26 -68 C-16 -92 16 -92 26 -68 C40 -80 68 -72 68 -42 C84 -46 104 -26 88 0 Z',
      },
    },
    {
      name: 'inner rib',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M5 50 L24 -54', width: 6 },
      copies: MIRRORED,
    },
    {
      name: 'outer rib',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M16 48 L62 -32', width: 6 },
      copies: MIRRORED,
    },
  ],
};

export const shoreCrab: Subject = {
  id: 'shoreCrab',
  pixelSize: 440,
  maxTilt: 18,
  parts: [
    {
      name: 'leg',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M0 -6 Q34 -12 44 22 Q26 4 0 7 Z' },
      copies: [
        { offset: [52, 22], rotation: -8 },
        { offset: [46, 36], rotation: 12 },
        { offset: [32, 44], rotation: 34, scale: 0.85 },
        { offset: [-52, 22], rotation: 8, isFlipped: true },
        { offset: [-46, 36], rotation: -12, isFlipped: true },
        { offset: [-32, 44], rotation: -34, scale: 0.85, isFlipped: true },
      ],
    },
    {
      name: 'arm',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M46 2 Q70 -4 70 -30 L81 -28 Q82 8 52 15 Z' },
      copies: MIRRORED,
    },
    {
      name: 'claw',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M76 -22 C44 -28 46 -66 64 -78 L75 -50 L90 -78 C110 -60 104 -26 76 -22 Z' },
      copies: MIRRORED,
    },
    {
      name: 'eye stalk',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M14 -34 L23 -34 L23 -8 L14 -8 Z' },
      copies: MIRRORED,
    },
    {
      name: 'shell',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-62 20 C-62 -32 62 -32 62 20 C58 68 -58 68 -62 20 Z' },
    },
    {
      name: 'eye',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 13, center: [19, -38] },
      copies: MIRRORED,
    },
    {
      name: 'pupil',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 6, center: [18, -37] },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'blush',
      shape: { radius: 8, center: [34, 22] },
      copies: MIRRORED,
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-16 20 Q0 38 16 20', width: 3.6 },
    },
    {
      name: 'freckle',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAt([-12, -2], [0, -7], [12, -2]),
    },
  ],
};

export const sandPail: Subject = {
  id: 'sandPail',
  pixelSize: 420,
  maxTilt: 18,
  parts: [
    {
      name: 'spade shaft',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-6 -40 L6 -40 L6 40 L-6 40 Z' },
      copies: [{ offset: [32, -50], rotation: 20 }],
    },
    {
      name: 'spade grip',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-12 -9 L12 -9 Q19 -9 19 -2 L19 2 Q19 9 12 9 L-12 9 Q-19 9 -19 2 L-19 -2 Q-19 -9 -12 -9 Z',
      },
      copies: [{ offset: [46, -90], rotation: 20 }],
    },
    {
      name: 'sand',
      kind: 'body',
      role: 'accent',
      tone: 0.25,
      shape: { outline: 'M-54 -20 C-40 -60 20 -58 52 -20 Z' },
    },
    {
      name: 'pail',
      kind: 'body',
      role: 'foliage',
      tone: 0.1,
      shape: { outline: 'M-58 -18 L58 -18 L44 86 Q0 96 -44 86 Z' },
    },
    {
      name: 'wave trim',
      kind: 'detail',
      role: 'cream',
      shape: {
        stroke: 'M-42 70 Q-32 80 -21 72 Q-10 82 0 73 Q10 82 21 72 Q32 80 42 70',
        width: 4.5,
      },
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 21, innerRadius: 10 },
      copies: repeatAt([0, 18]),
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'foliage',
      tone: 0.45,
      shape: {
        outline:
          'M-58 -26 L58 -26 Q65 -26 65 -19 L65 -17 Q65 -10 58 -10 L-58 -10 Q-65 -10 -65 -17 L-65 -19 Q-65 -26 -58 -26 Z',
      },
    },
    {
      name: 'handle',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-60 -12 C-60 76 60 76 60 -12', width: 5.5 },
    },
    {
      name: 'rivet',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 6, center: [59, -14] },
      copies: MIRRORED,
    },
  ],
};

export const lifeBuoy: Subject = {
  id: 'lifeBuoy',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    {
      name: 'rope',
      kind: 'stem',
      role: 'wood',
      tone: 0.35,
      shape: { stroke: 'M-66 -66 C-44 -122 44 -122 66 -66', width: 5 },
      copies: repeatAround({ count: 4 }),
    },
    {
      name: 'ring',
      kind: 'body',
      role: 'cream',
      shape: { outline: formatRing(92, 46) },
      copies: [{ rotation: 45 }],
    },
    {
      name: 'band',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-33 -87 Q0 -100 33 -87 L16 -42 Q0 -48 -16 -42 Z' },
      copies: repeatAround({ count: 4, phase: 45 }),
    },
    {
      name: 'stud',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 5.5 },
      copies: repeatAround({ count: 4, radius: 69 }),
    },
  ],
};

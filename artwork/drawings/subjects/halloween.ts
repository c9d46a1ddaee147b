import { MIRRORED, type Subject } from '@/artwork/engine/techniques/subject';
import { pumpkin } from './autumn';

export const jackOLantern: Subject = {
  id: 'jackOLantern',
  pixelSize: 760,
  maxTilt: 12,
  parts: [
    ...pumpkin.parts,
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M20 2 L36 -26 L52 2 Z' },
      copies: MIRRORED,
    },
    { name: 'nose', kind: 'detail', role: 'ink', shape: { outline: 'M-8 16 L0 2 L8 16 Z' } },
    {
      name: 'grin',
      kind: 'detail',
      role: 'ink',
      shape: {
        outline:
          'M-56 20 L-26 28 L-24 38 L-12 39 L-11 30 L11 30 L12 39 L24 38 L26 28 L56 20 C40 70 -40 70 -56 20 Z',
      },
    },
  ],
};

/** A smaller bitmap for patterns, in which print textures of `jackOLantern` would be too fine. */
export const smallJackOLantern: Subject = {
  ...jackOLantern,
  id: 'smallJackOLantern',
  pixelSize: 420,
};

export const ghost: Subject = {
  id: 'ghost',
  pixelSize: 440,
  maxTilt: 20,
  parts: [
    {
      name: 'sheet',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 -96 C44 -96 54 -56 56 -24 Q72 -28 86 -38 C94 -14 76 6 60 14 Q62 50 74 82 Q52 96 38 76 Q20 102 2 78 Q-18 102 -34 76 Q-52 94 -70 82 Q-60 50 -60 14 C-76 6 -94 -14 -86 -38 Q-72 -28 -56 -24 C-54 -56 -44 -96 0 -96 Z',
      },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 6, radiusY: 9, center: [18, -46] },
      copies: MIRRORED,
    },
    {
      name: 'mouth',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-11 -26 L11 -26 C11 -6 -11 -6 -11 -26 Z' },
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'blush',
      shape: { radius: 8, center: [33, -29] },
      copies: MIRRORED,
    },
  ],
};

export const bat: Subject = {
  id: 'bat',
  pixelSize: 420,
  maxTilt: 30,
  parts: [
    {
      name: 'wing',
      kind: 'body',
      role: 'secondary',
      tone: -0.15,
      shape: {
        outline: 'M14 -8 Q44 -14 58 -46 Q96 -28 108 16 Q86 2 76 26 Q58 8 46 32 Q32 16 14 26 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'ear',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M4 -26 L22 -50 L25 -14 Z' },
      copies: MIRRORED,
    },
    {
      name: 'body',
      kind: 'body',
      role: 'secondary',
      shape: { radius: 27, radiusY: 35, center: [0, 4] },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 7, center: [10, -7] },
      copies: MIRRORED,
    },
    {
      name: 'pupil',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.4, center: [9, -6] },
      copies: MIRRORED,
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-8 9 Q0 16 8 9', width: 2.2 },
    },
  ],
};

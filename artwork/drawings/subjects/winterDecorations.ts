import {
  includeParts,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';
import { holly } from './winter';

export const knitStocking: Subject = {
  id: 'knitStocking',
  pixelSize: 440,
  maxTilt: 20,
  parts: [
    {
      name: 'hanging loop',
      kind: 'stem',
      role: 'accent',
      shape: { stroke: 'M24 -84 C20 -108 46 -108 38 -84', width: 4 },
    },
    {
      name: 'sock',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-20 -60 L44 -60 L44 30 C50 62 30 74 8 82 L-34 96 C-74 104 -84 60 -48 48 Q-18 38 -20 14 Z',
      },
    },
    {
      name: 'heel',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M44 24 C51 60 32 73 14 80 C0 52 16 28 44 24 Z' },
    },
    {
      name: 'toe',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M-42 46 Q-20 64 -26 93 C-72 108 -88 60 -42 46 Z' },
    },
    {
      name: 'zigzag',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-17 0 L-10 -7 L-2 0 L5 -7 L12 0 L19 -7 L26 0 L34 -7 L41 0', width: 3.2 },
      copies: repeatAt([0, -34], [0, 18]),
    },
    {
      name: 'knit star',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 16, width: 7 },
      copies: repeatAround({ count: 8, radius: 1, center: [12, -12] }),
    },
    {
      name: 'stitch',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAt([-6, 38], [8, 32], [-14, 54], [0, 52], [-10, 72]),
    },
    {
      name: 'cuff',
      kind: 'body',
      role: 'cream',
      shape: {
        outline: 'M-26 -86 Q12 -92 50 -86 Q55 -68 50 -50 Q12 -45 -26 -50 Q-31 -68 -26 -86 Z',
      },
    },
    ...includeParts(holly.parts, { offset: [-8, -68], rotation: 20, scale: 0.3 }),
  ],
};

export const dropOrnament: Subject = {
  id: 'dropOrnament',
  pixelSize: 420,
  maxTilt: 20,
  parts: [
    {
      name: 'hanger',
      kind: 'stem',
      role: 'accent',
      tone: -0.2,
      shape: { stroke: 'M-3 -84 C-18 -106 18 -106 3 -84', width: 3 },
    },
    {
      name: 'glass',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline:
          'M0 -74 L9 -74 C12 -48 56 -44 56 -4 C56 40 12 48 0 104 C-12 48 -56 40 -56 -4 C-56 -44 -12 -48 -9 -74 L0 -74 Z',
      },
    },
    {
      name: 'band',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 -18 Q30 -18 53 -24 Q60 -4 52 16 Q28 24 0 24 Q-28 24 -52 16 Q-60 -4 -53 -24 Q-30 -18 0 -18 Z',
      },
    },
    {
      name: 'diamond',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M0 -13 L9 0 L0 13 L-9 0 L0 -13 Z' },
      copies: repeatAt([-42, -1], [-21, 2], [0, 3], [21, 2], [42, -1]),
    },
    {
      name: 'upper ray',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'pointed', length: 26, width: 8 },
      copies: repeatInArc({ count: 3, startAngle: -45, endAngle: 45, center: [0, -26] }),
    },
    {
      name: 'lower ray',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'pointed', length: 32, width: 8 },
      copies: [
        { offset: [0, 31], rotation: 180, scale: 1.2 },
        { offset: [0, 31], rotation: 140, scale: 0.8 },
        { offset: [0, 31], rotation: 220, scale: 0.8 },
      ],
    },
    {
      name: 'cap',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 -86 L11 -86 L13 -70 L-13 -70 L-11 -86 L0 -86 Z' },
    },
  ],
};

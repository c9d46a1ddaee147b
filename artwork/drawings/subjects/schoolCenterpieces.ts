import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { createBookParts } from './graduation';
import { pencilCup, teachersApple } from './schoolDays';

export const littleSchoolhouse: Subject = {
  id: 'littleSchoolhouse',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    {
      name: 'shrub',
      kind: 'body',
      role: 'foliage',
      shape: { radius: 22, radiusY: 26, center: [82, 62], scallopCount: 9 },
      copies: MIRRORED,
    },
    {
      name: 'belfry',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-17 -80 L17 -80 L17 -36 L-17 -36 Z' },
    },
    {
      name: 'belfry opening',
      kind: 'detail',
      role: 'ink',
      tone: 0.15,
      shape: { outline: 'M-11 -50 L-11 -66 C-11 -80 11 -80 11 -66 L11 -50 Z' },
    },
    {
      name: 'bell',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M-9 -55 Q-6 -60 -6 -65 C-6 -74 6 -74 6 -65 Q6 -60 9 -55 Z' },
    },
    {
      name: 'belfry roof',
      kind: 'body',
      role: 'contrast',
      tone: -0.3,
      shape: { outline: 'M-25 -79 L0 -104 L25 -79 Z' },
    },
    {
      name: 'wall',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-70 8 L0 -42 L70 8 L70 86 L-70 86 Z' },
    },
    {
      name: 'clapboard',
      kind: 'detail',
      role: 'primary',
      tone: -0.3,
      shape: { stroke: 'M-69 0 L69 0', width: 0.9 },
      copies: repeatAt([0, 14], [0, 26], [0, 38], [0, 50], [0, 62], [0, 74]),
    },
    {
      name: 'roof',
      kind: 'body',
      role: 'contrast',
      tone: -0.3,
      shape: { outline: 'M0 -52 L84 6 L78 17 L0 -36 L-78 17 L-84 6 Z' },
    },
    {
      name: 'gable trim',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-72 14 L0 -35 L72 14', width: 3 },
    },
    { name: 'clock', kind: 'dot', role: 'cream', shape: { radius: 14, center: [0, -6] } },
    {
      name: 'clock hand',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 -16 L0 -6 L-7 -6', width: 1.8 },
    },
    {
      name: 'window frame',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M30 26 L60 26 L60 64 L30 64 Z' },
      copies: MIRRORED,
    },
    {
      name: 'pane',
      kind: 'detail',
      role: 'contrast',
      tone: 0.4,
      shape: { outline: 'M0 0 L10 0 L10 14 L0 14 Z' },
      copies: repeatAt(
        [34, 30],
        [46, 30],
        [34, 46],
        [46, 46],
        [-44, 30],
        [-56, 30],
        [-44, 46],
        [-56, 46],
      ),
    },
    {
      name: 'door frame',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-21 84 L-21 42 C-21 14 21 14 21 42 L21 84 Z' },
    },
    {
      name: 'door',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M1 82 L1 26 Q16 28 16 44 L16 82 Z' },
      copies: MIRRORED,
    },
    {
      name: 'doorknob',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 1.8, center: [5, 58] },
      copies: MIRRORED,
    },
    {
      name: 'step',
      kind: 'body',
      role: 'wood',
      tone: 0.45,
      shape: { outline: 'M-76 82 L76 82 L76 91 L-76 91 Z' },
    },
    {
      name: 'flower',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 3 },
      copies: repeatAt([-88, 54], [-78, 68], [-94, 72], [88, 54], [78, 68], [94, 72]),
    },
  ],
};

export const appleOnBooks: Subject = {
  id: 'appleOnBooks',
  pixelSize: 700,
  maxTilt: 4,
  parts: [
    ...includeParts(createBookParts('contrast'), { offset: [0, 84], scale: 1.04 }),
    ...includeParts(createBookParts('accent'), { offset: [4, 52], scale: 0.96, isFlipped: true }),
    ...includeParts(createBookParts('foliage'), { offset: [-3, 23], scale: 0.86 }),
    ...includeParts(teachersApple.parts, { offset: [-32, -31], scale: 0.5 }),
    ...includeParts(pencilCup.parts, { offset: [42, -42], scale: 0.56 }),
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { CHERRY, SCOOP, SPRINKLES } from './sweets';

export const parlorSundae: Subject = {
  id: 'parlorSundae',
  pixelSize: 800,
  maxTilt: 14,
  parts: [
    {
      name: 'wafer roll',
      kind: 'body',
      role: 'cream',
      tone: -0.1,
      shape: {
        outline:
          'M-4 -42 L4 -42 Q6 -42 6 -40 L6 40 Q6 42 4 42 L-4 42 Q-6 42 -6 40 L-6 -40 Q-6 -42 -4 -42 Z',
      },
      copies: [{ offset: [-50, -72], rotation: -24 }],
    },
    {
      name: 'roll stripe',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-4 3 L4 -4', width: 3.6 },
      copies: repeatAt([-63, -101], [-57, -88], [-51, -75], [-46, -62]),
    },
    {
      name: 'wafer fan',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: { outline: 'M26 -40 L42 -108 Q74 -104 88 -76 Z' },
    },
    {
      name: 'wafer line',
      kind: 'detail',
      role: 'wood',
      tone: 0.2,
      shape: { stroke: 'M0 -20 L0 -64', width: 1.5 },
      copies: [
        { offset: [26, -40], rotation: 24 },
        { offset: [26, -40], rotation: 36 },
        { offset: [26, -40], rotation: 48 },
      ],
    },
    {
      name: 'top scoop',
      kind: 'body',
      role: 'primary',
      tone: 0.2,
      shape: { outline: SCOOP },
      copies: [{ offset: [0, -54], scale: 0.98 }],
    },
    {
      name: 'sauce',
      kind: 'body',
      role: 'wood',
      tone: -0.3,
      shape: {
        outline:
          'M-38 -70 C-28 -104 28 -104 38 -70 C36 -58 26 -60 24 -70 C22 -50 8 -50 7 -68 C4 -58 -8 -58 -9 -70 C-10 -52 -24 -52 -25 -70 C-28 -62 -36 -60 -38 -70 Z',
      },
    },
    {
      name: 'whipped cream',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-22 -84 C-34 -92 -22 -102 -15 -102 C-18 -114 -4 -116 0 -118 C6 -114 18 -114 15 -102 C24 -102 34 -92 22 -84 Q0 -78 -22 -84 Z',
      },
    },
    ...includeParts(CHERRY, { offset: [0, -125], scale: 0.9 }),
    {
      name: 'left scoop',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: { outline: SCOOP },
      copies: [{ offset: [-36, -10], scale: 0.92 }],
    },
    {
      name: 'right scoop',
      kind: 'body',
      role: 'secondary',
      shape: { outline: SCOOP },
      copies: [{ offset: [36, -10], scale: 0.92 }],
    },
    ...includeParts(SPRINKLES, { offset: [-38, -22] }, { offset: [38, -22], isFlipped: true }),
    {
      name: 'foot',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-9 60 L9 60 Q6 92 42 99 L42 107 L-42 107 L-42 99 Q-6 92 -9 60 Z' },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-80 6 L80 6 C74 88 -74 88 -80 6 Z' },
    },
    {
      name: 'center flute',
      kind: 'detail',
      role: 'primary',
      tone: 0.55,
      shape: { stroke: 'M0 26 L0 56', width: 5 },
    },
    {
      name: 'inner flute',
      kind: 'detail',
      role: 'primary',
      tone: 0.55,
      shape: { stroke: 'M27 26 Q25 42 18 54', width: 5 },
      copies: MIRRORED,
    },
    {
      name: 'outer flute',
      kind: 'detail',
      role: 'primary',
      tone: 0.55,
      shape: { stroke: 'M54 26 Q50 38 40 47', width: 5 },
      copies: MIRRORED,
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-85 -2 L85 -2 L85 9 Q76.5 24.3 68 9 Q59.5 24.3 51 9 Q42.5 24.3 34 9 Q25.5 24.3 17 9 Q8.5 24.3 0 9 Q-8.5 24.3 -17 9 Q-25.5 24.3 -34 9 Q-42.5 24.3 -51 9 Q-59.5 24.3 -68 9 Q-76.5 24.3 -85 9 Z',
      },
    },
    {
      name: 'knop',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 14, radiusY: 7, center: [0, 72] },
    },
  ],
};

import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { PAINTBRUSH } from './artSupplies';

export const paintersPalette: Subject = {
  id: 'paintersPalette',
  pixelSize: 520,
  maxTilt: 30,
  parts: [
    {
      name: 'board',
      kind: 'body',
      role: 'wood',
      tone: 0.5,
      shape: {
        outline:
          'M-98 4 C-98 -62 -20 -86 40 -72 C92 -60 110 -16 92 10 C80 26 52 12 46 32 C42 48 62 58 44 72 C0 96 -98 74 -98 4 Z',
      },
    },
    {
      name: 'thumb hole',
      kind: 'detail',
      role: 'wood',
      tone: -0.4,
      shape: { radius: 12, radiusY: 10, center: [16, 38] },
    },
    {
      name: 'red paint',
      kind: 'body',
      role: 'primary',
      shape: { radius: 17, center: [-66, 4], scallopCount: 5 },
    },
    {
      name: 'orange paint',
      kind: 'body',
      role: 'secondary',
      shape: { radius: 16, center: [-46, -36], scallopCount: 6 },
    },
    {
      name: 'yellow paint',
      kind: 'body',
      role: 'accent',
      shape: { radius: 17, center: [-4, -50], scallopCount: 5 },
    },
    {
      name: 'green paint',
      kind: 'body',
      role: 'foliage',
      shape: { radius: 16, center: [38, -44], scallopCount: 6 },
    },
    {
      name: 'blue paint',
      kind: 'body',
      role: 'contrast',
      shape: { radius: 16, center: [-40, 44], scallopCount: 5 },
    },
    {
      name: 'pink paint',
      kind: 'body',
      role: 'blush',
      shape: { radius: 14, center: [72, -18], scallopCount: 5 },
    },
    {
      name: 'gloss',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-8 -1 Q-7 -7 -1 -8', width: 3 },
      copies: repeatAt([-66, 4], [-46, -36], [-4, -50], [38, -44], [-40, 44]),
    },
    ...includeParts(PAINTBRUSH, { offset: [40, 34], rotation: -52, scale: 0.72 }),
  ],
};

export const rainbowEasel: Subject = {
  id: 'rainbowEasel',
  pixelSize: 800,
  maxTilt: 8,
  parts: [
    {
      name: 'rear leg',
      kind: 'body',
      role: 'wood',
      tone: -0.15,
      shape: {
        outline:
          'M-2 -122 L2 -122 Q5 -122 5 -119 L5 97 Q5 100 2 100 L-2 100 Q-5 100 -5 97 L-5 -119 Q-5 -122 -2 -122 Z',
      },
    },
    {
      name: 'front leg',
      kind: 'body',
      role: 'wood',
      tone: 0.25,
      shape: { outline: 'M18 -104 L29 -104 L68 116 L55 116 Z' },
      copies: MIRRORED,
    },
    {
      name: 'crossbar',
      kind: 'body',
      role: 'wood',
      tone: 0.1,
      shape: { outline: 'M-56 76 L56 76 L56 85 L-56 85 Z' },
    },
    {
      name: 'canvas',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-73 -96 L73 -96 Q76 -96 76 -93 L76 33 Q76 36 73 36 L-73 36 Q-76 36 -76 33 L-76 -93 Q-76 -96 -73 -96 Z',
      },
    },
    {
      name: 'sky',
      kind: 'body',
      role: 'contrast',
      tone: 0.62,
      shape: {
        outline:
          'M-64 -88 L64 -88 Q68 -88 68 -84 L68 24 Q68 28 64 28 L-64 28 Q-68 28 -68 24 L-68 -84 Q-68 -88 -64 -88 Z',
      },
    },
    {
      name: 'sun ray',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M0 0 L0 -5', width: 2.2 },
      copies: repeatAround({ count: 9, radius: 14, center: [44, -65] }),
    },
    { name: 'sun', kind: 'dot', role: 'accent', shape: { radius: 10.5, center: [44, -65] } },
    {
      name: 'red arc',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-60 14 C-60 -82 48 -82 48 14 Z' },
    },
    {
      name: 'yellow arc',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-50 14 C-50 -68 38 -68 38 14 Z' },
    },
    {
      name: 'pink arc',
      kind: 'detail',
      role: 'blush',
      shape: { outline: 'M-40 14 C-40 -54 28 -54 28 14 Z' },
    },
    {
      name: 'blue arc',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M-31 14 C-31 -40 19 -40 19 14 Z' },
    },
    {
      name: 'inner sky',
      kind: 'detail',
      role: 'contrast',
      tone: 0.62,
      shape: { outline: 'M-22 14 C-22 -26 10 -26 10 14 Z' },
    },
    {
      name: 'cloud',
      kind: 'detail',
      role: 'cream',
      shape: {
        outline:
          'M-58 -64 C-66 -70 -58 -78 -52 -75 C-48 -86 -34 -84 -33 -75 C-22 -77 -20 -64 -30 -64 Z',
      },
    },
    {
      name: 'hill',
      kind: 'body',
      role: 'foliage',
      tone: 0.1,
      shape: { outline: 'M-68 4 Q-40 -6 -8 10 Q32 -10 68 0 L68 28 L-68 28 Z' },
    },
    {
      name: 'painted flower',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAt([-52, 14], [-32, 18], [16, 17], [36, 9], [54, 16]),
    },
    {
      name: 'clamp',
      kind: 'body',
      role: 'wood',
      shape: {
        outline:
          'M-17 -104 L17 -104 Q20 -104 20 -101 L20 -93 Q20 -90 17 -90 L-17 -90 Q-20 -90 -20 -93 L-20 -101 Q-20 -104 -17 -104 Z',
      },
    },
    {
      name: 'ledge',
      kind: 'body',
      role: 'wood',
      tone: 0.25,
      shape: {
        outline:
          'M-83 34 L83 34 Q86 34 86 37 L86 45 Q86 48 83 48 L-83 48 Q-86 48 -86 45 L-86 37 Q-86 34 -83 34 Z',
      },
    },
    {
      name: 'red drip',
      kind: 'detail',
      role: 'primary',
      shape: {
        outline:
          'M-62 34 L-32 34 Q-34 42 -39 42 L-39 52 Q-43 58 -46 52 L-46 44 Q-50 42 -51 46 L-51 62 Q-55 69 -58 62 L-58 42 Z',
      },
    },
    {
      name: 'blue drip',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M20 34 L44 34 Q42 42 37 42 L37 56 Q33 63 30 56 L30 43 Q22 42 20 34 Z' },
    },
    ...includeParts(PAINTBRUSH, { offset: [82, -2], rotation: 14, scale: 0.34 }),
    {
      name: 'paint cup',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M62 12 L88 12 L85 35 L65 35 Z' },
    },
    {
      name: 'cup band',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M66 23 L84 23', width: 4 },
    },
  ],
};

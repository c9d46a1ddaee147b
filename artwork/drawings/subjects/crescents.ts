import {
  MIRRORED,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const eightPointStar: Subject = {
  id: 'eightPointStar',
  pixelSize: 160,
  maxTilt: 45,
  parts: [
    {
      name: 'star',
      kind: 'body',
      role: 'accent',
      shape: { starPointCount: 8, outerRadius: 96, innerRadius: 52 },
    },
    {
      name: 'center',
      kind: 'detail',
      role: 'accent',
      tone: 0.55,
      shape: { starPointCount: 8, outerRadius: 40, innerRadius: 22 },
    },
  ],
};

export const smallCrescent: Subject = {
  id: 'smallCrescent',
  pixelSize: 160,
  maxTilt: 25,
  parts: [
    {
      name: 'crescent',
      kind: 'body',
      role: 'accent',
      shape: {
        outline: 'M30 -88 C-40 -104 -92 -54 -92 0 C-92 84 30 126 84 42 C10 86 -70 -20 30 -88 Z',
      },
    },
  ],
};

export const fanousLantern: Subject = {
  id: 'fanousLantern',
  pixelSize: 480,
  maxTilt: 8,
  parts: [
    {
      name: 'ring',
      kind: 'stem',
      role: 'accent',
      shape: { stroke: 'M0 -88 C-18 -108 18 -108 0 -88', width: 3 },
    },
    {
      name: 'dome',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 -90 C6 -76 30 -74 30 -48 L-30 -48 C-30 -74 -6 -76 0 -90 Z' },
    },
    {
      name: 'dome piercing',
      kind: 'detail',
      role: 'ink',
      shape: { blade: 'pointed', length: 12, width: 5 },
      copies: repeatAt([-15, -54], [0, -58], [15, -54]),
    },
    {
      name: 'frame',
      kind: 'body',
      role: 'accent',
      tone: -0.12,
      shape: { outline: 'M0 -42 L48 -42 L34 60 L-34 60 L-48 -42 L0 -42 Z' },
    },
    {
      name: 'side pane',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M24 -34 L41 -34 L30 52 L18 52 Z' },
      copies: MIRRORED,
    },
    {
      name: 'center pane',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 -36 Q6 -28 18 -22 L13 52 L-13 52 L-18 -22 Q-6 -28 0 -36 Z' },
    },
    {
      name: 'glow',
      kind: 'detail',
      role: 'accent',
      tone: 0.55,
      shape: { outline: 'M0 -4 C14 16 10 32 0 32 C-10 32 -13 16 0 -4 Z' },
    },
    {
      name: 'candle',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-4.5 34 L4.5 34 L4.5 52 L-4.5 52 Z' },
    },
    {
      name: 'pane jewel',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatAt([31, -18], [28, 6], [25, 30], [-31, -18], [-28, 6], [-25, 30]),
    },
    {
      name: 'crown',
      kind: 'body',
      role: 'accent',
      tone: 0.1,
      shape: { outline: 'M0 -50 L44 -50 L54 -58 L51 -38 L-51 -38 L-54 -58 L-44 -50 L0 -50 Z' },
    },
    {
      name: 'base',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 58 L39 58 L39 66 L22 72 Q26 86 42 92 L42 98 L-42 98 L-42 92 Q-26 86 -22 72 L-39 66 L-39 58 L0 58 Z',
      },
    },
    {
      name: 'base jewel',
      kind: 'detail',
      role: 'primary',
      shape: { radius: 3.4 },
      copies: repeatAt([-16, 88], [0, 86], [16, 88]),
    },
  ],
};

export const roundFanous: Subject = {
  id: 'roundFanous',
  pixelSize: 420,
  maxTilt: 8,
  parts: [
    {
      name: 'ring',
      kind: 'stem',
      role: 'accent',
      shape: { stroke: 'M0 -86 C-18 -106 18 -106 0 -86', width: 3 },
    },
    {
      name: 'finial',
      kind: 'body',
      role: 'accent',
      shape: {
        outline: 'M0 52 L26 52 Q20 72 6 78 Q10 88 0 102 Q-10 88 -6 78 Q-20 72 -26 52 L0 52 Z',
      },
    },
    {
      name: 'globe',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline: 'M0 -46 L26 -46 C76 -24 70 34 26 56 L-26 56 C-70 34 -76 -24 -26 -46 L0 -46 Z',
      },
    },
    {
      name: 'center pane',
      kind: 'body',
      role: 'primary',
      tone: 0.1,
      shape: { outline: 'M0 -46 C44 -22 44 30 0 56 C-44 30 -44 -22 0 -46 Z' },
    },
    {
      name: 'rib',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M0 -46 C44 -22 44 30 0 56', width: 3 },
      copies: MIRRORED,
    },
    {
      name: 'glow',
      kind: 'detail',
      role: 'accent',
      tone: 0.5,
      shape: { starPointCount: 8, outerRadius: 22, innerRadius: 13 },
      copies: repeatAt([0, 4]),
    },
    {
      name: 'pane jewel',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { radius: 3.4 },
      copies: repeatAt([44, -14], [48, 4], [44, 22], [-44, -14], [-48, 4], [-44, 22]),
    },
    {
      name: 'cap',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 -88 C6 -72 26 -72 28 -52 L35 -50 L35 -42 L-35 -42 L-35 -50 L-28 -52 C-26 -72 -6 -72 0 -88 Z',
      },
    },
    {
      name: 'cap piercing',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 2.6 },
      copies: repeatAt([-14, -54], [0, -56], [14, -54], [0, -68]),
    },
  ],
};

export const starTile: Subject = {
  id: 'starTile',
  pixelSize: 420,
  maxTilt: 45,
  parts: [
    {
      name: 'outer star',
      kind: 'body',
      role: 'accent',
      shape: { starPointCount: 8, outerRadius: 100, innerRadius: 76.5 },
    },
    {
      name: 'field',
      kind: 'body',
      role: 'primary',
      tone: -0.1,
      shape: { starPointCount: 8, outerRadius: 88, innerRadius: 67 },
    },
    {
      name: 'petal',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 46, width: 20 },
      copies: repeatAround({ count: 8, radius: 28 }),
    },
    {
      name: 'petal inlay',
      kind: 'detail',
      role: 'secondary',
      shape: { blade: 'pointed', length: 22, width: 8 },
      copies: repeatAround({ count: 8, radius: 40 }),
    },
    {
      name: 'bead',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 4 },
      copies: repeatAround({ count: 8, radius: 56, phase: 22.5 }),
    },
    {
      name: 'inner star',
      kind: 'body',
      role: 'contrast',
      shape: { starPointCount: 8, outerRadius: 32, innerRadius: 24 },
    },
    { name: 'center', kind: 'detail', role: 'accent', shape: { radius: 11 } },
  ],
};

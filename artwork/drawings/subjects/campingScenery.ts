import { includeParts, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const ridgePine: Subject = {
  id: 'ridgePine',
  pixelSize: 420,
  maxTilt: 6,
  parts: [
    {
      name: 'trunk',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-7 66 L7 66 L7 98 L-7 98 Z' },
    },
    {
      name: 'lower bough',
      kind: 'body',
      role: 'foliage',
      tone: -0.2,
      shape: {
        outline:
          'M0 -14 Q24 40 58 68 Q40 76 28 70 Q14 82 0 74 Q-14 82 -28 70 Q-40 76 -58 68 Q-24 40 0 -14 Z',
      },
    },
    {
      name: 'middle bough',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline:
          'M0 -54 Q20 0 47 24 Q32 32 22 26 Q10 36 0 29 Q-10 36 -22 26 Q-32 32 -47 24 Q-20 0 0 -54 Z',
      },
    },
    {
      name: 'top bough',
      kind: 'body',
      role: 'foliage',
      tone: 0.15,
      shape: {
        outline:
          'M0 -100 Q12 -50 34 -22 Q22 -14 14 -20 Q0 -8 -14 -20 Q-22 -14 -34 -22 Q-12 -50 0 -100 Z',
      },
    },
    {
      name: 'needle',
      kind: 'detail',
      role: 'paleFoliage',
      shape: { stroke: 'M-4 4 L0 -3 L4 4', width: 2 },
      copies: repeatAt([0, -48], [-12, 8], [12, 4], [-22, 54], [2, 52], [24, 56]),
    },
  ],
};

export const tinyPine: Subject = {
  id: 'tinyPine',
  pixelSize: 160,
  maxTilt: 10,
  parts: ridgePine.parts,
};

export const snowyPeaks: Subject = {
  id: 'snowyPeaks',
  pixelSize: 460,
  maxTilt: 0,
  parts: [
    { name: 'sun', kind: 'body', role: 'accent', shape: { radius: 24, center: [52, -42] } },
    {
      name: 'far peak',
      kind: 'body',
      role: 'contrast',
      tone: 0.25,
      shape: { outline: 'M-10 56 L52 -26 L104 56 Z' },
    },
    {
      name: 'far snow',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M52 -26 L70 2 L58 -2 L52 8 L44 -2 L31 2 Z' },
    },
    {
      name: 'near peak',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-104 56 L-64 -8 L-54 0 L-18 -68 L62 56 Z' },
    },
    {
      name: 'shaded face',
      kind: 'detail',
      role: 'contrast',
      tone: -0.35,
      shape: { outline: 'M-18 -68 L62 56 L4 56 L-14 20 L-4 0 Z' },
    },
    {
      name: 'near snow',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-18 -68 L10 -25 L-4 -30 L-12 -14 L-24 -30 L-42 -22 Z' },
    },
  ],
};

export const canvasTent: Subject = {
  id: 'canvasTent',
  pixelSize: 460,
  maxTilt: 5,
  parts: [
    {
      name: 'guy line',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-30 -52 L-102 58', width: 1.6 },
    },
    {
      name: 'flagpole',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-30 -50 L-30 -82', width: 2.6 },
    },
    {
      name: 'flag',
      kind: 'dot',
      role: 'primary',
      shape: { outline: 'M-29 -82 L0 -74 L-29 -65 Z' },
    },
    {
      name: 'side',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-30 -54 L52 -46 Q70 10 102 52 L28 60 Z' },
    },
    {
      name: 'seam',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -48 Q20 10 52 54', width: 2 },
      copies: repeatAt([0, 0], [26, 0]),
    },
    {
      name: 'front',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-30 -54 Q-8 10 30 60 L-90 60 Q-52 10 -30 -54 Z' },
    },
    {
      name: 'doorway',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-30 -30 Q-24 24 -4 60 L-56 60 Q-36 24 -30 -30 Z' },
    },
    {
      name: 'door flap',
      kind: 'body',
      role: 'accent',
      tone: 0.35,
      shape: { outline: 'M0 -32 Q6 24 26 60 L34 30 Q12 6 0 -32 Z' },
      copies: [{ offset: [-30, 0] }, { offset: [-30, 0], isFlipped: true }],
    },
  ],
};

export const logCampfire: Subject = {
  id: 'logCampfire',
  pixelSize: 420,
  maxTilt: 6,
  parts: [
    {
      name: 'outer flame',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M0 -96 C8 -62 34 -56 34 -28 Q46 -34 46 -50 C76 -4 62 56 0 56 C-62 56 -72 0 -46 -34 Q-44 -18 -34 -14 C-42 -52 -10 -62 0 -96 Z',
      },
    },
    {
      name: 'middle flame',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M2 -52 C10 -26 26 -20 24 4 Q34 0 38 -8 C46 28 30 54 0 54 C-34 54 -46 28 -36 6 Q-28 14 -20 12 C-24 -18 -4 -28 2 -52 Z',
      },
    },
    {
      name: 'inner flame',
      kind: 'body',
      role: 'accent',
      tone: 0.2,
      shape: { outline: 'M0 -4 C28 26 22 52 0 52 C-22 52 -26 26 0 -4 Z' },
    },
    {
      name: 'log',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-70 -12 L70 -12 L70 12 L-70 12 Z' },
      copies: [
        { offset: [0, 66], rotation: 15 },
        { offset: [0, 66], rotation: -15 },
      ],
    },
    {
      name: 'log end',
      kind: 'dot',
      role: 'wood',
      tone: 0.6,
      shape: { radius: 9, radiusY: 12 },
      copies: [
        { offset: [67, 84], rotation: 15 },
        { offset: [-67, 84], rotation: -15 },
      ],
    },
    {
      name: 'ember',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 8, innerRadius: 3 },
      copies: repeatAt([-36, -66], [36, -76]),
    },
  ],
};

export const mountainCampsite: Subject = {
  id: 'mountainCampsite',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    ...includeParts(snowyPeaks.parts, { offset: [0, -14], scale: 0.98 }),
    {
      name: 'clearing',
      kind: 'body',
      role: 'paleFoliage',
      shape: { outline: 'M-106 78 C-112 44 -70 34 0 36 C70 34 112 44 106 78 Q0 90 -106 78 Z' },
    },
    ...includeParts(
      ridgePine.parts,
      { offset: [-84, 18], scale: 0.48 },
      { offset: [88, 22], scale: 0.44 },
      { offset: [64, 16], scale: 0.34 },
    ),
    ...includeParts(canvasTent.parts, { offset: [-10, 42], scale: 0.58 }),
    ...includeParts(logCampfire.parts, { offset: [66, 60], scale: 0.22 }),
    {
      name: 'pebble',
      kind: 'dot',
      role: 'contrast',
      tone: 0.4,
      shape: { radius: 6, radiusY: 3.6 },
      copies: [{ offset: [-84, 74] }, { offset: [-74, 77], scale: 0.7 }],
    },
  ],
};

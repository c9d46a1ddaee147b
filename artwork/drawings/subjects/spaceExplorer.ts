import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const spaceExplorer: Subject = {
  id: 'spaceExplorer',
  pixelSize: 800,
  maxTilt: 20,
  parts: [
    {
      name: 'flagpole',
      kind: 'stem',
      role: 'wood',
      tone: 0.35,
      shape: { stroke: 'M70 -116 L70 110', width: 3.4 },
    },
    {
      name: 'flag',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M71 -114 Q96 -118 126 -110 L114 -94 L126 -76 Q96 -84 71 -78 Z' },
    },
    {
      name: 'flag heart',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M93 -86 C72 -100 86 -112 93 -102 C100 -112 114 -100 93 -86 Z' },
    },
    {
      name: 'backpack',
      kind: 'body',
      role: 'contrast',
      tone: -0.15,
      shape: {
        outline:
          'M-36 -34 L36 -34 Q46 -34 46 -24 L46 24 Q46 34 36 34 L-36 34 Q-46 34 -46 24 L-46 -24 Q-46 -34 -36 -34 Z',
      },
    },
    {
      name: 'leg',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M1 36 L33 36 Q40 64 38 92 L8 92 Q6 66 1 56 Z' },
      copies: MIRRORED,
    },
    {
      name: 'knee pad',
      kind: 'dot',
      role: 'contrast',
      tone: 0.3,
      shape: { radius: 9, radiusY: 7, center: [22, 70] },
      copies: MIRRORED,
    },
    {
      name: 'boot',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M6 88 L40 88 L41 95 Q54 98 53 110 L6 110 Z' },
      copies: MIRRORED,
    },
    {
      name: 'sole',
      kind: 'detail',
      role: 'accent',
      shape: {
        outline:
          'M7 107 L52 107 Q54 107 54 109 L54 111 Q54 113 52 113 L7 113 Q5 113 5 111 L5 109 Q5 107 7 107 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'waving arm',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-28 -24 Q-52 -18 -58 -42 L-80 -35 Q-70 10 -26 4 Z' },
    },
    {
      name: 'flag arm',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M28 -24 Q42 -6 60 -8 L62 15 Q38 19 26 4 Z' },
    },
    {
      name: 'waving glove',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-79 -38 C-98 -66 -74 -78 -66 -58 C-56 -68 -48 -58 -59 -43 Z' },
    },
    {
      name: 'cuff',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-79 -35 L-59 -42', width: 6 },
    },
    { name: 'flag glove', kind: 'body', role: 'primary', shape: { radius: 13, center: [69, 3] } },
    {
      name: 'torso',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-30 -28 L30 -28 Q38 6 34 42 L-34 42 Q-38 6 -30 -28 Z' },
    },
    {
      name: 'belt',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-33 34 L33 34 Q36 34 36 37 L36 42 Q36 45 33 45 L-33 45 Q-36 45 -36 42 L-36 37 Q-36 34 -33 34 Z',
      },
    },
    { name: 'buckle', kind: 'dot', role: 'accent', shape: { radius: 7.5, center: [0, 39] } },
    {
      name: 'control panel',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-15 -6 L15 -6 Q20 -6 20 -1 L20 19 Q20 24 15 24 L-15 24 Q-20 24 -20 19 L-20 -1 Q-20 -6 -15 -6 Z',
      },
    },
    {
      name: 'display',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-13 0 L13 0 L13 8 L-13 8 Z' },
    },
    {
      name: 'warm button',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 3.6, center: [-10, 16] },
    },
    {
      name: 'gold button',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 3.6 },
      copies: repeatAt([0, 16], [10, 16]),
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-23 -30 L23 -30 Q30 -30 30 -23 L30 -22 Q30 -15 23 -15 L-23 -15 Q-30 -15 -30 -22 L-30 -23 Q-30 -30 -23 -30 Z',
      },
    },
    {
      name: 'earpiece',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M46 -80 L48 -80 Q54 -80 54 -74 L54 -58 Q54 -52 48 -52 L46 -52 Q40 -52 40 -58 L40 -74 Q40 -80 46 -80 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'helmet',
      kind: 'body',
      role: 'cream',
      shape: { radius: 48, radiusY: 45, center: [0, -66] },
    },
    {
      name: 'visor rim',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-12 -95 L12 -95 Q39 -95 39 -68 L39 -63 Q39 -36 12 -36 L-12 -36 Q-39 -36 -39 -63 L-39 -68 Q-39 -95 -12 -95 Z',
      },
    },
    {
      name: 'visor',
      kind: 'body',
      role: 'ink',
      tone: 0.06,
      shape: {
        outline:
          'M-11 -90 L11 -90 Q34 -90 34 -67 L34 -64 Q34 -41 11 -41 L-11 -41 Q-34 -41 -34 -64 L-34 -67 Q-34 -90 -11 -90 Z',
      },
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-26 -64 Q-25 -80 -10 -82', width: 3.4 },
    },
    {
      name: 'reflected star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 8, innerRadius: 2.8 },
      copies: [{ offset: [16, -72] }, { offset: [2, -54], scale: 0.6 }],
    },
    {
      name: 'reflected speck',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 1.5 },
      copies: repeatAt([22, -54], [-14, -54], [-2, -72]),
    },
  ],
};

export const homePlanet: Subject = {
  id: 'homePlanet',
  pixelSize: 400,
  maxTilt: 25,
  parts: [
    { name: 'ocean', kind: 'body', role: 'contrast', tone: 0.1, shape: { radius: 90 } },
    {
      name: 'western land',
      kind: 'detail',
      role: 'foliage',
      tone: 0.2,
      shape: {
        outline:
          'M-70 -56 Q-48 -82 -18 -86 C-4 -70 8 -58 -12 -46 C-26 -38 -20 -26 -36 -22 C-36 -8 -14 -10 0 4 C16 20 -8 36 -14 52 Q-18 76 -30 68 C-30 44 -52 32 -46 6 C-56 -14 -76 -26 -70 -56 Z',
      },
    },
    {
      name: 'eastern land',
      kind: 'detail',
      role: 'foliage',
      tone: 0.2,
      shape: {
        outline:
          'M48 -75 Q84 -50 89 -8 Q90 26 72 52 C54 54 62 22 48 14 C20 10 26 -24 50 -26 C62 -36 26 -46 48 -75 Z',
      },
    },
    {
      name: 'island',
      kind: 'detail',
      role: 'paleFoliage',
      shape: { radius: 11, radiusY: 7, center: [28, 62] },
    },
    {
      name: 'cloud',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-14 0 L14 0', width: 8 },
      copies: [
        { offset: [14, -58] },
        { offset: [-62, 20], scale: 0.8 },
        { offset: [22, 34] },
        { offset: [32, 42], scale: 0.8 },
        { offset: [-50, -44], scale: 0.8 },
      ],
    },
  ],
};

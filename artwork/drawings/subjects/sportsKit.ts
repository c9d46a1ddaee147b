import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const teamJersey: Subject = {
  id: 'teamJersey',
  pixelSize: 440,
  maxTilt: 16,
  parts: [
    {
      name: 'sleeve',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M44 -76 Q70 -68 102 -26 L70 0 L44 -26 Z' },
      copies: MIRRORED,
    },
    {
      name: 'cuff',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M93 -38 L102 -26 L70 0 L60 -10 Z' },
      copies: MIRRORED,
    },
    {
      name: 'shirt',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-24 -82 Q0 -70 24 -82 L48 -76 Q56 -40 54 -14 L58 84 Q0 94 -58 84 L-54 -14 Q-56 -40 -48 -76 Z',
      },
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-28 -82 L-16 -84 L0 -62 L16 -84 L28 -82 L0 -44 Z' },
    },
    {
      name: 'hem stripe',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-57 64 Q0 74 57 64 L57 74 Q0 84 -57 74 Z' },
    },
    { name: 'crest', kind: 'dot', role: 'cream', shape: { radius: 34, center: [0, 10] } },
    {
      name: 'crest star',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 26, innerRadius: 12 },
      copies: repeatAt([0, 11]),
    },
  ],
};

export const highTopSneaker: Subject = {
  id: 'highTopSneaker',
  pixelSize: 440,
  maxTilt: 24,
  parts: [
    {
      name: 'tongue',
      kind: 'body',
      role: 'primary',
      tone: -0.3,
      shape: { outline: 'M-22 -52 Q-16 -76 2 -66 L14 -24 L-10 -16 Z' },
    },
    {
      name: 'upper',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-90 36 Q-96 -10 -86 -60 Q-54 -44 -18 -60 Q-4 -14 56 0 Q96 6 98 36 Z' },
    },
    {
      name: 'heel patch',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-91 36 Q-94 12 -92 -8 Q-58 -2 -54 36 Z' },
    },
    {
      name: 'toe cap',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M58 0 Q98 6 99 36 L48 36 Q46 14 58 0 Z' },
    },
    {
      name: 'lightning bolt',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-42 -36 L-58 -8 L-44 -8 L-40 20 L-20 -18 L-36 -18 L-28 -38 Z' },
    },
    {
      name: 'lace',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-9 7 L7 -5', width: 5.5 },
      copies: [
        { offset: [-14, -38], rotation: 10 },
        { offset: [-2, -21] },
        { offset: [14, -8], rotation: -12 },
        { offset: [32, 1], rotation: -22 },
      ],
    },
    {
      name: 'sole',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-85 32 L92 32 Q103 32 103 43 L103 49 Q103 60 92 60 L-85 60 Q-96 60 -96 49 L-96 43 Q-96 32 -85 32 Z',
      },
    },
    {
      name: 'sole stripe',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-86 46 L93 46', width: 4.5 },
    },
  ],
};

export const winnerMedal: Subject = {
  id: 'winnerMedal',
  pixelSize: 420,
  maxTilt: 24,
  parts: [
    {
      name: 'left ribbon',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-62 -104 L-24 -104 L18 -12 L-14 -4 Z' },
    },
    {
      name: 'left stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-41 -99 L-2 -16', width: 7 },
    },
    {
      name: 'right ribbon',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M62 -104 L24 -104 L-18 -12 L14 -4 Z' },
    },
    {
      name: 'right stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M41 -99 L2 -16', width: 7 },
    },
    {
      name: 'clasp',
      kind: 'body',
      role: 'accent',
      tone: -0.3,
      shape: {
        outline:
          'M-14 -18 L14 -18 Q18 -18 18 -14 L18 -4 Q18 0 14 0 L-14 0 Q-18 0 -18 -4 L-18 -14 Q-18 -18 -14 -18 Z',
      },
    },
    {
      name: 'disc',
      kind: 'body',
      role: 'accent',
      tone: -0.15,
      shape: { radius: 54, center: [0, 48], scallopCount: 16 },
    },
    {
      name: 'face',
      kind: 'body',
      role: 'accent',
      tone: 0.3,
      shape: { radius: 41, center: [0, 48] },
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'secondary',
      tone: -0.2,
      shape: { starPointCount: 5, outerRadius: 30, innerRadius: 14 },
      copies: repeatAt([0, 49]),
    },
  ],
};

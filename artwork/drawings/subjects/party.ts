import {
  MIRRORED,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const star: Subject = {
  id: 'star',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'star',
      kind: 'body',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 100, innerRadius: 50 },
    },
  ],
};

export const sparkle: Subject = {
  id: 'sparkle',
  pixelSize: 130,
  maxTilt: 0,
  parts: [
    {
      name: 'sparkle',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 -100 Q12 -14 76 0 Q12 14 0 100 Q-12 14 -76 0 Q-12 -14 0 -100 Z' },
    },
  ],
};

export const confetti: Subject = {
  id: 'confetti',
  pixelSize: 170,
  maxTilt: 180,
  parts: [
    { name: 'disc', kind: 'dot', role: 'primary', shape: { radius: 24, center: [-52, -44] } },
    {
      name: 'strip',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M22 -70 L48 -84 L86 -14 L60 0 Z' },
    },
    { name: 'small disc', kind: 'dot', role: 'secondary', shape: { radius: 20, center: [0, 56] } },
  ],
};

export const gift: Subject = {
  id: 'gift',
  pixelSize: 420,
  maxTilt: 16,
  parts: [
    {
      name: 'box',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-66 -14 L66 -14 L66 92 L-66 92 Z' },
    },
    {
      name: 'spot',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 6 },
      copies: repeatAt([-48, 22], [-28, 46], [-48, 72], [48, 22], [28, 46], [48, 72]),
    },
    {
      name: 'lid',
      kind: 'body',
      role: 'contrast',
      tone: 0.2,
      shape: { outline: 'M-75 -36 L75 -36 L75 -2 L-75 -2 Z' },
    },
    {
      name: 'ribbon',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-12 -36 L12 -36 L12 92 L-12 92 Z' },
    },
    {
      name: 'loop',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -38 C14 -96 74 -94 62 -58 C56 -40 24 -36 0 -38 Z' },
      copies: MIRRORED,
    },
    {
      name: 'loop interior',
      kind: 'detail',
      role: 'primary',
      tone: -0.5,
      shape: { outline: 'M10 -43 C28 -68 52 -70 46 -56 C42 -47 24 -44 10 -43 Z' },
      copies: MIRRORED,
    },
    {
      name: 'knot',
      kind: 'body',
      role: 'primary',
      tone: 0.15,
      shape: { radius: 12, center: [0, -42] },
    },
  ],
};

export const partyHat: Subject = {
  id: 'partyHat',
  pixelSize: 420,
  maxTilt: 28,
  parts: [
    {
      name: 'cone',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 -74 L58 76 Q0 98 -58 76 Z' },
    },
    {
      name: 'upper stripe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M13 -40 L20 -22 Q0 -6 -28 -2 L-20 -22 Q0 -26 13 -40 Z' },
    },
    {
      name: 'lower stripe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M30 4 L38 24 Q0 52 -50 56 L-41 32 Q0 28 30 4 Z' },
    },
    {
      name: 'trim',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 10 },
      copies: repeatAlong({ path: 'M-56 78 Q0 98 56 78', count: 8 }),
    },
    {
      name: 'pompom',
      kind: 'petal',
      role: 'accent',
      shape: { blade: 'round', length: 23, width: 12 },
      copies: repeatAround({ count: 10, center: [0, -78] }),
    },
  ],
};

export const streamer: Subject = {
  id: 'streamer',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    {
      name: 'back curl',
      kind: 'body',
      role: 'accent',
      tone: -0.35,
      shape: { outline: 'M-18 0 Q0 2 18 -16 L18 -32 Q0 -14 -18 -16 Z' },
      copies: repeatAt([0, 90], [0, 42], [0, -6], [0, -54]),
    },
    {
      name: 'front curl',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M18 -16 Q-14 -22 -18 -48 L-18 -64 Q-12 -38 18 -32 Z' },
      copies: repeatAt([0, 90], [0, 42], [0, -6], [0, -54]),
    },
  ],
};

const CORD = 'M-150 -20 Q0 40 150 -20';
const PENNANTS = repeatAlong({ path: 'M-132 -13 Q0 33 132 -13', count: 9 });
const PENNANT_ROLES = ['primary', 'accent', 'contrast', 'secondary'] as const;

export const bunting: Subject = {
  id: 'bunting',
  pixelSize: 1000,
  maxTilt: 10,
  parts: [
    ...PENNANT_ROLES.map((role, roleIndex): Part => ({
      name: 'pennant',
      kind: 'body',
      role,
      shape: { outline: 'M0 -14 L36 0 L0 14 Z' },
      copies: PENNANTS.filter((_, index) => index % PENNANT_ROLES.length === roleIndex),
    })),
    { name: 'cord', kind: 'stem', role: 'wood', tone: 0.3, shape: { stroke: CORD, width: 1.4 } },
  ],
};

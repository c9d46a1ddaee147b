import { repeatAt, type Part, type Subject } from '@/artwork/engine/techniques/subject';

export const paintTube: Subject = {
  id: 'paintTube',
  pixelSize: 420,
  maxTilt: 50,
  parts: [
    {
      name: 'squeezed paint',
      kind: 'body',
      role: 'foliage',
      tone: 0.1,
      shape: {
        outline:
          'M-8 -62 C-22 -88 4 -106 22 -96 C32 -92 38 -98 42 -106 C54 -84 32 -72 16 -80 Q6 -80 8 -62 Z',
      },
    },
    {
      name: 'nozzle',
      kind: 'body',
      role: 'ink',
      tone: 0.45,
      shape: {
        outline:
          'M-10 -66 L10 -66 Q12 -66 12 -64 L12 -48 Q12 -46 10 -46 L-10 -46 Q-12 -46 -12 -48 L-12 -64 Q-12 -66 -10 -66 Z',
      },
    },
    {
      name: 'tube',
      kind: 'body',
      role: 'cream',
      tone: -0.05,
      shape: { outline: 'M-14 -50 L14 -50 L32 -34 L42 84 L-42 84 L-32 -34 Z' },
    },
    {
      name: 'label',
      kind: 'body',
      role: 'foliage',
      tone: 0.1,
      shape: { outline: 'M-34 -16 L34 -16 L40 56 L-40 56 Z' },
    },
    {
      name: 'label drop',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 -4 C22 24 16 42 0 42 C-16 42 -22 24 0 -4 Z' },
    },
    {
      name: 'label stripe',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-33 -24 L33 -24 L34 -15 L-34 -15 Z' },
    },
    {
      name: 'crimp',
      kind: 'body',
      role: 'ink',
      tone: 0.45,
      shape: {
        outline:
          'M-41 80 L41 80 Q44 80 44 83 L44 93 Q44 96 41 96 L-41 96 Q-44 96 -44 93 L-44 83 Q-44 80 -41 80 Z',
      },
    },
  ],
};

export const drippingPaintPot: Subject = {
  id: 'drippingPaintPot',
  pixelSize: 400,
  maxTilt: 16,
  parts: [
    {
      name: 'handle',
      kind: 'stem',
      role: 'ink',
      tone: 0.45,
      shape: { stroke: 'M-62 -18 C-76 -116 76 -116 62 -18', width: 5 },
    },
    {
      name: 'can',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-60 -36 L60 -36 L58 74 Q0 94 -58 74 Z' },
    },
    {
      name: 'label',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-59 8 Q0 24 59 8 L58 54 Q0 72 -58 54 Z' },
    },
    {
      name: 'label spot',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 8 },
      copies: repeatAt([-36, 38], [0, 43], [36, 38]),
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'ink',
      tone: 0.6,
      shape: { radius: 65, radiusY: 19, center: [0, -36] },
    },
    {
      name: 'paint',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-54 -36 C-50 -56 50 -56 54 -36 Q52 -26 42 -24 L42 -6 C42 6 26 6 26 -6 C26 -18 14 -16 14 -6 L14 18 C14 32 -4 32 -4 18 L-4 -8 C-4 -18 -18 -18 -18 -8 C-18 4 -34 4 -34 -8 L-34 -22 Q-52 -26 -54 -36 Z',
      },
    },
    {
      name: 'gloss',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-32 -39 Q-16 -45 4 -44', width: 4 },
    },
  ],
};

export const paintDrops: Subject = {
  id: 'paintDrops',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'large drop',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 -52 C40 0 32 36 0 36 C-32 36 -40 0 0 -52 Z' },
      copies: [{ offset: [-40, -24], rotation: -20 }],
    },
    {
      name: 'small drop',
      kind: 'body',
      role: 'blush',
      shape: { outline: 'M0 -52 C40 0 32 36 0 36 C-32 36 -40 0 0 -52 Z' },
      copies: [{ offset: [46, 4], rotation: 24, scale: 0.8 }],
    },
    { name: 'speck', kind: 'dot', role: 'accent', shape: { radius: 18, center: [-6, 62] } },
  ],
};

const createSplash = (role: Part['role']): Subject => ({
  id: `${role}Splash`,
  pixelSize: 320,
  maxTilt: 180,
  parts: [
    {
      name: 'splat',
      kind: 'body',
      role,
      shape: {
        outline:
          'M-14 -48 C-20 -92 22 -96 16 -54 C16 -36 34 -40 44 -54 C66 -78 88 -46 58 -32 C40 -20 50 -6 68 -6 C104 -4 96 34 64 22 C44 16 40 30 48 44 C64 76 26 88 20 56 C14 38 -2 42 -6 60 C-14 98 -50 80 -34 52 C-26 34 -40 28 -56 36 C-92 50 -100 10 -64 6 C-44 2 -46 -14 -60 -24 C-88 -46 -58 -74 -42 -48 C-32 -34 -14 -32 -14 -48 Z',
      },
    },
    {
      name: 'droplet',
      kind: 'dot',
      role,
      shape: { radius: 8 },
      copies: [
        { offset: [-48, -82] },
        { offset: [88, 58], scale: 1.1 },
        { offset: [-76, 70], scale: 0.8 },
        { offset: [46, -88], scale: 0.7 },
      ],
    },
    {
      name: 'gloss',
      kind: 'highlight',
      role,
      tone: 0.6,
      shape: { stroke: 'M-26 4 Q-26 -16 -8 -20', width: 5 },
    },
  ],
});

/** One paint splash in each of five palette colors. */
export const PAINT_SPLASHES = (['primary', 'accent', 'contrast', 'blush', 'foliage'] as const).map(
  createSplash,
);

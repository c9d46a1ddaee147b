import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const BOWLING_PIN_PARTS: Part[] = [
  {
    name: 'pin',
    kind: 'body',
    role: 'cream',
    tone: 0.5,
    shape: {
      outline:
        'M0 -100 C13 -100 20 -89 19 -77 C18 -64 12 -57 12 -44 C12 -22 33 -2 33 34 C33 60 24 82 18 100 L-18 100 C-24 82 -33 60 -33 34 C-33 -2 -12 -22 -12 -44 C-12 -57 -18 -64 -19 -77 C-20 -89 -13 -100 0 -100 Z',
    },
  },
  {
    name: 'upper stripe',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M-13.6 -56 Q0 -53 13.6 -56 L12 -48 Q0 -45 -12 -48 Z' },
  },
  {
    name: 'lower stripe',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M-12 -42 Q0 -39 12 -42 L13.6 -33 Q0 -30 -13.6 -33 Z' },
  },
];

export const bowlingPin: Subject = {
  id: 'bowlingPin',
  pixelSize: 440,
  maxTilt: 40,
  parts: [
    ...BOWLING_PIN_PARTS,
    {
      name: 'crown',
      kind: 'detail',
      role: 'primary',
      shape: {
        outline:
          'M-30 12 L-20 20 L-14 6 L-7 21 L0 6 L7 21 L14 6 L20 20 L30 12 L32.6 29 Q0 38 -32.6 29 Z',
      },
    },
    {
      name: 'pinstripe',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M-32.6 35 Q0 44 32.6 35 L32.4 40 Q0 49 -32.4 40 Z' },
    },
  ],
};

/** Returns a smiling pin whose party hat and bow tie have the colour of `role`. */
export function createPartyPin(role: PaletteRole): Part[] {
  return [
    ...BOWLING_PIN_PARTS,
    {
      name: 'hat',
      kind: 'body',
      role,
      shape: { outline: 'M-17 -92 L5 -134 L18 -88 Q0 -84 -17 -92 Z' },
    },
    {
      name: 'hat spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.6 },
      copies: repeatAt([-6, -96], [8, -94], [2, -105], [5, -117]),
    },
    {
      name: 'pompom',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 6.5, center: [5, -135], scallopCount: 8 },
    },
    {
      name: 'bow tie',
      kind: 'dot',
      role,
      shape: { outline: 'M0 -30 L19 -40 Q24 -28 19 -16 L0 -25 Z' },
      copies: MIRRORED,
    },
    { name: 'knot', kind: 'dot', role, tone: -0.25, shape: { radius: 5, center: [0, -28] } },
    {
      name: 'waistband',
      kind: 'detail',
      role,
      shape: {
        outline: 'M-29.6 60 L-20 68 L-10 60 L0 69 L10 60 L20 68 L29.6 60 L24.6 80 Q0 87 -24.6 80 Z',
      },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.4, radiusY: 4.6, center: [11, 14] },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'blush',
      shape: { radius: 5.5, radiusY: 4.4, center: [20, 26] },
      copies: MIRRORED,
    },
    {
      name: 'mouth',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-10 26 Q0 29 10 26 Q9 41 0 41 Q-9 41 -10 26 Z' },
    },
    {
      name: 'tongue',
      kind: 'detail',
      role: 'primary',
      tone: 0.25,
      shape: { radius: 5, radiusY: 3, center: [0, 37.4] },
    },
  ];
}

export function createMarbledBall(role: PaletteRole): Part[] {
  return [
    { name: 'ball', kind: 'body', role, shape: { radius: 90 } },
    {
      name: 'light swirl',
      kind: 'detail',
      role,
      tone: 0.38,
      shape: {
        outline:
          'M-87 14 C-60 -8 -44 34 -8 30 C30 26 50 -4 87 10 C56 8 40 46 -4 46 C-44 46 -58 10 -87 14 Z',
      },
    },
    {
      name: 'dark swirl',
      kind: 'detail',
      role,
      tone: -0.3,
      shape: {
        outline:
          'M-72 50 C-50 40 -30 66 6 62 C36 58 52 36 79 38 C56 46 44 72 6 74 C-30 75 -48 50 -72 50 Z',
      },
    },
    {
      name: 'thin swirl',
      kind: 'detail',
      role,
      tone: 0.38,
      shape: { outline: 'M-84 -14 C-64 -26 -48 -8 -32 8 C-52 -2 -62 -18 -84 -14 Z' },
    },
    {
      name: 'hole rim',
      kind: 'detail',
      role,
      tone: 0.55,
      shape: { radius: 14 },
      copies: [
        { offset: [4, -52], scale: 1 },
        { offset: [39, -41], scale: 1 },
        { offset: [12, -10], scale: 1.16 },
      ],
    },
    {
      name: 'finger hole',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 11 },
      copies: [
        { offset: [3, -53], scale: 1 },
        { offset: [38, -42], scale: 1 },
        { offset: [11, -11], scale: 1.2 },
      ],
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-68 -36 Q-56 -62 -30 -71', width: 7 },
    },
  ];
}

export const bowlingBall: Subject = {
  id: 'bowlingBall',
  pixelSize: 400,
  maxTilt: 60,
  parts: createMarbledBall('contrast'),
};

export const spareBowlingBall: Subject = {
  id: 'spareBowlingBall',
  pixelSize: 360,
  maxTilt: 90,
  parts: createMarbledBall('primary'),
};

export const pinsAndBall: Subject = {
  id: 'pinsAndBall',
  pixelSize: 440,
  maxTilt: 16,
  parts: [
    ...includeParts(bowlingPin.parts, { offset: [-50, 0] }, { offset: [20, 0] }),
    ...includeParts(createMarbledBall('secondary'), { offset: [52, 49], scale: 0.58 }),
  ],
};

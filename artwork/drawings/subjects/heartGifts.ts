import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { HEART_OUTLINE } from './heartOutline';
import { repeatWithStep } from './repeats';

export const loveLetter: Subject = {
  id: 'loveLetter',
  pixelSize: 440,
  maxTilt: 25,
  parts: [
    {
      name: 'open flap',
      kind: 'body',
      role: 'secondary',
      tone: -0.2,
      shape: { outline: 'M-90 -20 L0 -88 L90 -20 L90 60 L-90 60 Z' },
    },
    {
      name: 'letter',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-62 -72 L62 -72 Q66 -72 66 -68 L66 44 Q66 48 62 48 L-62 48 Q-66 48 -66 44 L-66 -68 Q-66 -72 -62 -72 Z',
      },
    },
    {
      name: 'handwriting',
      kind: 'detail',
      role: 'primary',
      tone: 0.1,
      shape: {
        stroke: 'M-46 0 Q-36 -8 -28 0 Q-18 6 -10 -1 Q0 -7 10 0 Q20 6 28 -1 Q38 -6 46 0',
        width: 3,
      },
      copies: repeatWithStep({ count: 3, start: [0, -50], step: [0, 19] }),
    },
    {
      name: 'side fold',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-90 -20 L6 42 L-90 90 Z' },
      copies: MIRRORED,
    },
    {
      name: 'bottom fold',
      kind: 'body',
      role: 'secondary',
      tone: 0.3,
      shape: { outline: 'M-90 90 L0 22 L90 90 Z' },
    },
    {
      name: 'seal',
      kind: 'body',
      role: 'primary',
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [0, 36], scale: 0.29 }],
    },
  ],
};

export const chocolateBox: Subject = {
  id: 'chocolateBox',
  pixelSize: 600,
  maxTilt: 20,
  parts: [
    {
      name: 'box side',
      kind: 'body',
      role: 'primary',
      tone: -0.35,
      shape: { outline: HEART_OUTLINE },
      copies: repeatAt([0, 14]),
    },
    { name: 'box rim', kind: 'body', role: 'primary', shape: { outline: HEART_OUTLINE } },
    {
      name: 'lining',
      kind: 'detail',
      role: 'secondary',
      tone: 0.3,
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [0, -2], scale: 0.85 }],
    },
    {
      name: 'paper cup',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 21, scallopCount: 12 },
      copies: repeatAt([-48, -40], [48, -40], [0, -10], [-42, 6], [42, 6], [0, 40]),
    },
    {
      name: 'dark truffle',
      kind: 'dot',
      role: 'wood',
      tone: -0.45,
      shape: { radius: 16 },
      copies: repeatAt([-48, -40], [42, 6], [0, 40]),
    },
    {
      name: 'milk truffle',
      kind: 'dot',
      role: 'wood',
      shape: { radius: 16 },
      copies: repeatAt([48, -40], [-42, 6]),
    },
    { name: 'white truffle', kind: 'dot', role: 'cream', shape: { radius: 16, center: [0, -10] } },
    {
      name: 'drizzle',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-11 4 L-6 -9 L-2 9 L4 -9 L7 8 L11 -3', width: 2.4 },
      copies: repeatAt([-48, -40], [42, 6], [-42, 6]),
    },
    {
      name: 'sugar heart',
      kind: 'detail',
      role: 'primary',
      tone: 0.1,
      shape: { outline: HEART_OUTLINE },
      copies: [
        { offset: [0, -10], scale: 0.09 },
        { offset: [0, 40], scale: 0.09 },
      ],
    },
    {
      name: 'almond',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { radius: 5, radiusY: 8 },
      copies: [{ offset: [48, -40], rotation: 30 }],
    },
  ],
};

export const heartPadlock: Subject = {
  id: 'heartPadlock',
  pixelSize: 400,
  maxTilt: 22,
  parts: [
    {
      name: 'shackle',
      kind: 'body',
      role: 'accent',
      tone: -0.15,
      shape: {
        outline:
          'M-48 -20 L-48 -62 C-48 -126 48 -126 48 -62 L48 -20 L30 -20 L30 -62 C30 -102 -30 -102 -30 -62 L-30 -20 Z',
      },
    },
    {
      name: 'case',
      kind: 'body',
      role: 'accent',
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [0, 20], scale: 0.84 }],
    },
    {
      name: 'enamel',
      kind: 'body',
      role: 'contrast',
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [0, 19], scale: 0.68 }],
    },
    {
      name: 'keyhole plate',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 24, center: [0, 22], scallopCount: 10 },
    },
    {
      name: 'keyhole',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-4 22 C-16 4 16 4 4 22 L8 38 L-8 38 Z' },
    },
    {
      name: 'rivet',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4 },
      copies: repeatAt([-44, -12], [44, -12], [0, 64]),
    },
  ],
};

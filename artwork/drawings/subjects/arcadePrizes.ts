import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

function createPrizeTicket(role: PaletteRole): Part[] {
  return [
    {
      name: 'ticket',
      kind: 'body',
      role,
      shape: {
        outline:
          'M-50 -28 L50 -28 L50 -9 C39 -9 39 9 50 9 L50 28 L-50 28 L-50 9 C-39 9 -39 -9 -50 -9 Z',
      },
    },
    {
      name: 'border',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-33 -20 L33 -20 L33 20 L-33 20 L-33 -20', width: 2.4 },
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 15, innerRadius: 7 },
      copies: repeatAt([0, 1]),
    },
    {
      name: 'dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.8, center: [23, 0] },
      copies: MIRRORED,
    },
  ];
}

export const prizeTickets: Subject = {
  id: 'prizeTickets',
  pixelSize: 420,
  maxTilt: 30,
  parts: [
    ...includeParts(createPrizeTicket('contrast'), { offset: [-4, -30], rotation: -28 }),
    ...includeParts(createPrizeTicket('wood'), { offset: [4, -2], rotation: -8 }),
    ...includeParts(createPrizeTicket('primary'), { offset: [2, 28], rotation: 14 }),
  ],
};

export const arcadeToken: Subject = {
  id: 'arcadeToken',
  pixelSize: 160,
  maxTilt: 40,
  parts: [
    { name: 'token', kind: 'body', role: 'accent', shape: { radius: 88, scallopCount: 20 } },
    { name: 'face', kind: 'detail', role: 'accent', tone: -0.3, shape: { radius: 66 } },
    {
      name: 'star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 52, innerRadius: 24 },
    },
  ],
};

function createPrizeBear(role: PaletteRole): Part[] {
  return [
    { name: 'ear', kind: 'dot', role, shape: { radius: 7, center: [13, -14] }, copies: MIRRORED },
    {
      name: 'paw',
      kind: 'dot',
      role,
      shape: { radius: 6.5 },
      copies: repeatAt([-16, 19], [16, 19], [-11, 36], [11, 36]),
    },
    { name: 'belly', kind: 'dot', role, shape: { radius: 14, radiusY: 15, center: [0, 24] } },
    { name: 'head', kind: 'dot', role, shape: { radius: 18, radiusY: 16 } },
    {
      name: 'muzzle',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 7.5, radiusY: 6, center: [0, 5] },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 2, center: [8, -3] },
      copies: MIRRORED,
    },
    {
      name: 'nose',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 2.8, radiusY: 2, center: [0, 3] },
    },
  ];
}

export const clawMachine: Subject = {
  id: 'clawMachine',
  pixelSize: 600,
  maxTilt: 4,
  parts: [
    {
      name: 'cabinet',
      kind: 'body',
      role: 'primary',
      shape: createRoundedRectangle({ x: -64, y: -92, width: 128, height: 198 }, 6),
    },
    {
      name: 'window',
      kind: 'detail',
      role: 'contrast',
      tone: 0.72,
      shape: createRoundedRectangle({ x: -55, y: -76, width: 110, height: 110 }, 5),
    },
    {
      name: 'cable',
      kind: 'detail',
      role: 'ink',
      tone: 0.3,
      shape: { stroke: 'M8 -76 L8 -58', width: 2.4 },
    },
    ...includeParts(createPrizeBear('wood'), { offset: [8, -34], rotation: 8, scale: 0.72 }),
    {
      name: 'claw',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M0 0 Q24 4 21 20 Q20 28 13 31', width: 3.4 },
      copies: [
        { offset: [8, -58], scale: 1 },
        { offset: [8, -58], isFlipped: true },
      ],
    },
    { name: 'claw hub', kind: 'dot', role: 'accent', shape: { radius: 6, center: [8, -58] } },
    ...includeParts(createPrizeBear('blush'), { offset: [-35, 2], rotation: -12, scale: 0.68 }),
    {
      name: 'rear ball',
      kind: 'dot',
      role: 'secondary',
      shape: { radius: 11 },
      copies: repeatAt([-8, 18], [42, 10]),
    },
    {
      name: 'middle ball',
      kind: 'dot',
      role: 'foliage',
      shape: { radius: 11 },
      copies: repeatAt([24, 18], [-44, 26]),
    },
    {
      name: 'front ball',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 11 },
      copies: repeatAt([8, 26], [43, 27], [-23, 27]),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-47 -48 L-33 -66', width: 3 },
    },
    {
      name: 'marquee',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-70 -76 L-70 -100 Q0 -128 70 -100 L70 -76 Z' },
    },
    {
      name: 'marquee star',
      kind: 'dot',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 12, innerRadius: 5.5 },
      copies: [
        { offset: [0, -98], scale: 1 },
        { offset: [-26, -96], scale: 0.7 },
        { offset: [26, -96], scale: 0.7 },
      ],
    },
    {
      name: 'bulb',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatWithStep({ count: 11, start: [-60, -82], step: [12, 0] }),
    },
    {
      name: 'control deck',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-64 32 L64 32 L72 50 L72 56 L-72 56 L-72 50 Z' },
    },
    { name: 'stick', kind: 'detail', role: 'ink', shape: { stroke: 'M-38 47 L-38 36', width: 3 } },
    { name: 'stick ball', kind: 'dot', role: 'primary', shape: { radius: 6, center: [-38, 33] } },
    {
      name: 'button',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 7, radiusY: 4.4 },
      copies: repeatAt([22, 44], [44, 44]),
    },
    {
      name: 'prize door',
      kind: 'dot',
      role: 'accent',
      shape: createRoundedRectangle({ x: -52, y: 65, width: 44, height: 32 }, 5),
    },
    {
      name: 'door star',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 11, innerRadius: 5 },
      copies: repeatAt([-30, 82]),
    },
    {
      name: 'plinth',
      kind: 'body',
      role: 'secondary',
      shape: createRoundedRectangle({ x: -68, y: 102, width: 136, height: 10 }, 4),
    },
    {
      name: 'ticket slot',
      kind: 'detail',
      role: 'ink',
      shape: createRoundedRectangle({ x: 16, y: 63, width: 30, height: 7 }, 3),
    },
    ...includeParts(createPrizeTicket('contrast'), { offset: [31, 82], rotation: 90, scale: 0.32 }),
  ],
};

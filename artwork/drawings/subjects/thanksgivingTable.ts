import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

export const harvestTurkey: Subject = {
  id: 'harvestTurkey',
  pixelSize: 760,
  maxTilt: 6,
  parts: [
    {
      name: 'outer feather',
      kind: 'body',
      role: 'secondary',
      shape: { blade: 'round', length: 104, width: 38 },
      copies: repeatInArc({
        count: 11,
        startAngle: -102,
        endAngle: 102,
        radius: 8,
        center: [0, 22],
      }),
    },
    {
      name: 'feather tip',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-10 0 Q0 -9 10 0', width: 3 },
      copies: repeatInArc({
        count: 11,
        startAngle: -102,
        endAngle: 102,
        radius: 96,
        center: [0, 22],
      }),
    },
    {
      name: 'middle feather',
      kind: 'body',
      role: 'primary',
      tone: 0.1,
      shape: { blade: 'round', length: 82, width: 29 },
      copies: repeatInArc({ count: 10, startAngle: -92, endAngle: 92, radius: 6, center: [0, 22] }),
    },
    {
      name: 'feather shaft',
      kind: 'detail',
      role: 'contrast',
      shape: { blade: 'pointed', length: 20, width: 7 },
      copies: repeatInArc({
        count: 10,
        startAngle: -92,
        endAngle: 92,
        radius: 62,
        center: [0, 22],
      }),
    },
    {
      name: 'inner feather',
      kind: 'body',
      role: 'accent',
      shape: { blade: 'round', length: 62, width: 23 },
      copies: repeatInArc({ count: 9, startAngle: -92, endAngle: 92, radius: 4, center: [0, 22] }),
    },
    {
      name: 'leg',
      kind: 'detail',
      role: 'primary',
      tone: -0.1,
      shape: { stroke: 'M14 76 L15 96 L6 102 L15 96 L16 104 L15 96 L26 101', width: 4 },
      copies: MIRRORED,
    },
    {
      name: 'wing',
      kind: 'body',
      role: 'wood',
      tone: -0.25,
      shape: { outline: 'M28 14 C62 14 68 50 56 68 Q50 60 46 68 Q38 62 32 66 Z' },
      copies: MIRRORED,
    },
    {
      name: 'body',
      kind: 'body',
      role: 'wood',
      shape: { radius: 42, radiusY: 42, center: [0, 42] },
    },
    {
      name: 'breast',
      kind: 'body',
      role: 'wood',
      tone: 0.3,
      shape: { radius: 27, radiusY: 29, center: [0, 50] },
    },
    {
      name: 'neck and head',
      kind: 'body',
      role: 'wood',
      tone: 0.12,
      shape: {
        outline:
          'M0 -40 C26 -40 25 -10 16 2 Q14 16 20 28 Q10 38 0 34 Q-10 38 -20 28 Q-14 16 -16 2 C-25 -10 -26 -40 0 -40 Z',
      },
    },
    {
      name: 'breast feather',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-5 0 Q0 7 5 0', width: 1.8 },
      copies: repeatAt([-13, 46], [0, 48], [13, 46], [-7, 59], [7, 59]),
    },
    {
      name: 'eye white',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 6, center: [8.5, -21] },
      copies: MIRRORED,
    },
    {
      name: 'pupil',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.4, center: [8, -20.5] },
      copies: MIRRORED,
    },
    {
      name: 'wattle',
      kind: 'body',
      role: 'contrast',
      tone: 0.1,
      shape: { outline: 'M1 -13 C14 -12 14 14 5 14 C-3 14 2 0 1 -13 Z' },
    },
    {
      name: 'beak',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 -16 L7 -12 L0 0 L-7 -12 L0 -16 Z' },
    },
  ],
};

export const pumpkinPie: Subject = {
  id: 'pumpkinPie',
  pixelSize: 420,
  maxTilt: 12,
  parts: [
    {
      name: 'dish',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 0 L96 0 L80 48 Q50 68 0 68 Q-50 68 -80 48 L-96 0 L0 0 Z' },
    },
    {
      name: 'dish flute',
      kind: 'detail',
      role: 'contrast',
      tone: 0.3,
      shape: { stroke: 'M0 0 L0 12', width: 3 },
      copies: repeatAt([-66, 38], [-44, 46], [-22, 50], [0, 51], [22, 50], [44, 46], [66, 38]),
    },
    {
      name: 'crust',
      kind: 'body',
      role: 'accent',
      tone: 0.15,
      shape: { radius: 96, radiusY: 48, center: [0, -4], scallopCount: 20 },
    },
    {
      name: 'filling',
      kind: 'body',
      role: 'primary',
      tone: -0.1,
      shape: { radius: 79, radiusY: 36, center: [0, -5] },
    },
    {
      name: 'slice line',
      kind: 'detail',
      role: 'primary',
      tone: -0.4,
      shape: { stroke: 'M-50 22 L0 -5 L36 26', width: 1.8 },
    },
    {
      name: 'pastry leaf',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { blade: 'lobed', length: 24, width: 13 },
      copies: [
        { offset: [-44, -6], rotation: -84 },
        { offset: [44, -6], rotation: 84 },
        { offset: [-6, 12], rotation: 190, scale: 0.7 },
      ],
    },
    {
      name: 'whipped cream',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-26 -10 C-34 -26 -16 -30 -14 -38 Q0 -42 2 -58 Q18 -48 16 -34 C36 -26 30 -4 0 -2 Q-20 -2 -26 -10 Z',
      },
    },
    {
      name: 'cream fold',
      kind: 'detail',
      role: 'wood',
      tone: 0.55,
      shape: { stroke: 'M-14 -26 Q2 -20 16 -32', width: 1.8 },
    },
  ],
};

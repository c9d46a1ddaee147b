import {
  includeParts,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { HEART_OUTLINE } from './heartOutline';

const LACE_EDGE: Part[] = [
  {
    name: 'lace scallop',
    kind: 'dot',
    role: 'secondary',
    tone: 0.45,
    shape: { radius: 13 },
    copies: repeatAt(
      [16, -72],
      [36, -85],
      [59, -85],
      [80, -75],
      [95, -55],
      [101, -32],
      [98, -8],
      [87, 14],
      [72, 33],
      [54, 50],
      [36, 65],
      [18, 80],
    ),
  },
];

const HEART_SPRAY: Part[] = [
  {
    name: 'spray stem',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M38 22 Q66 -10 56 -46', width: 3 },
  },
  {
    name: 'spray leaf',
    kind: 'detail',
    role: 'cream',
    shape: { blade: 'pointed', length: 24, width: 11 },
    copies: repeatAlong({
      path: 'M38 22 Q66 -10 56 -46',
      count: 7,
      start: 0.1,
      spread: 50,
      endScale: 0.85,
    }),
  },
  {
    name: 'berry',
    kind: 'detail',
    role: 'accent',
    shape: { radius: 4.5 },
    copies: repeatAt([30, -54], [82, -42], [84, -14]),
  },
];

export const laceHeart: Subject = {
  id: 'laceHeart',
  pixelSize: 500,
  maxTilt: 22,
  parts: [
    ...includeParts(LACE_EDGE, {}, { isFlipped: true }),
    {
      name: 'lace tip',
      kind: 'dot',
      role: 'secondary',
      tone: 0.45,
      shape: { radius: 13, center: [0, 94] },
    },
    { name: 'heart', kind: 'body', role: 'primary', shape: { outline: HEART_OUTLINE } },
    { name: 'stem', kind: 'detail', role: 'cream', shape: { stroke: 'M0 62 L0 -4', width: 3.5 } },
    {
      name: 'leaf',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 36, width: 15 },
      copies: [
        { offset: [0, 52], rotation: -48 },
        { offset: [0, 52], rotation: 48 },
        { offset: [0, 28], rotation: -56, scale: 0.8 },
        { offset: [0, 28], rotation: 56, scale: 0.8 },
      ],
    },
    {
      name: 'tulip',
      kind: 'dot',
      role: 'secondary',
      shape: {
        outline: 'M0 4 C-22 4 -24 -18 -22 -32 L-9 -22 L0 -38 L9 -22 L22 -32 C24 -18 22 4 0 4 Z',
      },
    },
    ...includeParts(HEART_SPRAY, {}, { isFlipped: true }),
  ],
};

export const cupidHeart: Subject = {
  id: 'cupidHeart',
  pixelSize: 440,
  maxTilt: 25,
  parts: [
    {
      name: 'arrow shaft',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-108 52 L104 -50', width: 6 },
    },
    {
      name: 'fletching',
      kind: 'dot',
      role: 'contrast',
      shape: { outline: 'M0 0 L-14 -18 L-48 -18 L-34 0 L-48 18 L-14 18 Z' },
      copies: [{ offset: [-84, 40], rotation: -26 }],
    },
    {
      name: 'arrowhead',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M-8 -18 L30 0 L-8 18 L0 0 Z' },
      copies: [{ offset: [102, -49], rotation: -26 }],
    },
    {
      name: 'heart',
      kind: 'body',
      role: 'secondary',
      shape: { outline: HEART_OUTLINE },
      copies: [{ scale: 0.86 }],
    },
    {
      name: 'inner heart',
      kind: 'body',
      role: 'primary',
      tone: 0.1,
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [0, -2], scale: 0.56 }],
    },
    {
      name: 'polka dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4 },
      copies: repeatAt(
        [-70, -26],
        [-60, -54],
        [-32, -58],
        [70, -26],
        [60, -54],
        [32, -58],
        [-56, 10],
        [56, 10],
        [-30, 38],
        [30, 38],
        [0, 64],
      ),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-42 -18 Q-42 -34 -28 -36', width: 5 },
    },
  ],
};

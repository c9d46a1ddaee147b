import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { SWEETHEART_ROSE } from './heartRoses';
import { laceHeart } from './hearts';

const LOVEBIRD: Part[] = [
  {
    name: 'tail feather',
    kind: 'petal',
    role: 'contrast',
    tone: -0.1,
    shape: { blade: 'round', length: 62, width: 17 },
    copies: [
      { offset: [-66, 30], rotation: -128 },
      { offset: [-64, 32], rotation: -146, scale: 1.05 },
      { offset: [-68, 26], rotation: -110, scale: 0.85 },
    ],
  },
  {
    name: 'leg',
    kind: 'stem',
    role: 'wood',
    shape: { stroke: 'M0 42 L0 62', width: 2.6 },
    copies: repeatAt([-46, 0], [-34, 0]),
  },
  { name: 'beak', kind: 'dot', role: 'accent', shape: { outline: 'M-14 -32 L0 -24 L-14 -17 Z' } },
  {
    name: 'body',
    kind: 'body',
    role: 'secondary',
    shape: {
      outline:
        'M-36 -50 C-14 -50 -8 -32 -12 -14 C0 22 -16 50 -44 48 Q-68 46 -80 28 C-62 12 -62 -4 -60 -22 Q-58 -48 -36 -50 Z',
    },
  },
  {
    name: 'breast',
    kind: 'detail',
    role: 'cream',
    shape: { outline: 'M-13 -10 C-3 22 -18 46 -40 46 C-44 20 -34 -6 -13 -10 Z' },
  },
  {
    name: 'wing',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-42 -4 C-22 8 -34 40 -86 34 C-72 22 -68 -12 -42 -4 Z' },
  },
  {
    name: 'wing feather',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M0 0 Q-4 12 -18 18', width: 1.6 },
    copies: repeatAt([-42, 10], [-49, 5]),
  },
  {
    name: 'cheek',
    kind: 'detail',
    role: 'primary',
    tone: 0.25,
    shape: { radius: 6, center: [-31, -20] },
  },
  {
    name: 'eye',
    kind: 'detail',
    role: 'ink',
    shape: { stroke: 'M-33 -33 Q-28 -27 -22 -33', width: 2.2 },
  },
  {
    name: 'crest',
    kind: 'petal',
    role: 'primary',
    shape: { blade: 'round', length: 18, width: 8 },
    copies: [
      { offset: [-38, -48], rotation: -8 },
      { offset: [-41, -48], rotation: -40 },
      { offset: [-44, -46], rotation: -72, scale: 0.8 },
    ],
  },
];

export const kissingLovebirds: Subject = {
  id: 'kissingLovebirds',
  pixelSize: 800,
  maxTilt: 6,
  parts: [
    ...includeParts(laceHeart.parts, { offset: [0, -82], scale: 0.31 }),
    {
      name: 'branch',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-96 70 Q0 54 96 70', width: 5 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 34, width: 17 },
      copies: [
        { offset: [-84, 68], rotation: -110 },
        { offset: [84, 68], rotation: 110 },
        { offset: [-52, 66], rotation: -140 },
        { offset: [52, 66], rotation: 140 },
        { offset: [-14, 78], rotation: -140 },
        { offset: [14, 78], rotation: 140 },
      ],
    },
    ...includeParts(LOVEBIRD, {}, { isFlipped: true }),
    {
      name: 'pale leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 28, width: 14 },
      copies: [
        { offset: [-68, 68], rotation: -165 },
        { offset: [68, 68], rotation: 165 },
        { offset: [-18, 72], rotation: -100 },
        { offset: [18, 72], rotation: 100 },
      ],
    },
    ...includeParts(
      SWEETHEART_ROSE,
      { offset: [0, 72], scale: 0.25 },
      { offset: [-66, 72], rotation: 20, scale: 0.15 },
      { offset: [66, 72], rotation: -20, scale: 0.15 },
    ),
  ],
};

import {
  includeParts,
  MIRRORED,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

const LEAFLETS = repeatInArc({ count: 3, startAngle: -104, endAngle: 104 });

const createShamrockParts = (role: Part['role']): Part[] => [
  {
    name: 'stalk',
    kind: 'body',
    role,
    tone: -0.2,
    shape: { outline: 'M-5 0 L5 0 Q6 56 32 88 L19 96 Q-6 60 -5 0 Z' },
  },
  {
    name: 'leaflet',
    kind: 'body',
    role,
    shape: {
      outline:
        'M0 0 C-20 -20 -50 -42 -44 -68 C-38 -92 -8 -92 0 -72 C8 -92 38 -92 44 -68 C50 -42 20 -20 0 0 Z',
    },
    copies: LEAFLETS,
  },
  {
    name: 'midrib',
    kind: 'detail',
    role,
    tone: 0.6,
    shape: { stroke: 'M0 -8 L0 -56', width: 2.6 },
    copies: LEAFLETS,
  },
];

export const darkShamrock: Subject = {
  id: 'darkShamrock',
  pixelSize: 360,
  maxTilt: 50,
  parts: createShamrockParts('foliage'),
};

export const paleShamrock: Subject = {
  id: 'paleShamrock',
  pixelSize: 320,
  maxTilt: 50,
  parts: createShamrockParts('paleFoliage'),
};

export const tinyShamrock: Subject = {
  id: 'tinyShamrock',
  pixelSize: 160,
  maxTilt: 60,
  parts: createShamrockParts('contrast'),
};

const COIN: Part[] = [
  { name: 'coin', kind: 'body', role: 'accent', shape: { radius: 60 } },
  {
    name: 'stamp',
    kind: 'detail',
    role: 'accent',
    tone: -0.4,
    shape: { starPointCount: 5, outerRadius: 38, innerRadius: 17 },
  },
];

export const goldPiece: Subject = { id: 'goldPiece', pixelSize: 160, maxTilt: 40, parts: COIN };

export const potOfGold: Subject = {
  id: 'potOfGold',
  pixelSize: 580,
  maxTilt: 10,
  parts: [
    {
      name: 'foot',
      kind: 'body',
      role: 'ink',
      tone: 0.08,
      shape: { outline: 'M30 70 L56 62 L60 96 L44 96 Z' },
      copies: MIRRORED,
    },
    {
      name: 'heap',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M-66 -30 Q-46 -76 0 -82 Q46 -76 66 -30 Z' },
    },
    ...includeParts(
      COIN,
      { offset: [0, -78], scale: 0.25 },
      { offset: [-26, -66], rotation: 20, scale: 0.25 },
      { offset: [27, -65], rotation: -14, scale: 0.25 },
      { offset: [-50, -45], scale: 0.25 },
      { offset: [51, -44], rotation: 30, scale: 0.25 },
      { offset: [0, -54], rotation: 36, scale: 0.25 },
      { offset: [-24, -38], rotation: -20, scale: 0.25 },
      { offset: [25, -38], rotation: 10, scale: 0.25 },
    ),
    {
      name: 'belly',
      kind: 'body',
      role: 'ink',
      tone: 0.06,
      shape: { outline: 'M-62 -22 L62 -22 C104 20 84 86 0 86 C-84 86 -104 20 -62 -22 Z' },
    },
    {
      name: 'lip',
      kind: 'body',
      role: 'ink',
      tone: 0.16,
      shape: { outline: 'M-72 -34 L72 -34 Q84 -24 72 -14 L-72 -14 Q-84 -24 -72 -34 Z' },
    },
    ...includeParts(createShamrockParts('paleFoliage'), { offset: [0, 33], scale: 0.4 }),
  ],
};

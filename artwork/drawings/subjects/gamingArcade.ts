import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { pixelHeart } from './gamingPixels';
import { repeatWithStep } from './repeats';

export const arcadeCabinet: Subject = {
  id: 'arcadeCabinet',
  pixelSize: 800,
  maxTilt: 6,
  parts: [
    {
      name: 'cabinet',
      kind: 'body',
      role: 'secondary',
      tone: -0.1,
      shape: {
        outline:
          'M-58 -112 L58 -112 L58 -78 L53 -70 L53 4 L66 30 L66 44 L56 50 L56 112 L-56 112 L-56 50 L-66 44 L-66 30 L-53 4 L-53 -70 L-58 -78 Z',
      },
    },
    {
      name: 'marquee',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-47 -106 L47 -106 Q51 -106 51 -102 L51 -84 Q51 -80 47 -80 L-47 -80 Q-51 -80 -51 -84 L-51 -102 Q-51 -106 -47 -106 Z',
      },
    },
    {
      name: 'marquee bolt',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M16 -96 L32 -102 L31 -95 L46 -96 L28 -84 L29 -91 Z' },
      copies: MIRRORED,
    },
    {
      name: 'marquee star',
      kind: 'dot',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 11, innerRadius: 5 },
      copies: repeatAt([0, -92]),
    },
    {
      name: 'bezel',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-39 -73 L39 -73 Q46 -73 46 -66 L46 -4 Q46 3 39 3 L-39 3 Q-46 3 -46 -4 L-46 -66 Q-46 -73 -39 -73 Z',
      },
    },
    {
      name: 'screen',
      kind: 'detail',
      role: 'ink',
      shape: {
        outline:
          'M-34 -67 L34 -67 Q40 -67 40 -61 L40 -9 Q40 -3 34 -3 L-34 -3 Q-40 -3 -40 -9 L-40 -61 Q-40 -67 -34 -67 Z',
      },
    },
    ...includeParts(
      pixelHeart.parts,
      { offset: [-31, -59], scale: 0.05 },
      { offset: [-20, -59], scale: 0.05 },
      { offset: [-9, -59], scale: 0.05 },
    ),
    {
      name: 'screen star',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 0 L1.8 0 L1.8 1.8 L0 1.8 Z' },
      copies: repeatAt(
        [-32, -42],
        [-22, -26],
        [30, -22],
        [8, -58],
        [-30, -14],
        [20, -12],
        [-14, -46],
        [33, -36],
      ),
    },
    {
      name: 'planet',
      kind: 'detail',
      role: 'blush',
      shape: {
        outline:
          'M18 -60 L28 -60 L28 -56 L32 -56 L32 -46 L28 -46 L28 -42 L18 -42 L18 -46 L14 -46 L14 -56 L18 -56 Z',
      },
    },
    {
      name: 'spaceship',
      kind: 'detail',
      role: 'paleFoliage',
      shape: {
        outline:
          'M-2 -34 L2 -34 L2 -28 L6 -28 L6 -21 L10 -21 L10 -26 L14 -26 L14 -13 L-14 -13 L-14 -26 L-10 -26 L-10 -21 L-6 -21 L-6 -28 L-2 -28 Z',
      },
    },
    {
      name: 'laser',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-1.3 0 L1.3 0 L1.3 5 L-1.3 5 Z' },
      copies: repeatAt([0, -42], [0, -51], [-4, -12], [4, -12]),
    },
    {
      name: 'control deck',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-50 8 L50 8 L62 32 L-62 32 Z' },
    },
    {
      name: 'deck edge',
      kind: 'body',
      role: 'primary',
      tone: -0.3,
      shape: {
        outline:
          'M-61 32 L61 32 Q63 32 63 34 L63 41 Q63 43 61 43 L-61 43 Q-63 43 -63 41 L-63 34 Q-63 32 -61 32 Z',
      },
    },
    {
      name: 'stick base',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 10, radiusY: 4, center: [-30, 23] },
    },
    {
      name: 'stick',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-30 22 L-30 6', width: 3.4 },
    },
    { name: 'stick ball', kind: 'dot', role: 'accent', shape: { radius: 7.5, center: [-30, 3] } },
    {
      name: 'upper button',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 5, radiusY: 3.6 },
      copies: repeatWithStep({ count: 3, start: [8, 16], step: [14, 0] }),
    },
    {
      name: 'lower button',
      kind: 'dot',
      role: 'contrast',
      tone: 0.3,
      shape: { radius: 5, radiusY: 3.6 },
      copies: repeatWithStep({ count: 3, start: [13, 25], step: [14, 0] }),
    },
    {
      name: 'upper stripe',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M-56 60 L0 76 L56 60 L56 69 L0 85 L-56 69 Z' },
    },
    {
      name: 'middle stripe',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-56 72 L0 88 L56 72 L56 81 L0 97 L-56 81 Z' },
    },
    {
      name: 'coin door',
      kind: 'body',
      role: 'ink',
      tone: 0.1,
      shape: {
        outline:
          'M-16 54 L16 54 Q20 54 20 58 L20 96 Q20 100 16 100 L-16 100 Q-20 100 -20 96 L-20 58 Q-20 54 -16 54 Z',
      },
    },
    {
      name: 'coin slot',
      kind: 'dot',
      role: 'primary',
      tone: 0.15,
      shape: {
        outline: 'M-3 0 L3 0 Q5 0 5 2 L5 12 Q5 14 3 14 L-3 14 Q-5 14 -5 12 L-5 2 Q-5 0 -3 0 Z',
      },
      copies: repeatAt([-8, 61], [8, 61]),
    },
    {
      name: 'coin return',
      kind: 'detail',
      role: 'secondary',
      tone: 0.4,
      shape: {
        outline:
          'M-9 84 L9 84 Q11 84 11 86 L11 90 Q11 92 9 92 L-9 92 Q-11 92 -11 90 L-11 86 Q-11 84 -9 84 Z',
      },
    },
    {
      name: 'plinth',
      kind: 'body',
      role: 'secondary',
      tone: -0.45,
      shape: {
        outline:
          'M-57 105 L57 105 Q59 105 59 107 L59 112 Q59 114 57 114 L-57 114 Q-59 114 -59 112 L-59 107 Q-59 105 -57 105 Z',
      },
    },
  ],
};

export const arcadeJoystick: Subject = {
  id: 'arcadeJoystick',
  pixelSize: 400,
  maxTilt: 16,
  parts: [
    {
      name: 'shaft',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-30 -44 L-18 -44 Q-16 -44 -16 -42 L-16 28 Q-16 30 -18 30 L-30 30 Q-32 30 -32 28 L-32 -42 Q-32 -44 -30 -44 Z',
      },
    },
    { name: 'ball', kind: 'body', role: 'primary', shape: { radius: 34, center: [-24, -62] } },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-44 -66 Q-42 -80 -28 -84', width: 6 },
    },
    {
      name: 'boot',
      kind: 'body',
      role: 'secondary',
      tone: -0.3,
      shape: { outline: 'M-58 28 Q-54 2 -24 2 Q6 2 10 28 Z' },
    },
    {
      name: 'button',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M37 8 L57 8 Q66 8 66 17 L66 23 Q66 32 57 32 L37 32 Q28 32 28 23 L28 17 Q28 8 37 8 Z',
      },
    },
    {
      name: 'base',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-72 26 L72 26 Q80 26 82 36 L88 78 L-88 78 L-82 36 Q-80 26 -72 26 Z' },
    },
    {
      name: 'plinth',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-85 72 L85 72 Q92 72 92 79 L92 85 Q92 92 85 92 L-85 92 Q-92 92 -92 85 L-92 79 Q-92 72 -85 72 Z',
      },
    },
    {
      name: 'indicator',
      kind: 'dot',
      role: 'accent',
      shape: {
        outline: 'M2 0 L12 0 Q14 0 14 2 L14 10 Q14 12 12 12 L2 12 Q0 12 0 10 L0 2 Q0 0 2 0 Z',
      },
      copies: repeatWithStep({ count: 4, start: [-62, 44], step: [20, 0] }),
    },
  ],
};

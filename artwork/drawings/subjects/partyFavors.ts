import {
  MIRRORED,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const confettiPopper: Subject = {
  id: 'confettiPopper',
  pixelSize: 440,
  maxTilt: 35,
  parts: [
    {
      name: 'cool streamer',
      kind: 'stem',
      role: 'contrast',
      shape: { stroke: 'M-6 6 C-14 -30 22 -30 8 -52 C-2 -70 20 -76 20 -90', width: 7 },
    },
    {
      name: 'warm streamer',
      kind: 'stem',
      role: 'primary',
      shape: { stroke: 'M0 10 C30 -14 40 22 60 2 C72 -12 84 6 96 -4', width: 7 },
    },
    {
      name: 'gold streamer',
      kind: 'stem',
      role: 'accent',
      shape: { stroke: 'M-4 8 C20 -30 38 -8 46 -34 Q50 -46 60 -48', width: 7 },
    },
    {
      name: 'mouth',
      kind: 'body',
      role: 'primary',
      tone: -0.4,
      shape: { radius: 46, radiusY: 14 },
      copies: [{ offset: [-12, 18], rotation: 45 }],
    },
    {
      name: 'cone',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-45 -15 Q-26 32 21 51 L-86 94 Z' },
    },
    {
      name: 'wide stripe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-52 4 Q-36 44 2 59 L-16 66 Q-46 52 -59 22 Z' },
    },
    {
      name: 'narrow stripe',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-66 40 Q-56 64 -34 73 L-50 80 Q-66 72 -72 56 Z' },
    },
    {
      name: 'star',
      kind: 'body',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 21, innerRadius: 10 },
      copies: [{ offset: [76, -66] }, { offset: [-32, -62], rotation: 20, scale: 0.75 }],
    },
    {
      name: 'warm confetti',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 7 },
      copies: repeatAt([46, -78], [-24, -26], [74, 34]),
    },
    {
      name: 'pale confetti',
      kind: 'dot',
      role: 'secondary',
      shape: { radius: 8 },
      copies: repeatAt([84, -28], [44, 34], [-8, -90]),
    },
  ],
};

export const partyCrown: Subject = {
  id: 'partyCrown',
  pixelSize: 420,
  maxTilt: 20,
  parts: [
    {
      name: 'back',
      kind: 'body',
      role: 'accent',
      tone: -0.35,
      shape: { outline: 'M-60 40 L-44 -44 L0 10 L44 -44 L60 40 Z' },
    },
    {
      name: 'front',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-72 58 L-88 -40 L-42 4 L0 -66 L42 4 L88 -40 L72 58 Q0 74 -72 58 Z' },
    },
    {
      name: 'band',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-77 36 Q0 52 77 36 L73 62 Q0 78 -73 62 Z' },
    },
    {
      name: 'band spot',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 4.5 },
      copies: repeatAlong({ path: 'M-60 52 Q0 64 60 52', count: 7 }),
    },
    {
      name: 'side pompom',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 12, center: [88, -46] },
      copies: MIRRORED,
    },
    {
      name: 'back pompom',
      kind: 'dot',
      role: 'secondary',
      shape: { radius: 10, center: [44, -48] },
      copies: MIRRORED,
    },
    { name: 'top pompom', kind: 'dot', role: 'primary', shape: { radius: 14, center: [0, -72] } },
    {
      name: 'jewel',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 -22 L16 4 L0 30 L-16 4 Z' },
    },
    {
      name: 'side jewel',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 7, center: [52, 22] },
      copies: MIRRORED,
    },
  ],
};

export const paperPinwheel: Subject = {
  id: 'paperPinwheel',
  pixelSize: 440,
  maxTilt: 30,
  parts: [
    {
      name: 'stick',
      kind: 'body',
      role: 'wood',
      tone: 0.35,
      shape: {
        outline:
          'M-1 0 L1 0 Q4 0 4 3 L4 135 Q4 138 1 138 L-1 138 Q-4 138 -4 135 L-4 3 Q-4 0 -1 0 Z',
      },
    },
    {
      name: 'warm vane',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 0 L0 -92 Q38 -76 42 -42 Z' },
      copies: repeatAround({ count: 2 }),
    },
    {
      name: 'cool vane',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 0 L0 -92 Q38 -76 42 -42 Z' },
      copies: repeatAround({ count: 2, phase: 90 }),
    },
    {
      name: 'gold fold',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 0 Q12 -32 42 -42 Q47 -20 42 0 Z' },
      copies: repeatAround({ count: 2 }),
    },
    {
      name: 'pale fold',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M0 0 Q12 -32 42 -42 Q47 -20 42 0 Z' },
      copies: repeatAround({ count: 2, phase: 90 }),
    },
    {
      name: 'outer spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4.5, center: [12, -70] },
      copies: repeatAround({ count: 4 }),
    },
    {
      name: 'inner spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4.5, center: [18, -48] },
      copies: repeatAround({ count: 4 }),
    },
    { name: 'pin', kind: 'dot', role: 'cream', shape: { radius: 10 } },
  ],
};

export const sprinkleSlice: Subject = {
  id: 'sprinkleSlice',
  pixelSize: 440,
  maxTilt: 16,
  parts: [
    {
      name: 'plate',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M-92 68 L92 68 Q84 86 60 86 L-60 86 Q-84 86 -92 68 Z' },
    },
    {
      name: 'sponge',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-72 -8 L68 -8 L68 68 L-72 68 Z' },
    },
    {
      name: 'upper layer',
      kind: 'detail',
      role: 'secondary',
      shape: { outline: 'M-72 4 L60 4 L60 19 L-72 19 Z' },
    },
    {
      name: 'middle layer',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-72 27 L60 27 L60 42 L-72 42 Z' },
    },
    {
      name: 'lower layer',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M-72 50 L60 50 L60 65 L-72 65 Z' },
    },
    {
      name: 'frosting',
      kind: 'body',
      role: 'primary',
      tone: 0.15,
      shape: {
        outline:
          'M-76 -8 L28 -48 Q70 -42 78 -10 L78 68 L60 68 Q52 58 60 48 Q52 38 60 28 Q52 18 58 8 Q56 -1 46 -1 L-74 -1 Z',
      },
    },
    {
      name: 'sprinkle',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-3 -1 L3 1', width: 3.6 },
      copies: [
        { offset: [-26, -14] },
        { offset: [-2, -26], rotation: -60 },
        { offset: [12, -12], rotation: 40 },
        { offset: [44, -30], rotation: -30 },
        { offset: [58, -14], rotation: 60 },
      ],
    },
    {
      name: 'candle',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M17 -76 L29 -76 L29 -26 L17 -26 Z' },
    },
    {
      name: 'candle stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M19 0 L27 -4', width: 3 },
      copies: repeatAt([0, -34], [0, -48], [0, -62]),
    },
    {
      name: 'flame',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M23 -112 C38 -94 34 -79 23 -79 C12 -79 9 -94 23 -112 Z' },
    },
  ],
};

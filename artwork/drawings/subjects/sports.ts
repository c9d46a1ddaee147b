import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const soccerBall: Subject = {
  id: 'soccerBall',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    { name: 'ball', kind: 'body', role: 'cream', shape: { radius: 100 } },
    {
      name: 'radial seam',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 -34 L0 -66', width: 2.6 },
      copies: repeatAround({ count: 5 }),
    },
    {
      name: 'outer seam',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M30 -84 L70 -55', width: 2.6 },
      copies: repeatAround({ count: 5 }),
    },
    {
      name: 'centre patch',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M0 -36 L34 -11 L21 29 L-21 29 L-34 -11 Z' },
    },
    {
      name: 'edge patch',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M0 -64 L31 -84 L26 -97 Q0 -103 -26 -97 L-31 -84 Z' },
      copies: repeatAround({ count: 5 }),
    },
  ],
};

export const basketball: Subject = {
  id: 'basketball',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    { name: 'ball', kind: 'body', role: 'secondary', tone: -0.15, shape: { radius: 100 } },
    {
      name: 'straight seam',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 -98 L0 98', width: 4 },
      copies: [{}, { rotation: 90 }],
    },
    {
      name: 'curved seam',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M68 -71 C30 -34 30 34 68 71', width: 4 },
      copies: MIRRORED,
    },
  ],
};

export const football: Subject = {
  id: 'football',
  pixelSize: 420,
  maxTilt: 60,
  parts: [
    {
      name: 'ball',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-104 0 C-66 -82 66 -82 104 0 C66 82 -66 82 -104 0 Z' },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M54 -47 L68 -39 Q76 0 68 39 L54 47 Q62 0 54 -47 Z' },
      copies: MIRRORED,
    },
    {
      name: 'seam',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-36 -8 L36 -8', width: 4.5 },
    },
    {
      name: 'lace',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -19 L0 3', width: 4.5 },
      copies: repeatAt([-24, 0], [-8, 0], [8, 0], [24, 0]),
    },
  ],
};

export const pennant: Subject = {
  id: 'pennant',
  pixelSize: 420,
  maxTilt: 30,
  parts: [
    {
      name: 'pole',
      kind: 'stem',
      role: 'wood',
      tone: 0.2,
      shape: { stroke: 'M-70 -76 L-70 96', width: 6 },
    },
    {
      name: 'flag',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-66 -72 Q20 -58 104 -18 Q20 -6 -66 22 Z' },
    },
    {
      name: 'hoist',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-68 -73 L-48 -69 L-48 16 L-68 23 Z' },
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 24, innerRadius: 11 },
      copies: repeatAt([-10, -28]),
    },
  ],
};

export const trophy: Subject = {
  id: 'trophy',
  pixelSize: 800,
  maxTilt: 16,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M48 -76 C112 -92 102 0 30 8 L34 -4 C86 -12 94 -74 48 -63 Z' },
      copies: MIRRORED,
    },
    {
      name: 'stem',
      kind: 'body',
      role: 'accent',
      tone: -0.15,
      shape: { outline: 'M-10 18 L10 18 Q6 52 32 64 L-32 64 Q-6 52 -10 18 Z' },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-56 -88 L56 -88 C58 -20 40 26 0 28 C-40 26 -58 -20 -56 -88 Z' },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'accent',
      tone: 0.3,
      shape: { outline: 'M-62 -98 L62 -98 L60 -85 L-60 -85 Z' },
    },
    {
      name: 'star',
      kind: 'body',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 28, innerRadius: 13 },
      copies: repeatAt([0, -38]),
    },
    {
      name: 'plinth',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-44 62 L44 62 L50 98 L-50 98 Z' },
    },
    {
      name: 'plaque',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-22 73 L22 73 L22 87 L-22 87 Z' },
    },
    ...includeParts(
      [
        {
          name: 'laurel leaf',
          kind: 'detail',
          role: 'foliage',
          shape: { blade: 'pointed', length: 14, width: 6.5 },
          copies: repeatAlong({ path: 'M4 6 C28 0 40 -22 37 -54', count: 11, spread: 34 }),
        },
      ],
      ...MIRRORED,
    ),
    {
      name: 'rim bead',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatAlong({ path: 'M-46 -77 L46 -77', count: 9 }),
    },
    {
      name: 'inner ribbon',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M76 -34 C58 -14 68 6 52 30 L61 28 L65 37 C80 10 70 -10 82 -32 Z' },
      copies: MIRRORED,
    },
    {
      name: 'outer ribbon',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M74 -34 C84 -10 74 14 84 42 L89 34 L97 38 C86 12 98 -12 82 -36 Z' },
      copies: MIRRORED,
    },
    {
      name: 'rosette',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 11, center: [78, -36], scallopCount: 8 },
      copies: MIRRORED,
    },
    {
      name: 'rosette button',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 4.5, center: [78, -36] },
      copies: MIRRORED,
    },
    {
      name: 'knop',
      kind: 'dot',
      role: 'accent',
      tone: 0.3,
      shape: { radius: 16, radiusY: 5.5, center: [0, 33] },
    },
    {
      name: 'plaque star',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 5, innerRadius: 2.4 },
      copies: repeatAt([-13, 80], [0, 80], [13, 80]),
    },
  ],
};

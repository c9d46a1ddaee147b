import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const WHEEL: Part[] = [
  { name: 'tyre', kind: 'dot', role: 'ink', shape: { radius: 19 } },
  { name: 'hubcap', kind: 'dot', role: 'cream', shape: { radius: 10 } },
  { name: 'axle', kind: 'detail', role: 'primary', shape: { radius: 4 } },
];

export const car: Subject = {
  id: 'car',
  pixelSize: 420,
  maxTilt: 8,
  parts: [
    {
      name: 'cabin',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-62 -2 C-54 -70 36 -70 52 -2 Z' },
    },
    {
      name: 'rear window',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-46 -10 Q-38 -40 -10 -43 L-10 -10 Z' },
    },
    {
      name: 'front window',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-2 -43 Q26 -40 36 -10 L-2 -10 Z' },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-88 38 C-96 4 -78 -6 -56 -6 L50 -6 C84 -4 96 12 92 38 Z' },
    },
    { name: 'headlight', kind: 'dot', role: 'accent', shape: { radius: 7, center: [80, 12] } },
    {
      name: 'door star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 14, innerRadius: 6.5 },
      copies: repeatAt([0, 15]),
    },
    ...includeParts(WHEEL, ...repeatAt([-50, 38], [52, 38])),
    {
      name: 'bumper',
      kind: 'body',
      role: 'ink',
      tone: 0.55,
      shape: { radius: 12, radiusY: 5 },
      copies: repeatAt([-84, 35], [87, 35]),
    },
    {
      name: 'present',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-32 -76 L16 -76 L16 -52 L-32 -52 Z' },
    },
    {
      name: 'ribbon',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-8 -75 L-8 -54', width: 6 },
    },
    {
      name: 'bow',
      kind: 'body',
      role: 'accent',
      shape: { blade: 'round', length: 22, width: 12 },
      copies: [-55, 55].map((rotation) => ({ rotation, offset: [-8, -76] })),
    },
  ],
};

export const bus: Subject = {
  id: 'bus',
  pixelSize: 440,
  maxTilt: 8,
  parts: [
    {
      name: 'body',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-100 40 L-100 -42 Q-100 -56 -86 -56 L56 -56 Q68 -56 70 -42 L74 -8 Q102 -6 102 14 L102 40 Z',
      },
    },
    {
      name: 'window',
      kind: 'detail',
      role: 'contrast',
      tone: 0.55,
      shape: { outline: 'M0 -42 L28 -42 L28 -14 L0 -14 Z' },
      copies: repeatAt([-86, 0], [-48, 0], [-10, 0], [28, 0]),
    },
    { name: 'stripe', kind: 'detail', role: 'ink', shape: { stroke: 'M-96 2 L66 2', width: 3 } },
    { name: 'headlight', kind: 'dot', role: 'primary', shape: { radius: 6, center: [92, 10] } },
    ...includeParts(WHEEL, ...repeatAt([-58, 40], [60, 40])),
    {
      name: 'glint',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M7 -24 L17 -35', width: 2.6 },
      copies: repeatAt([-86, 0], [-48, 0], [-10, 0], [28, 0]),
    },
    {
      name: 'roof lamp',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 8, radiusY: 4.5 },
      copies: repeatAt([-78, -58], [46, -58]),
    },
    {
      name: 'stop sign',
      kind: 'dot',
      role: 'primary',
      shape: { starPointCount: 4, outerRadius: 13, innerRadius: 13 },
      copies: [{ offset: [0, 20], rotation: 22.5 }],
    },
    {
      name: 'stop bar',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-6 20 L6 20', width: 3.4 },
    },
    {
      name: 'bumper',
      kind: 'body',
      role: 'ink',
      tone: 0.55,
      shape: { radius: 12, radiusY: 5 },
      copies: repeatAt([-94, 37], [96, 37]),
    },
  ],
};

export const tractor: Subject = {
  id: 'tractor',
  pixelSize: 420,
  maxTilt: 8,
  parts: [
    {
      name: 'exhaust',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M52 -10 L52 -46', width: 6 },
    },
    {
      name: 'cab',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M-62 -66 L4 -66 L14 -14 L74 -10 Q86 -8 86 6 L86 36 L-62 36 Z' },
    },
    {
      name: 'window',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-50 -56 L-5 -56 L3 -16 L-50 -16 Z' },
    },
    {
      name: 'roof',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-70 -76 L10 -76 L14 -64 L-70 -64 Z' },
    },
    {
      name: 'grille',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 0 L0 14', width: 3 },
      copies: repeatAt([48, 0], [60, 0], [72, 0]),
    },
    ...includeParts(WHEEL, { offset: [-42, 26], scale: 2 }, { offset: [58, 43], scale: 1.1 }),
    { name: 'hub', kind: 'dot', role: 'accent', shape: { radius: 12, center: [-42, 26] } },
  ],
};

export const trafficLight: Subject = {
  id: 'trafficLight',
  pixelSize: 320,
  maxTilt: 8,
  parts: [
    {
      name: 'post',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M-5 20 L5 20 L5 100 L-5 100 Z' },
    },
    {
      name: 'housing',
      kind: 'body',
      role: 'ink',
      tone: 0.1,
      shape: { outline: 'M-26 -100 L26 -100 L26 30 L-26 30 Z' },
    },
    { name: 'stop lamp', kind: 'dot', role: 'primary', shape: { radius: 16, center: [0, -75] } },
    { name: 'caution lamp', kind: 'dot', role: 'accent', shape: { radius: 16, center: [0, -35] } },
    {
      name: 'go lamp',
      kind: 'dot',
      role: 'foliage',
      tone: 0.15,
      shape: { radius: 16, center: [0, 5] },
    },
  ],
};

import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const WHEEL: Part[] = [
  { name: 'tyre', kind: 'dot', role: 'ink', shape: { radius: 19 } },
  { name: 'hubcap', kind: 'dot', role: 'cream', shape: { radius: 9 } },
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
  ],
};

export const fireEngine: Subject = {
  id: 'fireEngine',
  pixelSize: 440,
  maxTilt: 8,
  parts: [
    { name: 'beacon', kind: 'dot', role: 'contrast', shape: { radius: 9, center: [52, -48] } },
    {
      name: 'body',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-100 40 L-100 -22 L26 -22 L26 -46 L72 -46 Q96 -20 100 4 L100 40 Z' },
    },
    {
      name: 'window',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M38 -35 L67 -35 Q80 -20 84 -6 L38 -6 Z' },
    },
    {
      name: 'ladder rail',
      kind: 'detail',
      role: 'wood',
      tone: 0.2,
      shape: { stroke: 'M-98 -30 L14 -48', width: 4 },
      copies: repeatAt([0, 0], [-2, -18]),
    },
    {
      name: 'ladder rung',
      kind: 'detail',
      role: 'wood',
      tone: 0.2,
      shape: { stroke: 'M0 0 L-2 -18', width: 3.4 },
      copies: repeatAt([-86, -32], [-64, -35], [-42, -39], [-20, -42], [2, -46]),
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-96 14 L96 14', width: 5 },
    },
    {
      name: 'hose reel',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 11 },
      copies: repeatAt([-70, -5], [-38, -5], [-6, -5]),
    },
    ...includeParts(WHEEL, ...repeatAt([-58, 40], [58, 40])),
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

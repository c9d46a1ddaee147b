import {
  MIRRORED,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const paradeRosette: Subject = {
  id: 'paradeRosette',
  pixelSize: 380,
  maxTilt: 30,
  parts: [
    {
      name: 'outer pleats',
      kind: 'body',
      role: 'primary',
      shape: { starPointCount: 18, outerRadius: 98, innerRadius: 86 },
    },
    {
      name: 'middle pleats',
      kind: 'body',
      role: 'cream',
      shape: { starPointCount: 18, outerRadius: 73, innerRadius: 65 },
    },
    {
      name: 'crease',
      kind: 'detail',
      role: 'primary',
      tone: -0.3,
      shape: { stroke: 'M0 -48 L0 -84', width: 1.4 },
      copies: repeatAround({ count: 18, phase: 10 }),
    },
    { name: 'center', kind: 'body', role: 'contrast', shape: { radius: 48 } },
    {
      name: 'star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 36, innerRadius: 15 },
    },
  ],
};

export const paradeDrum: Subject = {
  id: 'paradeDrum',
  pixelSize: 380,
  maxTilt: 14,
  parts: [
    {
      name: 'drumstick',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-14 -44 L70 -86', width: 7 },
      copies: MIRRORED,
    },
    {
      name: 'drumstick tip',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 9, center: [72, -87] },
      copies: MIRRORED,
    },
    {
      name: 'shell',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-76 -28 L76 -28 L76 62 Q0 94 -76 62 Z' },
    },
    {
      name: 'cord',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-72 -6 L-50 58 L-26 4 L0 66 L26 4 L50 58 L72 -6', width: 4 },
    },
    {
      name: 'hoop',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-79 0 Q0 30 79 0 L79 18 Q0 48 -79 18 Z' },
      copies: repeatAt([0, -26], [0, 48]),
    },
    {
      name: 'head',
      kind: 'body',
      role: 'cream',
      shape: { radius: 78, radiusY: 19, center: [0, -28] },
    },
  ],
};

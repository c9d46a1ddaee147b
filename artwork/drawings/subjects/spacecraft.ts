import { MIRRORED, repeatAlong, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const flyingSaucer: Subject = {
  id: 'flyingSaucer',
  pixelSize: 460,
  maxTilt: 22,
  parts: [
    {
      name: 'leg',
      kind: 'stem',
      role: 'contrast',
      tone: 0.4,
      shape: { stroke: 'M40 36 L56 64', width: 5 },
      copies: MIRRORED,
    },
    {
      name: 'foot',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 12, radiusY: 6, center: [58, 66] },
      copies: MIRRORED,
    },
    {
      name: 'dome',
      kind: 'body',
      role: 'contrast',
      tone: 0.68,
      shape: { outline: 'M-54 0 C-60 -100 60 -100 54 0 Z' },
    },
    {
      name: 'antenna',
      kind: 'detail',
      role: 'foliage',
      shape: { stroke: 'M8 -40 L15 -54', width: 3 },
      copies: MIRRORED,
    },
    {
      name: 'antenna tip',
      kind: 'detail',
      role: 'primary',
      shape: { radius: 4.5, center: [16, -56] },
      copies: MIRRORED,
    },
    {
      name: 'alien',
      kind: 'body',
      role: 'foliage',
      tone: 0.3,
      shape: { outline: 'M-27 2 C-36 -60 36 -60 27 2 Z' },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 7.5, center: [11, -26] },
      copies: MIRRORED,
    },
    {
      name: 'pupil',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.8, center: [11, -25] },
      copies: MIRRORED,
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-7 -14 Q0 -8 7 -14', width: 2.4 },
    },
    {
      name: 'engine',
      kind: 'body',
      role: 'accent',
      shape: { radius: 44, radiusY: 18, center: [0, 36] },
    },
    {
      name: 'hull',
      kind: 'body',
      role: 'primary',
      shape: {
        outline: 'M-104 18 Q-88 -2 -54 -8 Q0 4 54 -8 Q88 -2 104 18 C70 50 -70 50 -104 18 Z',
      },
    },
    {
      name: 'lamp',
      kind: 'dot',
      role: 'accent',
      tone: 0.3,
      shape: { radius: 7 },
      copies: repeatAlong({ path: 'M-72 16 Q0 32 72 16', count: 5 }),
    },
  ],
};

export const orbitSatellite: Subject = {
  id: 'orbitSatellite',
  pixelSize: 420,
  maxTilt: 45,
  parts: [
    { name: 'boom', kind: 'stem', role: 'accent', shape: { stroke: 'M-50 10 L50 10', width: 6 } },
    {
      name: 'solar panel',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M43 -18 L105 -18 Q108 -18 108 -15 L108 35 Q108 38 105 38 L43 38 Q40 38 40 35 L40 -15 Q40 -18 43 -18 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'panel column',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -15 L0 35', width: 2.2 },
      copies: repeatAt([-85, 0], [-63, 0], [63, 0], [85, 0]),
    },
    {
      name: 'panel row',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M43 10 L105 10', width: 2.2 },
      copies: MIRRORED,
    },
    {
      name: 'nozzle',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-12 46 L12 46 L20 68 L-20 68 Z' },
    },
    {
      name: 'housing',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-16 -32 L16 -32 Q26 -32 26 -22 L26 42 Q26 52 16 52 L-16 52 Q-26 52 -26 42 L-26 -22 Q-26 -32 -16 -32 Z',
      },
    },
    {
      name: 'band',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-26 26 L26 26 L26 36 L-26 36 Z' },
    },
    {
      name: 'lens',
      kind: 'dot',
      role: 'contrast',
      tone: -0.3,
      shape: { radius: 12, center: [0, -2] },
    },
    {
      name: 'aerial',
      kind: 'stem',
      role: 'secondary',
      shape: { stroke: 'M0 -54 L0 -80', width: 4 },
    },
    {
      name: 'dish',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-40 -62 L40 -62 C32 -22 -32 -22 -40 -62 Z' },
    },
    { name: 'beacon', kind: 'dot', role: 'primary', shape: { radius: 7, center: [0, -84] } },
  ],
};

export const moonRover: Subject = {
  id: 'moonRover',
  pixelSize: 440,
  maxTilt: 10,
  parts: [
    {
      name: 'aerial',
      kind: 'stem',
      role: 'contrast',
      tone: 0.4,
      shape: { stroke: 'M-52 0 L-60 -46', width: 4 },
    },
    {
      name: 'dish',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-28 -10 L28 -10 C22 20 -22 20 -28 -10 Z' },
      copies: [{ offset: [-60, -46], rotation: -25 }],
    },
    { name: 'beacon', kind: 'dot', role: 'primary', shape: { radius: 6, center: [-68, -64] } },
    {
      name: 'mast',
      kind: 'body',
      role: 'contrast',
      tone: 0.4,
      shape: { outline: 'M32 -46 L44 -46 L44 4 L32 4 Z' },
    },
    {
      name: 'camera',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M20 -78 L58 -78 Q70 -78 70 -66 L70 -54 Q70 -42 58 -42 L20 -42 Q8 -42 8 -54 L8 -66 Q8 -78 20 -78 Z',
      },
    },
    {
      name: 'lens',
      kind: 'dot',
      role: 'ink',
      shape: { radius: 9 },
      copies: repeatAt([26, -60], [52, -60]),
    },
    {
      name: 'glint',
      kind: 'highlight',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAt([23, -63], [49, -63]),
    },
    {
      name: 'strut',
      kind: 'stem',
      role: 'contrast',
      tone: 0.4,
      shape: { stroke: 'M-62 62 L-32 32 L0 62 L32 32 L62 62', width: 6 },
    },
    {
      name: 'chassis',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-82 -6 L66 -6 L86 14 L76 38 L-74 38 Z' },
    },
    {
      name: 'solar panel',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-40 -18 L20 -18 L20 -5 L-40 -5 Z' },
    },
    {
      name: 'lamp',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 6 },
      copies: repeatAt([-54, 15], [-34, 15], [-14, 15]),
    },
    {
      name: 'badge',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 15, innerRadius: 7 },
      copies: repeatAt([44, 16]),
    },
    {
      name: 'tire',
      kind: 'dot',
      role: 'contrast',
      tone: -0.25,
      shape: { radius: 22, scallopCount: 10 },
      copies: repeatAt([-62, 64], [0, 64], [62, 64]),
    },
    {
      name: 'hub',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 10 },
      copies: repeatAt([-62, 64], [0, 64], [62, 64]),
    },
  ],
};

import {
  MIRRORED,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const rocket: Subject = {
  id: 'rocket',
  pixelSize: 820,
  maxTilt: 40,
  parts: [
    {
      name: 'outer flame',
      kind: 'body',
      role: 'primary',
      tone: 0.1,
      shape: { outline: 'M-20 62 C-34 92 -10 108 0 134 C10 108 34 92 20 62 Z' },
    },
    {
      name: 'inner flame',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-12 62 C-20 84 -6 94 0 110 C6 94 20 84 12 62 Z' },
    },
    {
      name: 'side fin',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M30 4 C62 16 70 52 62 84 Q48 58 22 52 Z' },
      copies: MIRRORED,
    },
    {
      name: 'nozzle',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-22 52 L22 52 L25 68 L-25 68 Z' },
    },
    {
      name: 'hull',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M0 -122 C50 -78 48 6 27 56 L-27 56 C-48 6 -50 -78 0 -122 Z' },
    },
    {
      name: 'nose',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -122 Q22 -102 31 -72 Q0 -62 -31 -72 Q-22 -102 0 -122 Z' },
    },
    { name: 'porthole rim', kind: 'body', role: 'accent', shape: { radius: 23, center: [0, -28] } },
    { name: 'porthole', kind: 'body', role: 'contrast', shape: { radius: 16, center: [0, -28] } },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-9 -29 Q-8 -36 -1 -38', width: 2.6 },
    },
    {
      name: 'rivet',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 2 },
      copies: repeatAlong({ path: 'M-30 6 Q0 14 30 6', count: 7 }),
    },
    {
      name: 'front fin',
      kind: 'body',
      role: 'primary',
      tone: -0.1,
      shape: { radius: 5, radiusY: 29, center: [0, 50] },
    },
  ],
};

export const ringedPlanet: Subject = {
  id: 'ringedPlanet',
  pixelSize: 480,
  maxTilt: 30,
  parts: [
    {
      name: 'far ring',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M-108 4 C-108 -34 108 -34 108 4 L84 2 C84 -16 -84 -16 -84 2 Z' },
    },
    { name: 'globe', kind: 'body', role: 'secondary', shape: { radius: 60 } },
    {
      name: 'upper belt',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-42 -34 Q0 -24 42 -34', width: 7 },
    },
    {
      name: 'lower belt',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-54 -14 Q0 -2 54 -14', width: 4 },
    },
    {
      name: 'near ring',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-108 4 C-108 46 108 46 108 4 L84 2 C84 24 -84 24 -84 2 Z' },
    },
  ],
};

export const crateredPlanet: Subject = {
  id: 'crateredPlanet',
  pixelSize: 340,
  maxTilt: 180,
  parts: [
    { name: 'globe', kind: 'body', role: 'contrast', tone: 0.15, shape: { radius: 70 } },
    {
      name: 'large crater',
      kind: 'dot',
      role: 'contrast',
      tone: -0.3,
      shape: { radius: 15 },
      copies: repeatAt([-26, -24], [26, 28]),
    },
    {
      name: 'small crater',
      kind: 'dot',
      role: 'contrast',
      tone: 0.6,
      shape: { radius: 8 },
      copies: repeatAt([22, -36], [-32, 26], [44, -6], [-4, 48]),
    },
    { name: 'satellite', kind: 'dot', role: 'cream', shape: { radius: 12, center: [82, -62] } },
  ],
};

export const comet: Subject = {
  id: 'comet',
  pixelSize: 380,
  maxTilt: 50,
  parts: [
    {
      name: 'outer tail',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-62 30 Q-10 -44 88 -62 L58 -34 L104 -30 L62 -4 L90 10 Q10 14 -42 66 Z' },
    },
    {
      name: 'inner tail',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-58 36 Q-10 -18 54 -26 Q0 8 -46 58 Z' },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 48, innerRadius: 26 },
      copies: repeatAt([-58, 46]),
    },
  ],
};

export const sun: Subject = {
  id: 'sun',
  pixelSize: 520,
  maxTilt: 15,
  parts: [
    {
      name: 'long ray',
      kind: 'petal',
      role: 'accent',
      tone: -0.15,
      shape: { blade: 'round', length: 42, width: 19 },
      copies: repeatAround({ count: 12, radius: 60 }),
    },
    {
      name: 'short ray',
      kind: 'petal',
      role: 'primary',
      shape: { blade: 'round', length: 28, width: 12 },
      copies: repeatAround({ count: 12, radius: 60, phase: 15 }),
    },
    { name: 'face', kind: 'body', role: 'accent', tone: 0.15, shape: { radius: 58 } },
    {
      name: 'eyelid',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M13 -4 Q21 -13 29 -4', width: 2.6 },
      copies: MIRRORED,
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-12 16 Q0 28 12 16', width: 2.6 },
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'blush',
      shape: { radius: 8, center: [33, 12] },
      copies: MIRRORED,
    },
  ],
};

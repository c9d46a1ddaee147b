import { repeatAround, type Subject } from '@/artwork/engine/techniques/subject';

export const rose: Subject = {
  id: 'rose',
  pixelSize: 500,
  maxTilt: 180,
  parts: [
    {
      name: 'outer petal',
      kind: 'petal',
      role: 'primary',
      tone: 0.3,
      shape: { blade: 'ruffled', length: 100, width: 88 },
      copies: repeatAround({ count: 7 }),
    },
    {
      name: 'second petal',
      kind: 'petal',
      role: 'primary',
      tone: 0.18,
      shape: { blade: 'ruffled', length: 79, width: 80 },
      copies: repeatAround({ count: 6, phase: 24, center: [-1, -3] }),
    },
    {
      name: 'third petal',
      kind: 'petal',
      role: 'primary',
      tone: 0.06,
      shape: { blade: 'ruffled', length: 60, width: 70 },
      copies: repeatAround({ count: 5, phase: 60, center: [-3, -6] }),
    },
    {
      name: 'fourth petal',
      kind: 'petal',
      role: 'primary',
      tone: -0.06,
      shape: { blade: 'ruffled', length: 43, width: 52 },
      copies: repeatAround({ count: 5, phase: 20, center: [-4, -9] }),
    },
    {
      name: 'inner petal',
      kind: 'petal',
      role: 'primary',
      tone: -0.2,
      shape: { blade: 'ruffled', length: 28, width: 38 },
      copies: repeatAround({ count: 4, phase: 50, center: [-5, -11] }),
    },
    {
      name: 'centre',
      kind: 'detail',
      role: 'primary',
      tone: -0.7,
      shape: { radius: 11, center: [-5, -11] },
    },
    {
      name: 'stamen',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 2.8 },
      copies: repeatAround({ count: 6, radius: 6.5, center: [-5, -11] }),
    },
  ],
};

export const anemone: Subject = {
  id: 'anemone',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    {
      name: 'back petal',
      kind: 'petal',
      role: 'secondary',
      shape: { blade: 'ruffled', length: 100, width: 88 },
      copies: repeatAround({ count: 6 }),
    },
    {
      name: 'front petal',
      kind: 'petal',
      role: 'secondary',
      tone: 0.4,
      shape: { blade: 'ruffled', length: 78, width: 70 },
      copies: repeatAround({ count: 6, phase: 32 }),
    },
    {
      name: 'filament',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 -14 L0 -31', width: 1.3 },
      copies: repeatAround({ count: 16 }),
    },
    {
      name: 'anther',
      kind: 'dot',
      role: 'ink',
      shape: { radius: 3.2 },
      copies: repeatAround({ count: 16, radius: 33 }),
    },
    { name: 'centre', kind: 'body', role: 'ink', shape: { radius: 18 } },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-11 -3 Q-9 -10 -2 -11', width: 2.6 },
    },
  ],
};

export const blossom: Subject = {
  id: 'blossom',
  pixelSize: 190,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'cream',
      shape: { blade: 'round', length: 100, width: 70 },
      copies: repeatAround({ count: 5 }),
    },
    { name: 'centre', kind: 'dot', role: 'accent', shape: { radius: 19 } },
    {
      name: 'anther',
      kind: 'dot',
      role: 'accent',
      tone: -0.4,
      shape: { radius: 5.5 },
      copies: repeatAround({ count: 5, radius: 36 }),
    },
  ],
};

export const floret: Subject = {
  id: 'floret',
  pixelSize: 150,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'contrast',
      tone: 0.25,
      shape: { blade: 'round', length: 100, width: 88 },
      copies: repeatAround({ count: 5 }),
    },
    { name: 'centre', kind: 'dot', role: 'accent', shape: { radius: 23 } },
  ],
};

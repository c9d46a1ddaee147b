import { repeatAround, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const pizzaSlice: Subject = {
  id: 'pizzaSlice',
  pixelSize: 500,
  maxTilt: 180,
  parts: [
    {
      name: 'cheese',
      kind: 'body',
      role: 'accent',
      tone: 0.2,
      shape: { outline: 'M-68 -66 Q0 -92 68 -66 L0 104 Z' },
    },
    {
      name: 'sauce',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-62 -58 Q0 -82 62 -58', width: 8 },
    },
    {
      name: 'crust',
      kind: 'body',
      role: 'secondary',
      tone: -0.1,
      shape: {
        outline:
          'M-70 -60 C-86 -64 -82 -84 -68 -88 Q0 -112 68 -88 C82 -84 86 -64 70 -60 Q0 -86 -70 -60 Z',
      },
    },
    {
      name: 'pepperoni',
      kind: 'dot',
      role: 'primary',
      tone: -0.1,
      shape: { radius: 14 },
      copies: repeatAt([-26, -38], [22, -24], [-6, 14], [1, 54]),
    },
    {
      name: 'herb',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 22, width: 12 },
      copies: [
        { offset: [2, -48], rotation: 60 },
        { offset: [-18, -6], rotation: -50 },
        { offset: [12, 30], rotation: 24 },
      ],
    },
  ],
};

export const tomato: Subject = {
  id: 'tomato',
  pixelSize: 340,
  maxTilt: 40,
  parts: [
    {
      name: 'fruit',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -54 C96 -84 112 70 0 72 C-112 70 -96 -84 0 -54 Z' },
    },
    {
      name: 'sepal',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 42, width: 15 },
      copies: repeatAround({ count: 5, center: [0, -50] }),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-56 8 Q-58 -14 -44 -26', width: 6 },
    },
  ],
};

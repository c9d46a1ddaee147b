import { includeParts, repeatAlong, type Subject } from '@/artwork/engine/techniques/subject';
import { BLUEBERRY, leafyBlackberry, leafyRaspberry, TREFOIL } from './berries';
import { blossom } from './flowers';
import { strawberry } from './fruit';

export const berryBasket: Subject = {
  id: 'berryBasket',
  pixelSize: 800,
  maxTilt: 5,
  parts: [
    {
      name: 'handle',
      kind: 'stem',
      role: 'wood',
      tone: 0.15,
      shape: { stroke: 'M-68 14 C-76 -122 76 -122 68 14', width: 7 },
    },
    {
      name: 'handle wrap',
      kind: 'detail',
      role: 'wood',
      tone: 0.6,
      shape: { stroke: 'M-3 -1 L3 1', width: 1.6 },
      copies: repeatAlong({ path: 'M-68 14 C-76 -122 76 -122 68 14', count: 26 }),
    },
    ...includeParts(
      TREFOIL,
      { offset: [-62, 0], rotation: -56, scale: 0.8 },
      { offset: [62, 0], rotation: 56, scale: 0.8 },
      { offset: [0, -34], scale: 0.7 },
    ),
    ...includeParts(leafyBlackberry.parts, { offset: [-36, -26], rotation: -20, scale: 0.3 }),
    ...includeParts(
      strawberry.parts,
      { offset: [32, -26], rotation: 24, scale: 0.36 },
      { offset: [-2, -22], rotation: -6, scale: 0.38 },
      { offset: [-52, 2], rotation: -30, scale: 0.34 },
      { offset: [54, 2], rotation: 30, scale: 0.32 },
    ),
    ...includeParts(leafyRaspberry.parts, { offset: [22, 2], rotation: 10, scale: 0.28 }),
    ...includeParts(
      BLUEBERRY,
      { offset: [-24, 6], scale: 0.27 },
      { offset: [-4, 12], rotation: 50, scale: 0.25 },
    ),
    {
      name: 'basket',
      kind: 'body',
      role: 'wood',
      tone: 0.45,
      shape: { outline: 'M-76 20 L76 20 L62 84 Q60 94 48 94 L-48 94 Q-60 94 -62 84 Z' },
    },
    {
      name: 'upper weave',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 -5 L0 5', width: 4 },
      copies: repeatAlong({ path: 'M-56 58 L56 58', count: 7 }),
    },
    {
      name: 'middle weave',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 -5 L0 5', width: 4 },
      copies: repeatAlong({ path: 'M-47 70 L47 70', count: 6 }),
    },
    {
      name: 'lower weave',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 -5 L0 5', width: 4 },
      copies: repeatAlong({ path: 'M-38 82 L38 82', count: 5 }),
    },
    {
      name: 'cloth frill',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 7 },
      copies: repeatAlong({ path: 'M-72 34 Q0 62 72 34', count: 14 }),
    },
    {
      name: 'cloth',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-80 17 Q0 24 80 17 L77 33 Q0 62 -77 33 Z' },
    },
    {
      name: 'cloth spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatAlong({ path: 'M-68 26 Q0 42 68 26', count: 11 }),
    },
    ...includeParts(
      blossom.parts,
      { offset: [-72, 16], scale: 0.2 },
      { offset: [56, -34], rotation: 20, scale: 0.16 },
    ),
    ...includeParts(strawberry.parts, { offset: [70, 76], rotation: 40, scale: 0.27 }),
    ...includeParts(BLUEBERRY, { offset: [-72, 86], scale: 0.22 }),
  ],
};

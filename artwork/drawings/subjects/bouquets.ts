import { includeParts, MIRRORED, type Subject } from '@/artwork/engine/techniques/subject';
import { anemone, blossom, rose } from './flowers';
import { JUG } from './jug';
import { berrySprig, eucalyptus, leafSprig } from './sprigs';

export const bouquet: Subject = {
  id: 'bouquet',
  pixelSize: 860,
  maxTilt: 8,
  parts: [
    ...includeParts(
      eucalyptus.parts,
      { offset: [-62, -52], rotation: -42, scale: 0.8 },
      { offset: [64, -48], rotation: 46, scale: 0.8 },
      { offset: [4, -84], scale: 0.75 },
    ),
    ...includeParts(
      leafSprig.parts,
      { offset: [-62, 4], rotation: -84, scale: 0.62 },
      { offset: [62, 6], rotation: 88, scale: 0.62 },
      { offset: [-30, -72], rotation: -20, scale: 0.66 },
    ),
    ...includeParts(
      berrySprig.parts,
      { offset: [40, -84], rotation: 24, scale: 0.6 },
      { offset: [-74, -26], rotation: -64, scale: 0.55 },
    ),
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 -50 L0 52', width: 3.4 },
      copies: [-18, -9, 0, 8, 17].map((rotation) => ({ rotation, offset: [0, 72] })),
    },
    ...includeParts(
      anemone.parts,
      { offset: [6, -58], scale: 0.38 },
      { offset: [50, 2], scale: 0.42 },
    ),
    ...includeParts(rose.parts, { offset: [-28, -2], scale: 0.56 }),
    ...includeParts(
      blossom.parts,
      { offset: [52, -46], scale: 0.17 },
      { offset: [20, 40], scale: 0.16 },
      { offset: [-44, -60], scale: 0.15 },
    ),
    {
      name: 'ribbon tail',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 72 Q26 82 40 112 L30 108 L27 119 Q18 90 0 76 Z' },
      copies: MIRRORED,
    },
    {
      name: 'ribbon loop',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 73 C16 50 44 54 40 70 C37 84 14 80 0 73 Z' },
      copies: MIRRORED,
    },
    {
      name: 'knot',
      kind: 'body',
      role: 'contrast',
      tone: -0.2,
      shape: { radius: 6.5, center: [0, 73] },
    },
  ],
};

export const flowerJug: Subject = {
  id: 'flowerJug',
  pixelSize: 860,
  maxTilt: 0,
  parts: [...JUG, ...bouquet.parts.filter((part) => part.parents !== undefined)],
};

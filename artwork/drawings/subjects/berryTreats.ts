import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { blossom } from './flowers';
import { strawberry } from './fruit';

export const berryJamJar: Subject = {
  id: 'berryJamJar',
  pixelSize: 440,
  maxTilt: 12,
  parts: [
    {
      name: 'jar',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: {
        outline:
          'M-42 -50 L42 -50 Q60 -36 60 -14 L60 72 Q60 92 40 92 L-40 92 Q-60 92 -60 72 L-60 -14 Q-60 -36 -42 -50 Z',
      },
    },
    {
      name: 'glint',
      kind: 'highlight',
      role: 'secondary',
      shape: { stroke: 'M-50 -8 L-50 62', width: 4 },
    },
    {
      name: 'label',
      kind: 'body',
      role: 'cream',
      shape: { radius: 38, radiusY: 40, center: [2, 32], scallopCount: 14 },
    },
    ...includeParts(strawberry.parts, { offset: [2, 32], rotation: 10, scale: 0.32 }),
    {
      name: 'cloth skirt',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: {
        outline:
          'M-46 -62 L46 -62 L70 -30 Q54 -20 42 -32 Q28 -16 14 -30 Q0 -16 -14 -30 Q-28 -16 -42 -32 Q-54 -20 -70 -30 Z',
      },
    },
    {
      name: 'cloth top',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: { outline: 'M-48 -60 L-48 -78 Q0 -94 48 -78 L48 -60 Z' },
    },
    {
      name: 'cloth spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3.6 },
      copies: repeatAt(
        [-32, -73],
        [-11, -77],
        [11, -77],
        [32, -73],
        [-50, -38],
        [-28, -42],
        [28, -42],
        [50, -38],
        [0, -38],
      ),
    },
    {
      name: 'twine',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-48 -60 L48 -60', width: 3.6 },
    },
    {
      name: 'twine bow',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M14 -38 L0 -60 C30 -84 36 -48 0 -60', width: 2.8 },
      copies: MIRRORED,
    },
  ],
};

export const berryShortcake: Subject = {
  id: 'berryShortcake',
  pixelSize: 620,
  maxTilt: 6,
  parts: [
    {
      name: 'pedestal',
      kind: 'body',
      role: 'contrast',
      tone: 0.2,
      shape: { outline: 'M-10 58 L10 58 Q10 82 38 92 L-38 92 Q-10 82 -10 58 Z' },
    },
    {
      name: 'plate',
      kind: 'body',
      role: 'contrast',
      tone: 0.3,
      shape: { outline: 'M-88 50 L88 50 Q84 64 66 64 L-66 64 Q-84 64 -88 50 Z' },
    },
    {
      name: 'sponge',
      kind: 'body',
      role: 'accent',
      tone: 0.4,
      shape: { outline: 'M-68 -30 L68 -30 L68 44 Q68 51 60 51 L-60 51 Q-68 51 -68 44 Z' },
    },
    { name: 'jam', kind: 'detail', role: 'primary', shape: { stroke: 'M-67 27 L67 27', width: 5 } },
    {
      name: 'cream filling',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 11 },
      copies: repeatAlong({ path: 'M-61 15 L61 15', count: 8 }),
    },
    {
      name: 'berry slice',
      kind: 'dot',
      role: 'primary',
      shape: { outline: 'M-8 8 Q-8 -6 0 -10 Q8 -6 8 8 Z' },
      copies: repeatAt([-52, 17], [-17, 17], [17, 17], [52, 17]),
    },
    {
      name: 'icing',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-72 -16 Q-74 -40 -56 -40 L56 -40 Q74 -40 72 -16 Q62 0 48 -16 Q36 4 24 -16 Q12 -2 0 -16 Q-12 4 -24 -16 Q-36 -2 -48 -16 Q-62 2 -72 -16 Z',
      },
    },
    ...includeParts(
      strawberry.parts,
      { offset: [-36, -56], rotation: -24, scale: 0.27 },
      { offset: [36, -56], rotation: 24, scale: 0.27 },
      { offset: [0, -64], scale: 0.35 },
    ),
    ...includeParts(
      blossom.parts,
      { offset: [-58, -40], scale: 0.15 },
      { offset: [19, -38], rotation: 20, scale: 0.13 },
      { offset: [60, -40], scale: 0.13 },
    ),
  ],
};

import { MIRRORED, repeatAlong, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { mortarboard } from './graduation';

export const sealedCertificate: Subject = {
  id: 'sealedCertificate',
  pixelSize: 420,
  maxTilt: 16,
  parts: [
    {
      name: 'frame',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-92 -68 L92 -68 L92 62 L-92 62 Z' },
    },
    {
      name: 'sheet',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-80 -56 L80 -56 L80 50 L-80 50 Z' },
    },
    {
      name: 'heading',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-42 -32 Q0 -44 42 -32', width: 5 },
    },
    {
      name: 'text line',
      kind: 'detail',
      role: 'wood',
      tone: 0.3,
      shape: { stroke: 'M-58 0 L58 0', width: 2.6 },
      copies: repeatAt([0, -16], [0, -4]),
    },
    {
      name: 'signature',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M-60 32 C-40 0 -58 46 -40 28 Q-34 20 -32 32 Q-22 22 -6 30', width: 2.2 },
    },
    {
      name: 'ribbon',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-9 0 L9 0 L10 50 L0 42 L-10 50 Z' },
      copies: [
        { offset: [46, 30], rotation: 18 },
        { offset: [46, 30], rotation: -18 },
      ],
    },
    {
      name: 'seal',
      kind: 'body',
      role: 'accent',
      shape: { radius: 20, center: [46, 28], scallopCount: 14 },
    },
    {
      name: 'seal star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 11, innerRadius: 5 },
      copies: repeatAt([46, 28]),
    },
  ],
};

export const graduationGown: Subject = {
  id: 'graduationGown',
  pixelSize: 440,
  maxTilt: 12,
  parts: [
    {
      name: 'hanger hook',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 -72 L0 -84 C16 -88 8 -106 -6 -97', width: 3.4 },
    },
    {
      name: 'sleeve',
      kind: 'body',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M34 -66 C62 -58 78 -14 92 20 Q72 42 44 34 Z' },
      copies: MIRRORED,
    },
    {
      name: 'robe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-14 -74 L14 -74 L42 -62 L60 90 Q0 102 -60 90 L-42 -62 Z' },
    },
    {
      name: 'pleat',
      kind: 'detail',
      role: 'primary',
      tone: -0.45,
      shape: { stroke: 'M36 -10 L44 86', width: 2 },
      copies: MIRRORED,
    },
    {
      name: 'zipper',
      kind: 'detail',
      role: 'primary',
      tone: -0.45,
      shape: { stroke: 'M0 -40 L0 94', width: 2 },
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-15 -74 L15 -74 L0 -40 Z' },
    },
    {
      name: 'stole',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M13 -76 L30 -68 L28 44 L17 56 L6 44 L7 -42 Z' },
      copies: MIRRORED,
    },
    {
      name: 'stole band',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M9 32 L25 32', width: 4 },
      copies: MIRRORED,
    },
  ],
};

export const tinyMortarboard: Subject = {
  id: 'tinyMortarboard',
  pixelSize: 160,
  maxTilt: 40,
  parts: mortarboard.parts,
};

const BAY_STEM = 'M0 100 Q10 10 -2 -62';

export const bayLaurelSprig: Subject = {
  id: 'bayLaurelSprig',
  pixelSize: 480,
  maxTilt: 180,
  parts: [
    { name: 'stem', kind: 'stem', role: 'wood', shape: { stroke: BAY_STEM, width: 2.2 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 52, width: 21, bend: 0.1 },
      copies: repeatAlong({ path: BAY_STEM, count: 11, start: 0.12, spread: 44, endScale: 0.76 }),
    },
    {
      name: 'berry',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 5 },
      copies: repeatAt([-8, 44], [16, 16], [-8, -14], [12, -38]),
    },
  ],
};

import { includeParts, MIRRORED, type Subject } from '@/artwork/engine/techniques/subject';
import { cuppedPeony, openPeony, ranunculus, waxflower } from './peonies';
import { PEONY_LEAF, peonyBudSprig, silverLeafSprig } from './peonySprigs';
import { repeatInArc } from './repeats';

export const satinBow: Subject = {
  id: 'satinBow',
  pixelSize: 440,
  maxTilt: 18,
  parts: [
    {
      name: 'tail',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-2 -28 C26 -14 26 16 38 36 C46 50 62 60 66 86 L51 77 L44 94 C42 70 26 62 18 42 C10 22 14 -2 -4 -20 Z',
      },
      copies: [{}, { offset: [0, -2], rotation: -3, scale: 0.92, isFlipped: true }],
    },
    {
      name: 'tail sheen',
      kind: 'highlight',
      role: 'contrast',
      tone: 0.6,
      shape: { stroke: 'M17 2 C22 18 24 36 38 54', width: 2.4 },
      copies: [{}, { offset: [0, -2], rotation: -3, scale: 0.92, isFlipped: true }],
    },
    {
      name: 'loop',
      kind: 'body',
      role: 'contrast',
      tone: 0.1,
      shape: {
        outline: 'M2 -34 C22 -62 62 -84 80 -70 C92 -58 92 -24 78 -12 C60 -2 24 -16 2 -26 Z',
      },
      copies: MIRRORED,
    },
    {
      name: 'loop lining',
      kind: 'body',
      role: 'contrast',
      tone: -0.4,
      shape: { outline: 'M8 -27 C34 -36 72 -36 80 -16 C66 -2 30 -14 8 -27 Z' },
      copies: MIRRORED,
    },
    {
      name: 'crease',
      kind: 'detail',
      role: 'contrast',
      tone: -0.35,
      shape: { stroke: 'M10 -35 Q28 -48 48 -50', width: 1.6 },
      copies: MIRRORED,
    },
    {
      name: 'loop sheen',
      kind: 'highlight',
      role: 'contrast',
      tone: 0.7,
      shape: { stroke: 'M38 -59 Q58 -72 74 -65', width: 3 },
      copies: MIRRORED,
    },
    {
      name: 'knot',
      kind: 'body',
      role: 'contrast',
      tone: -0.05,
      shape: { outline: 'M-10 -42 Q0 -47 10 -42 Q14 -30 9 -18 Q0 -14 -9 -18 Q-14 -30 -10 -42 Z' },
    },
  ],
};

export const peonyBouquet: Subject = {
  id: 'peonyBouquet',
  pixelSize: 800,
  maxTilt: 8,
  parts: [
    ...includeParts(
      silverLeafSprig.parts,
      { offset: [-70, -50], rotation: -50, scale: 0.6 },
      { offset: [72, -46], rotation: 54, scale: 0.6 },
      { offset: [2, -88], scale: 0.55 },
    ),
    ...includeParts(
      PEONY_LEAF,
      { offset: [-52, 16], rotation: -104, scale: 0.85 },
      { offset: [52, 18], rotation: 106, scale: 0.85 },
      { offset: [-22, 30], rotation: -138, scale: 0.6 },
      { offset: [22, 30], rotation: 138, scale: 0.6 },
    ),
    ...includeParts(
      peonyBudSprig.parts,
      { offset: [-40, -82], rotation: -24, scale: 0.6, isFlipped: true },
      { offset: [44, -82], rotation: 26, scale: 0.6 },
    ),
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 -50 L0 58', width: 3.8 },
      copies: repeatInArc({ count: 5, startAngle: -15, endAngle: 15, center: [0, 78] }),
    },
    ...includeParts(openPeony.parts, { offset: [-10, -56], scale: 0.42 }),
    ...includeParts(
      ranunculus.parts,
      { offset: [46, -48], scale: 0.3 },
      { offset: [-62, -34], rotation: 40, scale: 0.27 },
    ),
    ...includeParts(
      cuppedPeony.parts,
      { offset: [48, 2], rotation: 24, scale: 0.43 },
      { offset: [-34, 4], rotation: -16, scale: 0.5 },
    ),
    ...includeParts(ranunculus.parts, { offset: [12, 34], scale: 0.22 }),
    ...includeParts(
      waxflower.parts,
      { offset: [16, -22], scale: 0.11 },
      { offset: [84, -30], scale: 0.1 },
      { offset: [-52, -66], scale: 0.1 },
      { offset: [28, -80], scale: 0.09 },
    ),
    ...includeParts(satinBow.parts, { offset: [0, 100], scale: 0.6 }),
  ],
};

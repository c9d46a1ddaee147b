import { includeParts, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { eightPointStar, fanousLantern } from './crescents';

export const ornateCrescent: Subject = {
  id: 'ornateCrescent',
  pixelSize: 680,
  maxTilt: 0,
  parts: [
    {
      name: 'chain',
      kind: 'stem',
      role: 'accent',
      shape: { stroke: 'M28 -88 L28 -62', width: 1.6 },
    },
    {
      name: 'crescent',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M40 -90 C-34 -116 -100 -62 -100 2 C-100 100 44 136 96 40 C52 84 -48 72 -48 -8 C-48 -62 -4 -92 40 -90 Z',
      },
    },
    {
      name: 'inlay',
      kind: 'body',
      role: 'primary',
      tone: -0.15,
      shape: {
        outline:
          'M-16 -88 C-62 -76 -93 -42 -93 2 C-93 84 14 118 66 70 C10 88 -55 58 -55 -8 Q-54 -60 -16 -88 Z',
      },
    },
    {
      name: 'inlay leaf',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: { blade: 'pointed', length: 11, width: 5 },
      copies: [
        { offset: [-70, -32], rotation: 10 },
        { offset: [-70, -32], rotation: 50 },
        { offset: [-76, -2], rotation: -24 },
        { offset: [-74, -2], rotation: 22 },
        { offset: [-68, 28], rotation: 130 },
        { offset: [-70, 30], rotation: 176 },
        { offset: [-42, 62], rotation: 100 },
        { offset: [-44, 64], rotation: 144 },
        { offset: [-10, 80], rotation: 76 },
        { offset: [-10, 82], rotation: 116 },
      ],
    },
    {
      name: 'inlay star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 8, outerRadius: 12, innerRadius: 7 },
      copies: [
        { offset: [-74, 14] },
        { offset: [-53, 52] },
        { offset: [-21, 76], scale: 0.85 },
        { offset: [12, 85], scale: 0.6 },
        { offset: [-72, -22], scale: 0.85 },
        { offset: [-56, -52], scale: 0.65 },
      ],
    },
    {
      name: 'star center',
      kind: 'detail',
      role: 'secondary',
      shape: { radius: 3 },
      copies: repeatAt([-74, 14], [-53, 52], [-21, 76], [-72, -22]),
    },
    {
      name: 'inlay bead',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: { radius: 2 },
      copies: repeatAt([-45, -66], [-36, -74], [27, 85], [38, 82]),
    },
    ...includeParts(fanousLantern.parts, { offset: [28, -8], scale: 0.56 }),
    ...includeParts(
      eightPointStar.parts,
      { offset: [80, -46], scale: 0.15 },
      { offset: [-20, -16], scale: 0.09 },
      { offset: [78, 4], scale: 0.09 },
    ),
  ],
};

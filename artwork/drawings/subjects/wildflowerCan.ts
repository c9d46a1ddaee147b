import { includeParts, repeatAlong, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';
import { buttercup, chamomile, cornflower, cosmosFlower, fieldPoppy } from './wildflowers';
import { chamomileSprig, larkspurSprig, meadowGrass } from './wildflowerSprigs';

export const wildflowerCan: Subject = {
  id: 'wildflowerCan',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    ...includeParts(
      meadowGrass.parts,
      { offset: [-42, -56], rotation: -26, scale: 0.75, isFlipped: true },
      { offset: [44, -56], rotation: 24, scale: 0.75 },
    ),
    ...includeParts(
      larkspurSprig.parts,
      { offset: [-16, -70], rotation: -10, scale: 0.8 },
      { offset: [62, -32], rotation: 48, scale: 0.62 },
    ),
    ...includeParts(
      chamomileSprig.parts,
      { offset: [18, -66], rotation: 10, scale: 0.78 },
      { offset: [-58, -32], rotation: -48, scale: 0.64 },
    ),
    {
      name: 'handle',
      kind: 'stem',
      role: 'contrast',
      tone: -0.1,
      shape: { stroke: 'M40 38 C96 18 98 96 46 104', width: 7 },
    },
    {
      name: 'spout',
      kind: 'body',
      role: 'contrast',
      tone: 0.35,
      shape: { outline: 'M-42 112 L-100 42 L-93 35 L-40 84 Z' },
    },
    {
      name: 'sprinkler',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-92 47 L-118 42 Q-116 22 -98 17 L-88 41 Z' },
    },
    {
      name: 'can',
      kind: 'body',
      role: 'contrast',
      tone: 0.4,
      shape: { outline: 'M-40 20 L40 20 L49 122 Q0 132 -49 122 Z' },
    },
    {
      name: 'band',
      kind: 'detail',
      role: 'contrast',
      tone: -0.15,
      shape: { stroke: 'M-47 116 Q0 126 47 116', width: 4 },
    },
    {
      name: 'band dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 1.8 },
      copies: repeatAlong({ path: 'M-40 108 Q0 117 40 108', count: 10 }),
    },
    {
      name: 'painted leaf',
      kind: 'detail',
      role: 'foliage',
      shape: { blade: 'pointed', length: 22, width: 9, bend: 0.1 },
      copies: [
        { offset: [9, 82], rotation: 72 },
        { offset: [-9, 82], rotation: -72, isFlipped: true },
      ],
    },
    ...includeParts(chamomile.parts, { offset: [0, 78], scale: 0.15 }),
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'lobed', length: 58, width: 24, bend: 0.14 },
      copies: repeatInArc({
        count: 7,
        startAngle: -122,
        endAngle: 116,
        center: [0, 6],
        radius: 10,
      }),
    },
    ...includeParts(
      cosmosFlower.parts,
      { offset: [-30, -52], scale: 0.28 },
      { offset: [44, 2], rotation: 20, scale: 0.27 },
    ),
    ...includeParts(fieldPoppy.parts, { offset: [26, -42], rotation: 30, scale: 0.28 }),
    ...includeParts(
      cornflower.parts,
      { offset: [-52, -8], scale: 0.23 },
      { offset: [0, -80], scale: 0.19 },
    ),
    ...includeParts(fieldPoppy.parts, { offset: [-10, 0], scale: 0.36 }),
    ...includeParts(cornflower.parts, { offset: [20, 28], scale: 0.17 }),
    ...includeParts(
      buttercup.parts,
      { offset: [60, -32], scale: 0.1 },
      { offset: [-38, 26], scale: 0.11 },
      { offset: [-60, -42], scale: 0.09 },
    ),
  ],
};

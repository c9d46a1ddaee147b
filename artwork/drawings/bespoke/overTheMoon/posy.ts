import { parsePoints, type Axis, type Circle } from '@/artwork/engine/bespoke/curves';
import { WHITE, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  stitchDaisy,
  stitchLavender,
  stitchLeaf,
  stitchRose,
  stitchSprig,
} from '@/artwork/engine/bespoke/techniques/stitchedPlants';
import { getItem } from '@/artwork/engine/core/random';

const SPRIGS: (Axis & { color: string })[] = [
  { origin: [300, 620], angle: 322, length: 170, color: '#9dba8a' },
  { origin: [300, 650], angle: 285, length: 90, color: '#a7b98f' },
  { origin: [470, 720], angle: 98, length: 190, color: '#9dba8a' },
  { origin: [440, 740], angle: 125, length: 120, color: '#a7b98f' },
  { origin: [500, 670], angle: 68, length: 120, color: '#4f7562' },
  { origin: [320, 600], angle: 10, length: 105, color: '#4f7562' },
];
const LAVENDER: Axis[] = [
  { origin: [300, 600], angle: 352, length: 150 },
  { origin: [280, 630], angle: 310, length: 130 },
  { origin: [500, 700], angle: 78, length: 215 },
  { origin: [400, 720], angle: 172, length: 105 },
];
const ROSE_LEAVES: Axis[] = [
  { origin: [340, 700], angle: 240, length: 82 },
  { origin: [360, 720], angle: 200, length: 82 },
  { origin: [400, 630], angle: 30, length: 82 },
  { origin: [480, 740], angle: 160, length: 82 },
  { origin: [270, 640], angle: 240, length: 70 },
  { origin: [440, 660], angle: 55, length: 82 },
];
const DAISIES: Circle[] = [
  { center: [560, 700], radius: 40 },
  { center: [372, 570], radius: 35 },
  { center: [282, 690], radius: 33 },
];
const FORGET_ME_NOT_CENTERS = parsePoints('262,535 470,640 415,760 618,712 322,520');

export function stitchPosy(context: PaintContext): Markup {
  return [
    SPRIGS.map(({ color, ...axis }) => stitchSprig(context, axis, color)),
    LAVENDER.map((axis) => stitchLavender(context, axis, '#c1aedd')),
    ROSE_LEAVES.map((axis, index) =>
      stitchLeaf(context, axis, getItem(['#6f9a78', '#8fb07c'], index)),
    ),
    stitchRose(context, {
      center: [298, 598],
      radius: 48,
      outerColor: '#f5cdb0',
      innerColor: '#d98a62',
    }),
    stitchRose(context, {
      center: [478, 716],
      radius: 50,
      outerColor: '#c9707a',
      innerColor: '#8c3549',
    }),
    stitchRose(context, {
      center: [376, 672],
      radius: 66,
      outerColor: '#f2bcb8',
      innerColor: '#c45f6c',
    }),
    DAISIES.map((daisy) => stitchDaisy(context, daisy, { color: WHITE, petalCount: 11 })),
    FORGET_ME_NOT_CENTERS.map((center) =>
      stitchDaisy(context, { center, radius: 18 }, { color: '#b9d2ee', petalCount: 5 }),
    ),
  ];
}

import {
  createRibbon,
  createSpine,
  getStemNodes,
  parsePoints,
  sampleSpline,
  SIDES,
} from '@/artwork/engine/bespoke/curves';
import type { Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  applyWatercolour,
  paintSplatter,
  paintStain,
  paintWash,
  type Pigments,
} from '@/artwork/engine/bespoke/techniques/watercolour';
import {
  paintOpenFlower,
  type OpenFlowerStyle,
} from '@/artwork/engine/bespoke/techniques/watercolourFlowers';
import { paintLeaf } from '@/artwork/engine/bespoke/techniques/watercolourFoliage';
import { offsetPolar } from '@/artwork/engine/core/geometry';
import { strokeLine } from '@/artwork/engine/core/svg';
import { paintLemon, type Lemon } from './lemon';
import { paintTileBorder } from './tileBorder';

const BARK: Pigments = { dark: '#5c4128', light: '#8e7c40' };
const DISTANT_GREEN: Pigments = { dark: '#86b09c', light: '#cddca0', drop: '#8fb4c4' };
const GREENS: Pigments[] = [
  { dark: '#28603f', light: '#9dba4e', drop: '#17494c' },
  { dark: '#4b8040', light: '#c4cf62', drop: '#2c6a55' },
  { dark: '#1e4f48', light: '#6ba079', drop: '#1d3f58' },
];
const BLOSSOM: OpenFlowerStyle = {
  pigments: { dark: '#a8a2bc', light: '#f8eeee' },
  stamenColor: '#d79a1c',
  petalCount: 5,
  petalWidth: 0.58,
};

const BRANCHES = [
  sampleSpline('1030,20 850,95 660,120 470,105 330,150'),
  sampleSpline('-30,70 90,110 170,200 150,340'),
  sampleSpline('1020,110 930,200 895,310 915,410'),
  sampleSpline('420,-30 280,30 120,20'),
];
const LEMONS: Lemon[] = [
  { center: [525, 255], radius: 84, stalkAngle: 14 },
  { center: [695, 315], radius: 108, stalkAngle: -6 },
  { center: [175, 425], radius: 94, stalkAngle: 8 },
  { center: [878, 520], radius: 76, stalkAngle: -10 },
  { center: [300, 150], radius: 66, stalkAngle: -20 },
];
const BLOSSOM_CENTERS = parsePoints('425,165 625,135 835,200 92,245 880,340 232,262 800,140');
const STAIN_CENTERS = parsePoints('200,230 520,170 780,280 890,430');

function paintFoliage(
  context: PaintContext,
  { palette, ...style }: { palette: Pigments[]; opacity: number; isVeined: boolean },
): Markup {
  const { random } = context;
  return BRANCHES.map((branch) =>
    getStemNodes(branch, { count: 8, start: 0, spread: 50 }).map(({ origin, angle }) =>
      paintLeaf(context, {
        ...style,
        origin,
        angle: angle + random.getJitter(25),
        length: random.getNumber(130, 185),
        width: random.getNumber(54, 72),
        pigments: random.pickItem(palette),
      }),
    ),
  );
}

function paintHangingLemon(context: PaintContext, lemon: Lemon): Markup {
  const { random } = context;
  const { center, radius, stalkAngle } = lemon;
  const stalkBase = offsetPolar(center, stalkAngle, radius * 1.1);
  const stalk = createSpine({ origin: stalkBase, angle: stalkAngle, length: 75, bend: 20 });
  return [
    strokeLine(stalk, { color: '#5d6030', width: 5, opacity: 0.9 }),
    paintLemon(context, lemon),
    paintLeaf(context, {
      origin: offsetPolar(stalkBase, stalkAngle, 10),
      angle: stalkAngle + random.pickItem(SIDES) * 114,
      length: radius * 1.45,
      width: radius * 0.56,
      pigments: random.pickItem(GREENS),
      opacity: 0.92,
      isVeined: true,
    }),
  ];
}

export function paintMainSqueeze(context: PaintContext): Markup {
  const { random } = context;
  const stains = STAIN_CENTERS.map((center) =>
    paintStain(context, {
      center,
      radius: 175,
      color: random.pickItem(['#f8e68c', '#c9dfb4']),
      opacity: 0.45,
    }),
  );
  const branches = BRANCHES.map((branch) => {
    const { outline } = createRibbon(branch, (fraction) => 7 - fraction * 4.5);
    return paintWash(context, outline, { pigments: BARK, opacity: 0.95 });
  });
  return applyWatercolour(context, '#fffdf6', [
    stains,
    paintFoliage(context, { palette: [DISTANT_GREEN], opacity: 0.42, isVeined: false }),
    branches,
    paintFoliage(context, { palette: GREENS, opacity: 0.86, isVeined: true }),
    LEMONS.map((lemon) => paintHangingLemon(context, lemon)),
    BLOSSOM_CENTERS.map((center) =>
      paintOpenFlower(context, { center, radius: random.getNumber(38, 50) }, BLOSSOM),
    ),
    paintSplatter(context, {
      center: [390, 400],
      radius: 130,
      colors: ['#f3c92e', '#9dba4e'],
      count: 18,
    }),
    paintSplatter(context, { center: [740, 520], radius: 80, colors: ['#f3c92e'], count: 12 }),
    paintTileBorder(context),
  ]);
}

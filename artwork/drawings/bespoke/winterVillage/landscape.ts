import { parsePoints, sampleSpline, SIDES, type Circle } from '@/artwork/engine/bespoke/curves';
import {
  applyTransform,
  BLEED_OUTLINE,
  createStops,
  fillCircle,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { createBlob, pickPoint } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { applyElevation } from '@/artwork/engine/bespoke/techniques/relief';
import {
  getDistance,
  getPointAt,
  mapRange,
  offsetPolar,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { fillLinear, fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { cutHouse, cutTower } from './buildings';
import { HIGH_ELEVATION, LOW_ELEVATION } from './elevations';
import { cutFawn, cutPine, cutStag } from './woodland';

const MOON_CENTER: Point = [565, 345];
const MOON_DISCS = [
  { radius: 170, color: '#1f3f70' },
  { radius: 128, color: '#2c5488' },
  { radius: 92, color: '#4673a3' },
  { radius: 62, color: '#fbeec4' },
];
const SNOWFALL_BOX = { x: 100, y: 120, width: 800, height: 500 };
const SNOWFLAKES: Circle[] = [
  { center: [335, 355], radius: 28 },
  { center: [405, 270], radius: 18 },
  { center: [735, 440], radius: 18 },
  { center: [405, 450], radius: 15 },
];
const MOUNTAIN_PEAKS = parsePoints('300,478 730,500 510,530');
const SNOW = '#eef4f7';

function cutSnowflake({ random }: PaintContext, { center, radius }: Circle): Markup {
  const phase = random.getNumber(0, 60);
  const style = { color: SNOW, width: radius * 0.085 };
  return mapRange(6, (index) => {
    const angle = phase + index * 60;
    const barbs = [0.45, 0.72].map((position) => {
      const base = offsetPolar(center, angle, radius * position);
      const length = radius * (0.5 - position * 0.38);
      return SIDES.map((side) =>
        strokeLine([base, offsetPolar(base, angle + side * 50, length)], style),
      );
    });
    return [strokeLine([center, offsetPolar(center, angle, radius)], style), barbs];
  });
}

function cutSky(context: PaintContext): Markup {
  const { random, createId } = context;
  const moonSheets = MOON_DISCS.map(({ radius, color }) =>
    fillPolygon(createBlob(random, { center: MOON_CENTER, radius, irregularity: 0.02 }), color),
  );
  const snowDots = mapRange(100, () => pickPoint(random, SNOWFALL_BOX))
    .filter((center) => getDistance(center, MOON_CENTER) > 70)
    .map((center) => fillCircle({ center, radius: random.getNumber(1.4, 3.6) }, SNOW));
  const snowSheet = [snowDots, SNOWFLAKES.map((snowflake) => cutSnowflake(context, snowflake))];
  return [
    fillLinear(BLEED_OUTLINE, {
      id: createId(),
      from: [0, 120],
      to: [0, 650],
      stops: createStops(['#11234a', '#27578a']),
    }),
    [...moonSheets, snowSheet].map((sheet) => applyElevation(context, LOW_ELEVATION, sheet)),
  ];
}

function cutMountain(peak: Point): Markup {
  const slope = fillPolygon(parsePoints('-270,270 0,0 270,270'), '#5585b0');
  const snowcap = fillPolygon(
    parsePoints('0,0 62,62 30,52 16,76 -8,54 -32,72 -36,52 -58,58'),
    '#e4eef6',
  );
  const shadedFace = fillPolygon(parsePoints('0,0 270,270 40,270'), '#11234a', 0.2);
  return applyTransform({ offset: peak }, [slope, snowcap, shadedFace]);
}

function cutHill(ridge: Polyline, color: string): Markup {
  return fillPolygon([...ridge, [960, 1060], [40, 1060]], color);
}

function cutDistantForest(context: PaintContext): Markup {
  const { random } = context;
  const ridge = sampleSpline('60,620 280,690 540,690 760,660 940,610');
  const color = '#8fb6d0';
  const pines = mapRange(21, (_, fraction) =>
    cutPine(context, {
      base: getPointAt(ridge, fraction + random.getJitter(0.02)),
      height: random.getNumber(55, 102),
      color,
      isFolded: false,
    }),
  );
  return [pines, cutHill(ridge, color)];
}

export function cutLandscape(context: PaintContext): Markup {
  const village = [
    parsePoints('300,775 455,750 715,770').map((base) =>
      cutPine(context, { base, height: 135, color: '#2f6d72' }),
    ),
    cutHouse(context, { eavesCenter: [380, 713], width: 84, color: '#b23a35' }),
    cutHouse(context, { eavesCenter: [572, 703], width: 86, color: '#e9dcc2' }),
    cutTower(context, { eavesCenter: [512, 630], width: 48, color: '#faf3e2' }),
    cutHouse(context, { eavesCenter: [665, 727], width: 74, color: '#d29a44' }),
  ];
  const meadow = cutHill(sampleSpline('50,810 280,785 500,768 740,795 950,770'), '#d2e3ee');
  const foreground = [
    cutPine(context, { base: [190, 850], height: 340, color: '#1f5c58' }),
    cutPine(context, { base: [275, 880], height: 205, color: '#3f8272' }),
    cutPine(context, { base: [815, 840], height: 320, color: '#1f5c58' }),
    cutPine(context, { base: [745, 890], height: 190, color: '#3f8272' }),
    cutStag({ offset: [425, 912], scale: 0.72 }),
    cutFawn({ offset: [585, 915], scale: 0.52, isFlipped: true }),
    cutHill(sampleSpline('50,830 260,880 480,908 720,900 950,830'), SNOW),
  ];
  const sheets = [
    MOUNTAIN_PEAKS.map(cutMountain),
    cutDistantForest(context),
    village,
    meadow,
    foreground,
  ];
  return [cutSky(context), sheets.map((sheet) => applyElevation(context, HIGH_ELEVATION, sheet))];
}

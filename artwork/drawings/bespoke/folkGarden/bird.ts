import { sampleClosedSpline, sampleSpline, type Axis } from '@/artwork/engine/bespoke/curves';
import type { Markup } from '@/artwork/engine/bespoke/markup';
import { createLeaf, type LeafProfile } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { brushDot, brushShape } from '@/artwork/engine/bespoke/techniques/gouache';
import { getPointAt, mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { BLUE, CREAM, NAVY, OCHRE, PINK, RED } from './palette';

const BODY = sampleClosedSpline(
  '-84,0 -30,-6 16,-26 38,-68 72,-80 97,-56 94,-10 68,38 12,58 -44,40',
);
const BREAST = sampleClosedSpline('93,-28 86,10 62,42 20,56 46,20 62,-18');
const BEAK = sampleClosedSpline('92,-62 122,-52 92,-42');
const LEGS = [sampleSpline('6,50 2,88 16,90'), sampleSpline('28,46 30,84 44,85')];
const FEATHER_PROFILE: LeafProfile = { skew: 1.7, sharpness: 0.7 };

function paintSpottedFeather(context: PaintContext, axis: Axis, color: string): Markup {
  const { outline, spine } = createLeaf(context.random, {
    ...axis,
    ...FEATHER_PROFILE,
    width: 27,
    bend: 22,
  });
  const spots = [0.55, 0.7, 0.85].map((position) =>
    brushDot(context, { center: getPointAt(spine, position), radius: 2.8 }, CREAM),
  );
  return [brushShape(context, outline, { color }), spots];
}

/** Paints a bird that faces right, centred on the origin. */
export function paintBird(context: PaintContext): Markup {
  const tail = [BLUE, RED, OCHRE, RED, BLUE].map((color, index) =>
    paintSpottedFeather(context, { origin: [-58, 8], angle: 250 + index * 13, length: 125 }, color),
  );
  const wing = mapRange(5, (index) =>
    paintSpottedFeather(
      context,
      { origin: [34, 8], angle: 258 + index * 13, length: 96 + index * 6 },
      getItem(['#3f7396', '#5f93b5'], index),
    ),
  );
  const shoulder = mapRange(4, (index) => {
    const { outline } = createLeaf(context.random, {
      ...FEATHER_PROFILE,
      origin: [38, 10],
      angle: 268 + index * 18,
      length: 56,
      width: 20,
    });
    return brushShape(context, outline, { color: RED });
  });
  const eye = brushDot(context, { center: [74, -56], radius: 4.6 }, NAVY);
  const cheek = brushDot(context, { center: [62, -40], radius: 7 }, PINK);
  return [
    tail,
    LEGS.map((leg) => strokeLine(leg, { color: OCHRE, width: 3.6 })),
    fillPolygon(BEAK, OCHRE),
    brushShape(context, BODY, { color: CREAM, origin: [45, 5] }),
    brushShape(context, BREAST, { color: PINK }),
    wing,
    shoulder,
    eye,
    cheek,
  ];
}

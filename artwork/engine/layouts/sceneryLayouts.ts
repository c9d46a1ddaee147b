// Layouts in which three subjects stand in front of printed scenery.
import { getDistance, mapRange } from '@/artwork/engine/core/geometry';
import { createFills, createRays, createRuledLabel } from './backgrounds';
import { placeTrio, surroundMotifs } from './groups';
import { CARD, type Layout } from './layout';
import { createMask } from './mask';
import {
  formatArch,
  formatBand,
  formatCircle,
  formatNotchedRectangle,
  formatRectangle,
} from './outlines';

/** Three subjects on a shop counter under a striped awning. Prefers `groundSubjects`. */
export const arrangeShopfront: Layout = (context) => {
  const awning = mapRange(
    9,
    (index) => `M${50 + index * 100} 0h100L${(index + 1) * 112 - 4} 170v30a56 52 0 0 1 -112 0v-30Z`,
  );
  const shopWindow = { x: 70, y: 100, width: 860, height: 790 };
  return {
    elements: [
      ...createRuledLabel(formatRectangle, shopWindow),
      { type: 'panel', path: formatBand(900, { count: 1, depth: 0 }), surface: 'band' },
      { type: 'fill', path: formatRectangle({ ...CARD, y: 872, height: 38 }), role: 'accent' },
      {
        type: 'rule',
        path: formatNotchedRectangle({ x: 45, y: 945, width: 910, height: 420 }),
        surface: 'band',
      },
      { type: 'fill', path: awning.join(''), role: 'primary', isPale: true },
      {
        type: 'fill',
        path: awning.filter((_, index) => index % 2 === 0).join(''),
        role: 'primary',
      },
      ...surroundMotifs(
        context,
        placeTrio(context.theme, { x: 85, y: 290, width: 830, height: 594 }),
        { area: { x: 110, y: 275, width: 780, height: 400 } },
      ),
    ],
    textAreas: [{ box: { x: 100, y: 975, width: 800, height: 360 }, surface: 'band' }],
  };
};

const SUN = { center: [500, 500], radius: 320 } as const;

/** Three subjects on layered hills in front of a large sun. Prefers `groundSubjects`. */
export const arrangeHills: Layout = (context) => ({
  elements: [
    createRays(SUN.center),
    { type: 'fill', path: formatCircle(SUN.center, SUN.radius), role: 'accent', isPale: true },
    {
      type: 'fill',
      path: 'M-10 640Q160 500 430 680Q760 500 1010 600V1100H-10Z',
      role: 'foliage',
      isPale: true,
    },
    { type: 'fill', path: 'M-10 790Q250 670 540 760T1010 720V1100H-10Z', role: 'paleFoliage' },
    { type: 'panel', path: 'M-10 900Q240 850 520 890T1010 870V1410H-10Z', surface: 'band' },
    ...surroundMotifs(
      context,
      placeTrio(context.theme, { x: 20, y: 250, width: 960, height: 685 }),
      {
        area: { x: 30, y: 30, width: 940, height: 480 },
        mask: (point) => getDistance(point, SUN.center) > SUN.radius + 20,
      },
    ),
  ],
  textAreas: [{ box: { x: 80, y: 975, width: 840, height: 380 }, surface: 'band' }],
});

/** Three subjects under retro concentric arches, above a text band. Prefers `groundSubjects`. */
export const arrangeRainbowArches: Layout = (context) => {
  const formatRing = (index: number): string =>
    formatArch({ x: 50 + index * 44, y: 70 + index * 44, width: 900 - index * 88, height: 900 });
  const isInsideArch = createMask(formatRing(0), -16);
  return {
    elements: [
      ...surroundMotifs(context, [], {
        area: { x: 15, y: 15, width: 970, height: 400 },
        mask: (point) => !isInsideArch(point),
      }),
      ...createFills(mapRange(4, formatRing), {
        roles: ['primary', 'secondary', 'accent', 'contrast'],
      }),
      { type: 'fill', path: formatRing(4), role: 'contrast', isPale: true },
      {
        type: 'panel',
        path: 'M-10 720a90 90 0 0 1 110 -50a95 95 0 0 1 175 60a75 75 0 0 1 55 115a60 60 0 0 1 20 105H-10ZM1010 720a90 90 0 0 0 -110 -50a95 95 0 0 0 -175 60a75 75 0 0 0 -55 115a60 60 0 0 0 -20 105H1010Z',
        surface: 'label',
      },
      { type: 'panel', path: formatBand(935, { count: 1, depth: 0 }), surface: 'band' },
      ...placeTrio(context.theme, { x: 50, y: 370, width: 900, height: 585 }),
    ],
    textAreas: [{ box: { x: 80, y: 985, width: 840, height: 370 }, surface: 'band' }],
  };
};

// Layouts whose subjects gather along the card's edges or within a shape.
import { insetBox, mapRange, offsetPolar, type Point } from '@/artwork/engine/core/geometry';
import { createRuledLabel, scatterDots } from './backgrounds';
import { placeSubjects, surroundMotifs } from './groups';
import { CARD, type Layout } from './layout';
import { createMask } from './mask';
import {
  formatBand,
  formatHeart,
  formatNotchedRectangle,
  formatPolygon,
  formatScallopedCircle,
  formatScallopedRectangle,
  listPerimeterPoints,
} from './outlines';
import { fitMotif } from './placement';
import { createMosaicTiers, createPatternTiers, scatterMotifs } from './scatter';

/** An orderly border of focal subjects on all four sides of a ruled label. */
export const arrangeSubjectBorder: Layout = (context) => {
  const label = insetBox(CARD, 212);
  const centers = listPerimeterPoints(insetBox(CARD, 110), 197);
  const motifs = placeSubjects(
    context,
    context.theme.focalSubjects,
    centers.map(([x, y]) => [x, y, 176]),
  );
  return {
    elements: [
      ...scatterDots(context, { area: insetBox(CARD, 18), obstacles: motifs, textBox: label }),
      ...createRuledLabel(formatNotchedRectangle, label),
      ...motifs,
      fitMotif(
        context.theme.primarySubject,
        { x: 320, y: 265, width: 360, height: 320 },
        { isGrounded: true },
      ),
    ],
    textAreas: [{ box: { x: 245, y: 605, width: 510, height: 525 }, surface: 'label' }],
  };
};

/** A scalloped column of tossed pattern on the left, beside left-aligned text on white. */
export const arrangeSideColumn: Layout = (context) => {
  const area = { ...CARD, width: 370 };
  const motifs = scatterMotifs(context, { area, tiers: createPatternTiers(context.theme, 260) });
  const label = { x: 395, y: -40, width: 700, height: 1480 };
  return {
    elements: [
      ...motifs,
      { type: 'fill', path: formatScallopedRectangle({ ...label, x: 379 }), role: 'primary' },
      { type: 'panel', path: formatScallopedRectangle(label), surface: 'label' },
      ...surroundMotifs(
        context,
        [
          fitMotif(
            context.theme.primarySubject,
            { x: 520, y: 890, width: 420, height: 440 },
            { isGrounded: true },
          ),
        ],
        { area: { x: 425, y: 870, width: 550, height: 500 } },
      ),
    ],
    textAreas: [
      { box: { x: 445, y: 160, width: 515, height: 680 }, surface: 'label', isLeftAligned: true },
    ],
  };
};

/** Tossed pattern at the top and the bottom, with the text on a slanted white band between. */
export const arrangePatternBands: Layout = (context) => {
  const box = { x: 90, y: 515, width: 820, height: 370 };
  const formatSash = (margin: number): string =>
    formatPolygon([
      [-10, 505 - margin],
      [1010, 405 - margin],
      [1010, 895 + margin],
      [-10, 995 + margin],
    ]);
  return {
    elements: [
      ...scatterMotifs(context, {
        area: CARD,
        tiers: createPatternTiers(context.theme, 280),
        excludedBoxes: [{ x: -200, y: 540, width: 1400, height: 320 }],
      }),
      { type: 'fill', path: formatSash(18), role: 'primary' },
      { type: 'panel', path: formatSash(0), surface: 'label' },
    ],
    textAreas: [{ box, surface: 'label' }],
  };
};

/** Subjects and dots that fall from the top edge and thin out on both sides of the text. */
export const arrangeConfetti: Layout = (context) => {
  const textBox = { x: 150, y: 800, width: 700, height: 490 };
  const tiers = createPatternTiers(context.theme, 290);
  const large = scatterMotifs(context, {
    area: { ...CARD, height: 430 },
    tiers: tiers.slice(0, 2),
  });
  const medium = scatterMotifs(context, {
    area: { ...CARD, height: 680 },
    tiers: tiers.slice(2, 4),
    obstacles: large,
    excludedBoxes: [insetBox(textBox, -40)],
  });
  return {
    elements: [
      { type: 'panel', path: formatBand(1350), surface: 'band' },
      ...surroundMotifs(context, [...large, ...medium], {
        area: { ...CARD, height: 1180 },
        textBox,
      }),
    ],
    textAreas: [{ box: textBox }],
  };
};

/** A pile of overlapping focal subjects below the text, topped by the primary subject. */
export const arrangeHeap: Layout = (context) => {
  const { theme } = context;
  const textBox = { x: 100, y: 70, width: 800, height: 460 };
  const pile = placeSubjects(context, theme.focalSubjects, [
    [60, 960, 270],
    [940, 960, 270],
    [225, 1020, 280],
    [775, 1020, 280],
    ...mapRange(
      5,
      (index, fraction) =>
        [60 + fraction * 880, index % 2 ? 1185 : 1160 + (index === 2 ? 50 : 0), 285] as const,
    ),
    ...mapRange(6, (_, fraction) => [1000 - fraction * 1000, 1335, 280] as const),
  ]);
  const primary = fitMotif(
    theme.primarySubject,
    { x: 215, y: 570, width: 570, height: 570 },
    { isGrounded: true },
  );
  return {
    elements: [
      { type: 'fill', path: formatScallopedCircle([500, 1640], 850), role: 'accent', isPale: true },
      ...surroundMotifs(context, [...pile.slice(0, 4), primary, ...pile.slice(4)], {
        area: { x: 20, y: 440, width: 960, height: 480 },
        textBox,
      }),
    ],
    textAreas: [{ box: textBox }],
  };
};

/** A ring of twelve focal subjects around the heading on a scalloped disc, above the details. */
export const arrangeSubjectRing: Layout = (context) => {
  const center: Point = [500, 555];
  const ring = placeSubjects(
    context,
    context.theme.focalSubjects,
    mapRange(12, (index) => [...offsetPolar(center, index * 30, 385), 200]),
  );
  return {
    elements: [
      ...surroundMotifs(context, ring, {
        area: { x: 25, y: 25, width: 950, height: 1050 },
        textBox: { x: 260, y: 315, width: 480, height: 480 },
      }),
      { type: 'panel', path: formatScallopedCircle(center, 278), surface: 'label' },
      { type: 'panel', path: formatBand(1125), surface: 'band' },
    ],
    textAreas: [
      { box: { x: 278, y: 395, width: 444, height: 320 }, content: 'heading', surface: 'label' },
      { box: { x: 80, y: 1155, width: 840, height: 200 }, content: 'details', surface: 'band' },
    ],
  };
};

/** A large white heart packed with subjects, above the text. */
export const arrangeHeart: Layout = (context) => {
  const area = { x: 55, y: 85, width: 890, height: 830 };
  const path = formatHeart(area);
  const mask = createMask(path, 14);
  const primary = fitMotif(context.theme.primarySubject, {
    x: 320,
    y: 290,
    width: 360,
    height: 390,
  });
  const motifs = [
    primary,
    ...scatterMotifs(context, {
      area,
      mask,
      obstacles: [primary],
      tiers: createMosaicTiers(context.theme, 225),
    }),
  ];
  return {
    elements: [
      {
        type: 'fill',
        path: formatHeart({ x: 37, y: 62, width: 926, height: 878 }),
        role: 'primary',
      },
      { type: 'panel', path, surface: 'label' },
      ...scatterDots(context, { area, mask, obstacles: motifs }),
      ...motifs,
    ],
    textAreas: [{ box: { x: 90, y: 965, width: 820, height: 385 } }],
  };
};

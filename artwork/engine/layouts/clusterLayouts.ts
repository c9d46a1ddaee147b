// Layouts in which sprigs and focal subjects overlap.
import { insetBox, mapRange, offsetPolar, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { CARD, type Layout } from './layout';
import { formatBand, formatRectangle } from './outlines';
import { clearTextBox, placeCluster, placeSprig, placeTilted } from './placement';

/** Sprays over two opposite corners of a thin frame. Requires `sprigs`. */
export const arrangeCornerSprays: Layout = (context) => {
  const box = { x: 195, y: 430, width: 610, height: 540 };
  const motifs = [
    ...placeCluster(context, { center: [130, 140], size: 350, directions: [88, 197] }),
    ...placeCluster(context, { center: [875, 1260], size: 370, directions: [268, 18] }),
  ];
  const frame = formatRectangle(insetBox(CARD, 60));
  return {
    elements: [{ type: 'rule', path: frame, surface: 'base' }, ...clearTextBox(motifs, box)],
    textAreas: [{ box }],
  };
};

/** A garland that trails from the top edge, above the text. Requires `sprigs`. */
export const arrangeTopGarland: Layout = (context) => {
  const box = { x: 110, y: 660, width: 780, height: 570 };
  const trailingSprigs = mapRange(9, (index, fraction) =>
    placeSprig(context, {
      index,
      base: [fraction * CARD.width, 30 + Math.abs(fraction - 0.5) * 380],
      angle: 180 + context.random.getJitter(14),
      size: 450,
    }),
  );
  const subject = getItem(context.theme.focalSubjects, 0);
  const motifs = [
    ...trailingSprigs,
    ...placeCluster(context, { center: [500, 200], size: 360, directions: [-80, 80] }),
    ...[70, 930].map((x) => placeTilted(context, { subject, center: [x, 150], size: 270 })),
  ];
  return {
    elements: [
      { type: 'panel', path: formatBand(1340), surface: 'band' },
      ...clearTextBox(motifs, box),
    ],
    textAreas: [{ box }],
  };
};

/** A wreath around the heading, above the details. Requires `sprigs`. */
export const arrangeWreath: Layout = (context) => {
  const { focalSubjects, fillers } = context.theme;
  const center: Point = [500, 560];
  const radius = 372;
  const headingBox = { x: 270, y: 385, width: 460, height: 350 };
  const ring = mapRange(24, (index) =>
    placeSprig(context, {
      index,
      base: offsetPolar(center, index * 15, radius),
      angle: index * 15 + (index % 2 ? 101 : 88),
      size: 270,
    }),
  );
  const accents = mapRange(7, (index, fraction) =>
    placeTilted(context, {
      subject: index % 2 ? getItem(fillers, 0) : getItem(focalSubjects, 1 + index / 2),
      center: offsetPolar(center, (fraction - 0.5) * 190, radius + 15),
      size: index % 2 ? 95 : 170,
    }),
  );
  const cluster = placeCluster(context, { center: [500, 960], size: 280, directions: [-72, 72] });
  return {
    elements: clearTextBox([...ring, ...accents, ...cluster], headingBox),
    textAreas: [
      { box: headingBox, content: 'heading' },
      { box: { x: 90, y: 1145, width: 820, height: 200 }, content: 'details' },
    ],
  };
};

/** A dense bed of foliage and focal subjects below the text. Requires `sprigs`. */
export const arrangeBottomBorder: Layout = (context) => {
  const { theme, random } = context;
  const box = { x: 110, y: 100, width: 780, height: 590 };
  const sprigs = [1290, 1460].flatMap((y) =>
    mapRange(9, (index, fraction) =>
      placeSprig(context, {
        index,
        base: [fraction * CARD.width, y - Math.abs(fraction - 0.5) * 260],
        angle: random.getJitter(16),
        size: random.getNumber(400, 500),
      }),
    ),
  );
  const backRow = mapRange(4, (index, fraction) =>
    placeTilted(context, {
      subject: getItem(theme.focalSubjects.slice(1), index),
      center: [60 + fraction * 880, 1170 - Math.abs(fraction - 0.5) * 220],
      size: 250,
    }),
  );
  const frontRow = mapRange(3, (index, fraction) =>
    placeTilted(context, {
      subject: getItem(theme.focalSubjects, 0),
      center: [140 + fraction * 720, 1280],
      size: index === 1 ? 370 : 300,
    }),
  );
  const fillers = mapRange(6, (index, fraction) =>
    placeTilted(context, {
      subject: getItem(theme.fillers, index),
      center: [170 + fraction * 660, 930 + random.getJitter(70)],
      size: 90,
    }),
  );
  return {
    elements: clearTextBox([...sprigs, ...fillers, ...backRow, ...frontRow], box),
    textAreas: [{ box }],
  };
};

/** Two sprays down the right edge, beside left-aligned text. Requires `sprigs`. */
export const arrangeSideCascade: Layout = (context) => {
  const box = { x: 70, y: 330, width: 540, height: 580 };
  const motifs = [
    ...placeCluster(context, { center: [880, 210], size: 340, directions: [-62, 176] }),
    ...placeCluster(context, { center: [820, 1160], size: 440, directions: [16, 248] }),
  ];
  return { elements: clearTextBox(motifs, box), textAreas: [{ box, isLeftAligned: true }] };
};

// Layouts around a photo slot.
import { insetBox, mapRange, offsetPolar, type Point } from '@/artwork/engine/core/geometry';
import { createStripes } from './backgrounds';
import { CARD, type Layout, type MotifElement, type Theme } from './layout';
import { formatArch, formatBand, formatOval, formatRectangle } from './outlines';
import { placePhotoSlot } from './photoSlot';
import { clearTextBox, fitMotif, getThemeSubject, placeCluster, placeSprig } from './placement';
import { createPatternTiers, scatterMotifs } from './scatter';

/** Stands the theme's first two ground subjects on `baseline`, one at each side of the card. */
function placeGroundPair(
  theme: Theme,
  { baseline, size }: { baseline: number; size: number },
): MotifElement[] {
  return [25, CARD.width - 25 - size].map((x, index) =>
    fitMotif(
      getThemeSubject(theme, 'groundSubjects', index),
      { x, y: baseline - size, width: size, height: size },
      { isGrounded: true },
    ),
  );
}

/** An arched photo with sprays at two corners. Requires `sprigs`. */
export const arrangeArchPhoto: Layout = (context) => {
  const box = { x: 170, y: 90, width: 660, height: 810 };
  const pictureBox = { x: 240, y: 240, width: 520, height: 610 };
  const textBox = { x: 100, y: 1020, width: 800, height: 330 };
  const clusters = [
    ...placeCluster(context, { center: [820, 220], size: 180, directions: [-44, 164] }),
    ...placeCluster(context, { center: [150, 870], size: 205, directions: [-8, 88] }),
  ];
  return {
    elements: [
      { type: 'rule', path: formatArch(insetBox(box, -18)), surface: 'base' },
      ...placePhotoSlot(context, { box, formatOutline: formatArch, pictureBox }),
      ...clearTextBox(clusters, textBox),
    ],
    textAreas: [{ box: textBox }],
  };
};

/** A bordered photo on stripes, between two subjects. Requires `groundSubjects`. */
export const arrangeSnapshot: Layout = (context) => {
  const box = { x: 170, y: 110, width: 660, height: 730 };
  const pictureBox = insetBox(box, 40);
  return {
    elements: [
      createStripes(),
      { type: 'panel', path: formatBand(960), surface: 'label' },
      { type: 'panel', path: formatRectangle(insetBox(box, -26)), surface: 'label' },
      ...placePhotoSlot(context, { box, formatOutline: formatRectangle, pictureBox }),
      ...placeGroundPair(context.theme, { baseline: 985, size: 290 }),
    ],
    textAreas: [{ box: { x: 100, y: 1010, width: 800, height: 340 }, surface: 'label' }],
  };
};

/** A round photo in a wreath. Requires `sprigs`. */
export const arrangeWreathPhoto: Layout = (context) => {
  const center: Point = [500, 490];
  const box = { x: 165, y: 155, width: 670, height: 670 };
  const textBox = { x: 100, y: 1030, width: 800, height: 325 };
  const ring = mapRange(30, (index) =>
    placeSprig(context, {
      index,
      base: offsetPolar(center, index * 12, 362),
      angle: index * 12 + (index % 2 ? 96 : 80),
      size: 230,
    }),
  );
  const cluster = placeCluster(context, { center: [500, 880], size: 195, directions: [-72, 72] });
  return {
    elements: [
      ...placePhotoSlot(context, {
        box,
        formatOutline: formatOval,
        pictureBox: insetBox(box, 100),
      }),
      ...clearTextBox([...ring, ...cluster], textBox),
    ],
    textAreas: [{ box: textBox }],
  };
};

/** A round photo on a tossed pattern, above a text band. */
export const arrangePatternPhoto: Layout = (context) => {
  const box = { x: 180, y: 165, width: 640, height: 640 };
  return {
    elements: [
      ...scatterMotifs(context, {
        area: { ...CARD, height: 940 },
        tiers: createPatternTiers(context.theme, 230),
        excludedBoxes: [insetBox(box, 60)],
      }),
      { type: 'panel', path: formatBand(970), surface: 'band' },
      { type: 'panel', path: formatOval(insetBox(box, -24)), surface: 'label' },
      ...placePhotoSlot(context, { box, formatOutline: formatOval, pictureBox: insetBox(box, 95) }),
    ],
    textAreas: [{ box: { x: 80, y: 1005, width: 840, height: 350 }, surface: 'band' }],
  };
};

/** A full-width photo above a scalloped label and two subjects. Requires `groundSubjects`. */
export const arrangeWidePhoto: Layout = (context) => {
  const box = { ...CARD, height: 960 };
  const pictureBox = { x: 50, y: 70, width: 900, height: 800 };
  return {
    elements: [
      ...placePhotoSlot(context, { box, formatOutline: formatRectangle, pictureBox }),
      { type: 'panel', path: formatBand(940), surface: 'label' },
      ...placeGroundPair(context.theme, { baseline: 1000, size: 250 }),
    ],
    textAreas: [{ box: { x: 100, y: 1020, width: 800, height: 335 }, surface: 'label' }],
  };
};

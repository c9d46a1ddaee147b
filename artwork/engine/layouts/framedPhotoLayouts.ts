// Layouts around a photo slot in a decorative frame.
import { createRectangle, insetBox, transformPoints } from '@/artwork/engine/core/geometry';
import { createFills, createGingham, createRuledLabel, createStripes } from './backgrounds';
import { placeCompanionPair, placeSubjects } from './groups';
import { CARD, type Layout } from './layout';
import {
  formatBand,
  formatHeart,
  formatOval,
  formatPolygon,
  formatRectangle,
  formatScallopedRectangle,
} from './outlines';
import { placePhotoSlot } from './photoSlot';
import { clearTextBox, placeLaurel } from './placement';
import { createPatternTiers, scatterMotifs } from './scatter';

/** A taped instant print on a tossed pattern, with the text on its wide bottom margin. */
export const arrangeInstantPhoto: Layout = (context) => {
  const print = { x: 150, y: 150, width: 700, height: 1110 };
  const box = { x: 185, y: 185, width: 630, height: 630 };
  const tapes = [185, 815].map((x, index) =>
    formatPolygon(
      transformPoints(createRectangle({ x: -105, y: -30, width: 210, height: 60 }), {
        offset: [x, 180],
        rotation: index ? 40 : -40,
      }),
    ),
  );
  return {
    elements: [
      ...scatterMotifs(context, {
        area: CARD,
        tiers: createPatternTiers(context.theme, 220),
        minSpacing: 105,
        excludedBoxes: [insetBox(print, 40)],
      }),
      { type: 'panel', path: formatRectangle(print), surface: 'label' },
      ...placePhotoSlot(context, {
        box,
        formatOutline: formatRectangle,
        pictureBox: insetBox(box, 50),
      }),
      ...createFills(tapes, { roles: ['accent'] }),
    ],
    textAreas: [{ box: { x: 185, y: 840, width: 630, height: 395 }, surface: 'label' }],
  };
};

/** An oval cameo photo between two branches, above the text. Requires `sprigs`. */
export const arrangeCameoPhoto: Layout = (context) => {
  const box = { x: 205, y: 95, width: 590, height: 750 };
  const textBox = { x: 100, y: 1015, width: 800, height: 335 };
  return {
    elements: [
      ...createRuledLabel(formatOval, insetBox(box, -34)),
      ...placePhotoSlot(context, { box, formatOutline: formatOval, pictureBox: insetBox(box, 80) }),
      ...clearTextBox(placeLaurel(context, insetBox(box, -16)), textBox),
    ],
    textAreas: [{ box: textBox }],
  };
};

/** A heart-shaped photo on stripes, between two subjects. Prefers `groundSubjects`. */
export const arrangeHeartPhoto: Layout = (context) => {
  const box = { x: 85, y: 100, width: 830, height: 780 };
  return {
    elements: [
      createStripes(),
      { type: 'panel', path: formatBand(960), surface: 'band' },
      {
        type: 'panel',
        path: formatHeart({ x: 59, y: 68, width: 882, height: 848 }),
        surface: 'label',
      },
      ...placePhotoSlot(context, {
        box,
        formatOutline: formatHeart,
        pictureBox: { x: 265, y: 225, width: 470, height: 510 },
      }),
      ...placeCompanionPair(context.theme, { x: 20, y: 690, width: 960, height: 290 }),
    ],
    textAreas: [{ box: { x: 80, y: 1005, width: 840, height: 350 }, surface: 'band' }],
  };
};

/** A photo and the text in a scalloped frame on gingham, with subjects at the photo's corners. */
export const arrangeScallopPhoto: Layout = (context) => {
  const box = { x: 150, y: 150, width: 700, height: 670 };
  return {
    elements: [
      ...createGingham(),
      { type: 'fill', path: formatScallopedRectangle(insetBox(CARD, 92)), role: 'primary' },
      { type: 'panel', path: formatRectangle(insetBox(CARD, 108)), surface: 'label' },
      ...placePhotoSlot(context, {
        box,
        formatOutline: formatRectangle,
        pictureBox: insetBox(box, 50),
      }),
      ...placeSubjects(context, context.theme.focalSubjects, [
        [850, 745, 250],
        [145, 165, 240],
      ]),
    ],
    textAreas: [{ box: { x: 150, y: 895, width: 700, height: 370 }, surface: 'label' }],
  };
};

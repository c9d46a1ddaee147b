// Layouts of frames and stems that are built from sprigs.
import { insetBox, mapRange, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createRuledLabel } from './backgrounds';
import { placeSubjects, surroundMotifs } from './groups';
import { CARD, type Layout } from './layout';
import { formatHexagon, formatNotchedRectangle, formatOval } from './outlines';
import {
  clearTextBox,
  fitMotif,
  mirrorMotif,
  placeCluster,
  placeLaurel,
  placeSprig,
} from './placement';

/** A hexagonal label in a double rule, with sprays at two corners. Requires `sprigs`. */
export const arrangeHexagonSprays: Layout = (context) => {
  const frame = { x: 110, y: 150, width: 780, height: 1100 };
  const box = { x: 200, y: 465, width: 600, height: 480 };
  const motifs = [
    ...placeCluster(context, { center: [225, 255], size: 265, directions: [62, 218] }),
    ...placeCluster(context, { center: [775, 1155], size: 275, directions: [242, 38] }),
  ];
  return {
    elements: [
      { type: 'rule', path: formatHexagon(insetBox(frame, -22)), surface: 'base' },
      ...createRuledLabel(formatHexagon, frame),
      ...clearTextBox(motifs, box),
    ],
    textAreas: [{ box, surface: 'label' }],
  };
};

/** The primary subject in an oval crest between two branches, above the text. Requires `sprigs`. */
export const arrangeOvalCrest: Layout = (context) => {
  const oval = { x: 240, y: 120, width: 520, height: 660 };
  const box = { x: 110, y: 945, width: 780, height: 375 };
  return {
    elements: [
      { type: 'rule', path: formatNotchedRectangle(insetBox(CARD, 36)), surface: 'base' },
      ...createRuledLabel(formatOval, oval),
      fitMotif(context.theme.primarySubject, { x: 305, y: 215, width: 390, height: 450 }),
      ...clearTextBox(placeLaurel(context, oval), box),
    ],
    textAreas: [{ box }],
  };
};

/** Two mirrored flowering vines that climb the sides of the text. Requires `sprigs`. */
export const arrangeTwinVines: Layout = (context) => {
  const { focalSubjects, fillers } = context.theme;
  const box = { x: 245, y: 380, width: 510, height: 640 };
  const getVineX = (fraction: number): number => 150 - Math.sin(fraction * Math.PI) * 80;
  const vine = clearTextBox(
    [
      ...mapRange(20, (index, fraction) =>
        placeSprig(context, {
          index,
          base: [getVineX(fraction), 150 + fraction * 1330],
          angle: getItem([-34, 4, 24 + Math.abs(fraction - 0.5) * 60], index),
          size: 290,
        }),
      ),
      ...placeSubjects(
        context,
        fillers,
        mapRange(6, (index, fraction) => [
          getVineX(fraction) + (index % 2 ? 70 : -50),
          200 + fraction * 1000,
          75,
        ]),
      ),
      ...placeSubjects(
        context,
        focalSubjects,
        mapRange(7, (index, fraction) => [
          getVineX(fraction) + (index % 2 ? 25 : 0),
          110 + fraction * 1180,
          index % 2 ? 160 : 215,
        ]),
      ),
    ],
    box,
  );
  return { elements: [...vine, ...vine.map(mirrorMotif)], textAreas: [{ box }] };
};

/** Tall leafy stems below the text. Requires `sprigs`, and flower heads as `focalSubjects`. */
export const arrangeTallMeadow: Layout = (context) => {
  const { theme, random } = context;
  const textBox = { x: 190, y: 90, width: 620, height: 510 };
  const heads = placeSubjects(context, theme.focalSubjects, [
    [80, 560, 165],
    [920, 590, 165],
    [235, 760, 200],
    [770, 780, 205],
    [500, 830, 235],
    [85, 940, 185],
    [915, 970, 185],
    [335, 1040, 205],
    [665, 1060, 200],
    [165, 1220, 170],
    [500, 1230, 180],
    [840, 1240, 170],
  ]);
  const stems = heads.map(({ center: [x, y] }, index) => {
    const bend = index % 2 ? 34 : -34;
    return `M${x - 3} ${y}Q${x + bend} ${y + 200} ${x - 4} 1410h9Q${x + bend + 8} ${y + 200} ${x + 4} ${y}Z`;
  });
  const bases = [
    ...heads.slice(0, 9).map(({ center: [x, y] }): Point => [x, y + 330]),
    ...mapRange(13, (_, fraction): Point => [fraction * CARD.width, 1440]),
  ];
  const sprigs = bases.map((base, index) =>
    placeSprig(context, {
      index,
      base,
      angle: (index % 2 ? -1 : 1) * random.getNumber(12, 30),
      size: index < 9 ? 260 : 350,
    }),
  );
  return {
    elements: [
      { type: 'fill', path: stems.join(''), role: 'foliage' },
      ...surroundMotifs(context, clearTextBox([...sprigs, ...heads], textBox), {
        area: { x: 15, y: 420, width: 970, height: 600 },
        textBox,
      }),
    ],
    textAreas: [{ box: textBox }],
  };
};

// Layouts in which subjects stand, float or hang.
import {
  getAngleAt,
  getPointAt,
  insetBox,
  mapRange,
  offsetPolar,
  samplePath,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { getFootprint } from './footprint';
import type { Layout, LayoutElement, MotifElement } from './layout';
import { formatBand } from './outlines';
import { fitMotif, getThemeSubject, placeTilted } from './placement';
import { scatterFillers } from './scatter';

const BOTTOM_TRIM: LayoutElement = { type: 'panel', path: formatBand(1345), surface: 'band' };

/** The primary subject on a hill, under the heading and any `banner`. Requires `groundSubjects`. */
export const arrangeStage: Layout = (context) => {
  const { theme } = context;
  const headingBox = { x: 90, y: theme.banner ? 225 : 80, width: 820, height: 270 };
  const banners: MotifElement[] = theme.banner
    ? [{ type: 'motif', subject: theme.banner, center: [500, 80], size: 1080 }]
    : [];
  const top = headingBox.y + headingBox.height + 10;
  const standing = [
    fitMotif(
      theme.primarySubject,
      { x: 170, y: top, width: 660, height: 1150 - top },
      { isGrounded: true },
    ),
    ...[30, 740].map((x, index) =>
      fitMotif(
        getThemeSubject(theme, 'groundSubjects', index),
        { x, y: 900, width: 230, height: 260 },
        { isGrounded: true },
      ),
    ),
  ];
  const fillers = scatterFillers(context, {
    area: { x: 60, y: top, width: 880, height: 900 - top },
    obstacles: standing,
    excludedBoxes: [insetBox(headingBox, -12)],
  });
  return {
    elements: [
      ...banners,
      ...fillers,
      { type: 'panel', path: 'M-10 1110Q500 1010 1010 1110V1410H-10Z', surface: 'band' },
      ...standing,
    ],
    textAreas: [
      { box: headingBox, content: 'heading' },
      { box: { x: 80, y: 1175, width: 840, height: 185 }, content: 'details', surface: 'band' },
    ],
  };
};

/** `pendantIndex` selects from `theme.pendants`. */
const PENDANT_POSITIONS = [
  { pendantIndex: 2, x: 60, y: 190, size: 110 },
  { pendantIndex: 1, x: 150, y: 500, size: 260 },
  { pendantIndex: 2, x: 270, y: 150, size: 150 },
  { pendantIndex: 2, x: 700, y: 110, size: 130 },
  { pendantIndex: 2, x: 935, y: 600, size: 125 },
  { pendantIndex: 1, x: 825, y: 330, size: 240 },
  { pendantIndex: 0, x: 500, y: 470, size: 490 },
];

/** Seven subjects on threads above the text. Requires `pendants`. */
export const arrangePendants: Layout = ({ theme }) => {
  const pendants = PENDANT_POSITIONS.map(({ pendantIndex, x, y, size }): MotifElement => ({
    type: 'motif',
    subject: getThemeSubject(theme, 'pendants', pendantIndex),
    center: [x, y],
    size,
  }));
  const threads = pendants.map(({ subject, center: [x, y], size }) => {
    const centerColumn = getFootprint(subject).points.filter((point) => Math.abs(point[0]) < 0.03);
    const top = Math.min(0, ...centerColumn.map((point) => point[1]));
    return `M${x} 0V${Math.round(y + (top + 0.03) * size)}`;
  });
  return {
    elements: [BOTTOM_TRIM, { type: 'rule', path: threads.join(''), surface: 'base' }, ...pendants],
    textAreas: [{ box: { x: 110, y: 750, width: 780, height: 530 } }],
  };
};

const CLOTHESLINES = ['M-10 70 Q500 190 1010 50', 'M-10 420 Q500 550 1010 440'];
const PENDANTS_PER_LINE = 3;

/** Six subjects on two lines above the text. Requires `pendants`. */
export const arrangeClothesline: Layout = (context) => {
  const size = 310;
  const pendants = CLOTHESLINES.map(samplePath).flatMap((line, lineIndex) =>
    mapRange(PENDANTS_PER_LINE, (index, fraction): MotifElement => {
      const subject = getThemeSubject(
        context.theme,
        'pendants',
        lineIndex * PENDANTS_PER_LINE + index,
      );
      const position = 0.19 + fraction * 0.62;
      const rotation = getAngleAt(line, position) - 90;
      const drop = (getFootprint(subject).height * size) / 2 - 30;
      const center = offsetPolar(getPointAt(line, position), rotation + 180, drop);
      return { type: 'motif', subject, center, size, rotation };
    }),
  );
  const fillers = scatterFillers(context, {
    area: { x: 40, y: 40, width: 920, height: 700 },
    obstacles: pendants,
  });
  return {
    elements: [
      BOTTOM_TRIM,
      { type: 'rule', path: CLOTHESLINES.join(''), surface: 'base' },
      ...fillers,
      ...pendants,
    ],
    textAreas: [{ box: { x: 100, y: 815, width: 800, height: 475 } }],
  };
};

/** The primary subject and two ground subjects float on the sea; focal subjects swim in it. */
export const arrangeSeascape: Layout = (context) => {
  const { theme } = context;
  const formatWaves = (y: number, phase: number): string =>
    formatBand(y, { count: 7, depth: 56, phase });
  const floating = [
    fitMotif(
      getThemeSubject(theme, 'groundSubjects', 0),
      { x: 10, y: 850, width: 290, height: 290 },
      { isGrounded: true },
    ),
    fitMotif(
      getThemeSubject(theme, 'groundSubjects', 1),
      { x: 770, y: 930, width: 200, height: 210 },
      { isGrounded: true },
    ),
    fitMotif(
      theme.primarySubject,
      { x: 280, y: 560, width: 500, height: 580 },
      { isGrounded: true },
    ),
  ];
  const swimming = mapRange(5, (index, fraction) =>
    placeTilted(context, {
      subject: getItem(theme.focalSubjects, index),
      center: [110 + fraction * 780, index % 2 ? 1325 : 1295],
      size: index % 2 ? 120 : 165,
    }),
  );
  const fillers = scatterFillers(context, {
    area: { x: 60, y: 610, width: 880, height: 270 },
    obstacles: floating,
  });
  return {
    elements: [
      ...fillers,
      { type: 'wash', path: formatWaves(1010, 0.3), role: 'paleFoliage' },
      ...floating,
      { type: 'wash', path: formatWaves(1090, 0.7), role: 'contrast' },
      { type: 'panel', path: formatWaves(1180, 0.2), surface: 'band' },
      ...swimming,
    ],
    textAreas: [{ box: { x: 90, y: 70, width: 820, height: 480 } }],
  };
};

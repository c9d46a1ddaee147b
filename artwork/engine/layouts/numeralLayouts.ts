// Layouts around a large numeral that shows `context.age`.
import {
  getDistance,
  insetBox,
  mapRange,
  offsetPolar,
  transformPoints,
  type Point,
} from '@/artwork/engine/core/geometry';
import { createRays, scatterDots } from './backgrounds';
import { placeStandingRow, surroundMotifs } from './groups';
import { CARD, type Layout, type MotifElement } from './layout';
import { createMask, type Mask } from './mask';
import { createNumeral, formatContours } from './numeral';
import {
  formatBand,
  formatCircle,
  formatNotchedRectangle,
  formatRectangle,
  formatScallopedCircle,
} from './outlines';
import { clearTextBox, fitMotif, placeCluster } from './placement';
import { createPatternTiers, scatterMotifs } from './scatter';

/** A polka-dot numeral on a sunburst between two subjects. Requires `age`; prefers `groundSubjects`. */
export const arrangeStandingNumeral: Layout = (context) => {
  const { theme } = context;
  const { path, contours, bounds } = createNumeral(context, {
    fontId: 'LilitaOne_400Regular',
    box: { x: 110, y: 130, width: 780, height: 780 },
    isGrounded: true,
  });
  const isInside = createMask(path, 17);
  const isNear = createMask(path, -34);
  const dots = mapRange(210, (index): Point => {
    const row = Math.floor(index / 14);
    return [60 + (index % 14) * 68 + (row % 2) * 34, 140 + row * 56];
  }).filter(isInside);
  const width = Math.max(250, Math.min(340, bounds.x + 110));
  const height = width * 1.25;
  const motifs = [
    fitMotif(
      theme.primarySubject,
      { x: 988 - width, y: 955 - height, width, height },
      { isGrounded: true },
    ),
    ...placeStandingRow(theme, {
      box: { x: 15, y: 955 - width, width: width * 0.9, height: width },
      count: 1,
    }),
  ];
  const area = { x: 25, y: 25, width: 950, height: 720 };
  const mask: Mask = (point) => !isNear(point);
  const floating = scatterMotifs(context, {
    area,
    boundary: area,
    mask,
    obstacles: motifs,
    minSpacing: 270,
    tiers: [{ subjects: [...theme.focalSubjects].reverse(), size: 175, maxCount: 4 }],
  });
  return {
    elements: [
      createRays([500, 540]),
      { type: 'panel', path: 'M-10 905Q500 850 1010 905V1410H-10Z', surface: 'band' },
      {
        type: 'fill',
        path: formatContours(
          contours.map((contour) => transformPoints(contour, { offset: [18, 14] })),
        ),
        role: 'accent',
      },
      { type: 'fill', path, role: 'primary' },
      {
        type: 'fill',
        path: dots.map((center) => formatCircle(center, 10)).join(''),
        role: 'cream',
      },
      ...surroundMotifs(context, [...floating, ...motifs], { area, mask }),
    ],
    textAreas: [{ box: { x: 80, y: 985, width: 840, height: 370 }, surface: 'band' }],
  };
};

/** A numeral cut out of the card, through which a pattern shows; faint in foil. Requires `age`. */
export const arrangeDieCutNumeral: Layout = (context) => {
  const { path, bounds } = createNumeral(context, {
    fontId: 'LilitaOne_400Regular',
    box: { x: 55, y: 90, width: 890, height: 810 },
    maxStretch: 1.25,
  });
  const isNear = createMask(path, -22);
  // Counter-clockwise, so that the numeral is a hole under the nonzero fill rule.
  const cover = 'M-10 -10V1410H1010V-10Z';
  return {
    elements: [
      { type: 'panel', path: formatRectangle(insetBox(bounds, -10)), surface: 'inset' },
      ...scatterMotifs(context, {
        area: bounds,
        mask: createMask(path, -36),
        tiers: createPatternTiers(context.theme, 185),
        minSpacing: 62,
      }),
      { type: 'panel', path: cover + path, surface: 'base' },
      { type: 'rule', path, surface: 'base' },
      ...scatterDots(context, {
        obstacles: [],
        area: { x: 25, y: 25, width: 950, height: 900 },
        mask: (point) => !isNear(point),
      }),
      { type: 'panel', path: formatBand(1360), surface: 'band' },
    ],
    textAreas: [{ box: { x: 90, y: 950, width: 820, height: 365 }, surface: 'base' }],
  };
};

/** A serif numeral with two sprays on its strokes, in a thin frame. Requires `age` and `sprigs`. */
export const arrangeFloralNumeral: Layout = (context) => {
  const box = { x: 110, y: 985, width: 780, height: 345 };
  const { path, contours, bounds } = createNumeral(context, {
    fontId: 'Fraunces_600SemiBold',
    box: { x: 130, y: 140, width: 740, height: 730 },
    maxStretch: 1.08,
  });
  const findNearestPoint = (target: Point): Point =>
    contours
      .flat()
      .reduce((nearest, point) =>
        getDistance(point, target) < getDistance(nearest, target) ? point : nearest,
      );
  // Two digits have thinner strokes, which a large spray would hide.
  const size = String(context.age).length > 1 ? 155 : 195;
  const motifs = clearTextBox(
    [
      ...placeCluster(context, {
        center: offsetPolar(findNearestPoint([bounds.x, bounds.y + bounds.height]), 215, 30),
        size,
        directions: [-28, 98],
      }),
      ...placeCluster(context, {
        center: offsetPolar(findNearestPoint([bounds.x + bounds.width, bounds.y]), 50, 25),
        size: size * 0.82,
        directions: [-62, 140],
      }),
    ],
    box,
  );
  // Sprigs lie behind the numeral, so that it stays legible.
  const isSprig = ({ subject }: MotifElement): boolean =>
    context.theme.sprigs?.includes(subject) ?? false;
  return {
    elements: [
      { type: 'rule', path: formatNotchedRectangle(insetBox(CARD, 36)), surface: 'base' },
      ...motifs.filter(isSprig),
      { type: 'ink', path, surface: 'base' },
      ...motifs.filter((motif) => !isSprig(motif)),
    ],
    textAreas: [{ box }],
  };
};

/** An italic numeral on a scalloped disc within a tossed pattern, above a band. Requires `age`. */
export const arrangeDiscNumeral: Layout = (context) => {
  const center: Point = [500, 480];
  const { path } = createNumeral(context, {
    fontId: 'Fraunces_900Black_Italic',
    box: { x: 245, y: 220, width: 510, height: 520 },
  });
  return {
    elements: [
      ...scatterMotifs(context, {
        area: { ...CARD, height: 950 },
        tiers: createPatternTiers(context.theme, 230),
        mask: (point) => getDistance(point, center) > 330,
      }),
      { type: 'panel', path: formatBand(970), surface: 'band' },
      { type: 'panel', path: formatScallopedCircle(center, 362), surface: 'label' },
      { type: 'rule', path: formatCircle(center, 344), surface: 'label' },
      { type: 'ink', path, surface: 'label' },
    ],
    textAreas: [{ box: { x: 80, y: 1005, width: 840, height: 350 }, surface: 'band' }],
  };
};

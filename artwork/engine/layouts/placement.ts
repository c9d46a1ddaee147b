import {
  containsPoint,
  insetBox,
  mapRange,
  offsetPolar,
  transformPoints,
  type Point,
  type Polyline,
  type Transform,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Subject } from '@/artwork/engine/techniques/subject';
import type { Box } from '@/domain/design';
import { getFootprint } from './footprint';
import { CARD, type LayoutContext, type MotifElement, type Theme } from './layout';

/** Covers the sampling error of a footprint. */
const TEXT_CLEARANCE = 12;
const MAX_CLUSTER_TILT = 35;

/** Returns item `index` of an optional list of `theme`, wrapping `index` modulo its length. */
export function getThemeSubject(
  theme: Theme,
  list: 'sprigs' | 'pendants' | 'groundSubjects',
  index: number,
): Subject {
  const subjects = theme[list];
  if (!subjects) throw new Error(`The layout requires theme.${list}, which is undefined`);
  return getItem(subjects, index);
}

function getMotifTransform({ center, size, rotation, isFlipped }: MotifElement): Transform {
  return { offset: center, scale: size, rotation, isFlipped };
}

export function getCoveredPoints(motif: MotifElement): Polyline {
  return transformPoints(getFootprint(motif.subject).points, getMotifTransform(motif));
}

/** Tests a sparse subset of the covered points first, which finds most collisions. */
export function coversAnyPoint(motif: MotifElement, isMatch: (point: Point) => boolean): boolean {
  const { sparsePoints, points } = getFootprint(motif.subject);
  const transform = getMotifTransform(motif);
  return [sparsePoints, points].some((subset) => transformPoints(subset, transform).some(isMatch));
}

export function mirrorMotif(motif: MotifElement): MotifElement {
  return {
    ...motif,
    center: [CARD.width - motif.center[0], motif.center[1]],
    rotation: -(motif.rotation ?? 0),
    isFlipped: !motif.isFlipped,
  };
}

/** Scales `subject` to fit `box`, centred, or on the bottom edge when `isGrounded`. */
export function fitMotif(subject: Subject, box: Box, { isGrounded = false } = {}): MotifElement {
  const { width, height } = getFootprint(subject);
  const size = Math.min(box.width / width, box.height / height);
  const offsetY = isGrounded ? box.height - (size * height) / 2 : box.height / 2;
  return { type: 'motif', subject, size, center: [box.x + box.width / 2, box.y + offsetY] };
}

/** Places sprig number `index` of the theme with its stem end at `base`. */
export function placeSprig(
  { theme }: LayoutContext,
  { index, base, angle, size }: { index: number; base: Point; angle: number; size: number },
): MotifElement {
  return {
    type: 'motif',
    subject: getThemeSubject(theme, 'sprigs', index),
    center: offsetPolar(base, angle, size * 0.46),
    size,
    rotation: angle,
    isFlipped: index % 2 === 1,
  };
}

export function placeTilted(
  { random }: LayoutContext,
  motif: Pick<MotifElement, 'subject' | 'center' | 'size'>,
): MotifElement {
  const rotation = random.getJitter(Math.min(MAX_CLUSTER_TILT, motif.subject.maxTilt));
  return { type: 'motif', ...motif, rotation };
}

/** Fans sprigs out along each of `directions`, behind one focal subject each and a central one. */
export function placeCluster(
  context: LayoutContext,
  { center, size, directions }: { center: Point; size: number; directions: number[] },
): MotifElement[] {
  const { theme, random } = context;
  const sprigs = directions.flatMap((direction, directionIndex) =>
    [-62, 60, -32, 30, -8, 10].map((spread, index) => {
      const reach = 1 - Math.abs(spread) / 75;
      return placeSprig(context, {
        index: index + directionIndex,
        base: offsetPolar(center, direction, size * reach * 0.62),
        angle: direction + spread + random.getJitter(6),
        size: size * (0.92 + reach * 0.3),
      });
    }),
  );
  const sideMotifs = directions.map((direction, index) =>
    placeTilted(context, {
      subject: getItem(theme.focalSubjects, index + 1),
      center: offsetPolar(center, direction, size * 0.66),
      size: size * 0.68,
    }),
  );
  const fillers = directions.flatMap((direction) =>
    [-1, 1].map((side, index) =>
      placeTilted(context, {
        subject: getItem(theme.fillers, index),
        center: offsetPolar(center, direction + side * 26, size * (0.88 + side * 0.14)),
        size: size * (0.26 - index * 0.07),
      }),
    ),
  );
  const subject = getItem(theme.focalSubjects, 0);
  return [...sprigs, ...sideMotifs, placeTilted(context, { subject, center, size }), ...fillers];
}

/** Returns the `motifs` that stay clear of `textBox`. */
export function clearTextBox(motifs: MotifElement[], textBox: Box): MotifElement[] {
  const excludedBox = insetBox(textBox, -TEXT_CLEARANCE);
  return motifs.filter(
    (motif) => !getCoveredPoints(motif).some((point) => containsPoint(excludedBox, point)),
  );
}

/** Places two mirrored branches up the sides of `oval`, joined by a cluster at its bottom. */
export function placeLaurel(context: LayoutContext, oval: Box): MotifElement[] {
  const branch = mapRange(10, (index, fraction) => {
    const angle = 305 - fraction * 110;
    const [x, y] = offsetPolar([0.5, 0.5], angle, 0.54);
    return placeSprig(context, {
      index,
      base: [oval.x + x * oval.width, oval.y + y * oval.height],
      angle: angle + (index % 2 ? 58 : 86),
      size: 240,
    });
  });
  return [
    ...branch,
    ...branch.map(mirrorMotif),
    ...placeCluster(context, {
      center: [CARD.width / 2, oval.y + oval.height],
      size: 205,
      directions: [-76, 76],
    }),
  ];
}

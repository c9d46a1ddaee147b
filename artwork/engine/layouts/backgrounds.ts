// Printed shapes that lie behind the motifs.
import {
  containsPoint,
  getBounds,
  getDistance,
  insetBox,
  mapRange,
  offsetPolar,
  type Point,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { formatPoints } from '@/artwork/engine/core/svg';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import type { Box } from '@/domain/design';
import {
  CARD,
  type FillElement,
  type LayoutContext,
  type LayoutElement,
  type MotifElement,
} from './layout';
import type { Mask } from './mask';
import { formatCircle, formatRectangle } from './outlines';
import { getCoveredPoints } from './placement';

export const BRIGHT_ROLES: PaletteRole[] = ['primary', 'accent', 'contrast', 'secondary'];

/** Cycles `paths` through `roles`, with one element for each role. */
export function createFills(
  paths: string[],
  { roles = BRIGHT_ROLES, isPale = false } = {},
): FillElement[] {
  return roles.slice(0, paths.length).map((role, roleIndex) => ({
    type: 'fill',
    path: paths.filter((_, index) => index % roles.length === roleIndex).join(''),
    role,
    isPale,
  }));
}

export function createStripes(): LayoutElement {
  const stripes = mapRange(10, (index) =>
    formatRectangle({ ...CARD, x: 25 + index * 100, width: 50 }),
  );
  return { type: 'tint', path: stripes.join('') };
}

export function createGingham(): LayoutElement[] {
  const pitch = CARD.width / 12.5;
  const columns = mapRange(13, (index) =>
    formatRectangle({ ...CARD, x: index * pitch, width: pitch / 2 }),
  );
  const rows = mapRange(18, (index) =>
    formatRectangle({ ...CARD, y: index * pitch, height: pitch / 2 }),
  );
  return [columns, rows].map((paths) => ({ type: 'tint', path: paths.join('') }));
}

export function createRays(center: Point, length = 900): LayoutElement {
  const rays = mapRange(18, (index) => {
    const corners = [-5, 5].map((spread) => offsetPolar(center, index * 20 + spread, length));
    return `${formatPoints([center, ...corners])}Z`;
  });
  return { type: 'tint', path: rays.join('') };
}

interface DotOptions {
  area: Box;
  obstacles: MotifElement[];
  textBox?: Box;
  mask?: Mask;
}

const DOTS = { attemptCount: 500, maxCount: 64, spacing: 58, motifClearance: 22 };

/** Scatters coloured dots in the gaps between `obstacles`, in at most four layers. */
export function scatterDots(
  { random }: LayoutContext,
  { area, obstacles, textBox, mask = () => true }: DotOptions,
): FillElement[] {
  const footprints = obstacles.map(getCoveredPoints).map((points) => ({
    points,
    bounds: insetBox(getBounds(points), -DOTS.motifClearance),
  }));
  const centers: Point[] = [];
  for (let attempt = 0; attempt < DOTS.attemptCount && centers.length < DOTS.maxCount; attempt++) {
    const center: Point = [
      random.getNumber(area.x, area.x + area.width),
      random.getNumber(area.y, area.y + area.height),
    ];
    const clearance = insetBox(
      { x: center[0], y: center[1], width: 0, height: 0 },
      -DOTS.motifClearance,
    );
    const isBlocked =
      !mask(center) ||
      (textBox !== undefined && containsPoint(insetBox(textBox, -24), center)) ||
      centers.some((other) => getDistance(other, center) < DOTS.spacing) ||
      footprints.some(
        ({ points, bounds }) =>
          containsPoint(bounds, center) && points.some((point) => containsPoint(clearance, point)),
      );
    if (!isBlocked) centers.push(center);
  }
  return createFills(
    centers.map((center, index) => formatCircle(center, getItem([5, 9, 7], index))),
  );
}

/** Returns a label with a rule inside its edge. */
export function createRuledLabel(formatOutline: (box: Box) => string, box: Box): LayoutElement[] {
  return [
    { type: 'panel', path: formatOutline(box), surface: 'label' },
    { type: 'rule', path: formatOutline(insetBox(box, 18)), surface: 'label' },
  ];
}

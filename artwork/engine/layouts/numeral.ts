import { getBounds, getDistance, type Polyline } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { formatPoints } from '@/artwork/engine/core/svg';
import { getGlyphContours, type Lettering } from '@/artwork/engine/lettering';
import type { Box } from '@/domain/design';
import type { LayoutContext } from './layout';

interface NumeralOptions {
  fontId: Lettering['fontId'];
  box: Box;
  /** The largest ratio of the horizontal scale to the vertical scale. */
  maxStretch?: number;
  /** Aligns the numeral with the bottom edge of `box` instead of its centre. */
  isGrounded?: boolean;
}

interface Numeral {
  path: string;
  contours: Polyline[];
  bounds: Box;
}

/** Two digits are condensed to this ratio before their height is reduced. */
const MIN_STRETCH = 0.8;
const MAX_DEVIATION = 0.4;

/** Removes points with the Ramer-Douglas-Peucker algorithm. */
function simplifyLine(line: Polyline): Polyline {
  const start = getItem(line, 0);
  const end = getItem(line, -1);
  const length = getDistance(start, end);
  const deviations = line.map(([x, y]) =>
    length < 1
      ? getDistance(start, [x, y])
      : Math.abs((end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0])) /
        length,
  );
  const index = deviations.indexOf(Math.max(...deviations));
  if (getItem(deviations, index) <= MAX_DEVIATION || index === line.length - 1) return [start, end];
  return [...simplifyLine(line.slice(0, index + 1)), ...simplifyLine(line.slice(index)).slice(1)];
}

export const formatContours = (contours: Polyline[]): string =>
  contours.map((contour) => `${formatPoints(contour)}Z`).join('');

/** Fits the digits of `context.age` into `box`. Outer contours run clockwise. */
export function createNumeral(
  { age }: LayoutContext,
  { fontId, box, maxStretch = 1, isGrounded = false }: NumeralOptions,
): Numeral {
  if (age === undefined) throw new Error('The layout requires context.age, which is undefined');
  const glyphContours = getGlyphContours({
    text: String(age),
    fontId,
    fontSize: 1000,
    x: 0,
    y: 0,
  }).flat();
  const source = getBounds(glyphContours.flat());
  const scaleY = Math.min(box.height / source.height, box.width / source.width / MIN_STRETCH);
  const scaleX = Math.min(scaleY * maxStretch, box.width / source.width);
  const width = source.width * scaleX;
  const height = source.height * scaleY;
  const bounds = {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / (isGrounded ? 1 : 2),
    width,
    height,
  };
  const contours = glyphContours.map((contour) =>
    simplifyLine(
      contour.map(([x, y]) => [
        bounds.x + (x - source.x) * scaleX,
        bounds.y + (y - source.y) * scaleY,
      ]),
    ),
  );
  return { path: formatContours(contours), contours, bounds };
}

import type { Part } from '@/artwork/engine/characters/drawing';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Point, Transform } from '@/artwork/engine/core/geometry';

/** Returns the path of the rectangle with these opposite corners. */
export function formatPanel([left, top]: Point, [right, bottom]: Point): string {
  return `M${left},${top}H${right}V${bottom}H${left}Z`;
}

/** A band across the full width of the card. */
export function createCardBand({
  top,
  bottom,
  color,
}: {
  top: number;
  bottom: number;
  color: string;
}): Part {
  return { shape: formatPanel([-20, top], [1020, bottom]), fill: color };
}

/** Returns one transform for each `x,y,scale` point. */
export function parseCopies(points: string): Transform[] {
  return parseSpline(points).map(({ point, size }) => ({ offset: point, scale: size }));
}

import type { Point, Transform } from '@/artwork/engine/core/geometry';
import type { Shape } from './shapes';

export interface PartTransform extends Transform {
  /** Multiplies `scale` per axis. */
  stretch?: Point;
}

interface BasePart extends PartTransform {
  opacity?: number;
  /** Draws the part once per item. The part's own transform applies to all copies together. */
  copies?: readonly Transform[];
}

/** A filled shape, or the union of a list of shapes. */
export interface FillPart extends BasePart {
  shape: Shape | Shape[];
  /** A colour, or the stops of a gradient from top to bottom. */
  fill: string | { gradient: readonly string[] };
  /** The width of the stippled shadow inside the lower left edge. Requires a plain `fill`. */
  shadowWidth?: number;
  /** The width of the stippled highlight inside the top edge. Requires a plain `fill`. */
  highlightWidth?: number;
  /** Dissolves the edge into stipple over this distance. */
  edgeBlur?: number;
  /** Expands the shape by this distance, which rounds its corners. */
  outset?: number;
  /** Drawn over the fill and clipped to the shape. */
  markings?: Drawing;
}

/** One or more stroked lines. A spline stays open. */
export interface StrokePart extends BasePart {
  line: Shape | Shape[];
  stroke: string;
  width: number;
  dashArray?: string;
}

interface GroupPart extends BasePart {
  parts: Drawing;
}

export type Part = FillPart | StrokePart | GroupPart;

/** Named parts, painted in declaration order. A `false` or `undefined` part is skipped. */
export type Drawing = { readonly [name: string]: Part | Part[] | false | undefined };

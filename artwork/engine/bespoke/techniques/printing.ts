import { getExtent } from '@/artwork/engine/bespoke/curves';
import {
  applyFilter,
  combineImages,
  createGreyNoise,
  roughenSource,
} from '@/artwork/engine/bespoke/filters';
import {
  applyClip,
  applyTransform,
  BLACK,
  fillCanvas,
  fillCircle,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  mapRange,
  transformPoints,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';

/** What one shape adds to the plate of each ink. Black prints, and white removes earlier marks. */
export type Separation<InkName extends string> = Partial<Record<InkName, Markup>>;

export interface Ink {
  color: string;
  /** The offset of the plate from its exact position. */
  misregistration: Point;
  noiseSeed: number;
  grainFrequency: number;
  /** Higher values let more paper show through solid areas. */
  grainStrength: number;
  edgeRoughness: number;
  /** The steepness of the threshold between ink and paper. */
  contrast: number;
}

const ROLLER_MOTTLE = 0.3;

export function getPlate<InkName extends string>(
  separations: readonly Separation<InkName>[],
  inkName: InkName,
): Markup {
  return separations.map((separation) => separation[inkName] ?? []);
}

/** Overprints the greyscale `plate` in `ink`. Thresholding it against noise gives the grain. */
export function printPlate(context: PaintContext, ink: Ink, plate: Markup): Markup {
  const { noiseSeed, grainStrength, contrast } = ink;
  const primitives = [
    roughenSource(ink.edgeRoughness, { frequency: 0.11, octaveCount: 2, seed: noiseSeed }),
    '<feGaussianBlur stdDeviation=".6"/>',
    '<feComposite in2="SourceGraphic" result="plate"/>',
    '<feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 -6 0 0 0 6" result="inkedArea"/>',
    createGreyNoise('grain', {
      frequency: ink.grainFrequency,
      octaveCount: 2,
      seed: noiseSeed + 1,
    }),
    createGreyNoise('roller', { frequency: [0.012, 0.004], octaveCount: 2, seed: noiseSeed + 2 }),
    combineImages('threshold', {
      inputs: ['grain', 'roller'],
      first: 1,
      second: ROLLER_MOTTLE,
      offset: -ROLLER_MOTTLE / 2,
    }),
    combineImages('dithered', {
      inputs: ['plate', 'threshold'],
      first: 1,
      second: grainStrength,
      offset: -grainStrength / 2,
    }),
    `<feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 ${-contrast} 0 0 0 ${contrast * 0.45 + 0.5}" result="coverage"/>`,
    `<feFlood flood-color="${ink.color}" flood-opacity=".97"/>`,
    '<feComposite in2="coverage" operator="in"/>',
    '<feComposite in2="inkedArea" operator="in"/>',
  ];
  return applyFilter(context, { primitives, blendMode: 'multiply' }, [
    fillCanvas(WHITE),
    applyTransform({ offset: ink.misregistration }, plate),
  ]);
}

/** Fills `outline` with a grid of black dots whose area is proportional to `getDensity`. */
export function drawHalftone(
  context: PaintContext,
  outline: Polyline,
  {
    angle,
    pitch,
    getDensity,
  }: { angle: number; pitch: number; getDensity: (point: Point) => number },
): Markup {
  const extent = getExtent(outline);
  const rowCount = Math.ceil((extent.radius * 2 * Math.SQRT2) / pitch);
  const grid = mapRange(rowCount, (row) =>
    mapRange(rowCount, (column): Point => [column - rowCount / 2, row - rowCount / 2]),
  ).flat();
  const dots = transformPoints(grid, { offset: extent.center, rotation: angle, scale: pitch })
    .filter((center) => getDensity(center) > 0.04)
    .map((center) =>
      fillCircle({ center, radius: pitch * 0.58 * Math.sqrt(getDensity(center)) }, BLACK),
    );
  return applyClip(context, outline, dots);
}

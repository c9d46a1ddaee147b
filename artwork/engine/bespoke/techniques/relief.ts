import {
  applyFilter,
  combineImages,
  lightSurface,
  remapChannels,
} from '@/artwork/engine/bespoke/filters';
import { fillCanvas, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';

export interface Elevation {
  /** The blur radius of the cast shadow, which also sets its offset. */
  height: number;
  shadowColor: string;
  shadowOpacity: number;
  /** The opacity of the highlight on the upper left edges. */
  rimOpacity?: number;
}

/** The grey of undisturbed paper in a height map. Lighter greys are raised. */
const PAPER_LEVEL = '#404040';

/** Lifts `markup` off the surface with a lit edge, a contact shadow and a cast shadow. */
export function applyElevation(
  context: PaintContext,
  { height, shadowColor, shadowOpacity, rimOpacity = 0.6 }: Elevation,
  markup: Markup,
): Markup {
  const primitives = [
    `<feGaussianBlur in="SourceAlpha" stdDeviation="${height}"/>`,
    `<feOffset dx="${height * 0.4}" dy="${height * 0.45}" result="cast"/>`,
    '<feGaussianBlur in="SourceAlpha" stdDeviation="1.2"/>',
    '<feOffset dx="1" dy="1.5" result="contact"/>',
    combineImages('shadowAlpha', {
      inputs: ['cast', 'contact'],
      first: shadowOpacity,
      second: 0.3,
    }),
    `<feFlood flood-color="${shadowColor}"/>`,
    '<feComposite in2="shadowAlpha" operator="in" result="shadow"/>',
    '<feOffset in="SourceAlpha" dx="1" dy="1.5" result="shifted"/>',
    '<feComposite in="SourceAlpha" in2="shifted" operator="out" result="rimAlpha"/>',
    `<feFlood flood-color="#fff" flood-opacity="${rimOpacity}"/>`,
    '<feComposite in2="rimAlpha" operator="in" result="rim"/>',
    '<feMerge><feMergeNode in="shadow"/><feMergeNode in="SourceGraphic"/><feMergeNode in="rim"/></feMerge>',
  ];
  return applyFilter(context, { primitives, region: 'boundingBox' }, markup);
}

/** Shades the paper behind it as if it were embossed with the greyscale `heightMap`. */
export function applyEmboss(context: PaintContext, heightMap: Markup): Markup {
  const primitives = [
    '<feColorMatrix type="luminanceToAlpha" result="map"/>',
    '<feGaussianBlur stdDeviation="1.2" result="bevel"/>',
    '<feGaussianBlur in="map" stdDeviation="4" result="dome"/>',
    combineImages('height', { inputs: ['bevel', 'dome'], first: 0.55, second: 0.45 }),
    lightSurface(8),
    remapChannels('warmShadows', {
      red: '.37 .435 .5 .85 1',
      green: '.345 .42 .5 .85 1',
      blue: '.32 .405 .5 .85 1',
    }),
  ];
  return applyFilter(context, { primitives, blendMode: 'hard-light' }, [
    fillCanvas(PAPER_LEVEL),
    heightMap,
  ]);
}

/** Adds an inner shadow, so that `ink` looks pressed below the paper's surface. */
export function applyDeboss(context: PaintContext, ink: Markup): Markup {
  const primitives = [
    '<feGaussianBlur in="SourceAlpha" stdDeviation="1"/>',
    '<feOffset dx="1.5" dy="2" result="shifted"/>',
    '<feFlood flood-color="#0b1018" flood-opacity=".45"/>',
    '<feComposite in2="shifted" operator="out"/>',
    '<feComposite in2="SourceGraphic" operator="atop"/>',
  ];
  return applyFilter(context, { primitives, region: 'boundingBox' }, ink);
}

import {
  createRectangle,
  insetBox,
  type Polyline,
  type Transform,
} from '@/artwork/engine/core/geometry';
import { clipMarkup, fillPolygon, strokeLine, type GradientStop } from '@/artwork/engine/core/svg';
import { CARD_SIZE } from '@/domain/design';
import type { Circle } from './curves';
import type { PaintContext } from './paintContext';

/** SVG elements, nested to any depth and ordered from back to front. */
export type Markup = string | readonly Markup[];

export const WHITE = '#ffffff';
export const BLACK = '#000000';

/** The canvas plus a margin, so that displacement filters pull no blank pixels over its edges. */
export const BLEED_BOX = insetBox({ x: 0, y: 0, ...CARD_SIZE }, -20);
export const BLEED_OUTLINE = createRectangle(BLEED_BOX);

export function formatMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(formatMarkup).join('');
}

export function fillCanvas(color: string, opacity = 1): string {
  return fillPolygon(BLEED_OUTLINE, color, opacity);
}

export function fillCircle({ center: [x, y], radius }: Circle, color: string, opacity = 1): string {
  return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius.toFixed(2)}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function fillAndStroke(
  outline: Polyline,
  { fill, stroke = fill, width }: { fill: string; stroke?: string; width: number },
): Markup {
  return [
    fillPolygon(outline, fill),
    strokeLine(outline, { color: stroke, width, isClosed: true }),
  ];
}

export function createStops(colors: readonly string[]): GradientStop[] {
  return colors.map((color) => ({ color }));
}

/** Returns the stops of a gradient in which only the opacity of `color` changes. */
export function createFadeStops(color: string, opacities: readonly number[]): GradientStop[] {
  return opacities.map((opacity) => ({ color, opacity }));
}

export function applyClip(context: PaintContext, outline: Polyline, markup: Markup): string {
  return clipMarkup({ id: context.createId(), outline }, [formatMarkup(markup)]);
}

/** Dashes every stroke in `markup`. `lengths` alternates between dashes and gaps. */
export function applyDashes(lengths: readonly number[], markup: Markup): Markup {
  return [`<g stroke-dasharray="${lengths.join(' ')}">`, markup, '</g>'];
}

/** Moves `markup` in the same way that `transformPoints` moves points. */
export function applyTransform(
  { offset = [0, 0], rotation = 0, scale = 1, isFlipped = false }: Transform,
  markup: Markup,
): Markup {
  const scaleX = isFlipped ? -scale : scale;
  return [
    `<g transform="translate(${offset.join(' ')}) rotate(${rotation}) scale(${scaleX} ${scale})">`,
    markup,
    '</g>',
  ];
}

/** Reflects `markup` in the vertical centre line of the canvas. */
export function mirrorMarkup(markup: Markup): Markup {
  return applyTransform({ offset: [CARD_SIZE.width, 0], isFlipped: true }, markup);
}

import {
  addDefinition,
  createEdgeBlurFilter,
  createRimFilter,
  createVerticalGradient,
  type DefinitionMap,
} from './definitions';
import type { Drawing, FillPart, Part, PartTransform, StrokePart } from './drawing';
import { getHighlightColor, getShadowColor } from './palette';
import { formatShape } from './shapes';

const formatFillPaths = ({ shape }: FillPart): string =>
  [shape]
    .flat()
    .map((item) => `<path d="${formatShape(item, { isClosed: true })}"/>`)
    .join('');

function paintBaseFill(part: FillPart, definitions: DefinitionMap): string {
  const { fill, outset, edgeBlur } = part;
  const paint =
    typeof fill === 'string'
      ? fill
      : addDefinition(definitions, createVerticalGradient(fill.gradient));
  const attributes = [`fill="${paint}"`];
  if (outset)
    attributes.push(`stroke="${paint}" stroke-width="${outset * 2}" stroke-linejoin="round"`);
  if (edgeBlur)
    attributes.push(`filter="${addDefinition(definitions, createEdgeBlurFilter(edgeBlur))}"`);
  return `<g ${attributes.join(' ')}>${formatFillPaths(part)}</g>`;
}

function paintShading(part: FillPart, definitions: DefinitionMap): string {
  const { fill, shadowWidth, highlightWidth } = part;
  if (typeof fill !== 'string') return '';
  const paintRim = (color: string, shift: { dx: number; dy: number }): string => {
    const filter = addDefinition(definitions, createRimFilter(shift));
    return `<g fill="${color}" filter="${filter}">${formatFillPaths(part)}</g>`;
  };
  return [
    shadowWidth ? paintRim(getShadowColor(fill), { dx: shadowWidth * 0.7, dy: -shadowWidth }) : '',
    highlightWidth ? paintRim(getHighlightColor(fill), { dx: 0, dy: highlightWidth }) : '',
  ].join('');
}

function paintMarkings(part: FillPart, definitions: DefinitionMap): string {
  if (!part.markings) return '';
  const clipPath = addDefinition(definitions, {
    tagName: 'clipPath',
    children: [formatFillPaths(part)],
  });
  return `<g clip-path="${clipPath}">${paintDrawing(part.markings, definitions)}</g>`;
}

function paintStroke({ line, stroke, width, dashArray = 'none' }: StrokePart): string {
  const paths = [line].flat().map((shape) => formatShape(shape, { isClosed: false }));
  return `<path d="${paths.join('')}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dashArray}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function paintContent(part: Part, definitions: DefinitionMap): string {
  if ('parts' in part) return paintDrawing(part.parts, definitions);
  if ('line' in part) return paintStroke(part);
  return (
    paintBaseFill(part, definitions) +
    paintShading(part, definitions) +
    paintMarkings(part, definitions)
  );
}

function formatTransform(transform: PartTransform): string {
  const { offset: [x, y] = [0, 0], rotation = 0, scale = 1, isFlipped = false } = transform;
  const [stretchX, stretchY] = transform.stretch ?? [1, 1];
  const scaleX = (isFlipped ? -scale : scale) * stretchX;
  const scaleY = scale * stretchY;
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${rotation.toFixed(1)}) scale(${scaleX.toFixed(3)} ${scaleY.toFixed(3)})`;
}

function paintPart(part: Part, definitions: DefinitionMap): string {
  const content = paintContent(part, definitions);
  const copies = part.copies?.map(
    (copy) => `<g transform="${formatTransform(copy)}">${content}</g>`,
  );
  return `<g transform="${formatTransform(part)}" opacity="${part.opacity ?? 1}">${copies?.join('') ?? content}</g>`;
}

/** Returns SVG markup, and adds the filters, clip paths and gradients it uses to `definitions`. */
export function paintDrawing(drawing: Drawing, definitions: DefinitionMap): string {
  return Object.values(drawing)
    .flat()
    .map((part) => (part ? paintPart(part, definitions) : ''))
    .join('');
}

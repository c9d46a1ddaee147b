import { createHash } from 'node:crypto';
import { insetBox } from '@/artwork/engine/core/geometry';
import type { Box } from '@/domain/design';

/** An SVG element that other elements refer to by id. */
interface Definition {
  tagName: 'filter' | 'clipPath' | 'linearGradient';
  attributes?: string;
  children: string[];
}

/** The markup of one drawing's definitions, by id. */
export type DefinitionMap = Map<string, string>;

/** Stores `definition` under a hash of its content and returns its `url(#id)` reference. */
export function addDefinition(definitions: DefinitionMap, definition: Definition): string {
  const { tagName, attributes = '', children } = definition;
  const hash = createHash('sha256').update(JSON.stringify(definition)).digest('hex');
  const id = `${tagName}-${hash.slice(0, 12)}`;
  definitions.set(id, `<${tagName} id="${id}" ${attributes}>${children.join('')}</${tagName}>`);
  return `url(#${id})`;
}

export function createVerticalGradient(colors: readonly string[]): Definition {
  return {
    tagName: 'linearGradient',
    attributes: 'x2="0" y2="1"',
    children: colors.map(
      (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
    ),
  };
}

function createFilter(region: string, primitives: string[]): Definition {
  return {
    tagName: 'filter',
    attributes: `${region} color-interpolation-filters="sRGB"`,
    children: primitives,
  };
}

/** Converts the smooth alpha of the result named `ramp` into grain. */
const STIPPLE_PRIMITIVES = [
  '<feTurbulence type="fractalNoise" baseFrequency=".5" seed="4"/>',
  '<feComposite in="ramp" operator="in"/>',
  '<feComponentTransfer><feFuncA type="table" tableValues="0 .04 .42 .72 .85 .9 .9 .9 .9"/></feComponentTransfer>',
];

export function createEdgeBlurFilter(blur: number): Definition {
  return createFilter('x="-35%" y="-40%" width="170%" height="180%"', [
    `<feGaussianBlur stdDeviation="${blur}" result="ramp"/>`,
    ...STIPPLE_PRIMITIVES,
  ]);
}

/** Keeps the stippled rim of a shape that a copy shifted by (`dx`, `dy`) does not cover. */
export function createRimFilter({ dx, dy }: { dx: number; dy: number }): Definition {
  return createFilter('x="-15%" y="-15%" width="130%" height="130%"', [
    `<feOffset in="SourceAlpha" dx="${dx}" dy="${dy}"/>`,
    `<feGaussianBlur stdDeviation="${Math.abs(dy) * 0.6}" result="shifted"/>`,
    '<feComposite in="SourceGraphic" in2="shifted" operator="out" result="ramp"/>',
    ...STIPPLE_PRIMITIVES,
  ]);
}

/** The rough-edge filter samples pixels up to this far outside the image. */
const FILTER_MARGIN = 8;

function formatRegion(box: Box): string {
  const { x, y, width, height } = insetBox(box, -FILTER_MARGIN);
  return `filterUnits="userSpaceOnUse" x="${x}" y="${y}" width="${width}" height="${height}"`;
}

export function createRoughEdgeFilter(box: Box): Definition {
  return createFilter(formatRegion(box), [
    '<feTurbulence type="fractalNoise" baseFrequency=".07" numOctaves="2"/>',
    '<feDisplacementMap in="SourceGraphic" scale="3" xChannelSelector="R" yChannelSelector="G"/>',
  ]);
}

export function createPaperGrainFilter(box: Box): Definition {
  return createFilter(formatRegion(box), [
    '<feTurbulence type="fractalNoise" baseFrequency=".62" seed="9"/>',
    '<feColorMatrix values="0 0 0 0 1 0 0 0 0 .98 0 0 0 0 .92 .36 0 0 0 -.17"/>',
  ]);
}

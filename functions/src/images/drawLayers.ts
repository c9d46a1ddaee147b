import { join } from 'node:path';
import {
  CARD_SIZE,
  findPhotoLayer,
  type BitmapLayer,
  type Layer,
  type ShapeLayer,
} from '@/domain/design';
import { drawPhoto, drawSlotSurround, type PhotoImage } from './drawPhoto';
import { loadBitmapUri } from './layerBitmaps';

interface LayerOptions {
  assetDirectory: string;
  /** Output pixels per canvas unit. */
  scale: number;
  photo?: PhotoImage;
}

function isFullSize({ box, rotation }: BitmapLayer): boolean {
  return (
    !rotation &&
    box.x === 0 &&
    box.y === 0 &&
    box.width === CARD_SIZE.width &&
    box.height === CARD_SIZE.height
  );
}

/** Defines `file` as a unit square around the origin, with the pixels that its largest use needs. */
async function defineBitmap(
  file: string,
  layers: BitmapLayer[],
  { assetDirectory, scale }: LayerOptions,
): Promise<string> {
  const uses = layers.filter((layer) => layer.file === file);
  const uri = await loadBitmapUri({
    path: join(assetDirectory, 'layers', file),
    width: Math.round(Math.max(1, ...uses.map(({ box }) => box.width * scale))),
    height: Math.round(Math.max(1, ...uses.map(({ box }) => box.height * scale))),
  });
  // Nearest-neighbour sampling is exact for a pixel-aligned bitmap, and twice as fast as bicubic.
  const isPixelAligned = uses.every(isFullSize) && Number.isInteger(CARD_SIZE.height * scale);
  const rendering = isPixelAligned ? 'optimizeSpeed' : 'optimizeQuality';
  return `<image id="${file}" x="-0.5" y="-0.5" width="1" height="1" preserveAspectRatio="none" image-rendering="${rendering}" href="${uri}"/>`;
}

function drawBitmap(layer: BitmapLayer, index: number): string {
  const { file, box, rotation = 0, isFlipped, clipPath } = layer;
  const transforms = [
    `translate(${box.x + box.width / 2} ${box.y + box.height / 2})`,
    `rotate(${rotation})`,
    `scale(${isFlipped ? -box.width : box.width} ${box.height})`,
  ];
  const bitmap = `<use href="#${file}" transform="${transforms.join(' ')}"/>`;
  if (!clipPath) return bitmap;
  return `<clipPath id="clip-${index}"><path d="${clipPath}"/></clipPath><g clip-path="url(#clip-${index})">${bitmap}</g>`;
}

function drawShape({ path, fill = 'none', stroke, opacity = 1 }: ShapeLayer): string {
  const strokeAttributes = stroke
    ? `stroke="${stroke.color}" stroke-width="${stroke.width}" stroke-dasharray="${stroke.dashArray ?? 'none'}" stroke-linecap="round"`
    : '';
  return `<path d="${path}" fill="${fill}" opacity="${opacity}" ${strokeAttributes}/>`;
}

/** Embeds every bitmap once. */
async function defineBitmaps(layers: Layer[], options: LayerOptions): Promise<string> {
  const bitmapLayers = layers.filter((layer) => layer.type === 'bitmap');
  const files = [...new Set(bitmapLayers.map((layer) => layer.file))];
  const definitions = await Promise.all(
    files.map((file) => defineBitmap(file, bitmapLayers, options)),
  );
  return `<defs>${definitions.join('')}</defs>`;
}

function drawEachLayer(layers: Layer[], { photo, scale }: LayerOptions): Promise<string[]> {
  return Promise.all(
    layers.map(async (layer, index) => {
      switch (layer.type) {
        case 'bitmap':
          return drawBitmap(layer, index);
        case 'shape':
          return drawShape(layer);
        case 'photo':
          return photo ? drawPhoto(layer, photo, scale) : '';
      }
    }),
  );
}

/** Returns SVG markup of all layers. */
export async function drawLayers(layers: Layer[], options: LayerOptions): Promise<string> {
  const elements = await drawEachLayer(layers, options);
  return (await defineBitmaps(layers, options)) + elements.join('');
}

/** Returns SVG markup of what covers a photo that fills the slot's whole box. */
export async function drawOverlay(layers: Layer[], options: LayerOptions): Promise<string> {
  const slot = findPhotoLayer(layers);
  if (!slot) return '';
  const slotIndex = layers.indexOf(slot);
  const elements = await drawEachLayer(layers, options);
  return [
    await defineBitmaps(layers, options),
    drawSlotSurround(slot, elements.slice(0, slotIndex).join('')),
    ...elements.slice(slotIndex + 1),
  ].join('');
}

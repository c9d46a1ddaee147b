import { join } from 'node:path';
import { Path2D, type Canvas } from '@napi-rs/canvas';
import { findPhotoLayer, type BitmapLayer, type Layer, type ShapeLayer } from '@/domain/design';
import { rotateAroundCenter, toPixels, type CardContext } from './canvas';
import { drawPhoto, type PhotoImage } from './drawPhoto';
import { loadBitmap } from './layerBitmaps';

interface LayerOptions {
  assetDirectory: string;
  photo?: PhotoImage;
}

/** Covers the antialiased edge of a photo that is clipped only to the slot's box. */
const SURROUND_MARGIN = 6;

/** Loads each file once, with the pixels that its largest use needs. */
async function loadBitmaps(
  context: CardContext,
  layers: Layer[],
  assetDirectory: string,
): Promise<Map<string, Canvas>> {
  const bitmapLayers = layers.filter((layer) => layer.type === 'bitmap');
  const files = [...new Set(bitmapLayers.map((layer) => layer.file))];
  const entries = files.map(async (file) => {
    const boxes = bitmapLayers.filter((layer) => layer.file === file).map(({ box }) => box);
    const bitmap = await loadBitmap({
      path: join(assetDirectory, 'layers', file),
      width: toPixels(context, Math.max(...boxes.map(({ width }) => width))),
      height: toPixels(context, Math.max(...boxes.map(({ height }) => height))),
    });
    return [file, bitmap] as const;
  });
  return new Map(await Promise.all(entries));
}

function drawBitmap(context: CardContext, layer: BitmapLayer, bitmap: Canvas): void {
  const { box, rotation = 0, isFlipped, clipPath } = layer;
  if (clipPath) context.clip(new Path2D(clipPath));
  rotateAroundCenter(context, box, rotation);
  if (isFlipped) context.transform(-1, 0, 0, 1, 2 * box.x + box.width, 0);
  context.drawImage(bitmap, box.x, box.y, box.width, box.height);
}

function drawShape(context: CardContext, { path, fill, stroke, opacity = 1 }: ShapeLayer): void {
  const outline = new Path2D(path);
  context.globalAlpha = opacity;
  if (fill) {
    context.fillStyle = fill;
    context.fill(outline);
  }
  if (stroke) {
    context.strokeStyle = stroke.color;
    context.lineWidth = stroke.width;
    context.lineCap = 'round';
    context.setLineDash(stroke.dashArray?.split(' ').map(Number) ?? []);
    context.stroke(outline);
  }
}

export async function drawLayers(
  context: CardContext,
  layers: Layer[],
  { assetDirectory, photo }: LayerOptions,
): Promise<void> {
  const bitmaps = await loadBitmaps(context, layers, assetDirectory);
  for (const layer of layers) {
    context.save();
    if (layer.type === 'bitmap') drawBitmap(context, layer, bitmaps.get(layer.file) as Canvas);
    else if (layer.type === 'shape') drawShape(context, layer);
    else if (photo) await drawPhoto(context, layer, photo);
    context.restore();
  }
}

/** Draws what covers a photo that fills the slot's whole box. */
export async function drawOverlay(
  context: CardContext,
  layers: Layer[],
  options: LayerOptions,
): Promise<void> {
  const slot = findPhotoLayer(layers);
  if (!slot) return;
  const slotIndex = layers.indexOf(slot);
  const { x, y, width, height } = slot.box;
  await drawLayers(context, layers.slice(0, slotIndex), options);

  // Of the layers below the photo, only the part between the box and the clip path stays.
  context.save();
  rotateAroundCenter(context, slot.box, slot.rotation);
  context.globalCompositeOperation = 'destination-in';
  context.fillRect(
    x - SURROUND_MARGIN,
    y - SURROUND_MARGIN,
    width + 2 * SURROUND_MARGIN,
    height + 2 * SURROUND_MARGIN,
  );
  context.globalCompositeOperation = 'destination-out';
  context.fill(new Path2D(slot.clipPath));
  context.restore();

  await drawLayers(context, layers.slice(slotIndex + 1), options);
}

import { GENERATED_DIRECTORY } from '@/artwork/build/paths';
import { getContrastRatio } from '@/artwork/engine/core/color';
import {
  createRectangle,
  getBounds,
  insetBox,
  mapRange,
  transformPoints,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { CARD_SIZE, type Box, type Layer, type TextBlock } from '@/domain/design';
import type { SlotLayout } from '@/domain/textLayout';
import { renderCard } from '@/functions/src/images/renderCard';

interface PlacedSlot {
  slot: Pick<SlotLayout, 'bounds' | 'color'>;
  block: RotatedBox;
}

type RotatedBox = Pick<TextBlock, 'box' | 'rotation'>;

/** The side of one sampled pixel in canvas units, about half of a letter of the smallest text. */
const PIXEL_SIZE = 10;
const IMAGE_WIDTH = CARD_SIZE.width / PIXEL_SIZE;

function rotateWithBox(points: Polyline, { box, rotation }: RotatedBox): Polyline {
  if (!rotation) return points;
  const center: Point = [box.x + box.width / 2, box.y + box.height / 2];
  const centeredPoints = transformPoints(points, { offset: [-center[0], -center[1]] });
  return transformPoints(centeredPoints, { offset: center, rotation });
}

function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Drops the bitmaps that cannot affect a sampled pixel, which are most motifs and figures. */
function listBackgroundLayers(layers: Layer[], slots: PlacedSlot[]): Layer[] {
  const areas = slots.map(({ slot, block }) =>
    insetBox(getBounds(rotateWithBox(createRectangle(slot.bounds), block)), -PIXEL_SIZE),
  );
  return layers.filter((layer) => {
    if (layer.type !== 'bitmap') return true;
    const bounds = getBounds(rotateWithBox(createRectangle(layer.box), layer));
    return areas.some((area) => intersectsBox(area, bounds));
  });
}

async function renderPixels(layers: Layer[]): Promise<Buffer> {
  const art = await renderCard({
    design: { layers, textBlocks: [] },
    text: {},
    width: IMAGE_WIDTH,
    assetDirectory: GENERATED_DIRECTORY,
  });
  return art.raw().toBuffer();
}

/** Designs with the same layout and stock often have equal background layers. */
const pixelCache = new Map<string, Promise<Buffer>>();

function loadPixels(layers: Layer[]): Promise<Buffer> {
  const key = JSON.stringify(layers);
  const pixels = pixelCache.get(key) ?? renderPixels(layers);
  pixelCache.set(key, pixels);
  return pixels;
}

/** Returns a grid of canvas points over the slot, rotated with its block. */
function listSamplePoints({ slot: { bounds }, block }: PlacedSlot): Polyline {
  const listSteps = (start: number, length: number): number[] =>
    mapRange(Math.ceil(length / PIXEL_SIZE), (_, fraction) => start + fraction * length);
  const columns = listSteps(bounds.x, bounds.width);
  const points: Point[] = [];
  for (const y of listSteps(bounds.y, bounds.height)) for (const x of columns) points.push([x, y]);
  return rotateWithBox(points, block);
}

function listDistinctColors(pixels: Buffer, points: Polyline): string[] {
  const values = new Set<number>();
  for (const [x, y] of points) {
    const index = Math.floor(y / PIXEL_SIZE) * IMAGE_WIDTH + Math.floor(x / PIXEL_SIZE);
    values.add(pixels.readUIntBE(index * 3, 3));
  }
  return [...values].map((value) => `#${value.toString(16).padStart(6, '0')}`);
}

/** Returns, for each of `slots`, the lowest contrast between its colour and the pixels under it. */
export async function measureContrastRatios(
  layers: Layer[],
  slots: PlacedSlot[],
): Promise<number[]> {
  const pixels = await loadPixels(listBackgroundLayers(layers, slots));
  return slots.map((placedSlot) => {
    const colors = listDistinctColors(pixels, listSamplePoints(placedSlot));
    return Math.min(...colors.map((color) => getContrastRatio(placedSlot.slot.color, color)));
  });
}

import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { CARD_FONT_IDS, type CardFontId } from '@/domain/cardFonts';
import type { BitmapLayer, Layer } from '@/domain/design';
import { renderCard } from './renderCard';

const WIDTH = 100;
const [RED, BLUE, WHITE] = ['ff0000', '0000ff', 'ffffff'];
const assetDirectory = mkdtempSync(join(tmpdir(), 'render-card-'));

/** A square whose left half is red and whose right half is blue. */
const BITMAP: BitmapLayer = {
  type: 'bitmap',
  file: 'motifs/halves.webp',
  box: { x: 0, y: 0, width: 1000, height: 1000 },
};

/** A full-size bitmap whose left half is white and whose right half is transparent. */
const OVERLAY: BitmapLayer = {
  type: 'bitmap',
  file: 'motifs/overlay.webp',
  box: { x: 0, y: 0, width: 1000, height: 1400 },
};

beforeAll(async () => {
  mkdirSync(join(assetDirectory, 'layers/motifs'), { recursive: true });
  await sharp({ create: { width: 50, height: 100, channels: 3, background: 'red' } })
    .extend({ right: 50, background: 'blue' })
    .webp({ lossless: true })
    .toFile(join(assetDirectory, 'layers', BITMAP.file));
  await sharp({ create: { width: 50, height: 140, channels: 4, background: 'white' } })
    .extend({ right: 50, background: 'transparent' })
    .webp({ lossless: true })
    .toFile(join(assetDirectory, 'layers', OVERLAY.file));
});
afterAll(() => rmSync(assetDirectory, { recursive: true }));

/** Returns the colours in the top left and top right quarters of the bitmap's box. */
async function sampleLayers(layers: Layer[]): Promise<string[]> {
  const design = { layers, textBlocks: [] };
  const card = await renderCard({ design, text: {}, width: WIDTH, assetDirectory });
  const pixels = await card.raw().toBuffer();
  return [25, 75].map((x) => pixels.subarray((25 * WIDTH + x) * 3).toString('hex', 0, 3));
}

/** Returns the inked pixels of a title in a block that covers pixels 20 to 80 on both axes. */
async function findInk(title: string, fontId: CardFontId): Promise<{ x: number; y: number }[]> {
  const slot = { field: 'title', fontId, color: '#000000', fontSize: 90, lineHeight: 1.2 } as const;
  const box = { x: 200, y: 200, width: 600, height: 600 };
  const design = { layers: [], textBlocks: [{ box, align: 'center' as const, slots: [slot] }] };
  const card = await renderCard({ design, text: { title }, width: WIDTH, assetDirectory });
  return [...(await card.greyscale().raw().toBuffer())].flatMap((value, index) =>
    value < 220 ? [{ x: index % WIDTH, y: Math.floor(index / WIDTH) }] : [],
  );
}

test('a WebP layer is drawn in its box', async () => {
  expect(await sampleLayers([BITMAP])).toEqual([RED, BLUE]);
});

test('a layer is flipped first and then rotated clockwise', async () => {
  expect(await sampleLayers([{ ...BITMAP, isFlipped: true, rotation: 90 }])).toEqual([BLUE, BLUE]);
});

test('a clip path uses canvas coordinates', async () => {
  const layer = { ...BITMAP, isFlipped: true, clipPath: 'M0 0H500V1400H0Z' };
  expect(await sampleLayers([layer])).toEqual([BLUE, WHITE]);
});

test('a full-size layer keeps its transparency', async () => {
  expect(await sampleLayers([BITMAP, OVERLAY])).toEqual([WHITE, BLUE]);
});

test('a later shape covers an earlier layer', async () => {
  const shape = { type: 'shape', path: 'M500 0H1000V1400H500Z', fill: `#${RED}` } as const;
  expect(await sampleLayers([BITMAP, shape])).toEqual([RED, RED]);
});

test.each(['Mia', '🎉', '生日', 'ليلى'])('the title %s is drawn', async (title) => {
  expect((await findInk(title, 'Jost_500Medium')).length).toBeGreaterThan(20);
});

test('markup in the text is not interpreted', async () => {
  const ink = await findInk('</text><rect width="99" height="99"/>&', 'Jost_500Medium');
  expect(ink).not.toContainEqual({ x: 5, y: 5 });
});

test('characters that no font has leave no mark', async () => {
  expect(await findInk('\u{10000}\u{10001}', 'Jost_500Medium')).toEqual([]);
});

test('any mix of scripts is drawn inside its block, apart from the overhang of a swash', async () => {
  const overhangPixels = 4;
  const character = fc.integer({ min: 0x20, max: 0xe7f }).map((code) => String.fromCharCode(code));
  const title = fc.string({ unit: character, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(
    title,
    fc.constantFrom(...CARD_FONT_IDS),
    async (text, fontId) => {
      const distances = (await findInk(text, fontId)).flatMap(({ x, y }) => [x - 50, y - 50]);
      expect(Math.max(...distances.map(Math.abs))).toBeLessThanOrEqual(30 + overhangPixels);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

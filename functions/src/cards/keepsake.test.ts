import sharp from 'sharp';
import { renderKeepsake } from '@/functions/src/images/renderKeepsake';

/** Counts the horizontal bands of dark pixels on the inside of a keepsake, within its border. */
async function countTextLines(keepsake: Buffer) {
  const region = { left: 80, top: 1088, width: 560, height: 848 };
  const pixels = await sharp(keepsake).extract(region).greyscale().raw().toBuffer();
  const rowHasText = Array.from({ length: region.height }, (_, rowIndex) =>
    pixels
      .subarray(rowIndex * region.width, (rowIndex + 1) * region.width)
      .some((value) => value < 200),
  );
  return rowHasText.filter((hasText, rowIndex) => hasText && !rowHasText[rowIndex - 1]).length;
}

describe('the "Save this card" image of a poem', () => {
  it.each([14, 30])('keeps its %i lines', async (lineCount) => {
    const front = await sharp({
      create: { width: 720, height: 1008, channels: 3, background: 'white' },
    })
      .jpeg()
      .toBuffer();

    const keepsake = await renderKeepsake(front, {
      colors: { envelope: '#335544', accent: '#335544' },
      text: { footer: 'The moon is full\n'.repeat(lineCount) },
      assetDirectory: 'artwork/generated',
    });

    expect(await countTextLines(keepsake)).toBe(lineCount);
  });
});

import sharp from 'sharp';
import { formatArtwork } from './composition';
import { fillCanvas } from './markup';
import { paintRose } from './techniques/watercolourFlowers';

function formatRose(seed: string): string {
  const colors = { dark: '#b23f58', middle: '#e88f94', light: '#f9d2c6' };
  return formatArtwork({
    seed,
    paper: 'smooth',
    paint: (context) => paintRose(context, { center: [500, 700], radius: 90 }, colors),
  });
}

test('the same seed gives the same document', () => {
  expect(formatRose('first')).toBe(formatRose('first'));
});

test('another seed gives another document', () => {
  expect(formatRose('first')).not.toBe(formatRose('second'));
});

test('element ids are unique within a document', () => {
  const ids = formatRose('first').match(/ id="[^"]+"/g)!;
  expect(new Set(ids).size).toBe(ids.length);
});

test('paper grain keeps the mean brightness of the artwork', async () => {
  const svg = formatArtwork({ seed: 'grey', paper: 'cotton', paint: () => fillCanvas('#808080') });
  const { channels } = await sharp(Buffer.from(svg)).stats();
  expect(Math.abs(channels[0]!.mean - 128)).toBeLessThan(2);
});

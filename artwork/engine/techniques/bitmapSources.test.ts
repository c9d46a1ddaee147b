import { PALETTES } from '@/artwork/drawings/palettes';
import { lemon } from '@/artwork/drawings/subjects/citrus';
import { createMotifBitmap } from './bitmapSources';

const MOTIF = { subject: lemon, technique: 'gouache', palette: PALETTES.lemon } as const;

it.each([
  ['subject parts', { subject: { ...lemon, parts: lemon.parts.slice(1) } }],
  ['palette colours', { palette: { ...PALETTES.lemon, colors: PALETTES.grapefruit.colors } }],
  ['technique', { technique: 'linocut' as const }],
])('changes the fingerprint of a motif with its %s', (_, change) => {
  expect(createMotifBitmap({ ...MOTIF, ...change }).getFingerprint()).not.toBe(
    createMotifBitmap(MOTIF).getFingerprint(),
  );
});

it('keeps the fingerprint of a motif when only the title colour changes', () => {
  const palette = { ...PALETTES.lemon, titleColor: '#000000' };
  expect(createMotifBitmap({ ...MOTIF, palette }).getFingerprint()).toBe(
    createMotifBitmap(MOTIF).getFingerprint(),
  );
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { createLicensedDesign } from './licensedDesign';

const directory = mkdtempSync(join(tmpdir(), 'licensed-design-'));
const imagePath = join(directory, 'art.png');
const license = { credit: 'Art by Noor Haddad', expiresAt: '2028-01-01T00:00:00.000Z' };
const {
  definition,
  bitmaps: [bitmap],
} = createLicensedDesign({
  id: 'paper-boats',
  title: 'Paper Boats',
  altText: 'Paper boats on a pond',
  occasion: { kind: 'invitation', category: 'birthday' },
  collection: null,
  theme: 'Boats',
  colors: { envelope: '#003366', liner: '#ffffff', accent: '#ffcc00', tint: '#ffffff' },
  textBlocks: [],
  defaultWording: {},
  sampleText: {},
  license,
  imagePath,
});

function writeImage({ width = 50, background = 'blue' } = {}) {
  return sharp({ create: { width, height: 70, channels: 3, background } }).toFile(imagePath);
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('createLicensedDesign', () => {
  it('has the licence, and the image as its only layer', () => {
    expect(definition).toMatchObject({ license, layers: [{ type: 'bitmap', file: bitmap.file }] });
  });

  it('crops an image that is not 5:7 to the card, so that it is not stretched', async () => {
    await writeImage({ width: 60 });

    expect(await sharp(await bitmap.render()).metadata()).toMatchObject({
      format: 'webp',
      width: 1080,
      height: 1512,
    });
  });

  it('changes its fingerprint when the image is replaced', async () => {
    await writeImage();
    const fingerprint = bitmap.getFingerprint();

    await writeImage({ background: 'red' });

    expect(bitmap.getFingerprint()).not.toBe(fingerprint);
  });
});

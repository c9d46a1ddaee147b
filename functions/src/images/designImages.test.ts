import sharp from 'sharp';
import { findPhotoLayer } from '@/domain/design';
import { DEFAULT_CROP } from '@/domain/photo';
import { readDesigns } from '@/scripts/catalogue/readDesigns';
import { renderArt, renderOverlay } from './designImages';
import { renderCard } from './renderCard';

const assetDirectory = 'artwork/generated';
const WIDTH = 1080;
const PHOTO_COLOR = '#808080';

function shrinkImage(bytes: Buffer) {
  return sharp(bytes).removeAlpha().resize(135).raw().toBuffer();
}

describe.each(readDesigns(['around-the-sun', 'picture-us', 'merry-and-bright']))(
  '$id',
  (design) => {
    it('looks the same as a rectangular photo between its two bitmaps as it does on the server', async () => {
      const { box, rotation } = findPhotoLayer(design.layers)!;
      const { x, y, width, height } = box;
      const rectangle = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${WIDTH * 1.4}" viewBox="0 0 1000 1400">
      <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${PHOTO_COLOR}" transform="rotate(${rotation} ${x + width / 2} ${y + height / 2})"/>
    </svg>`;
      const bytes = await sharp({
        create: { width: 800, height: 800, channels: 3, background: PHOTO_COLOR },
      })
        .jpeg()
        .toBuffer();
      const serverCard = await renderCard({
        design,
        text: {},
        photo: { bytes, crop: DEFAULT_CROP },
        width: WIDTH,
        assetDirectory,
      });

      const phoneCard = sharp(await renderArt(design, assetDirectory)).composite([
        { input: Buffer.from(rectangle) },
        { input: await renderOverlay(design, assetDirectory) },
      ]);

      const expected = await shrinkImage(await serverCard.png().toBuffer());
      const actual = await shrinkImage(await phoneCard.png().toBuffer());
      expect(actual.filter((value, index) => Math.abs(value - expected[index]) > 24).length).toBe(
        0,
      );
    });
  },
);

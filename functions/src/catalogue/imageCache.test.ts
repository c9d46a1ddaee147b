import type { DesignDocument } from '@/domain/design';
import { createImageCache } from './imageCache';

const mockRenderThumbnail = jest.fn();
jest.mock('@/functions/src/images/designImages', () => ({ renderThumbnail: mockRenderThumbnail }));

const design = { id: 'dino-roar', revision: 'first' } as DesignDocument;
const request = { design, file: 'thumbnail.webp' } as const;

beforeEach(() => {
  mockRenderThumbnail.mockReset().mockResolvedValue(Buffer.from('image'));
});

test('concurrent and repeated requests for one image render it once', async () => {
  const cache = createImageCache('assets');
  await Promise.all([cache.getImage(request), cache.getImage(request)]);
  await cache.getImage(request);
  expect(mockRenderThumbnail).toHaveBeenCalledTimes(1);
});

test('a new revision is rendered again', async () => {
  const cache = createImageCache('assets');
  await cache.getImage(request);
  await cache.getImage({ ...request, design: { ...design, revision: 'second' } });
  expect(mockRenderThumbnail).toHaveBeenCalledTimes(2);
});

test('a failed render is not cached', async () => {
  const cache = createImageCache('assets');
  mockRenderThumbnail.mockRejectedValueOnce(new Error('Input file is missing'));
  await expect(cache.getImage(request)).rejects.toThrow('Input file is missing');
  await expect(cache.getImage(request)).resolves.toHaveLength(5);
});

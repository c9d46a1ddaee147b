import sharp from 'sharp';
import { getStoredSize, PHOTO_LIMITS } from '@/domain/photo';
import { RefusalError } from '@/domain/refusal';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 88;
/** Bounds the memory that decoding takes. */
const MAX_INPUT_PIXEL_COUNT = 25_000_000;

function createRefusal(message: string): RefusalError {
  return new RefusalError({ reason: 'photoInvalid' }, message);
}

function assertByteCount({ length }: Buffer): void {
  if (length >= PHOTO_LIMITS.byteCount)
    throw createRefusal(`The photo has ${length} bytes, expected under ${PHOTO_LIMITS.byteCount}`);
}

/** sharp writes no metadata unless it is told to. */
async function encodeUpright(bytes: Buffer): Promise<Buffer> {
  const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT });
  const { autoOrient: uprightSize } = await image.metadata();
  return image
    .autoOrient()
    .resize(getStoredSize(uprightSize))
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns `bytes` upright, within `PHOTO_LIMITS` and without metadata, or throws a refusal. */
export async function normalizePhoto(bytes: Buffer): Promise<Buffer> {
  assertByteCount(bytes);
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
    throw createRefusal('The photo has no JPEG signature');

  const normalizedBytes = await encodeUpright(bytes).catch((error: unknown) => {
    throw createRefusal(`The photo cannot be decoded: ${String(error)}`);
  });
  assertByteCount(normalizedBytes);
  return normalizedBytes;
}

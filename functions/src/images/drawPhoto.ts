import { Path2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import type { PhotoSlot } from '@/domain/design';
import type { Crop } from '@/domain/photo';
import { getPhotoBox } from '@/domain/photoCrop';
import { rotateAroundCenter, toCanvas, toPixels, type CardContext } from './canvas';

export interface PhotoImage {
  bytes: Buffer;
  crop: Crop;
}

/** Leaves `context` rotated and clipped to `slot`. */
export async function drawPhoto(
  context: CardContext,
  slot: PhotoSlot,
  { bytes, crop }: PhotoImage,
): Promise<void> {
  const { width, height } = await sharp(bytes).metadata();
  const box = getPhotoBox({ width, height, crop }, slot.box);
  const photo = await toCanvas(
    sharp(bytes).resize({ width: toPixels(context, box.width), withoutEnlargement: true }),
  );
  rotateAroundCenter(context, slot.box, slot.rotation);
  context.clip(new Path2D(slot.clipPath));
  context.drawImage(photo, slot.box.x + box.x, slot.box.y + box.y, box.width, box.height);
}

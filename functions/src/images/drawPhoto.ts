import sharp from 'sharp';
import type { PhotoSlot } from '@/domain/design';
import type { Crop } from '@/domain/photo';
import { getPhotoBox } from '@/domain/photoCrop';
import { createPngUri } from './rasterizeSvg';

export interface PhotoImage {
  bytes: Buffer;
  crop: Crop;
}

/** Covers the antialiased edge of a photo that is clipped only to the slot's box. */
const SURROUND_MARGIN = 6;

function formatRotation({ box, rotation }: PhotoSlot): string {
  return `rotate(${rotation} ${box.x + box.width / 2} ${box.y + box.height / 2})`;
}

/** Returns SVG markup of the photo in its slot. `scale` is in output pixels per canvas unit. */
export async function drawPhoto(
  slot: PhotoSlot,
  { bytes, crop }: PhotoImage,
  scale: number,
): Promise<string> {
  const { width, height } = await sharp(bytes).metadata();
  const box = getPhotoBox({ width, height, crop }, slot.box);
  const uri = await createPngUri(
    sharp(bytes).resize({ width: Math.ceil(box.width * scale), withoutEnlargement: true }),
  );
  return `
    <clipPath id="photo-slot"><path d="${slot.clipPath}"/></clipPath>
    <g transform="${formatRotation(slot)}" clip-path="url(#photo-slot)">
      <image x="${slot.box.x + box.x}" y="${slot.box.y + box.y}" width="${box.width}" height="${box.height}" preserveAspectRatio="none" href="${uri}"/>
    </g>`;
}

/** Returns the part of `markup` that is inside the slot's box but outside its clip path. */
export function drawSlotSurround(slot: PhotoSlot, markup: string): string {
  const { x, y, width, height } = slot.box;
  return `
    <mask id="slot-surround">
      <g transform="${formatRotation(slot)}">
        <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#fff" stroke="#fff" stroke-width="${SURROUND_MARGIN * 2}"/>
        <path d="${slot.clipPath}"/>
      </g>
    </mask>
    <g mask="url(#slot-surround)">${markup}</g>`;
}

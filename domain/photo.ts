import { z } from 'zod';
import { idSchema } from './primitives';

export const PHOTO_LIMITS = {
  longestSidePixels: 2048,
  /** A photo must be smaller than this. */
  byteCount: 5_000_000,
  maxZoom: 4,
} as const;

const sideSchema = z.int().min(1).max(PHOTO_LIMITS.longestSidePixels);
const fractionSchema = z.number().min(0).max(1);

/** It does not depend on a slot's shape, so it carries over to another design. */
const cropSchema = z.object({
  /** The point of the photo at the centre of the slot, as fractions of its width and height. */
  centerX: fractionSchema,
  centerY: fractionSchema,
  /** At 1, the photo just covers the slot. */
  zoom: z.number().min(1).max(PHOTO_LIMITS.maxZoom),
});
export type Crop = z.infer<typeof cropSchema>;

export const DEFAULT_CROP: Crop = { centerX: 0.5, centerY: 0.5, zoom: 1 };

export const photoSchema = z.object({
  /** Made by the phone that picked the photo. The bytes under a key never change. */
  key: idSchema,
  width: sideSchema,
  height: sideSchema,
  crop: cropSchema,
});

/** A user's photo as it is placed on a card. */
export type Photo = z.infer<typeof photoSchema>;

export type Size = Pick<Photo, 'width' | 'height'>;

/** Returns the pixel size at which a photo is stored. A small photo is never enlarged. */
export function getStoredSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LIMITS.longestSidePixels / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

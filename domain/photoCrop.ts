// The 'worklet' directives let gestures call these functions on the phone's UI thread.
import type { Box } from './design';
import { PHOTO_LIMITS, type Crop, type Size } from './photo';

type CroppedSize = Size & { crop: Crop };

export interface CropChange {
  /** The distance by which the photo moves, along the slot's axes and in the slot's units. */
  offsetX?: number;
  offsetY?: number;
  /** Multiplies the zoom, around the centre of the slot. */
  zoomFactor?: number;
}

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the box of the whole photo, relative to the slot's corner. It always covers the slot. */
export function getPhotoBox(photo: CroppedSize, slot: Size): Box {
  'worklet';
  const { centerX, centerY, zoom } = photo.crop;
  const scale = zoom * Math.max(slot.width / photo.width, slot.height / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: clamp(slot.width / 2 - centerX * width, slot.width - width, 0),
    y: clamp(slot.height / 2 - centerY * height, slot.height - height, 0),
    width,
    height,
  };
}

/** Returns the crop after `change`. It stops at the photo's edges and at the zoom limits. */
export function adjustCrop(photo: CroppedSize, slot: Size, change: CropChange): Crop {
  'worklet';
  const { offsetX = 0, offsetY = 0, zoomFactor = 1 } = change;
  const box = getPhotoBox(photo, slot);
  const x = clamp(box.x + offsetX, slot.width - box.width, 0);
  const y = clamp(box.y + offsetY, slot.height - box.height, 0);
  return {
    centerX: (slot.width / 2 - x) / box.width,
    centerY: (slot.height / 2 - y) / box.height,
    zoom: clamp(photo.crop.zoom * zoomFactor, 1, PHOTO_LIMITS.maxZoom),
  };
}

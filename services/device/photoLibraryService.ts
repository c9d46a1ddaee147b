import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { getStoredSize, PHOTO_LIMITS } from '@/domain/photo';
import type { PhotoLibraryService, PickedPhoto } from '@/services/photos/photoServices';

/** Tried in order, until the file is small enough. */
const JPEG_QUALITIES = [0.85, 0.6, 0.35];

/** The manipulator writes only pixels, so the file has no metadata. */
async function saveJpeg(image: ImageRef): Promise<PickedPhoto> {
  for (const compress of JPEG_QUALITIES) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size < PHOTO_LIMITS.byteCount) return { uri, width, height };
    file.delete();
  }
  throw new Error(`The photo is not under ${PHOTO_LIMITS.byteCount} bytes at any JPEG quality`);
}

async function encodePhoto(sourceUri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Loading applies the orientation tag, so this image has the upright size.
  const original = await context.renderAsync();
  const scaled = await context.resize(getStoredSize(original)).renderAsync();
  try {
    return await saveJpeg(scaled);
  } finally {
    for (const nativeObject of [context, original, scaled]) nativeObject.release();
  }
}

export const photoLibraryService: PhotoLibraryService = {
  async requestAccess() {
    // Android's system picker needs no permission, and app.json blocks the storage permissions.
    if (Platform.OS === 'android') return 'granted';
    return (await requestMediaLibraryPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const copyUri = assets?.[0]?.uri;
    if (!copyUri) return null;
    try {
      return await encodePhoto(copyUri);
    } finally {
      // The picker's copy in the cache directory still has the GPS tags.
      new File(copyUri).delete();
    }
  },
};

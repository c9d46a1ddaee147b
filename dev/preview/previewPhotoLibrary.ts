import { launchImageLibraryAsync } from 'expo-image-picker';
import { useFaults } from '@/dev/client/faults';
import { getStoredSize } from '@/domain/photo';
import type { PhotoLibraryService } from '@/services/photos/photoServices';

export const previewPhotoLibrary: PhotoLibraryService = {
  requestAccess: () => Promise.resolve(useFaults.getState().photoAccess),

  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const file = assets?.[0]?.file;
    if (!file) return null;

    const bitmap = await createImageBitmap(file);
    const { width, height } = getStoredSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },
};

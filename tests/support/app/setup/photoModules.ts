import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import type { Size } from '@/domain/photo';
import { phone } from '@/tests/support/app/phone';

const JPEG_BYTES = new Uint8Array(readFileSync(join(__dirname, 'photo.jpg')));

/** jest-expo keeps the file system in memory. */
function writeCacheFile() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(JPEG_BYTES);
  return file.uri;
}

/** Replaces the native module under expo-image-picker with one that reads `phone`. */
export const imagePickerModule = {
  requestMediaLibraryPermissionsAsync: async () => ({ granted: phone.photoAccess === 'granted' }),
  launchImageLibraryAsync: async () =>
    phone.pickedPhoto
      ? { canceled: false, assets: [{ uri: writeCacheFile() }] }
      : { canceled: true, assets: null },
};

function createManipulatorContext(size: Size) {
  const release = () => undefined;
  return {
    release,
    resize: createManipulatorContext,
    renderAsync: async () => ({
      ...size,
      release,
      saveAsync: async () => ({ ...size, uri: writeCacheFile() }),
    }),
  };
}

/** Replaces the native module under expo-image-manipulator. It tracks the size, not the pixels. */
export const imageManipulatorModule = {
  manipulate() {
    if (phone.pickedPhoto === 'unreadable') throw new Error('The image cannot be decoded');
    return createManipulatorContext(phone.pickedPhoto!);
  },
};

/** Routes the native uploads and downloads of expo-file-system through the app's `fetch`. */
export function connectFileTransfers() {
  File.prototype.upload = async function (url, { httpMethod, headers, onProgress }) {
    onProgress({ bytesSent: this.size / 2, totalBytes: this.size });
    await phone.uploadDelay;
    const response = await fetch(url, { method: httpMethod, headers, body: await this.bytes() });
    return { status: response.status, body: await response.text(), headers: {} };
  };

  File.downloadFileAsync = async (url, file: File, { headers }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    file.write(new Uint8Array(await response.arrayBuffer()));
    return file;
  };
}

import { File, Paths } from 'expo-file-system';
import { phone } from '@/tests/support/app/phone';

/** Replaces the native module under expo-document-picker, which returns a copy in the cache. */
export const documentPickerModule = {
  async getDocumentAsync() {
    if (phone.pickedDocument === null) return { canceled: true, assets: null };
    const file = new File(Paths.cache, 'picked.csv');
    file.write(phone.pickedDocument);
    return { canceled: false, assets: [{ uri: file.uri }] };
  },
};

/** Replaces the native module under expo-sharing, which also resolves when the user cancels. */
export const sharingModule = {
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    const file = new File(uri);
    phone.sharedFiles.push({ name: file.name, mimeType, bytes: Buffer.from(await file.bytes()) });
  },
};

export const printModule = { print: jest.fn() };

export const smsModule = { sendSMSAsync: jest.fn() };

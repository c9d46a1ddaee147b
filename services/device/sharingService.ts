import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';
import type { SharingService } from '@/services/services';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Some Android file providers give a CSV file the type of an Excel workbook. */
const TEXT_FILE_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

/** Also deletes `file`, which is the picker's copy and can hold a whole address book. */
async function readPickedFile(file: File): Promise<string> {
  try {
    return await file.text();
  } catch {
    // iOS rejects a file that is not valid Unicode. This replaces invalid bytes, as Android does.
    return new TextDecoder().decode(await file.bytes());
  } finally {
    file.delete();
  }
}

export const sharingService: SharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async composeSms(phoneE164, text) {
    await sendSMSAsync(phoneE164, text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if ((error as { code?: unknown }).code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
  async pickTextFile() {
    const uri = (await getDocumentAsync({ type: TEXT_FILE_TYPES })).assets?.[0]?.uri;
    if (!uri) return null;
    const file = new File(uri);
    return { byteCount: file.size, readText: () => readPickedFile(file) };
  },
};

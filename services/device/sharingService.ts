import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';
import type { SharingService } from '@/services/services';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Some Android file providers give a CSV file the type of an Excel workbook. */
const TEXT_FILE_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

/** In points. iOS ignores the margins of a CSS `@page` rule. */
const PRINT_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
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
    const file = new File(getSharedDirectory(), name);
    file.create({ overwrite: true, intermediates: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PRINT_MARGINS });
    } catch (error) {
      if ((error as { code?: unknown }).code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
  async pickTextFile(maxByteCount) {
    const uri = (await getDocumentAsync({ type: TEXT_FILE_TYPES })).assets?.[0]?.uri;
    if (!uri) return null;
    const file = new File(uri);
    try {
      if (file.size > maxByteCount) return 'tooLarge';
      return { text: new TextDecoder().decode(await file.bytes()) };
    } finally {
      // This is the picker's copy, which can hold a whole address book.
      file.delete();
    }
  },
  removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

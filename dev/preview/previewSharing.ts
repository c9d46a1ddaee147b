import { getDocumentAsync } from 'expo-document-picker';
import { sharingService } from '@/services/device/sharingService';
import type { SharingService } from '@/services/services';
import { showToast } from '@/stores/toastStore';

function describeAction(message: string): Promise<void> {
  return Promise.resolve(showToast({ message: `A phone would ${message}` }));
}

export const previewSharing: SharingService = {
  copyText: sharingService.copyText,
  composeSms: (phoneE164, text) => describeAction(`open a text to ${phoneE164}: ${text}`),
  shareText: (text) => describeAction(`share: ${text}`),
  shareFile({ name, mimeType, content, encoding }) {
    const href = `data:${mimeType};${encoding},${encodeURIComponent(content)}`;
    return Promise.resolve(
      Object.assign(document.createElement('a'), { href, download: name }).click(),
    );
  },
  printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    return Promise.resolve();
  },
  async pickTextFile(maxByteCount) {
    const file = (await getDocumentAsync({ type: 'text/*' })).assets?.[0]?.file;
    if (!file) return null;
    return file.size > maxByteCount ? 'tooLarge' : { text: await file.text() };
  },
  removeSharedFiles: () => undefined,
};

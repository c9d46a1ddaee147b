import { setStringAsync } from 'expo-clipboard';
import { sendSMSAsync } from 'expo-sms';
import type { SharingService } from '@/services/services';

export const sharingService: SharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async composeSms(phoneE164, text) {
    await sendSMSAsync(phoneE164, text);
  },
};

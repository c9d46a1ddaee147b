import { sharingService } from '@/services/device/sharingService';
import type { SharingService } from '@/services/services';
import { showToast } from '@/stores/toastStore';

export const previewSharing: SharingService = {
  ...sharingService,
  composeSms: (phoneE164, text) =>
    Promise.resolve(showToast({ message: `A phone would open a text to ${phoneE164}: ${text}` })),
};

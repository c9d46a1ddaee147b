import './preview.css';
import { useFaults } from '@/dev/client/faults';
import { systemService } from '@/services/device/systemService';
import type { ConnectivityService, DeviceServices } from '@/services/services';
import { previewContacts } from './previewContacts';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { openPreviewPhotoFiles } from './previewPhotoFiles';
import { previewPhotoLibrary } from './previewPhotoLibrary';
import { previewSharing } from './previewSharing';

const browserConnectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Acts like a visit to the system settings in which the user allows access and comes back. */
function openSettings(): Promise<void> {
  useFaults.setState({ contactsAccess: 'granted', photoAccess: 'granted' });
  document.dispatchEvent(new Event('visibilitychange'));
  return Promise.resolve();
}

/** Stand-ins for what a browser does not have. */
export const previewServices: DeviceServices = {
  connectivity: browserConnectivity,
  contacts: previewContacts,
  dateTimePicker: { presentation: 'inline', Picker: PreviewDateTimePicker },
  photoLibrary: previewPhotoLibrary,
  openPhotoFiles: openPreviewPhotoFiles,
  sharing: previewSharing,
  system: { ...systemService, openSettings, setColorScheme: () => undefined },
};

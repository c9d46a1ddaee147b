import type { DeviceServices } from '@/services/services';
import { connectivityService } from './connectivityService';
import { contactsService } from './contactsService';
import { dateTimePickerService } from './dateTimePickerService';
import { openPhotoFiles } from './photoFiles';
import { photoLibraryService } from './photoLibraryService';
import { sharingService } from './sharingService';
import { systemService } from './systemService';

export const deviceServices: DeviceServices = {
  connectivity: connectivityService,
  contacts: contactsService,
  dateTimePicker: dateTimePickerService,
  photoLibrary: photoLibraryService,
  openPhotoFiles,
  sharing: sharingService,
  system: systemService,
};

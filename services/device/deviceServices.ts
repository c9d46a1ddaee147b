import type { DeviceServices } from '@/services/services';
import { connectivityService } from './connectivityService';
import { contactsService } from './contactsService';
import { dateTimePickerService } from './dateTimePickerService';
import { systemService } from './systemService';

export const deviceServices: DeviceServices = {
  connectivity: connectivityService,
  contacts: contactsService,
  dateTimePicker: dateTimePickerService,
  system: systemService,
};

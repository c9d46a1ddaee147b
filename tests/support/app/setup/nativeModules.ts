import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { deleteFiles } from '@/tests/support/app/files';
import {
  APP_STATE_EVENT,
  getNetworkState,
  phone as mockPhone,
  resetPhone,
  type PickerDialog,
} from '@/tests/support/app/phone';
import { contactsModule } from './contactsModule';
import { connectFileTransfers, imageManipulatorModule, imagePickerModule } from './photoModules';
import { documentPickerModule, printModule, sharingModule, smsModule } from './sharingModules';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: mockPhone.region }],
  getCalendars: () => [{ timeZone: mockPhone.timeZone }],
}));

globalThis.expo.modules.ExpoContactsNext = contactsModule;
globalThis.expo.modules.ExponentImagePicker = imagePickerModule;
globalThis.expo.modules.ExpoImageManipulator = imageManipulatorModule;
globalThis.expo.modules.ExpoDocumentPicker = documentPickerModule;
globalThis.expo.modules.ExpoSharing = sharingModule;
globalThis.expo.modules.ExpoPrint = printModule;
globalThis.expo.modules.ExpoSMS = smsModule;
connectFileTransfers();

function createPickerModule(mode: PickerDialog['mode']) {
  return {
    open: (options: PickerDialog['options']) =>
      new Promise((resolve) => {
        mockPhone.pickerDialog = { mode, options, resolve };
      }),
    dismiss: async () => {
      mockPhone.pickerDialog = null;
    },
  };
}

const nativeModules = {
  RNCDatePicker: createPickerModule('date'),
  RNCTimePicker: createPickerModule('time'),
  RNCMaterialDatePicker: createPickerModule('date'),
  RNCMaterialTimePicker: createPickerModule('time'),
  RNCNetInfo: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => getNetworkState(),
  },
};
for (const [name, value] of Object.entries(nativeModules))
  Object.defineProperty(NativeModules, name, { value });

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((_type, listener) =>
    DeviceEventEmitter.addListener(APP_STATE_EVENT, listener),
  );

jest.mocked(Linking.openURL).mockResolvedValue(undefined);

beforeEach(async () => {
  resetPhone();
  deleteFiles();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

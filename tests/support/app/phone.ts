import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';
import type { Size } from '@/domain/photo';
import type { ContactsAccess } from '@/services/services';

export const APP_STATE_EVENT = 'appStateChange';

export interface NativeContact {
  id: string;
  fullName: string | null;
  emails: { label?: string; address?: string }[];
  phones: { label?: string; number?: string }[];
}

/** Dates are in milliseconds since the epoch. */
export interface PickerOptions {
  value: number;
  minimumDate?: number;
  maximumDate?: number;
  timeZoneName?: string;
}

export interface PickerDialog {
  mode: 'date' | 'time';
  options: PickerOptions;
  resolve: (result: { action: string; timestamp?: number }) => void;
}

function createPhone() {
  return {
    region: 'US' as string | null,
    timeZone: 'America/New_York' as string | null,
    isConnected: true,
    /** False models a connection that the system reports as working but that carries no data. */
    isServerReachable: true,
    contactsAccess: 'granted' as ContactsAccess,
    contacts: [] as NativeContact[],
    /** The contacts that the user adds in iOS's picker for limited access. */
    unsharedContacts: [] as NativeContact[],
    photoAccess: 'granted' as 'granted' | 'denied',
    /** What the user chooses in the photo picker. Null cancels it. */
    pickedPhoto: { width: 3000, height: 4000 } as Size | 'unreadable' | null,
    /** The content of the file that the user chooses in the document picker. Null cancels it. */
    pickedDocument: null as string | Uint8Array | null,
    /** What the app has passed to the share sheet. */
    sharedFiles: [] as { name: string; mimeType: string; bytes: Buffer }[],
    /** A file upload waits for this halfway. */
    uploadDelay: Promise.resolve(),
    /** The open date or time dialog on Android. */
    pickerDialog: null as PickerDialog | null,
  };
}

/** The state behind the mocked native modules. It is reset before each test. */
export const phone = createPhone();

export function resetPhone() {
  Object.assign(phone, createPhone());
  jest.useRealTimers();
}

export function buildContact(overrides: Partial<NativeContact> = {}): NativeContact {
  return { id: randomUUID(), fullName: null, emails: [], phones: [], ...overrides };
}

export function getNetworkState() {
  return { type: phone.isConnected ? 'wifi' : 'none', isConnected: phone.isConnected };
}

export function reportConnectivity(isConnected: boolean) {
  phone.isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState());
}

export function returnToForeground() {
  DeviceEventEmitter.emit(APP_STATE_EVENT, 'active');
}

/** Moves `Date` only. Timers and the server's clock stay real. */
export function setPhoneClock(instant: string) {
  jest.useFakeTimers({
    now: Date.parse(instant),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  toInstant,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '@/domain/localDateTime';
import { pressButton } from './interactions';
import { phone, type PickerOptions } from './phone';

function getIosPicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function getAndroidDialog() {
  if (!phone.pickerDialog) throw new Error('No picker dialog is open');
  return phone.pickerDialog;
}

function getPickerOptions(): PickerOptions {
  if (Platform.OS === 'android') return getAndroidDialog().options;
  const { props } = getIosPicker();
  return { ...props, value: props.date };
}

/** Returns what the open native picker shows. */
export async function readPicker() {
  const { value, minimumDate, maximumDate, timeZoneName } = await waitFor(getPickerOptions);
  const timeZone = timeZoneName ?? phone.timeZone;
  const toLocal = (timestamp: number) =>
    toLocalDateTime(new Date(timestamp).toISOString(), timeZone);
  return {
    timeZone,
    value: toLocal(value),
    minimumDate: minimumDate && toLocal(minimumDate).date,
    maximumDate: maximumDate && toLocal(maximumDate).date,
  };
}

/** Sends the event with which the open native picker reports `change`. */
export async function changePicker(change: Partial<LocalDateTime>) {
  const { value, timeZone } = await readPicker();
  const timestamp = Date.parse(toInstant({ ...value, ...change }, timeZone));
  if (Platform.OS === 'ios') {
    fireEvent(getIosPicker(), 'change', { nativeEvent: { timestamp } });
  } else {
    const { mode, resolve } = getAndroidDialog();
    await act(async () => resolve({ action: `${mode}SetAction`, timestamp }));
  }
}

export async function cancelPicker() {
  await waitFor(getPickerOptions);
  if (Platform.OS === 'ios') await pressButton('Close');
  else await act(async () => getAndroidDialog().resolve({ action: 'dismissedAction' }));
}

/** Presses a field whose accessible name is its label followed by its value. */
export function openPicker(label: string) {
  return pressButton(new RegExp(`^${label}, `));
}

async function pickValue(label: string, change: Partial<LocalDateTime>) {
  await openPicker(label);
  await changePicker(change);
  if (Platform.OS === 'ios') await pressButton('OK');
}

export function pickDate(label: string, date: LocalDate) {
  return pickValue(label, { date });
}

export function pickTime(label: string, time: LocalTime) {
  return pickValue(label, { time });
}

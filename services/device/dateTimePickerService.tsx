import NativePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { toInstant, toLocalDateTime, type LocalDateTime } from '@/domain/localDateTime';
import type { DateTimePickerProps, DateTimePickerService } from '@/services/services';
import { systemService } from './systemService';

type NativeProps = Pick<
  AndroidNativeProps,
  'mode' | 'timeZoneName' | 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange' | 'onDismiss'
>;

/**
 * The picker edits a value that has no zone, and UTC skips no hour. Android's calendar reads its
 * bounds in the phone's zone, whatever zone it is given.
 */
function getPickerTimeZone(mode: DateTimePickerProps['mode']): string {
  return Platform.OS === 'android' && mode === 'date' ? systemService.getTimeZone() : 'UTC';
}

function toNativeProps({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DateTimePickerProps): NativeProps {
  const timeZone = getPickerTimeZone(mode);
  const toPickerDate = (local: LocalDateTime): Date => new Date(toInstant(local, timeZone));
  return {
    mode,
    timeZoneName: timeZone,
    value: toPickerDate(value),
    minimumDate: minimumDate ? toPickerDate({ date: minimumDate, time: '00:00' }) : undefined,
    maximumDate: maximumDate ? toPickerDate({ date: maximumDate, time: '23:59' }) : undefined,
    onValueChange: (_event, date) => onChange(toLocalDateTime(date.toISOString(), timeZone)),
    onDismiss,
  };
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...toNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={props.accentColor}
    />
  );
}

/** The library's component resets its open dialog on each render, so this opens the dialog once. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(toNativeProps(props)));
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const dateTimePickerService: DateTimePickerService =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: IosPicker }
    : { presentation: 'dialog', Picker: AndroidPicker };

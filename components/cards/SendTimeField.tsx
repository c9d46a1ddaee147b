import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import ClockIcon from 'lucide-react-native/icons/clock';
import LockIcon from 'lucide-react-native/icons/lock';
import SendIcon from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { TimeZoneField } from '@/components/editor/TimeZoneField';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { formatSendTime, type CardContent } from '@/domain/card';
import { formatDate, formatTime } from '@/domain/dateFormat';
import {
  addCalendarDays,
  toInstant,
  toLocalDateTime,
  type LocalDateTime,
  type LocalTime,
} from '@/domain/localDateTime';
import type { Instant } from '@/domain/primitives';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

const SUGGESTED_TIME: LocalTime = '09:00';

const MAX_LEAD_DAYS = 365;

type SendTime = Pick<CardContent, 'sendAt' | 'timeZone'>;

interface SendTimeFieldProps extends SendTime {
  error: string | undefined;
  now: Instant;

  onChange: (sendTime: SendTime) => void;
  /** Given while scheduling is locked. It is then called instead of `onChange`. */
  onUnlock?: () => void;
}

function ScheduleFields({
  sendAt,
  timeZone,
  error,
  now,
  onChange,
}: SendTimeFieldProps & { sendAt: Instant }): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'send' });
  const ownTimeZone = useDeviceLocale().timeZone;
  const local = toLocalDateTime(sendAt, timeZone);
  const today = toLocalDateTime(now, timeZone).date;
  const changeLocal = (changes: Partial<LocalDateTime>): void =>
    onChange({ sendAt: toInstant({ ...local, ...changes }, timeZone), timeZone });

  return (
    <>
      <FieldGroup>
        <DateTimeField
          label={t('date')}
          icon={CalendarIcon}
          displayValue={formatDate(local.date, 'longWithYear')}
          picker={{
            mode: 'date',
            value: local.date < today ? { ...local, date: today } : local,
            minimumDate: today,
            maximumDate: addCalendarDays(today, MAX_LEAD_DAYS),
          }}
          onChange={({ date }) => changeLocal({ date })}
        />
        <DateTimeField
          label={t('time')}
          icon={ClockIcon}
          displayValue={formatTime(local.time)}
          error={error}
          picker={{ mode: 'time', value: local }}
          onChange={({ time }) => changeLocal({ time })}
        />
        <TimeZoneField
          timeZone={timeZone}
          onChange={(newZone) => onChange({ sendAt: toInstant(local, newZone), timeZone: newZone })}
        />
      </FieldGroup>
      <Text variant="footnote" color="textMuted" align="center">
        {timeZone === ownTimeZone
          ? t('zoneHint')
          : t('ownTime', { time: formatSendTime(sendAt, ownTimeZone) })}
      </Text>
    </>
  );
}

/** Chooses between sending a card now and at a time in any zone. */
export function SendTimeField(props: SendTimeFieldProps): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'send' });
  const { sendAt, timeZone, now, onChange, onUnlock } = props;

  function selectMode(mode: 'now' | 'schedule'): void {
    const tomorrow = addCalendarDays(toLocalDateTime(now, timeZone).date, 1);
    if (mode === 'now') onChange({ sendAt: null, timeZone });
    else if (onUnlock) onUnlock();
    else
      onChange({
        sendAt: sendAt ?? toInstant({ date: tomorrow, time: SUGGESTED_TIME }, timeZone),
        timeZone,
      });
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'now', label: t('now'), icon: SendIcon },
          {
            value: 'schedule',
            label: t('schedule'),
            icon: onUnlock ? LockIcon : CalendarClockIcon,
          },
        ]}
        value={sendAt ? 'schedule' : 'now'}
        onChange={selectMode}
      />
      {sendAt ? (
        <ScheduleFields {...props} sendAt={sendAt} />
      ) : (
        <Surface style={styles.hint}>
          <Wren width={96} />
          <Text variant="subhead" color="textMuted" align="center">
            {t('nowHint')}
          </Text>
        </Surface>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl, borderRadius: RADII.lg },
});

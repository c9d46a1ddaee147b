import ClockIcon from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldGroup, FieldRow } from '@/components/ui/FieldGroup';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatTime, formatTimeRange } from '@/domain/dateFormat';
import { changeSchedule, toLocalSchedule } from '@/domain/eventSchedule';
import { toLocalDateTime } from '@/domain/localDateTime';
import { addDuration, HOUR_MS, type Instant } from '@/domain/primitives';
import { getTimeZoneLabel } from '@/domain/timeZones';
import { EventDateField, type ScheduleFieldProps } from './DateFields';
import { TimeZoneField } from './TimeZoneField';

const SUGGESTED_DURATION_MS = 2 * HOUR_MS;

function StartAndEndFields({
  schedule,
  startsAt,
  onChange,
}: ScheduleFieldProps & { startsAt: Instant }): ReactElement {
  const { t } = useTranslation('editor');
  const { endsAt, timeZone } = schedule;
  const { startTime, endTime } = toLocalSchedule(schedule);
  const endsNextDay = endTime !== null && endTime <= startTime;

  return (
    <FieldRow>
      <DateTimeField
        label={t('time.start')}
        icon={ClockIcon}
        displayValue={formatTime(startTime)}
        picker={{ mode: 'time', value: toLocalDateTime(startsAt, timeZone) }}
        onChange={({ time }) => onChange(changeSchedule(schedule, { startTime: time }))}
      />
      <DateTimeField
        label={t(endsNextDay ? 'time.endNextDay' : 'time.end')}
        placeholder={t('time.endPlaceholder')}
        icon={ClockIcon}
        displayValue={endTime && formatTime(endTime)}
        picker={{
          mode: 'time',
          value: toLocalDateTime(endsAt ?? addDuration(startsAt, SUGGESTED_DURATION_MS), timeZone),
        }}
        onChange={({ time }) => onChange(changeSchedule(schedule, { endTime: time }))}
        onClear={() => onChange(changeSchedule(schedule, { endTime: null }))}
      />
    </FieldRow>
  );
}

/** Shows the time range, and opens a sheet with the date, start, end and time zone. */
export function TimeField(props: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { schedule, errors, isTimeOptional, onChange } = props;
  const startsAt = schedule.allDayDate ? null : schedule.startsAt;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <SelectField
        label={t('fields.time.label', {
          zone: getTimeZoneLabel(schedule.timeZone).replace(/ Time$/, ''),
        })}
        placeholder={t(isTimeOptional ? 'optional' : 'fields.time.placeholder')}
        icon={ClockIcon}
        displayValue={startsAt && formatTimeRange(schedule)}
        error={errors.endsAt}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('time.title')}
          onClose={closeSheet}
          actions={<Button label={t('common:done')} onPress={closeSheet} />}
        >
          <FieldGroup>
            <EventDateField {...props} />
            {isTimeOptional && schedule.startsAt !== null && (
              <SwitchRow
                title={t('time.hasTime')}
                description={t('time.hasTimeDescription')}
                value={startsAt !== null}
                onChange={(hasTime) => onChange(changeSchedule(schedule, { isAllDay: !hasTime }))}
              />
            )}
            {startsAt && <StartAndEndFields {...props} startsAt={startsAt} />}
            <TimeZoneField
              timeZone={schedule.timeZone}
              onChange={(timeZone) => onChange(changeSchedule(schedule, { timeZone }))}
            />
          </FieldGroup>
        </Sheet>
      )}
    </>
  );
}

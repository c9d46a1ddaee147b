import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { formatDate } from '@/domain/dateFormat';
import { changeSchedule, toLocalSchedule, type Schedule } from '@/domain/eventSchedule';
import type { ContentErrors } from '@/domain/eventValidation';
import { toLocalDateTime } from '@/domain/localDateTime';
import type { Instant } from '@/domain/primitives';

export interface ScheduleFieldProps {
  schedule: Schedule;
  errors: ContentErrors;
  /** The event is then all day until the host adds a time. */
  isTimeOptional?: boolean;
  now: Instant;
  onChange: (schedule: Schedule) => void;
}

export function EventDateField({
  schedule,
  errors,
  isTimeOptional = false,
  now,
  onChange,
}: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const today = toLocalDateTime(now, schedule.timeZone).date;
  const { date, startTime } = toLocalSchedule(schedule);
  const isAllDay = date === null ? isTimeOptional : schedule.allDayDate !== null;
  return (
    <DateTimeField
      label={t('fields.date.label')}
      placeholder={t('fields.date.placeholder')}
      icon={CalendarIcon}
      displayValue={date && formatDate(date, 'short')}
      error={errors.startsAt}
      picker={{
        mode: 'date',
        value: { date: date && date > today ? date : today, time: startTime },
        minimumDate: today,
      }}
      onChange={(value) => onChange(changeSchedule(schedule, { date: value.date, isAllDay }))}
    />
  );
}

export function DeadlineField({
  schedule,
  errors,
  now,
  onChange,
}: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const today = toLocalDateTime(now, schedule.timeZone).date;
  const { date, startTime, deadlineDate } = toLocalSchedule(schedule);
  return (
    <DateTimeField
      label={t('fields.deadline.label')}
      placeholder={t('fields.deadline.placeholder')}
      icon={CalendarIcon}
      displayValue={deadlineDate && formatDate(deadlineDate, 'short')}
      error={errors.rsvpDeadline}
      picker={{
        mode: 'date',
        value: {
          date: deadlineDate && deadlineDate > today ? deadlineDate : today,
          time: startTime,
        },
        minimumDate: today,
        maximumDate: date && date >= today ? date : undefined,
      }}
      onChange={(value) => onChange(changeSchedule(schedule, { deadlineDate: value.date }))}
      onClear={() => onChange(changeSchedule(schedule, { deadlineDate: null }))}
    />
  );
}

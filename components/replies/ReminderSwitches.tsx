import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatDateAtTime } from '@/domain/dateFormat';
import type { EventContent } from '@/domain/event';
import { getReminderTime, REMINDER_KINDS, type ReminderKind } from '@/domain/reminders';
import type { ReplyOptions } from '@/domain/replyOptions';
import { useNow } from '@/hooks/useNow';

export function ReminderSwitches({
  content,
  onChange,
}: {
  content: EventContent;
  onChange: (options: ReplyOptions) => void;
}): ReactElement {
  const { t } = useTranslation('replies', { keyPrefix: 'reminders' });
  const now = useNow();
  const { startsAt, timeZone, replyOptions: options } = content;

  function describeTime(kind: ReminderKind): string {
    if (!startsAt) return t(`noDate.${kind}`);
    const time = getReminderTime(kind, { ...content, startsAt });
    return time > now ? formatDateAtTime(time, timeZone, 'short') : t('tooLate');
  }

  return (
    <View>
      <SectionHeader title={t('title')} />
      <ListGroup hasLeading={false}>
        {REMINDER_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(kind)}
            description={describeTime(kind)}
            value={options.reminders[kind]}
            onChange={(isOn) =>
              onChange({ ...options, reminders: { ...options.reminders, [kind]: isOn } })
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

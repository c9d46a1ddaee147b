import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import type { PublishedEvent } from '@/domain/event';
import { areToolsOpen, getCurrentStatus } from '@/domain/eventStatus';
import { useNow } from '@/hooks/useNow';

/** Says why guests can no longer use the potluck, the polls or the message board. */
export function ToolClosedNote({ event }: { event: PublishedEvent }): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const now = useNow();
  if (areToolsOpen(event, now)) return null;
  return (
    <Text variant="footnote" color="textMuted" align="center">
      {t(`toolsClosed.${getCurrentStatus(event, now)}`)}
    </Text>
  );
}

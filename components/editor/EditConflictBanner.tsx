import UsersIcon from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { EventContent, PublishedEvent } from '@/domain/event';
import { formatEventChange, listEventChanges } from '@/domain/eventChanges';

interface EditConflictBannerProps {
  event: PublishedEvent;
  /** The values that `event` had when this host edited them. */
  base: Partial<EventContent>;
  onKeepOwn: () => void;
  onUseTheirs: () => void;
}

export function EditConflictBanner({
  event,
  base,
  onKeepOwn,
  onUseTheirs,
}: EditConflictBannerProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'sentEvent.conflict' });
  const changes = listEventChanges(
    { ...event, ...base, startsAt: base.startsAt ?? event.startsAt },
    event,
  );
  return (
    <Banner
      tone="warning"
      icon={UsersIcon}
      title={t('title')}
      message={changes.map(formatEventChange).join('\n') || t('message')}
    >
      <Button label={t('keepOwn')} variant="text" size="small" onPress={onKeepOwn} />
      <Button label={t('useTheirs')} variant="text" size="small" onPress={onUseTheirs} />
    </Banner>
  );
}

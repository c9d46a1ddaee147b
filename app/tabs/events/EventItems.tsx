import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { DraftRow } from '@/components/events/DraftRow';
import { EventHero } from '@/components/events/EventHero';
import { EventRow } from '@/components/events/EventRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { Draft } from '@/domain/draft';
import type { PublishedEvent } from '@/domain/event';
import type { Instant } from '@/domain/primitives';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useDraftActions } from '@/hooks/useDrafts';
import { useRsvpSummary } from '@/hooks/useEvents';
import { useSession } from '@/hooks/useSession';

interface PublishedEventItemProps {
  event: PublishedEvent;
  now: Instant;
  isNext: boolean;
}

/** Each item loads its own summary, so only the events on screen have a listener. */
export function PublishedEventItem({ event, now, isNext }: PublishedEventItemProps): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const template = useDesignTemplate(event.designId).data;
  const summary = useRsvpSummary(event.id).data;
  const { userId } = useSession();
  const Item = isNext ? EventHero : EventRow;
  return (
    <Item
      event={event}
      template={template}
      summary={summary}
      now={now}
      isCoHost={event.ownerId !== userId}
      onPress={() => navigation.navigate('EventDashboard', { eventId: event.id })}
    />
  );
}

export function DraftItem({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useNavigation<MainNavigation>();
  const template = useDesignTemplate(draft.content.designId).data;
  const { deleteDraft } = useDraftActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteDraft(draft.id);
  }

  return (
    <>
      <DraftRow
        draft={draft}
        template={template}
        onPress={() => navigation.navigate('InvitationEditor', { draftId: draft.id })}
        onDelete={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('deleteDraft.title')}
          message={t('deleteDraft.message', {
            title: draft.content.title.trim() || t('draft.untitled'),
          })}
          confirmLabel={t('deleteDraft.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

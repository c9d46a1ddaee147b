import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEditorRoute, type MainNavigation } from '@/app/navigation/routes';
import { DraftRow } from '@/components/events/DraftRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { formatCardTitle } from '@/domain/card';
import { formatZonedDate } from '@/domain/dateFormat';
import { isCardDraft, type Draft } from '@/domain/draft';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useDraftActions } from '@/hooks/useDrafts';
import { translate } from '@/locales/i18n';

function describeDraft(
  { content, guests }: Draft,
  region: string | null,
): { title: string; description: string } {
  const count = guests.length;
  if (content.kind === 'card')
    return {
      title: formatCardTitle(content, guests, region),
      description: translate('cards:recipientCount', { count }),
    };

  const date = content.startsAt
    ? formatZonedDate(content.startsAt, content.timeZone, 'short')
    : translate('events:draft.noDate');
  return {
    title: content.title.trim() || translate(`events:draft.untitled.${content.kind}`),
    description: `${date} · ${translate('common:guestCount', { count })}`,
  };
}

export function DraftItem({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['events', 'cards']);
  const navigation = useNavigation<MainNavigation>();
  const { deleteDraft } = useDraftActions();
  const { title, description } = describeDraft(draft, useDeviceLocale().region);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteDraft(draft.id);
  }

  return (
    <>
      <DraftRow
        draft={draft}
        title={title}
        description={description}
        onPress={() =>
          navigation.navigate(getEditorRoute(draft.content.kind), { draftId: draft.id })
        }
        onDelete={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('deleteDraft.title')}
          message={
            isCardDraft(draft) ? t('cards:draftDeletion') : t('deleteDraft.message', { title })
          }
          confirmLabel={t('deleteDraft.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

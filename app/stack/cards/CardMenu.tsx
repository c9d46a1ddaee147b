import { useNavigation } from '@react-navigation/native';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import CopyIcon from 'lucide-react-native/icons/copy';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { MenuList, type MenuItem } from '@/components/ui/MenuList';
import { cardContentSchema, type SubmittedCard } from '@/domain/card';
import { useCallable } from '@/hooks/useCallable';
import { useDraftActions } from '@/hooks/useDrafts';
import { CancelCardSheet } from './CancelCardSheet';
import { resetToCards } from './CardGates';

export function CardMenu({ card }: { card: SubmittedCard }): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation<MainNavigation>();
  const { createFilledDraft } = useDraftActions();
  const [sheet, setSheet] = useState<'cancel' | 'delete' | null>(null);
  const remove = useCallable('updateCard', () => resetToCards(navigation));
  const cardId = card.id;

  function copyToDraft(): void {
    const content = { ...cardContentSchema.parse(card), sendAt: null };
    const draftId =
      card.status === 'sent'
        ? createFilledDraft({ ...content, thankYou: null }, [])
        : createFilledDraft(content, card.recipients);
    navigation.navigate('CardEditor', { draftId });
  }

  const items: MenuItem[] =
    card.status === 'scheduled'
      ? [
          {
            title: t('details.edit'),
            icon: PencilIcon,
            tone: 'lilac',
            onPress: () => navigation.navigate('EditCard', { cardId }),
          },
          {
            title: t('details.reschedule'),
            icon: CalendarClockIcon,
            tone: 'turquoise',
            onPress: () => navigation.navigate('RescheduleCard', { cardId }),
          },
          {
            title: t('details.cancel'),
            icon: CalendarXIcon,
            tone: 'error',
            onPress: () => setSheet('cancel'),
          },
        ]
      : [
          { title: t('details.useAgain'), icon: CopyIcon, tone: 'lilac', onPress: copyToDraft },
          {
            title: t('details.delete'),
            icon: TrashIcon,
            tone: 'error',
            onPress: () => setSheet('delete'),
          },
        ];

  return (
    <>
      <MenuList items={items} />
      {sheet === 'cancel' && <CancelCardSheet cardId={cardId} onClose={() => setSheet(null)} />}
      {sheet === 'delete' && (
        <ConfirmationSheet
          {...t('deletion', { returnObjects: true })}
          action={remove}
          onConfirm={() => remove.run({ action: 'delete', cardId })}
          onCancel={() => setSheet(null)}
        />
      )}
    </>
  );
}

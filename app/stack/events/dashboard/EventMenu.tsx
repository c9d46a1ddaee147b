import { useNavigation } from '@react-navigation/native';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { LeaveEventSheet } from '@/app/stack/events/coHosts/LeaveEventSheet';
import { MessageGuestsSheet } from '@/app/stack/events/guests/MessageGuestsSheet';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { MenuList } from '@/components/ui/MenuList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { joinLines } from '@/domain/joinLines';
import { RSVP_STATUSES } from '@/domain/rsvp';
import { useCallable } from '@/hooks/useCallable';
import { useSession } from '@/hooks/useSession';
import { CancelEventSheet } from './CancelEventSheet';

interface EventMenuProps {
  event: PublishedEvent;
  guests: Guest[] | undefined;
  isUpcoming: boolean;
  onClose: () => void;
}

export function EventMenu({ event, guests, isUpcoming, onClose }: EventMenuProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation<MainNavigation>();
  const isOwner = useSession().userId === event.ownerId;
  const [step, setStep] = useState<'menu' | 'message' | 'cancel' | 'delete' | 'leave'>('menu');
  const remove = useCallable('updateEvent', () => navigation.popTo('Tabs'));
  const eventId = event.id;

  function openScreen(name: 'EditEvent' | 'CoHosts'): void {
    onClose();
    navigation.navigate(name, { eventId });
  }

  switch (step) {
    case 'message':
      return (
        <MessageGuestsSheet
          eventId={eventId}
          guests={guests ?? []}
          offeredAudiences={event.kind === 'invitation' ? RSVP_STATUSES : ['pending']}
          onClose={onClose}
        />
      );
    case 'cancel':
      return <CancelEventSheet event={event} guests={guests ?? []} onClose={onClose} />;
    case 'leave':
      return <LeaveEventSheet eventId={eventId} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmationSheet
          {...t('delete', { returnObjects: true })}
          action={remove}
          onConfirm={() => remove.run({ action: 'delete', eventId })}
          onCancel={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet title={joinLines(event.title)} onClose={onClose}>
          <MenuList
            items={[
              isUpcoming && {
                title: t('editDetails'),
                icon: PencilIcon,
                tone: 'lilac',
                onPress: () => openScreen('EditEvent'),
              },
              isUpcoming &&
                guests !== undefined && {
                  title: t('menu.message'),
                  icon: MegaphoneIcon,
                  tone: 'orange',
                  onPress: () => setStep('message'),
                },
              {
                title: t('menu.coHosts'),
                icon: UserPlusIcon,
                tone: 'turquoise',
                onPress: () => openScreen('CoHosts'),
              },
              isUpcoming &&
                guests !== undefined && {
                  title: t('menu.cancel'),
                  icon: CalendarXIcon,
                  tone: 'error',
                  onPress: () => setStep('cancel'),
                },
              isOwner &&
                !isUpcoming && {
                  title: t('menu.delete'),
                  icon: TrashIcon,
                  tone: 'error',
                  onPress: () => setStep('delete'),
                },
              !isOwner && {
                title: t('menu.leave'),
                icon: LogOutIcon,
                tone: 'error',
                onPress: () => setStep('leave'),
              },
            ]}
          />
          {isOwner && isUpcoming && (
            <Text variant="footnote" color="textMuted" align="center">
              {t('menu.deleteHint')}
            </Text>
          )}
        </Sheet>
      );
  }
}

import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import MailIcon from 'lucide-react-native/icons/mail';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import UsersIcon from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { ActionButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { findDuplicateChild } from '@/domain/duplicateChildren';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { formatNameList } from '@/domain/personNames';
import { getDisplayName } from '@/domain/recipient';
import { planThankYous } from '@/domain/thankYous';
import { useCallable } from '@/hooks/useCallable';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useFailureToast } from '@/hooks/useFailureToast';

export function UninvitedNotice({
  event,
  guests,
}: {
  event: PublishedEvent;
  guests: Guest[];
}): ReactElement | null {
  const { t } = useTranslation('dashboard', { keyPrefix: 'uninvited' });
  const send = useCallable('sendInvitations');
  useFailureToast(send);
  const count = guests.filter(({ delivery }) => delivery.status === 'unsent').length;
  if (count === 0) return null;

  return (
    <Banner tone="orange" icon={MailIcon} title={t('title', { count })} message={t('message')}>
      <ActionButton
        action={send}
        label={t('send')}
        variant="text"
        size="small"
        onPress={() => send.run({ eventId: event.id, version: event.version })}
      />
    </Banner>
  );
}

export function DuplicateChildNotice({ guests }: { guests: Guest[] }): ReactElement | null {
  const { t } = useTranslation('replies', { keyPrefix: 'duplicate' });
  const { region } = useDeviceLocale();
  const resolveDuplicate = useCallable('updateGuests');
  useFailureToast(resolveDuplicate);
  const duplicate = findDuplicateChild(guests);
  if (!duplicate) return null;

  const { guest, otherGuest, childNames } = duplicate;
  const request = {
    action: 'settleDuplicate',
    eventId: guest.eventId,
    guestId: guest.id,
    otherGuestId: otherGuest.id,
  } as const;
  return (
    <Banner
      tone="warning"
      icon={UsersIcon}
      title={t('title', { names: formatNameList(childNames) })}
      message={t('message', {
        first: getDisplayName(otherGuest, region),
        second: getDisplayName(guest, region),
      })}
    >
      <ActionButton
        action={resolveDuplicate}
        label={t('countOnce')}
        variant="text"
        size="small"
        onPress={() => resolveDuplicate.run({ ...request, isSameChild: true })}
      />
      <ActionButton
        action={resolveDuplicate}
        label={t('different')}
        variant="text"
        size="small"
        onPress={() => resolveDuplicate.run({ ...request, isSameChild: false })}
      />
    </Banner>
  );
}

export function ThankYouPrompt({
  eventId,
  guests,
}: {
  eventId: string;
  guests: Guest[];
}): ReactElement {
  const { t } = useTranslation(['dashboard', 'thankYous']);
  const navigation = useNavigation<MainNavigation>();
  const { thankedCount, dueGuests } = planThankYous(eventId, guests, []);

  return (
    <Column gap="sm">
      <Banner
        tone="yellow"
        icon={PartyPopperIcon}
        title={t('past.title')}
        message={
          thankedCount > 0
            ? t('thankYous:progress', { thankedCount, count: dueGuests.length })
            : t('past.message')
        }
      />
      <Button
        label={t('thankYous:prompt')}
        icon={HeartIcon}
        onPress={() => navigation.navigate('ThankYous', { eventId })}
      />
    </Column>
  );
}

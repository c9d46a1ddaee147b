import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import TrashIcon from 'lucide-react-native/icons/trash';
import UsersIcon from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANNEL_ICONS } from '@/components/guests/channelIcons';
import { GuestSummary } from '@/components/guests/GuestSummary';
import { useLinkMenuItems } from '@/components/guests/useLinkMenuItems';
import { ActionBanner } from '@/components/ui/ActionControls';
import { MenuList } from '@/components/ui/MenuList';
import { Sheet } from '@/components/ui/Sheet';
import type { Channel } from '@/domain/contactChannels';
import type { PublishedEvent } from '@/domain/event';
import { formatMessageSms, getCurrentMessage } from '@/domain/eventMessage';
import { getCurrentStatus } from '@/domain/eventStatus';
import { needsAttention, type Guest } from '@/domain/guest';
import { getAddress } from '@/domain/recipient';
import { useCallable } from '@/hooks/useCallable';
import { useNow } from '@/hooks/useNow';
import type { GuestSheetStep } from './GuestSheets';

interface GuestDetailsSheetProps {
  event: PublishedEvent;
  guest: Guest;
  onSelectStep: (step: GuestSheetStep) => void;
  onClose: () => void;
}

export function GuestDetailsSheet({
  event,
  guest,
  onSelectStep,
  onClose,
}: GuestDetailsSheetProps): ReactElement {
  const { t } = useTranslation('guests', { keyPrefix: 'details' });
  const now = useNow();
  const update = useCallable('updateGuests', onClose);
  const target = { eventId: event.id, guestId: guest.id };
  const { items: linkItems, action: share } = useLinkMenuItems({
    fetchLink: (callFunction) => callFunction('getGuestLink', target),
    phoneE164: guest.phoneE164,
    message: formatMessageSms(event, getCurrentMessage(event)),
  });
  const [duplicateMark] = guest.duplicateMarks;
  const otherChannel = guest.channel === 'email' ? 'sms' : 'email';
  const canResend = needsAttention(guest) && event.pastAt > now;
  const hasOtherChannel = getAddress({ ...guest, channel: otherChannel }) !== '';
  const resend = (channel: Channel): void => update.run({ action: 'resend', ...target, channel });

  return (
    <Sheet title={t('title')} action={update} onClose={onClose}>
      <GuestSummary event={event} guest={guest} />
      <ActionBanner action={update.failure ? update : share} />
      <MenuList
        isBusy={update.isPending || share.isPending}
        items={[
          canResend && {
            title: t('retry'),
            icon: RotateCwIcon,
            tone: 'primary',
            hasChevron: false,
            onPress: () => resend(guest.channel),
          },
          canResend &&
            hasOtherChannel && {
              title: t(`switchTo.${otherChannel}`),
              ...CHANNEL_ICONS[otherChannel],
              hasChevron: false,
              onPress: () => resend(otherChannel),
            },
          event.kind === 'invitation' &&
            event.status !== 'cancelled' && {
              title: t(guest.rsvp === 'pending' ? 'recordReply' : 'changeReply'),
              icon: ClipboardPenIcon,
              tone: 'success',
              onPress: () => onSelectStep('reply'),
            },
          !!duplicateMark && {
            title: t('countSeparately'),
            icon: UsersIcon,
            tone: 'yellow',
            hasChevron: false,
            onPress: () =>
              update.run({
                action: 'settleDuplicate',
                ...target,
                otherGuestId: duplicateMark.guestId,
                isSameChild: false,
              }),
          },
          getCurrentStatus(event, now) === 'sent' && {
            title: t('edit'),
            icon: PencilIcon,
            tone: 'lilac',
            onPress: () => onSelectStep('edit'),
          },
          ...linkItems,
          guest.isMuted && {
            title: t('unmute'),
            icon: MessageCircleIcon,
            tone: 'yellow',
            hasChevron: false,
            onPress: () => update.run({ action: 'mute', ...target, isMuted: false }),
          },
          {
            title: t('remove'),
            icon: TrashIcon,
            tone: 'error',
            onPress: () => onSelectStep('remove'),
          },
        ]}
      />
    </Sheet>
  );
}

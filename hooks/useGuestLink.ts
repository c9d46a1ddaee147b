import { useTranslation } from 'react-i18next';
import type { PublishedEvent } from '@/domain/event';
import { formatMessageSms, getCurrentMessage } from '@/domain/eventMessage';
import type { Guest } from '@/domain/guest';
import { showToast } from '@/stores/toastStore';
import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

/** Returns an action that copies a guest's link, or puts it in a text from the host's own phone. */
export function useShareGuestLink(
  event: PublishedEvent,
  guest: Guest,
): Action<[method: 'copy' | 'text']> {
  const { t } = useTranslation('guests', { keyPrefix: 'details' });
  const { callFunction, sharing } = useServices();
  return useAction(async (method) => {
    const { url } = await callFunction('getGuestLink', { eventId: event.id, guestId: guest.id });
    if (method === 'text' && guest.phoneE164) {
      await sharing
        .composeSms(guest.phoneE164, `${formatMessageSms(event, getCurrentMessage(event))}\n${url}`)
        .catch(() => showToast({ message: t('cannotText') }));
    } else {
      await sharing.copyText(url);
      showToast({ message: t('linkCopied') });
    }
  });
}

import LinkIcon from 'lucide-react-native/icons/link';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/ui/MenuList';
import { useAction, type ActionState } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { CallFunction } from '@/services/services';
import { showToast } from '@/stores/toastStore';

interface LinkOptions {
  fetchLink: (callFunction: CallFunction) => Promise<{ url: string }>;
  phoneE164: string | null;
  /** Precedes the link in a text. */
  message: string;
}

/** Returns the menu items that copy a person's link or put it in a text from the user's phone. */
export function useLinkMenuItems({ fetchLink, phoneE164, message }: LinkOptions): {
  items: (MenuItem | false)[];
  action: ActionState;
} {
  const { t } = useTranslation('guests', { keyPrefix: 'details' });
  const { callFunction, sharing } = useServices();
  const action = useAction(async (textedNumber: string | null) => {
    const { url } = await fetchLink(callFunction);
    if (textedNumber) {
      await sharing
        .composeSms(textedNumber, `${message}\n${url}`)
        .catch(() => showToast({ message: t('cannotText') }));
    } else {
      await sharing.copyText(url);
      showToast({ message: t('linkCopied') });
    }
  });

  return {
    action,
    items: [
      phoneE164 !== null && {
        title: t('textFromPhone'),
        icon: SmartphoneIcon,
        tone: 'turquoise',
        onPress: () => action.run(phoneE164),
      },
      {
        title: t('copyLink'),
        icon: LinkIcon,
        tone: 'orange',
        hasChevron: false,
        onPress: () => action.run(null),
      },
    ],
  };
}

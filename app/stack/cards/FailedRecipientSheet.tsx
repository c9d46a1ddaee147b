import PencilIcon from 'lucide-react-native/icons/pencil';
import SendIcon from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientSheet } from '@/components/guests/RecipientSheet';
import { useLinkMenuItems } from '@/components/guests/useLinkMenuItems';
import { ActionBanner } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { MenuList } from '@/components/ui/MenuList';
import { Sheet } from '@/components/ui/Sheet';
import type { SubmittedCard } from '@/domain/card';
import { getErrorMessage } from '@/domain/errorMessage';
import { joinLines } from '@/domain/joinLines';
import { getDisplayName, type Recipient } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useServices } from '@/hooks/useServices';

interface FailedRecipientSheetProps {
  card: SubmittedCard;
  recipient: Recipient;
  onClose: () => void;
}

/** The other ways to get a card to someone whose delivery failed. */
export function FailedRecipientSheet({
  card,
  recipient,
  onClose,
}: FailedRecipientSheetProps): ReactElement {
  const { t } = useTranslation(['cards', 'email']);
  const { callFunction } = useServices();
  const { region } = useDeviceLocale();
  const [isEditing, setIsEditing] = useState(false);
  const { items, action } = useLinkMenuItems({
    fetchLink: () => callFunction('getCardLink', { cardId: card.id, recipientId: recipient.id }),
    phoneE164: recipient.phoneE164,
    message: t('email:card.sms', { senderName: joinLines(card.senderName) }),
  });

  if (isEditing) {
    return (
      <RecipientSheet
        role="recipient"
        recipient={recipient}
        notice={<Banner tone="primary" icon={SendIcon} message={t('details.fixNotice')} />}
        onSave={(values) =>
          callFunction('updateCard', {
            action: 'resend',
            cardId: card.id,
            recipients: [{ ...values, id: recipient.id }],
          }).catch(getErrorMessage)
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={getDisplayName(recipient, region)} onClose={onClose}>
      <ActionBanner action={action} />
      <MenuList
        isBusy={action.isPending}
        items={[
          {
            title: t('details.editAddress'),
            icon: PencilIcon,
            tone: 'lilac',
            onPress: () => setIsEditing(true),
          },
          ...items,
        ]}
      />
    </Sheet>
  );
}

import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import SendIcon from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardRecipientRow } from '@/components/cards/CardRecipientRow';
import { RecipientSheet } from '@/components/guests/RecipientSheet';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SubmittedCard } from '@/domain/card';
import { getErrorMessage } from '@/domain/errorMessage';
import type { Recipient } from '@/domain/recipient';
import { useCardRecipients, useRetryCard } from '@/hooks/useCards';
import { useServices } from '@/hooks/useServices';

/** What became of the card for each recipient, with a way to repair each failure. */
export function CardDeliveries({ card }: { card: SubmittedCard }): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'details' });
  const { callFunction } = useServices();
  const states = useCardRecipients(card);
  const retry = useRetryCard(card);
  const [editedRecipient, setEditedRecipient] = useState<Recipient>();
  const failedCount = card.failedRecipientIds.length;

  return (
    <>
      <View>
        <SectionHeader title={t('recipients')} />
        <ListGroup>
          {card.recipients.map((recipient) => (
            <CardRecipientRow
              key={recipient.id}
              card={card}
              recipient={recipient}
              state={states.find(({ id }) => id === recipient.id)}
              onFix={() => setEditedRecipient(recipient)}
            />
          ))}
        </ListGroup>
      </View>
      {failedCount > 0 && (
        <SubmitButton
          action={retry}
          label={t('retry', { count: failedCount })}
          icon={RotateCwIcon}
          onPress={retry.run}
        />
      )}
      {editedRecipient && (
        <RecipientSheet
          role="recipient"
          recipient={editedRecipient}
          notice={<Banner tone="primary" icon={SendIcon} message={t('fixNotice')} />}
          onSave={(values) =>
            callFunction('updateCard', {
              action: 'resend',
              cardId: card.id,
              recipients: [{ ...values, id: editedRecipient.id }],
            }).catch(getErrorMessage)
          }
          onClose={() => setEditedRecipient(undefined)}
        />
      )}
    </>
  );
}

import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardRecipientRow } from '@/components/cards/CardRecipientRow';
import { SubmitButton } from '@/components/ui/ActionControls';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SubmittedCard } from '@/domain/card';
import type { Recipient } from '@/domain/recipient';
import { useCardRecipients, useRetryCard } from '@/hooks/useCards';
import { FailedRecipientSheet } from './FailedRecipientSheet';

/** What became of the card for each recipient, with a way to repair each failure. */
export function CardDeliveries({ card }: { card: SubmittedCard }): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'details' });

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
        <FailedRecipientSheet
          key={editedRecipient.id}
          card={card}
          recipient={editedRecipient}
          onClose={() => setEditedRecipient(undefined)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CardRecipientsField } from '@/components/cards/CardRecipientsField';
import { SendTimeField } from '@/components/cards/SendTimeField';
import { ActionBar } from '@/components/ui/ActionBar';
import { SubmitButton } from '@/components/ui/ActionControls';
import { FormScrollBody } from '@/components/ui/FormScrollBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { SubmittedCard } from '@/domain/card';
import { getSendTimeRefusal } from '@/domain/cardValidation';
import { getErrorMessage } from '@/domain/errorMessage';
import { useNow } from '@/hooks/useNow';
import { CardGate } from './CardGates';
import { ThankYouLines } from './ThankYouLines';
import { useCardEdits } from './useCardEdits';

type ScreenProps = MainScreenProps<'RescheduleCard'>;

function RescheduleCard({ navigation, card }: ScreenProps & { card: SubmittedCard }): ReactElement {
  const { t } = useTranslation(['cards', 'editor']);
  const now = useNow();
  const edits = useCardEdits(card);
  const { content, recipients, save } = edits;
  const timeRefusal =
    content.sendAt === card.sendAt ? null : getSendTimeRefusal(content.sendAt, now);

  return (
    <>
      <ScreenHeader
        title={t('edit.rescheduleTitle')}
        subtitle={card.recipientName}
        onExit={() => navigation.goBack()}
      />
      <FormScrollBody>
        <CardRecipientsField
          content={content}
          recipients={recipients}
          onChange={edits.changeRecipients}
        />
        <SendTimeField
          sendAt={content.sendAt}
          timeZone={content.timeZone}
          now={now}
          error={timeRefusal ? getErrorMessage(timeRefusal) : undefined}
          onChange={edits.changeContent}
        />
        {content.thankYou && (
          <ThankYouLines
            recipients={recipients}
            thankYou={content.thankYou}
            onChange={(thankYou) => edits.changeContent({ thankYou })}
          />
        )}
      </FormScrollBody>
      <ActionBar>
        <SubmitButton
          action={save}
          label={
            content.sendAt
              ? t('editor:sentEvent.save')
              : t('send.submitNow', { count: recipients.length })
          }
          isDisabled={!edits.hasChanges || recipients.length === 0 || timeRefusal !== null}
          onPress={save.run}
        />
      </ActionBar>
      {edits.leaveConfirmation}
    </>
  );
}

export function RescheduleCardScreen(props: ScreenProps): ReactElement {
  return (
    <CardGate cardId={props.route.params.cardId}>
      {(card) => <RescheduleCard {...props} card={card} />}
    </CardGate>
  );
}

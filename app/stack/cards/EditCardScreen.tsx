import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CardEditor } from '@/components/cards/CardEditor';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { SubmittedCard } from '@/domain/card';
import { hasSenderName } from '@/domain/cardValidation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { CardGate } from './CardGates';
import { useCardEdits } from './useCardEdits';

type ScreenProps = MainScreenProps<'EditCard'>;

function EditCard({
  navigation,
  route,
  card,
}: ScreenProps & { card: SubmittedCard }): ReactElement {
  const { t } = useTranslation(['cards', 'editor', 'errors']);
  const { isSubscribed } = useEntitlement();
  const { content, hasChanges, save, leaveConfirmation, changeContent } = useCardEdits(
    card,
    route.params.designId,
  );
  const isScheduled = card.status === 'scheduled';

  return (
    <>
      <ScreenHeader title={t('edit.title')} onExit={() => navigation.goBack()} />
      <CardEditor
        content={content}
        showsErrors
        scrollResetKey={Number(isScheduled)}
        banners={
          !isScheduled && <Banner tone="warning" message={t('errors:refusals.cardNotScheduled')} />
        }
        photoOptions={{
          isLocked: !isSubscribed,
          isWaitingForNetwork: false,
          onChange: (photo) => changeContent({ photo }),
          onUnlock: () => navigation.navigate('Paywall', { feature: 'photos' }),
        }}
        action={
          <SubmitButton
            action={save}
            label={t('editor:sentEvent.save')}
            isDisabled={!hasChanges || !isScheduled || !hasSenderName(content)}
            onPress={save.run}
          />
        }
        onChange={changeContent}
        onChangeDesign={() =>
          navigation.navigate('ChooseDesign', {
            kind: 'card',
            target: { editor: 'EditCard', targetId: card.id },
          })
        }
      />
      {leaveConfirmation}
    </>
  );
}

export function EditCardScreen(props: ScreenProps): ReactElement {
  return (
    <CardGate cardId={props.route.params.cardId}>
      {(card) => <EditCard {...props} card={card} />}
    </CardGate>
  );
}

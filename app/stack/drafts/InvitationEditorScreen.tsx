import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { EventEditor } from '@/components/editor/EventEditor';
import { DraftSteps } from '@/components/events/DraftSteps';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Draft } from '@/domain/draft';
import type { EventContent } from '@/domain/event';
import { getContentErrors } from '@/domain/eventValidation';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';
import { useDraftActions } from '@/hooks/useDrafts';
import { useNow } from '@/hooks/useNow';
import { DraftGate } from './DraftGate';
import { DraftProblems } from './DraftProblems';
import { SavedMark } from './SavedMark';
import { useDraftPhotoOptions } from './useDraftPhotoOptions';

type ScreenProps = MainScreenProps<'InvitationEditor'>;

function InvitationEditor({
  navigation,
  route,
  draft,
}: ScreenProps & { draft: Draft<EventContent> }): ReactElement {
  const { t } = useTranslation('editor');
  const { id: draftId, content } = draft;
  const photoOptions = useDraftPhotoOptions(draft);
  const { changeContent } = useDraftActions();

  const isKeyboardVisible = useIsKeyboardVisible();
  const now = useNow();

  const [refusalCount, setRefusalCount] = useState(0);

  const errors = getContentErrors(content, now);
  const showsErrors = refusalCount > 0 || route.params.showsErrors;

  function continueToGuests(): void {
    if (errors) setRefusalCount(refusalCount + 1);
    else navigation.navigate('DraftGuests', { draftId });
  }

  return (
    <>
      <ScreenHeader
        title={t(`title.${content.kind}`)}
        subtitle={isKeyboardVisible ? t('stepSubtitle') : undefined}
        onExit={() => navigation.goBack()}
        trailing={<SavedMark draft={draft} />}
      />
      {!isKeyboardVisible && <DraftSteps currentStep="details" />}
      <EventEditor
        content={content}
        errors={(showsErrors && errors) || {}}
        scrollResetKey={refusalCount}
        banners={<DraftProblems draft={draft} />}
        photoOptions={photoOptions}
        action={
          <Button label={t('next')} trailingIcon={ArrowRightIcon} onPress={continueToGuests} />
        }
        onChange={(changes) => changeContent(draftId, changes)}
        onChangeDesign={() =>
          navigation.navigate('ChooseDesign', {
            kind: content.kind,
            target: { editor: 'InvitationEditor', targetId: draftId },
          })
        }
      />
    </>
  );
}

export function InvitationEditorScreen(props: ScreenProps): ReactElement {
  return (
    <DraftGate draftId={props.route.params.draftId}>
      {(draft) => <InvitationEditor {...props} draft={draft} />}
    </DraftGate>
  );
}

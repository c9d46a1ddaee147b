import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import CheckIcon from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { EditorPanel } from '@/components/editor/EditorPanel';
import { EditorPreview } from '@/components/editor/EditorPreview';
import { InvitationForm } from '@/components/editor/InvitationForm';
import { WordingForm } from '@/components/editor/WordingForm';
import { DraftSteps } from '@/components/events/DraftSteps';
import { InvitationCard } from '@/components/events/InvitationCard';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { TextField } from '@/domain/cardText';
import { isUnedited, type Draft } from '@/domain/draft';
import type { EventContent } from '@/domain/event';
import { getContentErrors } from '@/domain/eventValidation';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useDraftActions, useHasSaveFailed } from '@/hooks/useDrafts';
import { useNow } from '@/hooks/useNow';
import { DraftGate } from './DraftGate';
import { DraftPhotoField } from './DraftPhotoField';
import { DraftProblems } from './DraftProblems';

type ScreenProps = MainScreenProps<'InvitationEditor'>;

function InvitationEditor({
  navigation,
  route,
  draft,
}: ScreenProps & { draft: Draft }): ReactElement {
  const { t } = useTranslation('editor');
  const { id: draftId, content } = draft;
  const template = useDesignTemplate(content.designId).data;
  const { changeContent } = useDraftActions();
  const isSaved = !useHasSaveFailed() && !isUnedited(draft);
  const isKeyboardVisible = useIsKeyboardVisible();
  const now = useNow();
  const [focusedField, setFocusedField] = useState<TextField | null>(null);
  const [refusalCount, setRefusalCount] = useState(0);

  const errors = getContentErrors(content, now);
  const showsErrors = refusalCount > 0 || route.params.showsErrors;
  const applyChanges = (changes: Partial<EventContent>): void => changeContent(draftId, changes);

  function continueToGuests(): void {
    if (errors) setRefusalCount(refusalCount + 1);
    else navigation.navigate('DraftGuests', { draftId });
  }

  return (
    <>
      <ScreenHeader
        title={t('title')}
        subtitle={isKeyboardVisible ? t('stepSubtitle') : undefined}
        onExit={() => navigation.goBack()}
        trailing={isSaved && <IconLabel icon={CheckIcon} label={t('saved')} variant="caption" />}
      />
      {!isKeyboardVisible && <DraftSteps currentStep="details" />}
      <EditorPreview onChangeDesign={() => navigation.navigate('ChangeDesign', { draftId })}>
        <InvitationCard
          content={content}
          template={template}
          placeholders={t('cardPlaceholders', { returnObjects: true })}
          highlightedField={focusedField}
        />
      </EditorPreview>
      <EditorPanel
        scrollResetKey={refusalCount}
        action={
          <Button label={t('next')} trailingIcon={ArrowRightIcon} onPress={continueToGuests} />
        }
      >
        <DraftProblems draft={draft} />
        {template && <DraftPhotoField draft={draft} template={template} />}
        <InvitationForm
          content={content}
          errors={(showsErrors && errors) || {}}
          now={now}
          onChange={applyChanges}
          onFocusField={setFocusedField}
        />
        {template && (
          <WordingForm
            template={template}
            wording={content.wording}
            onChange={(wording) => applyChanges({ wording })}
            onFocusField={setFocusedField}
          />
        )}
      </EditorPanel>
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

import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { DraftProblems } from '@/app/stack/drafts/DraftProblems';
import { SavedMark } from '@/app/stack/drafts/SavedMark';
import { useDraftPhotoOptions } from '@/app/stack/drafts/useDraftPhotoOptions';
import { CardEditor } from '@/components/cards/CardEditor';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { CardContent } from '@/domain/card';
import { hasSenderName } from '@/domain/cardValidation';
import { isUnedited, type Draft } from '@/domain/draft';
import { useDraftActions } from '@/hooks/useDrafts';
import { CardDraftGate } from './CardGates';

type ScreenProps = MainScreenProps<'CardEditor'>;

function DraftCardEditor({
  navigation,
  draft,
}: ScreenProps & { draft: Draft<CardContent> }): ReactElement {
  const { t } = useTranslation(['cards', 'thankYous']);
  const { id: draftId, content } = draft;
  const photoOptions = useDraftPhotoOptions(draft);
  const { changeContent } = useDraftActions();
  const [refusalCount, setRefusalCount] = useState(0);

  function continueToSend(): void {
    if (!hasSenderName(content)) return setRefusalCount(refusalCount + 1);
    // A card is complete without any typing. An edit makes the draft one that is kept.
    if (isUnedited(draft)) changeContent(draftId, {});
    navigation.navigate(content.thankYou ? 'ThankYouLines' : 'CardSend', { draftId });
  }

  return (
    <>
      <ScreenHeader
        title={t('editor.title')}
        onExit={() => navigation.goBack()}
        trailing={<SavedMark draft={draft} />}
      />
      <CardEditor
        content={content}
        showsErrors={refusalCount > 0}
        scrollResetKey={refusalCount}
        banners={<DraftProblems draft={draft} />}
        photoOptions={photoOptions}
        action={
          <Button
            label={t(content.thankYou ? 'thankYous:lines.next' : 'editor.next')}
            trailingIcon={ArrowRightIcon}
            onPress={continueToSend}
          />
        }
        onChange={(changes) => changeContent(draftId, changes)}
        onChangeDesign={() =>
          navigation.navigate('ChooseDesign', {
            kind: 'card',
            target: { editor: 'CardEditor', targetId: draftId },
          })
        }
      />
    </>
  );
}

export function CardEditorScreen(props: ScreenProps): ReactElement {
  return (
    <CardDraftGate draftId={props.route.params.draftId}>
      {(draft) => <DraftCardEditor {...props} draft={draft} />}
    </CardDraftGate>
  );
}

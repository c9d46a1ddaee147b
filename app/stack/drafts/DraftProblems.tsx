import { useNavigation } from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEditorRoute, type MainNavigation } from '@/app/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Draft } from '@/domain/draft';
import { useConflictActions, useHasSaveFailed } from '@/hooks/useDrafts';
import { useIsDesignLocked } from '@/hooks/useIsDesignLocked';
import { DraftPhotoProblem } from './DraftPhotoProblem';

/** Reports a draft that the phone could not store or that the server refused. */
export function DraftProblems({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation<MainNavigation>();
  const hasSaveFailed = useHasSaveFailed();
  const isDesignLocked = useIsDesignLocked(draft.content.designId, draft.id);
  const { keepAsNewDraft, discardLocalChanges } = useConflictActions(draft);

  function openAsNewDraft(): void {
    const params = { draftId: keepAsNewDraft() };
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: getEditorRoute(draft.content.kind), params }],
    });
  }

  return (
    <>
      {hasSaveFailed && (
        <Banner tone="error" title={t('saveFailed.title')} message={t('saveFailed.message')} />
      )}
      {isDesignLocked && (
        <Banner
          tone="warning"
          icon={LockIcon}
          title={t('lockedDesign.title')}
          message={t('lockedDesign.message')}
        >
          <Button
            label={t('lockedDesign.seePlans')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('Paywall', { feature: 'premiumDesigns' })}
          />
        </Banner>
      )}
      <DraftPhotoProblem draft={draft} />
      {draft.conflict && (
        <Banner
          tone="error"
          title={t(`conflict.${draft.conflict}`)}
          message={t('conflict.message')}
        >
          <Button label={t('conflict.keep')} variant="text" size="small" onPress={openAsNewDraft} />
          <Button
            label={t('conflict.discard')}
            variant="text"
            size="small"
            onPress={discardLocalChanges}
          />
        </Banner>
      )}
    </>
  );
}

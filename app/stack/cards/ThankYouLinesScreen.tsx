import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { SavedMark } from '@/app/stack/drafts/SavedMark';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormScrollBody } from '@/components/ui/FormScrollBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDraftActions } from '@/hooks/useDrafts';
import { CardDraftGate } from './CardGates';
import { ThankYouLines } from './ThankYouLines';

export function ThankYouLinesScreen({
  navigation,
  route,
}: MainScreenProps<'ThankYouLines'>): ReactElement {
  const { t } = useTranslation('thankYous', { keyPrefix: 'lines' });
  const { changeContent } = useDraftActions();
  return (
    <CardDraftGate draftId={route.params.draftId}>
      {(draft) => (
        <>
          <ScreenHeader
            title={t('title')}
            onExit={() => navigation.goBack()}
            trailing={<SavedMark draft={draft} />}
          />
          {draft.content.thankYou && (
            <FormScrollBody>
              <ThankYouLines
                recipients={draft.guests}
                thankYou={draft.content.thankYou}
                onChange={(thankYou) => changeContent(draft.id, { thankYou })}
              />
            </FormScrollBody>
          )}
          <ActionBar hasSurface>
            <Button
              label={t('continue')}
              trailingIcon={ArrowRightIcon}
              onPress={() => navigation.navigate('CardSend', route.params)}
            />
          </ActionBar>
        </>
      )}
    </CardDraftGate>
  );
}

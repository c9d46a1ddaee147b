import LockIcon from 'lucide-react-native/icons/lock';
import MaximizeIcon from 'lucide-react-native/icons/maximize-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CardArtwork } from '@/components/designs/CardArtwork';
import { CardViewer } from '@/components/designs/CardViewer';
import { DesignDetails } from '@/components/designs/DesignDetails';
import { EnvelopeScene } from '@/components/designs/EnvelopeScene';
import { Paper } from '@/components/designs/Paper';
import { ActionBar } from '@/components/ui/ActionBar';
import { AspectFit } from '@/components/ui/AspectFit';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { BottomPanel } from '@/components/ui/Surface';
import { CARD_ASPECT_RATIO, SPACING } from '@/constants/layout';
import { useDesigns, useDesignTemplate } from '@/hooks/useDesigns';
import { useFavorite } from '@/hooks/useFavorite';
import { useIsDesignLocked } from '@/hooks/useIsDesignLocked';
import { recordRecentDesign } from '@/stores/preferenceStore';
import { useApplyDesign } from './useApplyDesign';

export function DesignPreviewScreen({
  navigation,
  route,
}: MainScreenProps<'DesignPreview'>): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const { designId, target } = route.params;
  const designs = useDesigns().data ?? [];
  const template = useDesignTemplate(designId);
  const isLocked = useIsDesignLocked(designId, target?.editor ? target.targetId : undefined);
  const applyDesign = useApplyDesign(target);
  const { isFavorite, toggleFavorite } = useFavorite(designId);
  const [isEnlarged, setIsEnlarged] = useState(false);

  const design = designs.find(({ id }) => id === designId);
  const card = template.data && (
    <CardArtwork template={template.data} text={template.data.sampleText} />
  );
  const skeleton = (
    <AspectFit aspectRatio={CARD_ASPECT_RATIO} style={styles.skeleton}>
      <Skeleton>
        <Paper />
      </Skeleton>
    </AspectFit>
  );

  useEffect(() => {
    if (design && template.isLive) recordRecentDesign(design);
  }, [design, template.isLive]);

  function chooseDesign(): void {
    if (isLocked) navigation.navigate('Paywall', { feature: 'premiumDesigns' });
    else if (design) applyDesign(design);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('preview.title')}
        exitKind="close"
        onExit={() => navigation.goBack()}
        trailing={
          card && (
            <IconButton
              label={t('common:enlargeCard')}
              icon={MaximizeIcon}
              onPress={() => setIsEnlarged(true)}
            />
          )
        }
      />
      <ScrollBody contentContainerStyle={styles.stage}>
        <QueryView query={template} skeleton={skeleton}>
          {({ colors }) => <EnvelopeScene colors={colors}>{card}</EnvelopeScene>}
        </QueryView>
      </ScrollBody>
      <BottomPanel style={styles.panel}>
        {design && (
          <ScrollView alwaysBounceVertical={false}>
            <DesignDetails
              design={design}
              colorways={designs.filter(
                ({ compositionId }) => compositionId === design.compositionId,
              )}
              isFavorite={isFavorite}
              onToggleFavorite={toggleFavorite}
              onSelectColorway={({ id }) => navigation.setParams({ designId: id })}
            />
          </ScrollView>
        )}
        <ActionBar>
          <Button
            label={t('preview.use')}
            icon={isLocked ? LockIcon : undefined}
            isDisabled={!card || !design}
            onPress={chooseDesign}
          />
        </ActionBar>
      </BottomPanel>
      {isEnlarged && <CardViewer onClose={() => setIsEnlarged(false)}>{card}</CardViewer>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { paddingBottom: SPACING.lg },
  panel: { maxHeight: '55%' },
  skeleton: { margin: SPACING.xxl },
});

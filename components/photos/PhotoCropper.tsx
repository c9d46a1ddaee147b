import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionBar } from '@/components/ui/ActionBar';
import { AspectFit } from '@/components/ui/AspectFit';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CARD_ASPECT_RATIO, GUTTER, SPACING } from '@/constants/layout';
import { CARD_SIZE, type PhotoSlot } from '@/domain/design';
import type { Crop, Photo } from '@/domain/photo';
import { useCropGestures } from '@/hooks/useCropGestures';
import { AnimatedPhoto } from './AnimatedPhoto';
import { CropControls } from './CropControls';

export interface PhotoCropperProps {
  photo: Photo;
  slot: PhotoSlot;
  /** Whether the user cannot add a photo, so that removing this one needs a confirmation. */
  isLocked: boolean;
  /** Returns the card with `photoView` in its slot. */
  renderCard: (photoView: ReactNode) => ReactNode;
  onChange: (crop: Crop) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Moves and zooms a photo on its card. It is open for as long as it is rendered. */
export function PhotoCropper({
  photo,
  slot,
  isLocked,
  renderCard,
  onChange,
  onRemove,
  onClose,
}: PhotoCropperProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const [pointsPerUnit, setPointsPerUnit] = useState(1);
  const [isConfirming, setIsConfirming] = useState(false);
  const slotSize = {
    width: slot.box.width * pointsPerUnit,
    height: slot.box.height * pointsPerUnit,
  };
  const { crop, gesture, applyStep } = useCropGestures({
    photo,
    slot: slotSize,
    rotation: slot.rotation,
    onChange,
  });

  function measureCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setPointsPerUnit(layout.width / CARD_SIZE.width);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's root view, so gestures need their own. */}
      <GestureHandlerRootView>
        <Screen>
          <ScreenHeader title={t('cropper.title')} subtitle={t('cropper.hint')} onExit={onClose} />
          <AspectFit aspectRatio={CARD_ASPECT_RATIO} style={styles.stage}>
            <GestureDetector gesture={gesture}>
              <View collapsable={false} onLayout={measureCard} style={styles.card}>
                {renderCard(<AnimatedPhoto photo={photo} crop={crop} slot={slotSize} />)}
              </View>
            </GestureDetector>
          </AspectFit>
          {isConfirming ? (
            <ActionBar>
              <Banner tone="warning" message={t('cropper.removalWarning')} />
              <ButtonRow>
                <Button label={t('cropper.keep')} onPress={() => setIsConfirming(false)} />
                <Button
                  label={t('cropper.confirmRemoval')}
                  variant="destructive"
                  onPress={onRemove}
                />
              </ButtonRow>
            </ActionBar>
          ) : (
            <ActionBar>
              <CropControls onStep={applyStep} />
              <ButtonRow>
                <Button
                  label={t('cropper.remove')}
                  icon={TrashIcon}
                  variant="destructive"
                  onPress={isLocked ? () => setIsConfirming(true) : onRemove}
                />
                <Button label={t('common:done')} onPress={onClose} />
              </ButtonRow>
            </ActionBar>
          )}
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
  card: { pointerEvents: 'box-only' },
});

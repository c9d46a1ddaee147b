import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import type { CropChange } from '@/domain/photoCrop';

const STEP_POINTS = 16;
const STEP_ZOOM_FACTOR = 1.25;

const STEPS = [
  { name: 'zoomOut', icon: ZoomOutIcon, change: { zoomFactor: 1 / STEP_ZOOM_FACTOR } },
  { name: 'zoomIn', icon: ZoomInIcon, change: { zoomFactor: STEP_ZOOM_FACTOR } },
  { name: 'moveLeft', icon: ArrowLeftIcon, change: { offsetX: -STEP_POINTS } },
  { name: 'moveUp', icon: ArrowUpIcon, change: { offsetY: -STEP_POINTS } },
  { name: 'moveDown', icon: ArrowDownIcon, change: { offsetY: STEP_POINTS } },
  { name: 'moveRight', icon: ArrowRightIcon, change: { offsetX: STEP_POINTS } },
] as const;

/** Does what dragging and pinching do, for one free hand or a screen reader. */
export function CropControls({ onStep }: { onStep: (change: CropChange) => void }): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <Row style={styles.controls}>
      {STEPS.map(({ name, icon, change }) => (
        <IconButton
          key={name}
          label={t(`cropper.${name}`)}
          icon={icon}
          onPress={() => onStep(change)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', paddingBottom: SPACING.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { AspectFit } from '@/components/ui/AspectFit';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CARD_ASPECT_RATIO, SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';

interface CardViewerProps {
  onClose: () => void;
  /** The card. */
  children: ReactNode;
}

/** Shows a card as large as the screen allows. */
export function CardViewer({ onClose, children }: CardViewerProps): ReactElement {
  const marginBottom = useBottomInset();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader exitKind="close" onExit={onClose} />
        <AspectFit aspectRatio={CARD_ASPECT_RATIO} style={[styles.card, { marginBottom }]}>
          {children}
        </AspectFit>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: SPACING.sm } });

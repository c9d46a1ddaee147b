import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@/constants/layout';
import type { ActionState } from '@/hooks/useAction';
import { useCanPresentModal } from '@/hooks/useCanPresentModal';
import { useTheme } from '@/hooks/useTheme';
import { ActionBar } from './ActionBar';
import { Entrance } from './Entrance';
import { FormScrollBody } from './FormScrollBody';
import { IconButton } from './IconButton';
import { IsPresentedContext } from './IsPresentedContext';
import { Column, Row } from './Stack';
import { BottomPanel } from './Surface';
import { Text } from './Text';
import { ToastView } from './ToastHost';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** The sheet cannot be closed or edited while this is pending, so that its outcome is seen. */
  action?: ActionState;
  /** Buttons that stay visible below the content. */
  actions?: ReactNode;
  /** For content that is a list and scrolls by itself. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A modal panel. It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose: closeSheet,
  action,
  actions,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const canPresent = useCanPresentModal();
  const [isPresented, setIsPresented] = useState(false);
  const isBusy = action?.isPending ?? false;
  const onClose = (): void => (isBusy ? undefined : closeSheet());
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;

  return (
    <Modal
      visible={canPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setIsPresented(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.md },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Entrance style={[heightStyle, isBusy && styles.busy]}>
          <BottomPanel onAccessibilityEscape={onClose} style={heightStyle}>
            <Row style={styles.header}>
              <Column fill>
                <Text role="heading" variant="title3" numberOfLines={2}>
                  {title}
                </Text>
              </Column>
              <IconButton
                label={t('close')}
                icon={XIcon}
                variant="plain"
                isDisabled={isBusy}
                onPress={onClose}
              />
            </Row>
            <IsPresentedContext value={isPresented}>
              {isFullHeight ? children : <FormScrollBody>{children}</FormScrollBody>}
            </IsPresentedContext>
            {(!isFullHeight || !!actions) && <ActionBar>{actions}</ActionBar>}
          </BottomPanel>
        </Entrance>
      </KeyboardAvoidingView>
      {/* A native modal covers the toast that `ToastHost` draws. */}
      <View style={[styles.toast, { top: insets.top + SPACING.sm }]}>
        <ToastView />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  toast: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  contentHeight: { flexShrink: 1 },
  busy: { pointerEvents: 'box-only' },
  fullHeight: { flex: 1 },
  header: {
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});

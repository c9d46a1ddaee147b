import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Row } from '@/components/ui/Stack';
import { BottomPanel } from '@/components/ui/Surface';
import { GUTTER, SPACING } from '@/constants/layout';
import type { DesignKind } from '@/domain/designCategories';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';

const FORM_HEIGHTS: Record<DesignKind, number> = { invitation: 346, saveTheDate: 346, card: 236 };
/** Enough for one multiline field, so that the card keeps the rest of the space above the keyboard. */
const FOCUSED_FORM_HEIGHT = 106;
/** The distance from the top of the visible form to a focused input, which its label fills. */
const INPUT_OFFSET = 34;

function KeyboardToolbar(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.toolbar}>
      <Row fill>
        <IconButton
          label={t('previousField')}
          icon={ChevronUpIcon}
          variant="plain"
          onPress={() => KeyboardController.setFocusTo('prev')}
        />
        <IconButton
          label={t('nextField')}
          icon={ChevronDownIcon}
          variant="plain"
          onPress={() => KeyboardController.setFocusTo('next')}
        />
      </Row>
      <Button label={t('done')} variant="text" size="small" onPress={() => Keyboard.dismiss()} />
    </Row>
  );
}

interface EditorPanelProps {
  kind: DesignKind;
  /** The form scrolls to its top when this changes. */
  scrollResetKey: number;
  /** The main button. The keyboard's toolbar takes its place while the keyboard is open. */
  action: ReactNode;
  children: ReactNode;
}

export function EditorPanel({
  kind,
  scrollResetKey,
  action,
  children,
}: EditorPanelProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollView = useRef<ScrollView>(null);
  const form = useRef<View>(null);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [scrollResetKey]);

  function scrollToFocusedInput(): void {
    if (!isKeyboardVisible || !form.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(form.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(0, y - INPUT_OFFSET * fontScale) }),
    );
  }

  return (
    <BottomPanel style={styles.panel}>
      <ScrollBody
        ref={scrollView}
        onLayout={scrollToFocusedInput}
        style={{
          maxHeight: isKeyboardVisible ? FOCUSED_FORM_HEIGHT * fontScale : FORM_HEIGHTS[kind],
        }}
      >
        <View ref={form} collapsable={false} onFocus={scrollToFocusedInput} style={styles.form}>
          {children}
        </View>
      </ScrollBody>
      {isKeyboardVisible ? <KeyboardToolbar /> : <ActionBar>{action}</ActionBar>}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingTop: SPACING.lg },
  form: { gap: SPACING.sm },
  toolbar: { paddingLeft: SPACING.xs, paddingRight: GUTTER },
});

import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type FocusEvent,
  type HostInstance,
  type ScrollView,
} from 'react-native';
import { SPACING } from '@/constants/layout';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';
import { ScrollBody } from './ScrollBody';

/** Leaves room for a field's error and the start of the next field. */
const MARGIN_BELOW_INPUT = 44;

/** A `ScrollBody` that keeps its focused input visible when the keyboard shrinks it. */
export function FormScrollBody({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useRef<View>(null);
  const focusedInput = useRef<HostInstance>(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  function scrollToFocusedInput(): void {
    if (!form.current || !isKeyboardVisible) return;
    focusedInput.current?.measureLayout(form.current, (_x, top, _width, height) => {
      const y = top + height + MARGIN_BELOW_INPUT - viewport.current.height;
      if (y > viewport.current.offset) scrollView.current?.scrollTo({ y });
    });
  }

  function handleFocus({ target }: FocusEvent): void {
    focusedInput.current = target;
    scrollToFocusedInput();
  }

  return (
    <ScrollBody
      ref={scrollView}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View
        ref={form}
        collapsable={false}
        onFocus={handleFocus}
        onBlur={() => {
          focusedInput.current = null;
        }}
        style={styles.form}
      >
        {children}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md, paddingVertical: SPACING.xs } });

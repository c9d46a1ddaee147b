import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input with the theme's type and colours. Its parent draws the border and the focus ring. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      cursorColor={colors.primary}
      placeholderTextColor={colors.placeholder}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      style={[
        TEXT_STYLES.input,
        styles.input,
        { color: colors.text },
        !props.value && styles.empty,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  empty: { fontFamily: FONT_FAMILIES.regular },
});

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
}

interface TextProps extends SpanProps {
  variant?: keyof typeof TEXT_STYLES;
  align?: 'center' | 'right';
}

/** A run inside a `Text`. It inherits whatever it does not set. */
export function Span({ color, weight, style, ...props }: SpanProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        color && { color: colors[color] },
        style,
        weight && { fontFamily: FONT_FAMILIES[weight] },
      ]}
    />
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const isLarge = TEXT_STYLES[variant].fontSize >= TEXT_STYLES.title2.fontSize;
  return (
    <Span
      color={color}
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.constrained : MAX_FONT_SCALE.default}
      style={[TEXT_STYLES[variant], align && { textAlign: align }, style]}
      {...props}
    />
  );
}

import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IsPresentedContext } from './IsPresentedContext';
import { TextInput } from './TextInput';

export type TextFieldProps = FieldProps & TextInputProps;

const LINE_HEIGHT = 20.5;

/** A labelled input. A multiline one shows how much of `maxLength` is used. */
export function TextField({
  label,
  error,
  icon,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength, value = '' } = inputProps;
  const counter =
    multiline && maxLength ? t('characterCount', { length: value.length, maxLength }) : undefined;

  const shouldFocus = use(IsPresentedContext) && autoFocus;
  const lineHeight =
    LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.default);

  useEffect(() => {
    if (shouldFocus) input.current?.focus();
  }, [shouldFocus]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={styles.target}
    >
      <FieldFrame label={label} error={error} icon={icon} isFocused={isFocused} counter={counter}>
        <TextInput
          ref={input}
          aria-label={label}
          style={
            multiline && [
              styles.multiline,
              { minHeight: 2 * lineHeight, maxHeight: 3 * lineHeight },
            ]
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  multiline: { textAlignVertical: 'top' },
});

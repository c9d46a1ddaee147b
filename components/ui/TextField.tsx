import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput } from './TextInput';

export type TextFieldProps = FieldProps & TextInputProps;

/** A labelled input. A multiline one shows how much of `maxLength` is used. */
export function TextField({
  label,
  error,
  icon,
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
          style={multiline && styles.multiline}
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
  multiline: { minHeight: 40, maxHeight: 62, textAlignVertical: 'top' },
});

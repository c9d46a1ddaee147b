import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface SelectFieldProps extends FieldProps {
  displayValue: string | null;
  placeholder?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function SelectField({
  displayValue,
  placeholder = '',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = displayValue ?? placeholder;
  return (
    <Pressable
      aria-label={[fieldProps.label, text, fieldProps.error].filter(Boolean).join(', ')}
      shrinksOnPress={false}
      style={styles.target}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <FieldFrame {...fieldProps}>
        <Text
          variant="input"
          weight={displayValue ? 'medium' : 'regular'}
          color={displayValue ? 'text' : 'placeholder'}
        >
          {text}
        </Text>
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({ target: { flexGrow: 1 } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { RADII, SPACING } from '@/constants/layout';
import { SIGN_IN_CODE } from '@/domain/limits';
import { extractSignInCode } from '@/domain/signInCode';
import { useTheme } from '@/hooks/useTheme';

interface CodeInputProps extends Pick<TextInputProps, 'ref'> {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over a box for each digit, so that paste and autofill work as usual. */
export function CodeInput({ ref, code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const boxStyle = {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.error : colors.inputBorder,
  };

  return (
    <View>
      <Row gap="sm" aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE.digitCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              boxStyle,
              index === SIGN_IN_CODE.digitCount / 2 && styles.secondGroup,
              index === code.length && { borderColor: colors.primary, borderWidth: 2 },
            ]}
          >
            <Text variant="title1" weight="semiBold">
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        ref={ref}
        aria-label={t('code.label')}
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text, code))}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        cursorColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { justifyContent: 'center' },
  box: {
    flex: 1,
    maxWidth: 52,
    height: 62,
    borderRadius: RADII.md,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  secondGroup: { marginLeft: SPACING.sm },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
});

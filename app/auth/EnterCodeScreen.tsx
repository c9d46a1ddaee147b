import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { CodeInput } from '@/components/auth/CodeInput';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { SIGN_IN_CODE } from '@/domain/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRequestCode, useVerifyCode } from '@/hooks/useSignIn';

export function EnterCodeScreen({ navigation, route }: AuthScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = route.params;
  const input = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [hasResent, setHasResent] = useState(false);
  const verifyCode = useVerifyCode(email);
  const resendCode = useRequestCode(() => {
    setHasResent(true);
    clearCode();
  });

  const reason = verifyCode.failure?.reason;
  const needsNewCode = reason === 'codeExpired' || reason === 'codeVoid';
  const errorMessage = (resendCode.failure ?? verifyCode.failure)?.message;
  useAnnouncement(errorMessage);

  function changeCode(newCode: string): void {
    setCode(newCode);
    verifyCode.clearFailure();
    resendCode.clearFailure();
    if (newCode.length === SIGN_IN_CODE.digitCount) verifyCode.run(newCode);
  }

  function clearCode(): void {
    setCode('');
    verifyCode.clearFailure();
    input.current?.focus();
  }

  return (
    <Screen>
      <ScreenHeader onExit={() => navigation.goBack()} />
      <ScrollBody>
        <AuthHeading title={t('code.title')}>
          {t(hasResent ? 'code.resent' : 'code.sent')}
          {'\n'}
          <Span color="text" weight="semiBold">
            {email}
          </Span>
        </AuthHeading>
        <CodeInput ref={input} code={code} hasError={!!reason} onChange={changeCode} />
        <Column gap="xs" style={styles.status}>
          {!!errorMessage && (
            <IconLabel icon={CircleAlertIcon} label={errorMessage} color="error" variant="label" />
          )}
          <Text variant="footnote" color="textMuted">
            {t('code.lifetime', { minutes: SIGN_IN_CODE.lifetimeMinutes })}
          </Text>
        </Column>
        <Column gap="xs">
          {!needsNewCode && (
            <Button
              label={t(verifyCode.failure ? 'common:retry' : 'code.submit')}
              isDisabled={code.length < SIGN_IN_CODE.digitCount}
              isLoading={verifyCode.isPending}
              onPress={reason === 'wrongCode' ? clearCode : () => verifyCode.run(code)}
            />
          )}
          <Button
            label={t('code.resend')}
            variant={needsNewCode ? 'primary' : 'text'}
            size={needsNewCode ? 'regular' : 'small'}
            isLoading={resendCode.isPending}
            onPress={() => resendCode.run(email)}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center', marginBottom: SPACING.sm } });

import { zodResolver } from '@hookform/resolvers/zod';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { LegalNotice } from '@/components/auth/LegalNotice';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { emailFormSchema } from '@/domain/user';
import { useLinks } from '@/hooks/useLinks';
import { useRequestCode } from '@/hooks/useSignIn';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { openSitePage } = useLinks();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const requestCode = useRequestCode((email) => navigation.navigate('EnterCode', { email }));
  const submitForm = (): void => void form.handleSubmit(({ email }) => requestCode.run(email))();

  return (
    <Screen>
      <WelcomeHero />
      <ActionBar>
        {requestCode.failure && <Banner tone="error" message={requestCode.failure.message} />}
        <FieldGroup>
          <FormTextField
            control={form.control}
            name="email"
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            icon={MailIcon}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
        </FieldGroup>
        <Button
          label={t(requestCode.failure ? 'common:retry' : 'signIn.submit')}
          isLoading={requestCode.isPending}
          onPress={submitForm}
        />
        <LegalNotice onOpenPage={openSitePage} />
      </ActionBar>
    </Screen>
  );
}

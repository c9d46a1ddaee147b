import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '@/components/account/NameField';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSignOut } from '@/hooks/useAccount';
import { useNameForm } from '@/hooks/useNameForm';

/** Shown to a signed-in user who has no name yet. */
export function EnterNameScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const form = useNameForm();

  return (
    <>
      <ScreenHeader onExit={signOut.run} />
      <ScrollBody>
        <AuthHeading title={t('name.title')}>{t('name.explanation')}</AuthHeading>
        <NameField form={form} />
        <Button
          label={t('name.submit')}
          isDisabled={form.isOffline}
          isLoading={form.isPending}
          onPress={form.submitForm}
        />
      </ScrollBody>
    </>
  );
}

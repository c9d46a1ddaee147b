import { zodResolver } from '@hookform/resolvers/zod';
import UserIcon from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { LIMITS } from '@/domain/limits';
import { nameFormSchema } from '@/domain/user';
import { useSignOut, useUpdateDisplayName } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Shown to a signed-in user who has no name yet. */
export function EnterNameScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const updateName = useUpdateDisplayName();
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: '' },
  });
  const submitForm = (): void =>
    void form.handleSubmit(({ displayName }) => updateName.run(displayName))();

  return (
    <>
      <ScreenHeader onExit={signOut.run} />
      <ScrollBody>
        <AuthHeading title={t('name.title')}>{t('name.explanation')}</AuthHeading>
        {!isOnline && <OfflineBanner message={t('name.offline')} />}
        {updateName.failure && <Banner tone="error" message={updateName.failure.message} />}
        <FieldGroup>
          <FormTextField
            control={form.control}
            name="displayName"
            label={t('name.label')}
            placeholder={t('name.placeholder')}
            icon={UserIcon}
            maxLength={LIMITS.nameLength}
            autoFocus
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        </FieldGroup>
        <Button
          label={t('name.submit')}
          isDisabled={!isOnline}
          isLoading={updateName.isPending}
          onPress={submitForm}
        />
      </ScrollBody>
    </>
  );
}

import UserIcon from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { LIMITS } from '@/domain/limits';
import type { NameForm } from '@/hooks/useNameForm';

export function NameField({ form }: { form: NameForm }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      {form.isOffline && <OfflineBanner message={t('name.offline')} />}
      {form.failure && <Banner tone="error" message={form.failure.message} />}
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
          onSubmitEditing={form.submitForm}
        />
      </FieldGroup>
    </>
  );
}

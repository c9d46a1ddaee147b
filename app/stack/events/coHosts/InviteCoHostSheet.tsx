import { zodResolver } from '@hookform/resolvers/zod';
import MailIcon from 'lucide-react-native/icons/mail';
import SendIcon from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/ActionControls';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { emailFormSchema } from '@/domain/user';
import { useCallable } from '@/hooks/useCallable';

export function InviteCoHostSheet({
  eventId,
  onClose,
}: {
  eventId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('coHosts', { keyPrefix: 'invite' });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const invite = useCallable('updateCoHosts', onClose);
  const submitForm = (): void =>
    void handleSubmit(({ email }) => invite.run({ action: 'invite', eventId, email }))();
  return (
    <FormSheet
      action={invite}
      title={t('open')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      actions={
        <SubmitButton action={invite} label={t('submit')} icon={SendIcon} onPress={submitForm} />
      }
    >
      <FieldGroup>
        <FormTextField
          control={control}
          name="email"
          label={t('email')}
          icon={MailIcon}
          inputMode="email"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      </FieldGroup>
      <Text variant="footnote" color="textMuted" align="center">
        {t('hint')}
      </Text>
    </FormSheet>
  );
}

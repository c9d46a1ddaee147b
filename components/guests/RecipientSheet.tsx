import { zodResolver } from '@hookform/resolvers/zod';
import CheckIcon from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormSheet } from '@/components/ui/FormSheet';
import { formatPhone } from '@/domain/contactChannels';
import {
  getDisplayName,
  type NewRecipient,
  type Recipient,
  type RecipientRole,
} from '@/domain/recipient';
import { createRecipientFormSchema, type RecipientFormValues } from '@/domain/recipientForm';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { RecipientFields } from './RecipientFields';

interface RecipientSheetProps {
  role: RecipientRole;
  /** Omitted to add a recipient. */
  recipient?: Recipient;
  /** Shown below the fields. */
  notice?: ReactNode;
  /** Returns the reason if the recipient was not saved. */
  onSave: (values: NewRecipient) => string | null | Promise<string | null>;
  onRemove?: () => void;
  onClose: () => void;
}

function toFormValues(
  recipient: Recipient | undefined,
  region: string | null,
): RecipientFormValues {
  return {
    name: recipient?.name ?? '',
    email: recipient?.email ?? '',
    phone: recipient?.phoneE164 ? formatPhone(recipient.phoneE164, region) : '',
    preferredChannel: recipient?.channel ?? 'email',
  };
}

export function RecipientSheet({
  role,
  recipient,
  notice,
  onSave,
  onRemove,
  onClose,
}: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('guests');
  const { region } = useDeviceLocale();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [addedName, setAddedName] = useState('');
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(
      createRecipientFormSchema(region, { isNameOptional: role === 'recipient' }),
    ),
    defaultValues: toFormValues(recipient, region),
  });

  function submitForm(onSaved: (values: NewRecipient) => void): void {
    void handleSubmit(async (values) => {
      const reason = await onSave(values);
      setRefusal(reason);
      if (!reason) onSaved(values);
    })();
  }

  function startNextRecipient(added: NewRecipient): void {
    setAddedName(getDisplayName(added, region));
    reset();
  }

  const actions = (
    <ButtonRow>
      {onRemove && <Button label={t('remove')} variant="destructive" onPress={onRemove} />}
      {!recipient && (
        <Button
          label={t('form.saveAndAddAnother')}
          variant="tinted"
          onPress={() => submitForm(startNextRecipient)}
        />
      )}
      <Button
        label={t(`form.${role}.save`)}
        isLoading={formState.isSubmitting}
        onPress={() => submitForm(onClose)}
      />
    </ButtonRow>
  );

  return (
    <FormSheet
      action={{ isPending: formState.isSubmitting, failure: null }}
      title={t(`form.${role}.${recipient ? 'editTitle' : 'addTitle'}`)}
      hasChanges={formState.isDirty}
      actions={actions}
      onClose={onClose}
    >
      {!!refusal && <Banner tone="error" message={refusal} />}
      {!!addedName && !refusal && (
        <Banner tone="success" icon={CheckIcon} message={t('form.added', { name: addedName })} />
      )}
      <RecipientFields
        key={addedName}
        role={role}
        control={control}
        autoFocus={!recipient}
        onSubmit={() => submitForm(onClose)}
      />
      {notice}
    </FormSheet>
  );
}

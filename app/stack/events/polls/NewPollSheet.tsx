import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/ActionControls';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextListField } from '@/components/ui/TextListField';
import { LIMITS } from '@/domain/limits';
import { pollInputSchema } from '@/domain/poll';
import { useCallable } from '@/hooks/useCallable';
import { useRequestId } from '@/hooks/useRequestId';
import { translateValidationMessage } from '@/locales/validationMessage';

interface NewPollSheetProps {
  eventId: string;
  onAdded: (pollId: string) => void;
  onClose: () => void;
}

export function NewPollSheet({ eventId, onAdded, onClose }: NewPollSheetProps): ReactElement {
  const { t } = useTranslation('polls');
  const getPollId = useRequestId();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(pollInputSchema),
    defaultValues: { question: '', options: ['', ''] },
  });
  const {
    field: { value: options, onChange: setOptions },
    fieldState,
  } = useController({ control, name: 'options' });
  const add = useCallable('updatePolls', (_response, { pollId }) => {
    onAdded(pollId);
    onClose();
  });
  const optionsError = translateValidationMessage(fieldState.error?.message);
  const submitForm = (): void =>
    void handleSubmit((poll) =>
      add.run({ action: 'add', eventId, pollId: getPollId(poll), poll }),
    )();

  return (
    <FormSheet
      action={add}
      title={t('add')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      actions={<SubmitButton action={add} label={t('form.submit')} onPress={submitForm} />}
    >
      <FieldGroup>
        <FormTextField
          control={control}
          name="question"
          label={t('form.question')}
          placeholder={t('form.questionPlaceholder')}
          maxLength={LIMITS.pollQuestionLength}
          autoFocus
        />
      </FieldGroup>
      <TextListField
        values={options}
        maxCount={LIMITS.maxPollOptions}
        addLabel={t('form.addOption')}
        onChange={setOptions}
        getFieldProps={(_option, index) => ({
          label: t('form.option', { number: index + 1 }),
          maxLength: LIMITS.pollOptionLength,
          error: index === options.length - 1 ? optionsError : undefined,
        })}
      />
    </FormSheet>
  );
}

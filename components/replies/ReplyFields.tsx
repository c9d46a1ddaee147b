import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteField } from '@/components/send/NoteField';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { SUPERVISION_CHOICES } from '@/domain/answers';
import { LIMITS } from '@/domain/limits';
import {
  getQuestionFieldName,
  type ReplyFormErrors,
  type ReplyFormValues,
} from '@/domain/replyForm';
import { getAskedFields, type ReplyOptions } from '@/domain/replyOptions';
import { RSVP_ANSWERS } from '@/domain/rsvp';

interface ReplyFieldsProps {
  options: ReplyOptions;
  values: ReplyFormValues;
  errors: ReplyFormErrors;
  onChange: (changes: ReplyFormValues) => void;
}

/** The fields of a guest's reply form, for a host to fill in. */
export function ReplyFields({ options, values, errors, onChange }: ReplyFieldsProps): ReactElement {
  const { t } = useTranslation(['replies', 'common']);
  const asked = getAskedFields(options);

  function getTextProps(name: string, label: string): TextFieldProps {
    return {
      label,
      value: values[name] ?? '',
      error: errors[name],
      maxLength: LIMITS.answerLength,
      onChangeText: (text) => onChange({ [name]: text }),
    };
  }

  return (
    <>
      <SegmentedControl
        options={RSVP_ANSWERS.map((value) => ({ value, label: t(`common:rsvp.${value}`) }))}
        value={values.rsvp ?? ''}
        onChange={(rsvp) => onChange({ rsvp })}
      />
      {values.rsvp !== 'no' && (
        <>
          <FieldGroup>
            {(['adults', 'kids'] as const).map((name) => (
              <Stepper
                key={name}
                label={t(`record.${name}`)}
                value={Number(values[name])}
                min={0}
                max={LIMITS.headcountPerReply}
                onChange={(count) => onChange({ [name]: String(count) })}
              />
            ))}
            {asked.childNames && (
              <TextField
                {...getTextProps('childNames', t('answers.childNames'))}
                autoCapitalize="words"
              />
            )}
            {asked.allergies && (
              <TextField
                {...getTextProps('allergies', t('answers.allergies'))}
                placeholder={t(values.hasNoAllergies ? 'answers.none' : 'answers.unanswered')}
              />
            )}
            {asked.allergies && !values.allergies && (
              <SwitchRow
                title={t('record.noAllergies')}
                value={!!values.hasNoAllergies}
                onChange={(isOn) => onChange({ hasNoAllergies: isOn ? 'on' : '' })}
              />
            )}
            {options.questions.map(({ id, text }) => (
              <TextField key={id} {...getTextProps(getQuestionFieldName(id), text)} />
            ))}
          </FieldGroup>
          {asked.supervision && (
            <>
              <SegmentedControl
                options={SUPERVISION_CHOICES.map((value) => ({
                  value,
                  label: t(`supervision.${value}`),
                }))}
                value={values.supervision ?? ''}
                onChange={(supervision) =>
                  onChange({ supervision: supervision === values.supervision ? '' : supervision })
                }
              />
              <FieldGroup>
                <TextField {...getTextProps('dayPhone', t('answers.dayPhone'))} inputMode="tel" />
              </FieldGroup>
            </>
          )}
        </>
      )}
      <NoteField {...getTextProps('note', t('record.note'))} maxLength={LIMITS.replyNoteLength} />
    </>
  );
}

/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { SUPERVISION_CHOICES } from '@/domain/answers';
import { LIMITS } from '@/domain/limits';
import {
  getQuestionFieldName,
  type ReplyFormErrors,
  type ReplyFormValues,
} from '@/domain/replyForm';
import { getAskedFields, type ReplyOptions } from '@/domain/replyOptions';
import { translate } from '@/locales/i18n';
import { InputField } from './FormFields';

interface AnswerFieldsProps {
  options: ReplyOptions;
  values: ReplyFormValues;
  fieldErrors: ReplyFormErrors;
}

function SupervisionFields({ values, fieldErrors }: AnswerFieldsProps): JSX.Element {
  return (
    <fieldset class="field supervision">
      <legend>{translate('guestPage:reply.supervision')}</legend>
      <div class="options">
        {SUPERVISION_CHOICES.map((choice) => (
          <label class="row">
            <input
              type="radio"
              name="supervision"
              value={choice}
              checked={choice === values.supervision}
            />
            {translate(`replies:supervision.${choice}`)}
          </label>
        ))}
      </div>
      <InputField
        name="dayPhone"
        label={translate('guestPage:reply.dayPhone')}
        value={values.dayPhone}
        error={fieldErrors.dayPhone}
        inputmode="tel"
        autocomplete="tel"
      />
    </fieldset>
  );
}

/** The questions that the host has turned on. */
export function AnswerFields(props: AnswerFieldsProps): JSX.Element {
  const { options, values, fieldErrors } = props;
  const asked = getAskedFields(options);
  const hasQuestions = Object.values(asked).includes(true) || options.questions.length > 0;

  function renderInput(name: string, label: string): JSX.Element {
    const isTooLong = (values[name] ?? '').length > LIMITS.answerLength;
    return (
      <InputField
        name={name}
        label={label}
        value={values[name]}
        maxlength={LIMITS.answerLength}
        error={isTooLong ? translate('validation:answerTooLong') : fieldErrors[name]}
      />
    );
  }

  return (
    <>
      {asked.childNames && renderInput('childNames', translate('guestPage:reply.childNames'))}
      {asked.allergies && (
        <div class="allergies">
          {renderInput('allergies', translate('guestPage:reply.allergies'))}
          <label class="row">
            <input type="checkbox" name="hasNoAllergies" checked={!!values.hasNoAllergies} />
            {translate('guestPage:reply.noAllergies')}
          </label>
        </div>
      )}
      {asked.supervision && <SupervisionFields {...props} />}
      {options.questions.map(({ id, text }) => renderInput(getQuestionFieldName(id), text))}
      {hasQuestions && <small>{translate('guestPage:reply.private')}</small>}
    </>
  );
}

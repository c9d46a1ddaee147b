/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { LIMITS } from '@/domain/limits';
import { RSVP_ANSWERS } from '@/domain/rsvp';
import { translate } from '@/locales/i18n';
import { Icon } from './Icon';

interface FieldProps {
  value: string | undefined;
  error?: string;
}

function getErrorAttributes(name: string, error?: string): Record<string, string> {
  return error ? { 'aria-invalid': 'true', 'aria-describedby': `${name}-error` } : {};
}

function FieldError({ name, error }: { name: string; error?: string }): JSX.Element | null {
  if (!error) return null;
  return (
    <p class="field-error" id={`${name}-error`}>
      {error}
    </p>
  );
}

export function FormAlert({ message }: { message?: string }): JSX.Element | null {
  if (!message) return null;
  return (
    <p class="alert" role="alert">
      {message}
    </p>
  );
}

export function AnswerField({ label, value, error }: FieldProps & { label: string }): JSX.Element {
  return (
    <fieldset role="radiogroup" {...getErrorAttributes('rsvp', error)}>
      <legend>{label}</legend>
      <div class="choices">
        {RSVP_ANSWERS.map((answer) => (
          <label class="choice">
            <input type="radio" name="rsvp" value={answer} checked={answer === value} />
            <span class="button">{translate(`guestPage:answers.${answer}`)}</span>
          </label>
        ))}
      </div>
      <FieldError name="rsvp" error={error} />
    </fieldset>
  );
}

/** A text input, because an invalid number input would block the form even while it is hidden. */
export function HeadcountField({
  name,
  value,
  error,
}: FieldProps & { name: 'adults' | 'kids' }): JSX.Element {
  return (
    <>
      <div class="row stepper">
        <label for={name}>{translate(`guestPage:reply.${name}.label`)}</label>
        <button
          type="button"
          data-step="-1"
          aria-label={translate(`guestPage:reply.${name}.decrement`)}
        >
          <Icon name="minus" />
        </button>
        <input
          id={name}
          name={name}
          value={value}
          inputmode="numeric"
          autocomplete="off"
          {...getErrorAttributes(name, error)}
        />
        <button
          type="button"
          data-step="1"
          aria-label={translate(`guestPage:reply.${name}.increment`)}
        >
          <Icon name="plus" />
        </button>
        <span class="visually-hidden" aria-live="polite" />
      </div>
      <FieldError name={name} error={error} />
    </>
  );
}

export function NoteField({ label, value, error }: FieldProps & { label: string }): JSX.Element {
  return (
    <div class="field">
      <label for="note">{label}</label>
      <textarea
        id="note"
        name="note"
        rows={2}
        dir="auto"
        maxlength={LIMITS.replyNoteLength}
        {...getErrorAttributes('note', error)}
      >
        {value}
      </textarea>
      <FieldError name="note" error={error} />
    </div>
  );
}

interface InputFieldProps extends FieldProps {
  name: string;
  label: string;
  inputmode?: 'email' | 'numeric' | 'tel';
  autocomplete?: string;
  maxlength?: number;
  required?: boolean;
  autofocus?: boolean;
  hint?: string;
}

export function InputField({ label, hint, error, ...attributes }: InputFieldProps): JSX.Element {
  const { name } = attributes;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input id={name} dir="auto" {...attributes} {...getErrorAttributes(name, error)} />{' '}
      <FieldError name={name} error={error} /> {hint && <small>{hint}</small>}
    </div>
  );
}

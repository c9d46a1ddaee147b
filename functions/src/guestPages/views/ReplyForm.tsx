/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Child } from 'hono/jsx';
import { getGreetingOptions } from '@/domain/guestText';
import type { ReplyFormErrors, ReplyFormValues } from '@/functions/src/rsvp/replyForm';
import { translate } from '@/locales/i18n';
import { AnswerField, FormAlert, HeadcountField, NoteField } from './FormFields';

interface ReplyFormProps {
  pageUrl: string;
  guestName: string;
  hostName: string;
  values: ReplyFormValues;
  /** Why the previous submission was refused. */
  message?: string;
  fieldErrors?: ReplyFormErrors;
  children?: Child;
}

export function ReplyForm({
  pageUrl,
  guestName,
  hostName,
  values,
  message,
  fieldErrors = {},
  children,
}: ReplyFormProps): JSX.Element {
  return (
    <form class="reply-form" method="post" action={`${pageUrl}#reply`}>
      <FormAlert message={message} />
      <AnswerField
        label={translate('guestPage:reply.question', getGreetingOptions(guestName))}
        value={values.rsvp}
        error={fieldErrors.rsvp}
      />
      <div class="fields">
        <div class="headcounts">
          <HeadcountField name="adults" value={values.adults} error={fieldErrors.adults} />
          <HeadcountField name="kids" value={values.kids} error={fieldErrors.kids} />
        </div>
        <NoteField
          label={translate('guestPage:reply.note', { hostName })}
          value={values.note}
          error={fieldErrors.note}
        />
        <button type="submit" class="button primary">
          {translate('guestPage:reply.send')}
        </button>
      </div>
      {children}
    </form>
  );
}

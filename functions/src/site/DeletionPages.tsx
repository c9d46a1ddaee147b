/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatStart } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import { FormAlert, InputField } from '@/functions/src/guestPages/views/FormFields';
import { MessagePage } from '@/functions/src/guestPages/views/MessagePage';
import { translate } from '@/locales/i18n';

interface StepProps {
  errorMessage?: string;
}

function StepPage({
  step,
  errorMessage,
  children,
}: StepProps & { step: 'email' | 'code' | 'confirmation'; children: Child }): JSX.Element {
  return (
    <MessagePage heading={translate('account:deletion.web.heading')}>
      <form class="steps" method="post">
        <input type="hidden" name="step" value={step} />
        <FormAlert message={errorMessage} />
        {children}
        <button class={step === 'confirmation' ? 'button primary destructive' : 'button primary'}>
          {translate(`account:deletion.web.submit.${step}`)}
        </button>
      </form>
      {/* An empty `href` is the current URL. */}
      {step !== 'email' && (
        <a class="link" href="">
          {translate('account:deletion.web.restart')}
        </a>
      )}
    </MessagePage>
  );
}

export function DeletionEmailPage({
  email,
  errorMessage,
}: StepProps & { email: string }): JSX.Element {
  return (
    <StepPage step="email" errorMessage={errorMessage}>
      <p class="description">{translate('account:deletion.web.introduction')}</p>
      <InputField
        name="email"
        label={translate('account:deletion.web.email')}
        value={email}
        inputmode="email"
        autocomplete="email"
      />
    </StepPage>
  );
}

export function DeletionCodePage({
  email,
  errorMessage,
}: StepProps & { email: string }): JSX.Element {
  return (
    <StepPage step="code" errorMessage={errorMessage}>
      <p class="description">{translate('account:deletion.web.codeSent', { email })}</p>
      <input type="hidden" name="email" value={email} />
      <InputField
        name="code"
        label={translate('account:deletion.web.code')}
        value=""
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
      />
    </StepPage>
  );
}

export function DeletionConfirmationPage({
  ticket,
  upcomingEvents,
  cancelsEvents,
  errorMessage,
}: StepProps & {
  ticket: string;
  upcomingEvents: PublishedEvent[];
  cancelsEvents: boolean;
}): JSX.Element {
  return (
    <StepPage step="confirmation">
      <input type="hidden" name="ticket" value={ticket} />
      <p>{translate('account:deletion.message')}</p>
      <p class="notice">
        <b>{translate('account:deletion.billingTitle')}.</b> {translate('account:deletion.billing')}
      </p>
      {upcomingEvents.length > 0 && (
        <div>
          <b>{translate('account:deletion.upcoming')}</b>
          <ul>
            {upcomingEvents.map((event) => (
              <li>
                <bdi>{event.title}</bdi> <small>{formatStart(event, 'long')}</small>
              </li>
            ))}
          </ul>
          <label class="row">
            <input type="checkbox" name="cancelsEvents" checked={cancelsEvents} />
            <div>{translate('account:deletion.cancelsEvents')}</div>
          </label>
          <p class="notice">{translate('account:deletion.silentWarning')}</p>
        </div>
      )}
      <InputField
        name="confirmation"
        label={translate('account:deletion.confirmation')}
        value=""
        error={errorMessage}
        autofocus={errorMessage !== undefined}
        autocomplete="off"
      />
    </StepPage>
  );
}

export function DeletionResultPage({ result }: { result: 'deleted' | 'noAccount' }): JSX.Element {
  return (
    <MessagePage heading={translate(`account:deletion.web.${result}.heading`)}>
      <p class="description">{translate(`account:deletion.web.${result}.body`)}</p>
    </MessagePage>
  );
}

/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getMailtoUrl } from '@/functions/src/guestPages/guestUrls';
import { MessagePage } from '@/functions/src/guestPages/views/MessagePage';
import { translate } from '@/locales/i18n';

/** The address of a deleted link is no longer stored, so this page offers the other ways to opt out. */
export function ExpiredOptOutPage({ supportEmail }: { supportEmail: string }): JSX.Element {
  const text = translate('guestPage:expiredOptOut', { returnObjects: true });
  return (
    <MessagePage heading={text.heading}>
      <p class="description">{text.body}</p>
      <a class="button primary" href={getMailtoUrl(supportEmail, text.subject)}>
        {text.contact}
      </a>
    </MessagePage>
  );
}

/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { translate } from '@/locales/i18n';
import type { InvitationView } from './viewModels';

/** Says why a claim or a vote was not saved. It stays on screen wherever the page is scrolled to. */
export function ActionAlert({ refusedAction, pageUrl }: InvitationView): JSX.Element | null {
  if (!refusedAction || refusedAction.sectionId === 'board') return null;
  return (
    <div class="alert row pinned" role="alert">
      <div>{refusedAction.message}</div>
      <a class="link" href={`${pageUrl}#${refusedAction.sectionId}`}>
        {translate('guestPage:dismiss')}
      </a>
    </div>
  );
}

/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatChangeValue } from '@/domain/eventChanges';
import { getCurrentStatus } from '@/domain/eventStatus';
import { translate } from '@/locales/i18n';
import type { InvitationView } from './viewModels';

/** The changes that were made after the guest was invited. */
export function ChangeList({ event, guest, now }: InvitationView): JSX.Element | null {
  const changes = event.changes.filter(({ changedAt }) => changedAt >= guest.invitedAt);
  if (changes.length === 0 || getCurrentStatus(event, now) !== 'sent') return null;
  return (
    <aside class="changes">
      <b>{translate('invitation:changes.heading')}</b>
      {changes.map(({ field, oldValue, newValue }) =>
        field === 'details' ? (
          <p>{translate('invitation:changes.detailsChanged')}</p>
        ) : (
          <p>
            {translate(`invitation:changes.fields.${field}`)}:{' '}
            <bdi>{formatChangeValue(newValue)}</bdi>{' '}
            <small>
              {translate('invitation:changes.was')} <s dir="auto">{formatChangeValue(oldValue)}</s>
            </small>
          </p>
        ),
      )}
    </aside>
  );
}

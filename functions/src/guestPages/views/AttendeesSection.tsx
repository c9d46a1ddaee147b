/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { translate } from '@/locales/i18n';
import type { InvitationView } from './viewModels';

export function AttendeesSection({ attendeeNames }: InvitationView): JSX.Element | null {
  if (attendeeNames.length === 0) return null;
  return (
    <section class="tool">
      <h2>{translate('guestPage:attendees')}</h2>
      <ul class="attendees">
        {attendeeNames.map((name) => (
          <li dir="auto">{name}</li>
        ))}
      </ul>
    </section>
  );
}

/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getInitials } from '@/domain/personNames';
import { translate } from '@/locales/i18n';
import type { InvitationView } from './viewModels';

const MAX_VISIBLE_COUNT = 7;

function NameList({ names }: { names: string[] }): JSX.Element {
  return (
    <ul class="attendees">
      {names.map((name) => (
        <li dir="auto">{name}</li>
      ))}
    </ul>
  );
}

function CollapsedNameList({ names }: { names: string[] }): JSX.Element {
  return (
    <>
      <div class="avatars" aria-hidden="true">
        {names.slice(0, MAX_VISIBLE_COUNT).map((name) => (
          <span class="avatar">{getInitials(name)}</span>
        ))}
        <span class="avatar">+{names.length - MAX_VISIBLE_COUNT}</span>
      </div>
      <details>
        <summary>{translate('guestPage:attendees.showAll', { count: names.length })}</summary>
        <NameList names={names} />
      </details>
    </>
  );
}

export function AttendeesSection({ attendeeNames: names }: InvitationView): JSX.Element | null {
  if (names.length === 0) return null;
  return (
    <section class="tool">
      <h2>{translate('guestPage:attendees.heading')}</h2>
      {names.length > MAX_VISIBLE_COUNT ? (
        <CollapsedNameList names={names} />
      ) : (
        <NameList names={names} />
      )}
    </section>
  );
}

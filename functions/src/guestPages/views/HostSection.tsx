/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatHostedBy, formatHostName } from '@/domain/guestText';
import { translate } from '@/locales/i18n';
import type { EventView } from './viewModels';

export function HostSection({ event }: EventView): JSX.Element {
  const { note, details } = event;
  const heading =
    note || details
      ? translate('guestPage:host.from', { hostName: formatHostName(event) })
      : formatHostedBy(event);
  return (
    <section>
      <h2>{heading}</h2>
      {note && <p class="prose note">{note}</p>}
      {details && <p class="prose">{details}</p>}
    </section>
  );
}

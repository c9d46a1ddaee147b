/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatHostedBy, formatHostName } from '@/domain/guestText';
import { getHostname } from '@/domain/replyOptions';
import { translate } from '@/locales/i18n';
import { Icon } from './Icon';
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
      {event.status !== 'cancelled' &&
        event.replyOptions.giftLinks.map((url) => (
          <a class="row gift" href={url} target="_blank" rel="noreferrer nofollow">
            <Icon name="gift" />
            <div>
              <b>{translate('guestPage:host.gifts')}</b> <small>{getHostname(url)}</small>
            </div>
          </a>
        ))}
    </section>
  );
}

/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Channel } from '@/domain/contactChannels';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { translate } from '@/locales/i18n';
import { Logo } from './Logo';

export function PageFooter({
  pageUrl,
  channel,
}: {
  pageUrl: string;
  channel?: Channel;
}): JSX.Element {
  return (
    <footer>
      <Logo size={36} />
      <small>{translate('guestPage:footer.sentWith')}</small>
      {channel && (
        <a class="link" href={getOptOutUrl(pageUrl)}>
          {translate(`guestPage:optOut.${channel}.link`)}
        </a>
      )}
    </footer>
  );
}

/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { CARD_SIZE } from '@/domain/design';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { getEventCard } from '@/functions/src/eventImages/eventCard';
import { getCardImageUrl } from '@/functions/src/guestPages/guestUrls';
import { DESKTOP_QUERY } from '@/functions/src/guestPages/styles/css';
import { translate } from '@/locales/i18n';
import { EnvelopeBack, EnvelopeOverlay } from './EnvelopeBack';
import { EnvelopeFront } from './EnvelopeFront';
import type { InvitationView } from './viewModels';

export function CardStage({
  event,
  guest,
  design,
  pageUrl,
  now,
  refusedReply,
}: InvitationView): JSX.Element {
  const card = getEventCard(event, design);
  const isAnimated = guest.rsvp === 'pending' && isAcceptingReplies(event, now) && !refusedReply;
  return (
    <div class="stage">
      <div class={isAnimated ? 'scene animated' : 'scene'}>
        {isAnimated && <EnvelopeFront guestName={guest.name} />}
        <div class="reverse">
          <EnvelopeBack />
          {isAnimated && <EnvelopeOverlay />}
          <picture class="card">
            <source
              type="image/avif"
              media={DESKTOP_QUERY}
              srcset={getCardImageUrl(pageUrl, card, 'card-large.avif')}
            />
            <source type="image/avif" srcset={getCardImageUrl(pageUrl, card, 'card.avif')} />
            <img
              {...CARD_SIZE}
              src={getCardImageUrl(pageUrl, card, 'card.jpg')}
              alt={design.altText}
              fetchpriority="high"
            />
          </picture>
          {event.status === 'cancelled' && (
            <p class="banner">{translate('guestPage:closed.cancelled.banner')}</p>
          )}
        </div>
      </div>
    </div>
  );
}

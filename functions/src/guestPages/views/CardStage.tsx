/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { CARD_SIZE } from '@/domain/design';
import type { PersonalizedCard } from '@/functions/src/cardImages/personalizedCard';
import { getCardImageUrl } from '@/functions/src/guestPages/guestUrls';
import { DESKTOP_QUERY } from '@/functions/src/guestPages/styles/css';
import { EnvelopeBack, EnvelopeOverlay } from './EnvelopeBack';
import { EnvelopeFront } from './EnvelopeFront';

interface CardStageProps {
  card: Pick<PersonalizedCard, 'design' | 'contentHash'>;
  pageUrl: string;
  /** Written on the envelope. */
  address: string;
  /** Whether the envelope starts closed and opens. */
  isAnimated: boolean;
  /** Stamped across the card. */
  banner?: string;
}

export function CardStage({
  card,
  pageUrl,
  address,
  isAnimated,
  banner,
}: CardStageProps): JSX.Element {
  return (
    <div class="stage">
      <div class={isAnimated ? 'scene animated' : 'scene'}>
        {isAnimated && <EnvelopeFront address={address} />}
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
              alt={card.design.altText}
              fetchpriority="high"
            />
          </picture>
          {banner && <p class="banner">{banner}</p>}
        </div>
      </div>
    </div>
  );
}

import { Hono } from 'hono';
import type { CardImageCache } from '@/functions/src/cardImages/cardImageCache';
import { CARD_IMAGE_FILES, IMAGE_VARIANTS } from '@/functions/src/cardImages/imageVariants';
import type { PersonalizedCard } from '@/functions/src/cardImages/personalizedCard';
import { getCardImageUrl } from '@/functions/src/guestPages/guestUrls';
import type { LinkEnv } from './linkContext';

/** Serves each encoding of the card that `loadCard` finds for a link's token. */
export function createImageRoutes(
  imageCache: CardImageCache,
  loadCard: (token: string) => Promise<PersonalizedCard>,
): Hono<LinkEnv> {
  const routes = new Hono<LinkEnv>();
  for (const file of CARD_IMAGE_FILES) {
    routes.get(`/images/:contentHash/${file}`, async (context) => {
      const card = await loadCard(context.var.token);
      // An email keeps the URL that it was sent with, also after the event has been edited.
      if (context.req.param('contentHash') !== card.contentHash)
        return context.redirect(getCardImageUrl(context.var.pageUrl, card, file));
      return context.body(await imageCache.getImage(card, file), 200, {
        'Content-Type': IMAGE_VARIANTS[file].contentType,
        'Cache-Control': 'private, max-age=31536000, immutable',
      });
    });
  }
  return routes;
}

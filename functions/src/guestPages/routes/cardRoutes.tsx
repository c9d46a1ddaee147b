/** @jsxImportSource hono/jsx */
import type { Hono } from 'hono';
import { getCardLetter } from '@/domain/card';
import type { CardImageCache } from '@/functions/src/cardImages/cardImageCache';
import {
  personalizeGreetingCard,
  type PersonalizedCard,
} from '@/functions/src/cardImages/personalizedCard';
import { readAddressedCard, type AddressedCard } from '@/functions/src/cards/readAddressedCard';
import type { Dependencies } from '@/functions/src/dependencies';
import { CardPage } from '@/functions/src/guestPages/views/CardPage';
import { limitImageWork } from '@/functions/src/images/limitImageWork';
import { readLink } from '@/functions/src/links/links';
import { createImageRoutes } from './imageRoutes';
import type { LinkEnv } from './linkContext';

export function createCardRoutes(
  dependencies: Dependencies,
  imageCache: CardImageCache,
): Hono<LinkEnv> {
  const { database, loadDesign, settings, assetDirectory, getNow } = dependencies;

  async function loadCard(token: string): Promise<AddressedCard & PersonalizedCard> {
    const addressed = await readAddressedCard(dependencies, await readLink(database, token));
    return {
      ...addressed,
      ...personalizeGreetingCard(database, addressed, await loadDesign(addressed.card.designId)),
    };
  }

  const routes = createImageRoutes(imageCache, loadCard);

  routes.get('/', async (context) =>
    context.render(
      <CardPage
        {...await loadCard(context.var.token)}
        pageUrl={context.var.pageUrl}
        catalogueUrl={settings.CATALOGUE_URL}
      />,
    ),
  );

  routes.get('/card.jpg', async (context) => {
    const loaded = await loadCard(context.var.token);
    const { salutation, body } = getCardLetter(loaded.card, loaded.recipient);
    // The import is lazy so that functions which draw nothing do not load sharp.
    const { renderKeepsake } = await import('@/functions/src/images/renderKeepsake');
    const front = await imageCache.getImage(loaded, 'card.jpg');
    const image = await limitImageWork(() =>
      renderKeepsake(front, {
        colors: loaded.design.colors,
        text: { recipient: salutation, footer: body, sender: loaded.card.senderName },
        assetDirectory,
      }),
    );
    return context.body(new Uint8Array(image), 200, {
      'Content-Type': 'image/jpeg',
      'Content-Disposition': 'attachment; filename="card.jpg"',
    });
  });

  routes.post('/opened', async (context) => {
    const { card, recipient } = await loadCard(context.var.token);
    if (!recipient.openedAt)
      await database.getCardRecipients(card.id).doc(recipient.id).update({ openedAt: getNow() });
    return context.body(null, 204);
  });

  return routes;
}

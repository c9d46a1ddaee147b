import { Hono } from 'hono';
import { createCalendarFile } from '@/functions/src/calendar/calendarFile';
import type { Dependencies } from '@/functions/src/dependencies';
import { getEventCard } from '@/functions/src/eventImages/eventCard';
import { createEventImageCache } from '@/functions/src/eventImages/eventImageCache';
import { EVENT_IMAGE_FILES, IMAGE_VARIANTS } from '@/functions/src/eventImages/imageVariants';
import { getCardImageUrl } from '@/functions/src/guestPages/guestUrls';
import { readInvitation } from '@/functions/src/rsvp/readInvitation';
import type { LinkEnv } from './linkContext';

export function createFileRoutes(dependencies: Dependencies): Hono<LinkEnv> {
  const { database, loadDesign } = dependencies;
  const imageCache = createEventImageCache(dependencies);
  const routes = new Hono<LinkEnv>();

  routes.get('/event.ics', async (context) => {
    const { event } = await readInvitation(database, context.var.token);
    return context.body(createCalendarFile(event, context.var.pageUrl), 200, {
      'Content-Type': 'text/calendar; charset=utf-8',
    });
  });

  for (const file of EVENT_IMAGE_FILES) {
    routes.get(`/images/:contentHash/${file}`, async (context) => {
      const { event } = await readInvitation(database, context.var.token);
      const card = getEventCard(event, await loadDesign(event.designId));
      // An email keeps the URL that it was sent with, also after the event has been edited.
      if (context.req.param('contentHash') !== card.contentHash) {
        return context.redirect(getCardImageUrl(context.var.pageUrl, card, file));
      }
      return context.body(await imageCache.getImage(card, file), 200, {
        'Content-Type': IMAGE_VARIANTS[file].contentType,
        'Cache-Control': 'private, max-age=31536000, immutable',
      });
    });
  }

  return routes;
}

import type { Hono } from 'hono';
import type { PublishedEvent } from '@/domain/event';
import { createCalendarFile } from '@/functions/src/calendar/calendarFile';
import type { CardImageCache } from '@/functions/src/cardImages/cardImageCache';
import { personalizeEvent } from '@/functions/src/cardImages/personalizedCard';
import type { Link } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import { readLink } from '@/functions/src/links/links';
import { createImageRoutes } from './imageRoutes';
import type { LinkEnv } from './linkContext';

/** Serves the calendar file and card images of the event that `readLinkedEvent` finds. */
export function createFileRoutes(
  { database, loadDesign }: Dependencies,
  imageCache: CardImageCache,
  readLinkedEvent: (link: Link) => Promise<PublishedEvent>,
): Hono<LinkEnv> {
  const readEvent = async (token: string): Promise<PublishedEvent> =>
    readLinkedEvent(await readLink(database, token));

  const routes = createImageRoutes(imageCache, async (token) => {
    const event = await readEvent(token);
    return personalizeEvent(database, event, await loadDesign(event.designId));
  });
  routes.get('/event.ics', async (context) =>
    context.body(createCalendarFile(await readEvent(context.var.token), context.var.pageUrl), 200, {
      'Content-Type': 'text/calendar; charset=utf-8',
    }),
  );
  return routes;
}

import type { Hono } from 'hono';
import type { PublishedEvent } from '@/domain/event';
import { createCalendarFile } from '@/functions/src/calendar/calendarFile';
import type { CardImageCache } from '@/functions/src/cardImages/cardImageCache';
import { personalizeEvent } from '@/functions/src/cardImages/personalizedCard';
import type { Dependencies } from '@/functions/src/dependencies';
import { readLink } from '@/functions/src/links/links';
import { readViewedInvitation } from '@/functions/src/rsvp/readInvitation';
import { createImageRoutes } from './imageRoutes';
import type { LinkEnv } from './linkContext';

/** Serves an event's calendar file and card images. */
export function createFileRoutes(
  dependencies: Dependencies,
  imageCache: CardImageCache,
): Hono<LinkEnv> {
  const { database, loadDesign } = dependencies;
  const readEvent = async (token: string): Promise<PublishedEvent> =>
    (await readViewedInvitation(dependencies, await readLink(database, token))).event;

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

import { z } from 'zod';
import { eventContentSchema, type EventContent } from './event';
import type { Instant } from './primitives';

export type SendableContent = EventContent & { startsAt: Instant };

/**
 * Returns the rules that an event must meet to be sent at `now`. Each message is a key of the
 * `validation` namespace.
 */
export function createSendableContentSchema(
  now: Instant,
): z.ZodType<SendableContent, EventContent> {
  const { title, hostName, location, details, note, startsAt, rsvpDeadline } =
    eventContentSchema.shape;
  return eventContentSchema
    .extend({
      title: title.trim().min(1, 'titleRequired'),
      hostName: hostName.trim().min(1, 'hostNameRequired'),
      location: location.trim().min(1, 'locationRequired'),
      details: details.trim(),
      note: note.trim(),
      startsAt: startsAt.pipe(
        z.string('startRequired').refine((start) => start > now, 'startInPast'),
      ),
      rsvpDeadline: rsvpDeadline.refine(
        (deadline) => !deadline || deadline > now,
        'deadlineInPast',
      ),
    })
    .refine((content) => !content.endsAt || content.endsAt > content.startsAt, {
      path: ['endsAt'],
      error: 'endBeforeStart',
    })
    .refine((content) => !content.rsvpDeadline || content.rsvpDeadline <= content.startsAt, {
      path: ['rsvpDeadline'],
      error: 'deadlineAfterStart',
    });
}

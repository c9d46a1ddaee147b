import { z } from 'zod';
import { translateValidationMessage } from '@/locales/validationMessage';
import { eventContentSchema, type EventContent } from './event';
import type { Schedule } from './eventSchedule';
import { toLocalDateTime } from './localDateTime';
import type { Instant } from './primitives';

export type SendableContent = EventContent & { startsAt: Instant };

function hasValidAllDayDate({ kind, allDayDate, startsAt, timeZone }: SendableContent): boolean {
  return (
    !allDayDate ||
    (kind === 'saveTheDate' && toLocalDateTime(startsAt, timeZone).date === allDayDate)
  );
}

/**
 * Returns the rules that an event must meet to be sent at `now`. Each message is a key of the
 * `validation` namespace. A time that `sentSchedule` already has may be in the past.
 */
export function createSendableContentSchema(
  now: Instant,
  sentSchedule?: Schedule,
): z.ZodType<SendableContent, EventContent> {
  const { title, hostName, location, details, note, startsAt, rsvpDeadline } =
    eventContentSchema.shape;
  return eventContentSchema
    .extend({
      title: title.trim().min(1, 'titleRequired'),
      hostName: hostName.trim().min(1, 'hostNameRequired'),
      location: location.trim(),
      details: details.trim(),
      note: note.trim(),
      startsAt: startsAt.pipe(
        z
          .string('startRequired')
          .refine((start) => start > now || start === sentSchedule?.startsAt, 'startInPast'),
      ),
      rsvpDeadline: rsvpDeadline.refine(
        (deadline) => !deadline || deadline > now || deadline === sentSchedule?.rsvpDeadline,
        'deadlineInPast',
      ),
    })
    .refine((content) => content.kind === 'saveTheDate' || content.location !== '', {
      path: ['location'],
      error: 'locationRequired',
      when: () => true,
    })
    .refine(hasValidAllDayDate, { path: ['startsAt'], error: 'startRequired' })
    .refine((content) => !content.endsAt || content.endsAt > content.startsAt, {
      path: ['endsAt'],
      error: 'endBeforeStart',
    })
    .refine((content) => !content.rsvpDeadline || content.rsvpDeadline <= content.startsAt, {
      path: ['rsvpDeadline'],
      error: 'deadlineAfterStart',
    });
}

export type ContentErrors = Partial<Record<keyof EventContent, string>>;

/** Returns a message for the host under each invalid field, or null if the event can be sent. */
export function getContentErrors(
  content: EventContent,
  now: Instant,
  sentSchedule?: Schedule,
): ContentErrors | null {
  const { error } = createSendableContentSchema(now, sentSchedule).safeParse(content);
  if (!error) return null;
  return Object.fromEntries(
    error.issues.map(({ path, message }) => [String(path[0]), translateValidationMessage(message)]),
  );
}

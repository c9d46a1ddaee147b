import { z } from 'zod';
import type { DraftEvent, PublishedEvent } from '@/domain/event';
import { getPastAt } from '@/domain/eventStatus';
import { createSendableContentSchema } from '@/domain/eventValidation';
import type { Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';

/** Returns `draft` as a sent event, or throws a refusal if it is not ready to be sent. */
export function publishDraft(draft: DraftEvent, hostEmail: string, now: Instant): PublishedEvent {
  const { draftGuests, draftRevision, ...event } = draft;
  const content = createSendableContentSchema(now).safeParse(event);
  if (!content.success)
    throw new RefusalError({ reason: 'eventIncomplete' }, z.prettifyError(content.error));

  return {
    ...event,
    ...content.data,
    status: 'sent',
    version: draft.version + 1,
    hostEmail,
    pastAt: getPastAt(content.data),
    changes: [],
    cancellationNote: '',
    sentAt: now,
    updatedAt: now,
  };
}

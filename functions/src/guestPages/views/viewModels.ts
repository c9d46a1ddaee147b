import type { DesignDocument } from '@/domain/design';
import type { PublishedEvent } from '@/domain/event';
import type { Instant } from '@/domain/primitives';
import type { ReplyFormErrors, ReplyFormValues } from '@/domain/replyForm';
import type { EventTools, ToolSectionId } from '@/functions/src/guestPages/readEventTools';
import type { Invitation } from '@/functions/src/rsvp/readInvitation';
import type { OptOutTarget } from '@/functions/src/suppressions/optOutTarget';

/** A submitted reply that was not saved. */
export interface RefusedReply {
  values: ReplyFormValues;
  message: string;
  fieldErrors?: ReplyFormErrors;
}

/** A claim, a vote or a post that was not saved. */
export interface RefusedAction {
  sectionId: ToolSectionId;
  message: string;
  /** The text of a post. */
  body: string;
  /** A retry reuses it, in case the post was stored before the request failed. */
  requestId?: string;
}

/** What every page of an event shows, whoever reads it. */
export interface EventView {
  event: PublishedEvent;
  design: DesignDocument;
  pageUrl: string;
  catalogueUrl: string;
  now: Instant;
}

/** The props of a guest's own page and of each of its sections. */
export interface InvitationView extends EventView, Invitation, EventTools {
  /** Empty unless the host shows who is coming. */
  attendeeNames: string[];
  /** The `rsvp` query parameter, not yet validated. */
  preselectedAnswer?: string;
  refusedReply?: RefusedReply;
  refusedAction?: RefusedAction;
}

export interface OptOutView extends OptOutTarget {
  pageUrl: string;
  isUndone?: boolean;
  errorMessage?: string;
}

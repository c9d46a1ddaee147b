import type { DesignDocument } from '@/domain/design';
import type { Instant } from '@/domain/primitives';
import type { EventTools, ToolSectionId } from '@/functions/src/guestPages/readEventTools';
import type { Invitation } from '@/functions/src/rsvp/readInvitation';
import type { ReplyFormErrors, ReplyFormValues } from '@/functions/src/rsvp/replyForm';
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
}

/** The props of the invitation page and of each of its sections. */
export interface InvitationView extends Invitation, EventTools {
  design: DesignDocument;
  pageUrl: string;
  catalogueUrl: string;
  now: Instant;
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

import type { Channel } from '@/domain/contactChannels';
import type { DesignDocument } from '@/domain/design';
import type { Instant } from '@/domain/primitives';
import type { Invitation } from '@/functions/src/rsvp/readInvitation';
import type { ReplyFormErrors, ReplyFormValues } from '@/functions/src/rsvp/replyForm';

/** A submitted reply that was not saved. */
export interface RefusedReply {
  values: ReplyFormValues;
  message: string;
  fieldErrors?: ReplyFormErrors;
}

/** The props of the invitation page and of each of its sections. */
export interface InvitationView extends Invitation {
  design: DesignDocument;
  pageUrl: string;
  catalogueUrl: string;
  now: Instant;
  /** The `rsvp` query parameter, not yet validated. */
  preselectedAnswer?: string;
  refusedReply?: RefusedReply;
}

export interface OptOutView {
  pageUrl: string;
  channel: Channel;
  isOptedOut: boolean;
  isUndone?: boolean;
  errorMessage?: string;
}

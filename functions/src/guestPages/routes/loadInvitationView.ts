import { RefusalError } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';
import { readEventTools } from '@/functions/src/guestPages/readEventTools';
import type { InvitationView } from '@/functions/src/guestPages/views/viewModels';
import { readLink } from '@/functions/src/links/links';
import { readLinkedInvitation } from '@/functions/src/rsvp/readInvitation';
import type { LinkEnv } from './linkContext';

export async function loadInvitationView(
  { database, loadDesign, settings, getNow }: Dependencies,
  { token, pageUrl }: LinkEnv['Variables'],
  postCursor?: string,
): Promise<InvitationView> {
  const link = await readLink(database, token);
  if (link.targetType !== 'guest') throw new RefusalError({ reason: 'eventNotFound' });
  const [invitation, tools] = await Promise.all([
    readLinkedInvitation(database, link),
    readEventTools(database, link.eventId, postCursor),
  ]);
  const design = await loadDesign(invitation.event.designId);
  return {
    ...invitation,
    ...tools,
    design,
    pageUrl,
    catalogueUrl: settings.CATALOGUE_URL,
    now: getNow(),
  };
}

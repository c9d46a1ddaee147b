import { RefusalError } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';
import { readEventTools } from '@/functions/src/guestPages/readEventTools';
import type { InvitationView } from '@/functions/src/guestPages/views/viewModels';
import { readLink } from '@/functions/src/links/links';
import { readViewedInvitation } from '@/functions/src/rsvp/readInvitation';
import type { LinkEnv } from './linkContext';

export async function loadInvitationView(
  dependencies: Dependencies,
  { token, pageUrl }: LinkEnv['Variables'],
  postCursor?: string,
): Promise<InvitationView> {
  const { database, loadDesign, settings, getNow } = dependencies;
  const link = await readLink(database, token);
  if (!('eventId' in link)) throw new RefusalError({ reason: 'eventNotFound' });
  const [invitation, tools] = await Promise.all([
    readViewedInvitation(dependencies, link),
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

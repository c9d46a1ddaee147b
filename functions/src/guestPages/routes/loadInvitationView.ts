import { RefusalError } from '@/domain/refusal';
import { readDocument } from '@/functions/src/database/readDocuments';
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
  const { id, designId, replyOptions } = invitation.event;
  const [design, attendees] = await Promise.all([
    loadDesign(designId),
    replyOptions.showsAttendees ? readDocument(database.getAttendees(id)) : undefined,
  ]);
  return {
    ...invitation,
    ...tools,
    attendeeNames: Object.values(attendees?.publicNames ?? {}).sort(new Intl.Collator().compare),
    design,
    pageUrl,
    catalogueUrl: settings.CATALOGUE_URL,
    now: getNow(),
  };
}

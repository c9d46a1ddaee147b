import type { CallableRequest } from '@/domain/callables';
import { hasSenderName } from '@/domain/cardValidation';
import type { DesignDocument } from '@/domain/design';
import { createInvitationMessage } from '@/domain/eventMessage';
import { getContentErrors } from '@/domain/eventValidation';
import type { Recipient } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import type { EmailContent } from '@/functions/src/adapters/messaging';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { readAddressedCard } from '@/functions/src/cards/readAddressedCard';
import { loadUsableDesign } from '@/functions/src/catalogue/loadUsableDesign';
import type { Link } from '@/functions/src/database/documents';
import { readDocument } from '@/functions/src/database/readDocuments';
import { sendEmailNow } from '@/functions/src/deliveries/sendEmailNow';
import type { Dependencies } from '@/functions/src/dependencies';
import { renderCardEmail } from '@/functions/src/emails/cardEmail';
import { renderEventEmail } from '@/functions/src/emails/eventEmail';
import { assertMember } from '@/functions/src/events/eventAccess';
import { createLinkToken, getGuestPageUrl } from '@/functions/src/links/links';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { readViewedInvitation } from '@/functions/src/rsvp/readInvitation';
import { translate } from '@/locales/i18n';

async function renderTestEmail(
  dependencies: Dependencies,
  link: Link,
  token: string,
  design: DesignDocument,
): Promise<EmailContent> {
  const { settings } = dependencies;
  if (link.targetType === 'cardTest')
    return renderCardEmail({
      ...(await readAddressedCard(dependencies, link)),
      design,
      pageUrl: getGuestPageUrl(settings, token, 'card'),
    });
  const { event, guest } = await readViewedInvitation(dependencies, link);
  return renderEventEmail({
    event,
    guestName: guest.name,
    message: createInvitationMessage(event),
    asksForReply: event.kind === 'invitation',
    design,
    pageUrl: getGuestPageUrl(settings, token),
  });
}

/** Emails the user their own draft as its recipients would get it. Its page saves nothing. */
export async function sendTest(
  dependencies: Dependencies,
  { draftId, kind }: CallableRequest<'sendTest'>,
  user: SignedInUser,
): Promise<null> {
  const { database, mailer, getNow } = dependencies;
  const draft = await readDocument(database.getItems(kind).doc(draftId));
  assertMember(draft, user.id);
  if (draft.status !== 'draft') throw new RefusalError({ reason: 'alreadySent' });
  if (draft.kind === 'card' && !hasSenderName(draft))
    throw new RefusalError({ reason: 'cardIncomplete' });
  if (draft.kind !== 'card' && getContentErrors(draft, getNow()))
    throw new RefusalError({ reason: 'eventIncomplete' });
  const design = await loadUsableDesign(dependencies, draft);
  await consumeRateLimits(dependencies, [{ limitName: 'testsPerUser', subject: user.id }]);

  // The test is addressed as the first recipient's copy is. A card needs that recipient's id for
  // the personal line, whereas an event's page would show that guest's votes and claims.
  const { id: firstId = user.id, name = '' } = draft.draftGuests[0] ?? {};
  const id = draft.kind === 'card' ? firstId : user.id;
  const recipient: Recipient = { id, name, email: user.email, phoneE164: null, channel: 'email' };
  const link: Link =
    draft.kind === 'card'
      ? { targetType: 'cardTest', cardId: draftId, recipient }
      : { targetType: 'eventTest', eventId: draftId, recipient };
  const token = createLinkToken();
  await database.links.doc(token).create(link);
  const content = await renderTestEmail(dependencies, link, token, design);
  await sendEmailNow(mailer, user.email, {
    ...content,
    subject: translate('email:testSubject', { subject: content.subject }),
  });
  return null;
}

import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { ActionRequest } from '@/domain/callables';
import { describeEventToInvitee, type CoHostInvitation } from '@/domain/coHost';
import { formatZonedDate } from '@/domain/dateFormat';
import { getEntitlement } from '@/domain/entitlement';
import { joinLines } from '@/domain/joinLines';
import { getFirstName } from '@/domain/personNames';
import { PLAN_LIMITS } from '@/domain/plans';
import { RefusalError } from '@/domain/refusal';
import { readUser } from '@/functions/src/auth/accounts';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Notice } from '@/functions/src/emails/noticeEmail';
import {
  assertUpcoming,
  readMemberEvent,
  runEventTransaction,
} from '@/functions/src/events/eventAccess';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { createLink, getGuestPageUrl } from '@/functions/src/links/links';
import { enqueueNotice } from '@/functions/src/notifications/noticeDelivery';
import { notifyUser } from '@/functions/src/notifications/notify';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { assertOwnerSubscribed } from '@/functions/src/subscriptions/assertSubscribed';
import { translate } from '@/locales/i18n';

function createInvitationNotice(
  { inviterName, title, startsAt, timeZone, email }: CoHostInvitation,
  optOutUrl: string,
): Notice {
  const text = translate('email:coHostInvitation', {
    inviterName: joinLines(inviterName),
    title: joinLines(title),
    email,
    returnObjects: true,
  });
  return {
    subject: text.subject,
    heading: text.heading,
    sections: [
      { heading: title, lines: [formatZonedDate(startsAt, timeZone, 'long')] },
      { lines: [text.role, text.steps] },
    ],
    footer: text.footer,
    optOutUrl,
    isUnsolicited: true,
  };
}

/** Emails the invitee, and notifies them if they have an account. It reads before it writes. */
async function announceInvitation(
  dependencies: Dependencies,
  transaction: Transaction,
  invitation: CoHostInvitation,
  userId: string,
): Promise<void> {
  const { database, settings } = dependencies;
  const { eventId, email, title, inviterName } = invitation;
  const [invitee] = await queryDocuments(database.users.where('email', '==', email));
  const recordUsages = await checkRateLimits(dependencies, transaction, [
    { limitName: 'coHostEmailsPerUser', subject: userId },
    { limitName: 'coHostEmailsPerAddress', subject: email },
  ]);

  recordUsages();
  const token = createLink(database, transaction, { targetType: 'coHost', eventId, email });
  const notice = createInvitationNotice(invitation, getOptOutUrl(getGuestPageUrl(settings, token)));
  enqueueNotice(dependencies, transaction, { targetId: userId, address: email, notice });
  if (!invitee) return;
  notifyUser(dependencies, transaction, invitee.id, {
    type: 'coHostInvitation',
    actorId: userId,
    targetId: eventId,
    title: joinLines(title),
    body: translate('notifications:coHostInvitation', { name: inviterName }),
  });
}

/** Inviting an address that is already invited has no effect. */
export async function inviteCoHost(
  dependencies: Dependencies,
  { eventId, email }: ActionRequest<'updateCoHosts', 'invite'>,
  user: SignedInUser,
): Promise<void> {
  const { database, getNow } = dependencies;
  await assertOwnerSubscribed(
    dependencies,
    await readMemberEvent(database, eventId, user),
    user.id,
  );

  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    assertUpcoming(event, getNow());
    const [owner, inviter, coHosts] = await Promise.all([
      readUser(database, event.ownerId),
      readUser(database, user.id),
      queryDocuments(database.getCoHosts(eventId), transaction),
    ]);
    const existing = coHosts.find((coHost) => coHost.email === email);
    if (email === owner.email || existing?.status === 'accepted')
      throw new RefusalError({ reason: 'alreadyHost' });
    if (existing) return;
    if (coHosts.length >= PLAN_LIMITS[getEntitlement(owner, getNow()).planId].coHostsPerEvent)
      throw new RefusalError({ reason: 'coHostLimitReached' });

    const id = randomUUID();
    const invitation = {
      id,
      email,
      inviterId: user.id,
      inviterName: getFirstName(inviter.displayName),
      ...describeEventToInvitee(event),
    };
    await announceInvitation(dependencies, transaction, invitation, user.id);
    transaction.create(database.coHostInvitations.doc(id), invitation);
    transaction.create(database.getCoHosts(eventId).doc(id), {
      id,
      eventId,
      email,
      status: 'invited',
      userId: null,
      displayName: '',
      ownerName: owner.displayName,
      createdAt: getNow(),
    });
  });
}

export function resendCoHostInvitation(
  dependencies: Dependencies,
  { eventId, coHostId, requestId }: ActionRequest<'updateCoHosts', 'resend'>,
  user: SignedInUser,
): Promise<void> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    assertUpcoming(event, getNow());
    const invitation = (await transaction.get(database.coHostInvitations.doc(coHostId))).data();
    if (invitation?.eventId !== eventId)
      throw new RefusalError({ reason: 'coHostInvitationNotFound' });
    if (invitation.resendRequestId === requestId) return;
    await announceInvitation(dependencies, transaction, invitation, user.id);
    transaction.update(database.coHostInvitations.doc(coHostId), { resendRequestId: requestId });
  });
}

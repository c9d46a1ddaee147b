import type { CallableRequest, CallableResponse } from '@/domain/callables';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { createLink, getGuestPageUrl, readGuestLinks } from '@/functions/src/links/links';
import { readGuest } from './readGuest';

/** Returns a link that a host passes on. It has no `sentTo`, so it cannot change an opt-out. */
export function getGuestLink(
  dependencies: Dependencies,
  request: CallableRequest<'getGuestLink'>,
  user: SignedInUser,
): Promise<CallableResponse<'getGuestLink'>> {
  const { database, settings } = dependencies;
  return runEventTransaction(dependencies, request.eventId, user, async (transaction) => {
    await readGuest(database, transaction, request);
    const link = (await readGuestLinks(database, transaction, request)).find(
      ({ sentTo, unverifiedFormId }) => !sentTo && !unverifiedFormId,
    );
    const token =
      link?.token ?? createLink(database, transaction, { targetType: 'guest', ...request });
    return { url: getGuestPageUrl(settings, token) };
  });
}

import type { CallableRequest, CallableResponse } from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { getGuestPageUrl, readGuestLinks } from '@/functions/src/links/links';

export function getGuestLink(
  dependencies: Dependencies,
  request: CallableRequest<'getGuestLink'>,
  user: SignedInUser,
): Promise<CallableResponse<'getGuestLink'>> {
  const { database, settings } = dependencies;
  return runEventTransaction(dependencies, request.eventId, user, async (transaction) => {
    const [link] = await readGuestLinks(database, transaction, request);
    if (!link) throw new RefusalError({ reason: 'guestNotFound' });
    return { url: getGuestPageUrl(settings, link.token) };
  });
}

import type { CallableRequest } from '@/domain/callables';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { inviteCoHost, resendCoHostInvitation } from './inviteCoHost';
import { acceptInvitation, leaveEvent, removeCoHost } from './membership';

function runAction(
  dependencies: Dependencies,
  request: CallableRequest<'updateCoHosts'>,
  user: SignedInUser,
): Promise<void> {
  switch (request.action) {
    case 'invite':
      return inviteCoHost(dependencies, request, user);
    case 'resend':
      return resendCoHostInvitation(dependencies, request, user);
    case 'remove':
      return removeCoHost(dependencies, request, user);
    case 'accept':
      return acceptInvitation(dependencies, request.eventId, user);
    case 'leave':
      return leaveEvent(dependencies, request.eventId, user);
  }
}

export async function updateCoHosts(
  dependencies: Dependencies,
  request: CallableRequest<'updateCoHosts'>,
  user: SignedInUser,
): Promise<null> {
  await runAction(dependencies, request, user);
  return null;
}

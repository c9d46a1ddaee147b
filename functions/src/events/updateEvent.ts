import type { CallableRequest } from '@/domain/callables';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { cancelEvent } from './cancelEvent';
import { deleteEvent } from './deleteEvent';
import { editEvent } from './editEvent';

export function updateEvent(
  dependencies: Dependencies,
  request: CallableRequest<'updateEvent'>,
  user: SignedInUser,
): Promise<null> {
  switch (request.action) {
    case 'edit':
      return editEvent(dependencies, request, user);
    case 'cancel':
      return cancelEvent(dependencies, request, user);
    case 'delete':
      return deleteEvent(dependencies, request, user);
  }
}

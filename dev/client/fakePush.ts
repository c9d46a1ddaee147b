import type { PushMessage } from '@/domain/notification';
import { getCurrentInstant } from '@/domain/primitives';
import { createId } from '@/services/device/createId';
import type { PushService } from '@/services/services';

const handlers = new Set<(message: PushMessage) => void>();

/** Returns `push` with the dev panel's test messages added to the real ones. */
export function addTestMessages(push: PushService): PushService {
  return {
    register: push.register,
    onMessage(handler) {
      handlers.add(handler);
      const unsubscribe = push.onMessage(handler);
      return () => {
        handlers.delete(handler);
        unsubscribe();
      };
    },
  };
}

export function emitTestMessage(): void {
  const message: PushMessage = {
    id: createId(),
    type: 'coHostInvitation',
    targetId: createId(),
    title: 'Test message',
    body: 'This opens the Events tab.',
    createdAt: getCurrentInstant(),
  };
  handlers.forEach((handler) => handler(message));
}

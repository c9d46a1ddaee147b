import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { Delivery, NoticeTarget } from '@/functions/src/deliveries/deliveryDocuments';
import type { DeliveryHandler } from '@/functions/src/deliveries/deliveryHandler';
import { enqueueDeliveries } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { renderNoticeEmail } from '@/functions/src/emails/noticeEmail';

export function createNoticeDeliveryHandler(
  { database, mailer }: Dependencies,
  { address, notice }: Delivery & NoticeTarget,
): DeliveryHandler {
  const suppression = database.getSuppression(address);
  return {
    references: [suppression],
    async sendMessage(getData) {
      if (notice.isUnsolicited && getData(suppression))
        return { isAccepted: false, reason: 'optedOut' };
      return mailer.sendEmail({ name: '', address }, await renderNoticeEmail(notice));
    },
    isOrphaned: () => true,
  };
}

export function enqueueNotice(
  dependencies: Dependencies,
  transaction: Transaction,
  request: Omit<NoticeTarget, 'targetType'> & { address: string },
): void {
  enqueueDeliveries(dependencies, transaction, [
    { ...request, id: randomUUID(), targetType: 'notice', channel: 'email' },
  ]);
}

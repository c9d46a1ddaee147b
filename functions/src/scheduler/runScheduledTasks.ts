import pMap from 'p-map';
import { finishAccountDeletions } from '@/functions/src/deletion/deleteAccount';
import { purgeDeletedItems } from '@/functions/src/deletion/purgeDeletedItems';
import { processBounces } from '@/functions/src/deliveries/processBounces';
import { sendAvailableDeliveries } from '@/functions/src/deliveries/worker';
import type { Dependencies } from '@/functions/src/dependencies';
import { markPastEvents } from '@/functions/src/events/markPastEvents';
import { sendDigests } from '@/functions/src/notifications/sendDigests';
import { deleteUnusedPhotos } from '@/functions/src/photos/deleteUnusedPhotos';
import { sendDueReminders } from '@/functions/src/reminders/sendDueReminders';
import { recheckDueSubscriptions } from '@/functions/src/subscriptions/recheckDueSubscriptions';

const TASKS = [
  sendAvailableDeliveries,
  sendDueReminders,
  markPastEvents,
  recheckDueSubscriptions,
  deleteUnusedPhotos,
  processBounces,
  sendDigests,
  purgeDeletedItems,
  finishAccountDeletions,
];

/** Runs every minute. Runs can overlap, and a task that fails does not stop the others. */
export async function runScheduledTasks(dependencies: Dependencies): Promise<void> {
  await pMap(TASKS, (runTask) => runTask(dependencies), { stopOnError: false });
}

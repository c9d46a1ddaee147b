import { onDocumentCreated, onDocumentDeleted } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { CallableName } from '@/domain/callables';
import { reportAd } from './ads/reportAd';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import { updateBoard } from './board/updateBoard';
import { createCallableFactory, requireUser } from './callables/callable';
import { prepareEventImages } from './cardImages/prepareEventImages';
import { getCardLink } from './cards/getCardLink';
import { sendCard } from './cards/sendCard';
import { updateCard } from './cards/updateCard';
import { createCatalogueApp } from './catalogue/createCatalogueApp';
import { updateCoHosts } from './coHosts/updateCoHosts';
import { deleteAccount } from './deletion/deleteAccount';
import type { DeliveryJob } from './deliveries/deliveryDocuments';
import { WORKER_TIMEOUT_SECONDS } from './deliveries/queueSettings';
import { runDeliveryJob } from './deliveries/worker';
import type { Dependencies } from './dependencies';
import { deleteDraft } from './drafts/deleteDraft';
import { sendTest } from './drafts/sendTest';
import { uploadDraft } from './drafts/uploadDraft';
import { updateEventLink } from './eventLinks/updateEventLink';
import { updateEvent } from './events/updateEvent';
import { createGuestPageApp } from './guestPages/createGuestPageApp';
import { followUp } from './guests/followUp';
import { getGuestLink } from './guests/getGuestLink';
import { messageGuests } from './guests/messageGuests';
import { updateGuests } from './guests/updateGuests';
import { defineHttpFunction } from './http/httpFunction';
import { sendInvitations } from './invitations/sendInvitations';
import { throwRedactedError } from './logging/logError';
import { memoize } from './memoize';
import { createPhotoApp } from './photos/createPhotoApp';
import { updatePolls } from './polls/updatePolls';
import { updatePotluck } from './potluck/updatePotluck';
import { runScheduledTasks } from './scheduler/runScheduledTasks';
import { createSiteApp } from './site/createSiteApp';
import { verifyReceipt } from './subscriptions/verifyReceipt';

const WORKER_OPTIONS = { timeoutSeconds: WORKER_TIMEOUT_SECONDS, memory: '512MiB' } as const;

export interface Functions extends Record<CallableName, unknown> {
  runScheduledTasks: ScheduleFunction;
  [name: string]: unknown;
}

/** `createDependencies` runs at the first request, because secrets are not readable at deploy time. */
export function createFunctions(createDependencies: () => Dependencies): Functions {
  const getDependencies = memoize(createDependencies);
  const defineCallable = createCallableFactory(getDependencies);

  return {
    requestCode: defineCallable('requestCode', requestCode),
    verifyCode: defineCallable('verifyCode', verifyCode),
    uploadDraft: defineCallable('uploadDraft', requireUser(uploadDraft)),
    deleteDraft: defineCallable('deleteDraft', requireUser(deleteDraft)),
    sendInvitations: defineCallable('sendInvitations', requireUser(sendInvitations)),
    followUp: defineCallable('followUp', requireUser(followUp)),
    messageGuests: defineCallable('messageGuests', requireUser(messageGuests)),
    updateEventLink: defineCallable('updateEventLink', requireUser(updateEventLink)),
    getGuestLink: defineCallable('getGuestLink', requireUser(getGuestLink)),
    updateEvent: defineCallable('updateEvent', requireUser(updateEvent)),
    updateGuests: defineCallable('updateGuests', requireUser(updateGuests)),
    updatePotluck: defineCallable('updatePotluck', requireUser(updatePotluck)),
    updatePolls: defineCallable('updatePolls', requireUser(updatePolls)),
    updateBoard: defineCallable('updateBoard', requireUser(updateBoard)),
    updateCoHosts: defineCallable('updateCoHosts', requireUser(updateCoHosts)),
    sendTest: defineCallable('sendTest', requireUser(sendTest)),
    sendCard: defineCallable('sendCard', requireUser(sendCard)),
    getCardLink: defineCallable('getCardLink', requireUser(getCardLink)),
    updateCard: defineCallable('updateCard', requireUser(updateCard)),
    deleteAccount: defineCallable('deleteAccount', requireUser(deleteAccount)),
    verifyReceipt: defineCallable('verifyReceipt', requireUser(verifyReceipt)),
    reportAd: defineCallable('reportAd', requireUser(reportAd)),

    guestPage: defineHttpFunction('guestPage', () => createGuestPageApp(getDependencies())),
    photos: defineHttpFunction('photos', () => createPhotoApp(getDependencies())),
    site: defineHttpFunction('site', () => createSiteApp(getDependencies())),
    catalogue: defineHttpFunction('catalogue', () => {
      const { database, assetDirectory, settings, getNow } = getDependencies();
      return createCatalogueApp({
        firestore: database.firestore,
        assetDirectory,
        baseUrl: settings.CATALOGUE_URL,
        getNow,
      });
    }),

    runDeliveryJob: onDocumentCreated(
      { document: 'deliveryJobs/{jobId}', ...WORKER_OPTIONS },
      ({ params }) => runDeliveryJob(getDependencies(), params.jobId).catch(throwRedactedError),
    ),
    prepareEventImages: onDocumentDeleted(
      { document: 'deliveryJobs/{jobId}', memory: '2GiB', concurrency: 4 },
      async ({ data }) => {
        const job = data?.data() as DeliveryJob | undefined;
        if (job?.eventId) await prepareEventImages(getDependencies(), job.eventId);
      },
    ),
    runScheduledTasks: onSchedule({ schedule: '* * * * *', ...WORKER_OPTIONS }, () =>
      runScheduledTasks(getDependencies()).catch(throwRedactedError),
    ),
  };
}

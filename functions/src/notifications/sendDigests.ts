import pMap from 'p-map';
import type { Notification } from '@/functions/src/database/documents';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Notice } from '@/functions/src/emails/noticeEmail';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { createLinkToken, getGuestPageUrl } from '@/functions/src/links/links';
import { translate } from '@/locales/i18n';
import { enqueueNotice } from './noticeDelivery';

/** A larger backlog is finished by the next runs. */
const MAX_NOTIFICATIONS_PER_RUN = 1000;
const MAX_LINES_PER_SECTION = 25;
const CONCURRENCY = 10;

function createSection(notifications: Notification[]): Notice['sections'][number] {
  // A failure needs action, so it is never among the lines that are left out.
  const lines = [
    ...notifications.filter(({ type }) => type === 'deliveryFailure'),
    ...notifications.filter(({ type }) => type !== 'deliveryFailure'),
  ].map(({ body }) => body);
  const omittedLines = lines.splice(MAX_LINES_PER_SECTION);
  if (omittedLines.length > 0)
    lines.push(translate('email:digest.more', { count: omittedLines.length }));
  return { heading: notifications.at(-1)?.title, lines };
}

function createDigest(notifications: Notification[], optOutUrl: string): Notice {
  const targetIds = [...new Set(notifications.map(({ targetId }) => targetId))];
  const sections = targetIds.map((targetId) =>
    createSection(notifications.filter((notification) => notification.targetId === targetId)),
  );
  return {
    subject: translate('email:digest.subject', {
      count: notifications.length,
      titles: sections.map(({ heading }) => heading).join(', '),
    }),
    heading: translate('email:digest.heading'),
    sections,
    footer: translate('email:digest.footer'),
    optOutUrl,
  };
}

/** It has no opt-out, because a card must never fail silently. */
function createCardFailureNotice(failures: Notification[]): Notice {
  const { subject, footer } = translate('email:cardFailure', { returnObjects: true });
  return {
    subject,
    heading: subject,
    sections: [{ lines: failures.map(({ body }) => body) }],
    footer,
  };
}

/** Lists all that the user has not been emailed about, including what is not due yet. */
function sendDigest(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, settings } = dependencies;
  return database.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(database.users.doc(userId))).data();
    const pending = await queryDocuments(
      database.getNotifications(userId).where('digestAt', '!=', null),
      transaction,
    );
    const links = await transaction.get(
      database.links.where('targetType', '==', 'digest').where('userId', '==', userId),
    );

    for (const { id } of pending)
      transaction.update(database.getNotifications(userId).doc(id), { digestAt: null });
    if (!user || user.deletion) return;
    const sendNotice = (notice: Notice): void =>
      enqueueNotice(dependencies, transaction, { targetId: userId, address: user.email, notice });

    const cardFailures = pending.filter(({ type }) => type === 'cardFailure');
    if (cardFailures.length > 0) sendNotice(createCardFailureNotice(cardFailures));

    const notifications = pending.filter(({ type }) => type !== 'cardFailure');
    if (!user.receivesDigest || notifications.length === 0) return;
    const token = links.docs[0]?.id ?? createLinkToken();
    transaction.set(database.links.doc(token), { targetType: 'digest', userId });
    sendNotice(createDigest(notifications, getOptOutUrl(getGuestPageUrl(settings, token))));
  });
}

export async function sendDigests(dependencies: Dependencies): Promise<void> {
  const { database, getNow } = dependencies;
  const dueNotifications = await queryDocuments(
    database.allNotifications.where('digestAt', '<=', getNow()).limit(MAX_NOTIFICATIONS_PER_RUN),
  );
  await pMap(
    new Set(dueNotifications.map(({ userId }) => userId)),
    (userId) => sendDigest(dependencies, userId),
    { concurrency: CONCURRENCY, stopOnError: false },
  );
}

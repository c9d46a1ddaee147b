import type { ReportTarget } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Notice } from '@/functions/src/emails/noticeEmail';
import { enqueueNotice } from '@/functions/src/notifications/noticeDelivery';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { translate } from '@/locales/i18n';

/** Keeps the user's latest report of the target, and emails the operator about the first. */
export function saveReport(
  dependencies: Dependencies,
  target: ReportTarget,
  userId: string,
): Promise<void> {
  const { database, settings, getNow } = dependencies;
  const { id } = target.targetType === 'ad' ? target.ad : target.post;
  const reference = database.reports.doc(`${target.targetType}:${id}:${userId}`);
  const subject = translate('email:report.subject', { targetType: target.targetType });
  const notice: Notice = {
    subject,
    heading: subject,
    sections: [{ lines: [translate('email:report.reference', { path: reference.path })] }],
    footer: translate('email:report.footer'),
  };

  return database.firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    const recordUsages = await checkRateLimits(dependencies, transaction, [
      { limitName: 'reportsPerUser', subject: userId },
    ]);
    recordUsages();
    transaction.set(reference, { ...target, userId, createdAt: getNow() });
    if (!exists)
      enqueueNotice(dependencies, transaction, {
        targetId: userId,
        address: settings.SUPPORT_EMAIL,
        notice,
      });
  });
}

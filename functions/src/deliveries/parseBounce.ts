import PostalMime from 'postal-mime';
import {
  classifyRecipientFailure,
  type RecipientFailureReason,
} from '@/functions/src/adapters/recipientFailure';
import { isDeliveryNotification, isFailureNotice } from './bounceDetection';
import { findDeliveryId, findRecipient } from './bounceIdentifiers';
import { readField, splitBounceParts } from './bounceParts';

export interface Bounce {
  /** Lower-cased. */
  recipient: string | null;
  /** An RFC 3463 status, such as 5.1.1. */
  status: string | null;
  reason: RecipientFailureReason;
  deliveryId: string | null;
}

/** The lookarounds exclude parts of IP addresses and version numbers. */
const STATUS = /(?<![\w./])[45]\.[0-7]\.\d{1,3}(?!\.?\d)/g;
const FAILED_ACTION = /^(fail|expired)/i;

/** Prefers a specific status, because many reports give 5.0.0 and quote the real one. */
function findStatus(text: string): string | null {
  const statuses: string[] = text.match(STATUS) ?? [];
  return statuses.find((status) => !status.endsWith('.0')) ?? statuses[0] ?? null;
}

/** A report has one block of fields for each recipient. */
function findFailedBlock(report: string): string | undefined {
  return report.split('\n\n').find((block) => FAILED_ACTION.test(readField(block, 'Action')));
}

/** Resolves to null unless `rawMessage` reports a failed delivery. Never rejects. */
export async function parseBounce(rawMessage: string | Uint8Array): Promise<Bounce | null> {
  const email = await PostalMime.parse(rawMessage, { forceRfc822Attachments: true }).catch(
    () => null,
  );
  if (!email || !isDeliveryNotification(email)) return null;

  const parts = splitBounceParts(email, rawMessage);
  const failedBlock = findFailedBlock(parts.report);
  const hasAction = readField(parts.report, 'Action') !== '';
  const isFailure = hasAction ? failedBlock !== undefined : isFailureNotice(email, parts.notice);
  if (!isFailure) return null;

  const report = failedBlock ?? parts.report;
  const diagnostic = readField(report, 'Diagnostic-Code') || parts.notice;
  const status = findStatus(`${readField(report, 'Status')} ${diagnostic}`);
  return {
    recipient: findRecipient(email, { ...parts, report }),
    status,
    reason: classifyRecipientFailure(status, diagnostic),
    deliveryId: findDeliveryId(email, parts),
  };
}

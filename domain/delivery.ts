import { z } from 'zod';
import { translate } from '@/locales/i18n';

const DELIVERY_FAILURE_REASONS = [
  'badMailbox',
  'refusedByRecipient',
  'relayUnavailable',
  'textsNotConfigured',
  'countryNotAllowed',
  'textLimitReached',
  'optedOut',
  'noLongerDue',
] as const;
export type DeliveryFailureReason = (typeof DELIVERY_FAILURE_REASONS)[number];

/** `sent` means that the relay accepted the message. An `unsent` guest has had no invitation. */
export const deliveryStateSchema = z.object({
  status: z.enum(['unsent', 'queued', 'sent', 'failed', 'bounced']),
  failureReason: z.enum(DELIVERY_FAILURE_REASONS).nullable(),
});
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

export interface DeliveryProgress {
  queuedCount: number;
  sentCount: number;
  undeliveredCount: number;
  totalCount: number;
}

export function isUndelivered({ status }: DeliveryState): boolean {
  return status === 'failed' || status === 'bounced';
}

export function getDeliveryProgress(deliveries: DeliveryState[]): DeliveryProgress {
  return {
    queuedCount: deliveries.filter(({ status }) => status === 'queued').length,
    sentCount: deliveries.filter(({ status }) => status === 'sent').length,
    undeliveredCount: deliveries.filter(isUndelivered).length,
    totalCount: deliveries.length,
  };
}

export function formatDeliveryFailure({ failureReason }: DeliveryState): string {
  return failureReason ? translate(`guests:failures.${failureReason}`) : '';
}

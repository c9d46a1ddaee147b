import { DAY_MS, HOUR_MS } from '@/domain/primitives';
import type { RefusalReason } from '@/domain/refusal';

export interface RateLimit {
  maxCount: number;
  /** The window starts at the first use, unless `isApproximate` is set. */
  windowMs: number;
  reason: RefusalReason;
  /**
   * For a counter that all users share, on which their transactions would deadlock. It is read
   * without a lock, so simultaneous uses can exceed `maxCount`. Its windows are aligned to UTC.
   */
  isApproximate?: boolean;
}

export const RATE_LIMITS = {
  codesPerAddress: { maxCount: 10, windowMs: HOUR_MS, reason: 'rateLimited' },
  /** Mobile carriers put many phones behind one address. */
  codesPerIpAddress: { maxCount: 300, windowMs: HOUR_MS, reason: 'rateLimited' },
  /** Counted across codes, so that requesting a new code gives no new guesses. */
  wrongCodesPerAddress: { maxCount: 15, windowMs: DAY_MS, reason: 'rateLimited' },
  /** Four full guest lists. */
  messagesPerOwner: { maxCount: 2000, windowMs: DAY_MS, reason: 'sendLimitReached' },
  /** Each text costs money. This allows one full guest list. */
  textsPerOwner: { maxCount: 500, windowMs: DAY_MS, reason: 'textLimitReached' },
  textsPerNumber: { maxCount: 10, windowMs: DAY_MS, reason: 'textLimitReached' },
  textsPerDeployment: {
    maxCount: 20_000,
    windowMs: DAY_MS,
    reason: 'textLimitReached',
    isApproximate: true,
  },
  photosPerUser: { maxCount: 100, windowMs: DAY_MS, reason: 'rateLimited' },
  formsPerLink: { maxCount: 60, windowMs: HOUR_MS, reason: 'rateLimited' },
  joinsPerEventLink: { maxCount: 200, windowMs: HOUR_MS, reason: 'rateLimited' },
  /** Counted for each link. A whole class can be on one school's network. */
  joinsPerIpAddress: { maxCount: 40, windowMs: HOUR_MS, reason: 'rateLimited' },
  linkResendsPerGuest: { maxCount: 3, windowMs: HOUR_MS, reason: 'rateLimited' },
  testsPerUser: { maxCount: 20, windowMs: HOUR_MS, reason: 'rateLimited' },
  newDraftsPerUser: { maxCount: 100, windowMs: DAY_MS, reason: 'rateLimited' },
  /** Each receipt costs a request to a store. */
  receiptsPerUser: { maxCount: 60, windowMs: HOUR_MS, reason: 'rateLimited' },
  postsPerUser: { maxCount: 120, windowMs: HOUR_MS, reason: 'rateLimited' },
  coHostEmailsPerUser: { maxCount: 50, windowMs: DAY_MS, reason: 'rateLimited' },
  coHostEmailsPerAddress: { maxCount: 10, windowMs: DAY_MS, reason: 'rateLimited' },
  reportsPerUser: { maxCount: 30, windowMs: DAY_MS, reason: 'rateLimited' },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

import { z } from 'zod';

export const adSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]{1,60}$/),
  advertiser: z.string().min(1).max(30),
  headline: z.string().min(1).max(40),
  callToAction: z.string().min(1).max(12),
  url: z.url({ protocol: /^https$/ }),
});

/** An `ads/{id}` document: a first-party text creative. */
export type Ad = z.infer<typeof adSchema>;

export const AD_REPORT_REASONS = ['inappropriate', 'misleading', 'other'] as const;
export type AdReportReason = (typeof AD_REPORT_REASONS)[number];

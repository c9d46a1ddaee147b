/** The paths of the public pages that the `site` function serves. */
export const SITE_PAGES = ['help', 'privacy', 'terms'] as const;
export type SitePage = (typeof SITE_PAGES)[number];

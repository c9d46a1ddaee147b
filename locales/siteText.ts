// Only the server imports this module, which keeps the help and legal pages out of the app.
import site from './en/site.json';
import { i18n } from './i18n';

i18n.addResourceBundle('en', 'site', site);

export const translateSiteText = i18n.getFixedT(null, 'site');

import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import type site from './en/site.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & { site: typeof site };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React and Hono escape what they render, and subjects and text messages are plain text.
  interpolation: { escapeValue: false },
});

/** Translates a `namespace:key` outside React components. */
export const translate = i18n.t;

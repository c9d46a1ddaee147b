import { en } from './en';
import { translate } from './i18n';

function isValidationKey(key: string): key is keyof typeof en.validation {
  return key in en.validation;
}

/** Translates the message of a schema issue. Zod's own messages are not written for users. */
export function translateValidationMessage(message: string | undefined): string | undefined {
  if (message === undefined) return undefined;
  return translate(`validation:${isValidationKey(message) ? message : 'invalidValue'}`);
}

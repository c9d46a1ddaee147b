import { translate } from '@/locales/i18n';

export function formatLink(label: string, url: string): string {
  return translate('email:labelledLink', { label, url });
}

/** Each paragraph is a list of lines. Missing lines and empty paragraphs are left out. */
export function joinParagraphs(paragraphs: (string | undefined)[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

import { translate } from '@/locales/i18n';

const FIRST_LETTER = /^\p{L}/u;

export function getFirstName(name: string): string {
  return name.trim().split(/[\s,]+/)[0] ?? '';
}

/** Returns the first letters of the first and last words that start with a letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

/** Returns "Aisha", "Aisha and Ben", or "Aisha, Ben, Jo and 4 more". */
export function formatNameList(names: string[], maxCount = 3): string {
  const items =
    names.length > maxCount
      ? [
          ...names.slice(0, maxCount),
          translate('common:moreCount', { count: names.length - maxCount }),
        ]
      : names;
  if (items.length < 2) return items.join();
  return translate('common:listWithAnd', {
    start: items.slice(0, -1).join(', '),
    end: items.at(-1),
  });
}

export const DESKTOP_QUERY = '(min-width: 900px)';
export const PHONE_QUERY = `not all and ${DESKTOP_QUERY}`;

/** Removes comments and indentation. The tag's name also makes Prettier format the CSS. */
export function css(strings: TemplateStringsArray, ...values: string[]): string {
  return String.raw(strings, ...values)
    .replace(/\/\*.*?\*\//gs, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([{};]) ?/g, '$1');
}

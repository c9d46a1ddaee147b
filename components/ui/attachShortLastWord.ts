/** Keeps the "4" of "Theo is turning 4", or a final "PM", from wrapping onto a line of its own. */
export function attachShortLastWord(text: string): string {
  return text.replace(/ (\S{1,3})$/, '\u00a0$1');
}

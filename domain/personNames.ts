const FIRST_LETTER = /^\p{L}/u;

export function getFirstName(name: string): string {
  return name.trim().split(/[\s,]+/)[0] ?? '';
}

/** Returns the first letters of the first and last words that start with a letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

/** Joins the lines of `text`, for a mail header or a single row. */
export function joinLines(text: string, separator = ' '): string {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(separator);
}

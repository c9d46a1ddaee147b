const VARIATION_SELECTORS = /[\uFE0E\uFE0F]/g;

/** Returns the Twemoji drawing of `grapheme` as an SVG document, or null if there is none. */
export async function getEmojiSvg(grapheme: string): Promise<string | null> {
  // The package parses 10 MB of JSON, so it loads with the first emoji.
  const { chars, icons } = await import('@iconify-json/twemoji');
  const codePoints = [...grapheme.replace(VARIATION_SELECTORS, '')].map((character) =>
    character.codePointAt(0)?.toString(16).padStart(4, '0'),
  );
  const name = chars[codePoints.join('-')];
  const icon = name === undefined ? undefined : icons.icons[name];
  if (!icon) return null;

  const { body, width = icons.width, height = icons.height } = icon;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
/** The viramas of Devanagari, Bengali, Gujarati, Odia, Telugu, Kannada and Malayalam. */
const CONJUNCT = '[\\u094D\\u09CD\\u0ACD\\u0B4D\\u0C4D\\u0CCD\\u0D4D]\\u200D?\\p{L}';
const JOINED_EMOJI = '\\u200D\\p{Extended_Pictographic}';
/** Marks, skin tones, joiners, the Thai vowel AM and the tags of subdivision flags. */
const EXTENDER = '\\p{M}|\\p{Emoji_Modifier}|\\u200C|\\u200D|\\u0E33|[\\u{E0020}-\\u{E007F}]';
const GRAPHEME = new RegExp(`${FLAG}|.(?:${CONJUNCT}|${JOINED_EMOJI}|${EXTENDER})*`, 'gu');

const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u20E3/u;

/** Splits one line into grapheme clusters. Hermes has no `Intl.Segmenter`. */
export function splitGraphemes(line: string): string[] {
  return line.match(GRAPHEME) ?? [];
}

export function isEmoji(grapheme: string): boolean {
  return EMOJI.test(grapheme);
}

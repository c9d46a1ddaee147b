import generatedMetrics from '@/artwork/generated/fontMetrics.json';
import type { CardFontId } from './cardFonts';
import { isEmoji } from './graphemes';

/** One entry of `fontMetrics.json`. */
export interface StoredFontMetrics {
  ascentEm: number;
  descentEm: number;
  /** Keyed by the advance in hundredths of an em, rounded up. */
  charactersByAdvance: Record<string, string>;
}

export interface FontMetrics {
  ascentEm: number;
  descentEm: number;
  advancesEm: Map<string, number>;
}

const STORED_METRICS: Record<CardFontId | 'fallback', StoredFontMetrics> = generatedMetrics;

export const EMOJI_ADVANCE_EM = 1.3;
const DEFAULT_ADVANCE_EM = 1;
/** Fallback fonts differ between platforms, so these are generous averages. The first match wins. */
const ESTIMATED_ADVANCES = [
  { pattern: /[\p{Mn}\p{Me}\p{Cf}]/u, advanceEm: 0 },
  { pattern: /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Thai}]/u, advanceEm: 0.62 },
  { pattern: /[\p{sc=Devanagari}\p{sc=Bengali}\p{sc=Gujarati}\p{sc=Gurmukhi}]/u, advanceEm: 0.62 },
];

const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u;

const metricsByFontId = new Map<CardFontId | null, FontMetrics>();

/** Returns the metrics of a card font, or of the fallback font when `fontId` is null. */
export function getFontMetrics(fontId: CardFontId | null): FontMetrics {
  const cachedMetrics = metricsByFontId.get(fontId);
  if (cachedMetrics) return cachedMetrics;

  const { charactersByAdvance, ...extents } = STORED_METRICS[fontId ?? 'fallback'];
  const metrics = { ...extents, advancesEm: new Map<string, number>() };
  for (const [advance, characters] of Object.entries(charactersByAdvance)) {
    for (const character of characters) metrics.advancesEm.set(character, Number(advance) / 100);
  }
  metricsByFontId.set(fontId, metrics);
  return metrics;
}

/** Ignores emoji and symbols, which fall back glyph by glyph without looking out of place. */
export function hasAllLetters(fontId: CardFontId, graphemes: string[]): boolean {
  const { advancesEm } = getFontMetrics(fontId);
  return graphemes.every(
    (grapheme) => advancesEm.has(grapheme) || isEmoji(grapheme) || !LETTER_OR_DIGIT.test(grapheme),
  );
}

function estimateAdvance(character: string): number {
  const estimate = ESTIMATED_ADVANCES.find(({ pattern }) => pattern.test(character));
  return estimate?.advanceEm ?? DEFAULT_ADVANCE_EM;
}

/** Returns the advance in em, without kerning. */
export function measureGrapheme(grapheme: string, { advancesEm }: FontMetrics): number {
  const knownAdvanceEm = advancesEm.get(grapheme);
  if (knownAdvanceEm !== undefined) return knownAdvanceEm;
  if (isEmoji(grapheme)) return EMOJI_ADVANCE_EM;

  let advanceEm = 0;
  for (const character of grapheme) {
    advanceEm += advancesEm.get(character) ?? estimateAdvance(character);
  }
  return advanceEm;
}

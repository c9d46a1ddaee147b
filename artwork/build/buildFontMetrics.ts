import { writeFileSync } from 'node:fs';
import type { StoredFontMetrics } from '@/domain/fontMetrics';
import { CARD_FONT_PATHS } from '@/functions/src/images/cardFontPaths';
import { openFont } from '@/functions/src/images/openFont';

const OUTPUT_PATH = 'artwork/generated/fontMetrics.json';
/** Inter runs slightly wider than the fallback fonts of iOS, Android and the server. */
const FALLBACK_FONT_PATH =
  require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
const ASCENDER_SAMPLE = 'HMSbdhl';
const DESCENDER_SAMPLE = 'gpy';
const PRINTABLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S} ]/u;

function measureFont(path: string): StoredFontMetrics {
  const font = openFont(path);
  const toHundredths = (fontUnits: number): number =>
    Math.ceil((fontUnits * 100) / font.unitsPerEm);

  const charactersByAdvance: Record<string, string> = {};
  for (const codePoint of font.characterSet) {
    const character = String.fromCodePoint(codePoint);
    if (!font.hasGlyphForCodePoint(codePoint) || !PRINTABLE_CHARACTER.test(character)) continue;
    const glyph = font.glyphForCodePoint(codePoint);
    // Some fonts map a character that they lack to an empty glyph.
    if (glyph.path.commands.length === 0 && character !== ' ') continue;
    const advance = toHundredths(glyph.advanceWidth);
    charactersByAdvance[advance] = (charactersByAdvance[advance] ?? '') + character;
  }
  return {
    ascentEm: toHundredths(font.layout(ASCENDER_SAMPLE).bbox.maxY) / 100,
    descentEm: toHundredths(-font.layout(DESCENDER_SAMPLE).bbox.minY) / 100,
    charactersByAdvance,
  };
}

const fontPaths = Object.entries({ ...CARD_FONT_PATHS, fallback: FALLBACK_FONT_PATH });
const metrics = Object.fromEntries(fontPaths.map(([fontId, path]) => [fontId, measureFont(path)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(metrics)}\n`);

import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { Font } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { openFont } from './openFont';

/** One of the files into which Fontsource splits a font family. */
interface FontSubset {
  path: string;
  characterPattern: RegExp;
}

const FONT_WEIGHT = 500;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** Each manifest maps the subsets of a family to their CSS `unicode-range`. */
const LATIN_MANIFEST_PATH = require.resolve('@fontsource-variable/noto-sans/unicode.json');
const JAPANESE_MANIFEST_PATH = require.resolve('@fontsource-variable/noto-sans-jp/unicode.json');
const OTHER_MANIFEST_PATHS = [
  require.resolve('@fontsource-variable/noto-sans-arabic/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-hebrew/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-thai/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-bengali/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-gurmukhi/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-gujarati/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-oriya/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-tamil/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-telugu/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-kannada/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-malayalam/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-sc/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-tc/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-kr/unicode.json'),
];

function readSubsets(manifestPath: string): FontSubset[] {
  const directory = dirname(manifestPath);
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8')) as Record<string, string>;
  return Object.entries(manifest).map(([subset, unicodeRange]) => {
    const fileName = `${basename(directory)}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`;
    const ranges = unicodeRange.replace(/(?:U\+)?([0-9a-f]+),?/gi, '\\u{$1}');
    return {
      path: join(directory, 'files', fileName),
      characterPattern: new RegExp(`[${ranges}]`, 'u'),
    };
  });
}

const subsetCache = new LRUCache<string, FontSubset[]>({ max: 32, memoMethod: readSubsets });
const fontCache = new LRUCache<string, Font>({
  max: 64,
  memoMethod: (path) => openFont(path).getVariation({ wght: FONT_WEIGHT }),
});

/**
 * Yields the Noto Sans fonts that may hold `character`, best first, and opens each on demand.
 * `context` is the surrounding text: kana in it selects the Japanese forms of Chinese characters.
 */
export function* iterateFallbackFonts(character: string, context: string): Generator<Font> {
  const manifestPaths = KANA.test(context)
    ? [LATIN_MANIFEST_PATH, JAPANESE_MANIFEST_PATH, ...OTHER_MANIFEST_PATHS]
    : [LATIN_MANIFEST_PATH, ...OTHER_MANIFEST_PATHS, JAPANESE_MANIFEST_PATH];
  for (const manifestPath of manifestPaths) {
    for (const { path, characterPattern } of subsetCache.memo(manifestPath)) {
      if (characterPattern.test(character)) yield fontCache.memo(path);
    }
  }
}

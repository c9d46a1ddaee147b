import createBidi from 'bidi-js';
import type { Font } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { CARD_FONT_IDS, type CardFontId } from '@/domain/cardFonts';
import { getFontMetrics } from '@/domain/fontMetrics';
import { isEmoji, splitGraphemes } from '@/domain/graphemes';
import { CARD_FONT_PATHS } from './cardFontPaths';
import { getEmojiSvg } from './emoji';
import { iterateFallbackFonts } from './fallbackFonts';
import { openFont } from './openFont';

type RunContent = { type: 'text'; font: Font; text: string } | { type: 'emoji'; svg: string };

/** One emoji, or adjacent graphemes that share a font and a direction. */
export type Run = RunContent & {
  /** The embedding level of the Unicode bidirectional algorithm. Odd levels run right to left. */
  level: number;
  /** The UTF-16 index in the line. */
  startIndex: number;
};

interface RunOptions {
  fontId: CardFontId | null;
  /** The whole text of the slot. */
  context: string;
}

const bidi = createBidi();
const cardFontCache = new LRUCache<CardFontId, Font>({
  max: CARD_FONT_IDS.length,
  memoMethod: (fontId) => openFont(CARD_FONT_PATHS[fontId]),
});

function removeMissingCharacters(grapheme: string, font: Font): string {
  return [...grapheme]
    .filter((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0))
    .join('');
}

/** Prefers a font with the whole grapheme to one with its base character but not all its marks. */
function findFallbackContent(grapheme: string, context: string): RunContent | null {
  const [baseCharacter = ''] = grapheme;
  let partialContent: RunContent | null = null;
  for (const font of iterateFallbackFonts(baseCharacter, context)) {
    const text = removeMissingCharacters(grapheme, font);
    if (text === grapheme) return { type: 'text', font, text };
    if (text.startsWith(baseCharacter)) partialContent ??= { type: 'text', font, text };
  }
  return partialContent;
}

async function findContent(
  grapheme: string,
  { fontId, context }: RunOptions,
): Promise<RunContent | null> {
  if (fontId && getFontMetrics(fontId).advancesEm.has(grapheme)) {
    return { type: 'text', font: cardFontCache.memo(fontId), text: grapheme };
  }
  const svg = isEmoji(grapheme) ? await getEmojiSvg(grapheme) : null;
  return svg ? { type: 'emoji', svg } : findFallbackContent(grapheme, context);
}

/** Returns the runs of `line` from left to right, without the characters that no font has. */
export async function splitRuns(line: string, options: RunOptions): Promise<Run[]> {
  const embedding = bidi.getEmbeddingLevels(line);
  const mirroredCharacters = bidi.getMirroredCharactersMap(line, embedding.levels);
  const runs: Run[] = [];
  let startIndex = 0;
  for (const grapheme of splitGraphemes(line)) {
    const content = await findContent(mirroredCharacters.get(startIndex) ?? grapheme, options);
    const level = embedding.levels[startIndex] ?? 0;
    const previous = runs.at(-1);
    const isTextAfterText = content?.type === 'text' && previous?.type === 'text';
    if (isTextAfterText && previous.font === content.font && previous.level === level) {
      previous.text += content.text;
    } else if (content) {
      runs.push({ ...content, level, startIndex });
    }
    startIndex += grapheme.length;
  }

  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs.sort((a, b) => visualOrder.indexOf(a.startIndex) - visualOrder.indexOf(b.startIndex));
}

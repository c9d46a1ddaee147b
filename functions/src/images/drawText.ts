import { EMOJI_ADVANCE_EM } from '@/domain/fontMetrics';
import type { SlotLayout } from '@/domain/textLayout';
import { splitRuns, type Run } from './textRuns';

/** SVG markup in em units, with its origin at the left end of the baseline. */
interface Drawing {
  markup: string;
  advanceEm: number;
}

const EMOJI_SIZE_EM = 1;
const EMOJI_ASCENT_EM = 0.85;
const UNMARKED_TEXT = /^[\p{ASCII}‘’“”–—…·]*$/u;

function drawEmoji(uri: string, trackingEm: number): Drawing {
  const x = (EMOJI_ADVANCE_EM - EMOJI_SIZE_EM) / 2;
  return {
    markup: `<image x="${x}" y="${-EMOJI_ASCENT_EM}" width="${EMOJI_SIZE_EM}" height="${EMOJI_SIZE_EM}" href="${uri}"/>`,
    advanceEm: EMOJI_ADVANCE_EM + trackingEm,
  };
}

function drawRun(run: Run, trackingEm: number): Drawing {
  if (run.type === 'emoji') return drawEmoji(run.uri, trackingEm);

  const { font, text, level } = run;
  // A font's mark tables take up to 90 ms to parse, so they are skipped where they have no effect.
  const canHaveMarks = !UNMARKED_TEXT.test(text);
  const features = { liga: trackingEm === 0, mark: canHaveMarks, mkmk: canHaveMarks };
  const direction = level % 2 === 1 ? 'rtl' : 'ltr';
  const { glyphs, positions } = font.layout(text, features, null, null, direction);
  let markup = '';
  let x = 0;
  for (const [index, { xAdvance, xOffset, yOffset }] of positions.entries()) {
    markup += `<path transform="translate(${x + xOffset} ${yOffset})" d="${glyphs[index]?.path.toSVG()}"/>`;
    x += xAdvance === 0 ? 0 : xAdvance + trackingEm * font.unitsPerEm;
  }
  const scale = 1 / font.unitsPerEm;
  return { markup: `<g transform="scale(${scale} ${-scale})">${markup}</g>`, advanceEm: x * scale };
}

async function drawLine(line: SlotLayout['lines'][number], slot: SlotLayout): Promise<string> {
  const { fontId, fontSize } = slot;
  const trackingEm = slot.letterSpacing / fontSize;
  const context = slot.lines.map(({ text }) => text).join('');
  let markup = '';
  let advanceEm = 0;
  for (const run of await splitRuns(line.text, { fontId, context })) {
    const drawing = drawRun(run, trackingEm);
    markup += `<g transform="translate(${advanceEm})">${drawing.markup}</g>`;
    advanceEm += drawing.advanceEm;
  }
  const widthEm = advanceEm - trackingEm;
  if (widthEm <= 0) return '';

  // The layout estimates the widths of fallback glyphs, so a line that exceeds it is condensed.
  const scaleX = Math.min(fontSize, slot.bounds.width / widthEm);
  const left = slot.textAnchor === 'middle' ? line.x - (widthEm * scaleX) / 2 : line.x;
  return `<g transform="translate(${left} ${line.y}) scale(${scaleX} ${fontSize})">${markup}</g>`;
}

/** Returns SVG markup of glyph outlines, so no character of the text reaches the SVG parser. */
export async function drawText(slots: SlotLayout[]): Promise<string> {
  const groups = slots.map(async (slot) => {
    const lines = await Promise.all(slot.lines.map((line) => drawLine(line, slot)));
    return `<g fill="${slot.color}" transform="${slot.transform ?? ''}">${lines.join('')}</g>`;
  });
  return (await Promise.all(groups)).join('');
}

import { Path2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import type { CardText } from '@/domain/cardText';
import type { TextBlock } from '@/domain/design';
import { EMOJI_ADVANCE_EM } from '@/domain/fontMetrics';
import { layoutCardText, type SlotLayout } from '@/domain/textLayout';
import { rotateAroundCenter, toCanvas, toPixels, type CardContext } from './canvas';
import { splitRuns, type Run } from './textRuns';

interface MeasuredRun {
  /** Draws in em units, from the left end of the baseline. */
  draw: (context: CardContext) => void;
  advanceEm: number;
}

const EMOJI_SIZE_EM = 1;
const EMOJI_ASCENT_EM = 0.85;
const UNMARKED_TEXT = /^[\p{ASCII}‘’“”–—…·]*$/u;

async function measureEmoji(
  svg: string,
  trackingEm: number,
  pixelSize: number,
): Promise<MeasuredRun> {
  const bitmap = await toCanvas(sharp(Buffer.from(svg)).resize(pixelSize));
  const x = (EMOJI_ADVANCE_EM - EMOJI_SIZE_EM) / 2;
  return {
    draw: (context) => context.drawImage(bitmap, x, -EMOJI_ASCENT_EM, EMOJI_SIZE_EM, EMOJI_SIZE_EM),
    advanceEm: EMOJI_ADVANCE_EM + trackingEm,
  };
}

function measureGlyphs(
  { font, text, level }: Extract<Run, { type: 'text' }>,
  trackingEm: number,
): MeasuredRun {
  // A font's mark tables take up to 90 ms to parse, so they are skipped where they have no effect.
  const canHaveMarks = !UNMARKED_TEXT.test(text);
  const features = { liga: trackingEm === 0, mark: canHaveMarks, mkmk: canHaveMarks };
  const direction = level % 2 === 1 ? 'rtl' : 'ltr';
  const { glyphs, positions } = font.layout(text, features, null, null, direction);
  const scale = 1 / font.unitsPerEm;
  const outlines: Path2D[] = [];
  let x = 0;
  for (const [index, { xAdvance, xOffset, yOffset }] of positions.entries()) {
    const matrix = {
      a: scale,
      b: 0,
      c: 0,
      d: -scale,
      e: (x + xOffset) * scale,
      f: -yOffset * scale,
    };
    outlines.push(new Path2D(glyphs[index]?.path.toSVG()).transform(matrix));
    x += xAdvance === 0 ? 0 : xAdvance + trackingEm * font.unitsPerEm;
  }
  return {
    draw: (context) => outlines.forEach((outline) => context.fill(outline)),
    advanceEm: x * scale,
  };
}

async function drawLine(
  context: CardContext,
  line: SlotLayout['lines'][number],
  slot: SlotLayout,
): Promise<void> {
  const { fontId, fontSize } = slot;
  const trackingEm = slot.letterSpacing / fontSize;
  const slotText = slot.lines.map(({ text }) => text).join('');
  const runs: MeasuredRun[] = [];
  for (const run of await splitRuns(line.text, { fontId, context: slotText })) {
    runs.push(
      run.type === 'emoji'
        ? await measureEmoji(run.svg, trackingEm, toPixels(context, fontSize))
        : measureGlyphs(run, trackingEm),
    );
  }
  const widthEm = runs.reduce((sum, { advanceEm }) => sum + advanceEm, -trackingEm);
  if (widthEm <= 0) return;

  // The layout estimates the widths of fallback glyphs, so a line that exceeds it is condensed.
  const scaleX = Math.min(fontSize, slot.bounds.width / widthEm);
  const left = slot.textAnchor === 'middle' ? line.x - (widthEm * scaleX) / 2 : line.x;
  context.save();
  context.transform(scaleX, 0, 0, fontSize, left, line.y);
  for (const { draw, advanceEm } of runs) {
    draw(context);
    context.translate(advanceEm, 0);
  }
  context.restore();
}

/** Draws glyph outlines, so that the result does not depend on the fonts of the machine. */
export async function drawText(
  context: CardContext,
  textBlocks: TextBlock[],
  text: CardText,
): Promise<void> {
  for (const slot of layoutCardText(textBlocks, text)) {
    const block = textBlocks.find(({ slots }) => slots.some(({ field }) => field === slot.field));
    context.save();
    if (block?.rotation) rotateAroundCenter(context, block.box, block.rotation);
    context.fillStyle = slot.color;
    for (const line of slot.lines) await drawLine(context, line, slot);
    context.restore();
  }
}

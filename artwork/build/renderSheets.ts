// Usage: npm run artwork:sheets [-- <design id pattern>] [--text sample|long|longest] [--width 480]
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import { z } from 'zod';
import { formatDocument } from '@/artwork/engine/core/svg';
import { CARD_SIZE, type DesignDocument } from '@/domain/design';
import { renderCard } from '@/functions/src/images/renderCard';
import { readDesignDocuments } from './documents';
import { writeFileAtomically } from './files';
import { LONG_TEXT, LONGEST_TEXT } from './longestText';
import { GENERATED_DIRECTORY } from './paths';
import { selectDesigns } from './selectDesigns';

const SHEET_DIRECTORY = '.cache/sheets';
const COLUMN_COUNT = 4;
const CARDS_PER_SHEET = 8;
const GAP = 20;
const LABEL_HEIGHT = 36;
const TEXT_OVERRIDES = { sample: {}, long: LONG_TEXT, longest: LONGEST_TEXT };

const optionsSchema = z.object({
  text: z.enum(['sample', 'long', 'longest']).default('sample'),
  width: z.coerce.number().int().positive().default(480),
});
type SheetOptions = z.infer<typeof optionsSchema>;

function drawLabel(label: string, width: number): Buffer {
  const markup = `<text y="22" font-family="sans-serif" font-size="18">${label}</text>`;
  return Buffer.from(formatDocument(markup, { width, height: LABEL_HEIGHT }));
}

async function renderSheet(
  designs: DesignDocument[],
  { text, width }: SheetOptions,
): Promise<Buffer> {
  const height = Math.ceil((width * CARD_SIZE.height) / CARD_SIZE.width);
  const overlays: OverlayOptions[] = [];
  for (const [index, design] of designs.entries()) {
    const card = await renderCard({
      design,
      text: { ...design.sampleText, ...TEXT_OVERRIDES[text] },
      width,
      assetDirectory: GENERATED_DIRECTORY,
    });
    const left = GAP + (index % COLUMN_COUNT) * (width + GAP);
    const top = GAP + Math.floor(index / COLUMN_COUNT) * (height + LABEL_HEIGHT);
    overlays.push(
      { input: await card.png({ compressionLevel: 0 }).toBuffer(), left, top },
      { input: drawLabel(design.id, width), left, top: top + height },
    );
  }
  const sheet = sharp({
    create: {
      width: GAP + Math.min(COLUMN_COUNT, designs.length) * (width + GAP),
      height: GAP + Math.ceil(designs.length / COLUMN_COUNT) * (height + LABEL_HEIGHT),
      channels: 3,
      background: '#cfc7bb',
    },
  });
  return sheet.composite(overlays).png().toBuffer();
}

async function renderSheets(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { text: { type: 'string' }, width: { type: 'string' } },
  });
  const options = optionsSchema.parse(values);
  const designs = selectDesigns(readDesignDocuments(), positionals[0]);
  for (let start = 0; start < designs.length; start += CARDS_PER_SHEET) {
    const page = designs.slice(start, start + CARDS_PER_SHEET);
    const path = join(SHEET_DIRECTORY, `${page[0]?.id}-${options.text}.png`);
    writeFileAtomically(path, await renderSheet(page, options));
    console.log(path);
  }
}

void renderSheets();

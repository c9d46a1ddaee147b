// Usage: npm run artwork:sheets [-- <group name pattern>] [options]. docs/artwork.md lists the options.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import { z } from 'zod';
import { LONG_TEXT, LONGEST_TEXT } from '@/artwork/checks/longestText';
import { formatDocument } from '@/artwork/engine/core/svg';
import { CARD_SIZE, type DesignDocument } from '@/domain/design';
import { renderCard } from '@/functions/src/images/renderCard';
import { readGroupDesigns } from '@/scripts/catalogue/readDesigns';
import { listGroupNames } from './designGroups';
import { writeFileAtomically } from './files';
import { GENERATED_DIRECTORY } from './paths';

const SHEET_DIRECTORY = '.cache/sheets';
const SHEET_SIZE = { width: 1500, height: 1000 };
const GAP = 12;
const LABEL_HEIGHT = 24;
const TEXT_OVERRIDES = { sample: {}, long: LONG_TEXT, longest: LONGEST_TEXT };

const optionsSchema = z.object({
  id: z.string().default('.'),
  text: z.enum(['sample', 'long', 'longest']).default('sample'),
  width: z.coerce.number().int().positive().max(680).default(285),
});
type SheetOptions = z.infer<typeof optionsSchema>;

function getGrid(width: number): { height: number; columnCount: number; rowCount: number } {
  const height = Math.ceil((width * CARD_SIZE.height) / CARD_SIZE.width);
  return {
    height,
    columnCount: Math.floor(SHEET_SIZE.width / (width + GAP)),
    rowCount: Math.floor(SHEET_SIZE.height / (height + LABEL_HEIGHT)),
  };
}

function drawLabel(label: string, width: number): Buffer {
  const markup = `<text y="16" font-family="sans-serif" font-size="14">${label}</text>`;
  return Buffer.from(formatDocument(markup, { width, height: LABEL_HEIGHT }));
}

async function renderSheet(
  designs: DesignDocument[],
  { text, width }: SheetOptions,
): Promise<Buffer> {
  const { height, columnCount } = getGrid(width);
  const overlays: OverlayOptions[] = [];
  for (const [index, design] of designs.entries()) {
    const card = await renderCard({
      design,
      text: { ...design.sampleText, ...TEXT_OVERRIDES[text] },
      width,
      assetDirectory: GENERATED_DIRECTORY,
    });
    const left = GAP + (index % columnCount) * (width + GAP);
    const top = GAP + Math.floor(index / columnCount) * (height + LABEL_HEIGHT);
    overlays.push(
      { input: await card.png({ compressionLevel: 0 }).toBuffer(), left, top },
      { input: drawLabel(design.id, width), left, top: top + height },
    );
  }
  const sheet = sharp({
    create: {
      width: GAP + Math.min(columnCount, designs.length) * (width + GAP),
      height: GAP + Math.ceil(designs.length / columnCount) * (height + LABEL_HEIGHT),
      channels: 3,
      background: '#cfc7bb',
    },
  });
  return sheet.composite(overlays).png({ compressionLevel: 1 }).toBuffer();
}

async function renderSheets(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { id: { type: 'string' }, text: { type: 'string' }, width: { type: 'string' } },
  });
  const options = optionsSchema.parse(values);
  const designs = listGroupNames(positionals[0])
    .flatMap(readGroupDesigns)
    .filter(({ id }) => new RegExp(options.id).test(id));
  const { columnCount, rowCount } = getGrid(options.width);
  while (designs.length > 0) {
    const page = designs.splice(0, columnCount * rowCount);
    const path = join(SHEET_DIRECTORY, `${page[0]?.id}-${options.text}.png`);
    writeFileAtomically(path, await renderSheet(page, options));
    console.log(path);
  }
}

void renderSheets();

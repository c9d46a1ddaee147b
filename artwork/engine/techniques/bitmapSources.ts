import { join } from 'node:path';
import sharp from 'sharp';
import { memoize } from '@/artwork/engine/core/memoize';
import { createRandom } from '@/artwork/engine/core/random';
import type { BitmapSource } from '@/artwork/engine/designSource';
import { compileModule } from './compileModule';
import { createFigure } from './figure';
import { renderPaintedStock } from './paintedStock';
import { PAINTERS, type TechniqueId } from './painters';
import type { Palette } from './palette';
import { renderStock, type Stock } from './stock';
import type { Subject } from './subject';

/** A subject painted in one technique and one palette, on a transparent background. */
interface Motif {
  subject: Subject;
  technique: TechniqueId;
  palette: Palette;
}

const MOTIF_WEBP_OPTIONS = { quality: 80, alphaQuality: 80, smartSubsample: true };

const getModuleCode = memoize((name: string) => compileModule(join(__dirname, `${name}.ts`)));

function renderMotif({ subject, technique, palette }: Motif): Promise<Buffer> {
  const figure = createFigure(subject, palette);
  const { pixels, width, height } = PAINTERS[technique](figure, createRandom(subject.id));
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .webp(MOTIF_WEBP_OPTIONS)
    .toBuffer();
}

export function getMotifFile({ subject, technique, palette }: Motif): string {
  return `motifs/${subject.id}-${technique}-${palette.id}.webp`;
}

export function createMotifBitmap(motif: Motif): BitmapSource {
  const { subject, technique, palette } = motif;
  const inputs = [subject, palette.colors, palette.darkStock.color, MOTIF_WEBP_OPTIONS];
  return {
    file: getMotifFile(motif),
    getFingerprint: () =>
      JSON.stringify(inputs) + getModuleCode('figure') + getModuleCode(technique),
    render: () => renderMotif(motif),
  };
}

export function createStockBitmap(stock: Stock): BitmapSource {
  return {
    file: `stocks/${stock.id}.webp`,
    getFingerprint: () => stock.color + stock.texture + getModuleCode('stock'),
    render: () => renderStock(stock),
  };
}

export function createPaintedStockBitmap(stock: Stock): BitmapSource {
  return {
    file: `stocks/${stock.id}-painted.webp`,
    getFingerprint: () =>
      JSON.stringify([stock.color, stock.isDark]) + getModuleCode('paintedStock'),
    render: () => renderPaintedStock(stock),
  };
}

import sharp from 'sharp';
import type { CardText } from '@/domain/cardText';
import { CARD_SIZE, type DesignColors, type DesignDefinition } from '@/domain/design';
import type { LayoutSlot } from '@/domain/slotMeasuring';
import { renderCard } from './renderCard';

const PAGE_PATH = `M0 0H${CARD_SIZE.width}V${CARD_SIZE.height}H0Z`;
const BORDER_PATH = 'M50 50H950V1350H50Z';

const MESSAGE_SLOT: LayoutSlot = {
  field: 'footer',
  fontId: 'CormorantGaramond_600SemiBold',
  color: '#26222b',
  fontSize: 58,
  lineHeight: 1.3,
  marginTop: 48,
  // This many lines of a poem or a list still fit at a legible size.
  maxParagraphCount: 30,
  keepsBlankLines: true,
};

function createInsideDesign({
  envelope,
  accent,
}: DesignColors): Pick<DesignDefinition, 'layers' | 'textBlocks'> {
  return {
    layers: [
      { type: 'shape', path: PAGE_PATH, fill: '#fffdf8' },
      { type: 'shape', path: BORDER_PATH, stroke: { color: accent, width: 3 } },
    ],
    textBlocks: [
      {
        box: { x: 120, y: 130, width: 760, height: 1140 },
        align: 'center',
        slots: [
          {
            field: 'recipient',
            fontId: 'Fraunces_500Medium_Italic',
            color: envelope,
            fontSize: 72,
            lineHeight: 1.2,
          },
          MESSAGE_SLOT,
          {
            field: 'sender',
            fontId: 'Allura_400Regular',
            color: envelope,
            fontSize: 110,
            lineHeight: 1.1,
            marginTop: 56,
          },
        ],
      },
    ],
  };
}

/** Returns one JPEG of a greeting card's front above its inside, which holds `text`. */
export async function renderKeepsake(
  front: Uint8Array,
  {
    colors,
    text,
    assetDirectory,
  }: { colors: DesignColors; text: CardText; assetDirectory: string },
): Promise<Buffer> {
  const { width, height } = await sharp(front).metadata();
  const inside = await renderCard({
    design: createInsideDesign(colors),
    text,
    width,
    assetDirectory,
  });
  return sharp(front)
    .extend({ bottom: height })
    .composite([{ input: await inside.png().toBuffer(), left: 0, top: height }])
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

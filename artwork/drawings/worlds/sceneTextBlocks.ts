import type { Box, TextBlock, TextSlot } from '@/domain/design';

type SlotStyle = Pick<TextSlot, 'fontId' | 'fontSize' | 'color'> & Partial<TextSlot>;

interface DetailsOptions {
  box: Box;
  title: SlotStyle;
  /** The colour of the date and the location. */
  detailColor: string;
}

const BODY_STYLE = { fontId: 'Nunito_700Bold', lineHeight: 1.2 } as const;

/** The title, the date and the location, stacked. */
export function createDetailsBlock({ box, title, detailColor }: DetailsOptions): TextBlock {
  return {
    box,
    align: 'center',
    slots: [
      { field: 'title', lineHeight: 1.1, ...title },
      { ...BODY_STYLE, field: 'dateTime', color: detailColor, fontSize: 38, marginTop: 18 },
      { ...BODY_STYLE, field: 'location', color: detailColor, fontSize: 34, marginTop: 6 },
    ],
  };
}

/** A block with one slot, such as the overline or the host line. */
export function createSingleSlotBlock(
  box: Box,
  slot: Pick<TextSlot, 'field' | 'color'> & Partial<TextSlot>,
): TextBlock {
  return { box, align: 'center', slots: [{ ...BODY_STYLE, fontSize: 36, ...slot }] };
}

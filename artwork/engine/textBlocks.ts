import type { TextField } from '@/domain/cardText';
import type { Box, TextBlock, TextSlot } from '@/domain/design';
import type { DesignKind } from '@/domain/designCategories';

type TypographyStyle = 'formal' | 'warm' | 'playful';
type EventField = 'overline' | 'title' | 'dateTime' | 'location' | 'host';
export type SlotStyle = Omit<TextSlot, 'field' | 'color'>;

export interface TypePairing extends Record<EventField, SlotStyle> {
  /** A search tag. */
  style: TypographyStyle;
}

export interface InkColors {
  titleColor: string;
  bodyColor: string;
}

export interface TextArea {
  box: Box;
  /**
   * `heading` is the title with the line above it, and `details` the other slots. `name` is the
   * last line, and `body` the other slots. Defaults to `all`.
   */
  content?: 'all' | 'heading' | 'details' | 'body' | 'name';
  isLeftAligned?: boolean;
}

const EVENT_FIELDS: TextField[] = ['overline', 'title', 'dateTime', 'location', 'host'];
const CARD_FIELDS: TextField[] = ['recipient', 'title', 'footer', 'sender'];

function listFields(kind: DesignKind, { content = 'all' }: TextArea): TextField[] {
  const fields = kind === 'card' ? CARD_FIELDS : EVENT_FIELDS;
  return {
    all: fields,
    heading: fields.slice(0, 2),
    details: fields.slice(2),
    body: fields.slice(0, -1),
    name: fields.slice(-1),
  }[content];
}

/** A greeting card's slots take the styles of the invitation slots whose positions they have. */
function getSlotStyles(typePairing: TypePairing): Record<TextField, SlotStyle> {
  const { overline, dateTime, location, host } = typePairing;
  return {
    ...typePairing,
    recipient: overline,
    footer: { ...location, marginTop: dateTime.marginTop },
    sender: host,
  };
}

export function createTextBlock(
  area: TextArea,
  { kind, typePairing, inks }: { kind: DesignKind; typePairing: TypePairing; inks: InkColors },
): TextBlock {
  const slots = listFields(kind, area).map((field): TextSlot => ({
    field,
    color: field === 'title' ? inks.titleColor : inks.bodyColor,
    ...getSlotStyles(typePairing)[field],
  }));
  return { box: area.box, align: area.isLeftAligned ? 'left' : 'center', slots };
}

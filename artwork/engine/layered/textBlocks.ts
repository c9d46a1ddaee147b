import type { TextArea } from '@/artwork/engine/layouts/layout';
import type { TextBlock, TextSlot } from '@/domain/design';
import { getInkColors } from './colors';
import type { Materials, SlotField, TypePairing } from './composition';

const CONTENT_FIELDS: Record<Required<TextArea>['content'], SlotField[]> = {
  all: ['overline', 'title', 'dateTime', 'location', 'host'],
  heading: ['overline', 'title'],
  details: ['dateTime', 'location', 'host'],
};

export function createTextBlock(
  { box, content = 'all', surface = 'base', isLeftAligned }: TextArea,
  { typePairing, materials }: { typePairing: TypePairing; materials: Materials },
): TextBlock {
  const { titleColor, bodyColor } = getInkColors(materials, surface);
  const slots = CONTENT_FIELDS[content].map((field): TextSlot => ({
    field,
    color: field === 'title' ? titleColor : bodyColor,
    ...typePairing[field],
  }));
  return { box, align: isLeftAligned ? 'left' : 'center', slots };
}

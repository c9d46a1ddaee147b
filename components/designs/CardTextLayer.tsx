import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { CARD_FONT_ASSETS } from '@/constants/cardFontAssets';
import type { CardText, TextField } from '@/domain/cardText';
import { CARD_SIZE, type DesignTemplate } from '@/domain/design';
import { layoutCardText, type SlotLayout } from '@/domain/textLayout';
import { SystemFontSlot } from './SystemFontSlot';

const PLACEHOLDER_OPACITY = 0.6;
const HIGHLIGHT_PADDING = 14;

export interface CardTextLayerProps {
  template: DesignTemplate;
  text: CardText;
  /** Drawn dimmed in the slots whose text is empty. */
  placeholders?: CardText;
  highlightedField?: TextField | null;
}

function SlotHighlight({ bounds, color }: SlotLayout): ReactElement {
  return (
    <Rect
      x={bounds.x - HIGHLIGHT_PADDING}
      y={bounds.y - HIGHLIGHT_PADDING / 2}
      width={bounds.width + HIGHLIGHT_PADDING * 2}
      height={bounds.height + HIGHLIGHT_PADDING}
      rx={HIGHLIGHT_PADDING}
      fill="none"
      stroke={color}
      strokeWidth={6}
    />
  );
}

function SlotLines({
  slot,
  opacity,
}: {
  slot: SlotLayout;
  opacity: number;
}): ReactElement[] | null {
  const { fontId, lines, color, fontSize, letterSpacing, textAnchor } = slot;
  if (!fontId) return null;
  return lines.map(({ text, x, y }) => (
    <Text
      key={y}
      x={x}
      y={y}
      fill={color}
      fillOpacity={opacity}
      fontFamily={fontId}
      fontSize={fontSize}
      letterSpacing={letterSpacing}
      textAnchor={textAnchor}
    >
      {text}
    </Text>
  ));
}

export function CardTextLayer({
  template,
  text,
  placeholders,
  highlightedField,
}: CardTextLayerProps): ReactElement | null {
  const fontIds = template.textBlocks.flatMap(({ slots }) => slots.map(({ fontId }) => fontId));
  const [areFontsLoaded, fontError] = useFonts(
    Object.fromEntries(fontIds.map((id) => [id, CARD_FONT_ASSETS[id]])),
  );
  if (!areFontsLoaded && !fontError) return null;

  const enteredText = Object.fromEntries(Object.entries(text).filter(([, value]) => value?.trim()));
  const layouts = template.textBlocks.flatMap((block) =>
    layoutCardText([block], { ...placeholders, ...enteredText }).map((slot) => ({ slot, block })),
  );

  return (
    <>
      <Svg viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`} width="100%" height="100%">
        {layouts.map(({ slot }) => (
          <G key={slot.field} transform={slot.transform}>
            {slot.field === highlightedField && <SlotHighlight {...slot} />}
            <SlotLines slot={slot} opacity={slot.field in enteredText ? 1 : PLACEHOLDER_OPACITY} />
          </G>
        ))}
      </Svg>
      {layouts.map(
        (layout) => !layout.slot.fontId && <SystemFontSlot key={layout.slot.field} {...layout} />,
      )}
    </>
  );
}

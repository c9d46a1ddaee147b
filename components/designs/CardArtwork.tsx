import { useFonts } from 'expo-font';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { CARD_FONT_ASSETS } from '@/constants/cardFontAssets';
import type { CardText, TextField } from '@/domain/cardText';
import { CARD_SIZE, type DesignTemplate } from '@/domain/design';
import { layoutCardText, type SlotLayout } from '@/domain/textLayout';
import { Paper, type PaperProps } from './Paper';

const PLACEHOLDER_OPACITY = 0.6;
const HIGHLIGHT_PADDING = 14;

interface CardTextLayerProps {
  template: DesignTemplate;
  text: CardText;
  /** Drawn dimmed in the slots whose text is empty. */
  placeholders?: CardText;
  highlightedField?: TextField | null;
}

export type CardArtworkProps = CardTextLayerProps & Pick<PaperProps, 'shadow'>;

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

function CardTextLayer({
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
  const slots = layoutCardText(template.textBlocks, { ...placeholders, ...enteredText });

  return (
    <Svg viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`} width="100%" height="100%">
      {slots.map((slot) => (
        <G key={slot.field} transform={slot.transform}>
          {slot.field === highlightedField && <SlotHighlight {...slot} />}
          {slot.lines.map((line) => (
            <Text
              key={line.y}
              x={line.x}
              y={line.y}
              fill={slot.color}
              fillOpacity={slot.field in enteredText ? 1 : PLACEHOLDER_OPACITY}
              fontFamily={slot.fontId ?? undefined}
              fontSize={slot.fontSize}
              letterSpacing={slot.letterSpacing}
              textAnchor={slot.textAnchor}
            >
              {line.text}
            </Text>
          ))}
        </G>
      ))}
    </Svg>
  );
}

/** A design's bitmap with live text over it. It takes the width of its parent. */
export function CardArtwork({ shadow, ...textProps }: CardArtworkProps): ReactElement {
  const { designId, artUrl, altText } = textProps.template;
  return (
    <Paper shadow={shadow}>
      <Image
        source={artUrl}
        alt={altText}
        recyclingKey={designId}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* `useFonts` loads only the fonts of its first render. */}
        <CardTextLayer key={designId} {...textProps} />
      </View>
    </Paper>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CARD_SIZE, type TextBlock } from '@/domain/design';
import type { SlotLayout } from '@/domain/textLayout';

/** The distance from a line's baseline up to its visual centre. */
const CENTER_OFFSET_EM = 0.35;

interface SystemFontSlotProps {
  slot: SlotLayout;
  block: TextBlock;
}

/**
 * Draws a slot whose script the design's font lacks. On Android, SVG text is drawn letter by
 * letter, which breaks Arabic and Indic shaping, so this uses native text.
 */
export function SystemFontSlot({
  slot,
  block: { box, align, rotation = 0 },
}: SystemFontSlotProps): ReactElement {
  const [scale, setScale] = useState(0);
  const fontSize = slot.fontSize * scale;
  const boxStyle = {
    left: box.x * scale,
    top: box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
    transform: [{ rotate: `${rotation}deg` }],
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / CARD_SIZE.width)}
    >
      {scale > 0 && (
        <View style={boxStyle}>
          {slot.lines.map(({ text, y }) => (
            <View
              key={y}
              style={[
                styles.line,
                {
                  top: (y - box.y) * scale - fontSize * (1 + CENTER_OFFSET_EM),
                  height: fontSize * 2,
                },
              ]}
            >
              <Text
                adjustsFontSizeToFit
                allowFontScaling={false}
                numberOfLines={1}
                style={{ color: slot.color, fontSize, textAlign: align }}
              >
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
});

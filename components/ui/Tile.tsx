import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { TintGradient } from './Gradients';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Column } from './Stack';
import { Text } from './Text';

interface TileProps {
  title: string;
  caption: string;
  captionColor?: ColorName;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

export function Tile({
  title,
  caption,
  captionColor = 'textMuted',
  icon,
  tone,
  onPress,
}: TileProps): ReactElement {
  return (
    <Pressable aria-label={`${title}, ${caption}`} onPress={onPress} style={styles.cell}>
      <TintGradient tone={tone} style={styles.tile}>
        <IconTile icon={icon} tone={tone} background="surface" />
        <Column fill>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={captionColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          >
            {caption}
          </Text>
        </Column>
      </TintGradient>
    </Pressable>
  );
}

/** Lays out tiles in two columns. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.listRow,
    paddingVertical: SPACING.sm,
    paddingLeft: 10,
    paddingRight: 2,
  },
});

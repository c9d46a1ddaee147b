import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findBundledDesign } from '@/services/catalogue/bundledDesigns';
import { DesignThumbnail } from './DesignThumbnail';

export interface CardFanProps {
  /** The ids of three bundled designs. */
  designIds: { left: string; center: string; right: string };
}

/** Three overlapping cards, as an illustration. It takes the width of its parent. */
export function CardFan({ designIds }: CardFanProps): ReactElement {
  return (
    <View aria-hidden style={styles.fan}>
      {(['left', 'right', 'center'] as const).map((position) => (
        <View key={position} style={[styles.card, styles[position]]}>
          <DesignThumbnail
            design={findBundledDesign(designIds[position])}
            shadow={position === 'center' ? 'artwork' : 'thumbnail'}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: '100%', aspectRatio: 1.3 },
  card: { position: 'absolute' },
  left: { width: '42%', left: '4.5%', top: '18%', transform: [{ rotate: '-10deg' }] },
  right: { width: '42%', right: '4.5%', top: '18%', transform: [{ rotate: '10deg' }] },
  center: { width: '55%', left: '22.5%' },
});

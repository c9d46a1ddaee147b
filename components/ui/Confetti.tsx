import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONFETTI_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

interface Piece {
  left: `${number}%`;
  top: `${number}%`;
  color: keyof typeof CONFETTI_COLORS;
  /** A piece with a rotation is a strip. One without is a dot. */
  rotation?: number;
}

const ARRANGEMENTS = {
  surround: [
    { left: '5%', top: '14%', color: 'yellow', rotation: 30 },
    { left: '16%', top: '5%', color: 'turquoise' },
    { left: '84%', top: '6%', color: 'coral', rotation: -45 },
    { left: '94%', top: '17%', color: 'lilac' },
    { left: '4%', top: '93%', color: 'orange', rotation: 65 },
    { left: '83%', top: '97%', color: 'turquoise', rotation: -15 },
    { left: '95%', top: '91%', color: 'yellow' },
  ],
  trailingEdge: [
    { left: '90%', top: '6%', color: 'yellow', rotation: 35 },
    { left: '80%', top: '3%', color: 'turquoise' },
    { left: '96.5%', top: '22%', color: 'lilac' },
    { left: '95.5%', top: '62%', color: 'coral', rotation: -45 },
  ],
} satisfies Record<string, Piece[]>;

/** Scatters decorative pieces over its parent. */
export function Confetti({
  arrangement,
}: {
  arrangement: keyof typeof ARRANGEMENTS;
}): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      {ARRANGEMENTS[arrangement].map(({ left, top, color, rotation }: Piece) => (
        <View
          key={left + top}
          style={[
            styles.piece,
            { left, top, backgroundColor: CONFETTI_COLORS[color] },
            rotation !== undefined && { width: 11, transform: [{ rotate: `${rotation}deg` }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 6, borderRadius: RADII.full },
});

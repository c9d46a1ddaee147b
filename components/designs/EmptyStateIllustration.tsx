import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { AspectFit } from '@/components/ui/AspectFit';
import { Confetti } from '@/components/ui/Confetti';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { CardFan, type CardFanProps } from './CardFan';

const TRANSPARENT_ALPHA = '00';

/** The wren on a fan of cards. It scales to the space that its siblings leave. */
export function EmptyStateIllustration({ designIds }: CardFanProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AspectFit aspectRatio={1.22} style={styles.space}>
      <LinearGradient
        colors={[colors.primaryTint, colors.primaryTint + TRANSPARENT_ALPHA]}
        style={styles.halo}
      />
      <Confetti arrangement="surround" />
      <View style={styles.fan}>
        <CardFan designIds={designIds} />
      </View>
      <View style={styles.wren}>
        <Wren width="100%" />
      </View>
    </AspectFit>
  );
}

const styles = StyleSheet.create({
  space: { minHeight: 170, maxHeight: 330 },
  halo: {
    position: 'absolute',
    left: '9%',
    width: '82%',
    aspectRatio: 1,
    borderRadius: RADII.full,
  },
  fan: { position: 'absolute', left: '11%', width: '78%', top: '26%' },
  wren: { position: 'absolute', left: '40%', width: '25.5%', top: '2.5%' },
});

import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern } from 'react-native-svg';
import { AspectFit } from '@/components/ui/AspectFit';
import { PAPER_SHADING } from '@/constants/colors';
import type { DesignColors } from '@/domain/design';

const BACK_PATH = 'M0 92L100 6Q110 -2 120 6L220 92V376Q220 380 216 380H4Q0 380 0 376Z';
const LINER_PATH = 'M12 96L104 17Q110 12 116 17L208 96V220H12Z';
const POCKET_PATH = 'M0 92L110 190L220 92V376Q220 380 216 380H4Q0 380 0 376Z';
const BOTTOM_FLAP_PATH = 'M1 379L110 190L219 379Z';

function OpenEnvelope({ colors }: { colors: DesignColors }): ReactElement {
  const patternId = useId();
  return (
    <Svg viewBox="0 0 220 380" width="100%" height="100%">
      <Defs>
        <Pattern id={patternId} width={18} height={18} patternUnits="userSpaceOnUse">
          <Circle cx={4.5} cy={4.5} r={2.2} fill={colors.accent} />
          <Circle cx={13.5} cy={13.5} r={2.2} fill={colors.accent} />
        </Pattern>
      </Defs>
      <Path d={BACK_PATH} fill={colors.envelope} />
      <Path d={BACK_PATH} fill={PAPER_SHADING.shadow} />
      <Path d={LINER_PATH} fill={colors.liner} />
      <Path d={LINER_PATH} fill={`url(#${patternId})`} />
      <Path d={POCKET_PATH} fill={colors.envelope} />
      <Path d={POCKET_PATH} fill={PAPER_SHADING.highlight} />
      <Path d={BOTTOM_FLAP_PATH} fill={PAPER_SHADING.highlight} stroke={PAPER_SHADING.shadow} />
    </Svg>
  );
}

interface EnvelopeSceneProps {
  colors: DesignColors;
  style?: StyleProp<ViewStyle>;
  /** The card. */
  children: ReactNode;
}

/** A card in front of its matching envelope, scaled to the available space. */
export function EnvelopeScene({ colors, style, children }: EnvelopeSceneProps): ReactElement {
  return (
    <AspectFit aspectRatio={0.82} style={style}>
      <View aria-hidden style={styles.envelope}>
        <OpenEnvelope colors={colors} />
      </View>
      <View style={styles.card}>{children}</View>
    </AspectFit>
  );
}

const styles = StyleSheet.create({
  envelope: {
    position: 'absolute',
    top: 0,
    right: '4.5%',
    width: '64%',
    height: '91%',
    transform: [{ rotate: '8deg' }],
  },
  card: {
    position: 'absolute',
    top: '8%',
    left: '2.5%',
    width: '78%',
    transform: [{ rotate: '-2deg' }],
  },
});

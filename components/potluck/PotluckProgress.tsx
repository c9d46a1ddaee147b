import CookingPotIcon from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { summarizePotluck, type PotluckItem } from '@/domain/potluck';
import { useTheme } from '@/hooks/useTheme';

const SIZE = 72;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 32, strokeWidth: 7, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function PotluckProgress({ items }: { items: PotluckItem[] }): ReactElement {
  const { t } = useTranslation('potluck');
  const { colors } = useTheme();
  const { claimedCount, neededCount, guestCount } = summarizePotluck(items);
  return (
    <>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={styles.arcs}>
          <Circle {...RING} stroke={colors.heroFill} />
          {claimedCount > 0 && (
            <Circle
              {...RING}
              stroke={colors.heroAccent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * claimedCount) / neededCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
        <Icon icon={CookingPotIcon} color="onHero" size={26} />
      </View>
      <Column fill>
        <Text variant="title2" color="onHero">
          {t('progress', { claimedCount, neededCount })}
        </Text>
        <Text variant="subhead" color="onHero">
          {t('claimedBy', { count: guestCount })}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

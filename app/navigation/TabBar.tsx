import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import CircleUserIcon from 'lucide-react-native/icons/circle-user-round';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTabBarOffset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';

const TABS = [
  { name: 'Events', icon: CalendarHeartIcon },
  { name: 'Cards', icon: MailIcon },
  { name: 'Catalogue', icon: LayoutGridIcon },
  { name: 'Account', icon: CircleUserIcon },
] as const;

/** Android draws no blur here, so text would show through a translucent bar. */
const BACKGROUND_COLOR = Platform.OS === 'android' ? 'surface' : 'tabBar';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows, isDark } = useTheme();
  const bottom = useTabBarOffset();

  return (
    <View style={[styles.position, { bottom, boxShadow: shadows.floating }]}>
      <BlurView
        intensity={60}
        tint={isDark ? 'dark' : 'light'}
        style={[styles.blur, { borderColor: colors.divider }]}
      >
        <Row
          fill
          role="tablist"
          style={[styles.tabs, { backgroundColor: colors[BACKGROUND_COLOR] }]}
        >
          {TABS.map(({ name, icon }) => {
            const isSelected = state.routeNames[state.index] === name;
            const color = isSelected ? 'primary' : 'textMuted';
            return (
              <Pressable
                key={name}
                role="tab"
                aria-label={t(`tabs.${name}`)}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View
                  collapsable={false}
                  style={[styles.indicator, isSelected && { backgroundColor: colors.primaryTint }]}
                >
                  <Icon icon={icon} color={color} />
                </View>
                <Text
                  variant="tabLabel"
                  weight={isSelected ? 'semiBold' : 'medium'}
                  color={color}
                  maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </Row>
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: GUTTER, right: GUTTER, borderRadius: RADII.lg },
  blur: { height: SIZES.tabBar, borderRadius: RADII.lg, borderWidth: 1, overflow: 'hidden' },
  tabs: { paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    width: 54,
    height: 32,
    borderRadius: RADII.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

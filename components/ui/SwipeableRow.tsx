import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: 'primary' | 'error';
  onPress: () => void;
}

interface SwipeableRowProps {
  /** They are hidden from screen readers, so each one must also be reachable without a swipe. */
  actions: SwipeAction[];
  children: ReactNode;
}

export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();

  function renderActions(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(({ label, icon, color, onPress }) => (
          <Pressable
            key={label}
            aria-label={label}
            tabIndex={-1}
            shrinksOnPress={false}
            style={[styles.action, { backgroundColor: colors[color] }]}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
          >
            <Icon icon={icon} color="onPrimary" />
            <Text
              variant="caption"
              weight="semiBold"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      renderRightActions={renderActions}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 72, alignItems: 'center', justifyContent: 'center', gap: 2 },
});

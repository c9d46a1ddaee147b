import type { LucideIcon } from 'lucide-react-native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '@/constants/motion';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ACTION_WIDTH = 72;
/** An open row hides only its avatar, so that the user sees whom the actions apply to. */
const HIDDEN_WIDTH = 54;

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: 'primary' | 'error';
  onPress: () => void;
}

interface SwipeableRowProps {
  label: string;
  hint: string;
  onPress: () => void;
  /** The swipe actions are hidden from screen readers, so `onPress` must also lead to each one. */
  onEdit?: () => void;
  onRemove: () => void;
  children: ReactNode;
}

function SwipeActions({
  actions,
  swipeable,
}: {
  actions: SwipeAction[];
  swipeable: SwipeableMethods;
}): ReactElement {
  const { colors } = useTheme();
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

export function SwipeableRow({
  label,
  hint,
  onPress,
  onEdit,
  onRemove,
  children,
}: SwipeableRowProps): ReactElement {
  const { t } = useTranslation('guests');
  const { colors } = useTheme();
  const [state, setState] = useState<'closed' | 'dragging' | 'open'>('closed');
  const removal: SwipeAction = {
    label: t('remove'),
    icon: TrashIcon,
    color: 'error',
    onPress: onRemove,
  };
  const actions: SwipeAction[] = onEdit
    ? [{ label: t('edit'), icon: PencilIcon, color: 'primary', onPress: onEdit }, removal]
    : [removal];
  const contentOffset = state === 'open' ? actions.length * ACTION_WIDTH - HIDDEN_WIDTH : 0;
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(contentOffset, { duration: DURATIONS_MS.exit }) }],
  }));

  return (
    <Swipeable
      renderRightActions={(_progress, _translation, swipeable) => (
        <SwipeActions actions={actions} swipeable={swipeable} />
      )}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setState('dragging')}
      onSwipeableWillOpen={() => setState('open')}
      onSwipeableWillClose={() => setState('closed')}
      childrenContainerStyle={[
        styles.row,
        { backgroundColor: state === 'closed' ? colors.surface : colors.fill },
      ]}
    >
      <Pressable
        aria-label={label}
        accessibilityHint={hint}
        shrinksOnPress={false}
        onPress={state === 'closed' ? onPress : undefined}
      >
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});

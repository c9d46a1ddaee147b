import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The avatar of someone whose message was not delivered. */
export function FailedAvatar({ name }: { name: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Avatar name={name} tone="error" background="surface" />
      <View aria-hidden style={[styles.mark, { backgroundColor: colors.error }]}>
        <Text variant="caption" weight="bold" color="surface" allowFontScaling={false}>
          !
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 18,
    height: 18,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

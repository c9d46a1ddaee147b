import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

/** The visible state of a row that acts as a checkbox or a radio button. */
export function CheckMark({
  isChecked,
  color = 'primary',
}: {
  isChecked: boolean;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        isChecked
          ? { backgroundColor: colors[color] }
          : { borderColor: colors.inputBorder, borderWidth: 1.5 },
      ]}
    >
      {isChecked && <Icon icon={CheckIcon} color="onPrimary" size={16} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import type { ChoiceProps } from './Tabs';
import { Text } from './Text';

export function SegmentedControl<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors, shadows } = useTheme();
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: shadows.surface };
  return (
    <Row role="radiogroup" style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              {icon && (
                <Icon
                  icon={icon}
                  color={isSelected ? 'text' : 'textMuted'}
                  size={SIZES.smallIcon}
                />
              )}
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
                style={styles.label}
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
              >
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.md, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  segment: {
    flexDirection: 'row',
    gap: 6,
    minHeight: 36,
    minWidth: 68,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

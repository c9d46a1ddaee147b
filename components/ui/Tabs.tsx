import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Carousel } from './Carousel';
import { Pressable } from './Pressable';
import { Span, Text } from './Text';

export interface ChoiceProps<Value extends string> {
  options: { value: Value; label: string; count?: number; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs. They share the width, and scroll when they do not fit. */
export function Tabs<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Carousel
      role="tablist"
      style={[styles.bar, { borderColor: colors.divider }]}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={count === undefined ? label : `${label} ${count}`}
            aria-selected={isSelected}
            shrinksOnPress={false}
            onPress={() => onChange(value)}
            style={styles.tab}
          >
            <Text weight="medium" color={isSelected ? 'primary' : 'textMuted'}>
              {label}
              {count !== undefined && (
                <Span weight="semiBold" color={isSelected ? 'primary' : 'text'}>
                  {' '}
                  {count}
                </Span>
              )}
            </Text>
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Pressable>
        );
      })}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { flexGrow: 1, gap: 0 },
  tab: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 },
});

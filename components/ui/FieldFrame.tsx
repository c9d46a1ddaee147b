import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  icon?: LucideIcon;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  counter?: string;
  children: ReactNode;
}

/** The label, icon, error and focus ring around a field's value. A `FieldGroup` draws the border. */
export function FieldFrame({
  label,
  error,
  icon,
  isFocused = false,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const accent = error ? 'error' : 'primary';
  const isHighlighted = isFocused || !!error;
  useAnnouncement(error);

  return (
    <View style={styles.frame}>
      {isFocused && <View style={[styles.ring, { borderColor: colors[accent] }]} />}
      <Row gap="xs">
        <Column fill style={styles.value}>
          <Row gap="sm" style={styles.labelRow} aria-hidden>
            <Text
              variant="caption"
              color={isHighlighted ? accent : 'textMuted'}
              style={styles.label}
            >
              {label}
            </Text>
            {!!counter && (
              <Text variant="caption" color="textMuted">
                {counter}
              </Text>
            )}
          </Row>
          {children}
        </Column>
        {icon && <Icon icon={icon} color={accent} size={18} />}
      </Row>
      {!!error && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    gap: 2,
    minHeight: SIZES.input,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 14,
  },
  ring: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: RADII.md,
    pointerEvents: 'none',
  },
  value: { gap: 3 },
  labelRow: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});

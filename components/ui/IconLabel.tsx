import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  variant?: 'caption' | 'footnote' | 'subhead' | 'label';
}

/** A short line of text after a small icon. */
export function IconLabel({
  icon,
  label,
  color = 'textMuted',
  variant = 'footnote',
}: IconLabelProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Icon icon={icon} color={color} size={15} />
      <Text variant={variant} color={color} numberOfLines={3} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, maxWidth: '100%' }, label: { flexShrink: 1 } });

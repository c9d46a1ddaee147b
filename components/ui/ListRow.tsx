import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  leading?: ReactNode;
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: string;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  children,
}: ListRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column fill style={styles.lines}>
        <Text variant="headline" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.listRow, paddingHorizontal: 14 },
  lines: { paddingVertical: SPACING.sm + 2 },
});

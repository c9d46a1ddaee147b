import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '@/constants/layout';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A control placed opposite the title. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Column fill>
        <Text role="heading" variant="title3">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: SIZES.touchTarget } });

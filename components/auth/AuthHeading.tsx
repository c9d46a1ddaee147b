import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

/** On a shorter screen, the wren would push the input under the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface AuthHeadingProps {
  title: string;
  children: ReactNode;
}

export function AuthHeading({ title, children }: AuthHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Column gap="sm" style={styles.heading}>
      {height >= MIN_ILLUSTRATED_HEIGHT && <Wren width={116} />}
      <Text role="heading" variant="title1" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {children}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', marginBottom: SPACING.md } });

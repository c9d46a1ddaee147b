import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Confetti } from '@/components/ui/Confetti';
import { Entrance } from '@/components/ui/Entrance';
import { MessageText } from '@/components/ui/Message';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Wren } from './Wren';

interface WrenMessageProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Fills a screen with the wren above a short message. */
export function WrenMessage({ title, message, children }: WrenMessageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <Entrance style={styles.illustration}>
        <Confetti arrangement="surround" />
        <View style={[styles.halo, { backgroundColor: colors.primaryTint }]}>
          <Wren width="74%" />
        </View>
      </Entrance>
      <MessageText title={title} message={message} />
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xxl },
  illustration: { width: '72%', alignSelf: 'center', alignItems: 'center' },
  halo: {
    width: '70%',
    aspectRatio: 1,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

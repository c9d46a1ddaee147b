import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTabBarInset } from '@/hooks/useBottomInset';

interface TabScreenProps {
  title: string;
  children: ReactNode;
}

/** A scrolling tab under a large title. */
export function TabScreen({ title, children }: TabScreenProps): ReactElement {
  const paddingBottom = useTabBarInset();
  return (
    <Screen>
      <ScrollBody contentContainerStyle={{ paddingTop: SPACING.lg, paddingBottom }}>
        <Text role="heading" variant="title1">
          {title}
        </Text>
        {children}
      </ScrollBody>
    </Screen>
  );
}

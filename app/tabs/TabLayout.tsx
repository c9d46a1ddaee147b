import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTabBarInset } from '@/hooks/useBottomInset';
import { AdSlot } from './AdSlot';

interface TabLayoutProps {
  title: string;
  showsAd?: boolean;
  children: ReactNode;
}

/** A scrolling tab under a large title. */
export function TabLayout({ title, showsAd = false, children }: TabLayoutProps): ReactElement {
  const tabBarInset = useTabBarInset();
  return (
    <Screen>
      <ScrollBody
        contentContainerStyle={{
          paddingTop: SPACING.lg,
          paddingBottom: showsAd ? SPACING.lg : tabBarInset,
        }}
      >
        <Text role="heading" variant="title1">
          {title}
        </Text>
        {children}
      </ScrollBody>
      {showsAd && <AdSlot />}
    </Screen>
  );
}

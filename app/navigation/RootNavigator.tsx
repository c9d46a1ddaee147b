import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EnterNameScreen } from '@/app/auth/EnterNameScreen';
import { LaunchScreen } from '@/app/LaunchScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDeletionSignOut, useUser } from '@/hooks/useAccount';
import { useArrivalSync } from '@/hooks/useArrivals';
import { useAuthState } from '@/hooks/useAuthState';
import { useCacheCleanup } from '@/hooks/useCacheCleanup';
import { useDraftSync } from '@/hooks/useDraftSync';
import { usePurchaseSync } from '@/hooks/usePurchases';
import { SessionContext } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { PushHost } from './PushHost';
import type { MainRoutes } from './routes';

/** A component of its own, so that a keystroke in a draft does not render the navigator. */
function BackgroundSync(): null {
  useDraftSync();
  useArrivalSync();
  usePurchaseSync();
  useCacheCleanup();
  useDeletionSignOut();
  return null;
}

function SignedInNavigator(): ReactElement {
  const user = useUser();
  if (user.data?.displayName) return <MainNavigator />;
  return (
    <Screen>
      <QueryView query={user} skeleton={<LaunchScreen />}>
        {(data) => data && <EnterNameScreen />}
      </QueryView>
    </Screen>
  );
}

export function RootNavigator(): ReactElement {
  const { isDark } = useTheme();
  const authState = useAuthState();
  const navigation = useNavigationContainerRef<MainRoutes>();
  if (authState.status === 'loading') return <LaunchScreen />;

  return (
    <NavigationContainer
      ref={navigation}
      key={authState.status}
      theme={isDark ? DarkTheme : DefaultTheme}
    >
      {authState.status === 'signedOut' ? (
        <AuthNavigator />
      ) : (
        <SessionContext value={authState.session}>
          <BackgroundSync />
          <SignedInNavigator />
          <PushHost navigation={navigation} />
        </SessionContext>
      )}
    </NavigationContainer>
  );
}

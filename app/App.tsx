import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ui/ToastHost';
import { INTERFACE_FONT_ASSETS } from '@/constants/typography';
import { useLoadedPreferences } from '@/hooks/usePreferences';
import { ServicesContext } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';
import { setIsOnline } from '@/stores/connectivityStore';
import { CrashScreen } from './CrashScreen';
import { LaunchScreen } from './LaunchScreen';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
  /** Drawn over every screen. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONT_ASSETS);
  const arePreferencesLoaded = useLoadedPreferences(services.system);
  const isReady = arePreferencesLoaded && (areFontsLoaded || fontError !== null);
  const { isDark } = useTheme();
  useEffect(() => services.connectivity.subscribe(setIsOnline), [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style={isDark ? 'light' : 'dark'} />
              <ErrorBoundary FallbackComponent={CrashScreen}>
                {isReady ? <RootNavigator /> : <LaunchScreen />}
                <ToastHost />
              </ErrorBoundary>
              {children}
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

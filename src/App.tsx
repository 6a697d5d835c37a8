import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { LoadingState } from './components/ui/EmptyState';
import { ICON_FONT_ASSETS } from './components/ui/Icon';
import { OverlayProvider } from './components/ui/OverlayProvider';
import { TapShieldProvider } from './components/ui/TapShieldProvider';
import { FONT_ASSETS } from './constants/fonts';
import { colors } from './constants/theme';
import { RuntimeContext } from './contexts/RuntimeContext';
import { useAppBackground, useAppInactive } from './hooks/useAppLifecycle';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';
import { createRuntime } from './services/runtime';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { readonly services: AppServices }) {
  const [runtime] = useState(() => createRuntime(services));
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.library.load();
    void Promise.all([runtime.settings.load(), runtime.suggestionQuota.load()]).then(() =>
      setAreSettingsLoaded(true),
    );
  }, [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useAppInactive(runtime.writeQueue.flush);
  useAppBackground(runtime.player.stop);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <RuntimeContext value={runtime}>
          <TapShieldProvider>
            <ErrorBoundary runtime={runtime}>
              <OverlayProvider>{isReady ? <RootNavigator /> : <LoadingState />}</OverlayProvider>
            </ErrorBoundary>
          </TapShieldProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });

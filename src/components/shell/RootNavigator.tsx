import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppStore, useServices } from '@/state/appContext';
import { fontSources } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { DialogOutlet } from '../ui/DialogOutlet';

const MODEL_PRELOAD_DELAY_MS = 300;

void SplashScreen.preventAutoHideAsync();

export function RootNavigator() {
  const colors = useColors();
  const { camera } = useServices();
  const isOnboarded = useAppStore('settings', (state) => state.settings.isOnboarded);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    // Compiling the model for the GPU blocks the JavaScript thread, so the first screen goes first.
    const timeoutId = setTimeout(() => camera.preloadModel(), MODEL_PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady, camera]);

  // The root view and the navigator show behind screens during transitions and rotation.
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ThemeProvider value={navigationTheme}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="session/[id]" />
            <Stack.Screen name="workout" options={{ animation: 'fade', gestureEnabled: false }} />
            <Stack.Screen name="summary/[id]" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
      <DialogOutlet />
    </GestureHandlerRootView>
  );
}

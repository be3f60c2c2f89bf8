import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { KeyboardRoot, ToastLayer } from '@/components';
import { startCrashReports } from '@/integrations/crash-reports';
import { restoreOfflineCache } from '@/integrations/offline-cache';
import { queryClient } from '@/integrations/query-client';
import { useServerLink } from '@/integrations/server-link';
import { colors } from '@/theme';
import { FONT_FILES } from '@/theme/font-files';

import { Gate, useStanding, Usher } from './guard';
import { MemberServices } from './MemberServices';
import { StatusStrips } from './StatusStrips';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void SplashScreen.preventAutoHideAsync();
startCrashReports();
restoreOfflineCache();

function Routes(): ReactNode {
  const standing = useStanding();
  return (
    <StatusStrips>
      <Stack
        screenOptions={{ headerShown: false }}
        // The tabs gate their own screens: a navigator that mounts late forgets which tab the link named.
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <Gate route={route.name}>{children}</Gate>
        }
      />
      <Usher />
      {standing === 'member' && <MemberServices />}
    </StatusStrips>
  );
}

export function RootLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = hasFonts || fontError !== null;
  useServerLink();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={THEME}>
          <KeyboardRoot>
            <BottomSheetModalProvider>
              <Routes />
            </BottomSheetModalProvider>
          </KeyboardRoot>
        </ThemeProvider>
      </QueryClientProvider>
      <ToastLayer />
      <StatusBar style="light" />
    </GestureHandlerRootView>
  );
}

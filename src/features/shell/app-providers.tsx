import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { NoticeHost } from '../../components/notices';
import { FONT_ASSETS, useThemeColors } from '../../components/theme';
import { PlatformContext } from '../../platform/platform-context';
import type { Platform } from '../../platform/types';
import { LibraryContext } from '../../storage/library-context';
import { type Library, openLibrary } from '../../storage/open-library';
import { EditorProvider } from '../editor/editor-provider';
import { FailureScreen } from './failure-screen';

/** Everything that outlives the router and the error boundary. */
export function AppProviders({
  platform,
  children,
}: {
  platform: Platform;
  children: ReactNode;
}): ReactElement {
  const colors = useThemeColors();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [library, setLibrary] = useState<Library | 'failed' | null>(null);

  useEffect(() => {
    if (library !== null) return;
    openLibrary(platform, randomUUID).then(setLibrary, (error: unknown) => {
      console.warn(error);
      setLibrary('failed');
      hideSplashScreen();
    });
  }, [library, platform]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {library === 'failed' && (
          <FailureScreen
            title="Can’t read your designs"
            message="Nothing has been changed or deleted. Free up some storage and try again."
            onRetry={() => setLibrary(null)}
          />
        )}
        {library !== null && library !== 'failed' && (areFontsLoaded || fontError !== null) && (
          <PlatformContext value={platform}>
            <LibraryContext value={library}>
              <EditorProvider>{children}</EditorProvider>
            </LibraryContext>
          </PlatformContext>
        )}
        <NoticeHost />
        <StatusBar />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

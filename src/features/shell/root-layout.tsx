import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useReducedMotion } from 'react-native-reanimated';

import { DialogHost, requestChoice } from '../../components/dialogs';
import { showNotice } from '../../components/notices';
import { OverlayHost } from '../../components/overlay';
import { useThemeColors } from '../../components/theme';
import { useLibrary } from '../../storage/library-context';
import { FailureScreen } from './failure-screen';

/** Keeps file cleanup out of the launch. */
const GARBAGE_COLLECTION_DELAY_MILLISECONDS = 3000;
/** Here a swipe belongs to the picture, so it must not navigate back on iOS. */
const CANVAS_ROUTES = ['editor', 'intake', 'color-capture', 'create-texture', 'compare'];

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title="This screen stopped working"
      message="Your designs and your unsaved changes are safe."
      onRetry={resetErrorBoundary}
    />
  );
}

export function RootLayout(): ReactElement {
  const colors = useThemeColors();
  const library = useLibrary();
  const isMotionReduced = useReducedMotion();

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => {
    const { notice } = library.loadReport;
    if (notice)
      void requestChoice({
        title: 'About your saved data',
        message: notice,
        choices: [{ label: 'OK', value: true }],
      });
    const timer = setTimeout(library.collectGarbage, GARBAGE_COLLECTION_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [library]);

  return (
    <ErrorBoundary
      FallbackComponent={RenderFailure}
      onError={() => showNotice('Something went wrong. Your work is kept.')}
    >
      <OverlayHost>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="(tabs)" />
          {CANVAS_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ gestureEnabled: false }} />
          ))}
        </Stack>
        <DialogHost />
      </OverlayHost>
    </ErrorBoundary>
  );
}

import '@expo/metro-runtime';
import './browser.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type * as AppModule from '../src/register-app';
import { createBrowserPlatform } from './browser-platform';

// React Native Skia tags its canvas as Display P3 but draws sRGB values, which would oversaturate them.
Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
  get: () => 'srgb',
  set: () => {},
});

void LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia binds to CanvasKit when it is first imported.
  const { registerApp }: typeof AppModule = require('../src/register-app');
  registerApp(createBrowserPlatform());
});

// React Native Skia's imperative API on CanvasKit, without React Native, for Node.
// globalThis.CanvasKit must be initialized before this module loads.
const headless = require('@shopify/react-native-skia/lib/commonjs/headless');

module.exports = { ...headless, ...headless.getSkiaExports() };

const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

let canvasKitPromise;

/** Provides one CanvasKit instance per Jest worker, so tests read real Skia pixels. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    const { customExportConditions } = config.projectConfig.testEnvironmentOptions;
    this.customExportConditions = customExportConditions ?? this.customExportConditions;
  }

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    // CanvasKit runs outside the test's VM context and checks typed arrays with instanceof.
    Object.assign(this.global, { Float32Array, Uint8Array, ArrayBuffer });
  }
};

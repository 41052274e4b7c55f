const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Skia's mock draws with the CanvasKit global. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
    // CanvasKit checks colours with instanceof, which fails for the test realm's own Float32Array.
    this.global.Float32Array = Float32Array;
  }
};

const { TestEnvironment } = require('jest-environment-node');

// A test's `process.env` is a copy, which onnxruntime's native library cannot read.
process.env.ORT_DISABLE_TELEMETRY = '1';

/** Native addons return the outer realm's typed arrays, which onnxruntime checks with `instanceof`. */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Float32Array = Float32Array;
  }
};

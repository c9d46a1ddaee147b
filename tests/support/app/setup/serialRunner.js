const { default: TestRunner } = require('jest-runner');

/** Jest uses one runner at a time, so no other test runs beside a test of this runner. */
module.exports = class SerialRunner extends TestRunner {
  isSerial = true;
};

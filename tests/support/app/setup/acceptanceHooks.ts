import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { closeApp } from '@/tests/support/app/app';
import { closeDatabase } from '@/tests/support/app/database';
import { fetchFromPhone } from '@/tests/support/app/network';

// These allow for cold starts of the functions on a busy machine.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 60_000 });

// React captures a stack trace for each element, and reads the time for each component. Jest's
// limit is 100 frames, and the preset's `performance.now` is a mock that records every call.
Error.stackTraceLimit = 8;
performance.now = Date.now;

// The SDK logs an error whenever a connection is slow.
setLogLevel('silent');
globalThis.fetch = fetchFromPhone;

beforeEach(() => {
  // Server data arrives at any time, so React schedules its own work as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(closeApp);
afterAll(closeDatabase);

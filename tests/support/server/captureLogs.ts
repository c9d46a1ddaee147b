import { inspect } from 'node:util';
import { logger } from 'firebase-functions/logger';

/** Captures the server's warnings and errors in each test, and returns a function that reads them. */
export function captureLogs() {
  let spies: jest.SpyInstance[] = [];
  beforeAll(() => {
    spies = (['warn', 'error'] as const).map((level) =>
      jest.spyOn(logger, level).mockImplementation(),
    );
  });
  afterEach(() => spies.forEach((spy) => spy.mockClear()));
  afterAll(() => spies.forEach((spy) => spy.mockRestore()));
  return () =>
    inspect(
      spies.flatMap((spy) => spy.mock.calls),
      { depth: null, maxStringLength: null },
    );
}

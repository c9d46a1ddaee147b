import { inspect, isDeepStrictEqual } from 'node:util';
import pMap from 'p-map';
import { CALLABLE_CASES } from '@/tests/support/server/callableCases';
import {
  createCallableFixture,
  type CallableFixture,
} from '@/tests/support/server/callableFixture';
import { createTestServer, type TestServer } from '@/tests/support/server/createTestServer';
import { dumpDatabase, loadDatabaseDump } from '@/tests/support/server/databaseDump';

/** Each call of these emails its own caller again, within a rate limit. */
const NON_IDEMPOTENT_LABELS = ['requestCode', 'sendTest'];
/** The rate limits of these count requests, so a repeat raises them. */
const REQUEST_COUNTING_LABELS = [
  'verifyReceipt',
  'reportAd',
  'updateBoard post',
  'updateBoard report',
];
const IDEMPOTENT_CASES = CALLABLE_CASES.filter(
  ({ label }) => !NON_IDEMPOTENT_LABELS.includes(label),
);

/** Matches an id, a token, a hash or a test server's origin. */
const RANDOM_VALUE = /[0-9a-f][0-9a-f-]{31,}|http:\/\/[\d.:]+/g;

let fixture: CallableFixture;

async function runWithServer(perform: (server: TestServer) => Promise<unknown>) {
  const server = await createTestServer();
  return perform(server).finally(() => server.close());
}

/** Lists the documents that differ from the fixture, without the values that the server generated. */
async function listChanges(server: TestServer, label: string) {
  const dump = await dumpDatabase(server);
  return Object.keys({ ...fixture.dump, ...dump })
    .filter((path) => !isDeepStrictEqual(dump[path], fixture.dump[path]))
    .filter((path) => !(path.startsWith('rateLimits/') && REQUEST_COUNTING_LABELS.includes(label)))
    .map((path) =>
      `${path} ${inspect(dump[path], { depth: null, sorted: true })}`.replace(RANDOM_VALUE, '*'),
    )
    .sort();
}

/** Sends the request once and then again on one copy of the fixture, and twice at once on another. */
async function runCase({ name, label, caller, buildRequest }: (typeof CALLABLE_CASES)[number]) {
  const request = buildRequest(fixture);
  const runRounds = (callCounts: number[]) =>
    runWithServer(async (server) => {
      server.clock.now = fixture.now;
      await loadDatabaseDump(server, fixture.dump);
      const outcomes = [];
      for (const length of callCounts) {
        const results = await Promise.allSettled(
          Array.from({ length }, () => server.call(name, request, caller)),
        );
        const errors = results
          .flatMap(({ reason: error }) => (error ? [error.details?.reason ?? error] : []))
          // Being signed out is the intended result of a deletion.
          .filter((reason) => !(name === 'deleteAccount' && reason === 'signedOut'));
        outcomes.push({ errors, changes: await listChanges(server, label) });
      }
      return outcomes;
    });

  const [[single, sequential], [simultaneous]] = await Promise.all([
    runRounds([1, 1]),
    runRounds([2]),
  ]);
  return [label, { single, sequential, simultaneous }];
}

let outcomesByLabel: Record<string, Record<string, object>>;

// The cases run concurrently, because two conflicting transactions wait for the emulator's lock timeout.
beforeAll(async () => {
  fixture = await runWithServer(createCallableFixture);
  outcomesByLabel = Object.fromEntries(await pMap(IDEMPOTENT_CASES, runCase, { concurrency: 16 }));
});

describe.each(IDEMPOTENT_CASES)('$label', ({ label }) => {
  it('succeeds and changes the database', () => {
    expect(outcomesByLabel[label].single).toEqual({
      errors: [],
      changes: expect.arrayContaining([expect.any(String)]),
    });
  });

  it.each(['sequential', 'simultaneous'])('has the same outcome with a %s repeat', (mode) => {
    expect(outcomesByLabel[label][mode]).toEqual(outcomesByLabel[label].single);
  });
});

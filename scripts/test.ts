import type { EmulatorName } from '@/dev/stack/emulators';
import { findChromium, runMain, SetupError } from '@/dev/stack/prerequisites';
import { runWithTemporaryStack } from '@/dev/stack/runWithStack';

interface Suite {
  command: string;
  /** Defaults to all of them. */
  emulators?: EmulatorName[];
}

/** Rendering and compiling allocate so quickly that V8's default of 16 MB causes constant collections. */
const JEST = 'node --max-semi-space-size=64 node_modules/.bin/jest';

/** The Firestore emulator otherwise spends half of its CPU time in Java's optimizing compiler. */
const JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** The scheduler tests process every user's data, so they run before other tests add theirs. */
const ALL_JEST_TESTS = `${JEST} --selectProjects acceptance-scheduler && ${JEST} --ignoreProjects acceptance-scheduler`;

const SUITES: Record<string, Suite> = {
  // The browser tests use the core that the serial scheduler tests leave idle.
  all: {
    command: `(playwright test --workers=1 & ${ALL_JEST_TESTS}; code=$?; wait $! && exit $code)`,
  },
  server: { command: `${JEST} --selectProjects server --`, emulators: ['auth', 'firestore'] },
  rules: { command: `${JEST} --selectProjects rules --`, emulators: ['firestore'] },
  acceptance: {
    command: `${JEST} --selectProjects acceptance-ios acceptance-android acceptance-scheduler --`,
  },
  browser: { command: 'playwright test', emulators: ['auth', 'firestore'] },
};

/** Usage: `test.ts <suite> [path pattern ...]` */
runMain(async () => {
  const [suiteName = 'all', ...patterns] = process.argv.slice(2);
  const suite = SUITES[suiteName];
  if (!suite)
    throw new SetupError(`Suite "${suiteName}" is not one of ${Object.keys(SUITES).join(', ')}.`);
  if (suite.command.includes('playwright')) findChromium();

  process.env.JDK_JAVA_OPTIONS ??= JAVA_OPTIONS;
  const command = [suite.command, ...patterns.map((pattern) => JSON.stringify(pattern))].join(' ');
  const options = { ...suite, command, entryPoint: 'tests/support/app/setup/functions.ts' };
  return runWithTemporaryStack(options);
});

import type { EmulatorName } from '@/dev/stack/emulators';
import { findChromium, runMain, SetupError } from '@/dev/stack/prerequisites';
import { runWithTemporaryStack } from '@/dev/stack/runWithStack';

interface Suite {
  command: string;
  /** Defaults to all of them. */
  emulators?: EmulatorName[];
}

const SUITES: Record<string, Suite> = {
  all: { command: 'jest && playwright test' },
  server: { command: 'jest --selectProjects server --', emulators: ['auth', 'firestore'] },
  rules: { command: 'jest --selectProjects rules --', emulators: ['firestore'] },
  acceptance: { command: 'jest --selectProjects acceptance-ios acceptance-android --' },
  browser: { command: 'playwright test', emulators: ['auth', 'firestore'] },
};

/** Usage: `test.ts <suite> [path pattern ...]` */
runMain(async () => {
  const [suiteName = 'all', ...patterns] = process.argv.slice(2);
  const suite = SUITES[suiteName];
  if (!suite)
    throw new SetupError(`Suite "${suiteName}" is not one of ${Object.keys(SUITES).join(', ')}.`);
  if (suite.command.includes('playwright')) findChromium();

  const command = [suite.command, ...patterns.map((pattern) => JSON.stringify(pattern))].join(' ');
  return runWithTemporaryStack({ ...suite, command });
});

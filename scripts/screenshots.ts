import { findChromium, runMain } from '@/dev/stack/prerequisites';
import { runWithTemporaryStack } from '@/dev/stack/runWithStack';

const PAGES_COMMAND = 'playwright test --config tests/screenshots --pass-with-no-tests --grep';

/** Usage: `screenshots.ts [pattern]`, which selects tours of the app, pages and emails by name. */
runMain(() => {
  findChromium();
  const pattern = JSON.stringify(process.argv[2] ?? '.');
  return runWithTemporaryStack({
    command: `tsx dev/screenshots/main.ts ${pattern} && ${PAGES_COMMAND} ${pattern}`,
  });
});

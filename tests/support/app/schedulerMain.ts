// Usage: schedulerMain.ts <instant> ...
import { createLocalDependencies } from '@/dev/functions/localDependencies';
import { runMain } from '@/dev/stack/prerequisites';
import { createFunctions } from '@/functions/src/createFunctions';
import { retryClosedTransactions } from '@/tests/support/server/retryClosedTransactions';

runMain(async () => {
  let now: string;
  const dependencies = createLocalDependencies(undefined, undefined, () => now);
  retryClosedTransactions(dependencies.database.firestore);
  const { runScheduledTasks } = createFunctions(() => dependencies);
  for (now of process.argv.slice(2)) await runScheduledTasks.run({ scheduleTime: now });
  return 0;
});

// Usage: schedulerMain.ts <instant> ...
import { createLocalDependencies } from '@/dev/functions/localDependencies';
import { runMain } from '@/dev/stack/prerequisites';
import { createFunctions } from '@/functions/src/createFunctions';

runMain(async () => {
  let now: string;
  const dependencies = createLocalDependencies(undefined, undefined, () => now);
  const { runScheduledTasks } = createFunctions(() => dependencies);
  for (now of process.argv.slice(2)) await runScheduledTasks.run({ scheduleTime: now });
  return 0;
});

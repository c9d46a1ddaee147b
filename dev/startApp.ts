import { once } from 'node:events';
import { createFunctions } from '@/functions/src/createFunctions';
import { createLocalDependencies } from './functions/localDependencies';
import { seedEmulators } from './seed/seed';
import { runMain } from './stack/prerequisites';
import { getCurrentStack, getInboxUrl, type Stack } from './stack/stack';
import { startExpo } from './stack/startExpo';

const SCHEDULER_INTERVAL_MS = 15_000;

function printAddresses(stack: Stack): void {
  const { host, ports } = stack;
  console.log(`
  Wrenvite is running. Press Ctrl-C to stop it.

  App preview   http://${host}:${ports.expo}
  Inbox         ${getInboxUrl(stack)}
  Emulators     Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}
`);
}

/** Runs under the emulators: seeds them, stands in for Cloud Scheduler and starts Expo. */
runMain(async () => {
  const stack = getCurrentStack();
  const dependencies = createLocalDependencies();
  await seedEmulators(dependencies);

  const { runScheduledTasks } = createFunctions(() => dependencies);
  setInterval(() => {
    Promise.resolve(runScheduledTasks.run({ scheduleTime: dependencies.getNow() })).catch(
      console.error,
    );
  }, SCHEDULER_INTERVAL_MS);

  printAddresses(stack);
  const expo = startExpo(stack);
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
});

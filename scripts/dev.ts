import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { assertPortsFree, runMain, SetupError } from '@/dev/stack/prerequisites';
import { runWithStack } from '@/dev/stack/runWithStack';
import { DEV_PORTS, LOOPBACK_HOST } from '@/dev/stack/stack';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((item) => item?.family === 'IPv4' && !item.internal);
  if (!lanInterface) throw new SetupError('--lan needs a network connection with an IPv4 address.');
  return lanInterface.address;
}

runMain(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const stack = {
    projectId: 'demo-wrenvite',
    host: values.lan ? findLanAddress() : LOOPBACK_HOST,
    ports: DEV_PORTS,
  };
  await assertPortsFree(stack);
  console.log('Starting the emulators…');
  return runWithStack(stack, { command: 'tsx dev/startApp.ts', isWatching: true });
});

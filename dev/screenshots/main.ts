import { setTimeout } from 'node:timers/promises';
import { chromium } from '@playwright/test';
import { createLocalDependencies } from '@/dev/functions/localDependencies';
import { seedEmulators } from '@/dev/seed/seed';
import { getChromiumOptions } from '@/dev/stack/chromium';
import { runMain } from '@/dev/stack/prerequisites';
import { getCurrentStack } from '@/dev/stack/stack';
import { startExpo } from '@/dev/stack/startExpo';
import { captureApp } from './captureApp';

async function waitForServer(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await setTimeout(1000);
}

/** Runs under the emulators: seeds them, starts Expo and captures the app's screens. */
runMain(async () => {
  const stack = getCurrentStack();
  const dependencies = createLocalDependencies();
  await seedEmulators(dependencies);
  const expo = startExpo(stack);
  const browser = await chromium.launch(getChromiumOptions());
  try {
    await waitForServer(`http://${stack.host}:${stack.ports.expo}/status`);
    await captureApp(browser, dependencies, new RegExp(process.argv[2] ?? ''));
    return 0;
  } finally {
    await browser.close();
    expo.kill();
  }
});

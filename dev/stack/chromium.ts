import type { LaunchOptions } from '@playwright/test';
import { findChromium } from './prerequisites';
import { LOOPBACK_HOST } from './stack';

/** The arguments stop Chromium's own background traffic. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
      '--disable-quic',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}

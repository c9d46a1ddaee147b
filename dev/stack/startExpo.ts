import { spawn, type ChildProcess } from 'node:child_process';
import { LOOPBACK_HOST, type Stack } from './stack';

/** Serves the dev entry to the browser preview and to Expo Go. */
export function startExpo({ host, ports }: Stack): ChildProcess {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return spawn('expo', ['start', 'dev', '--go', hostFlag, '--port', String(ports.expo)], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    stdio: 'inherit',
  });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { LOOPBACK_HOST, type Stack } from './stack';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

interface EmulatorOptions {
  stack: Stack;
  emulators: EmulatorName[];
  /** Holds the functions bundle and receives the emulators' logs. */
  workingDirectory: string;
  /** A shell command that runs in the project root once the emulators are ready. */
  command: string;
}

const EMULATOR_VARIABLES = {
  // Google's client libraries otherwise look for a cloud metadata server at start-up.
  METADATA_SERVER_DETECTION: 'none',
  // Without a limit, a burst of requests forks a worker of 130 MB for each request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
};

export function getBindAddress({ host }: Stack): string {
  return host === LOOPBACK_HOST ? host : '0.0.0.0';
}

function createFirebaseConfig({ stack, workingDirectory }: EmulatorOptions): object {
  const { ports } = stack;
  const host = getBindAddress(stack);
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: `${workingDirectory}/bundle`, runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Runs `command` under `firebase emulators:exec` and returns its exit code. */
export async function runUnderEmulators(options: EmulatorOptions): Promise<number> {
  const { stack, emulators, workingDirectory, command } = options;
  const configPath = resolve(`.firebase.${stack.projectId}.json`);
  await writeFile(configPath, JSON.stringify(createFirebaseConfig(options)));

  const flags = ['--config', configPath, '--project', stack.projectId, '--only', emulators.join()];
  const firebase = spawn(
    'firebase',
    ['emulators:exec', ...flags, '--log-verbosity', 'QUIET', `cd "$PROJECT_ROOT" && ${command}`],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        ...EMULATOR_VARIABLES,
        PROJECT_ROOT: process.cwd(),
        EXPO_PUBLIC_DEV_STACK: JSON.stringify(stack),
      },
      stdio: 'inherit',
      // The CLI does not pass signals on to `command`, so both get a process group that is signalled.
      detached: true,
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(
      signal,
      () => firebase.pid && firebase.exitCode === null && process.kill(-firebase.pid, 'SIGINT'),
    );
  }

  await once(firebase, 'exit');
  await rm(configPath);
  return firebase.exitCode ?? 1;
}

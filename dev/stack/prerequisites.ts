import getPort from 'get-port';
import which from 'which';
import type { Stack } from './stack';

/** A problem that the developer can fix. Its message is printed without a stack trace. */
export class SetupError extends Error {}

const INSTALL_HINTS = {
  java: 'Install Java 17 or newer, which the Firestore emulator needs.',
  firebase: 'Install the Firebase CLI with "npm install --global firebase-tools@14".',
};

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertProgramsInstalled(): void {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, { nothrow: true }))
      throw new SetupError(`"${program}" is not on PATH. ${hint}`);
  }
}

export async function assertPortsFree({ ports }: Stack): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    }
  }
}

export function findChromium(): string {
  const path =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupError('"chromium" is not on PATH. Install it or set CHROMIUM_PATH.');
  return path;
}

/** Runs a script's `main` and exits with the code that it returns. */
export function runMain(main: () => Promise<number>): void {
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}

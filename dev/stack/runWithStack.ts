import { mkdir, rm } from 'node:fs/promises';
import getPort from 'get-port';
import type { SMTPServerOptions } from 'smtp-server';
import { startInboxPage } from '@/dev/inbox/inboxPage';
import { startSmtpInbox } from '@/dev/inbox/smtpInbox';
import { startMediaServer } from '@/dev/media/mediaServer';
import { bundleFunctions } from '@/scripts/functions/bundleFunctions';
import { getBindAddress, runUnderEmulators, type EmulatorName } from './emulators';
import { assertProgramsInstalled } from './prerequisites';
import { DEV_PORTS, LOOPBACK_HOST, type PortName, type Stack } from './stack';

interface StackOptions {
  /** A shell command. The stack stops when it exits. */
  command: string;
  emulators?: EmulatorName[];
  /** The module that exports the functions. */
  entryPoint?: string;
  isWatching?: boolean;
  inboxHooks?: Pick<SMTPServerOptions, 'onRcptTo'>;
}

/** It is inside the workspace, so that the bundle resolves the workspace's dependencies. */
function getWorkingDirectory({ projectId }: Stack): string {
  return `functions/.cache/${projectId}`;
}

/** Starts the inbox and the emulators, runs the command and returns its exit code. */
export async function runWithStack(
  stack: Stack,
  {
    command,
    emulators = ['auth', 'firestore', 'functions'],
    entryPoint = 'dev/functions/index.ts',
    isWatching = false,
    inboxHooks,
  }: StackOptions,
): Promise<number> {
  assertProgramsInstalled();
  const workingDirectory = getWorkingDirectory(stack);
  await mkdir(workingDirectory, { recursive: true });

  if (emulators.includes('functions')) {
    await bundleFunctions({
      entryPoint,
      packageDirectory: `${workingDirectory}/bundle`,
      isWatching,
    });
    const inbox = await startSmtpInbox({ port: stack.ports.smtp, ...inboxHooks });
    startInboxPage(inbox.messages, { hostname: getBindAddress(stack), port: stack.ports.inbox });
    await startMediaServer({ hostname: getBindAddress(stack), port: stack.ports.media });
  }
  return runUnderEmulators({ stack, emulators, workingDirectory, command });
}

/** Like `runWithStack`, on free ports and a new project id, so that runs do not interfere. */
export async function runWithTemporaryStack(options: StackOptions): Promise<number> {
  const ports = { ...DEV_PORTS };
  for (const name of Object.keys(ports) as PortName[]) ports[name] = await getPort();
  const stack = { projectId: `demo-wrenvite-${process.pid}`, host: LOOPBACK_HOST, ports };

  const exitCode = await runWithStack(stack, options);
  await rm(getWorkingDirectory(stack), { recursive: true });
  return exitCode;
}

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/**
 * Runs the scheduled function once at each of `instants`, in a child process because the server
 * cannot load under a phone's preset. The calling file must be in `SCHEDULER_TESTS` of jest.config.js.
 */
export async function runSchedulerAt(...instants: string[]) {
  const scriptPath = require.resolve('./schedulerMain');
  await promisify(execFile)(process.execPath, ['--import=tsx', scriptPath, ...instants]);
}

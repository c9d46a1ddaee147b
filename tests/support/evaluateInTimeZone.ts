import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

/**
 * Returns the exports of `moduleSource`, evaluated by a process in `timeZone`. A test cannot change
 * its own time zone, because Jest gives it a copy of `process.env`.
 */
export function evaluateInTimeZone(timeZone: string, moduleSource: string) {
  const { outputFiles } = buildSync({
    stdin: { contents: moduleSource, resolveDir: process.cwd() },
    tsconfig: 'tsconfig.json',
    bundle: true,
    platform: 'node',
    footer: { js: 'console.log(JSON.stringify(module.exports));' },
    write: false,
  });
  const output = execFileSync(process.execPath, {
    input: outputFiles[0].text,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

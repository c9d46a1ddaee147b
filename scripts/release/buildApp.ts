import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'dist';
/** The Hermes compiler is not published for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface AppBundle {
  platform: (typeof PLATFORMS)[number];
  bundlePath: string;
}

async function readJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(path, 'utf8'));
}

/** Exports the production app as Hermes bytecode. */
export async function buildApp(): Promise<AppBundle[]> {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await promisify(execFile)(
    'expo',
    [
      'export',
      ...platformFlags,
      ...BYTECODE_FLAGS,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { fileMetadata } = metadataSchema.parse(
    await readJson(`${OUTPUT_DIRECTORY}/metadata.json`),
  );
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`,
  }));
}

/** Returns the paths of the modules in `bundle`, relative to the project root. */
export async function listBundleSources({ bundlePath }: AppBundle): Promise<string[]> {
  const { sources } = sourceMapSchema.parse(await readJson(`${bundlePath}.map`));
  return sources.map((source) => source.replace(/^\//, ''));
}

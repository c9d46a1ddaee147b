import { copyFile } from 'node:fs/promises';
import { build, context, type BuildOptions } from 'esbuild';
import workspace from '@/functions/package.json';

interface BundleOptions {
  entryPoint: string;
  /** Receives `lib/index.js` and the workspace's `package.json`. */
  packageDirectory: string;
  isWatching?: boolean;
}

/** Inlines `domain/` and `locales/`, and leaves the workspace's dependencies external. */
export async function bundleFunctions({
  entryPoint,
  packageDirectory,
  isWatching,
}: BundleOptions): Promise<string[]> {
  const options = {
    entryPoints: [entryPoint],
    outfile: `${packageDirectory}/${workspace.main}`,
    bundle: true,
    external: Object.keys(workspace.dependencies),
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
  } satisfies BuildOptions;

  const { metafile } = await build(options);
  await copyFile('functions/package.json', `${packageDirectory}/package.json`);
  if (isWatching) await (await context(options)).watch();
  return Object.keys(metafile.inputs);
}

import { buildSync } from 'esbuild';

/** Returns the code of the module at `path` and of its imports, without comments or formatting. */
export function compileModule(path: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path],
    bundle: true,
    packages: 'external',
    format: 'esm',
    minifyWhitespace: true,
    legalComments: 'none',
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

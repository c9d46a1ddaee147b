const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

/** A Jest transformer that compiles server code with the compiler that bundles it for release. */
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(path)) },
      jsx: 'automatic',
      sourcefile: path,
      sourcemap: true,
      supported: { 'dynamic-import': false },
    }),
};

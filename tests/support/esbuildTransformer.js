const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { pathToFileURL } = require('node:url');
const { transformSync, version } = require('esbuild');

const TRANSFORMER_VERSION = version + readFileSync(__filename, 'utf8');

/** A Jest transformer that compiles server code with the compiler that bundles it for release. */
module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update(TRANSFORMER_VERSION + path + source)
      .digest('hex'),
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

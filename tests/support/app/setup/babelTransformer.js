const { createTransformer } = require('babel-jest');

/** babel-jest without the project's configuration in its cache key, so that projects share output. */
module.exports = {
  createTransformer(babelOptions) {
    const transformer = createTransformer(babelOptions);
    return {
      ...transformer,
      getCacheKey: (source, path, options) =>
        transformer.getCacheKey(source, path, { ...options, configString: '' }),
    };
  },
};

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['/\\.cache/'];

/** Creates a project that runs on Node without React Native. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch: [`<rootDir>/${testMatch}`],
    moduleNameMapper,
    modulePathIgnorePatterns,
    transform: { '\\.(js|tsx?)$': '<rootDir>/tests/support/esbuildTransformer.js' },
    // These packages are published as ES modules only.
    transformIgnorePatterns: [
      '/node_modules/(?!(@peculiar|asn1js|p-map|fontkit|brotli|dfa|unicode-properties|unicode-trie)/)',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', '{artwork,config,constants,domain,locales}/**/*.test.ts'),
    createNodeProject('server', '{dev,functions/src,scripts}/**/*.test.{ts,tsx}'),
    createNodeProject('rules', 'tests/rules/*.test.ts'),
  ],
};

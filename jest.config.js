const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Creates a project that runs on Node without React Native. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    moduleNameMapper,
    transform: { '\\.tsx?$': '<rootDir>/tests/support/esbuildTransformer.js' },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [createNodeProject('unit', ['{artwork,constants,domain,locales}/**/*.test.ts'])],
};

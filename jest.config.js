const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['/\\.cache/'];
const ESBUILD_TRANSFORMER = '<rootDir>/tests/support/esbuildTransformer.js';
const BABEL_TRANSFORMER = '<rootDir>/tests/support/app/setup/babelTransformer.js';
const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Creates a project that runs on Node without React Native. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch: [`<rootDir>/${testMatch}`],
    moduleNameMapper,
    modulePathIgnorePatterns,
    // Reading a global is slow inside Jest's sandbox, and the artwork tests read this one most.
    sandboxInjectedGlobals: ['Math'],
    transform: { '\\.(js|tsx?)$': ESBUILD_TRANSFORMER },
    // These packages are published as ES modules only.
    transformIgnorePatterns: [
      '/node_modules/(?!(@peculiar|asn1js|p-limit|p-map|yocto-queue|fontkit|brotli|dfa|unicode-properties|unicode-trie)/)',
    ],
  };
}

/** Name prefixes of the packages that are published as Flow, TypeScript or ES modules. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@react-navigation',
  'lucide',
  'standard-navigation',
  'uuid',
];

/** Creates a project that runs the code of one phone platform over mocked native modules. */
function createAppProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [, ...babelPluginPatterns] = transformIgnorePatterns;
  const [, babelOptions] = transform[SOURCE_PATTERN];
  return {
    displayName: `app-${platform}`,
    // Projects with the same id share a directory of compiled modules.
    id: `wrenvite-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components,hooks,services,stores}/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Jest ignores the `react-native` field through which Metro finds this source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    modulePathIgnorePatterns,
    transform: {
      // These are large, plain ES modules, which esbuild compiles much faster than Babel does.
      '/node_modules/(@?firebase|@react-navigation|uuid)/.+\\.js$': ESBUILD_TRANSFORMER,
      '\\.mjs$': BABEL_TRANSFORMER,
      [SOURCE_PATTERN]: [BABEL_TRANSFORMER, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      ...babelPluginPatterns,
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/app/setup/nativeModules.ts',
      '<rootDir>/tests/support/app/setup/storeModule.ts',
      '<rootDir>/tests/support/app/setup/consoleGuard.ts',
    ],
  };
}

/** The acceptance tests whose code path differs on Android. */
const ANDROID_TESTS = '{contactImport,datePickers,guestFiles,lockedDesign,photoPicking}';

/** The acceptance tests that run the scheduler at a future time, which affects all users' data. */
const SCHEDULER_TESTS = 'reminders|scheduledCard';

/** Like `createAppProject`, with a network connection to the emulators. */
function createAcceptanceProject(platform, fileNameGlob) {
  const project = createAppProject(platform);
  return {
    ...project,
    displayName: `acceptance-${platform}`,
    testMatch: [`<rootDir>/tests/acceptance/${fileNameGlob}.test.tsx`],
    globalSetup: '<rootDir>/tests/support/app/setup/publishCatalogue.js',
    testEnvironment: '<rootDir>/tests/support/app/setup/acceptanceEnvironment.js',
    setupFilesAfterEnv: [
      ...project.setupFilesAfterEnv,
      '<rootDir>/tests/support/app/setup/acceptanceHooks.ts',
    ],
  };
}

module.exports = {
  // With an empty cache, the first test of a file also compiles the modules that it loads lazily.
  testTimeout: 180_000,
  // Tests often wait for the emulators, so three workers pay off even on two cores.
  maxWorkers: Math.max(3, Math.floor(availableParallelism() / 2)),
  projects: [
    createNodeProject('unit', '{artwork,config,constants,domain,locales}/**/*.test.ts'),
    createNodeProject('server', '{dev,functions/src,scripts}/**/*.test.{ts,tsx}'),
    createNodeProject('rules', 'tests/rules/*.test.ts'),
    ...['ios', 'android'].map(createAppProject),
    createAcceptanceProject('ios', `!(${SCHEDULER_TESTS})`),
    createAcceptanceProject('android', ANDROID_TESTS),
    {
      ...createAcceptanceProject('ios', `@(${SCHEDULER_TESTS})`),
      displayName: 'acceptance-scheduler',
      runner: '<rootDir>/tests/support/app/setup/serialRunner.js',
    },
  ],
};

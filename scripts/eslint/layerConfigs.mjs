/** A layer may import only from the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'config', 'constants'];
const SHARED_LAYERS = ['domain', 'locales'];
const LAYERS = [...APP_LAYERS, ...SHARED_LAYERS];

const TOOLING_PATTERN = {
  regex: '^@/(dev|tests|bench|scripts|artwork/(?!generated/))',
  message: 'Shipped code cannot import tooling or artwork source. A dev entry passes stand-ins in.',
};
const PARENT_PATTERN = {
  regex: '^\\.\\./',
  message: 'Import from another directory through the @/ alias, so that layers can be checked.',
};
const FIREBASE_PATTERN = {
  regex: '^@?firebase',
  message: 'Firebase belongs in services/firebase/ or functions/.',
};
const REACT_PATTERN = {
  regex: '^(@?react|@?expo|zustand)',
  message: 'This code also runs on the server, so it cannot import React or Expo.',
};
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by subpath. Metro bundles everything that the package root exports.',
  }),
);

function createUpwardPattern(layer, forbiddenLayers) {
  return {
    regex: `^@/(${forbiddenLayers.join('|')})/`,
    message: `${layer}/ cannot import this layer. Move the shared code down or pass it in.`,
  };
}

function createLayerConfig(layer, patterns) {
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [TOOLING_PATTERN, PARENT_PATTERN, ...patterns] },
      ],
    },
  };
}

export const layerConfigs = [
  ...LAYERS.map((layer, index) =>
    createLayerConfig(layer, [
      createUpwardPattern(layer, ['functions', ...LAYERS.slice(0, index)]),
      ...(layer === 'services' ? [] : [FIREBASE_PATTERN]),
      ...(SHARED_LAYERS.includes(layer) ? [REACT_PATTERN] : []),
    ]),
  ),
  createLayerConfig('functions', [createUpwardPattern('functions', APP_LAYERS), REACT_PATTERN]),
];

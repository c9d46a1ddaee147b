import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesRules } from './scripts/eslint/hermesRules.mjs';
import { layerConfigs } from './scripts/eslint/layerConfigs.mjs';

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const PHONE_FILES = [
  'index.tsx',
  '{app,components,config,constants,domain,hooks,locales,services,stores}/**/*.{ts,tsx}',
];

export default defineConfig(
  globalIgnores([
    '**/.expo',
    '**/.cache',
    'artwork/generated',
    'dist',
    'functions/lib',
    'test-results',
  ]),
  javascript.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{app,components,dev,hooks,services}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  { files: PHONE_FILES, ignores: TEST_FILES, rules: hermesRules },
  layerConfigs.map((config) => ({ ...config, ignores: TEST_FILES })),
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);

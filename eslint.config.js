import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** TypeScript's `lib` and React Native's types declare these, but a phone lacks all or part of them. */
const PHONE_RESTRICTED_GLOBALS = [
  ...['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly'].map((name) => ({
    name,
    message: 'Not every Hermes build has it.',
  })),
  { name: 'URL', message: "React Native's version parses and resolves URLs incorrectly." },
];
const PHONE_RESTRICTED_PROPERTIES = [
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
    message: 'Hermes implements only these.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '.cache', '.dev', 'test-results', 'app/android', 'app/ios']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: [
          'contract/tsconfig.json',
          'server/tsconfig.json',
          'app/tsconfig.json',
          'app/web/**/tsconfig.json',
          'pages/*/tsconfig.json',
          'tsconfig.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Features extend some empty interfaces by declaration merging.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      'max-lines': ['error', 300],
    },
  },
  { files: ['{app,dev/web}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['app/src/{features,shell}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour of ui/tokens.',
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal",
          message: 'On a phone, a string must be inside <Text>.',
        },
      ],
    },
  },
  {
    files: ['{app,contract}/src/**'],
    ignores: ['app/src/device/browser/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', ...PHONE_RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...PHONE_RESTRICTED_PROPERTIES],
    },
  },
  {
    files: ['app/src/device/phone/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...PHONE_RESTRICTED_PROPERTIES,
        ...[
          'saveToFileAsync',
          'saveToTemporaryFileAsync',
          'capturePhotoToFile',
          'enableFileOutput',
        ].map((property) => ({
          property,
          message: 'Media must never be written to a plain file.',
        })),
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'jest', property: 'mock', message: 'Pass a stand-in as an argument.' },
        { object: 'expect', property: 'assertions', message: 'jest-light-runner ignores it.' },
        { object: 'expect', property: 'hasAssertions', message: 'jest-light-runner ignores it.' },
        { object: 'test', property: 'failing', message: 'jest-light-runner ignores it.' },
        { object: 'test', property: 'concurrent', message: 'jest-light-runner ignores it.' },
        { object: 'test', property: 'skip' },
        { object: 'test', property: 'only' },
      ],
    },
  },
);

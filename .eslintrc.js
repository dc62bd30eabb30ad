const { readdirSync } = require('node:fs');
const path = require('node:path');

// In each list, an entry may import only the entries before it.
const LAYERS = ['utils', 'modules', 'context', 'components', 'screens'];
const BASE_MODULES = ['instruments', 'cycle', 'composition', 'playback'];

const featureModules = readdirSync(path.join(__dirname, 'src/modules')).filter(
  name => !BASE_MODULES.includes(name),
);

function createOrderZones(directory, orderedNames, laterNames = []) {
  return orderedNames.flatMap((name, index) =>
    [...orderedNames.slice(index + 1), ...laterNames].map(laterName => ({
      target: `${directory}/${name}`,
      from: `${directory}/${laterName}`,
      message: `${name} must not import ${laterName}.`,
    })),
  );
}

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['build/', 'android/', 'ios/', '!.eslintrc.js'],
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
          { name: 'react-native', importNames: ['Alert'], message: 'Use a Sheet.' },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...createOrderZones('src', LAYERS),
              ...createOrderZones('src/modules', BASE_MODULES, featureModules),
              { target: 'src', from: ['dev', 'test', 'scripts'] },
              {
                target: ['src/!(modules)/**', 'src/*.tsx', 'src/modules/!(platform)/**'],
                from: 'src/modules/platform',
                message: 'Only a phone entry point imports the platform services.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: { browser: true, node: true, es2021: true },
    },
    { files: TEST_FILES, env: { jest: true } },
  ],
};

const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const below = (target, from) => ({
  target: `./src/${target}`,
  from: from.map((layer) => `./src/${layer}`),
  message: 'Imports run one way: app and routes → features → shared, native, infrastructure.',
});

const throughIndex = (feature) => ({
  target: ['./src/app/**', './src/routes/**', `./src/features/!(${feature})/**`],
  from: `./src/features/${feature}`,
  except: ['./index.ts'],
  message: 'A feature is reached only through its index.ts.',
});

const DEVICE = '^(react|expo|zustand|@tanstack/|@/infrastructure|@/shared/(ui|hooks))';
const pure = (files, regex, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const top = ['app', 'routes', 'features'];
const lucideBarrel = { name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons/NAME.' };

module.exports = defineConfig([
  expo,
  { ignores: ['dist*/', 'android/', 'ios/', 'public/', '.expo/', '.cache/', 'test-results/'] },
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['*.js', 'scripts/**', 'plugins/**', 'targets/**', 'e2e/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // Metro takes assets, and Jest takes mocks, through require().
  {
    files: ['src/theme/fonts*', 'src/test/**', '**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [lucideBarrel] }],
      // Hermes keeps the time zone that it was launched in.
      'no-restricted-properties': [
        'error',
        ...['getHours', 'getMinutes', 'getDate', 'getDay', 'getMonth', 'getFullYear'].map((property) => ({
          property,
          message: 'Use shared/domain/day.',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            below('features', ['app', 'routes']),
            ...['engine', 'shared', 'native', 'infrastructure', 'theme', 'i18n'].map((layer) =>
              below(layer, top),
            ),
            ...readdirSync(`${__dirname}/src/features`).map(throughIndex),
            {
              target: './src/!(engine)/**',
              from: './src/engine',
              except: ['./index.ts'],
              message: 'The engine is reached only through its index.ts.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/{screens,components,ui}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...[
          ['@/infrastructure/database', 'repository'],
          ['@/shared/hooks/useStored', 'useStored'],
          ['@/shared/hooks/useWrite', 'useWrite'],
        ].map(([name, used]) => ({
          name,
          importNames: [used],
          message: "Call the feature's query or mutation hook.",
        })),
      ],
    },
  },
  pure(
    ['src/**/presentation/**'],
    DEVICE,
    'presentation/ is pure TypeScript: no React, no device, no storage.',
  ),
  pure(
    ['src/**/domain/**', 'src/engine/**'],
    `${DEVICE}|^(i18next|@/i18n|@/theme)|/presentation/`,
    'Rules are pure TypeScript: no React, no device, no storage, and no words, colours or charts.',
  ),
]);

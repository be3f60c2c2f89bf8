const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const APP = ['@/*', '**/src/*'];
const SERVER = ['@server/*', '**/server/*'];
const PROVIDER = ['@provider/*', '**/wallet-provider/*'];
const SANDBOX = ['@sandbox/*', '**/sandbox/*'];
const OUTSIDE_APP = [
  { group: [...SERVER, ...PROVIDER, ...SANDBOX, 'node:*'], message: 'The app runs on a phone.' },
  {
    group: ['@core/api/*', 'zod'],
    allowTypeImports: true,
    message: 'Import API schemas as types, so that zod stays out of the app bundle.',
  },
];
const FEATURE_INTERNALS = { group: ['@/features/*/*'], message: 'Import a feature through its index.ts.' };
const CHAIN_FAMILIES = {
  group: ['@solana/*', '@solana-program/*', '@server/chains/evm/*', '@server/chains/solana/*'],
  message: 'Only server/chains and core know a chain family.',
};

/** Forbids imports that would run against the direction in docs/architecture.md. */
const forbid = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const upward = (...group) => ({ group, message: 'Imports run one way: see docs/architecture.md.' });

module.exports = defineConfig([
  { ignores: ['dist', '.data', '.expo', 'test-results', 'ios', 'android'] },
  expo,
  {
    // tsc and the bundlers resolve every import, at a fraction of these rules' cost.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['*.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,src,core}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'Intl', 'crypto', 'localStorage'].map((name) => ({
          name,
          message: 'A phone lacks all or part of this: see docs/phones.md.',
        })),
      ],
    },
  },
  forbid(['app/**/*.tsx'], ...OUTSIDE_APP),
  forbid(['src/**/*.{ts,tsx}'], ...OUTSIDE_APP, FEATURE_INTERNALS, CHAIN_FAMILIES),
  forbid(
    ['src/{components,integrations,storage,theme,config}/**/*.{ts,tsx}'],
    ...OUTSIDE_APP,
    CHAIN_FAMILIES,
    upward('@/features/*', '**/features/*', '@/navigation/*'),
  ),
  forbid(
    ['core/**/*.ts'],
    upward(...APP, ...SERVER, ...PROVIDER, ...SANDBOX, 'node:*', 'react', 'react-native', 'expo*'),
  ),
  forbid(['server/**/*.ts'], upward(...APP, ...PROVIDER, ...SANDBOX), CHAIN_FAMILIES),
  forbid(['server/chains/**/*.ts'], upward(...APP, ...PROVIDER, ...SANDBOX)),
  forbid(['wallet-provider/**/*.ts'], upward(...APP, ...SERVER, ...SANDBOX)),
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'src/screens', 'src/state', 'src/storage', 'src/presets', 'src/patch'];

const importZones = [
  {
    target: ['index.tsx', 'plugin.tsx', 'app', 'src', 'modules', 'plugins'],
    from: TOOLING_DIRECTORIES,
  },
  {
    target: ['src/components', 'src/layout', 'src/theme', 'src/utils'],
    from: ['app', 'src/screens', 'src/state'],
  },
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
];

module.exports = defineConfig([
  { ignores: ['build/', 'dist/', 'ios/', 'dev/dist/', 'dev/public/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
]);

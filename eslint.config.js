const { defineConfig, globalIgnores } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const prettier = require('eslint-config-prettier/flat')

const noTooling = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|bench)(/|$)',
  message: 'The app must work with dev/, test/ and bench/ deleted.',
}

const noInterface = {
  regex:
    '^(react|expo|uniwind|@react-|@expo|@shopify/|@backpackapp-io/|zustand$|zustand/react)|^(@/|(\\.\\./)+)(components|screens|(lib/)?phone)(/|$)',
  message: 'A background tap loads this file, so it may import no UI.',
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', '**/uniwind-types.d.ts']),
  expo,
  prettier,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    ignores: ['dev/**', 'test/**', 'bench/**', 'vitest.config.mts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [noTooling] }],
      // Speakers' metadata can carry account tokens, so nothing is logged.
      'no-console': 'error',
    },
  },
  {
    files: [
      'constants/**',
      'lib/*.ts',
      'lib/{speakers,control,stores,appearance,widget,network,art}/**',
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [noTooling, noInterface] },
      ],
    },
  },
])

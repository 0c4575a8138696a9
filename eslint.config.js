import reactNativeConfig from '@react-native/eslint-config/flat';

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const WORKSPACE_IMPORTS = {
  regex:
    '^(@ramal/(server|back-office)|(\\.\\./)+(core|server|back-office|src)/)',
  message: 'The app, server and back office share code only via @ramal/core.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  message: 'Import per file: Metro bundles the whole barrel.',
  allowTypeImports: true,
};
const NODE_IMPORTS = {
  regex: '^node:',
  message: 'This code also runs on the phone, which has no Node modules.',
};

function restrictImports(files, extraPatterns) {
  const patterns = [DEVELOPMENT_IMPORTS, WORKSPACE_IMPORTS, ...extraPatterns];
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/build/', 'dev/.local/', 'test-results/'] },
  ...reactNativeConfig,
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['server/src/**', 'back-office/src/**'], []),
  restrictImports(
    ['index.js', 'App.tsx', 'src/**', 'core/src/**'],
    [BARREL_IMPORTS, NODE_IMPORTS],
  ),
];

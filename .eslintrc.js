module.exports = {
  root: true,
  ignorePatterns: [
    'build/',
    'generated/',
    'server/',
    'vendor/',
    'ios/',
    'android/',
  ],
  extends: ['@react-native', './eslint-import-rules.js'],
  rules: {
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/recommended'],
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
      rules: {
        'react-native/no-raw-text': [
          'error',
          { skip: ['SvgText', 'TSpan', 'NativeText'] },
        ],
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/naming-convention': [
          'error',
          { selector: 'typeLike', format: ['PascalCase'] },
          {
            selector: 'variable',
            types: ['boolean'],
            format: ['PascalCase'],
            prefix: ['is', 'has', 'should'],
          },
          // Record fields such as `correct` and `bookmarked` keep their API names.
          {
            selector: 'variable',
            types: ['boolean'],
            modifiers: ['destructured'],
            format: null,
          },
        ],
      },
    },
  ],
};

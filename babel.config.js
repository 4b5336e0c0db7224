module.exports = {
  presets: [
    [
      'babel-preset-expo',
      {
        // By default the compiler hoists callbacks out of worklets, which crashes on a phone, and
        // removes the `useCallback` calls that keep animated reactions stable.
        'react-compiler': {
          enableReanimatedCheck: false,
          environment: { enableFunctionOutlining: false },
        },
      },
    ],
  ],
  overrides: [
    {
      test: (filename) => filename?.endsWith('app-root.tsx') ?? false,
      env: { test: { plugins: [`${__dirname}/tests/support/require-context-plugin.js`] } },
    },
  ],
};

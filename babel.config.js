module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (filename) => filename?.endsWith('app-root.tsx') ?? false,
      env: { test: { plugins: ['./tests/support/require-context-plugin.js'] } },
    },
  ],
};

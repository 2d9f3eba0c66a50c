/** The app uses a small part of these two, so its tests compile only what they load. */
const loadedOnUse = {
  test: (file = '') => /node_modules.react-native-(reanimated|gesture-handler)/.test(file),
  env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Metro understands `import()`, and Jest does not.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    overrides: [loadedOnUse],
  };
};

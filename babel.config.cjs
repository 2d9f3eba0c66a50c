module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Metro understands `import()`, and Jest does not.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};

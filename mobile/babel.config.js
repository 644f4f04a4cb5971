module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` is not available.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});

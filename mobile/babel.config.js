module.exports = {
  presets: [
    // zustand's ES module build reads import.meta.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};

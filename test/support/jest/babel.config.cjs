// Each of these packages loads hundreds of modules through its index, and a test uses few of them.
const LAZY_PACKAGE_PATTERN = /node_modules.(react-native-reanimated|@react-navigation|@shopify)/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: LAZY_PACKAGE_PATTERN,
      // The Reanimated mock runs no worklets.
      presets: [['babel-preset-expo', { lazyImports: () => true, reanimated: false }]],
    },
  ],
};

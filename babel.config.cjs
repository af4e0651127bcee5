const PRESET = 'module:@react-native/babel-preset';

const FOR_JEST = [
  // Metro handles import() itself; Jest needs it turned into require().
  { plugins: ['@babel/plugin-transform-dynamic-import'] },
  // As under Metro, a part of a library loads when it is first used. Most never are.
  {
    test: /node_modules/,
    presets: [[PRESET, { lazyImportExportTransform: () => true }]],
  },
];

module.exports = api => ({
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  overrides: api.env('test') ? FOR_JEST : [],
});

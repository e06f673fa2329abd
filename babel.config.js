module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl ships class static blocks, which Hermes cannot parse.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};

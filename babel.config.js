const {SETTING_NAMES} = require('./scripts/buildSettings');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // Tests choose the settings as they run.
    !api.env('test') && [
      'transform-inline-environment-variables',
      {include: SETTING_NAMES},
    ],
    'react-native-worklets/plugin',
  ].filter(Boolean),
});

const { checkReleaseSettings, SETTINGS, settingsKey } = require('./buildSettings');

module.exports = api => {
  api.cache.using(settingsKey);
  const isRelease = api.env('production');
  if (isRelease) checkReleaseSettings();

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // Tests set these as they run.
      !api.env('test') && ['transform-inline-environment-variables', { include: SETTINGS }],
      // Metro shakes no trees, so this imports only the parts of Paper that are used.
      isRelease && 'react-native-paper/babel',
      // Reanimated requires this one to be last.
      'react-native-worklets/plugin',
    ].filter(Boolean),
  };
};

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** An import holds the old and the new data at once, which Android's default of 6 MB may not fit. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '16',
    );
    return mod;
  });

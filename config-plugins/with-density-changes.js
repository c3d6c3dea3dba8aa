const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The two displays of a foldable can differ in density, which by default restarts the activity. */
module.exports = function withDensityChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const handledChanges = new Set([...attributes['android:configChanges'].split('|'), 'density']);
    attributes['android:configChanges'] = [...handledChanges].join('|');
    return modConfig;
  });
};

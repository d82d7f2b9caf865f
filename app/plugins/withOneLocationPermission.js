const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Google Play refuses a permission that is declared twice. ble-plx's plugin declares location again, and so does
 * RxAndroidBle, which Gradle merges in. Plugins change the manifest last to first, so this is listed before ble-plx's.
 */
module.exports = (config) =>
  withAndroidManifest(config, (changed) => {
    for (const permission of changed.modResults.manifest['uses-permission-sdk-23']) {
      const name = permission.$['android:name'];
      if (name.endsWith('_LOCATION')) permission.$ = { 'android:name': name, 'tools:node': 'remove' };
    }
    return changed;
  });

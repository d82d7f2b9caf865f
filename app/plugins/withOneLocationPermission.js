const { withAndroidManifest } = require('expo/config-plugins');

const SINCE_ANDROID_6 = 'uses-permission-sdk-23';

/**
 * ble-plx's plugin declares location again, up to Android 11 only, and Google Play refuses a permission with two limits.
 * Plugins change the manifest last to first, so this is listed before that one.
 */
module.exports = (config) =>
  withAndroidManifest(config, (changed) => {
    const { manifest } = changed.modResults;
    manifest[SINCE_ANDROID_6] = manifest[SINCE_ANDROID_6].filter(({ $ }) => !$['android:name'].endsWith('_LOCATION'));
    return changed;
  });

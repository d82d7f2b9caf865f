const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Since Android 14 a foreground service must declare its type, and the library's own manifest gives none. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const ours = {
      'android:name': SERVICE,
      'android:foregroundServiceType': 'connectedDevice',
      'android:exported': 'false',
    };
    application.service = [...others, { $: ours }];
    return manifest;
  });

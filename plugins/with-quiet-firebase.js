const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const SWITCHES = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

/**
 * Firebase would contact Google at each start, even for users who never set an alarm.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withQuietFirebase(config) {
  return withAndroidManifest(config, (manifest) => {
    const application = getMainApplicationOrThrow(manifest.modResults);
    for (const name of SWITCHES) addMetaDataItemToMainApplication(application, name, 'false');
    return manifest;
  });
};

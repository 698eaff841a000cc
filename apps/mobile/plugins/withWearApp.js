const { AndroidConfig, withGradleProperties, withSettingsGradle } = require('expo/config-plugins');

const INCLUDE_STATEMENTS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`;

/** Google Play requires different version codes for the phone and the watch. */
const WEAR_VERSION_CODE_OFFSET = 1_000_000;

function includeWearModule(config) {
  if (!config.modResults.contents.includes("':wear'")) {
    config.modResults.contents += INCLUDE_STATEMENTS;
  }
  return config;
}

function setWearProperties(config) {
  const properties = {
    'traccia.applicationId': config.android.package,
    'traccia.versionName': config.version,
    'traccia.wearVersionCode': String(WEAR_VERSION_CODE_OFFSET + (config.android.versionCode ?? 1)),
  };
  for (const [name, value] of Object.entries(properties)) {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      name,
      value,
    );
  }
  return config;
}

/**
 * Adds the Wear OS app in `wear/` to the Gradle project, with the phone app's id and version.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWearApp(config) {
  return withGradleProperties(withSettingsGradle(config, includeWearModule), setWearProperties);
};

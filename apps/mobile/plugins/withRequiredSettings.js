const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function createAssertion(settingNames) {
  return (config) => {
    const missingNames = settingNames.filter((name) => !process.env[name]);
    if (missingNames.length > 0) {
      throw new Error(`Set ${missingNames.join(' and ')} in the environment or in .env.`);
    }
    return config;
  };
}

/**
 * Fails the prebuild of a platform that lacks one of its environment variables. Without a Google
 * Maps key the app would build, and then crash on its first map.
 * @type {import('expo/config-plugins').ConfigPlugin<{ ios: string[], android: string[] }>}
 */
module.exports = function withRequiredSettings(config, { ios, android }) {
  return withAndroidManifest(withInfoPlist(config, createAssertion(ios)), createAssertion(android));
};

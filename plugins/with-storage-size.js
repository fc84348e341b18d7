const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const STORAGE_SIZE_MB = 200;

/**
 * Raises AsyncStorage's 6 MB total on Android.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withStorageSize(config) {
	return withGradleProperties(config, (gradleConfig) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(STORAGE_SIZE_MB),
		);
		return gradleConfig;
	});
};

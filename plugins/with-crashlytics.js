const { withPlugins, withPodfile } = require("expo/config-plugins");

const DISABLE_SPM = "$RNFirebaseDisableSPM = true";

/** Firebase's Swift packages cannot be linked statically, so it is installed as pods. */
function withFirebasePods(config) {
	return withPodfile(config, (podfileConfig) => {
		const { modResults } = podfileConfig;
		if (!modResults.contents.includes(DISABLE_SPM)) modResults.contents = `${DISABLE_SPM}\n${modResults.contents}`;
		return podfileConfig;
	});
}

/** Firebase is always linked. Its own plugins fail without a configuration file, so they apply only with one. */
module.exports = function withCrashlytics(config) {
	return withPlugins(config, [
		withFirebasePods,
		// On Android, Expo itself applies the Google services file.
		...(config.ios.googleServicesFile ? ["@react-native-firebase/app"] : []),
		...(config.android.googleServicesFile ? ["@react-native-firebase/crashlytics"] : []),
	]);
};

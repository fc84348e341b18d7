const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_ATTRIBUTES = {
	"io.wazo.callkeep.VoiceConnectionService": {
		"android:label": "@string/app_name",
		// CallKeep starts the service with every declared type, so "camera" would make it fail
		// for a user who denied the camera. Picture-in-picture keeps the camera without it.
		"android:foregroundServiceType": "phoneCall|microphone",
	},
	"io.wazo.callkeep.RNCallKeepBackgroundMessagingService": { "android:exported": "false" },
};

/**
 * Corrects the Android services that the CallKeep plugin declares. Mods run last to first, so list it before that plugin.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withCallService(config) {
	const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, [
		"android.permission.FOREGROUND_SERVICE_PHONE_CALL",
		"android.permission.FOREGROUND_SERVICE_MICROPHONE",
	]);
	return withAndroidManifest(configWithPermissions, (manifestConfig) => {
		const { service: services = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
		for (const [name, attributes] of Object.entries(SERVICE_ATTRIBUTES)) {
			const service = services.find(({ $ }) => $["android:name"] === name);
			if (!service) throw new Error(`AndroidManifest.xml has no service with android:name="${name}"`);
			Object.assign(service.$, attributes);
		}
		return manifestConfig;
	});
};

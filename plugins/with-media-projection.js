const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withDangerousMod, withMainApplication, withPlugins } = require("expo/config-plugins");

const ON_CREATE_CALL = "super.onCreate()";
const ENABLE_SERVICE = "com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true";
/** expo-notifications generates `notification_icon`. */
const ICON_ALIAS = `<bitmap xmlns:android="http://schemas.android.com/apk/res/android" android:src="@drawable/notification_icon" />\n`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withProjectionService(config) {
	return withMainApplication(config, (applicationConfig) => {
		const { contents } = applicationConfig.modResults;
		if (contents.includes(ENABLE_SERVICE)) return applicationConfig;
		if (!contents.includes(ON_CREATE_CALL)) throw new Error(`MainApplication.kt does not call ${ON_CREATE_CALL}`);
		applicationConfig.modResults.contents = contents.replace(ON_CREATE_CALL, `$&\n    ${ENABLE_SERVICE}`);
		return applicationConfig;
	});
}

/**
 * react-native-webrtc looks its notification's icon up by the name `ic_notification`.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withNotificationIcon(config) {
	return withDangerousMod(config, [
		"android",
		(projectConfig) => {
			const directory = join(projectConfig.modRequest.platformProjectRoot, "app/src/main/res/drawable");
			mkdirSync(directory, { recursive: true });
			writeFileSync(join(directory, "ic_notification.xml"), ICON_ALIAS);
			return projectConfig;
		},
	]);
}

/**
 * Android captures the screen only while a foreground service of type mediaProjection runs.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withMediaProjection(config) {
	return withPlugins(config, [
		[AndroidConfig.Permissions.withPermissions, ["android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION"]],
		withProjectionService,
		withNotificationIcon,
	]);
};

const { readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { withAppDelegate, withDangerousMod, withInfoPlist, withPlugins } = require("expo/config-plugins");

const LAUNCH_METHOD_START = /didFinishLaunchingWithOptions launchOptions:[^{]+\{\n/;
const HEADER_IMPORTS = `
#import <RNCallKeep/RNCallKeep.h>
#import <RNVoipPushNotification/RNVoipPushNotificationManager.h>
#import "WebRTCModuleOptions.h"
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withPushKitDelegate(config) {
	return withAppDelegate(config, (delegateConfig) => {
		const { contents } = delegateConfig.modResults;
		if (contents.includes("PKPushRegistryDelegate")) return delegateConfig;
		if (!LAUNCH_METHOD_START.test(contents)) throw new Error("AppDelegate.swift has no didFinishLaunchingWithOptions");
		delegateConfig.modResults.contents = [
			"import PushKit\n",
			contents.replace(LAUNCH_METHOD_START, "$&    setUpCalls()\n"),
			readFileSync(join(__dirname, "voip-push/app-delegate-extension.swift"), "utf8"),
		].join("");
		return delegateConfig;
	});
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withBridgingImports(config) {
	return withDangerousMod(config, [
		"ios",
		(projectConfig) => {
			const { platformProjectRoot, projectName } = projectConfig.modRequest;
			const headerPath = join(platformProjectRoot, projectName, `${projectName}-Bridging-Header.h`);
			const header = readFileSync(headerPath, "utf8");
			if (!header.includes(HEADER_IMPORTS)) writeFileSync(headerPath, header + HEADER_IMPORTS);
			return projectConfig;
		},
	]);
}

/**
 * Sound and picture-in-picture continue in the background only with the audio mode.
 * expo-task-manager adds the fetch mode, which no task uses.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withBackgroundModes(config) {
	return withInfoPlist(config, (plistConfig) => {
		const { UIBackgroundModes = [] } = plistConfig.modResults;
		const modes = new Set([...UIBackgroundModes, "audio", "voip"]);
		modes.delete("fetch");
		plistConfig.modResults.UIBackgroundModes = [...modes];
		return plistConfig;
	});
}

/**
 * Makes a VoIP push ring through CallKit without waiting for JavaScript.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withVoipPush(config) {
	return withPlugins(config, [withPushKitDelegate, withBridgingImports, withBackgroundModes]);
};

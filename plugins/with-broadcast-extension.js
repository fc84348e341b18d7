const { cpSync } = require("node:fs");
const { join } = require("node:path");
const { withEntitlementsPlist, withInfoPlist, withPlugins, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "ScreenShare";
const SOURCE_FILE_NAMES = ["SampleHandler.swift", "FrameSocket.swift"];
const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @param {import("expo/config").ExpoConfig} config */
function getIdentifiers({ ios }) {
	return { appGroupId: `group.${ios.bundleIdentifier}`, extensionId: `${ios.bundleIdentifier}.screen-share` };
}

/**
 * The app and the extension exchange frames over a socket in their shared container.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withAppGroup(config) {
	return withEntitlementsPlist(config, (plistConfig) => {
		const groupIds = plistConfig.modResults[APP_GROUPS_KEY] ?? [];
		plistConfig.modResults[APP_GROUPS_KEY] = [...new Set([...groupIds, getIdentifiers(config).appGroupId])];
		return plistConfig;
	});
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withWebRtcKeys(config) {
	const { appGroupId, extensionId } = getIdentifiers(config);
	return withInfoPlist(config, (plistConfig) => {
		Object.assign(plistConfig.modResults, {
			RTCAppGroupIdentifier: appGroupId,
			RTCScreenSharingExtension: extensionId,
		});
		return plistConfig;
	});
}

/** The extension's versions must equal the app's. */
function getBuildSettings(config, project) {
	return {
		APP_GROUP_ID: `"${getIdentifiers(config).appGroupId}"`,
		CODE_SIGN_ENTITLEMENTS: `${TARGET_NAME}/${TARGET_NAME}.entitlements`,
		CURRENT_PROJECT_VERSION: config.ios.buildNumber ?? "1",
		IPHONEOS_DEPLOYMENT_TARGET: project.getBuildProperty("IPHONEOS_DEPLOYMENT_TARGET"),
		MARKETING_VERSION: config.version,
		SWIFT_VERSION: "5.0",
		TARGETED_DEVICE_FAMILY: '"1,2"',
		...(config.ios.appleTeamId && { DEVELOPMENT_TEAM: config.ios.appleTeamId }),
	};
}

/** `addTarget` appends the embed phase. After a script that reads the app's Info.plist, it forms a dependency cycle. */
function moveEmbedPhaseBeforeScripts(project) {
	const { buildPhases } = project.getFirstTarget().firstTarget;
	const embedPhase = buildPhases.pop();
	buildPhases.splice(buildPhases.findIndex(({ comment }) => comment === "Resources") + 1, 0, embedPhase);
}

function addExtensionTarget(config, project) {
	// `addTarget` makes the app depend on the new target only if these sections exist.
	project.hash.project.objects.PBXTargetDependency ??= {};
	project.hash.project.objects.PBXContainerItemProxy ??= {};
	const target = project.addTarget(TARGET_NAME, "app_extension", TARGET_NAME, getIdentifiers(config).extensionId);
	moveEmbedPhaseBeforeScripts(project);
	const group = project.addPbxGroup(SOURCE_FILE_NAMES, TARGET_NAME, TARGET_NAME);
	project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
	project.addBuildPhase(SOURCE_FILE_NAMES, "PBXSourcesBuildPhase", "Sources", target.uuid);

	const configurationList = project.pbxXCConfigurationList()[target.pbxNativeTarget.buildConfigurationList];
	for (const { value: configurationId } of configurationList.buildConfigurations) {
		const { buildSettings } = project.pbxXCBuildConfigurationSection()[configurationId];
		Object.assign(buildSettings, getBuildSettings(config, project));
	}
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withExtensionTarget(config) {
	return withXcodeProject(config, (projectConfig) => {
		const { modResults: project, modRequest } = projectConfig;
		cpSync(join(__dirname, "broadcast-extension"), join(modRequest.platformProjectRoot, TARGET_NAME), {
			recursive: true,
		});
		if (!project.pbxGroupByName(TARGET_NAME)) addExtensionTarget(config, project);
		return projectConfig;
	});
}

/**
 * Adds the Broadcast Upload Extension through which iOS shares the whole screen.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBroadcastExtension(config) {
	return withPlugins(config, [withAppGroup, withWebRtcKeys, withExtensionTarget]);
};

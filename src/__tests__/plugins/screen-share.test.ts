import { readFileSync } from "node:fs";
import { setUpPrebuild } from "../support/prebuild";

const readGeneratedFile = setUpPrebuild();

function readLibraryFile(name) {
	return readFileSync(`node_modules/react-native-webrtc/ios/RCTWebRTC/${name}`, "utf8");
}

describe("the iOS project", () => {
	it.each([
		["compiles the extension", /isa = PBXSourcesBuildPhase;[^}]+SampleHandler\.swift[^}]+FrameSocket\.swift/],
		["embeds the extension", /isa = PBXCopyFilesBuildPhase;[^}]+ScreenShare\.appex[^}]+dstSubfolderSpec = 13/],
		["embeds it before any script that reads Info.plist", /Resources \*\/,\s+\w+ \/\* Copy Files/],
		["builds the extension before the app", /isa = PBXTargetDependency;\s+target = \w+ \/\* "?ScreenShare/],
		["identifies the extension", /PRODUCT_BUNDLE_IDENTIFIER = "app\.tern\.messenger\.screen-share"/],
		["gives the extension the app group", /APP_GROUP_ID = "group\.app\.tern\.messenger"/],
	])("%s", (_name, pattern) => {
		expect(readGeneratedFile("ios/Tern.xcodeproj/project.pbxproj")).toMatch(pattern);
	});

	it.each([
		["Info.plist", "RTCScreenSharingExtension", "app.tern.messenger.screen-share"],
		["Info.plist", "RTCAppGroupIdentifier", "group.app.tern.messenger"],
		["Tern.entitlements", "com.apple.security.application-groups", "group.app.tern.messenger"],
	])("has in %s the key %s", (fileName, key, value) => {
		expect(readGeneratedFile(`ios/Tern/${fileName}`)).toMatch(
			new RegExp(`${key}</key>\\s+(<array>\\s+)?<string>${value}<`),
		);
	});

	it("sends frames to the socket, and with the headers, that react-native-webrtc reads", () => {
		const [socketName] = readLibraryFile("ScreenCaptureController.m").match(/(?<=SocketFD = @)"\w+"/);
		const headerNames = readLibraryFile("ScreenCapturer.m").match(/(?<=CFStringRef\) @")[\w-]+/g);
		const source = readGeneratedFile("ios/ScreenShare/FrameSocket.swift");
		expect([socketName, ...headerNames].filter((name) => !source.includes(name))).toEqual([]);
	});
});

it.each([
	["AndroidManifest.xml", "android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION"],
	["java/app/tern/messenger/MainApplication.kt", "enableMediaProjectionService = true"],
	["res/drawable/ic_notification.xml", "@drawable/notification_icon"],
	["res/drawable-mdpi/notification_icon.png", "PNG"],
])("the Android project's %s has %s", (path, expectedText) => {
	expect(readGeneratedFile(`android/app/src/main/${path}`)).toContain(expectedText);
});

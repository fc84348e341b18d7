import { readFileSync } from "node:fs";
import { uniq, without } from "es-toolkit";
import { setUpPrebuild } from "../support/prebuild";

const readGeneratedFile = setUpPrebuild();

describe("the iOS project", () => {
	it("installs Firebase as pods", () => {
		expect(readGeneratedFile("ios/Podfile")).toContain("$RNFirebaseDisableSPM = true");
	});

	it("sets CallKeep up before React Native starts", () => {
		expect(readGeneratedFile("ios/Tern/AppDelegate.swift")).toMatch(
			/-> Bool \{\n\s+setUpCalls\(\)\n.+startReactNative/s,
		);
	});

	it("reports a VoIP push to CallKit natively", () => {
		expect(readGeneratedFile("ios/Tern/AppDelegate.swift")).toMatch(
			/didReceiveIncomingPushWith.+RNCallKeep\.reportNewIncomingCall.+withCompletionHandler: completion/s,
		);
	});

	it.each(["RNCallKeep.h", "RNVoipPushNotificationManager.h"])("exposes %s to Swift", (header) => {
		expect(readGeneratedFile("ios/Tern/Tern-Bridging-Header.h")).toContain(`/${header}>`);
	});

	it("bundles the ringback tone", () => {
		expect(readGeneratedFile("ios/Tern.xcodeproj/project.pbxproj")).toContain(
			"incallmanager_ringback.mp3 in Resources",
		);
	});

	it("has only the background modes that calls and pushes need", () => {
		const [modes] = readGeneratedFile("ios/Tern/Info.plist").match(/UIBackgroundModes.+?<\/array>/s);
		expect(modes.match(/(?<=<string>)[^<]+/g).sort()).toEqual(["audio", "remote-notification", "voip"]);
	});

	it("has a Spanish text for every permission of a release build", () => {
		const listKeys = (path) => readGeneratedFile(path).match(/NS\w+UsageDescription/g);
		// A release build strips the development launcher's local network text.
		const expectedKeys = without(listKeys("ios/Tern/Info.plist"), "NSLocalNetworkUsageDescription");
		expect(listKeys("ios/Tern/Supporting/es.lproj/InfoPlist.strings").sort()).toEqual(expectedKeys.sort());
	});
});

describe("the Android project", () => {
	function findElement(name) {
		const elements = readGeneratedFile("android/app/src/main/AndroidManifest.xml").match(/<[^>]+>/g);
		return elements.find((element) => element.includes(`android:name="${name}"`));
	}

	it.each(["FOREGROUND_SERVICE_PHONE_CALL", "FOREGROUND_SERVICE_MICROPHONE", "CAMERA", "RECORD_AUDIO"])(
		"declares the permission %s",
		(name) => {
			expect(findElement(`android.permission.${name}`)).toBe(
				`<uses-permission android:name="android.permission.${name}"/>`,
			);
		},
	);

	it.each([
		["io.wazo.callkeep.VoiceConnectionService", 'android:label="@string/app_name"'],
		["io.wazo.callkeep.VoiceConnectionService", 'android:foregroundServiceType="phoneCall|microphone"'],
		["io.wazo.callkeep.RNCallKeepBackgroundMessagingService", 'android:exported="false"'],
		[".MainActivity", 'android:supportsPictureInPicture="true"'],
	])("gives %s the attribute %s", (name, attribute) => {
		expect(findElement(name)).toContain(attribute);
	});

	it("resumes rendering when the activity pauses into picture-in-picture", () => {
		expect(readGeneratedFile("android/app/src/main/java/app/tern/messenger/MainActivity.kt")).toMatch(
			/import .+UIManagerHelper.+class MainActivity.+super\.onPause\(\)\s+resumeRendererIfVisible\(\)/s,
		);
	});

	it("exports each CallKeep method once, as the New Architecture requires", () => {
		const path = "node_modules/react-native-callkeep/android/src/main/java/io/wazo/callkeep/RNCallKeepModule.java";
		const methodNames = readFileSync(path, "utf8").match(/(?<=@ReactMethod\s+public \w+ )\w+/g);
		expect(methodNames).toEqual(uniq(methodNames));
	});
});

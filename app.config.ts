import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.tern.messenger";
const FACE_ID_PERMISSION = "Tern uses Face ID to unlock your chats.";

const config: ExpoConfig = {
	name: "Tern",
	slug: "tern",
	scheme: "tern",
	version: "0.1.0",
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	locales: { es: "./locales/es/native.json" },
	icon: "./assets/icon.png",
	ios: { bundleIdentifier: APPLICATION_ID, googleServicesFile: process.env.GOOGLE_SERVICES_PLIST },
	android: {
		package: APPLICATION_ID,
		// Without this file, Android has no push token.
		googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon-foreground.png",
			monochromeImage: "./assets/adaptive-icon-foreground.png",
			backgroundImage: "./assets/adaptive-icon-background.png",
		},
		// A backup cannot carry the keystore key that decrypts the stores.
		allowBackup: false,
		blockedPermissions: [
			"android.permission.WRITE_CONTACTS",
			"android.permission.READ_MEDIA_IMAGES",
			"android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
			"android.permission.SYSTEM_ALERT_WINDOW",
			// The call service requires this of the system. The app itself cannot hold it.
			"android.permission.BIND_TELECOM_CONNECTION_SERVICE",
		],
	},
	plugins: [
		["expo-router", { sitemap: false }],
		"./plugins/with-call-service",
		"./plugins/with-voip-push",
		"@config-plugins/react-native-callkeep",
		"@config-plugins/react-native-webrtc",
		["expo-pip", {}],
		"./plugins/with-picture-in-picture",
		["expo-asset", { assets: ["./assets/sounds/incallmanager_ringback.mp3"] }],
		"expo-font",
		"expo-iap",
		["expo-localization", { supportedLocales: ["en", "es"] }],
		["expo-local-authentication", { faceIDPermission: FACE_ID_PERMISSION }],
		["expo-build-properties", { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } }],
		"./plugins/with-crashlytics",
		[
			"expo-audio",
			{
				microphonePermission: "Tern uses the microphone for voice messages, videos, calls and talking to Juno.",
				enableBackgroundPlayback: false,
			},
		],
		[
			"expo-image-picker",
			{
				cameraPermission: "Tern uses the camera for photos, videos and video calls.",
				photosPermission: "Tern sends only the photos and videos you choose.",
			},
		],
		[
			"expo-media-library",
			{ savePhotosPermission: "Tern adds the photos and videos you choose to save.", granularPermissions: [] },
		],
		["expo-speech-recognition", { speechRecognitionPermission: "Tern turns what you say to Juno into text." }],
		[
			"expo-calendar",
			{
				calendarPermission: "Tern shows your events in the planner and adds your tasks to your calendar.",
				remindersPermission: false,
			},
		],
		[
			"expo-notifications",
			{ icon: "./assets/splash.png", color: "#07707F", enableBackgroundRemoteNotifications: true },
		],
		["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: FACE_ID_PERMISSION }],
		["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 140, backgroundColor: "#06172F" }],
		[
			"expo-contacts",
			{ contactsPermission: "Tern checks your contacts' phone numbers to find people you know. It doesn't keep them." },
		],
		"./plugins/with-storage-size",
		"./plugins/with-broadcast-extension",
		"./plugins/with-media-projection",
	],
	experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

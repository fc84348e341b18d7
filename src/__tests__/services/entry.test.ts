import { AppRegistry, NativeModules, Platform } from "react-native";
import { createNativeModule } from "../support/native-module";

// It needs a running Metro server.
jest.mock("@expo/metro-runtime", () => ({}));

// Every adapter and the JavaScript of its library load here. Only the native modules are replaced.
const expoCore = jest.requireMock("expo-modules-core");
expoCore.requireNativeModule = (name) =>
	name === "ExpoGo" ? null : createNativeModule(expoCore.requireOptionalNativeModule(name) ?? {});

Object.assign(NativeModules, {
	InCallManager: createNativeModule(),
	NativeRNFBTurboApp: createNativeModule({ getConstants: () => ({ NATIVE_FIREBASE_APPS: [] }) }),
	RNCallKeep: createNativeModule({ getInitialEvents: async () => [] }),
	RNCDatePicker: createNativeModule(),
	RNCMaterialDatePicker: createNativeModule(),
	RNCMaterialTimePicker: createNativeModule(),
	RNCTimePicker: createNativeModule(),
	RNVoipPushNotificationManager: Platform.OS === "ios" ? createNativeModule() : undefined,
	WebRTCModule: createNativeModule(),
});

it("the production entry starts in a build without Firebase files", () => {
	process.env.EXPO_PUBLIC_API_URL = "http://127.0.0.1";
	const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
	require("@/index");
	expect(registerComponent).toHaveBeenCalledWith("main", expect.any(Function));
});

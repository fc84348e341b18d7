import { AppRegistry, NativeModules, Platform } from "react-native";
import { createNativeModule } from "../support/native-module";

// Every adapter and the JavaScript of its library load here. Only the native modules are replaced.
jest.mock("expo", () => {
	const expo = jest.requireActual("expo");
	const { createNativeModule } = require("../support/native-module");
	return { ...expo, requireNativeModule: () => createNativeModule() };
});

Object.assign(NativeModules, {
	InCallManager: createNativeModule(),
	RNCallKeep: createNativeModule({ getInitialEvents: async () => [] }),
	RNVoipPushNotificationManager: Platform.OS === "ios" ? createNativeModule() : undefined,
	WebRTCModule: createNativeModule(),
});

it("the production entry registers the app", () => {
	process.env.EXPO_PUBLIC_API_URL = "http://127.0.0.1";
	const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
	require("@/index");
	expect(registerComponent).toHaveBeenCalledWith("main", expect.any(Function));
});

import { MAX_DEVICE_NAME_LENGTH } from "@tern/protocol/auth";
import { compact } from "es-toolkit/array/compact";
import Constants from "expo-constants";
import * as Device from "expo-device";
import { Platform } from "react-native";

/** Such as "Pixel 9 · Android 16". Not the name that the owner gave the phone, which is personal. */
export function getDeviceName(): string {
	// Some Android phones report a build fingerprint as `osName`.
	const osName = Platform.OS === "android" ? "Android" : Device.osName;
	const systemName = compact([osName, Device.osVersion]).join(" ");
	return compact([Device.modelName, systemName]).join(" · ").slice(0, MAX_DEVICE_NAME_LENGTH);
}

export function getAppVersion(): string | undefined {
	return Constants.expoConfig?.version;
}

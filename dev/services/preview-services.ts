import AsyncStorage from "@react-native-async-storage/async-storage";
import { Alert, Platform } from "react-native";
import type { Services } from "@/src/services/types";
import { createBrowserCallServices } from "./browser-calls/browser-call-services";
import { popupAuthBrowserService } from "./fake-auth-browser";
import type { FakeDevice } from "./fake-device";
import { createFakeServices } from "./fake-services";
import { createFakeStorage } from "./fake-storage";
import { createPreviewMediaServices } from "./preview-media";
import { createPreviewPushService } from "./preview-push";

/** Session storage makes each tab a separate device. */
function createBrowserDevice(): FakeDevice {
	return { storage: createFakeStorage(sessionStorage), askUser: async (question) => confirm(question) };
}

export function createPhoneDevice(): FakeDevice {
	return {
		storage: AsyncStorage,
		askUser: (question) =>
			new Promise((resolve) => {
				Alert.alert(question, undefined, [
					{ text: "No", onPress: () => resolve(false) },
					{ text: "Yes", onPress: () => resolve(true) },
				]);
			}),
	};
}

export function createPreviewServices(apiUrl: string): Services {
	const device = Platform.OS === "web" ? createBrowserDevice() : createPhoneDevice();
	return {
		...createFakeServices(apiUrl, device),
		...(Platform.OS === "web" && createBrowserCallServices(device)),
		...createPreviewMediaServices(device),
		...(Platform.OS === "web" && { authBrowser: popupAuthBrowserService }),
		push: createPreviewPushService(apiUrl, device),
	};
}

import { nativeAppStateService } from "./app-state/native";
import { createNativeCallServices } from "./call-services/native";
import { nativeContactsService } from "./contacts/native";
import { nativeDateTimePickerService } from "./date-time-picker/native";
import { nativeNetworkService } from "./network/native";
import { createNativePushService } from "./push/native";
import { nativeSpeechRecognitionService } from "./speech-recognition/native";
import { nativeSpeechSynthesisService } from "./speech-synthesis/native";
import { nativeSecureStorage, nativeStorage } from "./storage/native";
import { nativeSystemService } from "./system/native";
import type { Services } from "./types";

export function createNativeServices(apiUrl: string): Services {
	return {
		...createNativeCallServices(),
		apiUrl,
		appState: nativeAppStateService,
		contacts: nativeContactsService,
		dateTimePicker: nativeDateTimePickerService,
		network: nativeNetworkService,
		push: createNativePushService(),
		secureStorage: nativeSecureStorage,
		speechRecognition: nativeSpeechRecognitionService,
		speechSynthesis: nativeSpeechSynthesisService,
		storage: nativeStorage,
		system: nativeSystemService,
	};
}

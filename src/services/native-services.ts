import { nativeAppLockService } from "./app-lock/native";
import { nativeAppStateService } from "./app-state/native";
import { nativeAudioPlayerService } from "./audio-player/native";
import { nativeAuthBrowserService } from "./auth-browser/native";
import { nativeBillingService } from "./billing/native";
import { createNativeCallServices } from "./call-services/native";
import { nativeContactsService } from "./contacts/native";
import { createNativeCrashReporter } from "./crash-reporter/native";
import { nativeDateTimePickerService } from "./date-time-picker/native";
import { nativeDeviceCalendarService } from "./device-calendar/native";
import { nativeFileService } from "./files/native";
import { nativeMediaPickerService } from "./media-picker/native";
import { nativeNetworkService } from "./network/native";
import { nativePhotoLibraryService } from "./photo-library/native";
import { createNativePushService } from "./push/native";
import { nativeSpeechRecognitionService } from "./speech-recognition/native";
import { nativeSpeechSynthesisService } from "./speech-synthesis/native";
import { nativeSecureStorage, nativeStorage } from "./storage/native";
import { nativeSystemService } from "./system/native";
import type { Services } from "./types";
import { nativeVoiceRecorderService } from "./voice-recorder/native";

export function createNativeServices(apiUrl: string): Services {
	return {
		...createNativeCallServices(),
		apiUrl,
		appLock: nativeAppLockService,
		appState: nativeAppStateService,
		audioPlayer: nativeAudioPlayerService,
		authBrowser: nativeAuthBrowserService,
		billing: nativeBillingService,
		contacts: nativeContactsService,
		crashReporter: createNativeCrashReporter(),
		dateTimePicker: nativeDateTimePickerService,
		deviceCalendar: nativeDeviceCalendarService,
		files: nativeFileService,
		mediaPicker: nativeMediaPickerService,
		network: nativeNetworkService,
		photoLibrary: nativePhotoLibraryService,
		push: createNativePushService(),
		secureStorage: nativeSecureStorage,
		speechRecognition: nativeSpeechRecognitionService,
		speechSynthesis: nativeSpeechSynthesisService,
		storage: nativeStorage,
		system: nativeSystemService,
		voiceRecorder: nativeVoiceRecorderService,
	};
}

import { nativeAppStateService } from "@/src/services/app-state/native";
import { nativeNetworkService } from "@/src/services/network/native";
import type { Services } from "@/src/services/types";
import { createFakeAppLockService } from "./fake-app-lock";
import { createPhoneAuthBrowserService } from "./fake-auth-browser";
import { createFakeBillingService } from "./fake-billing";
import { createFakeCallServices } from "./fake-call-services";
import { createFakeContactsService } from "./fake-contacts";
import { createFakeCrashReporter } from "./fake-crash-reporter";
import { fakeDateTimePickerService } from "./fake-date-time-picker";
import type { FakeDevice } from "./fake-device";
import { createFakeDeviceCalendarService } from "./fake-device-calendar";
import { createFakeMediaServices } from "./fake-media";
import { createFakePushService } from "./fake-push";
import { createFakeSpeechRecognitionService, fakeSpeechSynthesisService } from "./fake-speech";
import { createFakeSystemService } from "./fake-system";
import { createSeededKeychain } from "./seeded-keychain";

/** Shared by the preview and the app's tests. A native adapter that runs everywhere needs no fake. */
export function createFakeServices(apiUrl: string, device: FakeDevice): Services {
	return {
		...createFakeCallServices(device),
		...createFakeMediaServices(device),
		apiUrl,
		appLock: createFakeAppLockService(device),
		appState: nativeAppStateService,
		authBrowser: createPhoneAuthBrowserService(apiUrl),
		billing: createFakeBillingService(apiUrl, device),
		contacts: createFakeContactsService(device),
		crashReporter: createFakeCrashReporter(),
		dateTimePicker: fakeDateTimePickerService,
		deviceCalendar: createFakeDeviceCalendarService(device),
		network: nativeNetworkService,
		push: createFakePushService(apiUrl, device),
		secureStorage: createSeededKeychain(device.storage),
		speechRecognition: createFakeSpeechRecognitionService(device),
		speechSynthesis: fakeSpeechSynthesisService,
		storage: device.storage,
		system: createFakeSystemService(device),
	};
}

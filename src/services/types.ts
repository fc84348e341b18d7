import type { AppStateService } from "./app-state/types";
import type { CallServices } from "./call-services/types";
import type { ContactsService } from "./contacts/types";
import type { DateTimePickerService } from "./date-time-picker/types";
import type { NetworkService } from "./network/types";
import type { PushService } from "./push/types";
import type { SpeechRecognitionService } from "./speech-recognition/types";
import type { SpeechSynthesisService } from "./speech-synthesis/types";
import type { KeyValueStorage, SecureStorage } from "./storage/types";
import type { SystemService } from "./system/types";

/** Everything that the app needs from its environment. An entry point supplies it. */
export interface Services extends CallServices {
	apiUrl: string;
	appState: AppStateService;
	contacts: ContactsService;
	dateTimePicker: DateTimePickerService;
	network: NetworkService;
	push: PushService;
	secureStorage: SecureStorage;
	speechRecognition: SpeechRecognitionService;
	speechSynthesis: SpeechSynthesisService;
	storage: KeyValueStorage;
	system: SystemService;
}

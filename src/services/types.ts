import type { AppLockService } from "./app-lock/types";
import type { AppStateService } from "./app-state/types";
import type { AudioPlayerService } from "./audio-player/types";
import type { AuthBrowserService } from "./auth-browser/types";
import type { BillingService } from "./billing/types";
import type { CallServices } from "./call-services/types";
import type { ContactsService } from "./contacts/types";
import type { CrashReporter } from "./crash-reporter/types";
import type { DateTimePickerService } from "./date-time-picker/types";
import type { DeviceCalendarService } from "./device-calendar/types";
import type { FileService } from "./files/types";
import type { MediaPickerService } from "./media-picker/types";
import type { NetworkService } from "./network/types";
import type { PhotoLibraryService } from "./photo-library/types";
import type { PushService } from "./push/types";
import type { SpeechRecognitionService } from "./speech-recognition/types";
import type { SpeechSynthesisService } from "./speech-synthesis/types";
import type { KeyValueStorage, SecureStorage } from "./storage/types";
import type { SystemService } from "./system/types";
import type { VoiceRecorderService } from "./voice-recorder/types";

/** Everything that the app needs from its environment. An entry point supplies it. */
export interface Services extends CallServices {
	apiUrl: string;
	appLock: AppLockService;
	appState: AppStateService;
	audioPlayer: AudioPlayerService;
	authBrowser: AuthBrowserService;
	billing: BillingService;
	contacts: ContactsService;
	crashReporter: CrashReporter;
	dateTimePicker: DateTimePickerService;
	deviceCalendar: DeviceCalendarService;
	files: FileService;
	mediaPicker: MediaPickerService;
	network: NetworkService;
	photoLibrary: PhotoLibraryService;
	push: PushService;
	secureStorage: SecureStorage;
	speechRecognition: SpeechRecognitionService;
	speechSynthesis: SpeechSynthesisService;
	storage: KeyValueStorage;
	system: SystemService;
	voiceRecorder: VoiceRecorderService;
}

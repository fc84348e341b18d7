import { createEmailCodeSender, createSmsCodeSender, type VerificationCodeSender } from "./auth/code-senders";
import { createAppStoreVerifier } from "./billing/stores/app-store";
import { createGooglePlayVerifier } from "./billing/stores/google-play";
import type { ReceiptVerifier } from "./billing/stores/types";
import type { ServerConfig } from "./config";
import { createLanguageModel, type LanguageModel } from "./language-model/language-model";
import { createDirectoryStorage } from "./media/storage/directory-storage";
import { createS3Storage } from "./media/storage/s3-storage";
import type { MediaStorage } from "./media/storage/types";
import { createJanusClient } from "./media-rooms/janus/janus-client";
import type { SfuClient } from "./media-rooms/sfu-client";
import { createGoogleCalendar } from "./planner/providers/google";
import { createOutlookCalendar } from "./planner/providers/outlook";
import type { CalendarProvider } from "./planner/providers/types";
import { createApnsSender } from "./push/apns-sender";
import { createFcmSender } from "./push/fcm-sender";
import type { PushSender } from "./push/types";
import { createTranscriber, type Transcriber } from "./transcription/transcriber";

/** External systems. An adapter is undefined when its configuration group is not set. */
export interface ServerAdapters {
	apnsSender?: PushSender;
	appStoreVerifier?: ReceiptVerifier;
	googlePlayVerifier?: ReceiptVerifier;
	fcmSender?: PushSender;
	emailCodeSender?: VerificationCodeSender;
	languageModel?: LanguageModel;
	mediaStorage: MediaStorage;
	googleCalendar?: CalendarProvider;
	outlookCalendar?: CalendarProvider;
	sfu?: SfuClient;
	smsCodeSender?: VerificationCodeSender;
	transcriber?: Transcriber;
}

export function createProductionAdapters(config: ServerConfig): ServerAdapters {
	return {
		apnsSender: createApnsSender(config),
		appStoreVerifier: createAppStoreVerifier(config),
		googlePlayVerifier: createGooglePlayVerifier(config),
		fcmSender: createFcmSender(config),
		emailCodeSender: createEmailCodeSender(config),
		languageModel: createLanguageModel(config),
		mediaStorage: createS3Storage(config) ?? createDirectoryStorage(config.MEDIA_DIRECTORY),
		googleCalendar: createGoogleCalendar(config),
		outlookCalendar: createOutlookCalendar(config),
		sfu: createJanusClient(config),
		smsCodeSender: createSmsCodeSender(config),
		transcriber: createTranscriber(config),
	};
}

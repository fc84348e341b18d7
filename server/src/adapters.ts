import { createEmailCodeSender, createSmsCodeSender, type VerificationCodeSender } from "./auth/code-senders";
import type { ServerConfig } from "./config";

/** External systems. An adapter is undefined when its configuration group is not set. */
export interface ServerAdapters {
	emailCodeSender?: VerificationCodeSender;
	smsCodeSender?: VerificationCodeSender;
}

export function createProductionAdapters(config: ServerConfig): ServerAdapters {
	return {
		emailCodeSender: createEmailCodeSender(config),
		smsCodeSender: createSmsCodeSender(config),
	};
}

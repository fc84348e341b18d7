import { createTransport } from "nodemailer";
import type { ServerConfig } from "../config";
import { requireSuccess } from "../core/external-response";

const SEND_TIMEOUT_MS = 10_000;

export interface VerificationCodeSender {
	sendCode(recipient: string, code: string): Promise<void>;
}

function formatCodeText(code: string): string {
	return `${code} is your Tern code. Don't share it with anyone.`;
}

export function createEmailCodeSender({ SMTP_URL, SMTP_FROM }: ServerConfig): VerificationCodeSender | undefined {
	if (!SMTP_URL) return undefined;
	const transport = createTransport({
		url: SMTP_URL,
		connectionTimeout: SEND_TIMEOUT_MS,
		socketTimeout: SEND_TIMEOUT_MS,
	});
	return {
		async sendCode(recipient, code) {
			await transport.sendMail({
				from: SMTP_FROM,
				to: { name: "", address: recipient },
				subject: "Your Tern code",
				text: `${formatCodeText(code)}\n\nIf you didn't ask for it, you can ignore this email.`,
			});
		},
	};
}

export function createSmsCodeSender({
	SMS_GATEWAY_URL,
	SMS_GATEWAY_TOKEN,
}: ServerConfig): VerificationCodeSender | undefined {
	if (!SMS_GATEWAY_URL) return undefined;
	return {
		async sendCode(recipient, code) {
			const response = await fetch(SMS_GATEWAY_URL, {
				method: "POST",
				headers: { "Content-Type": "application/json", Authorization: `Bearer ${SMS_GATEWAY_TOKEN}` },
				body: JSON.stringify({ to: recipient, text: formatCodeText(code) }),
				signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
			});
			requireSuccess(response, "SMS gateway");
		},
	};
}

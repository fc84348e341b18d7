import type { ErrorCode } from "@tern/protocol/errors";
import { ACCOUNT_LOCK_SECONDS } from "@tern/protocol/limits";
import escapeHtml from "escape-html";
import { renderTextPage } from "../pages/text-page";

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
	invalid_input: "Enter your email, or your phone number with its country code, and your password. Then tick the box.",
	invalid_credentials: "Those details don't match an account. Check them and try again.",
	account_locked: `Too many wrong passwords. Try again in ${ACCOUNT_LOCK_SECONDS / 60} minutes.`,
};

export function renderDeletionForm(identifier = "", errorCode?: ErrorCode): string {
	const errorText = errorCode && (ERROR_TEXTS[errorCode] ?? "That didn't work. Try again in a moment.");
	return renderTextPage(
		"Delete your Tern account",
		`<p>This erases your profile, messages, photos and files, Juno topics, meetings and tasks straight away.
		In other people's chats you appear as “Deleted account”.</p>
		<p>It doesn't cancel a subscription. Do that in the App Store or Google Play.</p>
		<form method="post">
			${errorText ? `<p role="alert">${errorText}</p>` : ""}
			<label>Email, or phone number with country code
				<input name="identifier" value="${escapeHtml(identifier)}" autocomplete="username" autocapitalize="none" required>
			</label>
			<label>Password <input name="password" type="password" autocomplete="current-password" required></label>
			<label><input name="confirmation" type="checkbox" required>I understand this can't be undone</label>
			<button>Delete account</button>
		</form>`,
	);
}

export function renderDeletedPage(): string {
	return renderTextPage(
		"Your account is deleted",
		"<p>Tern erases its data from each of your phones when it next connects.</p>",
	);
}

import type { ErrorCode } from "@tern/protocol/errors";
import { ACCOUNT_LOCK_SECONDS } from "@tern/protocol/limits";
import escapeHtml from "escape-html";

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
	invalid_input: "Enter your email, or your phone number with its country code, and your password. Then tick the box.",
	invalid_credentials: "Those details don't match an account. Check them and try again.",
	account_locked: `Too many wrong passwords. Try again in ${ACCOUNT_LOCK_SECONDS / 60} minutes.`,
};

const STYLE = `
	:root { color-scheme: light dark }
	body { max-width: 26rem; margin: 0 auto; padding: 3rem 1rem; font: 17px/1.4 system-ui, sans-serif }
	h1 { font-size: 2rem; line-height: 1.2; letter-spacing: -.03em }
	label { display: block; margin: 1rem 0 }
	input:not([type=checkbox]), button { box-sizing: border-box; width: 100%; min-height: 3rem; margin-top: .4rem;
		padding: 0 1rem; border: 0; border-radius: 2rem; background: #8882; font: inherit }
	input[type=checkbox] { width: 1.25rem; height: 1.25rem; margin: 0 .5rem 0 0; vertical-align: text-bottom }
	button { background: #d92d35; color: #fff; font-weight: 600 }
	[role=alert] { padding: .75rem 1rem; border-radius: 1rem; background: #fdecec; color: #c2252c }`;

function renderPage(heading: string, contentHtml: string): string {
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
<style>${STYLE}</style>
<main><h1>${heading}</h1>${contentHtml}</main>
</html>`;
}

export function renderDeletionForm(identifier = "", errorCode?: ErrorCode): string {
	const errorText = errorCode && (ERROR_TEXTS[errorCode] ?? "That didn't work. Try again in a moment.");
	return renderPage(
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
	return renderPage(
		"Your account is deleted",
		"<p>Tern erases its data from each of your phones when it next connects.</p>",
	);
}

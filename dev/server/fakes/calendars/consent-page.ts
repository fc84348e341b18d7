import escapeHtml from "escape-html";

interface ConsentPageProps {
	providerName: string;
	email: string;
	code: string;
	/** The authorization request. */
	query: URLSearchParams;
}

/** In a popup, the page hands the redirect to the browser preview, which cannot receive a `tern://` link. */
const POPUP_SCRIPT = `for (const link of document.links) link.onclick = (event) => {
	if (!opener) return;
	event.preventDefault();
	opener.postMessage({ redirectUrl: link.href }, "*");
};`;

export function renderConsentPage({ providerName, email, code, query }: ConsentPageProps): string {
	function getRedirectUrl(result: Record<string, string>): string {
		const parameters = new URLSearchParams({ ...result, state: query.get("state") ?? "" });
		return escapeHtml(`${query.get("redirect_uri")}?${parameters}`);
	}

	const hiddenInputs = [...query]
		.filter(([name]) => name !== "login_hint")
		.map(([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`);

	return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake ${providerName} sign-in</title>
<style>
	body { font: 17px/1.4 system-ui, sans-serif; max-width: 340px; margin: 48px auto; padding: 0 20px; }
	input, button { font: inherit; padding: 8px; margin: 4px 0; }
	a { display: block; margin-top: 12px; padding: 12px; border-radius: 24px; text-align: center; text-decoration: none; color: inherit; background: #eee; }
	#allow { color: white; background: #1a5fd0; }
</style>
<h1>Fake ${providerName}</h1>
<p>Tern wants to see and edit the calendar of <b>${escapeHtml(email)}</b>.</p>
<form>${hiddenInputs.join("")}<input name="login_hint" type="email" required aria-label="Another account" placeholder="Another account"> <button>Switch</button></form>
<a id="allow" href="${getRedirectUrl({ code })}">Allow</a>
<a id="deny" href="${getRedirectUrl({ error: "access_denied" })}">Cancel</a>
<script>${POPUP_SCRIPT}</script>
</html>`;
}

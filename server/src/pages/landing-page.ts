import escapeHtml from "escape-html";

interface LandingPage {
	heading: string;
	/** The app route that the button opens, without a leading slash. */
	appPath: string;
}

const STYLE = `
	body { margin: 0; min-height: 100vh; display: grid; place-items: start center; color: #fff; text-align: center;
		font: 17px/1.4 system-ui, sans-serif;
		background: radial-gradient(170% 92% at 50% 100%, #fcf2cf 4%, #bfe8d6 14%, #52bdbe 24%, #0e7490 38%, #0b3d68 66%, #06172f) }
	main { max-width: 22rem; padding: 12vh 1.5rem 24rem }
	h1, p { text-wrap: balance }
	h1 { font-size: 2rem; line-height: 1.2; overflow-wrap: anywhere }
	.button { display: block; margin: 2rem 0 1rem; padding: .85rem; border-radius: 2rem; background: #fff; color: #0b0d10;
		font-weight: 600; text-decoration: none }
	nav a { display: inline-block; padding: .8rem .5rem; color: inherit; font-size: .875rem }`;

const TAGLINE_HTML = "<p>Talk, meet and plan. All in one private place.</p>";

/** The caller escapes `contentHtml`. */
function renderBrandedPage(heading: string, contentHtml: string): string {
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(heading)}</title>
<style>${STYLE}</style>
<main>
	<h1 dir="auto">${escapeHtml(heading)}</h1>
	${contentHtml}
</main>
</html>`;
}

/** The page behind a shared link, for someone who opens it in a browser. */
export function renderLandingPage({ heading, appPath }: LandingPage): string {
	return renderBrandedPage(
		heading,
		`${TAGLINE_HTML}
		<a class="button" href="tern://${escapeHtml(appPath)}">Open in Tern</a>
		<p>Don't have it yet? Install Tern from the App Store or Google Play, then open this link again.</p>`,
	);
}

export function renderHomePage(): string {
	return renderBrandedPage(
		"Tern",
		`${TAGLINE_HTML}
		<p>Install Tern from the App Store or Google Play.</p>
		<nav><a href="/privacy">Privacy</a> <a href="/terms">Terms</a> <a href="/delete-account">Delete account</a></nav>`,
	);
}

export function renderInvalidLinkPage(): string {
	return renderBrandedPage(
		"This link doesn't work",
		"<p>Part of it may be missing. Ask the sender to share it again.</p>",
	);
}

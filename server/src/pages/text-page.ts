import type { Language } from "@tern/protocol/languages";
import escapeHtml from "escape-html";

const STYLE = `
	:root { color-scheme: light dark }
	body { max-width: 32rem; margin: 0 auto; padding: 3rem 1rem; font: 17px/1.4 system-ui, sans-serif }
	h1 { font-size: 2rem; line-height: 1.2; letter-spacing: -.03em }
	h2 { margin: 2rem 0 -.5rem; font-size: 1.2rem }
	label { display: block; margin: 1rem 0 }
	input:not([type=checkbox]), button { box-sizing: border-box; width: 100%; min-height: 3rem; margin-top: .4rem;
		padding: 0 1rem; border: 0; border-radius: 2rem; background: #8882; font: inherit }
	input[type=checkbox] { width: 1.25rem; height: 1.25rem; margin: 0 .5rem 0 0; vertical-align: text-bottom }
	button { background: #d92d35; color: #fff; font-weight: 600 }
	[role=alert] { padding: .75rem 1rem; border-radius: 1rem; background: #fdecec; color: #c2252c }`;

/** A plain page in the browser's colour scheme. The caller escapes `contentHtml`. */
export function renderTextPage(heading: string, contentHtml: string, language: Language = "en"): string {
	return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)}</title>
<style>${STYLE}</style>
<main><h1>${escapeHtml(heading)}</h1>${contentHtml}</main>
</html>`;
}

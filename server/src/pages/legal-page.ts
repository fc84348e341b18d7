import type { Language } from "@tern/protocol/languages";
import { legal as en } from "@tern/protocol/legal/en";
import { legal as es } from "@tern/protocol/legal/es";
import escapeHtml from "escape-html";
import { renderTextPage } from "./text-page";

const DOCUMENTS_BY_LANGUAGE: Record<Language, typeof en> = { en, es };

export function renderLegalPage(name: keyof typeof en, language: Language): string {
	const { title, sections } = DOCUMENTS_BY_LANGUAGE[language][name];
	const sectionsHtml = Object.values(sections).map(
		({ heading, body }) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(body)}</p>`,
	);
	return renderTextPage(`Tern · ${title}`, sectionsHtml.join("\n"), language);
}

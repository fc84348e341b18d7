import { MarkedLexer, type Token, type Tokens } from "react-native-marked";

function joinTokens(tokens: Token[], separator = ""): string {
	return tokens.map(getTokenText).join(separator);
}

function getListText({ items, ordered, start }: Tokens.List): string {
	return items
		.map((item, index) => `${ordered ? `${Number(start) + index}.` : "•"} ${joinTokens(item.tokens, "\n").trim()}\n`)
		.join("");
}

function getTableText({ header, rows }: Tokens.Table): string {
	return [header, ...rows].map((cells) => `${cells.map((cell) => joinTokens(cell.tokens)).join(", ")}\n`).join("");
}

function getTokenText(token: Token): string {
	switch (token.type) {
		case "list":
			return getListText(token as Tokens.List);
		case "table":
			return getTableText(token as Tokens.Table);
		case "heading":
		case "paragraph":
			return `${joinTokens(token.tokens ?? [])}\n`;
		case "link":
			return token.href.endsWith(token.text) ? token.text : `${joinTokens(token.tokens ?? [])} (${token.href})`;
		case "code":
			return `${token.text}\n`;
		default:
			if ("tokens" in token && token.tokens) return joinTokens(token.tokens);
			return "text" in token ? token.text : "\n";
	}
}

/** Removes Markdown syntax, for speech, previews and chat messages. */
export function convertMarkdownToText(markdown: string): string {
	return joinTokens(MarkedLexer(markdown)).trim();
}

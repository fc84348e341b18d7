import { tokenize } from "linkifyjs";

export interface TextSegment {
	text: string;
	startIndex: number;
	url?: string;
}

const SAFE_URL = /^(https?|mailto):/i;

/** Splits `text` into plain runs and web or email links. Any other scheme stays plain text. */
export function splitLinks(text: string): TextSegment[] {
	return tokenize(text).map((token) => {
		const url = token.isLink ? token.toHref("https") : "";
		return { text: token.toString(), startIndex: token.startIndex(), url: SAFE_URL.test(url) ? url : undefined };
	});
}

/** Returns the code that follows `prefix`, when `url` starts with it. */
export function parseLinkCode(prefix: string, url: string): string | undefined {
	return url.startsWith(prefix) ? /^\w+/.exec(url.slice(prefix.length))?.[0] : undefined;
}

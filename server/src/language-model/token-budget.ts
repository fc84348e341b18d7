/** The host's tokenizer is unknown. Three UTF-8 bytes a token overestimates English and is close for CJK text. */
const BYTES_PER_TOKEN = 3;

export function estimateTokenCount(text: string): number {
	return Math.ceil(Buffer.byteLength(text) / BYTES_PER_TOKEN);
}

/** Returns the longest prefix of `text` within `maxTokens`, without splitting a code point. */
export function truncateToTokens(text: string, maxTokens: number): string {
	const buffer = new Uint8Array(Math.max(0, Math.floor(maxTokens)) * BYTES_PER_TOKEN);
	return text.slice(0, new TextEncoder().encodeInto(text, buffer).read);
}

/** Returns the longest suffix of `items` whose JSON is within `maxTokens`. */
export function takeLastWithinTokens<Item>(items: Item[], maxTokens: number): Item[] {
	let tokenCount = 0;
	const overflowIndex = items.findLastIndex((item) => {
		tokenCount += estimateTokenCount(JSON.stringify(item));
		return tokenCount > maxTokens;
	});
	return items.slice(overflowIndex + 1);
}

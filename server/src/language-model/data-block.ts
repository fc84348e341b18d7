/** Escapes "<", so that nothing in `data` can close the block or open another. */
export function formatDataBlock(tagName: string, data: unknown): string {
	return `<${tagName}>\n${JSON.stringify(data).replaceAll("<", "\\u003c")}\n</${tagName}>`;
}

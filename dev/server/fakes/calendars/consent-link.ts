/** Returns the address behind the Allow or Cancel link of a fake calendar provider's consent page. */
export function readConsentLink(html: string, linkId: "allow" | "deny"): string {
	const url = html.match(new RegExp(`id="${linkId}" href="([^"]+)"`))?.[1];
	if (!url) throw new Error(`The consent page has no link with id="${linkId}"`);
	return url.replaceAll("&amp;", "&");
}

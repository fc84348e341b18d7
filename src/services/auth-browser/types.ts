export interface AuthBrowserService {
	/** Shows `url` until it redirects to `returnUrl`. Returns the final URL, or undefined when the user closes it. */
	openAuthSession(url: string, returnUrl: string): Promise<string | undefined>;
}

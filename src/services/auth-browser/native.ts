import * as WebBrowser from "expo-web-browser";
import type { AuthBrowserService } from "./types";

export const nativeAuthBrowserService: AuthBrowserService = {
	async openAuthSession(url, returnUrl) {
		const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
		return result.type === "success" ? result.url : undefined;
	},
};

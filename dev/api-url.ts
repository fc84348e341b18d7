import Constants from "expo-constants";

declare global {
	/** Set by end-to-end tests, which each run their own server. */
	var testApiUrl: string | undefined;
}

/** The dev server runs on the machine that serves this bundle. */
export function getDevApiUrl(): string {
	if (globalThis.testApiUrl) return globalThis.testApiUrl;
	const hostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? location.hostname;
	return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

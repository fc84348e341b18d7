import { nativeAuthBrowserService } from "@/src/services/auth-browser/native";
import type { AuthBrowserService } from "@/src/services/auth-browser/types";

const CLOSE_POLL_MS = 300;

/** For the browser preview. A fake provider's consent page posts its redirect to the window that opened it. */
export const popupAuthBrowserService: AuthBrowserService = {
	openAuthSession(url) {
		const popup = window.open(url, "_blank", "width=420,height=640");
		return new Promise((resolve) => {
			function finishSession(redirectUrl?: string): void {
				clearInterval(timer);
				window.removeEventListener("message", handleMessage);
				popup?.close();
				resolve(redirectUrl);
			}

			function handleMessage({ source, data }: MessageEvent): void {
				if (source === popup) finishSession(data.redirectUrl);
			}

			const timer = setInterval(() => (!popup || popup.closed) && finishSession(), CLOSE_POLL_MS);
			window.addEventListener("message", handleMessage);
		});
	},
};

/** The phone's own browser. It opens a fake's consent page through the dev server, not on a loopback port. */
export function createPhoneAuthBrowserService(apiUrl: string): AuthBrowserService {
	return {
		openAuthSession: (url, returnUrl) =>
			nativeAuthBrowserService.openAuthSession(url.replace(/^http:\/\/127\.0\.0\.1:\d+/, apiUrl), returnUrl),
	};
}

import type { ScreenCaptureService } from "@/src/services/screen-capture/types";

export const browserScreenCaptureService: ScreenCaptureService = {
	async openScreen(onEnded) {
		const stream = await navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 5 } }).catch(() => null);
		const [track = null] = stream?.getVideoTracks() ?? [];
		track?.addEventListener("ended", onEnded);
		return track;
	},
	PromptHost: () => null,
};

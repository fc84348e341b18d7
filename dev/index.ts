import { startApp } from "@/start-app";
import { getDevApiUrl } from "./api-url";
import { createPreviewServices } from "./services/preview-services";

declare global {
	/** Set by public/index.html, which loads Skia for the browser. */
	var skiaReady: Promise<void> | undefined;
}

startApp(createPreviewServices(getDevApiUrl()), globalThis.skiaReady);

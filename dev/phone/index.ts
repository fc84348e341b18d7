import { createNativeServices } from "@/src/services/native-services";
import { startApp } from "@/start-app";
import { getDevApiUrl } from "../api-url";
import { createPhoneAuthBrowserService } from "../services/fake-auth-browser";
import { createFakeBillingService } from "../services/fake-billing";
import { createPreviewPushService } from "../services/preview-push";
import { createPhoneDevice } from "../services/preview-services";

const apiUrl = getDevApiUrl();

startApp({
	...createNativeServices(apiUrl),
	authBrowser: createPhoneAuthBrowserService(apiUrl),
	billing: createFakeBillingService(apiUrl, createPhoneDevice()),
	push: createPreviewPushService(apiUrl, createPhoneDevice()),
});

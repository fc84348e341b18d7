import { t } from "i18next";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { AuthenticationResult } from "@/src/services/app-lock/types";
import type { AppLockStores } from "@/src/stores/app-lock-stores";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";

const logger = getModuleLogger("app-lock");

/** A phone without a passcode also unlocks: removing the passcode required knowing it. */
export async function unlockApp({ services, stores }: AppClient): Promise<AuthenticationResult> {
	const result = await services.appLock.authenticateUser(t("settings.appLock.prompt"));
	if (result === "success" || result === "unavailable") {
		// Android's passcode screen moves the app to the background, which must not lock it again.
		stores.appLock.backgroundedAtMs.set(null);
		stores.appLock.status.set("unlocked");
	}
	return result;
}

export async function setAppLockEnabled(client: AppClient, isEnabled: boolean): Promise<AuthenticationResult> {
	const result = await unlockApp(client);
	const isAllowed = result === "success" || (result === "unavailable" && !isEnabled);
	if (!isAllowed) return result;
	client.stores.appLock.isEnabled.set(isEnabled);
	await client.stores.persister.saveAllStores();
	return "success";
}

export function setAppLockTimeout({ stores }: AppClient, timeoutMinutes: number): void {
	stores.appLock.timeoutMinutes.set(timeoutMinutes);
}

/** A clock that was set back counts as a timeout. */
function hasTimedOut({ backgroundedAtMs, timeoutMinutes }: AppLockStores): boolean {
	const startMs = backgroundedAtMs.get();
	if (startMs === null) return false;
	const elapsedMs = Date.now() - startMs;
	return elapsedMs < 0 || elapsedMs >= timeoutMinutes.get() * 60_000;
}

function updateLockStatus({ services: { appState }, stores: { appLock } }: AppClient): void {
	if (!appLock.isEnabled.get() || appLock.status.get() === "locked") return;
	if (appState.isActive()) {
		appLock.status.set(hasTimedOut(appLock) ? "locked" : "unlocked");
		appLock.backgroundedAtMs.set(null);
		return;
	}
	appLock.status.set("covered");
	if (!appState.isForeground() && appLock.backgroundedAtMs.get() === null) appLock.backgroundedAtMs.set(Date.now());
}

/** Covers the app as it leaves the screen, so that the first frame after its return has no content. */
export function startAppLock(client: AppClient): Unsubscribe {
	const { services, stores } = client;
	const { isEnabled } = stores.appLock;

	function setScreenProtection(isProtected: boolean): void {
		services.appLock
			.setScreenProtection(isProtected)
			.catch((error) => logger.warn("screen protection failed", { error }));
	}

	function handleAppStateChange(): void {
		updateLockStatus(client);
		// Android keeps the protection on the activity, which a background launch lacks and the system can recreate.
		if (isEnabled.get() && services.appState.isActive()) setScreenProtection(true);
	}

	handleAppStateChange();
	return combineSubscriptions(
		services.appState.onChange(handleAppStateChange),
		isEnabled.subscribe(() => setScreenProtection(isEnabled.get())),
		() => setScreenProtection(false),
	);
}

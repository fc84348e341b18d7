import type { UpdateUserInput } from "@tern/protocol/users";
import type { AppClient } from "@/src/client";
import { applyLanguage, getSystemLanguage } from "@/src/i18n";
import { getModuleLogger } from "@/src/logger/logger";
import { getDeviceTimeZone } from "@/src/utils/device-locale";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";

const logger = getModuleLogger("device-settings");

/** Only a device in use writes, so that a tablet left in another time zone does not undo the phone's values. */
function sendDeviceLocale({ api, socket, services, stores }: AppClient): void {
	if (!socket.connected || !services.appState.isForeground()) return;
	const user = stores.currentUser.get();
	const locale: UpdateUserInput = {
		timeZone: getDeviceTimeZone() ?? user.timeZone,
		systemLanguage: getSystemLanguage(),
	};
	if (locale.timeZone === user.timeZone && locale.systemLanguage === user.systemLanguage) return;
	api.patch("/users/me", locale).catch((error) => logger.info("locale update postponed", { error }));
}

/** Shows the app in the account's language, and keeps the account's time zone and system language those of the phone. */
export function startLocaleSync(client: AppClient): Unsubscribe {
	const { socket, services, stores } = client;

	function applyAccountLanguage(): void {
		applyLanguage(stores.currentUser.get().languagePreference);
	}

	applyAccountLanguage();
	socket.on("connect", () => sendDeviceLocale(client));
	return combineSubscriptions(
		stores.currentUser.subscribe(applyAccountLanguage),
		services.appState.onChange(applyAccountLanguage),
		services.appState.onChange(() => sendDeviceLocale(client)),
		() => applyLanguage("system"),
	);
}

export function startNativeAppearance({ services: { system }, stores: { appearance } }: AppClient): Unsubscribe {
	system.setAppearance(appearance.get());
	return combineSubscriptions(
		appearance.subscribe(() => system.setAppearance(appearance.get())),
		() => system.setAppearance("system"),
	);
}

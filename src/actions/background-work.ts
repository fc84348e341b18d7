import { startCalls } from "@/src/calls/call-effects";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { startAssistantSync } from "@/src/sync/assistant";
import { startCatchUp } from "@/src/sync/catch-up";
import { startChangeQueue } from "@/src/sync/change-queue";
import { startConnection } from "@/src/sync/connection";
import { startExpiry } from "@/src/sync/expiry";
import { registerLiveEvents } from "@/src/sync/live-events";
import { startMediaCache } from "@/src/sync/media-cache";
import { registerMeetingEvents } from "@/src/sync/meetings";
import { startOutbox } from "@/src/sync/outbox";
import { startPlannerSync } from "@/src/sync/planner";
import { startPresence } from "@/src/sync/presence";
import { startQueuedFileCleanup } from "@/src/sync/queued-files";
import { registerScheduledMessageEvents } from "@/src/sync/scheduled-messages";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { startAppLock } from "./app-lock";
import { startBilling } from "./billing";
import { startDeviceCalendarSync } from "./device-calendar";
import { startLocaleSync, startNativeAppearance } from "./device-settings";
import { startNotifications } from "./notifications";
import { startVoiceInterruptions } from "./voice-recording";

const logger = getModuleLogger("background-work");

/** The system may end a backgrounded app before its autosave timers fire. */
function saveOnAppStateChange({ services, stores }: AppClient): Unsubscribe {
	return services.appState.onChange(() => {
		stores.persister.saveAllStores().catch((error) => logger.error("save on app state change failed", { error }));
	});
}

/** Starts everything that runs for as long as the user is signed in. Stopping also removes every socket listener. */
export function startBackgroundWork(client: AppClient): Unsubscribe {
	registerLiveEvents(client);
	registerScheduledMessageEvents(client);
	registerMeetingEvents(client);
	return combineSubscriptions(
		startAppLock(client),
		startLocaleSync(client),
		startNativeAppearance(client),
		startCalls(client),
		startConnection(client),
		startAssistantSync(client),
		startBilling(client),
		startOutbox(client),
		startChangeQueue(client),
		startCatchUp(client),
		startExpiry(client),
		startMediaCache(client),
		startQueuedFileCleanup(client),
		startVoiceInterruptions(client),
		startNotifications(client),
		startPlannerSync(client),
		startDeviceCalendarSync(client),
		startPresence(client),
		saveOnAppStateChange(client),
	);
}

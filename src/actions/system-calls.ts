import { callPushSchema } from "@tern/protocol/calls";
import { refreshLiveCalls } from "@/src/calls/call-state";
import { setMuted } from "@/src/calls/media-room/local-media";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { SystemCallEvent } from "@/src/services/system-calls/types";
import type { Services } from "@/src/services/types";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { showErrorToast } from "@/src/utils/toast";
import { answerCall, endCall } from "./calls";
import { leaveMeeting } from "./meeting-room";
import { restoreSession } from "./session";

const logger = getModuleLogger("system-calls");

function isCurrentCall({ stores }: AppClient, callId: string): boolean {
	return stores.calls.currentCall.get()?.callId === callId || stores.joinedMeetingId.get() === callId;
}

async function applyEvent(client: AppClient, { type, callId }: SystemCallEvent): Promise<void> {
	switch (type) {
		case "ring":
			// The caller may have given up while the push was on its way.
			await refreshLiveCalls(client).catch((error) => logger.warn("refresh failed", { error }));
			if (!isCurrentCall(client, callId)) client.services.systemCalls.reportEnded(callId, "unanswered");
			return;
		case "answer":
			return answerCall(client, callId).catch((error) => {
				showErrorToast(error);
				client.services.systemCalls.reportEnded(callId, "failed");
				return endCall(client, callId);
			});
		case "end":
			return client.stores.joinedMeetingId.get() === callId ? leaveMeeting(client, callId) : endCall(client, callId);
		case "mute":
		case "unmute":
			// The answer that came just before may still be joining.
			await client.stores.calls.transitionLock.waitForUnlock();
			if (isCurrentCall(client, callId)) await setMuted(client, type === "mute").catch(showErrorToast);
	}
}

/** Returns undefined when nobody is signed in, or the keychain is still locked after a reboot. */
function findClient(services: Services): Promise<AppClient | undefined> {
	return restoreSession(services).catch((error) => void logger.error("stored session is unreadable", { error }));
}

async function handleEvent(services: Services, event: SystemCallEvent): Promise<void> {
	const client = await findClient(services);
	if (client) await applyEvent(client, event);
	else if (event.type !== "end") services.systemCalls.reportEnded(event.callId, "failed");
}

function waitUntilRingingStops({ stores }: AppClient): Promise<void> {
	const { currentCall } = stores.calls;
	if (currentCall.get()?.phase !== "ringingOnSystem") return Promise.resolve();
	return new Promise((resolve) => {
		const unsubscribe = currentCall.subscribe(() => {
			unsubscribe();
			resolve();
		});
	});
}

/** The push is only a hint: the phone rings if the server says that the call still does. */
async function handlePush(services: Services, data: unknown): Promise<void> {
	const client = callPushSchema.safeParse(data).success && (await findClient(services));
	if (!client) return;
	await refreshLiveCalls(client).catch((error) => logger.warn("refresh failed", { error }));
	// Android runs timers only for as long as the background task lasts.
	await waitUntilRingingStops(client);
}

/** Call while the entry file loads: the system starts the app for a call with no screen mounted. */
export function listenForSystemCalls(services: Services): Unsubscribe {
	return combineSubscriptions(
		services.systemCalls.onEvent((event) => handleEvent(services, event)),
		services.push.onMessage((data) => handlePush(services, data)),
	);
}

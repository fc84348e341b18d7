import { dismissalSchema, type NotificationData, type NotificationSettings, type PushToken } from "@tern/protocol/push";
import { throttle } from "es-toolkit/function/throttle";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { PushService } from "@/src/services/push/types";
import { refreshConversation } from "@/src/sync/conversations";
import { countUnreadChats } from "@/src/utils/chat-list";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";

const logger = getModuleLogger("notifications");
const TRAY_UPDATE_INTERVAL_MS = 500;

function logFailure(error: unknown): void {
	logger.info("notification request failed", { error });
}

/** Shows the system's prompt, unless the user has answered it. Never rejects. */
export async function promptForNotifications({ services, stores }: AppClient): Promise<void> {
	// Android would allow a second prompt after a refusal.
	if (stores.hasPromptedForNotifications.get()) return;
	stores.hasPromptedForNotifications.set(true);
	await services.push.requestPermission().catch(logFailure);
}

/** The server applies the settings, so they change only once it has accepted them. */
export function updateNotificationSettings(
	{ api, stores, syncQueue }: AppClient,
	getChanges: (settings: NotificationSettings) => Partial<NotificationSettings>,
): Promise<void> {
	return syncQueue.runTask(async () => {
		const currentSettings = stores.notificationSettings.get();
		const settings = { ...currentSettings, ...getChanges(currentSettings) };
		await api.put("/push/settings", settings);
		stores.notificationSettings.set(settings);
	});
}

export function dismissChatNotifications({ services }: AppClient, conversationId: string): void {
	services.push.dismissNotifications((data) => data.conversationId === conversationId).catch(logFailure);
}

/** A notification can announce a conversation that this device has not fetched yet. Never rejects. */
export async function loadNotifiedConversation(client: AppClient, { conversationId }: NotificationData): Promise<void> {
	if (!conversationId || client.stores.conversations.get(conversationId)) return;
	await client.syncQueue.runTask(() => refreshConversation(client, conversationId)).catch(logFailure);
}

/** Removes the notifications that the server withdraws. It needs no session, so it also runs in a background launch. */
export function listenForDismissals(push: PushService): Unsubscribe {
	return push.onMessage(async (data) => {
		const dismissal = dismissalSchema.safeParse(data).data;
		if (dismissal) await push.dismissNotifications(({ tag }) => tag === dismissal.tag).catch(logFailure);
	});
}

/** For sign-out, which the server may not learn of until the device is online again. */
export function resetNotifications(push: PushService): void {
	Promise.all([push.unregisterDevice(), push.dismissNotifications(() => true), push.setBadgeCount(0)]).catch(
		logFailure,
	);
}

function startTokenRegistration({ api, socket, services }: AppClient): Unsubscribe {
	let sentToken: string | undefined;

	async function sendToken(pushToken: PushToken): Promise<void> {
		if (pushToken.token === sentToken || !socket.connected) return;
		sentToken = pushToken.token;
		try {
			await api.put("/push/token", pushToken);
		} catch (error) {
			sentToken = undefined;
			logFailure(error);
		}
	}

	socket.on("connect", () => services.push.registerDevice().then(sendToken, logFailure));
	return services.push.onTokenChange(sendToken);
}

/** Whether the message was read on any device, deleted or expired. */
function isObsolete({ stores }: AppClient, { conversationId = "", sequence }: NotificationData): boolean {
	const conversation = stores.conversations.get(conversationId);
	if (!conversation || sequence === undefined) return false;
	return sequence <= (conversation.unreadCount === 0 ? conversation.lastChangeId : conversation.lastReadSequence);
}

async function updateTray(client: AppClient): Promise<void> {
	const { stores, services } = client;
	const { showBadge } = stores.notificationSettings.get();
	await services.push.setBadgeCount(showBadge ? countUnreadChats(stores.conversations.getAll()) : 0);
	await services.push.dismissNotifications((data) => isObsolete(client, data));
}

/** Keeps the push token registered, and the badge and the notification tray in step with the chat list. */
export function startNotifications(client: AppClient): Unsubscribe {
	const scheduleTrayUpdate = throttle(() => void updateTray(client).catch(logFailure), TRAY_UPDATE_INTERVAL_MS);
	client.socket.on("connect", scheduleTrayUpdate);
	client.socket.on("conversation:remove", ({ conversationId }) => dismissChatNotifications(client, conversationId));
	return combineSubscriptions(
		startTokenRegistration(client),
		client.stores.conversations.subscribe(scheduleTrayUpdate),
		client.stores.notificationSettings.subscribe(scheduleTrayUpdate),
		scheduleTrayUpdate.cancel,
	);
}

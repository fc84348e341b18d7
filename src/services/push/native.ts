import {
	NOTIFICATION_CATEGORIES,
	type NotificationData,
	notificationDataSchema,
	type PushToken,
} from "@tern/protocol/push";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { t } from "i18next";
import { Platform } from "react-native";
import { getModuleLogger } from "@/src/logger/logger";
import type { PermissionStatus } from "../permission";
import type { PushListener, PushService } from "./types";

const logger = getModuleLogger("push");
const PUSH_TASK_NAME = "receive-push";

/** Android 13 reports "denied" before the first prompt, so `canAskAgain` decides. */
function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionStatus {
	if (granted) return "granted";
	return canAskAgain ? "undetermined" : "denied";
}

function convertToken({ type, data }: Notifications.DevicePushToken): PushToken {
	return { kind: type === "ios" ? "apns" : "fcm", token: data };
}

function parseNotificationData({ request }: Notifications.Notification): NotificationData | undefined {
	return notificationDataSchema.safeParse(request.content.data).data;
}

async function createAndroidChannels(): Promise<void> {
	if (Platform.OS !== "android") return;
	for (const category of NOTIFICATION_CATEGORIES) {
		await Notifications.setNotificationChannelAsync(category, {
			name: t(`notifications.categories.${category}`),
			importance: Notifications.AndroidImportance.HIGH,
		});
	}
}

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
	function handleResponse(response: Notifications.NotificationResponse | null): void {
		if (!response) return;
		Notifications.clearLastNotificationResponse();
		const data = parseNotificationData(response.notification);
		if (data) listener(data);
	}

	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
	handleResponse(Notifications.getLastNotificationResponse());
	return () => subscription.remove();
}

/** Call while the entry file loads: a background launch runs only the tasks that are defined by then. */
export function createNativePushService(): PushService {
	const listeners = new Set<PushListener>();

	TaskManager.defineTask<Notifications.NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data: payload }) => {
		if ("actionIdentifier" in payload || !payload.data.dataString) return;
		const data: unknown = JSON.parse(payload.data.dataString);
		await Promise.all([...listeners].map((listener) => listener(data)));
	});
	Notifications.registerTaskAsync(PUSH_TASK_NAME).catch((error) => logger.error("task registration failed", { error }));
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
		async requestPermission() {
			// Android shows no prompt to an app without a channel.
			await createAndroidChannels();
			return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "denied";
		},
		async registerDevice() {
			await createAndroidChannels();
			return convertToken(await Notifications.getDevicePushTokenAsync());
		},
		unregisterDevice: () => Notifications.unregisterForNotificationsAsync(),
		onTokenChange(listener) {
			const subscription = Notifications.addPushTokenListener((token) => listener(convertToken(token)));
			return () => subscription.remove();
		},
		onMessage(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		onNotificationTap: subscribeToTaps,
		async dismissNotifications(isMatch) {
			for (const notification of await Notifications.getPresentedNotificationsAsync()) {
				const data = parseNotificationData(notification);
				if (data && isMatch(data)) await Notifications.dismissNotificationAsync(notification.request.identifier);
			}
		},
		async setBadgeCount(count) {
			// Android derives the badge from the notifications, and a count of 0 there would dismiss them all.
			if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
		},
	};
}

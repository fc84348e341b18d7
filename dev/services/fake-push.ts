import { type NotificationData, notificationDataSchema } from "@tern/protocol/push";
import { once } from "es-toolkit";
import { io } from "socket.io-client";
import type { PushListener, PushService } from "@/src/services/push/types";
import { createId } from "@/src/utils/ids";
import { type DeliveredPush, PUSH_DELIVERY_NAMESPACE } from "../server/push-delivery";
import { createFakePermission, type FakeDevice } from "./fake-device";

const TOKEN_KEY = "push/token";

export interface FakeNotification {
	title: string;
	body: string;
	data: NotificationData;
}

export interface FakePushService extends PushService {
	/** The notification tray, oldest first. */
	notifications: FakeNotification[];
	badgeCount: number;
	receivePush(push: DeliveredPush): Promise<void>;
	tapNotification(notification: FakeNotification): void;
	onTrayChange?(): void;
}

/** Receives what the dev server's fake APNs accepts for this device, for as long as `onMessage` has a listener. */
export function createFakePushService(apiUrl: string, device: FakeDevice): FakePushService {
	const messageListeners = new Set<PushListener>();
	let tapListener: ((data: NotificationData) => void) | undefined;
	let pendingTap: NotificationData | undefined;

	const getToken = once(async (): Promise<string> => {
		const token = (await device.storage.getItem(TOKEN_KEY)) ?? createId().replaceAll("-", "");
		await device.storage.setItem(TOKEN_KEY, token);
		return token;
	});
	const socket = io(apiUrl + PUSH_DELIVERY_NAMESPACE, {
		transports: ["websocket"],
		autoConnect: false,
		forceNew: true,
		auth: async (sendHandshake) => sendHandshake({ token: await getToken() }),
	});

	function setNotifications(notifications: FakeNotification[]): void {
		service.notifications = notifications;
		service.onTrayChange?.();
	}

	const service: FakePushService = {
		...createFakePermission(device, "notifications"),
		notifications: [],
		badgeCount: 0,
		registerDevice: async () => ({ kind: "apns", token: await getToken() }),
		async unregisterDevice() {},
		onTokenChange: () => () => {},
		onMessage(listener) {
			messageListeners.add(listener);
			socket.connect();
			return () => {
				messageListeners.delete(listener);
				if (messageListeners.size === 0) socket.disconnect();
			};
		},
		onNotificationTap(listener) {
			tapListener = listener;
			if (pendingTap) listener(pendingTap);
			pendingTap = undefined;
			return () => {
				tapListener = undefined;
			};
		},
		dismissNotifications: async (isMatch) =>
			setNotifications(service.notifications.filter(({ data }) => !isMatch(data))),
		async setBadgeCount(count) {
			service.badgeCount = count;
		},
		async receivePush(push) {
			if (!push.alert) {
				await Promise.all([...messageListeners].map((listener) => listener(push.data)));
			} else if ((await service.getPermission()) === "granted") {
				const data = notificationDataSchema.parse(push.data);
				const otherNotifications = service.notifications.filter((notification) => notification.data.tag !== data.tag);
				service.badgeCount = push.badgeCount ?? service.badgeCount;
				setNotifications([...otherNotifications, { ...push.alert, data }]);
			}
		},
		tapNotification({ data }) {
			void service.dismissNotifications(({ tag }) => tag === data.tag);
			if (tapListener) tapListener(data);
			else pendingTap = data;
		},
	};
	socket.on("push", service.receivePush);
	return service;
}

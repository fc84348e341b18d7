import type { NotificationData, PushToken } from "@tern/protocol/push";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import type { Permission } from "../permission";

export type PushListener = (data: unknown) => Promise<void> | void;

/** The permission covers visible notifications only. Tokens and silent pushes need none. */
export interface PushService extends Permission {
	/** Returns the device's APNs or FCM token. */
	registerDevice(): Promise<PushToken>;
	/** Stops pushes to this device until it registers again. */
	unregisterDevice(): Promise<void>;
	onTokenChange(listener: (pushToken: PushToken) => void): Unsubscribe;
	/**
	 * Receives the data of pushes that show nothing. The system may start the app in the background for one,
	 * with no screen mounted, so subscribe from `startApp`. The app stays awake until `listener` resolves.
	 */
	onMessage(listener: PushListener): Unsubscribe;
	/** Also reports, once, a tap that came before the subscription, such as the one that launched the app. */
	onNotificationTap(listener: (data: NotificationData) => void): Unsubscribe;
	dismissNotifications(isMatch: (data: NotificationData) => boolean): Promise<void>;
	setBadgeCount(count: number): Promise<void>;
}

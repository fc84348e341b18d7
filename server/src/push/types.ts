import type { NotificationCategory, NotificationData, PushData } from "@tern/protocol/push";
import type { LocalizedText } from "./localized-text";

interface ExpiringPush {
	/** How long the provider keeps the push for an unreachable device. */
	ttlSeconds: number;
}

/** A visible notification, subject to each device's notification settings. */
export interface AlertPush<Text = LocalizedText> extends ExpiringPush {
	type: "alert";
	category: NotificationCategory;
	title: Text;
	body: Text;
	data: NotificationData;
	badgeCount?: number;
}

/** VoIP on iOS, where the app must report an incoming call for each one. High-priority data on Android. */
interface CallPush extends ExpiringPush {
	type: "call";
	data: PushData;
}

/** Shows nothing. iOS may delay or drop it. */
interface SilentPush extends ExpiringPush {
	type: "silent";
	data: PushData;
}

export type Push = AlertPush | CallPush | SilentPush;

/** A push in the language of its recipient. */
export type PreparedPush = AlertPush<string> | CallPush | SilentPush;

export type PushResult =
	| { status: "accepted" }
	| { status: "unregistered"; unregisteredAt?: Date }
	| { status: "unavailable"; retryAfterSeconds: number }
	| { status: "rejected"; reason: string };

export interface PushSender {
	/** Rejects when the provider cannot be reached. */
	sendPush(token: string, push: PreparedPush): Promise<PushResult>;
}

import type { NotificationCategory } from "@tern/protocol/push";
import type { PushTarget } from "./queries";
import type { AlertPush, Push } from "./types";

// Both providers refuse a payload over 4,096 bytes, and JSON takes up to 6 bytes for a code point.
const MAX_TITLE_CODE_POINTS = 100;
const MAX_BODY_CODE_POINTS = 400;

const GENERIC_BODIES: Record<NotificationCategory, string> = {
	direct: "New message",
	group: "New message",
	channel: "New post",
	call: "Missed call",
	meeting: "Meeting update",
	task: "Task reminder",
};

function truncateText(text: string, maxCodePoints: number): string {
	const codePoints = [...text];
	return codePoints.length > maxCodePoints ? `${codePoints.slice(0, maxCodePoints - 1).join("")}…` : text;
}

/** The same notification without names or text. */
export function removePreview(push: AlertPush): AlertPush {
	return { ...push, title: "Tern", body: GENERIC_BODIES[push.category] };
}

/** Applies the device's settings. Returns undefined when `push` does not go to `target`. */
export function preparePush(push: Push, { kind, settings }: PushTarget): Push | undefined {
	const iosTokenKind = push.type === "call" ? "voip" : "apns";
	if (kind !== "fcm" && kind !== iosTokenKind) return undefined;
	if (push.type !== "alert") return push;
	if (settings.mutedCategories.includes(push.category)) return undefined;

	const { title, body } = settings.showPreviews ? push : removePreview(push);
	return {
		...push,
		title: truncateText(title, MAX_TITLE_CODE_POINTS),
		body: truncateText(body, MAX_BODY_CODE_POINTS),
		badgeCount: settings.showBadge ? push.badgeCount : undefined,
	};
}

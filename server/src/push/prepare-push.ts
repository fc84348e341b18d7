import type { NotificationCategory } from "@tern/protocol/push";
import { type LocalizedText, resolveText } from "./localized-text";
import type { PushTarget } from "./queries";
import type { AlertPush, PreparedPush, Push } from "./types";

// Both providers refuse a payload over 4,096 bytes, and JSON takes up to 6 bytes for a code point.
const MAX_TITLE_CODE_POINTS = 100;
const MAX_BODY_CODE_POINTS = 400;

const GENERIC_BODIES: Record<NotificationCategory, LocalizedText> = {
	direct: { en: "New message", es: "Mensaje nuevo" },
	group: { en: "New message", es: "Mensaje nuevo" },
	channel: { en: "New post", es: "Publicación nueva" },
	call: { en: "Missed call", es: "Llamada perdida" },
	meeting: { en: "Meeting update", es: "Novedades de una reunión" },
	task: { en: "Task reminder", es: "Recordatorio de tarea" },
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
export function preparePush(push: Push, { kind, settings, language }: PushTarget): PreparedPush | undefined {
	const iosTokenKind = push.type === "call" ? "voip" : "apns";
	if (kind !== "fcm" && kind !== iosTokenKind) return undefined;
	if (push.type !== "alert") return push;
	if (settings.mutedCategories.includes(push.category)) return undefined;

	const { title, body } = settings.showPreviews ? push : removePreview(push);
	return {
		...push,
		title: truncateText(resolveText(title, language), MAX_TITLE_CODE_POINTS),
		body: truncateText(resolveText(body, language), MAX_BODY_CODE_POINTS),
		badgeCount: settings.showBadge ? push.badgeCount : undefined,
	};
}

import type { Presence } from "@tern/protocol/users";
import dayjs from "dayjs";
import { t } from "i18next";
import { formatListTime } from "./dates";

/** Undefined when the presence is unknown or hidden. */
export function getPresenceText(presence: Presence | undefined): string | undefined {
	if (presence?.online) return t("chat.online");
	const lastSeenAt = presence?.lastSeenAt;
	if (!lastSeenAt) return undefined;
	const wasYesterday = dayjs().subtract(1, "day").isSame(lastSeenAt, "day");
	return wasYesterday ? t("chat.lastSeenYesterday") : t("chat.lastSeen", { time: formatListTime(lastSeenAt) });
}

import { type Call, type CallEvent, findParticipant } from "@tern/protocol/calls";
import { normalizeSearchText } from "@tern/protocol/text";
import type { UserProfile } from "@tern/protocol/users";
import dayjs from "dayjs";
import { t } from "i18next";
import { formatDay } from "./dates";
import { getDisplayName, getFirstName } from "./names";

export type CallHistoryRow =
	| { type: "day"; id: string }
	/** `missedCount` is above 1 when the row stands for consecutive missed calls from one conversation. */
	| { type: "call"; id: string; call: Call; missedCount: number };

function listOtherUsers(call: Call, viewerId: string): UserProfile[] {
	return call.participants.map(({ user }) => user).filter(({ id }) => id !== viewerId);
}

/** The other person in a one-to-one call. */
export function findCallPeer(call: Call, viewerId: string): UserProfile | undefined {
	const otherUsers = listOtherUsers(call, viewerId);
	return call.groupTitle === null && otherUsers.length === 1 ? otherUsers[0] : undefined;
}

export function getCallTitle(call: Call, viewerId: string): string {
	const peer = findCallPeer(call, viewerId);
	return call.groupTitle ?? (peer ? getDisplayName(peer) : listOtherUsers(call, viewerId).map(getFirstName).join(", "));
}

export function isMissedCall(call: Call, viewerId: string): boolean {
	const participant = findParticipant(call, viewerId);
	return participant?.joinedAt === null && (participant.state === "missed" || participant.state === "busy");
}

/** "45 s", "12 min" or "1 h 5 min". */
export function formatCallDuration(seconds: number): string {
	if (seconds < 60) return t("calls.duration.seconds", { seconds });
	const minutes = Math.round(seconds / 60);
	if (minutes < 60) return t("calls.duration.minutes", { minutes });
	return t("calls.duration.hours", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** The viewer's part in a call, such as "Missed" or "Outgoing · 12 min". */
export function describeCall(call: Call, viewerId: string): string {
	if (isMissedCall(call, viewerId)) return t("calls.history.missed");
	const { joinedAt, leftAt } = findParticipant(call, viewerId) ?? {};
	if (!joinedAt || !leftAt) return t("calls.history.declined");

	const direction = call.callerId === viewerId ? "outgoing" : "incoming";
	const label = t(`calls.history.${findCallPeer(call, viewerId) ? direction : "group"}`);
	if (!call.answeredAt)
		return `${label} · ${t(`calls.history.${call.state === "declined" ? "declined" : "noAnswer"}`)}`;
	const connectedAt = Math.max(Date.parse(joinedAt), Date.parse(call.answeredAt));
	return `${label} · ${formatCallDuration(dayjs(leftAt).diff(connectedAt, "second"))}`;
}

/** The text of a call's entry in its chat. `context` is the i18next context. */
export function describeCallEvent(
	{ kind, state, durationSeconds }: CallEvent,
	callerName: string,
	context?: string,
): string {
	const result = state === "ended" ? formatCallDuration(durationSeconds) : t(`calls.history.${state}`);
	return t(`calls.entry.${kind}`, { context, callerName, result });
}

export function searchCalls(calls: Call[], viewerId: string, query: string): Call[] {
	const searchText = normalizeSearchText(query);
	return calls.filter((call) => normalizeSearchText(getCallTitle(call, viewerId)).includes(searchText));
}

/** `calls` are newest first. */
export function buildCallHistory(calls: Call[], viewerId: string): CallHistoryRow[] {
	const rows: CallHistoryRow[] = [];
	let currentDay: string | undefined;
	for (const call of calls) {
		const day = formatDay(call.startedAt);
		if (day !== currentDay) rows.push({ type: "day", id: day });
		currentDay = day;

		const isMissed = isMissedCall(call, viewerId);
		const lastRow = rows.at(-1);
		const isSameChat = lastRow?.type === "call" && lastRow.call.conversationId === call.conversationId;
		if (isMissed && isSameChat && lastRow.missedCount > 0) lastRow.missedCount += 1;
		else rows.push({ type: "call", id: call.id, call, missedCount: isMissed ? 1 : 0 });
	}
	return rows;
}

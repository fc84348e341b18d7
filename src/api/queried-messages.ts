import type { QueryClient } from "@tanstack/react-query";
import type { Message } from "@tern/protocol/messages";
import { isPlainObject, mapValues } from "es-toolkit";
import type { MessagePredicate } from "@/src/utils/expiry";

// Pins, quotes, galleries and search results hold messages in different shapes. Finding them by structure
// means that a new query cannot forget to erase its expired ones.

function isMessage(value: unknown): value is Message {
	return isPlainObject(value) && "expiresAt" in value && "sequence" in value;
}

export function listMessages(data: unknown): Message[] {
	if (isMessage(data)) return [data];
	return Array.isArray(data) || isPlainObject(data) ? Object.values(data).flatMap(listMessages) : [];
}

/** Drops a matching message from an array, and replaces any other with null. */
function omitMessages(data: unknown, isMatch: MessagePredicate): unknown {
	if (isMessage(data)) return isMatch(data) ? null : data;
	if (Array.isArray(data)) {
		return data.filter((item) => !(isMessage(item) && isMatch(item))).map((item) => omitMessages(item, isMatch));
	}
	return isPlainObject(data) ? mapValues(data, (value) => omitMessages(value, isMatch)) : data;
}

export function listQueriedMessages(queryClient: QueryClient): Message[] {
	return queryClient.getQueriesData({}).flatMap(([, data]) => listMessages(data));
}

export function eraseQueriedMessages(queryClient: QueryClient, isMatch: MessagePredicate): void {
	for (const [queryKey, data] of queryClient.getQueriesData({})) {
		if (listMessages(data).some(isMatch)) queryClient.setQueryData(queryKey, omitMessages(data, isMatch));
	}
}

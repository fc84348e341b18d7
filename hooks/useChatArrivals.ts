import type { Message } from "@tern/protocol/messages";
import { useState } from "react";
import { isUnsentMessage } from "@/src/utils/messages";

/** True once for each message that arrived after the list opened. */
export type ConsumeArrival = (message: Message) => boolean;

function createArrivalTracker(lastSequence: number): ConsumeArrival {
	const openedAtMs = Date.now();
	const seenClientIds = new Set<string>();
	return (message) => {
		const isNew = isUnsentMessage(message)
			? Date.parse(message.createdAt) > openedAtMs
			: message.sequence > lastSequence;
		const wasSeen = seenClientIds.has(message.clientId);
		seenClientIds.add(message.clientId);
		return isNew && !wasSeen;
	};
}

/** The list recycles its rows, so mounting does not tell a row that its message is new. */
export function useChatArrivals(lastSequence: number): ConsumeArrival {
	const [consumeArrival] = useState(() => createArrivalTracker(lastSequence));
	return consumeArrival;
}

import type { Presence } from "@tern/protocol/users";
import { union } from "es-toolkit/array/union";
import { without } from "es-toolkit/array/without";
import type { AppClient } from "@/src/client";
import type { Unsubscribe } from "@/src/utils/subscriptions";

/** Longer than the interval at which a composer repeats its typing event. */
const TYPING_TIMEOUT_MS = 5_000;

export async function refreshPresences({ api, stores }: AppClient): Promise<void> {
	const { data } = await api.get<{ presences: Presence[] }>("/presences");
	stores.presences.runTransaction(() => {
		for (const presence of data.presences) stores.presences.set(presence.userId, presence);
	});
}

/** Tracks who is online and who is typing. */
export function startPresence({ socket, stores, syncQueue }: AppClient): Unsubscribe {
	const typingTimers = new Map<string, ReturnType<typeof setTimeout>>();

	function setTyping(conversationId: string, userId: string, isTyping: boolean): void {
		const timerKey = `${conversationId}:${userId}`;
		clearTimeout(typingTimers.get(timerKey));
		typingTimers.delete(timerKey);
		if (isTyping)
			typingTimers.set(
				timerKey,
				setTimeout(() => setTyping(conversationId, userId, false), TYPING_TIMEOUT_MS),
			);
		const userIds = stores.typingUserIds.get(conversationId) ?? [];
		stores.typingUserIds.set(conversationId, isTyping ? union(userIds, [userId]) : without(userIds, userId));
	}

	socket.on("typing", ({ conversationId, userId }) => setTyping(conversationId, userId, true));
	socket.on("message:new", ({ conversationId, senderId }) => setTyping(conversationId, senderId, false));
	socket.on("presence", (presence) => syncQueue.enqueueTask(() => stores.presences.set(presence.userId, presence)));
	socket.on("disconnect", () => {
		for (const { userId } of stores.presences.getAll()) stores.presences.delete(userId);
	});

	return () => {
		for (const timer of typingTimers.values()) clearTimeout(timer);
	};
}

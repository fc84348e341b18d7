import type { Message } from "@tern/protocol/messages";
import { useMemo } from "react";
import { useClient } from "@/contexts/session-context";
import { applyPendingChanges } from "@/src/utils/pending-changes";
import { useRecords } from "./useStore";

/** `messages` with the user's own changes that the server has yet to accept. */
export function useChangedMessages(messages: readonly Message[]): Message[] {
	const changes = useRecords(useClient().stores.pendingChanges);
	return useMemo(() => applyPendingChanges(messages, changes), [messages, changes]);
}

import { useEffect, useEffectEvent } from "react";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "./useStore";

/** Calls `onInsert` once for each text that Juno's sheet inserts into this chat. */
export function useComposerInsertion(conversationId: string, onInsert: (text: string) => void): void {
	const { composerInsertions } = useClient().stores.assistant;
	const insertedText = useRecord(composerInsertions, conversationId);
	const insertText = useEffectEvent(onInsert);

	useEffect(() => {
		if (insertedText === undefined) return;
		composerInsertions.delete(conversationId);
		insertText(insertedText);
	}, [composerInsertions, conversationId, insertedText]);
}

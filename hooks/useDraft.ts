import { useEffect, useState } from "react";
import { useDebouncedCallback, useThrottledCallback } from "use-debounce";
import { useClient } from "@/contexts/session-context";
import { saveDraft, sendTypingEvent } from "@/src/actions/messages";

const DRAFT_SAVE_DELAY_MS = 400;
const TYPING_EVENT_INTERVAL_MS = 3_000;

export interface Draft {
	text: string;
	/** For keystrokes: also tells the other members that the user is typing. */
	changeText(text: string): void;
	/** Sets and saves the text at once. */
	replaceText(text: string): void;
}

/** The composer's text. It is component state, so a keystroke re-renders no list row. */
export function useDraft(conversationId: string): Draft {
	const client = useClient();
	const [text, setText] = useState(() => client.stores.drafts.get(conversationId) ?? "");
	const scheduleSave = useDebouncedCallback(
		(value: string) => saveDraft(client, conversationId, value),
		DRAFT_SAVE_DELAY_MS,
		{ maxWait: 2_000 },
	);
	const reportTyping = useThrottledCallback(() => sendTypingEvent(client, conversationId), TYPING_EVENT_INTERVAL_MS, {
		trailing: false,
	});

	useEffect(() => {
		const unsubscribe = client.services.appState.onChange(scheduleSave.flush);
		return () => {
			unsubscribe();
			scheduleSave.flush();
			reportTyping.cancel();
		};
	}, [client, scheduleSave, reportTyping]);

	// A refused edit is added to the draft, also while the chat is open.
	useEffect(() => {
		const { drafts } = client.stores;
		return drafts.subscribe(() => {
			const storedText = drafts.get(conversationId);
			if (storedText) setText(storedText);
		}, conversationId);
	}, [client, conversationId]);

	return {
		text,
		changeText(value) {
			setText(value);
			scheduleSave(value);
			if (value) reportTyping();
		},
		replaceText(value) {
			setText(value);
			scheduleSave.cancel();
			reportTyping.cancel();
			saveDraft(client, conversationId, value);
		},
	};
}

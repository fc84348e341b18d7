import { useClient } from "@/contexts/session-context";
import { useRecord } from "./useStore";

interface AssistantDraft {
	text: string;
	onChangeText(text: string): void;
}

/** An unsent question, kept across screens and launches. */
export function useAssistantDraft(draftKey: string): AssistantDraft {
	const { drafts } = useClient().stores.assistant;
	return {
		text: useRecord(drafts, draftKey) ?? "",
		onChangeText: (text) => (text ? drafts.set(draftKey, text) : drafts.delete(draftKey)),
	};
}

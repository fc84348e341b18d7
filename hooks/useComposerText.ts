import { useState } from "react";
import type { ComposerTarget } from "@/contexts/chat-context";
import { type Draft, useDraft } from "./useDraft";
import { useMessage } from "./useMessage";

/** The draft or, during an edit, the edited message's text. An edit leaves the draft as it was. */
export function useComposerText(conversationId: string, target: ComposerTarget | undefined): Draft {
	const draft = useDraft(conversationId);
	const editTarget = target?.mode === "edit" ? target : undefined;
	const { message } = useMessage(conversationId, editTarget?.messageId);
	const [edit, setEdit] = useState<{ target: ComposerTarget; text: string }>();
	if (!editTarget) return draft;

	const setText = (text: string): void => setEdit({ target: editTarget, text });
	return {
		text: edit?.target === editTarget ? edit.text : (message?.body ?? ""),
		changeText: setText,
		replaceText: setText,
	};
}

import { canForwardMessage } from "@tern/protocol/message-rules";
import type { Message } from "@tern/protocol/messages";
import type { TaskSource } from "@tern/protocol/tasks";
import { createExcerpt } from "./assistant-context";
import { isActionableMessage } from "./messages";
import { getSharedText } from "./shared-messages";

/** In code points, so that the title fits its limit in any script. */
const TITLE_LENGTH = 90;

export interface TaskDraft {
	title: string;
	notes: string | null;
	source: TaskSource;
}

/** A task copies the text, as forwarding does, so a disappearing message cannot become one. */
export function canCreateTask(message: Message): boolean {
	return isActionableMessage(message) && canForwardMessage(message);
}

/** A message that does not fit the title goes into the notes in full. */
export function createTaskDraft(message: Message): TaskDraft {
	const text = getSharedText(message);
	const title = createExcerpt(text, TITLE_LENGTH);
	return {
		title,
		notes: title === text ? null : text,
		source: { type: "message", conversationId: message.conversationId, messageId: message.id },
	};
}

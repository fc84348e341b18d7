import type { ErrorCode } from "@tern/protocol/errors";
import type { Proposal } from "@tern/protocol/proposals";
import type { Store } from "tinybase/store";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import { type AssistantHistory, openAssistantHistory } from "./assistant-history";
import type { Persister } from "./persister";
import { createRecordTable, createRecordValue, type RecordTable, type RecordValue } from "./records";

/** The draft key of a question that will start a thread. */
export const NEW_THREAD_DRAFT_KEY = "new";

/** A reply that is not saved yet. */
export interface PendingReply {
	messageId: string;
	text: string;
	proposals?: Proposal[];
	/** With `text`, the save failed. Without it, the request did. */
	errorCode?: ErrorCode;
}

/** A question whose save has not been acknowledged. The server may have stored it. */
export interface UnconfirmedQuestion {
	threadId: string;
	message: AssistantMessage;
}

export interface AssistantStores {
	history: AssistantHistory;
	isSpeakerOn: RecordValue<boolean>;
	/** Unsent questions by thread or conversation id. */
	drafts: RecordTable<string>;
	/** By draft key. */
	unconfirmedQuestions: RecordTable<UnconfirmedQuestion>;
	isRecoveryPromptDismissed: RecordValue<boolean>;

	/** By thread id. */
	pendingReplies: RecordTable<PendingReply>;
	/** By thread id, for as long as a reply is in progress. */
	replyControllers: Map<string, AbortController>;
	focusedThreadId: RecordValue<string | null>;
	spokenMessageId: RecordValue<string | null>;
	/** Text for a chat's composer to append, by conversation id. */
	composerInsertions: RecordTable<string>;
}

export async function openAssistantStores(
	persister: Persister,
	accountStore: Store,
	memoryStore: Store,
): Promise<AssistantStores> {
	return {
		history: await openAssistantHistory(persister),
		isSpeakerOn: createRecordValue(accountStore, "isAssistantSpeakerOn", false),
		drafts: createRecordTable(accountStore, "assistantDrafts"),
		unconfirmedQuestions: createRecordTable(accountStore, "unconfirmedQuestions"),
		isRecoveryPromptDismissed: createRecordValue(accountStore, "isRecoveryPromptDismissed", false),

		pendingReplies: createRecordTable(memoryStore, "pendingReplies"),
		replyControllers: new Map(),
		focusedThreadId: createRecordValue<string | null>(memoryStore, "focusedThreadId", null),
		spokenMessageId: createRecordValue<string | null>(memoryStore, "spokenMessageId", null),
		composerInsertions: createRecordTable(memoryStore, "composerInsertions"),
	};
}

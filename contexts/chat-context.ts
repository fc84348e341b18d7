import { createContext } from "react";
import { createStore } from "tinybase/store";
import { createMessageShard, type MessageShard } from "@/src/stores/message-shard";

/** The message that the composer replies to or edits. */
export interface ComposerTarget {
	mode: "reply" | "edit";
	messageId: string;
	/** Set for an edit. The message can expire before the edit is saved. */
	expiresAt?: string | null;
}

export const EMPTY_SHARD = createMessageShard(createStore());

/** The open chat's cached messages. Empty until they are loaded. */
export const MessageShardContext = createContext<MessageShard>(EMPTY_SHARD);

/** Holds only the setter, so that starting a reply re-renders no list row. */
export const SetComposerTargetContext = createContext<(target: ComposerTarget) => void>(() => {});

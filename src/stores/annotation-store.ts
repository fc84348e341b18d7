import type { Message } from "@tern/protocol/messages";
import { createStore } from "tinybase/store";
import { createRecordTable, type RecordTable } from "./records";

/** Text from Juno that is shown under a message. It has neither field while it loads. */
export interface Annotation {
	text?: string;
	errorText?: string;
}

/** Lives in memory while one chat is open, so that no copy of a message's text outlives the message. */
export interface AnnotationStore {
	annotations: RecordTable<Annotation>;
	controllers: Map<string, AbortController>;
}

export function createAnnotationStore(): AnnotationStore {
	return { annotations: createRecordTable(createStore(), "annotations"), controllers: new Map() };
}

export function getAnnotationKind({ kind }: Message): "transcript" | "translation" {
	return kind === "voice" ? "transcript" : "translation";
}

/** An edit or deletion changes the key, which hides an outdated annotation. */
export function getAnnotationKey({ id, editedAt, deleted }: Message): string {
	return [id, editedAt, deleted].join();
}

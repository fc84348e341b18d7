import type { Call } from "@tern/protocol/calls";
import { Mutex } from "async-mutex";
import { createStore, type Store } from "tinybase/store";
import { createMemoryValue } from "./memory-value";
import { createRecordTable, createRecordValue, type RecordTable, type RecordValue } from "./records";

export interface CurrentCall {
	callId: string;
	/** The app plays the ringtone itself only when the phone's own call screen is unavailable. */
	phase: "ringingOnSystem" | "ringingInApp" | "joined";
}

export interface CallStores {
	/** The latest version of every call that has been live since launch. History is a query. */
	recentCalls: RecordTable<Call>;
	/** The call that rings on, or runs on, this device. */
	currentCall: RecordValue<CurrentCall | null>;
	/** Held by whatever changes `currentCall`, so that an event cannot overtake the response to a join. */
	transitionLock: Mutex;
	/** The start time of the newest call that the user has seen in the Calls tab. */
	lastSeenCallAt: RecordValue<string>;
}

export function createCallStores(accountStore: Store): CallStores {
	return {
		recentCalls: createRecordTable(createStore(), "recentCalls"),
		currentCall: createMemoryValue<CurrentCall | null>(null),
		transitionLock: new Mutex(),
		lastSeenCallAt: createRecordValue(accountStore, "lastSeenCallAt", ""),
	};
}

import type { Store } from "tinybase";
import { createMemoryValue } from "./memory-value";
import { createRecordValue, type RecordValue } from "./records";

export interface AppLockStores {
	isEnabled: RecordValue<boolean>;
	/** The time in the background after which the app locks. */
	timeoutMinutes: RecordValue<number>;

	/** `covered` hides the content while the app is not active, and ends without authentication. */
	status: RecordValue<"unlocked" | "covered" | "locked">;
	backgroundedAtMs: RecordValue<number | null>;
}

export function createAppLockStores(persistedStore: Store): AppLockStores {
	const isEnabled = createRecordValue(persistedStore, "isAppLockEnabled", false);
	return {
		isEnabled,
		timeoutMinutes: createRecordValue(persistedStore, "appLockTimeoutMinutes", 1),
		status: createMemoryValue(isEnabled.get() ? "locked" : "unlocked"),
		backgroundedAtMs: createMemoryValue(null),
	};
}

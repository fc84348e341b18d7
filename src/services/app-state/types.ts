import type { Unsubscribe } from "@/src/utils/subscriptions";

export interface AppStateService {
	isForeground(): boolean;
	/** Unlike `isForeground`, false in the iOS app switcher and under a system prompt. */
	isActive(): boolean;
	onChange(listener: () => void): Unsubscribe;
}

import type { Unsubscribe } from "@/src/utils/subscriptions";

export interface AppStateService {
	isForeground(): boolean;
	onChange(listener: () => void): Unsubscribe;
}

import type { Unsubscribe } from "@/src/utils/subscriptions";

export interface NetworkService {
	/** Fires when the device loses, gains or switches its network. */
	onChange(listener: () => void): Unsubscribe;
}

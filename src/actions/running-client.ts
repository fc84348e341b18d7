import { Mutex } from "async-mutex";
import type { AppClient } from "@/src/client";
import type { Services } from "@/src/services/types";

/** The screens and a background launch share one client, so that the stores are never open twice. */
export interface ClientSlot {
	client?: AppClient;
	/** Held while a client is being started or destroyed. */
	lock: Mutex;
}

const slotsByDevice = new WeakMap<Services, ClientSlot>();

export function getClientSlot(services: Services): ClientSlot {
	const slot = slotsByDevice.get(services) ?? { lock: new Mutex() };
	slotsByDevice.set(services, slot);
	return slot;
}

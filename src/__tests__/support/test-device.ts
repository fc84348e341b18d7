import { EventEmitter } from "node:events";
import { createFakeServices } from "@/dev/services/fake-services";
import { createFakeStorage } from "@/dev/services/fake-storage";
import { getClientSlot } from "@/src/actions/running-client";
import { registerCleanup } from "./cleanup";
import { startNetworkProxy } from "./network-proxy";

/** A phone with its own storage and network. */
export async function createTestDevice(server, { grantsPermissions = true } = {}) {
	const proxy = await startNetworkProxy(server.url);
	registerCleanup(proxy.stop);
	const events = new EventEmitter().setMaxListeners(0);
	const storedEntries = {};
	const keychainEntries = {};
	let isForeground = true;

	function subscribeToEvent(eventName, listener) {
		events.on(eventName, listener);
		return () => void events.off(eventName, listener);
	}

	const device = {
		proxy,
		storedEntries,
		keychainEntries,
		services: {
			...createFakeServices(proxy.url, {
				storage: createFakeStorage({}),
				askUser: async () => grantsPermissions,
			}),
			// Separate from the storage above, in which the fakes keep what belongs to the system.
			storage: createFakeStorage(storedEntries),
			secureStorage: createFakeStorage(keychainEntries),
			network: { onChange: (listener) => subscribeToEvent("network", listener) },
			appState: {
				isForeground: () => isForeground,
				isActive: () => isForeground,
				onChange: (listener) => subscribeToEvent("appState", listener),
			},
		},
		setOnline(isOnline) {
			proxy.isOnline = isOnline;
			proxy.dropsResponses = false;
			proxy.closeConnections();
			events.emit("network");
		},
		setForeground(value) {
			isForeground = value;
			events.emit("appState");
		},
	};
	// A launch or a call push can still be starting a client when the test ends. It would reconnect for ever.
	const slot = getClientSlot(device.services);
	registerCleanup(() => slot.lock.runExclusive(() => slot.client?.stop()));
	return device;
}

import type { AppClient } from "@/src/client";

/** Every sync runs again when the socket connects. */
export function restartSync({ socket, stores }: AppClient): void {
	stores.catchUpError.set(null);
	stores.planner.syncError.set(null);
	socket.disconnect().connect();
	stores.connectionStatus.set("connecting");
}

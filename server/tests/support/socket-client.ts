import { io } from "socket.io-client";
import { onTestFinished, vi } from "vitest";

/** Connects as `user` until the test ends, and records every event. */
export async function connectSocket(server, user) {
	const socket = io(server.url, {
		transports: ["websocket"],
		auth: { token: user.accessToken },
		reconnection: false,
		forceNew: true,
	});
	const events = [];
	socket.onAny((name, payload) => events.push({ name, payload }));
	onTestFinished(() => void socket.disconnect());
	await new Promise((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));

	const getPayloads = (name) => events.filter((event) => event.name === name).map((event) => event.payload);
	return {
		socket,
		/** Resolves to the whole ack. */
		sendRequest: (name, payload) => socket.emitWithAck(name, payload),
		waitForEvent: (name, isMatch = (_payload) => true) =>
			vi.waitUntil(() => getPayloads(name).find(isMatch), { timeout: 20_000, interval: 5 }),
		/** Makes a round trip first, so the result includes everything that the server has emitted so far. */
		async listEvents(name) {
			await socket.emitWithAck("typing", {});
			return getPayloads(name);
		},
	};
}

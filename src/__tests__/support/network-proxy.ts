import { once } from "node:events";
import { globalAgent } from "node:http";
import { connect, createServer } from "node:net";

// Unlike a phone's HTTP stack, Node does not retry a request on a pooled connection that was just cut.
globalAgent.keepAlive = false;

/** One device's network: a loopback TCP proxy in front of the server. */
export async function startNetworkProxy(serverUrl) {
	const deviceSockets = new Set();
	const proxy = {
		url: "",
		isOnline: true,
		/** Requests still arrive, but their responses are lost. */
		dropsResponses: false,
		closeConnections() {
			for (const socket of deviceSockets) socket.destroy();
		},
		stop() {
			proxy.closeConnections();
			listener.close();
		},
	};

	const listener = createServer((deviceSocket) => {
		if (!proxy.isOnline) return deviceSocket.destroy();
		const serverSocket = connect(Number(new URL(serverUrl).port), "127.0.0.1");
		deviceSockets.add(deviceSocket);
		deviceSocket.pipe(serverSocket);
		serverSocket.on("data", (chunk) => proxy.dropsResponses || deviceSocket.write(chunk));
		serverSocket.on("error", () => {}).on("close", () => deviceSocket.end());
		deviceSocket
			.on("error", () => {})
			.on("close", () => {
				deviceSockets.delete(deviceSocket);
				serverSocket.destroy();
			});
	}).listen(0, "127.0.0.1");
	await once(listener, "listening");
	proxy.url = `http://127.0.0.1:${listener.address().port}`;
	return proxy;
}

import { randomBytes } from "node:crypto";

/** Registers a new push token for the session of `user`, and returns it. */
export async function registerPushToken(user, kind = "apns") {
	const token = randomBytes(32).toString("hex");
	await user.api.put("/push/token", { kind, token });
	return token;
}

/** Registers a push token and moves the user's app to the background. */
export async function moveToBackground(user) {
	await user.sendRequest("presence", { online: false });
	return registerPushToken(user);
}

/** Everything pushed to `token` once the queued messages have been processed. */
export async function listMessagePushes(server, token) {
	await server.context.messageNotifier.flushQueue();
	return server.fakes.push.listPushes(token);
}

import { createTestUser } from "./users";

export function createConsentingUser(server, profile = {}) {
	return createTestUser(server, { assistantConsent: true, ...profile });
}

/** Resolves to the response, with its parsed `events`, their joined `text` and the `errorCode` of any failure. */
export async function requestReply(user, question, fields = {}) {
	const response = await user.api.post("/assistant/reply", { turns: [{ role: "user", content: question }], ...fields });
	const frames = response.status === 200 ? response.body.trim().split("\n\n") : [];
	const events = frames.map((frame) => JSON.parse(frame.replace("data: ", "")));
	return {
		...response,
		events,
		text: events.map((event) => event.text ?? "").join(""),
		errorCode: (events.at(-1) ?? response.body).error?.code,
	};
}

export async function getUsage(user) {
	return (await user.api.get("/assistant/usage")).body;
}

export function getLastPrompt(server) {
	return server.fakes.modelHost.listRequests().at(-1).messages;
}

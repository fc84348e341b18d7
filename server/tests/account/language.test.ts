import { describe, expect, it } from "vitest";
import { createConsentingUser, getLastPrompt, requestReply } from "../support/assistant";
import { createDirectChat, sendText } from "../support/chats";
import { listMessagePushes, moveToBackground } from "../support/push";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

describe("the account's language", () => {
	it.each([
		[{ languagePreference: "es", systemLanguage: "en" }, "Mensaje temporal"],
		[{ languagePreference: "system", systemLanguage: "es" }, "Mensaje temporal"],
		[{ languagePreference: "en", systemLanguage: "es" }, "Disappearing message"],
	])("with %o, a push says %s", async (settings, expectedBody) => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await ben.api.patch("/users/me", settings);
		await ana.api.patch(`/conversations/${conversationId}`, { disappearSeconds: 86_400 });
		const token = await moveToBackground(ben);
		await sendText(ana, conversationId, "Room 412");
		expect(await listMessagePushes(server, token)).toMatchObject([{ alert: { body: expectedBody } }]);
	});

	it("overrides the phone's language for Juno", async () => {
		const user = await createConsentingUser(server, { languagePreference: "es" });
		await requestReply(user, "2 + 2", { languageTag: "en-US" });
		expect(getLastPrompt(server)[0].content).toContain('"languageTag":"es"');
	});

	it("refuses an unsupported language", async () => {
		const user = await createConsentingUser(server);
		expect((await user.api.patch("/users/me", { languagePreference: "xx" })).status).toBe(400);
	});
});

it.each([
	["/privacy", "es-AR,es;q=0.9", "Tern · Política de privacidad"],
	["/privacy", "fr", "Tern · Privacy Policy"],
	["/terms", "en-GB", "Tern · Terms of Service"],
])("GET %s with Accept-Language %s has the heading %s", async (path, acceptLanguage, heading) => {
	const response = await fetch(server.url + path, { headers: { "Accept-Language": acceptLanguage } });
	expect(await response.text()).toContain(`<h1>${heading}</h1>`);
});

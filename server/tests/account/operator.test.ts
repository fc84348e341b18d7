import { describe, expect, it } from "vitest";
import { runOperatorCommand } from "../../src/moderation/commands";
import { createConnectedUser, createDirectChat, sendText } from "../support/chats";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";
import { signIn } from "./support";

const server = await setUpServer();

function runCommand(...commandArguments) {
	return runOperatorCommand(server.context, commandArguments);
}

describe("operator commands", () => {
	it("lists a report with the reported text", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Buy followers");
		await ben.api.post("/reports", { targetType: "message", messageId: message.id, reason: "spam" });
		expect(JSON.parse(await runCommand("reports"))).toMatchObject([
			{ reportedUser: ana.username, reason: "spam", content: "Buy followers" },
		]);
	});

	it("refuses a suspended user's sign-in", async () => {
		const user = await createTestUser(server, { username: "spammer" });
		await runCommand("suspend", "@Spammer");
		expect((await signIn(server, user)).body.error.code).toBe("account_suspended");
	});

	it("signs out a suspended user's devices", async () => {
		const user = await createConnectedUser(server);
		await runCommand("suspend", user.username);
		expect((await user.api.get("/users/me")).status).toBe(401);
		await expect.poll(() => user.socket.connected, { timeout: 20_000 }).toBe(false);
	});

	it("lets an unsuspended user sign in", async () => {
		const user = await createTestUser(server);
		await runCommand("suspend", user.username);
		await runCommand("unsuspend", user.username);
		expect((await signIn(server, user)).status).toBe(200);
	});

	it("names an unknown username", async () => {
		await expect(runCommand("suspend", "nobody")).rejects.toThrow('No account has username="nobody"');
	});
});

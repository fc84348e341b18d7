import { describe, expect, it } from "vitest";
import { createConnectedUser } from "../support/chats";
import { setUpServer } from "../support/test-server";
import { createTestUser, PASSWORD, signInAgain } from "../support/users";
import { signIn } from "./support";

const server = await setUpServer();
const NEW_PASSWORD = "a different passphrase";

async function listSessions(user) {
	return (await user.api.get("/sessions")).body.sessions;
}

describe("changing the password", () => {
	it("replaces the password", async () => {
		const user = await createTestUser(server);
		await user.api.post("/auth/password", { password: PASSWORD, newPassword: NEW_PASSWORD });
		expect((await signIn(server, user)).status).toBe(401);
		expect((await signIn(server, user, { password: NEW_PASSWORD })).status).toBe(200);
	});

	it("refuses a wrong current password", async () => {
		const user = await createTestUser(server);
		const { body } = await user.api.post("/auth/password", { password: "wrong", newPassword: NEW_PASSWORD });
		expect(body.error.code).toBe("wrong_password");
	});

	it("refuses a short new password", async () => {
		const user = await createTestUser(server);
		const { body } = await user.api.post("/auth/password", { password: PASSWORD, newPassword: "short" });
		expect(body.error.fields).toHaveProperty("newPassword");
	});

	it("signs out only the other devices", async () => {
		const user = await createTestUser(server);
		await signInAgain(server, user);
		await user.api.post("/auth/password", { password: PASSWORD, newPassword: NEW_PASSWORD });
		expect(await listSessions(user)).toMatchObject([{ isCurrent: true }]);
	});
});

describe("signed-in devices", () => {
	it("lists the current device first", async () => {
		const user = await createTestUser(server);
		await signIn(server, user, { deviceName: "Pixel 9" });
		expect(await listSessions(user)).toMatchObject([{ isCurrent: true }, { isCurrent: false, deviceName: "Pixel 9" }]);
	});

	it("cuts off a device that another one signs out", async () => {
		const phone = await createConnectedUser(server);
		const [session] = await listSessions(phone);
		await (await signInAgain(server, phone)).api.delete(`/sessions/${session.id}`);
		expect((await phone.api.get("/users/me")).status).toBe(401);
		await expect.poll(() => phone.socket.connected).toBe(false);
	});

	it("signs out all other devices", async () => {
		const user = await createTestUser(server);
		await signInAgain(server, user);
		await user.api.delete("/sessions");
		expect(await listSessions(user)).toMatchObject([{ isCurrent: true }]);
	});

	it("refuses to sign out another user's device", async () => {
		const [session] = await listSessions(await createTestUser(server));
		expect((await (await createTestUser(server)).api.delete(`/sessions/${session.id}`)).status).toBe(404);
	});
});

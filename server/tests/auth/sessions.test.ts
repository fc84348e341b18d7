import { describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const server = await setUpServer();
const api = createHttpClient(server);

function refreshTokens({ refreshToken }) {
	return api.post("/auth/refresh", { refreshToken });
}

async function getAccessStatus({ accessToken }) {
	return (await createHttpClient(server, accessToken).get("/users/me")).status;
}

describe("access token", () => {
	it("expires after 15 minutes", async () => {
		const user = await createTestUser(server);
		server.clock.advanceSeconds(901);
		expect(await getAccessStatus(user)).toBe(401);
	});

	it("cannot be replaced by a refresh token", async () => {
		const user = await createTestUser(server);
		expect(await getAccessStatus({ accessToken: user.refreshToken })).toBe(401);
	});

	it("is required in the socket handshake", async () => {
		await expect(connectSocket(server, { accessToken: "forged" })).rejects.toMatchObject({
			data: { code: "unauthenticated" },
		});
	});

	it("ends a socket that answers its expiry with an invalid token", async () => {
		const user = await createTestUser(server);
		server.clock.advanceSeconds(895);
		const { socket } = await connectSocket(server, user);
		socket.on("auth:renew", (sendAck) => sendAck("forged"));
		await expect.poll(() => socket.connected).toBe(false);
	});
});

describe("refresh", () => {
	it("issues a working access token and a different refresh token", async () => {
		const user = await createTestUser(server);
		const { body: tokens } = await refreshTokens(user);
		expect(tokens.refreshToken).not.toBe(user.refreshToken);
		expect(await getAccessStatus(tokens)).toBe(200);
	});

	it("can be repeated when its response was lost", async () => {
		const user = await createTestUser(server);
		await refreshTokens(user);
		server.clock.advanceSeconds(3600);
		expect(await getAccessStatus((await refreshTokens(user)).body)).toBe(200);
	});

	it("ends the session when the old token returns after the new one has been in use", async () => {
		const user = await createTestUser(server);
		const { body: tokens } = await refreshTokens(user);
		await getAccessStatus(tokens);
		server.clock.advanceSeconds(61);
		expect((await refreshTokens(user)).body.error.code).toBe("session_revoked");
		expect(await getAccessStatus(tokens)).toBe(401);
	});
});

describe("sign-out", () => {
	it("invalidates both tokens at once", async () => {
		const user = await createTestUser(server);
		await api.post("/auth/signout", { refreshToken: user.refreshToken });
		expect([await getAccessStatus(user), (await refreshTokens(user)).status]).toEqual([401, 401]);
	});

	it("closes the device's socket", async () => {
		const user = await createTestUser(server);
		const { socket } = await connectSocket(server, user);
		await api.post("/auth/signout", { refreshToken: user.refreshToken });
		await expect.poll(() => socket.connected).toBe(false);
	});

	it("leaves other devices signed in", async () => {
		const phone = await createTestUser(server);
		const tablet = await signInAgain(server, phone);
		await api.post("/auth/signout", { refreshToken: phone.refreshToken });
		expect(await getAccessStatus(tablet)).toBe(200);
	});
});

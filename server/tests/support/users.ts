import { randomBytes, randomInt } from "node:crypto";
import { createHttpClient } from "./http-client";

export const PASSWORD = "correct horse battery";

export function createEmailAddress() {
	return `${randomBytes(6).toString("hex")}@example.com`;
}

export function createPhoneNumber() {
	return `+1415${randomInt(2_000_000, 9_999_999)}`;
}

/** Signs up by email. `profile` is applied with `PATCH /users/me`. */
export async function createTestUser(server, { plan = "free", regionCode = "US", ...profile } = {}) {
	const { body: session } = await createHttpClient(server).post("/auth/signup", {
		identifier: createEmailAddress(),
		password: PASSWORD,
		regionCode,
	});
	const api = createHttpClient(server, session.accessToken);
	await server.context.database.query("UPDATE users SET plan = $2 WHERE id = $1", [session.user.id, plan]);
	const { body: user } = await api.patch("/users/me", { displayName: "Test User", ...profile });
	return { ...user, api, accessToken: session.accessToken, refreshToken: session.refreshToken };
}

/** A second device, or a valid token after the clock has advanced. */
export async function signInAgain(server, user) {
	const { body } = await createHttpClient(server).post("/auth/signin", { identifier: user.email, password: PASSWORD });
	return {
		...user,
		api: createHttpClient(server, body.accessToken),
		accessToken: body.accessToken,
		refreshToken: body.refreshToken,
	};
}

export async function addConfirmedIdentifier(server, user, identifier) {
	await user.api.post("/users/me/identifiers/codes", { identifier, password: PASSWORD });
	return user.api.post("/users/me/identifiers", { identifier, verificationCode: getLatestCode(server, identifier) });
}

export function getLatestCode(server, recipient) {
	return server.fakes.codeDelivery.codesByRecipient.get(recipient);
}

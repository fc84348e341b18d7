import { randomUUID } from "node:crypto";
import { once } from "es-toolkit";
import express, { Router } from "express";
import { exportPKCS8, generateKeyPair, jwtVerify } from "jose";

/** Generating an RSA key is slow, so the fakes in one process share a pair. */
export const getRsaKeyPair = once(() => generateKeyPair("RS256", { extractable: true }));

interface FakeServiceAccount {
	privateKeyPem: string;
	/** The Authorization header of a client that has completed the exchange. */
	authorization: string;
	/** Serves `POST /token`. */
	tokenRoutes: Router;
}

/** Speaks Google's token exchange for service accounts. */
export async function createFakeServiceAccount(clientEmail: string): Promise<FakeServiceAccount> {
	const { publicKey, privateKey } = await getRsaKeyPair();
	const accessToken = randomUUID();
	const tokenRoutes = Router().post("/token", express.urlencoded(), async ({ body, host }, response) => {
		const expectedClaims = { issuer: clientEmail, audience: `http://${host}/token`, requiredClaims: ["scope", "exp"] };
		const assertion = await jwtVerify(body.assertion, publicKey, expectedClaims).catch(() => undefined);
		if (assertion && body.grant_type === "urn:ietf:params:oauth:grant-type:jwt-bearer") {
			response.json({ access_token: accessToken, expires_in: 3599, token_type: "Bearer" });
		} else {
			response.status(400).json({ error: "invalid_grant" });
		}
	});
	return { privateKeyPem: await exportPKCS8(privateKey), authorization: `Bearer ${accessToken}`, tokenRoutes };
}

import { randomBytes } from "node:crypto";
import { once } from "es-toolkit";
import { insertAccount } from "../../src/auth/account-queries";
import { hashPassword } from "../../src/auth/passwords";
import { startSession } from "../../src/auth/sessions";
import { createHttpClient } from "../support/http-client";
import { connectSocket } from "../support/socket-client";
import { createEmailAddress, PASSWORD } from "../support/users";

const passwordHash = await hashPassword(PASSWORD);

/** Skips sign-up's password hashing, and connects a socket only on first use, because every endpoint gets new users. */
async function createUser(server) {
	const { database, clock } = server.context;
	const userId = await insertAccount(database, {
		username: randomBytes(8).toString("hex"),
		identifier: { kind: "email", value: createEmailAddress() },
		passwordHash,
		timeZone: "UTC",
		createdAt: clock.now(),
	});
	await database.query("UPDATE users SET plan = 'pro', assistant_consent = true WHERE id = $1", [userId]);
	const { user, ...tokens } = await startSession(server.context, userId);
	return { ...user, ...tokens, ...createClients(server, tokens.accessToken) };
}

function createClients(server, accessToken?) {
	const getSocketClient = once(() => connectSocket(server, { accessToken }));
	return {
		api: createHttpClient(server, accessToken),
		/** A refused handshake resolves as a refused request does. */
		sendRequest: (name, payload) =>
			getSocketClient().then(
				(client) => client.sendRequest(name, payload),
				(error) => ({ ok: false, error: error.data }),
			),
	};
}

/** Creates the endpoint's users and resource, and returns a valid request for it. */
export async function prepareEndpoint(server, { fixture, input, headers }) {
	const [owner, member, removedMember, nonMember] = await Promise.all([1, 2, 3, 4].map(() => createUser(server)));
	const actors = { anonymous: createClients(server), nonMember, removedMember, member, owner };
	const resource = (await fixture?.({ server, ...actors, createUser: () => createUser(server) })) ?? {};
	const validInput = typeof input === "function" ? input(resource, actors) : input;
	return { actors, request: { parameters: resource, input: validInput, headers } };
}

function encodeUrlValue(value) {
	return encodeURIComponent((typeof value === "string" ? value : (JSON.stringify(value) ?? "")).toWellFormed());
}

/** `input` is the query of a GET request and the JSON body of any other. */
async function sendHttpRequest(server, { accessToken }, name, { parameters, input, headers }) {
	const [method, pathPattern] = name.split(" ");
	const path = pathPattern.replace(/:(\w+)/g, (_match, key) => encodeUrlValue(parameters[key]));
	const hasBody = method !== "GET" && method !== "HEAD";
	const queryEntries = hasBody ? [] : Object.entries(input ?? {});
	const query = queryEntries.map((entry) => entry.map(encodeUrlValue).join("=")).join("&");
	const response = await fetch(`${server.url}${path}?${query}`, {
		method,
		headers: {
			"Content-Type": "application/json",
			...(accessToken && { Authorization: `Bearer ${accessToken}` }),
			...headers,
		},
		body: hasBody ? JSON.stringify(input) : undefined,
		redirect: "manual",
	});
	const text = await response.text();
	if (response.status < 400) return { text };
	return { text, failure: text.startsWith('{"error"') ? JSON.parse(text).error.code : response.status };
}

/**
 * `name` is "METHOD /path" or a socket event. Resolves to the response's `text` and, for a refusal,
 * its `failure`: the error code, or the HTTP status when the response has no error body.
 */
export async function callEndpoint(server, actor, name, request) {
	if (name.includes(" ")) return sendHttpRequest(server, actor, name, request);
	const ack = await actor.sendRequest(name, request.input);
	return { text: JSON.stringify(ack), failure: ack.error?.code };
}

import { ERROR_STATUS } from "@tern/protocol/errors";
import { set } from "es-toolkit/compat";
import fc from "fast-check";
import { afterEach, expect, it } from "vitest";
import { createConnectedUser } from "../support/chats";
import { fetchAs, uploadFile } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";
import { ENDPOINTS } from "./endpoints";
import { callEndpoint, prepareEndpoint } from "./support";

const RUNS_PER_FIELD = Number(process.env.PAYLOAD_RUNS_PER_FIELD ?? 2);
const SEED = Number(process.env.PAYLOAD_SEED ?? 1);

/** Tried in every field: text that PostgreSQL cannot store, the first integer past its range, and an unprintable object. */
const REQUIRED_VALUES = ["a\0\ud800", 2 ** 31, { toString: null }];
const BOUNDARY_VALUES = [
	...["", " ", "%_\\", "'", "../", "__proto__", "constructor", "\u202e", "a\ud800", "ﷺ".repeat(60), "x".repeat(4_000)],
	...["00000000-0000-0000-0000-000000000000", "0000-01-01T00:00:00Z", "2999-12-31T23:59:59Z", "Asia/Calcutta"],
	...[undefined, null, -1, 0, 0.5, 2 ** 31 - 1, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, [], {}],
];
const anyValue = fc.oneof(
	{ arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 4 },
	fc.string({ unit: "binary" }),
	fc.uuid(),
	fc.jsonValue({ maxDepth: 3 }),
);
const anyHeaderValue = fc.oneof(fc.string(), fc.bigInt().map(String));

const server = await setUpServer();
server.fakes.modelHost.tokenDelayMs = 0;
let propertyCount = 0;

/** Each property gets its own seed, so that fields do not all see the same values. */
function assertProperty(arbitrary, checkValue, requiredValues = []) {
	propertyCount += 1;
	return fc.assert(fc.asyncProperty(arbitrary, checkValue), {
		seed: SEED + propertyCount,
		examples: requiredValues.map((value) => [value]),
		numRuns: requiredValues.length + RUNS_PER_FIELD,
		endOnFailure: true,
	});
}

/** The path of `value` itself, and that of every value inside it. */
function listValuePaths(value, path) {
	const entries = value && typeof value === "object" ? Object.entries(value) : [];
	return [path, ...entries.flatMap(([key, child]) => listValuePaths(child, [...path, key]))];
}

// A failure after the response, in a broadcast or a job, shows only in the log.
afterEach(() => expect(server.logLines.splice(0).filter((line) => JSON.parse(line).level >= 50)).toEqual([]));

it.each(Object.entries(ENDPOINTS))("%s answers any value in any field without a 5xx", async (name, endpoint) => {
	const { actors, request } = await prepareEndpoint(server, endpoint);
	const permittedActor = actors[Object.keys(endpoint.access).at(-1)];

	async function checkField(path, value) {
		const { failure } = await callEndpoint(server, permittedActor, name, set(structuredClone(request), path, value));
		expect(ERROR_STATUS[failure] ?? failure ?? 200, path.join(".")).toBeLessThan(500);
	}

	const parameterPaths = [...name.matchAll(/\/:(\w+)/g)].map(([, key]) => ["parameters", key]);
	const inputPaths = request.input ? listValuePaths(request.input, ["input"]) : [];
	for (const path of [...parameterPaths, ...inputPaths])
		await assertProperty(anyValue, (value) => checkField(path, value), REQUIRED_VALUES);
	for (const headerName of Object.keys(request.headers ?? {}))
		await assertProperty(anyHeaderValue, (value) => checkField(["headers", headerName], value));
});

it.each([
	["image", [0xff, 0xd8, 0xff, 0xe0]],
	["voice", Buffer.from("RIFF\0\0\0\0WAVE")],
	["file", Buffer.from("PK\x03\x04")],
])("an upload of kind %s with any bytes after its signature gives no 5xx", async (kind, signature) => {
	const user = await createTestUser(server);
	await assertProperty(fc.tuple(fc.uint8Array(), fc.string({ unit: "binary" })), async ([bytes, fileName]) => {
		const { status } = await uploadFile(server, user, kind, Buffer.from([...signature, ...bytes]), fileName);
		expect(status).toBeLessThan(500);
	});
});

it.each([
	["/tasks", { "Content-Type": "application/json" }],
	["/tasks", { "Content-Type": "application/json", "Content-Encoding": "gzip" }],
	["/media", { "Content-Type": "multipart/form-data; boundary=b" }],
	["/delete-account", { "Content-Type": "application/x-www-form-urlencoded" }],
])("POST %s with %j answers any bytes with a 4xx", async (path, headers) => {
	const user = await createTestUser(server);
	await assertProperty(fc.uint8Array(), async (body) => {
		expect((await fetchAs(server, user, path, { method: "POST", headers, body })).status).toBe(400);
	});
});

it("a socket survives any event with any arguments and no ack", async () => {
	const { socket, sendRequest } = await createConnectedUser(server);
	for (const name of Object.keys(ENDPOINTS).filter((endpointName) => !endpointName.includes(" ")))
		await assertProperty(
			fc.array(fc.oneof(anyValue, fc.uint8Array())),
			async (values) => void socket.emit(name, ...values),
		);
	expect(await sendRequest("presence", { online: true })).toEqual({ ok: true });
});

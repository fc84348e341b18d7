import { afterAll, afterEach } from "vitest";
import { startTestServer } from "../../../dev/server/test-server";

/** Starts one server and database for the calling test file. */
export async function setUpServer(environment = {}) {
	const server = await startTestServer(environment);
	afterEach(() => server.clock.reset());
	afterAll(() => server.stop());
	return server;
}

import { fork } from "node:child_process";
import { once } from "node:events";

/** Runs the real server, with a temporary database and the test logins, for the calling test file. */
export function setUpServer(environment = {}, scriptPath = "dev/scripts/serve-test-server.mts") {
	let child;
	const server = {
		url: "",
		/** Calls a method of the `TestServer` by its path, such as `clock.advanceSeconds`. One call at a time. */
		async callMethod(methodPath, ...parameters) {
			child.send({ methodPath, parameters });
			const [{ result }] = await once(child, "message");
			return result;
		},
	};

	beforeAll(async () => {
		child = fork(scriptPath, [JSON.stringify(environment)], { execArgv: ["--import", "tsx"] });
		server.url = await new Promise((resolve, reject) => {
			child.once("message", ({ url }) => resolve(url));
			child.once("exit", (exitCode) => reject(new Error(`The test server exited with exitCode=${exitCode}`)));
		});
	});
	afterAll(async () => {
		if (!child.connected) return;
		child.disconnect();
		await once(child, "exit");
	});
	return server;
}

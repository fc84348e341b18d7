import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import which from "which";
import { createDatabaseIfMissing, getDevDatabaseUrl } from "../server/databases";
import { type DevServer, startDevServer } from "../server/dev-server";
import { type MediaServer, startJanus } from "../server/media-servers";
import { SEED_ACCOUNTS, SEED_PASSWORD } from "../server/seed/accounts";
import { seedDatabase } from "../server/seed/seed-database";
import { copyCanvasKit } from "./copy-canvaskit.mjs";

const isPhone = process.argv.includes("--phone");
const expoPort = process.env.EXPO_PORT ?? "8081";

/** Returns undefined when Janus is not installed, or JANUS_URLS names one that is already running. */
async function startLocalJanus(): Promise<MediaServer | undefined> {
	if (process.env.JANUS_URLS) return undefined;
	if (await which("janus", { nothrow: true })) return startJanus();
	console.warn('"janus" is not on PATH, so calls and meetings cannot start. Everything else works.');
	return undefined;
}

async function startSeededServer(janus?: MediaServer): Promise<DevServer> {
	const databaseUrl = getDevDatabaseUrl();
	await createDatabaseIfMissing(databaseUrl);
	// Like Metro, the server listens on every interface so that a phone on the same network reaches it.
	const server = await startDevServer({
		HOST: "0.0.0.0",
		LOG_LEVEL: "warn",
		// An empty value turns calls off. The fake Janus, which carries no media, is only for tests.
		JANUS_URLS: "",
		...process.env,
		...janus?.environment,
		DATABASE_URL: databaseUrl,
	});
	await seedDatabase(server);
	server.fakes.codeDelivery.onCode = (recipient, code) => console.log(`Verification code for ${recipient}: ${code}`);
	return server;
}

function printInstructions(apiPort: string): void {
	console.log(`\nServer   http://localhost:${apiPort}`);
	if (!isPhone) console.log(`Preview  http://localhost:${expoPort} (each browser tab is a separate device)`);
	console.log(`\nTest logins, all with the password ${SEED_PASSWORD}`);
	for (const { email, plan } of Object.values(SEED_ACCOUNTS)) console.log(`  ${email.padEnd(18)} ${plan}`);
	console.log("\nVerification codes are printed here.\n");
}

/** Resolves with Expo's exit code. */
async function runExpo(apiPort: string): Promise<number> {
	const cliPath = fileURLToPath(import.meta.resolve("expo/bin/cli"));
	const expo = spawn(
		process.execPath,
		[cliPath, "start", isPhone ? "dev/phone" : "dev", "--dev-client", "--port", expoPort],
		{
			stdio: "inherit",
			env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, EXPO_PUBLIC_DEV_API_PORT: apiPort },
		},
	);
	for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
	const [exitCode] = await once(expo, "exit");
	return exitCode ?? 0;
}

try {
	if (!(await which("ffmpeg", { nothrow: true }))) {
		console.warn('"ffmpeg" is not on PATH, so videos, new recordings and transcripts are unavailable.');
	}
	const janus = await startLocalJanus();
	const server = await startSeededServer(janus);
	const { port } = new URL(server.url);
	await copyCanvasKit();
	printInstructions(port);
	const exitCode = await runExpo(port);
	await server.stop();
	await janus?.stop();
	process.exit(exitCode);
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exit(1);
}

import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { vi } from "vitest";
import { startProgram } from "../../../dev/server/program";

const BUCKET = "tern";
const CREDENTIALS = { accessKeyId: "test-access-key", secretAccessKey: "test-secret-key" };
const PORT_OPTIONS = ["s3", "master", "volume", "filer"].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);

/** SeaweedFS cannot listen on port 0. */
async function findFreePorts(count) {
	const listeners = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"));
	await Promise.all(listeners.map((listener) => once(listener, "listening")));
	const ports = listeners.map((listener) => listener.address().port);
	await Promise.all(listeners.map((listener) => once(listener.close(), "close")));
	return ports;
}

/** Starts SeaweedFS on loopback, with one empty bucket. */
export async function startSeaweedFs() {
	const directory = await mkdtemp(join(tmpdir(), "tern-seaweedfs-"));
	const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
	const identities = [{ name: "tern", credentials, actions: ["Admin", "Read", "Write", "List"] }];
	await writeFile(join(directory, "s3.json"), JSON.stringify({ identities }));

	const ports = await findFreePorts(PORT_OPTIONS.length);
	const options = [
		["server", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false", "-master.peers=none"],
		[`-dir=${directory}`, "-master.volumeSizeLimitMB=64", "-volume.minFreeSpace=0"],
		["-s3", "-s3.ip.bind=127.0.0.1", "-s3.config=s3.json", "-s3.port.iceberg=0"],
		PORT_OPTIONS.map((name, index) => `-${name}=${ports[index]}`),
	];
	const program = await startProgram(["weed", ...options.flat()], { port: ports[0] }, { cwd: directory });
	const endpoint = `http://127.0.0.1:${ports[0]}`;
	const client = new S3({ endpoint, region: "us-east-1", credentials: CREDENTIALS, forcePathStyle: true });

	async function stopSeaweedFs() {
		await program.kill();
		await rm(directory, { recursive: true });
	}

	try {
		await vi.waitFor(() => client.createBucket({ Bucket: BUCKET }), { timeout: 90_000, interval: 250 });
	} catch (error) {
		await stopSeaweedFs();
		throw error;
	}
	return {
		stop: stopSeaweedFs,
		environment: {
			S3_ENDPOINT: endpoint,
			S3_BUCKET: BUCKET,
			S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
			S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
		},
		async listKeys(prefix) {
			const { Contents = [] } = await client.listObjectsV2({ Bucket: BUCKET, Prefix: prefix });
			return Contents.map((object) => object.Key);
		},
	};
}

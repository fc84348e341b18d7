import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../../dev/server/databases";
import { startDevServer } from "../../../dev/server/dev-server";
import { sendMessage } from "../../src/messages/send-message";
import { createTextPayload, listMessages, sendText } from "../support/chats";
import { createHttpClient } from "../support/http-client";
import { downloadBytes, uploadFile } from "../support/media";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const directory = await mkdtemp(join(tmpdir(), "tern-backup-"));
afterAll(() => rm(directory, { recursive: true }));

function runScript(name, { DATABASE_URL, MEDIA_DIRECTORY }) {
	const env = { ...process.env, DATABASE_URL, MEDIA_DIRECTORY };
	return promisify(execFile)(`../deploy/${name}`, [join(directory, "backup")], { env });
}

const server = await setUpServer();
const [ana, ben] = await Promise.all([createTestUser(server), createTestUser(server)]);
const conversationId = (await ana.api.post("/conversations", { type: "direct", memberIds: [ben.id] })).body.id;
await sendMessage(server.context, ana.id, createTextPayload(conversationId, "Before the backup"));
const { body: media } = await uploadFile(server, ana, "file", "File content");
await runScript("backup.sh", server.context.config);

const target = { DATABASE_URL: await createTemporaryDatabase(), MEDIA_DIRECTORY: join(directory, "media") };
afterAll(() => dropDatabase(target.DATABASE_URL));
await runScript("restore.sh", target);
const restoredServer = await startDevServer({ ...target, PORT: "0", LOG_LEVEL: "silent" });
afterAll(restoredServer.stop);
const device = await signInAgain(restoredServer, ana);

test("a restored conversation continues after its messages", async () => {
	await sendText(await connectSocket(restoredServer, device), conversationId, "After the restore");
	const messages = await listMessages(device, conversationId);
	expect(messages.map(({ body }) => body)).toEqual(["Before the backup", "After the restore"]);
});

test("a restored file has its bytes", async () => {
	expect(String(await downloadBytes(restoredServer, device, `/media/${media.id}`))).toBe("File content");
});

test("a session from before the restore is signed out", async () => {
	expect((await createHttpClient(restoredServer, ana.accessToken).get("/users/me")).status).toBe(401);
});

test("a restore refuses a database that is not empty", async () => {
	await expect(runScript("restore.sh", target)).rejects.toThrow("already exists");
});

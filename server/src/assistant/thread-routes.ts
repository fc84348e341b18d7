import {
	assistantKeySchema,
	createThreadSchema,
	listThreadsSchema,
	saveAssistantMessageSchema,
	updateThreadSchema,
} from "@tern/protocol/assistant";
import { type Request, type Response, Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { getSessionRoom, getUserRoom } from "../core/rooms";
import {
	deleteThread,
	listThreadMessages,
	listThreads,
	registerKeyFingerprint,
	requireOwnThread,
	updateThread,
	upsertThreadMessage,
} from "./thread-queries";
import { createThread, replaceKey } from "./threads";

/** Storage for ciphertext that only the user's devices can read. */
export function createThreadRoutes(context: ServerContext): Router {
	const { database, clock, io } = context;
	const router = Router();

	async function parseOwnThreadId(request: Request): Promise<string> {
		const threadId = parseIdParameter(request);
		await requireOwnThread(database, request.userId, threadId);
		return threadId;
	}

	/** Responds to a write and notifies the user's other devices. */
	function confirmChange({ userId, sessionId }: Request, response: Response): void {
		io.to(getUserRoom(userId)).except(getSessionRoom(sessionId)).emit("assistant:update");
		response.sendStatus(204);
	}

	router.post("/assistant/key", async (request, response) => {
		const { fingerprint } = assistantKeySchema.parse(request.body);
		response.json({ fingerprint: await registerKeyFingerprint(database, request.userId, fingerprint) });
	});

	router.put("/assistant/key", async (request, response) => {
		await replaceKey(context, request.userId, assistantKeySchema.parse(request.body).fingerprint);
		confirmChange(request, response);
	});

	router.get("/assistant/threads", async (request, response) => {
		const { limit } = listThreadsSchema.parse(request.query);
		response.json({ threads: await listThreads(database, request.userId, limit) });
	});

	router.post("/assistant/threads", async (request, response) => {
		await createThread(context, request.userId, createThreadSchema.parse(request.body));
		confirmChange(request, response);
	});

	router.patch("/assistant/threads/:id", async (request, response) => {
		await updateThread(database, await parseOwnThreadId(request), updateThreadSchema.parse(request.body));
		confirmChange(request, response);
	});

	router.delete("/assistant/threads/:id", async (request, response) => {
		await deleteThread(database, await parseOwnThreadId(request));
		confirmChange(request, response);
	});

	router.get("/assistant/threads/:id/messages", async (request, response) => {
		response.json({ messages: await listThreadMessages(database, await parseOwnThreadId(request)) });
	});

	router.post("/assistant/threads/:id/messages", async (request, response) => {
		const message = saveAssistantMessageSchema.parse(request.body);
		await upsertThreadMessage(database, await parseOwnThreadId(request), message, clock.now());
		confirmChange(request, response);
	});

	return router;
}

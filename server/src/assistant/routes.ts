import { replyRequestSchema, summaryRequestSchema } from "@tern/protocol/assistant";
import { messageReferenceSchema } from "@tern/protocol/messages";
import { type Response, Router } from "express";
import type { ServerContext } from "../context";
import { getUser } from "../users/queries";
import { getUsage } from "./quota";
import { type ReplyStream, streamReply, summarizeTurns } from "./replies";
import { createThreadRoutes } from "./thread-routes";
import { transcribeMessage } from "./transcribe-message";

/** The headers go out with the first event, so an earlier failure is an ordinary error response. */
function createReplyStream(response: Response): ReplyStream {
	const controller = new AbortController();
	if (response.closed) controller.abort();
	response.once("close", () => controller.abort());
	return {
		signal: controller.signal,
		sendEvent(event) {
			// X-Accel-Buffering stops nginx from buffering the stream.
			if (!response.headersSent) response.set({ "Content-Type": "text/event-stream", "X-Accel-Buffering": "no" });
			response.write(`data: ${JSON.stringify(event)}\n\n`);
		},
	};
}

export function createAssistantRoutes(context: ServerContext): Router {
	const router = Router();

	router.post("/assistant/reply", async (request, response) => {
		await streamReply(context, request.userId, replyRequestSchema.parse(request.body), createReplyStream(response));
		response.end();
	});

	router.post("/assistant/summary", async (request, response) => {
		response.json({ summary: await summarizeTurns(context, request.userId, summaryRequestSchema.parse(request.body)) });
	});

	router.post("/assistant/transcript", async (request, response) => {
		const { messageId } = messageReferenceSchema.parse(request.body);
		response.json({ text: await transcribeMessage(context, request.userId, messageId) });
	});

	router.get("/assistant/usage", async (request, response) => {
		response.json(await getUsage(context, await getUser(context.database, request.userId)));
	});

	return router.use(createThreadRoutes(context));
}

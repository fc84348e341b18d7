import { randomUUID } from "node:crypto";
import { ERROR_STATUS } from "@tern/protocol/errors";
import { MemoryLocker, Server } from "@tus/server";
import type { RequestHandler } from "express";
import type { ServerContext } from "../../context";
import { convertToApiError } from "../../core/errors";
import { parseIdParameter } from "../../core/http";
import { UploadStore } from "./upload-store";

export function createTusHandler(context: ServerContext): RequestHandler {
	// Lets a resumed request end a stalled one. Between processes, `appendUploadPart` keeps the parts consistent.
	const locker = new MemoryLocker();

	return async (request, response) => {
		const tusServer = new Server({
			path: "/media/uploads",
			datastore: new UploadStore(context, request.userId),
			locker,
			relativeLocation: true,
			namingFunction: () => randomUUID(),
			getFileIdFromRequest: () => parseIdParameter(request),
			onResponseError(_request, error) {
				// The protocol's own errors keep the status and text that tus clients expect.
				if ("status_code" in error) return undefined;
				const apiError = convertToApiError(error, context.logger);
				return { status_code: ERROR_STATUS[apiError.code], body: JSON.stringify({ error: apiError.toBody() }) };
			},
		});
		await tusServer.handle(request, response);
	};
}
